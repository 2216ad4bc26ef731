import { createSlice } from '@reduxjs/toolkit';

import { sessionRestored, signedIn, signedOut } from './sessionSlice';

/** Drafts and other per-user values that survive a restart and are erased at sign-out. */
export const localValuesSlice = createSlice({
  name: 'localValues',
  initialState: {},
  reducers: {
    /** A `value` of undefined removes the entry. */
    localValueChanged(localValues, { payload: { name, value } }) {
      localValues[name] = value;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(
        sessionRestored,
        (localValues, { payload }) => payload.localValues,
      )
      .addCase(signedOut, () => ({}))
      // A screen that is unmounting can still save a draft just after sign-out.
      .addCase(signedIn, () => ({})),
  selectors: {
    selectLocalValue: (localValues, name) => localValues[name],
  },
});

export const { localValueChanged } = localValuesSlice.actions;
export const { selectLocalValue } = localValuesSlice.selectors;
