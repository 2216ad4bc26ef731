import { api } from '../api/api';
import { saveNoteDrafts } from './noteDrafts';
import { readOfflineCache } from './offlineCache';
import {
  loadSelfHarmAnswers,
  sendSelfHarmAnswers,
} from './selfHarmAnswerQueue';
import {
  selectSessionStatus,
  sessionRestored,
  sessionRestoreFailed,
  signedIn,
  signedOut,
  userChanged,
} from './sessionSlice';

const selectIsSessionKnown = state =>
  ['signedIn', 'signedOut'].includes(selectSessionStatus(state));

/** Loads the stored session and its offline cache. Idempotent, so background tasks can await it. */
export const restoreSession =
  () =>
  async (dispatch, getState, { credentialStore, encryptedStorage }) => {
    if (selectIsSessionKnown(getState())) {
      return;
    }
    const action = await readStoredSession({
      credentialStore,
      encryptedStorage,
    });
    if (sessionRestored.match(action)) {
      await dispatch(loadSelfHarmAnswers(action.payload.user.id));
    }
    if (!selectIsSessionKnown(getState())) {
      dispatch(action);
    }
  };

async function readStoredSession({ credentialStore, encryptedStorage }) {
  let credentials;
  try {
    credentials = await credentialStore.load();
  } catch {
    return sessionRestoreFailed();
  }
  if (!credentials) {
    return signedOut();
  }
  const { user } = credentials;
  return sessionRestored({
    user,
    ...(await readOfflineCache(encryptedStorage, user.id)),
  });
}

/** Starts the session that a sign-in response describes. */
export const startSession =
  ({ access, refresh, user }) =>
  async (dispatch, getState, { credentialStore }) => {
    await dispatch(loadSelfHarmAnswers(user.id));
    await credentialStore.set({ access, refresh, user });
    dispatch(signedIn(user));
  };

export const updateSessionUser =
  user =>
  async (dispatch, getState, { credentialStore }) => {
    const credentials = credentialStore.get();
    if (credentials?.user.id === user.id) {
      dispatch(userChanged(user));
      await credentialStore.set({ ...credentials, user });
    }
  };

/** Erases the session from this phone without calling the server. */
export const endSession =
  ({ isRevoked = false } = {}) =>
  (dispatch, getState, { credentialStore }) => {
    const keychainWrite = credentialStore.set(null);
    dispatch(signedOut({ isRevoked }));
    dispatch(api.util.resetApiState());
    return keychainWrite;
  };

/** Revokes the session on the server if it can be reached, then erases it from this phone. */
export const signOut =
  () =>
  async (dispatch, getState, { httpClient }) => {
    await dispatch(sendSelfHarmAnswers());
    await dispatch(saveNoteDrafts());
    await Promise.allSettled([
      httpClient.request({
        method: 'POST',
        url: '/auth/logout',
        timeout: 4000,
      }),
    ]);
    await dispatch(endSession());
  };

/** Resolves to an unexpired token, for sockets and downloads that bypass axios. */
export const getAccessToken =
  () =>
  (dispatch, getState, { httpClient }) =>
    httpClient.getAccessToken();

/** Resolves to a new token, after the server refused the current one. */
export const refreshAccessToken =
  () =>
  (dispatch, getState, { httpClient }) =>
    httpClient.refreshAccessToken();
