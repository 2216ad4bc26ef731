import {
  hideNotificationBanner,
  showNotificationBanner,
} from './notificationBanner';

const PERMISSION_KEY = 'notificationPermission';
// Setting this item to `{ id, target }` and reloading simulates a tap that launches the app.
const INITIAL_PRESS_KEY = 'initialNotification';
const REMINDER_CHECK_INTERVAL_MS = 1000;

const remindersById = new Map();
let pressListener = null;

function grantPermission() {
  localStorage.setItem(PERMISSION_KEY, 'granted');
}

export const notifier = {
  /** Every notification since the page loaded or the user signed out, for Playwright. */
  displayed: [],

  async hasPermission() {
    // Automated runs start with permission, so that its sheet interrupts no other test.
    const initialPermission = navigator.webdriver ? 'granted' : 'denied';
    return (
      (localStorage.getItem(PERMISSION_KEY) ?? initialPermission) === 'granted'
    );
  },
  async requestPermission() {
    grantPermission();
    return true;
  },
  openSettings: grantPermission,
  async displayNotification(notification) {
    notifier.displayed.push(notification);
    showNotificationBanner(notification, () => pressListener(notification));
  },
  async scheduleReminder(reminder) {
    remindersById.set(reminder.id, reminder);
  },
  getScheduledReminders: async () => [...remindersById.values()],
  async cancelReminder(id) {
    remindersById.delete(id);
  },
  async cancelAllNotifications() {
    notifier.displayed = [];
    remindersById.clear();
    hideNotificationBanner();
  },
  onPress(listener) {
    pressListener = listener;
  },
  async getInitialPress() {
    const press = JSON.parse(sessionStorage.getItem(INITIAL_PRESS_KEY));
    sessionStorage.removeItem(INITIAL_PRESS_KEY);
    return press;
  },
};

setInterval(() => {
  for (const reminder of remindersById.values()) {
    if (reminder.timestamp <= Date.now()) {
      remindersById.delete(reminder.id);
      notifier.displayNotification(reminder);
    }
  }
}, REMINDER_CHECK_INTERVAL_MS);
