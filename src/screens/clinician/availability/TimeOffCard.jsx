import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveTimeOffMutation } from '../../../api/availabilityApi';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useToast } from '../../../hooks/useToast';
import { useVisitFormat } from '../../../hooks/useVisitFormat';

export function TimeOffCard({ timeOff }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { formatVisitTime } = useVisitFormat();
  const { period, duration } = useTimeOffText(timeOff);
  const [removeTimeOff] = useRemoveTimeOffMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const visits = timeOff.overlappingAppointments;

  async function confirmRemoval() {
    await removeTimeOff(timeOff.id).unwrap();
    showToast(t('availability:timeOff.removed'));
  }

  return (
    <Card>
      <ListRow
        icon="calendar-remove-outline"
        title={period}
        subtitle={duration}
        accessory={
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            label={t('availability:timeOff.removeLabel', { period })}
            onPress={() => setIsRemoving(true)}
          />
        }
      />
      {visits.length > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={t('availability:timeOff.overlap', { count: visits.length })}
          message={t('availability:timeOff.overlapHint')}
        />
      )}
      {visits.map(({ id, patient, start }) => (
        <ListRow
          key={id}
          leading={<Avatar name={patient.name} />}
          title={patient.name}
          subtitle={formatVisitTime(start)}
          onPress={() => navigation.navigate('AppointmentDetail', { id })}
        />
      ))}
      <ConfirmSheet
        isVisible={isRemoving}
        icon="trash-can-outline"
        tone="danger"
        title={t('availability:timeOff.removeTitle')}
        message={t('availability:timeOff.removeMessage', { period })}
        confirmLabel={t('actions.remove')}
        isDestructive
        onConfirm={confirmRemoval}
        onClose={() => setIsRemoving(false)}
      />
    </Card>
  );
}

function useTimeOffText({ start, end }) {
  const { t } = useTranslation();
  const {
    formatDay,
    formatShortDate,
    formatTime,
    formatTimeWithZone,
    toLocal,
  } = useTimeFormat();
  // The end is exclusive, so whole days end at the next midnight.
  const lastInstant = Date.parse(end) - 1;
  const isAllDay = [start, end].every(bound =>
    toLocal(bound).startOf('day').isSame(bound),
  );

  return {
    period: toLocal(start).isSame(lastInstant, 'day')
      ? formatDay(start)
      : `${formatShortDate(start)} – ${formatShortDate(lastInstant)}`,
    duration: isAllDay
      ? t('availability:timeOff.dayCount', {
          count: toLocal(end).diff(toLocal(start), 'days'),
        })
      : `${formatTime(start)} – ${formatTimeWithZone(end)}`,
  };
}
