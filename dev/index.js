import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { navigationContainer } from '../src/navigation/navigationContainer';
import { createStore } from '../src/store/createStore';
import { previewServices } from './standIns/previewServices';

const store = createStore(previewServices);

// For the browser console and Playwright.
window.preview = {
  navigation: navigationContainer,
  services: previewServices,
  store,
};

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { services: previewServices, store },
});
