// iOS keeps 64 pending notifications and Android 50.
const MAX_PENDING_COUNT = 40;
// Scheduling throws if the timestamp has passed by the time of the native call.
const MIN_LEAD_TIME_MS = 2000;

/**
 * Makes the phone's pending reminders match `reminders`, which are in order of priority.
 * One whose time has passed stays pending, because an inexact alarm can fire late.
 * Resolves to the ids that are pending.
 */
export async function reconcileReminders(notifier, reminders) {
  const pendingReminders = await notifier.getScheduledReminders();
  const pendingById = new Map(
    pendingReminders.map(reminder => [reminder.id, reminder]),
  );
  const isAhead = reminder =>
    reminder.timestamp > Date.now() + MIN_LEAD_TIME_MS;

  const keptReminders = reminders
    .filter(reminder => isAhead(reminder) || pendingById.has(reminder.id))
    .slice(0, MAX_PENDING_COUNT);
  const keptIds = keptReminders.map(reminder => reminder.id);

  for (const { id } of pendingReminders) {
    if (!keptIds.includes(id)) {
      await notifier.cancelReminder(id);
    }
  }
  for (const reminder of keptReminders) {
    const pending = pendingById.get(reminder.id);
    const isUnchanged =
      pending?.body === reminder.body &&
      pending.timestamp === reminder.timestamp;
    if (!isUnchanged && isAhead(reminder)) {
      await notifier.scheduleReminder(reminder);
    }
  }
  return keptIds;
}
