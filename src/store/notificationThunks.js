import { api, CACHE_TAGS } from '../api/api';
import { selectVisibleThreadId, targetRequested } from './notificationsSlice';
import {
  cancelLocalReminder,
  REMINDER_ENDPOINTS,
  updateReminders,
} from './reminderThunks';
import { sendSelfHarmAnswers } from './selfHarmAnswerQueue';
import { selectUser } from './sessionSlice';
import { restoreSession } from './sessionThunks';

/** Dispatched once for a store, with or without a user interface. */
export const subscribeToPushGateway =
  () =>
  (dispatch, getState, { pushGateway }) => {
    pushGateway.onMessage(notification =>
      dispatch(showNotification(notification)),
    );
    pushGateway.onChange((topics = CACHE_TAGS) =>
      dispatch(api.util.invalidateTags(topics)),
    );
  };

/** Listens for taps and, if signed in, opens the socket. Returns the function that stops both. */
export const startPushGateway =
  () =>
  (dispatch, getState, { pushGateway, httpClient }) => {
    const unsubscribe = pushGateway.onOpen(target =>
      dispatch(targetRequested(target)),
    );
    if (selectUser(getState())) {
      pushGateway.register(httpClient.getAccessToken().catch(() => null));
    }
    return () => {
      unsubscribe();
      pushGateway.unregister();
    };
  };

/** Sends queued self-harm answers, delivers missed notifications and renews the local reminders. */
export const syncInBackground =
  () =>
  async (dispatch, getState, { pushGateway }) => {
    await dispatch(restoreSession());
    const user = selectUser(getState());
    if (user) {
      await dispatch(sendSelfHarmAnswers());
      await pushGateway.sync();
    }
    if (user?.role === 'patient') {
      const options = { subscribe: false, forceRefetch: true };
      await Promise.all(
        REMINDER_ENDPOINTS.map(endpoint =>
          dispatch(endpoint.initiate(undefined, options)),
        ),
      );
      await dispatch(updateReminders());
    }
  };

/** Resolves to whether the user could see the notification or its subject. */
const showNotification =
  ({ displayId, title, body, target }) =>
  async (dispatch, getState, { services }) => {
    if (
      target.type === 'messages' &&
      target.id === selectVisibleThreadId(getState())
    ) {
      return true;
    }
    if (!(await services.notifier.hasPermission())) {
      return false;
    }
    const wasShownLocally = await dispatch(cancelLocalReminder(displayId));
    if (!wasShownLocally && selectUser(getState())) {
      await services.notifier.displayNotification({
        id: displayId,
        title,
        body,
        target,
      });
    }
    return true;
  };
