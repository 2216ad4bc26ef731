const KEY_PREFIX = 'keychain:';

export const secureStorage = {
  getItem: async name => localStorage.getItem(KEY_PREFIX + name),
  setItem: async (name, value) =>
    localStorage.setItem(KEY_PREFIX + name, value),
  removeItem: async name => localStorage.removeItem(KEY_PREFIX + name),
};
