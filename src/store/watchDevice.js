import { setupListeners } from '@reduxjs/toolkit/query/react';
import { AppState } from 'react-native';

import { connectivityChanged, selectIsOffline } from './deviceSlice';

/** Reports connectivity changes and resumes to the store. Returns the unsubscribe function. */
export function watchDevice({ dispatch, getState }, network) {
  return setupListeners(
    dispatch,
    (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      // iOS passes through "inactive" for a system prompt, which suspends nothing.
      let isInBackground = AppState.currentState === 'background';
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => {
          if (appState === 'background') {
            isInBackground = true;
            dispatch(onFocusLost());
          } else if (appState === 'active' && isInBackground) {
            isInBackground = false;
            dispatch(onFocus());
          }
        },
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
