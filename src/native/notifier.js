import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { i18n } from '../i18n/i18n';

/** A notification is `{ id, title, body, target }`, and a reminder also has a `timestamp`. */
export const notifier = {
  hasPermission: async () =>
    isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () =>
    isAuthorized(await notifee.requestPermission()),
  openSettings: () =>
    Platform.OS === 'android'
      ? notifee.openNotificationSettings()
      : Linking.openSettings(),

  async displayNotification(notification) {
    await notifee.displayNotification(
      await buildNativeNotification(notification, 'updates'),
    );
  },
  async scheduleReminder(reminder) {
    const { android } = await notifee.getNotificationSettings();
    // Android 14 and later withhold exact alarms by default.
    const alarmType =
      android.alarm === AndroidNotificationSetting.ENABLED
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(
      await buildNativeNotification(reminder, 'reminders'),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.timestamp,
        alarmManager: { type: alarmType },
      },
    );
  },
  async getScheduledReminders() {
    const triggerNotifications = await notifee.getTriggerNotifications();
    return triggerNotifications.map(({ notification, trigger }) => ({
      id: notification.id,
      body: notification.body,
      timestamp: trigger.timestamp,
    }));
  },
  cancelReminder: id => notifee.cancelTriggerNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),

  /** Call it outside React: a press that resumes the app can arrive as a background event. */
  onPress(listener) {
    async function handleEvent({ type, detail }) {
      const press = type === EventType.PRESS ? parsePress(detail) : null;
      if (press) {
        listener(press);
      }
    }
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
  },
  getInitialPress: async () =>
    parsePress(await notifee.getInitialNotification()),
};

function isAuthorized({ authorizationStatus }) {
  return [
    AuthorizationStatus.AUTHORIZED,
    AuthorizationStatus.PROVISIONAL,
  ].includes(authorizationStatus);
}

async function buildNativeNotification({ id, title, body, target }, channelId) {
  await notifee.createChannel({
    id: channelId,
    name: i18n.t(`notifications:channels.${channelId}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title,
    body,
    data: target,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      onlyAlertOnce: true,
      showTimestamp: true,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Returns null for a notification without a target, such as that of an ongoing call. */
function parsePress(detail) {
  const { id, data } = detail?.notification ?? {};
  return data?.type ? { id, target: { type: data.type, id: data.id } } : null;
}
