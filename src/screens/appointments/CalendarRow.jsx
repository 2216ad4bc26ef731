import { ListRow } from '../../components/ListRow';
import { useAddToCalendar } from './useAddToCalendar';

export function CalendarRow({ appointment }) {
  const { addToCalendar, isAdding, label } = useAddToCalendar(appointment);

  return (
    <ListRow
      icon="calendar-plus"
      title={label}
      aria-busy={isAdding}
      onPress={addToCalendar}
    />
  );
}
