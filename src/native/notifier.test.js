import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';

import { notifier } from './notifier';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const TARGET = { type: 'lab', id: 'lab-1' };
const NOTIFICATION = {
  id: 'notification-1',
  title: 'Title',
  body: 'Body',
  target: TARGET,
};
const PRESS_DETAIL = { notification: { id: 'notification-1', data: TARGET } };

async function emitEvent(subscribe, event) {
  const listener = jest.fn();
  notifier.onPress(listener);
  await subscribe.mock.lastCall[0](event);
  return listener;
}

test('a displayed notification opens the app and carries only its target', async () => {
  await notifier.displayNotification(NOTIFICATION);

  const [{ android, data }] = notifee.displayNotification.mock.lastCall;
  expect(data).toEqual(TARGET);
  expect(android).toMatchObject({
    channelId: notifee.createChannel.mock.lastCall[0].id,
    pressAction: { id: 'default' },
  });
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])(
  'with exact alarms %s, a reminder uses %s',
  async (setting, expectedType) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      android: { alarm: AndroidNotificationSetting[setting] },
    });

    await notifier.scheduleReminder({ ...NOTIFICATION, timestamp: 5000 });

    expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: 5000,
      alarmManager: { type: AlarmType[expectedType] },
    });
  },
);

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
])('status %s means permission is %s', async (status, expected) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await notifier.hasPermission()).toBe(expected);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press from %s',
  async source => {
    const listener = await emitEvent(notifee[source], {
      type: EventType.PRESS,
      detail: PRESS_DETAIL,
    });

    expect(listener).toHaveBeenCalledWith({
      id: 'notification-1',
      target: TARGET,
    });
  },
);

test.each([
  ['a dismissal', { type: EventType.DISMISSED, detail: PRESS_DETAIL }],
  [
    'a press without a target',
    { type: EventType.PRESS, detail: { notification: { id: 'ongoing-call' } } },
  ],
])('ignores %s', async (name, event) => {
  expect(
    await emitEvent(notifee.onForegroundEvent, event),
  ).not.toHaveBeenCalled();
});

test('an ordinary launch has no initial press', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce(null);

  expect(await notifier.getInitialPress()).toBeNull();
});
