import NetInfo from '@react-native-community/netinfo';

// The default reachability check polls a third party. Without it only isConnected is meaningful.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isConnected, networkType)` with the current state and each change. */
  subscribe: listener =>
    NetInfo.addEventListener(state =>
      listener(state.isConnected !== false, state.type),
    ),
};
