import { getLocalDate } from '../utils/calendarDates';
import { useNow } from './useNow';
import { useTimeFormat } from './useTimeFormat';

const CLOCK_INTERVAL_MS = 60000;

/** Returns the current date in the user's time zone, as YYYY-MM-DD. */
export function useToday() {
  return getLocalDate(useNow(CLOCK_INTERVAL_MS), useTimeFormat().timeZone);
}
