export const webrtc = {
  getUserMedia: constraints => navigator.mediaDevices.getUserMedia(constraints),

  createPeerConnection(configuration) {
    const connection = new RTCPeerConnection(configuration);
    // A phone plays remote audio by itself. A browser needs an element for it.
    const audio = new Audio();
    audio.autoplay = true;
    connection.addEventListener('track', ({ track }) => {
      if (track.kind === 'audio') {
        audio.srcObject = new MediaStream([track]);
      }
    });
    return connection;
  },

  // A browser frees the device when its track stops.
  releaseStream() {},
};
