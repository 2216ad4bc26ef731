/** Recognizes the user at once, unless localStorage has "cancelDeviceLock". */
export const deviceLock = {
  isAvailable: async () => true,
  authenticate: async () => localStorage.getItem('cancelDeviceLock') === null,
};
