export const callAudio = {};
