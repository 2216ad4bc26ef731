import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';

export const webrtc = {
  getUserMedia: constraints => mediaDevices.getUserMedia(constraints),

  createPeerConnection: ({ iceServers, ...configuration }) =>
    // The constructor mutates each server, and API responses are frozen.
    new RTCPeerConnection({
      ...configuration,
      iceServers: iceServers.map(server => ({ ...server })),
    }),

  // track.stop() only disables a track; the device stays open until this call.
  releaseStream: stream => stream.release(),
};
