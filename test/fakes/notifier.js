/** Tests set `isGranted` and `initialPress`, and read `displayed` and `scheduled`. */
export function createFakeNotifier() {
  const pressListeners = [];
  const notifier = {
    isGranted: true,
    initialPress: null,
    displayed: [],
    scheduled: [],
    emitPress: press => pressListeners.forEach(listener => listener(press)),

    hasPermission: async () => notifier.isGranted,
    requestPermission: jest.fn(async () => {
      notifier.isGranted = true;
      return true;
    }),
    openSettings: jest.fn(),
    async displayNotification(notification) {
      notifier.displayed.push(notification);
    },
    async scheduleReminder(reminder) {
      await notifier.cancelReminder(reminder.id);
      notifier.scheduled.push(reminder);
    },
    getScheduledReminders: async () => [...notifier.scheduled],
    async cancelReminder(id) {
      notifier.scheduled = notifier.scheduled.filter(
        reminder => reminder.id !== id,
      );
    },
    async cancelAllNotifications() {
      notifier.displayed = [];
      notifier.scheduled = [];
    },
    onPress: listener => pressListeners.push(listener),
    getInitialPress: async () => notifier.initialPress,
  };
  return notifier;
}
