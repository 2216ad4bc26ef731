const INITIAL_STATE = {
  signallingStatus: 'connecting',
  isOffline: false,
  endReason: null,

  isPeerPresent: false,
  peerExitReason: null,
  peerMedia: { isMicrophoneOn: true, isCameraOn: true, isAudioOnly: false },
  remoteVideoStream: null,
  isMediaConnected: false,
  isConnectionPoor: false,
  // The first connection, in epoch milliseconds of the device clock.
  connectedAt: null,

  audioStream: null,
  videoStream: null,
  facingMode: 'user',
  isSpeakerOn: true,
  isAudioOnly: false,
};

/** Streams are not serializable, so a call's state is kept outside the Redux store. */
export function createCallStore({ isMicrophoneOn, isCameraOn }) {
  const listeners = new Set();
  let state = addStatus({ ...INITIAL_STATE, isMicrophoneOn, isCameraOn });

  return {
    getState: () => state,
    update(changes) {
      state = addStatus({ ...state, ...changes });
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function addStatus(state) {
  return { ...state, status: getStatus(state) };
}

function getStatus(state) {
  if (state.endReason) {
    return 'ended';
  }
  if (state.isOffline) {
    return 'offline';
  }
  // Media does not pass through the server, so a signalling outage is not shown while it flows.
  if (state.isMediaConnected) {
    return 'connected';
  }
  if (state.signallingStatus === 'unreachable') {
    return 'unreachable';
  }
  if (state.signallingStatus === 'joined' && !state.isPeerPresent) {
    return 'waiting';
  }
  return state.connectedAt ? 'reconnecting' : 'connecting';
}

/** Returns the peer's video stream while it is delivering frames, or else null. */
export function getVisibleRemoteStream({
  status,
  peerMedia,
  isAudioOnly,
  remoteVideoStream,
}) {
  return status === 'connected' && peerMedia.isCameraOn && !isAudioOnly
    ? remoteVideoStream
    : null;
}
