/** Each period starts at `start`, and suggests `time` for a dose. */
export const DAY_PERIODS = [
  {
    key: 'morning',
    start: '04:00',
    time: '08:00',
    icon: 'weather-sunset-up',
    tone: 'primary',
  },
  {
    key: 'midday',
    start: '11:00',
    time: '12:00',
    icon: 'weather-sunny',
    tone: 'warning',
  },
  {
    key: 'evening',
    start: '17:00',
    time: '18:00',
    icon: 'weather-sunset-down',
    tone: 'warning',
  },
  {
    key: 'bedtime',
    start: '20:00',
    time: '22:00',
    icon: 'weather-night',
    tone: 'info',
  },
];

/** `time` is "HH:mm". The hours after midnight belong to the last period. */
export function getDayPeriod(time) {
  return (
    DAY_PERIODS.findLast(({ start }) => start <= time) ?? DAY_PERIODS.at(-1)
  );
}
