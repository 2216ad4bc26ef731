import { nanoid } from '@reduxjs/toolkit';

import { watchConnectionQuality } from './connectionQuality';
import { createPeerConnection } from './peerConnection';

const NEGOTIATION_TIMEOUT_MS = 15000;
// ICE often leaves "disconnected" by itself within this time.
const RECOVERY_DELAY_MS = 2000;

/**
 * Keeps media connected to the other participant. Only the offerer opens a connection, so
 * simultaneous joins cannot collide. A broken connection is replaced, never repaired: either
 * side calls `rejoin`, and messages for any other connectionId are ignored.
 */
export function createPeerSession({
  webrtc,
  iceServers,
  isOfferer,
  store,
  send,
  rejoin,
}) {
  let connection = null;
  let connectionId = null;
  let recoveryTimer = null;
  let stopWatchingQuality = null;

  // An offer made during a signalling outage is lost, so its connection has to be replaced.
  const getLiveConnectionId = () =>
    store.getState().isMediaConnected && connection.isNegotiated()
      ? connectionId
      : null;

  function scheduleRecovery(delayMs) {
    clearTimeout(recoveryTimer);
    recoveryTimer = setTimeout(rejoin, delayMs);
  }

  function closeConnection() {
    clearTimeout(recoveryTimer);
    stopWatchingQuality?.();
    connection?.close();
    connection = null;
    connectionId = null;
    store.update({
      isMediaConnected: false,
      isConnectionPoor: false,
      remoteVideoStream: null,
    });
  }

  function handleConnectionState(connectionState) {
    if (connectionState === 'connected') {
      clearTimeout(recoveryTimer);
      store.update({
        isMediaConnected: true,
        connectedAt: store.getState().connectedAt ?? Date.now(),
      });
    } else if (
      connectionState === 'disconnected' ||
      connectionState === 'failed'
    ) {
      store.update({ isMediaConnected: false });
      scheduleRecovery(RECOVERY_DELAY_MS);
    }
  }

  function handleTrack({ track, streams }) {
    if (track.kind === 'video') {
      store.update({ remoteVideoStream: streams[0] });
    }
  }

  function openConnection(id) {
    closeConnection();
    scheduleRecovery(NEGOTIATION_TIMEOUT_MS);
    connectionId = id;
    connection = createPeerConnection({
      webrtc,
      iceServers,
      send: (event, payload) => send(event, { ...payload, connectionId: id }),
      onStateChange: handleConnectionState,
      onTrack: handleTrack,
    });
    stopWatchingQuality = watchConnectionQuality(connection, isConnectionPoor =>
      store.update({ isConnectionPoor }),
    );
    attachStreams();
  }

  function startNegotiation() {
    if (isOfferer) {
      openConnection(nanoid());
      connection.sendOffer();
    } else {
      closeConnection();
      scheduleRecovery(NEGOTIATION_TIMEOUT_MS);
    }
  }

  function attachStreams() {
    const { audioStream, videoStream, peerMedia } = store.getState();
    connection?.setStreams({
      audio: audioStream,
      video: peerMedia.isAudioOnly ? null : videoStream,
    });
  }

  function sendMediaState() {
    const { isMicrophoneOn, isCameraOn, isAudioOnly } = store.getState();
    send('media', { isMicrophoneOn, isCameraOn, isAudioOnly });
  }

  function handlePeerPresent({ isConnectionReusable }) {
    store.update({ isPeerPresent: true });
    if (!isConnectionReusable) {
      startNegotiation();
    }
    sendMediaState();
  }

  function handleNegotiationEvent(event, payload) {
    if (
      event === 'offer' &&
      !isOfferer &&
      payload.connectionId !== connectionId
    ) {
      openConnection(payload.connectionId);
    }
    if (payload.connectionId === connectionId) {
      connection.receive(event, payload);
    }
  }

  const handlerByEvent = {
    joined({ isPeerPresent }) {
      if (isPeerPresent) {
        handlePeerPresent({ isConnectionReusable: connection !== null });
      }
    },
    join({ connectionId: peerConnectionId }) {
      handlePeerPresent({
        isConnectionReusable:
          peerConnectionId !== null &&
          peerConnectionId === getLiveConnectionId(),
      });
    },
    leave({ reason }) {
      store.update({ isPeerPresent: false, peerExitReason: reason });
      // Media is peer to peer, so it outlives the peer's socket.
      if (reason === 'left' || getLiveConnectionId() === null) {
        closeConnection();
      }
    },
    media(peerMedia) {
      store.update({ peerMedia });
      attachStreams();
    },
    offer: payload => handleNegotiationEvent('offer', payload),
    answer: payload => handleNegotiationEvent('answer', payload),
    ice: payload => handleNegotiationEvent('ice', payload),
  };

  return {
    close: closeConnection,
    handleEvent: (event, payload) => handlerByEvent[event]?.(payload),
    publishLocalMedia() {
      attachStreams();
      sendMediaState();
    },
    /** Discards what the join will establish again. Returns the id of a connection that still works. */
    prepareJoin() {
      store.update({ isPeerPresent: false });
      if (getLiveConnectionId() === null) {
        closeConnection();
      }
      return connectionId;
    },
  };
}
