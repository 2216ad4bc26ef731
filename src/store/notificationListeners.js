import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../api/api';
import { permissionChecked } from './notificationsSlice';
import {
  cancelAllNotifications,
  REMINDER_ENDPOINTS,
  updateReminders,
} from './reminderThunks';
import { signedOut, userChanged } from './sessionSlice';

export function startNotificationListeners({ startListening }) {
  startListening({
    matcher: isAnyOf(
      ...REMINDER_ENDPOINTS.map(endpoint => endpoint.matchFulfilled),
      permissionChecked,
      userChanged,
    ),
    effect: (action, { dispatch }) => dispatch(updateReminders()),
  });
  startListening({
    matcher: isAnyOf(api.internalActions.onFocus, api.internalActions.onOnline),
    effect: (action, { extra }) => extra.pushGateway.reconnect(),
  });
  startListening({
    actionCreator: signedOut,
    effect(action, { dispatch, extra }) {
      extra.pushGateway.unregister();
      return dispatch(cancelAllNotifications());
    },
  });
}
