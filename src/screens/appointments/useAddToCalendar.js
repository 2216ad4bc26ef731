import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import {
  localValueChanged,
  selectLocalValue,
} from '../../store/localValuesSlice';

/**
 * Returns `{ addToCalendar, isAdding, label }`. Adding a visit again, such as after a move,
 * updates its event. The text is neutral, because calendars are synchronized and shared.
 */
export function useAddToCalendar({ id, start, end }) {
  const { t } = useTranslation();
  const { calendar } = useServices();
  const dispatch = useDispatch();
  const showToast = useToast();
  const valueName = `calendarEvent:${id}`;
  const savedEvent = useSelector(state => selectLocalValue(state, valueName));
  const isOutdated = savedEvent !== undefined && savedEvent.start !== start;

  const [addToCalendar, isAdding] = useAction(async () => {
    const eventId = await calendar.saveEvent({
      id: savedEvent?.id,
      title: t('appointments:calendar.eventTitle'),
      notes: t('appointments:calendar.eventNotes'),
      start,
      end,
    });
    dispatch(
      localValueChanged({ name: valueName, value: { id: eventId, start } }),
    );
    showToast(t('appointments:calendar.done'));
  });

  return {
    addToCalendar,
    isAdding,
    label: isOutdated
      ? t('appointments:calendar.update')
      : t('appointments:calendar.add'),
  };
}
