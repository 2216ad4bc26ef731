import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getLocalDate } from '../../utils/calendarDates';

const CLOCK_INTERVAL_MS = 60000;

/** Returns the current date in the user's time zone, as YYYY-MM-DD. */
export function useToday() {
  return getLocalDate(useNow(CLOCK_INTERVAL_MS), useTimeFormat().timeZone);
}
