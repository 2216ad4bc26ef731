import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The default reachability check polls a third party. Without it only isConnected is meaningful.
NetInfo.configure({ reachabilityShouldRun: () => false });

// iOS sends no event for a change that happened while the app was in the background.
AppState.addEventListener('change', appState => {
  if (appState === 'active') {
    NetInfo.refresh();
  }
});

export const network = {
  /** Calls `listener(isConnected, networkType)` with the current state and each change. */
  subscribe: listener =>
    NetInfo.addEventListener(state =>
      listener(state.isConnected !== false, state.type),
    ),
};
