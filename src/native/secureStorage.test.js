import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getAllGenericPasswordServices: jest.fn(async () => [
    'com.fernwell.app.credentials',
  ]),
  getGenericPassword: jest.fn(async () => false),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('a missing item is null', async () => {
  expect(await secureStorage.getItem('credentials')).toBeNull();
});

test('a keychain failure rejects instead of reading as missing', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(
    new Error('E_AUTH_INTERACTION_NOT_ALLOWED'),
  );

  await expect(secureStorage.getItem('credentials')).rejects.toThrow(
    'E_AUTH_INTERACTION_NOT_ALLOWED',
  );
});

test('an item is bound to the device and readable in the background', async () => {
  await secureStorage.setItem('credentials', 'secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'credentials',
    'secret',
    {
      service: 'com.fernwell.app.credentials',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    },
  );
});

test('only the first read after installation removes earlier items', async () => {
  await secureStorage.getItem('credentials');
  await secureStorage.getItem('credentials');

  expect(Keychain.resetGenericPassword.mock.calls).toEqual([
    [{ service: 'com.fernwell.app.credentials' }],
  ]);
});

test('an unreadable installation marker removes nothing', async () => {
  jest
    .spyOn(AsyncStorage, 'getItem')
    .mockRejectedValueOnce(new Error('Storage is unavailable.'));

  await secureStorage.getItem('credentials');

  expect(Keychain.resetGenericPassword).not.toHaveBeenCalled();
});
