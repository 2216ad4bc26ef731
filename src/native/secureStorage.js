import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';

import { createSerialQueue } from '../utils/createSerialQueue';

const SERVICE_PREFIX = 'com.fernwell.app.';
const INSTALLATION_MARKER_KEY = 'isInstalled';
// Background fetch reads these items while the phone is locked.
const WRITE_OPTIONS = {
  accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
};

// An iOS write deletes the item and adds it again, so a concurrent read could find nothing.
const enqueue = createSerialQueue();

/** iOS keeps keychain items after the app is deleted, but not AsyncStorage. */
async function removeItemsOfPreviousInstallation() {
  const [marker] = await Promise.allSettled([
    AsyncStorage.getItem(INSTALLATION_MARKER_KEY),
  ]);
  if (marker.status === 'rejected' || marker.value !== null) {
    return;
  }
  for (const service of await Keychain.getAllGenericPasswordServices({
    skipUIAuth: true,
  })) {
    await Keychain.resetGenericPassword({ service });
  }
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

export const secureStorage = {
  /** Resolves to null for a missing item, and rejects if the keychain fails. */
  getItem: name =>
    enqueue(async () => {
      if (Platform.OS === 'ios') {
        await removeItemsOfPreviousInstallation();
      }
      const item = await Keychain.getGenericPassword({
        service: SERVICE_PREFIX + name,
      });
      return item ? item.password : null;
    }),

  setItem: (name, value) =>
    enqueue(() =>
      Keychain.setGenericPassword(name, value, {
        ...WRITE_OPTIONS,
        service: SERVICE_PREFIX + name,
      }),
    ),

  removeItem: name =>
    enqueue(() =>
      Keychain.resetGenericPassword({ service: SERVICE_PREFIX + name }),
    ),
};
