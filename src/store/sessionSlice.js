import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', user: null },
  reducers: {
    /** payload: `{ user, queries, localValues }`, read from the phone at launch. */
    sessionRestored: (state, { payload }) => ({
      status: 'signedIn',
      user: payload.user,
    }),
    sessionRestoreFailed: () => ({ status: 'restoreFailed', user: null }),
    signedIn: (state, { payload: user }) => ({ status: 'signedIn', user }),
    /** `payload.isRevoked` means that the server ended the session, not the user. */
    signedOut: (state, { payload }) => ({
      status: 'signedOut',
      user: null,
      isRevoked: payload?.isRevoked,
    }),
    userChanged: (state, { payload: user }) => ({ ...state, user }),
  },
  selectors: {
    selectSessionStatus: session => session.status,
    selectIsSessionRevoked: session => Boolean(session.isRevoked),
    selectUser: session => session.user,
  },
});

export const {
  sessionRestored,
  sessionRestoreFailed,
  signedIn,
  signedOut,
  userChanged,
} = sessionSlice.actions;
export const { selectIsSessionRevoked, selectSessionStatus, selectUser } =
  sessionSlice.selectors;
