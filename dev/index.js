import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { i18n } from '../src/i18n/i18n';
import { navigationContainer } from '../src/navigation/navigationContainer';
import { createStore } from '../src/store/createStore';
import { emulateFontScale } from './preview/fontScale';
import { previewServices } from './standIns/previewServices';

const store = createStore(previewServices);

// For the browser console and Playwright.
window.preview = {
  i18n,
  navigation: navigationContainer,
  services: previewServices,
  setFontScale: emulateFontScale(),
  store,
};

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { services: previewServices, store },
});
