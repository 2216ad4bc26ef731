import { useState } from 'react';

import { useGetSlotsQuery } from '../../api/slotsApi';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useToday } from '../../hooks/useToday';
import { addDays, getLocalDate } from '../../utils/calendarDates';
import { getPageIndex, groupSlotsByDay, PAGE_DAY_COUNT } from './slotDays';

const HORIZON_DAY_COUNT = 90;
const LAST_PAGE_INDEX = Math.floor(HORIZON_DAY_COUNT / PAGE_DAY_COUNT);

/**
 * Returns the state for <SlotPicker>; a screen reads its `query` and `selectedSlot`.
 * A patient passes `clinicianId`, and a clinician `patientId`. `canPage` allows dates beyond
 * the first page. The slot that begins at `initialStart` is selected, if it is still open.
 */
export function useSlotPicker({
  clinicianId,
  patientId,
  canPage = false,
  initialStart,
}) {
  const { timeZone } = useTimeFormat();
  const today = useToday();
  const [selection, setSelection] = useState(() => ({
    date: initialStart ? getLocalDate(initialStart, timeZone) : today,
    start: initialStart,
  }));

  const pageIndex = getPageIndex({ date: selection.date, today });
  const getPageStart = index => addDays(today, index * PAGE_DAY_COUNT);
  const startDate = getPageStart(pageIndex);
  const query = useGetSlotsQuery({ clinicianId, patientId, startDate });

  // The selection is looked up in the latest slots, so a slot that was taken deselects itself.
  const days = groupSlotsByDay({
    slots: query.currentData ?? [],
    startDate,
    timeZone,
  });
  const openDays = days.filter(day => day.slots.length > 0);
  const selectedDay =
    openDays.find(day => day.date === selection.date) ?? openDays[0];
  const selectedSlot = selectedDay?.slots.find(
    slot => Date.parse(slot.start) === Date.parse(selection.start),
  );

  return {
    query,
    days,
    selectedDay,
    selectedSlot,
    canPage,
    hasEarlierPage: pageIndex > 0,
    hasLaterPage: pageIndex < LAST_PAGE_INDEX,
    showEarlierPage: () => setSelection({ date: getPageStart(pageIndex - 1) }),
    showLaterPage: () => setSelection({ date: getPageStart(pageIndex + 1) }),
    selectDate: date => setSelection({ date }),
    selectSlot: slot =>
      setSelection({ date: selectedDay.date, start: slot.start }),
  };
}
