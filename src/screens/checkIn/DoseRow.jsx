import { useTranslation } from 'react-i18next';

import { useSetDoseTakenMutation } from '../../api/doseApi';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { formatMedicationTitle } from '../refills/medicationTitles';
import { getDayPeriod } from './dayPeriods';

/** One tap logs `dose`, and another undoes it. */
export function DoseRow({ dose, now }) {
  const { t } = useTranslation();
  const { formatTime, isToday } = useTimeFormat();
  const isOffline = useIsOffline();
  const { medication, doseTimeId, date, time, dueAt, takenAt } = dose;
  const { icon, tone } = getDayPeriod(time);
  const isTaken = Boolean(takenAt);

  const [setDoseTaken] = useSetDoseTakenMutation();
  const [toggleDose] = useAction(() =>
    setDoseTaken({ doseTimeId, date, isTaken: !isTaken }).unwrap(),
  );

  function describeStatus() {
    if (isTaken) {
      return t('checkIn:doses.takenAt', { time: formatTime(takenAt) });
    }
    return dueAt > now
      ? t('checkIn:doses.reminderAt', { time: formatTime(dueAt) })
      : t('checkIn:doses.dueAt', { time: formatTime(dueAt) });
  }

  return (
    <ListRow
      role="checkbox"
      aria-checked={isTaken}
      disabled={isOffline}
      icon={icon}
      tone={tone}
      title={formatMedicationTitle(medication)}
      subtitle={
        isToday(date)
          ? describeStatus()
          : t('checkIn:doses.lastNight', { status: describeStatus() })
      }
      accessory={
        isTaken ? (
          <Icon name="check-circle" size={30} color="primary" />
        ) : (
          <Icon
            name="circle-outline"
            size={30}
            color={isOffline ? 'controlBorder' : 'inputBorder'}
          />
        )
      }
      hasChevron={false}
      onPress={toggleDose}
    />
  );
}
