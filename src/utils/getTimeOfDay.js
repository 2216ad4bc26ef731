import moment from 'moment-timezone';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

/** Returns "morning", "afternoon" or "evening". */
export function getTimeOfDay(instant, timeZone) {
  const hour = moment.tz(instant, timeZone).hour();
  if (hour < AFTERNOON_START_HOUR) {
    return 'morning';
  }
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}
