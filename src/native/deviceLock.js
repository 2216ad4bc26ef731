import * as Keychain from 'react-native-keychain';

const SERVICE = 'com.fernwell.app.deviceLock';

/** Resolves to null if the phone has no way to identify its owner. */
async function getAccessControl() {
  if (await Keychain.isPasscodeAuthAvailable()) {
    return Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;
  }
  // Before Android 11, the library can prompt for biometrics but not for the passcode.
  const hasBiometrics = Boolean(await Keychain.getSupportedBiometryType());
  return hasBiometrics ? Keychain.ACCESS_CONTROL.BIOMETRY_ANY : null;
}

/**
 * The library prompts only when a protected item is accessed. The item is recreated each time,
 * because removing the passcode can leave an old one unreadable. Android prompts on the write and
 * allows the read for 5 seconds after it; iOS prompts on the read.
 */
async function accessProtectedItem(authenticationPrompt) {
  const options = {
    service: SERVICE,
    accessControl: await getAccessControl(),
    authenticationPrompt,
  };
  await Keychain.resetGenericPassword({ service: SERVICE });
  await Keychain.setGenericPassword('deviceLock', 'deviceLock', {
    ...options,
    accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM,
  });
  return Keychain.getGenericPassword(options);
}

export const deviceLock = {
  isAvailable: async () => (await getAccessControl()) !== null,

  /** Shows the system prompt. Resolves to false if the user cancels, and rejects on a failure. */
  async authenticate({ title, cancelLabel }) {
    try {
      return Boolean(await accessProtectedItem({ title, cancel: cancelLabel }));
    } catch (error) {
      if (error.code === Keychain.ERROR_CODE.AUTH_CANCELED) {
        return false;
      }
      throw error;
    }
  },
};
