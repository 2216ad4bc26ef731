import { useTimeFormat } from '../../../hooks/useTimeFormat';

/** Returns "Monday" for `isoWeekday` 1, in the user's language. */
export function useWeekdayName(isoWeekday) {
  const { formatWeekday, toLocal } = useTimeFormat();
  return formatWeekday(toLocal(0).isoWeekday(isoWeekday).valueOf());
}
