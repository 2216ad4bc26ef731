import { AppState } from 'react-native';

import { createCallStore } from './callState';
import { createLocalMedia } from './localMedia';
import { createPeerSession } from './peerSession';
import { createSignallingChannel } from './signallingChannel';

/**
 * Returns one participant's side of a video call, which runs from `start` until `leave` or
 * the server's end event. `access` is the response of GET /appointments/:id/call, and exactly
 * one of the two participants has `isOfferer`. `hasMicrophone` is the permission.
 */
export function createCall({
  services,
  httpClient,
  access,
  isOfferer,
  hasMicrophone,
  isMicrophoneOn,
  isCameraOn,
}) {
  const store = createCallStore({ isMicrophoneOn, isCameraOn });
  let appStateSubscription = null;
  let unsubscribeNetwork = null;
  let networkType = null;
  let isLocalMediaReady = false;

  const localMedia = createLocalMedia({
    services,
    store,
    hasMicrophone,
    onChange: () => session.publishLocalMedia(),
  });
  const channel = createSignallingChannel({
    httpClient,
    openSocket: options =>
      services.signalling.openSocket(services.apiBaseUrl, options),
    canJoin: () => isLocalMediaReady,
    prepareJoin: () => ({
      callId: access.callId,
      connectionId: session.prepareJoin(),
    }),
    onStatusChange: signallingStatus => store.update({ signallingStatus }),
    onEvent: (event, payload) =>
      event === 'end'
        ? endCall(payload.reason)
        : session.handleEvent(event, payload),
  });
  const session = createPeerSession({
    webrtc: services.webrtc,
    iceServers: access.iceServers,
    isOfferer,
    store,
    send: channel.send,
    rejoin: channel.join,
  });

  function handleNetworkChange(isConnected, type) {
    const isNewNetwork =
      store.getState().isOffline ||
      (networkType !== null && type !== networkType);
    networkType = type;
    store.update({ isOffline: !isConnected });
    // Connections on the old network would take many seconds to report their failure.
    if (isConnected && isNewNetwork) {
      session.close();
      channel.connect();
    }
  }

  function handleAppStateChange(appState) {
    if (appState === 'background') {
      localMedia.pauseCamera();
    } else if (appState === 'active') {
      localMedia.resumeCamera();
    }
  }

  async function startCall() {
    appStateSubscription = AppState.addEventListener(
      'change',
      handleAppStateChange,
    );
    unsubscribeNetwork = services.network.subscribe(handleNetworkChange);
    // The socket connects while the devices open. Joining waits, so one offer covers both tracks.
    channel.connect();
    await localMedia.start();
    isLocalMediaReady = true;
    channel.join();
  }

  function endCall(endReason) {
    if (!store.getState().endReason) {
      store.update({ endReason });
      appStateSubscription?.remove();
      unsubscribeNetwork?.();
      channel.leave();
      session.close();
      localMedia.stop();
    }
  }

  return {
    ...localMedia.controls,
    getState: store.getState,
    subscribe: store.subscribe,
    start: startCall,
    retry: channel.connect,
    end: endCall,
    leave: () => endCall('left'),
  };
}
