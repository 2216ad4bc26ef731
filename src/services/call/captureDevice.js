import { createSerialQueue } from '../../utils/createSerialQueue';

/**
 * Owns the stream of one `kind`, audio or video. Each kind is acquired alone, so that a
 * refused camera leaves the microphone working. `onStreamChange` receives the stream or null.
 */
export function createCaptureDevice({ webrtc, kind, onStreamChange }) {
  // A stop waits for the pending start, so a stream that arrives late is released too.
  const enqueue = createSerialQueue();
  let stream = null;

  function releaseStream() {
    if (stream) {
      // Consumers detach the track before its native resources are freed.
      onStreamChange(null);
      stream.getTracks().forEach(track => track.stop());
      webrtc.releaseStream(stream);
      stream = null;
    }
  }

  async function acquireStream(constraints) {
    releaseStream();
    stream = await webrtc
      .getUserMedia({ [kind]: constraints })
      .catch(() => null);
    onStreamChange(stream);
    return stream !== null;
  }

  return {
    /** Replaces the stream. Resolves to false if the device is denied, missing or busy. */
    start: constraints => enqueue(() => acquireStream(constraints)),
    stop: () => enqueue(releaseStream),
  };
}
