import moment from 'moment-timezone';

import '../i18n/momentLocales';

const RELATIVE_DAY_KEYS = {
  '-1': 'time:yesterday',
  0: 'time:today',
  1: 'time:tomorrow',
};

export function getDeviceTimeZone() {
  return moment.tz.guess(true);
}

export function getZoneCity(timeZone) {
  return timeZone.split('/').pop().replace(/_/g, ' ');
}

/**
 * Returns formatters for `timeZone`, in the language of `t`. An `instant` is an
 * ISO 8601 string or epoch milliseconds. A date without a time ("1991-07-01")
 * keeps its calendar day in every zone.
 */
export function createTimeFormat({ timeZone, t, clockOffsetMs = 0 }) {
  const getNow = () => Date.now() + clockOffsetMs;
  const toLocal = instant =>
    moment.tz(instant, timeZone).locale(t('time:momentLocale'));
  const format = (instant, patternKey) =>
    toLocal(instant).format(t(patternKey));

  function formatRelativeDay(instant, formatOtherDay) {
    const today = toLocal(getNow()).startOf('day');
    const dayKey =
      RELATIVE_DAY_KEYS[toLocal(instant).startOf('day').diff(today, 'days')];
    return dayKey ? t(dayKey) : formatOtherDay(instant);
  }

  const formatWeekday = instant => capitalize(toLocal(instant).format('dddd'));
  const formatDay = instant => capitalize(format(instant, 'time:patterns.day'));
  const formatDate = instant => format(instant, 'time:patterns.date');

  return {
    timeZone,
    toLocal,
    isToday: instant => toLocal(instant).isSame(getNow(), 'day'),
    /** 10:00 AM */
    formatTime: instant => format(instant, 'time:patterns.time'),
    /** 8:00 AM, from the wall-clock value "08:00" */
    formatClockTime: time =>
      moment
        .utc(time, 'HH:mm')
        .locale(t('time:momentLocale'))
        .format(t('time:patterns.time')),
    /** 10:00 AM EST */
    formatTimeWithZone: instant =>
      format(instant, 'time:patterns.timeWithZone'),
    /** Tuesday */
    formatWeekday,
    /** January */
    formatMonth: instant => capitalize(toLocal(instant).format('MMMM')),
    /** Tue, Jan 12 */
    formatDay,
    /** Tuesday, January 12 */
    formatLongDay: instant =>
      capitalize(format(instant, 'time:patterns.longDay')),
    /** Jan 12, 2027 */
    formatDate,
    /** Jan 12, with the year unless it is the current one */
    formatShortDate: instant =>
      toLocal(instant).isSame(getNow(), 'year')
        ? format(instant, 'time:patterns.shortDate')
        : formatDate(instant),
    /** Today, Tomorrow, Yesterday or Tuesday */
    formatRelativeWeekday: instant => formatRelativeDay(instant, formatWeekday),
    /** Today, Tomorrow, Yesterday or "Tue, Jan 12" */
    formatRelativeDay: instant => formatRelativeDay(instant, formatDay),
    /** "in 4 days" or "25 minutes ago" */
    formatFromNow: instant => toLocal(instant).from(getNow()),
    /** Eastern Time */
    formatZoneName: () =>
      t([`time:zones.${toLocal(getNow()).zoneAbbr()}`, 'time:zones.other'], {
        city: getZoneCity(timeZone),
      }),
  };
}

function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
