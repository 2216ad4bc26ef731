import { createSlice } from '@reduxjs/toolkit';

import { sessionRestored, signedOut } from './sessionSlice';

// Long enough to take a photo or read an emailed code, both of which background the app.
const LOCK_DELAY_MS = 60000;

const initialState = {
  // "loading" from launch until the setting is read, then "locked" or "unlocked".
  status: 'unlocked',
  isEnabled: false,
  isAvailable: false,
  backgroundedAt: null,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockSettingChanged(lock, { payload: { isEnabled, isAvailable } }) {
      lock.isAvailable = isAvailable;
      lock.isEnabled = isEnabled && isAvailable;
      if (!lock.isEnabled) {
        lock.status = 'unlocked';
      } else if (lock.status === 'loading') {
        lock.status = 'locked';
      }
    },
    appBackgrounded(lock, { payload: now }) {
      lock.backgroundedAt ??= now;
    },
    appActivated(lock, { payload: now }) {
      const elapsedMs = now - (lock.backgroundedAt ?? now);
      // elapsedMs is negative if the phone's clock was set back.
      if (lock.isEnabled && (elapsedMs < 0 || elapsedMs >= LOCK_DELAY_MS)) {
        lock.status = 'locked';
      }
      lock.backgroundedAt = null;
    },
    appUnlocked(lock) {
      lock.status = 'unlocked';
      // Android's passcode prompt backgrounds the app, which must not lock it again.
      lock.backgroundedAt = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionRestored, () => ({ ...initialState, status: 'loading' }))
      .addCase(signedOut, () => initialState),
  selectors: {
    selectIsLockLoading: lock => lock.status === 'loading',
    selectIsLocked: lock => lock.status === 'locked',
    selectIsLockEnabled: lock => lock.isEnabled,
    selectIsLockAvailable: lock => lock.isAvailable,
    /** Also true in the background, so no frame of content shows before a resume locks the app. */
    selectIsContentHidden: lock =>
      lock.status === 'locked' ||
      (lock.isEnabled && lock.backgroundedAt !== null),
  },
});

export const {
  appActivated,
  appBackgrounded,
  appUnlocked,
  lockSettingChanged,
} = lockSlice.actions;
export const {
  selectIsContentHidden,
  selectIsLockAvailable,
  selectIsLocked,
  selectIsLockEnabled,
  selectIsLockLoading,
} = lockSlice.selectors;
