import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSerialQueue } from '../utils/createSerialQueue';
import { retryOperation } from '../utils/retryOperation';
import {
  decryptJson,
  digestJson,
  encryptJson,
  generateKey,
} from './jsonCipher';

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

  async function readCollection(address) {
    const key = await getEncryptionKey();
    const storageKeys = await listStorageKeys(buildCollectionPrefix(address));
    const results = await Promise.allSettled(
      storageKeys.map(storageKey => readEntry(storageKey, key)),
    );
    return Object.fromEntries(
      results
        .filter(result => result.status === 'fulfilled')
        .map(({ value: entry }) => [entry.name, entry.value]),
    );
  }

  return {
    /** Resolves to `{ [name]: value }` for one `{ userId, collection }`. */
    getCollection: async address =>
      (await runSafely(() => readCollection(address))) ?? {},

    /** `address` is `{ userId, collection, name }`. */
    getItem: address =>
      runSafely(async () => {
        const key = await getEncryptionKey();
        const entry = await readEntry(buildStorageKey(address, key), key);
        return entry.value;
      }),

    setItem: (address, value) =>
      runSafely(async () => {
        const key = await getEncryptionKey();
        const storageKey = buildStorageKey(address, key);
        const entry = { name: address.name, value };
        await AsyncStorage.setItem(
          storageKey,
          encryptJson(entry, { key, context: storageKey }),
        );
      }),

    removeItem: address =>
      runSafely(async () => {
        const key = await getEncryptionKey();
        await AsyncStorage.removeItem(buildStorageKey(address, key));
      }),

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

function buildCollectionPrefix({ userId, collection }) {
  return `${STORAGE_PREFIX}${userId}:${collection}:`;
}

/** A name can itself be health data, so only its digest is visible. */
function buildStorageKey(address, key) {
  return buildCollectionPrefix(address) + digestJson(address.name, { key });
}

/** Resolves to `{ name, value }`. Rejects if the entry is missing or unreadable. */
async function readEntry(storageKey, key) {
  const ciphertext = await AsyncStorage.getItem(storageKey);
  return decryptJson(ciphertext, { key, context: storageKey });
}

async function listStorageKeys(prefix) {
  const storageKeys = await AsyncStorage.getAllKeys();
  return storageKeys.filter(storageKey => storageKey.startsWith(prefix));
}
