import { i18n } from '../i18n/i18n';
import { retryOperation } from '../utils/retryOperation';
import { appUnlocked, lockSettingChanged } from './lockSlice';
import { selectUser } from './sessionSlice';

const getSettingKey = user => `appLock.${user.id}`;

/** Reads the user's choice, which defaults to on for a clinician. A failed read counts as on. */
export const loadLockSetting =
  () =>
  async (dispatch, getState, { services: { deviceLock, secureStorage } }) => {
    const user = selectUser(getState());
    const isAvailable = await deviceLock.isAvailable().catch(() => true);
    const storedSetting = await retryOperation(() =>
      secureStorage.getItem(getSettingKey(user)),
    ).catch(() => 'on');
    const isEnabled =
      storedSetting === null
        ? user.role === 'clinician'
        : storedSetting === 'on';
    if (selectUser(getState())?.id === user.id) {
      dispatch(lockSettingChanged({ isEnabled, isAvailable }));
    }
  };

/** Saves the choice once the phone has identified its owner. */
export const saveLockSetting =
  isEnabled =>
  async (dispatch, getState, { services: { deviceLock, secureStorage } }) => {
    const settingKey = getSettingKey(selectUser(getState()));
    if (
      await authenticateOwner(deviceLock, i18n.t('settings:lock.confirmPrompt'))
    ) {
      await secureStorage.setItem(settingKey, isEnabled ? 'on' : 'off');
      dispatch(lockSettingChanged({ isEnabled, isAvailable: true }));
    }
  };

/** A phone whose passcode has been removed cannot prompt, and is unlocked rather than locked out. */
export const unlockApp =
  () =>
  async (dispatch, getState, { services: { deviceLock } }) => {
    const isAllowed =
      !(await deviceLock.isAvailable()) ||
      (await authenticateOwner(
        deviceLock,
        i18n.t('settings:lock.unlockPrompt'),
      ));
    if (isAllowed) {
      dispatch(appUnlocked());
    }
  };

function authenticateOwner(deviceLock, title) {
  return deviceLock.authenticate({
    title,
    cancelLabel: i18n.t('actions.cancel'),
  });
}
