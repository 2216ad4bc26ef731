import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
} from '@reduxjs/toolkit';

import { api } from '../api/api';
import { createHttpClient } from '../api/httpClient';
import { getDeviceLanguage, i18n } from '../i18n/i18n';
import { createCredentialStore } from '../services/credentialStore';
import { createEncryptedStorage } from '../services/encryptedStorage';
import { createSelfHarmAnswerStore } from '../services/selfHarmAnswerStore';
import { clockOffsetMeasured, deviceSlice, getServerTime } from './deviceSlice';
import { localValuesSlice } from './localValuesSlice';
import { lockSlice } from './lockSlice';
import { startNoteDraftSync } from './noteDrafts';
import { startNotificationListeners } from './notificationListeners';
import { notificationsSlice } from './notificationsSlice';
import { subscribeToPushGateway } from './notificationThunks';
import { startOfflineCache } from './offlineCache';
import { selfHarmAnswersSlice } from './selfHarmAnswerQueue';
import {
  selectUser,
  sessionRestored,
  sessionSlice,
  signedOut,
} from './sessionSlice';
import { endSession } from './sessionThunks';

const reducer = combineSlices(
  api,
  deviceSlice,
  localValuesSlice,
  lockSlice,
  notificationsSlice,
  selfHarmAnswersSlice,
  sessionSlice,
);

/** Thunks and listeners receive `services`, and the clients built on it, as `extra`. */
export function createStore(services) {
  const credentialStore = createCredentialStore(services.secureStorage);
  const encryptedStorage = createEncryptedStorage(services.secureStorage);
  const httpClient = createHttpClient({
    baseUrl: services.apiBaseUrl,
    credentialStore,
    getNow: () => getServerTime(store.getState()),
    onServerTime: serverTime =>
      store.dispatch(clockOffsetMeasured(serverTime - Date.now())),
    onRefreshRefused: () => store.dispatch(endSession({ isRevoked: true })),
  });
  const pushGateway = services.createPushGateway({
    apiBaseUrl: services.apiBaseUrl,
    httpClient,
    notifier: services.notifier,
  });
  const extra = {
    services,
    httpClient,
    credentialStore,
    encryptedStorage,
    pushGateway,
    selfHarmAnswerStore: createSelfHarmAnswerStore(services.secureStorage),
  };

  const listenerMiddleware = createListenerMiddleware({ extra });
  startOfflineCache(listenerMiddleware, encryptedStorage);
  listenerMiddleware.startListening({
    predicate: (action, state, previousState) =>
      selectUser(state)?.language !== selectUser(previousState)?.language,
    effect: (action, { getState }) =>
      i18n.changeLanguage(
        selectUser(getState())?.language ?? getDeviceLanguage(),
      ),
  });
  listenerMiddleware.startListening({
    matcher: isAnyOf(sessionRestored, signedOut),
    effect: () => services.files.deleteDownloads(),
  });
  startNoteDraftSync(listenerMiddleware);
  startNotificationListeners(listenerMiddleware);

  const store = configureStore({
    reducer,
    // The default delays each response by an animation frame.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks walk the whole query cache on every action.
        immutableCheck: false,
        serializableCheck: { ignoreState: true, warnAfter: Infinity },
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
  });
  store.dispatch(subscribeToPushGateway());
  return store;
}
