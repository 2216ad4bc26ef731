import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSerialQueue } from '../utils/createSerialQueue';
import { retryOperation } from '../utils/retryOperation';
import { decryptJson, encryptJson, generateKey } from './jsonCipher';

const ENCRYPTION_KEY_NAME = 'storageKey';
const STORAGE_PREFIX = 'encrypted:';

/**
 * Per-user JSON values in AsyncStorage, encrypted with a key in the keychain.
 * No method rejects: an unreadable value is absent, and a failed write is dropped.
 */
export function createEncryptedStorage(secureStorage) {
  const enqueue = createSerialQueue();
  const runSafely = task => enqueue(task).catch(() => undefined);
  let encryptionKey = null;

  async function getEncryptionKey() {
    // A rejected read propagates: only a confirmed absence may replace the key.
    encryptionKey ??= await retryOperation(() =>
      secureStorage.getItem(ENCRYPTION_KEY_NAME),
    );
    if (!encryptionKey) {
      const newKey = generateKey();
      await secureStorage.setItem(ENCRYPTION_KEY_NAME, newKey);
      encryptionKey = newKey;
    }
    return encryptionKey;
  }

  async function readCollection({ userId, collection }) {
    const key = await getEncryptionKey();
    const prefix = buildStorageKey({ userId, collection, name: '' });
    const readEntry = async storageKey => [
      storageKey.slice(prefix.length),
      decryptJson(await AsyncStorage.getItem(storageKey), {
        key,
        context: storageKey,
      }),
    ];
    const results = await Promise.allSettled(
      (await listStorageKeys(prefix)).map(readEntry),
    );
    return Object.fromEntries(
      results
        .filter(result => result.status === 'fulfilled')
        .map(result => result.value),
    );
  }

  return {
    /** Resolves to `{ [name]: value }` for one `{ userId, collection }`. */
    getCollection: async address =>
      (await runSafely(() => readCollection(address))) ?? {},

    /** `address` is `{ userId, collection, name }`. */
    setItem: (address, value) =>
      runSafely(async () => {
        const storageKey = buildStorageKey(address);
        const key = await getEncryptionKey();
        await AsyncStorage.setItem(
          storageKey,
          encryptJson(value, { key, context: storageKey }),
        );
      }),

    removeItem: address =>
      runSafely(() => AsyncStorage.removeItem(buildStorageKey(address))),

    /** Deletes the key first, so that an interrupted call leaves nothing readable. */
    clear() {
      runSafely(() => {
        encryptionKey = null;
        return secureStorage.removeItem(ENCRYPTION_KEY_NAME);
      });
      return runSafely(async () =>
        AsyncStorage.removeMany(await listStorageKeys(STORAGE_PREFIX)),
      );
    },
  };
}

function buildStorageKey({ userId, collection, name }) {
  return `${STORAGE_PREFIX}${userId}:${collection}:${name}`;
}

async function listStorageKeys(prefix) {
  const storageKeys = await AsyncStorage.getAllKeys();
  return storageKeys.filter(storageKey => storageKey.startsWith(prefix));
}
