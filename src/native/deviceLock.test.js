import * as Keychain from 'react-native-keychain';

import { deviceLock } from './deviceLock';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {
    BIOMETRY_ANY: 'BiometryAny',
    BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode',
  },
  ACCESSIBLE: {},
  ERROR_CODE: { AUTH_CANCELED: 'E_AUTH_CANCELED' },
  STORAGE_TYPE: { AES_GCM: 'KeystoreAESGCM' },
  getGenericPassword: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const PROMPT = { title: 'Unlock Fernwell', cancelLabel: 'Cancel' };

const getWriteOptions = () => Keychain.setGenericPassword.mock.lastCall[2];

beforeEach(() => {
  Keychain.isPasscodeAuthAvailable.mockResolvedValue(true);
  Keychain.getSupportedBiometryType.mockResolvedValue(null);
  Keychain.getGenericPassword.mockResolvedValue({ password: 'deviceLock' });
});

test('is unavailable without a passcode or biometrics', async () => {
  Keychain.isPasscodeAuthAvailable.mockResolvedValue(false);

  expect(await deviceLock.isAvailable()).toBe(false);
});

test('authenticates by reading an item that biometrics or the passcode protect', async () => {
  expect(await deviceLock.authenticate(PROMPT)).toBe(true);
  expect(getWriteOptions()).toMatchObject({
    accessControl: 'BiometryAnyOrDevicePasscode',
    storage: 'KeystoreAESGCM',
  });
});

test('uses biometrics alone where the passcode cannot be prompted for', async () => {
  Keychain.isPasscodeAuthAvailable.mockResolvedValue(false);
  Keychain.getSupportedBiometryType.mockResolvedValue('Fingerprint');

  await deviceLock.authenticate(PROMPT);

  expect(getWriteOptions().accessControl).toBe('BiometryAny');
});

test('a missing item is not an authentication', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await deviceLock.authenticate(PROMPT)).toBe(false);
});

test('a cancelled prompt resolves to false', async () => {
  Keychain.getGenericPassword.mockRejectedValue({ code: 'E_AUTH_CANCELED' });

  expect(await deviceLock.authenticate(PROMPT)).toBe(false);
});

test('any other failure rejects', async () => {
  const error = { code: 'E_BIOMETRIC_LOCKOUT' };
  Keychain.getGenericPassword.mockRejectedValue(error);

  await expect(deviceLock.authenticate(PROMPT)).rejects.toBe(error);
});
