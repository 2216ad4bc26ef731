import moment from 'moment-timezone';

import { addDays, getLocalDate } from '../../utils/calendarDates';
import { getTimeOfDay } from '../../utils/getTimeOfDay';

export const PAGE_DAY_COUNT = 14;

const FIRST_WEEKEND_ISO_DAY = 6;
const TIMES_OF_DAY = ['morning', 'afternoon', 'evening'];

export function getPageIndex({ date, today }) {
  const dayCount = moment.utc(date).diff(moment.utc(today), 'days');
  return Math.max(0, Math.floor(dayCount / PAGE_DAY_COUNT));
}

/** Returns `{ date, slots }` for each day of the page that begins on `startDate`. */
export function groupSlotsByDay({ slots, startDate, timeZone }) {
  const slotDates = slots.map(slot => getLocalDate(slot.start, timeZone));
  return Array.from({ length: PAGE_DAY_COUNT }, (_, dayIndex) => {
    const date = addDays(startDate, dayIndex);
    return {
      date,
      slots: slots.filter((slot, index) => slotDates[index] === date),
    };
  });
}

/** Returns `{ timeOfDay, slots, isPreferred }` for each part of `day` that has a slot. */
export function groupSlotsByTimeOfDay({ day, answers, timeZone }) {
  const isWeekend = moment.utc(day.date).isoWeekday() >= FIRST_WEEKEND_ISO_DAY;
  const isPreferredDay = answers?.days?.includes(
    isWeekend ? 'weekends' : 'weekdays',
  );

  return TIMES_OF_DAY.map(timeOfDay => ({
    timeOfDay,
    slots: day.slots.filter(
      slot => getTimeOfDay(slot.start, timeZone) === timeOfDay,
    ),
    isPreferred: Boolean(isPreferredDay && answers.times?.includes(timeOfDay)),
  })).filter(group => group.slots.length > 0);
}
