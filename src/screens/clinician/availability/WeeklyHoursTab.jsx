import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/ListCard';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { DayHours } from './DayHours';

export function WeeklyHoursTab({ form, visitDurations }) {
  const { t } = useTranslation();
  const { formatZoneName } = useTimeFormat();
  const days = useWatch({ control: form.control, name: 'days' });

  function replaceDay(changedDay) {
    const changedDays = days.map(day =>
      day.weekday === changedDay.weekday ? changedDay : day,
    );
    form.setValue('days', changedDays, { shouldDirty: true });
  }

  return (
    <>
      <ListCard>
        {days.map(day => (
          <DayHours
            key={day.weekday}
            day={day}
            visitDurations={visitDurations}
            onChange={replaceDay}
          />
        ))}
      </ListCard>
      <Banner
        icon="information-outline"
        message={t('availability:zoneNotice', { zone: formatZoneName() })}
      />
    </>
  );
}
