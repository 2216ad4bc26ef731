import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { VisitHero } from '../../components/VisitHero';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import {
  CLOCK_INTERVAL_MS,
  getJoinState,
} from '../appointments/appointmentState';
import { JoinButton } from '../appointments/JoinButton';

export function NextVisit({ appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFromNow } = useTimeFormat();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { id, start, type, clinician } = appointment;

  return (
    <VisitHero
      start={start}
      overline={t(getOverlineKey(appointment, now), {
        fromNow: formatFromNow(start),
      })}
      subtitle={t('home:nextVisit.subtitle', {
        type: t(`visitTypes.${type}`),
        clinician: clinician.displayName,
      })}
    >
      <ButtonRow>
        {getJoinState(appointment, now) !== 'open' && (
          <Button
            label={t('home:nextVisit.details')}
            variant="onHero"
            isCompact
            onPress={() => navigation.navigate('AppointmentDetail', { id })}
          />
        )}
        <JoinButton appointment={appointment} variant="onHero" isCompact />
      </ButtonRow>
    </VisitHero>
  );
}

function getOverlineKey(appointment, now) {
  if (now < Date.parse(appointment.start)) {
    return 'home:nextVisit.upcoming';
  }
  return getJoinState(appointment, now) === 'open'
    ? 'home:nextVisit.now'
    : 'home:nextVisit.past';
}
