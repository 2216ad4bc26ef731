import moment from 'moment-timezone';

const REMINDER_DAY_COUNT = 60;
// A bedtime dose is often taken after midnight, so it stays listed for this long.
const LATE_DOSE_PERIOD_MS = 6 * 60 * 60 * 1000;

/** Returns today's doses in order, after any of yesterday's that fell due recently. */
export function listCurrentDoses({ medications, timeZone, now }) {
  const lateDoses = listDoses({
    medications,
    timeZone,
    now,
    dayOffset: -1,
  }).filter(dose => now - dose.dueAt < LATE_DOSE_PERIOD_MS);
  return [
    ...lateDoses,
    ...listDoses({ medications, timeZone, now, dayOffset: 0 }),
  ];
}

/** Returns one `{ id, timestamp }` for each future instant at which an unlogged dose is due. */
export function listDoseReminders({ medications, timeZone, now }) {
  const timestamps = Array.from({ length: REMINDER_DAY_COUNT })
    .flatMap((_, dayOffset) =>
      listDoses({ medications, timeZone, now, dayOffset }),
    )
    .filter(dose => dose.dueAt > now && !dose.takenAt)
    .map(dose => dose.dueAt);
  return [...new Set(timestamps)].map(timestamp => ({
    id: `dose-${timestamp}`,
    timestamp,
  }));
}

function listDoses({ medications, timeZone, now, dayOffset }) {
  const date = moment
    .tz(now, timeZone)
    .add(dayOffset, 'days')
    .format('YYYY-MM-DD');
  return medications
    .flatMap(medication =>
      medication.doseTimes.map(({ id, time, logs }) => ({
        medication,
        doseTimeId: id,
        date,
        time,
        dueAt: moment.tz(`${date}T${time}`, timeZone).valueOf(),
        takenAt: logs.find(log => log.date === date)?.takenAt,
      })),
    )
    .sort((first, second) => first.dueAt - second.dueAt);
}
