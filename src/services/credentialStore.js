import { createSerialQueue } from '../utils/createSerialQueue';
import { retryOperation } from '../utils/retryOperation';

export const CREDENTIALS_KEY = 'credentials';

/** Holds `{ access, refresh, user }` in memory and mirrors it to the keychain. */
export function createCredentialStore(secureStorage) {
  const enqueue = createSerialQueue();
  let credentials = null;

  function writeCredentials() {
    return credentials
      ? secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials))
      : secureStorage.removeItem(CREDENTIALS_KEY);
  }

  return {
    get: () => credentials,

    /** Rejects if the keychain keeps failing, which does not mean "signed out". */
    async load() {
      const json = await retryOperation(() =>
        secureStorage.getItem(CREDENTIALS_KEY),
      );
      credentials = json ? JSON.parse(json) : null;
      return credentials;
    },

    /** Never rejects: the value in memory stays valid, and the next call writes again. */
    async set(newCredentials) {
      credentials = newCredentials;
      await Promise.allSettled([
        enqueue(() => retryOperation(writeCredentials)),
      ]);
    },
  };
}
