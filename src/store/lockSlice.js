import { createSlice } from '@reduxjs/toolkit';

export const lockSlice = createSlice({
  name: 'lock',
  initialState: { isLocked: false },
  reducers: {},
  selectors: { selectIsLocked: lock => lock.isLocked },
});

export const { selectIsLocked } = lockSlice.selectors;
