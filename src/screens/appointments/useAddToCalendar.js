import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

/**
 * Returns `{ addToCalendar, isAdding, label }`. Adding a visit again, such as after a move,
 * updates its event. The text is neutral, because calendars are synchronized and shared.
 */
export function useAddToCalendar({ id, start, end }) {
  const { t } = useTranslation();
  const { calendar } = useServices();
  const showToast = useToast();
  const [savedEvent, setSavedEvent] = useLocalValue(`calendarEvent:${id}`);
  const isOutdated = savedEvent !== undefined && savedEvent.start !== start;

  const [addToCalendar, isAdding] = useAction(async () => {
    const eventId = await calendar.saveEvent({
      id: savedEvent?.id,
      title: t('appointments:calendar.eventTitle'),
      notes: t('appointments:calendar.eventNotes'),
      start,
      end,
    });
    setSavedEvent({ id: eventId, start });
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
