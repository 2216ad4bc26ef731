import { setupListeners } from '@reduxjs/toolkit/query/react';
import { AppState } from 'react-native';

import { connectivityChanged, selectIsOffline } from './deviceSlice';

/** Tracks connectivity, and refetches queries on reconnect and resume. Returns the unsubscribe function. */
export function watchDevice({ dispatch, getState }, network) {
  return setupListeners(
    dispatch,
    (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => dispatch(appState === 'active' ? onFocus() : onFocusLost()),
      );
      const unsubscribeNetwork = network.subscribe(isConnected => {
        const wasConnected = !selectIsOffline(getState());
        if (isConnected !== wasConnected) {
          dispatch(connectivityChanged(isConnected));
          dispatch(isConnected ? onOnline() : onOffline());
        }
      });

      return () => {
        appStateSubscription.remove();
        unsubscribeNetwork();
      };
    },
  );
}
