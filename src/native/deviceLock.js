export const deviceLock = {};
