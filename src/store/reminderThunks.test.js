import { createTestStore } from '../../test/createTestStore';
import { buildAppointment } from '../../test/factories/appointments';
import { buildPage } from '../../test/factories/buildPage';
import { buildMedicationDoses } from '../../test/factories/checkIns';
import {
  buildNotification,
  buildNotificationPreferences,
} from '../../test/factories/notifications';
import { inMemoryServer } from '../../test/inMemoryServer';
import { clockOffsetMeasured } from './deviceSlice';
import { syncInBackground } from './notificationThunks';
import { updateReminders } from './reminderThunks';
import { endSession } from './sessionThunks';

const VISIT = buildAppointment({ start: '2040-02-07T15:00:00Z' });
const REMINDER_IDS = [
  'visit_tomorrow:appointment-1:2212239600',
  'visit_soon:appointment-1:2212239600',
];
const SERVER_REMINDER = buildNotification({
  displayId: REMINDER_IDS[0],
  target: { type: 'appointment', id: VISIT.id },
});

let store;
let notifier;
let pushGateway;

const getIds = notifications => notifications.map(({ id }) => id);

async function syncWithResponse(route, response) {
  inMemoryServer.setResponse(route, response);
  await store.dispatch(syncInBackground());
}

beforeEach(async () => {
  const app = await createTestStore();
  store = app.store;
  ({ notifier, pushGateway } = app.services);
  await syncWithResponse('GET /appointments', buildPage([VISIT]));
});

test('schedules the reminders of a visit under the ids that the server uses', () => {
  expect(getIds(notifier.scheduled)).toEqual(REMINDER_IDS);
});

test('states the start with its time zone', () => {
  expect(notifier.scheduled[0].body).toMatch(
    /^It starts Tuesday, February 7 at 10:00\sAM\sEST\.$/,
  );
});

test('cancels the reminders of a visit that was cancelled on another device', async () => {
  await syncWithResponse('GET /appointments', buildPage());

  expect(notifier.scheduled).toEqual([]);
});

test('keeps the reminders while the server is unreachable', async () => {
  inMemoryServer.failNextRequest('GET /appointments');

  await store.dispatch(syncInBackground());

  expect(getIds(notifier.scheduled)).toEqual(REMINDER_IDS);
});

test('cancels visit reminders when they are muted', async () => {
  await syncWithResponse(
    'GET /notifications/preferences',
    buildNotificationPreferences({ reminders: false }),
  );

  expect(notifier.scheduled).toEqual([]);
});

test('visit reminders have priority over earlier dose reminders', async () => {
  await syncWithResponse('GET /dose-schedule', [buildMedicationDoses()]);

  expect(notifier.scheduled).toHaveLength(40);
  expect(getIds(notifier.scheduled)).toEqual(
    expect.arrayContaining(REMINDER_IDS),
  );
});

test('names no medication and no clinician', async () => {
  await syncWithResponse('GET /dose-schedule', [
    buildMedicationDoses({ name: 'Sertraline' }),
  ]);

  expect(JSON.stringify(notifier.scheduled)).not.toMatch(/sertraline|okafor/i);
});

test('corrects for a phone clock that is behind', async () => {
  store.dispatch(clockOffsetMeasured(600000));

  await store.dispatch(updateReminders());

  expect(notifier.scheduled[0].timestamp).toBe(
    Date.parse(VISIT.reminders[0].remindAt) - 600000,
  );
});

test('a server reminder replaces the local one that is still pending', async () => {
  await pushGateway.emitMessage(SERVER_REMINDER);

  expect(getIds(notifier.displayed)).toEqual([REMINDER_IDS[0]]);
  expect(getIds(notifier.scheduled)).toEqual([REMINDER_IDS[1]]);
});

test('a server reminder is not shown after the local one fired', async () => {
  notifier.scheduled.shift();

  await pushGateway.emitMessage(SERVER_REMINDER);

  expect(notifier.displayed).toEqual([]);
});

test('sign-out removes every reminder and displayed notification', async () => {
  await pushGateway.emitMessage(buildNotification());

  await store.dispatch(endSession());
  await store.dispatch(updateReminders());

  expect([...notifier.scheduled, ...notifier.displayed]).toEqual([]);
});
