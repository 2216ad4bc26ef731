// Installs crypto.getRandomValues, which the offline cache's cipher requires.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { registerBackgroundTasks } from './src/native/backgroundTasks';
import { nativeServices } from './src/native/nativeServices';
import { createStore } from './src/store/createStore';

const store = createStore(nativeServices);

function Fernwell() {
  return <App services={nativeServices} store={store} />;
}

registerBackgroundTasks(store);
AppRegistry.registerComponent(appName, () => Fernwell);
