import { createCaptureDevice } from './captureDevice';
import { createPeerConnection } from './peerConnection';

const SAMPLE_INTERVAL_MS = 200;

/**
 * Reports the microphone's level, from 0 to 1, until the returned function is called.
 *
 * react-native-webrtc has no Web Audio and records only while a connection sends. The level
 * therefore comes from the statistics of a connection from this phone to itself.
 */
export function watchMicrophoneLevel({ webrtc, onLevel, onFailure }) {
  const createEndpoint = send =>
    createPeerConnection({
      webrtc,
      iceServers: [],
      send,
      onStateChange: connectionState =>
        connectionState === 'failed' && onFailure(),
      onTrack: ({ track }) => {
        // Playing it would feed back into the microphone.
        track.enabled = false;
      },
    });
  const sender = createEndpoint((event, payload) =>
    receiver.receive(event, payload),
  );
  const receiver = createEndpoint(sender.receive);
  const microphone = createCaptureDevice({
    webrtc,
    kind: 'audio',
    onStreamChange: sendStream,
  });
  const timer = setInterval(reportLevel, SAMPLE_INTERVAL_MS);
  let isStopped = false;

  function sendStream(stream) {
    if (isStopped) {
      return;
    }
    if (stream) {
      sender.setStreams({ audio: stream });
      sender.sendOffer();
    } else {
      onFailure();
    }
  }

  async function reportLevel() {
    const stats = await sender.getStats();
    onLevel(
      stats.find(entry => entry.type === 'media-source')?.audioLevel ?? 0,
    );
  }

  microphone.start(true);
  return function stopWatching() {
    isStopped = true;
    clearInterval(timer);
    sender.close();
    receiver.close();
    microphone.stop();
  };
}
