import moment from 'moment-timezone';

const DATE_FORMAT = 'YYYY-MM-DD';

export function getLocalDate(instant, timeZone) {
  return moment.tz(instant, timeZone).format(DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}
