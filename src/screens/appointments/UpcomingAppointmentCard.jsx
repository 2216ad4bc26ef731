import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { useNow } from '../../hooks/useNow';
import { canPatientChange, CLOCK_INTERVAL_MS } from './appointmentState';
import { AppointmentSummary } from './AppointmentSummary';
import { JoinButton } from './JoinButton';

export function UpcomingAppointmentCard({ appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { id } = appointment;

  return (
    <Card>
      <AppointmentSummary appointment={appointment} />
      <ButtonRow prefersEqualWidths>
        <Button
          label={t('appointments:details')}
          variant="outline"
          isCompact
          onPress={() => navigation.navigate('AppointmentDetail', { id })}
        />
        {canPatientChange(appointment, now) ? (
          <Button
            label={t('appointments:reschedule.title')}
            variant="tonal"
            isCompact
            requiresConnection
            onPress={() => navigation.navigate('Reschedule', { id })}
          />
        ) : (
          <JoinButton appointment={appointment} isCompact />
        )}
      </ButtonRow>
    </Card>
  );
}
