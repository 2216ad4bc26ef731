import { createSerialQueue } from '../../utils/createSerialQueue';

const MEDIA_KINDS = ['audio', 'video'];

/**
 * Negotiates one RTCPeerConnection through `send(event, payload)` and `receive(event, payload)`.
 * A negotiation error is reported to `onStateChange` as the state "failed".
 */
export function createPeerConnection({
  webrtc,
  iceServers,
  send,
  onStateChange,
  onTrack,
}) {
  const connection = webrtc.createPeerConnection({
    iceServers,
    bundlePolicy: 'max-bundle',
  });
  // The queue also holds each candidate back until the description before it is set.
  const enqueue = createSerialQueue();
  const senders = {};
  let lipSyncStream = null;
  let hasStartedNegotiation = false;
  let isAwaitingAnswer = false;
  let isClosed = false;

  function listen(eventName, listener) {
    connection.addEventListener(
      eventName,
      event => isClosed || listener(event),
    );
  }

  listen('track', onTrack);
  listen('connectionstatechange', () =>
    onStateChange(connection.connectionState),
  );
  listen('icecandidate', ({ candidate }) => {
    if (candidate?.candidate) {
      send('ice', { candidate: candidate.candidate, sdpMid: candidate.sdpMid });
    }
  });

  async function runOperation(operation) {
    try {
      await enqueue(() => isClosed || operation());
    } catch {
      if (!isClosed) {
        onStateChange('failed');
      }
    }
  }

  async function publishDescription(description) {
    if (!isClosed) {
      // Setting it starts gathering candidates, which must not reach the peer before it.
      send(description.type, { sdp: description.sdp });
      await connection.setLocalDescription(description);
    }
  }

  function sendOffer() {
    if (!hasStartedNegotiation) {
      const missingKinds = MEDIA_KINDS.filter(kind => !senders[kind]);
      missingKinds.forEach(kind =>
        connection.addTransceiver(kind, { direction: 'recvonly' }),
      );
    }
    hasStartedNegotiation = true;
    isAwaitingAnswer = true;
    runOperation(async () =>
      publishDescription(await connection.createOffer()),
    );
  }

  const operationByEvent = {
    async offer({ sdp }) {
      await connection.setRemoteDescription({ type: 'offer', sdp });
      await publishDescription(await connection.createAnswer());
    },
    async answer({ sdp }) {
      await connection.setRemoteDescription({ type: 'answer', sdp });
      isAwaitingAnswer = false;
    },
    // One unusable candidate does not fail the connection; the others may work.
    ice: ({ candidate, sdpMid }) =>
      connection.addIceCandidate({ candidate, sdpMid }).catch(() => {}),
  };

  /** `streams` maps each kind to a stream of one track, or to null to send nothing. */
  function setStreams(streams) {
    let hasNewSender = false;
    for (const kind of MEDIA_KINDS) {
      const track = streams[kind]?.getTracks()[0] ?? null;
      if (senders[kind]) {
        const replacement = senders[kind].replaceTrack(track);
        runOperation(() => replacement);
      } else if (track) {
        // The peer synchronizes audio with video only for tracks that share a stream id.
        lipSyncStream ??= streams[kind];
        senders[kind] = connection.addTrack(track, lipSyncStream);
        hasNewSender = true;
      }
    }
    if (hasNewSender && hasStartedNegotiation) {
      sendOffer();
    }
  }

  return {
    setStreams,
    sendOffer,
    isNegotiated: () => !isAwaitingAnswer,
    receive(event, payload) {
      hasStartedNegotiation = true;
      runOperation(() => operationByEvent[event](payload));
    },
    /** Resolves to the statistics entries, or to none if the connection closed meanwhile. */
    getStats: () =>
      connection.getStats().then(
        report => Array.from(report.values()),
        () => [],
      ),
    close() {
      isClosed = true;
      connection.close();
    },
  };
}
