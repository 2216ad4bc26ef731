import { createSlice } from '@reduxjs/toolkit';

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    isPermissionMissing: false,
    // A `{ type, id }`. It outlives a sign-out, so that it opens after the next sign-in.
    pendingTarget: null,
    visibleThreadId: null,
  },
  reducers: {
    permissionChecked(state, { payload: isGranted }) {
      state.isPermissionMissing = !isGranted;
    },
    targetRequested(state, { payload: target }) {
      state.pendingTarget = target;
    },
    targetOpened(state) {
      state.pendingTarget = null;
    },
    visibleThreadChanged(state, { payload: threadId }) {
      state.visibleThreadId = threadId;
    },
  },
  selectors: {
    selectIsPermissionMissing: state => state.isPermissionMissing,
    selectPendingTarget: state => state.pendingTarget,
    selectVisibleThreadId: state => state.visibleThreadId,
  },
});

export const {
  permissionChecked,
  targetOpened,
  targetRequested,
  visibleThreadChanged,
} = notificationsSlice.actions;
export const {
  selectIsPermissionMissing,
  selectPendingTarget,
  selectVisibleThreadId,
} = notificationsSlice.selectors;
