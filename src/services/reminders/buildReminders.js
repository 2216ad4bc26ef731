import { createTimeFormat } from '../../utils/timeFormat';
import { listDoseReminders } from '../doses';

const MAX_ALARM_DELAY_MS = 60 * 60 * 1000;

/** Each id equals the `displayId` of the server's reminder for the same visit and start. */
export function buildVisitReminders({ appointments, timeZone, t }) {
  const { formatLongDay, formatTimeWithZone } = createTimeFormat({
    timeZone,
    t,
  });

  return appointments.flatMap(({ id, start, reminders }) =>
    reminders.map(({ kind, remindAt }) => ({
      id: `${kind}:${id}:${Math.floor(Date.parse(start) / 1000)}`,
      title: t(`notifications:reminders.${kind}`),
      body: t('notifications:reminders.visitStart', {
        day: formatLongDay(start),
        time: formatTimeWithZone(start),
      }),
      target: { type: 'appointment', id },
      timestamp: Date.parse(remindAt),
    })),
  );
}

/** Includes recent reminders, whose inexact alarms may not have fired yet. */
export function buildDoseReminders({ medications, timeZone, now, t }) {
  return listDoseReminders({
    medications,
    timeZone,
    now: now - MAX_ALARM_DELAY_MS,
  }).map(({ id, timestamp }) => ({
    id,
    title: t('notifications:reminders.doseTitle'),
    body: t('notifications:reminders.doseBody'),
    target: { type: 'check-in', id },
    timestamp,
  }));
}
