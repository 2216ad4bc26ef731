import { shallowEqual } from 'react-redux';

import { appointmentsApi } from '../api/appointmentsApi';
import { doseApi } from '../api/doseApi';
import { flattenPages } from '../api/endpointOptions';
import { notificationsApi } from '../api/notificationsApi';
import { i18n } from '../i18n/i18n';
import {
  buildDoseReminders,
  buildVisitReminders,
} from '../services/reminders/buildReminders';
import { reconcileReminders } from '../services/reminders/reconcileReminders';
import { createSerialQueue } from '../utils/createSerialQueue';
import { getServerTime, selectClockOffsetMs } from './deviceSlice';
import { localValueChanged, selectLocalValue } from './localValuesSlice';
import { selectUser } from './sessionSlice';

const LOCAL_REMINDER_IDS = 'localVisitReminderIds';

/** The queries that local reminders are derived from. */
export const REMINDER_ENDPOINTS = [
  appointmentsApi.endpoints.getUpcomingAppointments,
  doseApi.endpoints.getDoseSchedule,
  notificationsApi.endpoints.getNotificationPreferences,
];

// Serial, so that a sign-out cancels whatever a running update is about to schedule.
const enqueue = createSerialQueue();

/** The visit reminders that this phone has scheduled, whether or not they have fired. */
const selectLocalReminderIds = state =>
  selectLocalValue(state, LOCAL_REMINDER_IDS) ?? [];

/** Returns null until every query has data, so that a cache miss cancels nothing. */
function selectReminders(state) {
  const user = selectUser(state);
  const [appointmentPages, medications, preferences] = REMINDER_ENDPOINTS.map(
    endpoint => endpoint.select()(state).data,
  );
  if (!user || !appointmentPages || !medications || !preferences) {
    return null;
  }
  const locale = { timeZone: user.timeZone, t: i18n.getFixedT(user.language) };
  const appointments = preferences.reminders
    ? flattenPages(appointmentPages)
    : [];
  return {
    visits: buildVisitReminders({ appointments, ...locale }),
    doses: buildDoseReminders({
      medications,
      now: getServerTime(state),
      ...locale,
    }),
  };
}

/** Brings the phone's pending reminders in line with the cached queries. Visits come first. */
export const updateReminders =
  () =>
  (dispatch, getState, { services }) =>
    enqueue(async () => {
      const state = getState();
      const reminders = selectReminders(state);
      if (!reminders || !(await services.notifier.hasPermission())) {
        return;
      }
      const pendingIds = await reconcileReminders(
        services.notifier,
        // Alarms follow the phone's clock.
        [...reminders.visits, ...reminders.doses].map(reminder => ({
          ...reminder,
          timestamp: reminder.timestamp - selectClockOffsetMs(state),
        })),
      );
      const localIds = new Set([
        ...selectLocalReminderIds(state),
        ...pendingIds,
      ]);
      const value = reminders.visits
        .map(({ id }) => id)
        .filter(id => localIds.has(id));
      if (!shallowEqual(value, selectLocalReminderIds(state))) {
        dispatch(localValueChanged({ name: LOCAL_REMINDER_IDS, value }));
      }
    });

/** Cancels the local reminder with `id`. Resolves to true if it has already been shown. */
export const cancelLocalReminder =
  id =>
  (dispatch, getState, { services }) =>
    enqueue(async () => {
      if (!selectLocalReminderIds(getState()).includes(id)) {
        return false;
      }
      const pendingReminders = await services.notifier.getScheduledReminders();
      await services.notifier.cancelReminder(id);
      return !pendingReminders.some(reminder => reminder.id === id);
    });

export const cancelAllNotifications =
  () =>
  (dispatch, getState, { services }) =>
    enqueue(() => services.notifier.cancelAllNotifications());
