import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import {
  canPatientChange,
  CLOCK_INTERVAL_MS,
  getJoinState,
} from './appointmentState';

/** Opens the visit room. It enables itself when the server's time enters the join window. */
export function JoinButton({ appointment, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate, formatTime } = useTimeFormat();
  const now = useNow(CLOCK_INTERVAL_MS);
  const joinState = getJoinState(appointment, now);

  function getLabel() {
    if (joinState === 'closed') {
      return t('appointments:join.closed');
    }
    if (joinState === 'open') {
      return appointment.status === 'in_progress'
        ? t('appointments:join.again')
        : t('appointments:join.now');
    }
    return canPatientChange(appointment, now)
      ? t('appointments:join.onDate', {
          date: formatShortDate(appointment.start),
        })
      : t('appointments:join.atTime', {
          time: formatTime(appointment.joinOpensAt),
        });
  }

  return (
    <Button
      label={getLabel()}
      icon={joinState === 'open' ? 'video' : undefined}
      isDisabled={joinState !== 'open'}
      requiresConnection
      onPress={() => navigation.navigate('VisitRoom', { id: appointment.id })}
      {...buttonProps}
    />
  );
}
