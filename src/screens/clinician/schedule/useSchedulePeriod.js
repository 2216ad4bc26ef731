import { useState } from 'react';

import { useTimeFormat } from '../../../hooks/useTimeFormat';

export const PERIOD_UNITS = ['day', 'week'];

/** The day or week that Schedule shows. It follows `now` until the clinician pages away. */
export function useSchedulePeriod(now) {
  const { toLocal } = useTimeFormat();
  const [unit, setUnit] = useState('day');
  const [selectedInstant, setSelectedInstant] = useState(null);

  const instant = selectedInstant ?? now;
  const calendarUnit = unit === 'week' ? 'isoWeek' : 'day';

  function shiftPeriod(count) {
    const shifted = toLocal(instant).add(count, unit);
    setSelectedInstant(
      shifted.isSame(now, calendarUnit) ? null : shifted.valueOf(),
    );
  }

  return {
    unit,
    setUnit,
    start: toLocal(instant).startOf(calendarUnit).valueOf(),
    end: toLocal(instant).endOf(calendarUnit).valueOf(),
    weekStartDate: toLocal(instant).startOf('isoWeek').format('YYYY-MM-DD'),
    includesInstant: other => toLocal(instant).isSame(other, calendarUnit),
    shiftPeriod,
    showToday: () => setSelectedInstant(null),
  };
}
