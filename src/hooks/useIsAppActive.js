import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// The state is "unknown" for a moment at launch.
const getIsActive = () =>
  !['background', 'inactive'].includes(AppState.currentState);

export function useIsAppActive() {
  return useSyncExternalStore(subscribe, getIsActive);
}
