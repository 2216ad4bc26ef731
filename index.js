// Installs crypto.getRandomValues, which the offline cache's cipher requires.
import 'react-native-get-random-values';

import { useEffect } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import {
  registerHeadlessTasks,
  scheduleBackgroundFetch,
} from './src/native/backgroundTasks';
import { nativeServices } from './src/native/nativeServices';
import { createStore } from './src/store/createStore';

const store = createStore(nativeServices);

function Fernwell() {
  useEffect(() => scheduleBackgroundFetch(store), []);

  return <App services={nativeServices} store={store} />;
}

registerHeadlessTasks(store);
AppRegistry.registerComponent(appName, () => Fernwell);
