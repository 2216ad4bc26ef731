import { createContext, useContext, useSyncExternalStore } from 'react';

export const CallContext = createContext(null);

/** Returns `{ activeVisit, startCall, dismissCall, setIsCallOnScreen }`. See CallProvider. */
export function useCallContext() {
  return useContext(CallContext);
}

export function useCallState(call) {
  return useSyncExternalStore(call.subscribe, call.getState);
}
