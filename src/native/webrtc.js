export const webrtc = {};
