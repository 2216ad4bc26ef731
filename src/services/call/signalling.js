export const signalling = {};
