import { useTranslation } from 'react-i18next';

import { getAvailableData } from '../../api/apiErrors';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonBlock, SkeletonRows } from '../../components/Skeleton';
import { useNow } from '../../hooks/useNow';
import { useUser } from '../../hooks/useUser';
import { radius } from '../../theme/tokens';
import { AppointmentHeader } from './AppointmentHeader';
import { CLOCK_INTERVAL_MS } from './appointmentState';
import { BookButton } from './BookButton';
import { ChangeButtons } from './ChangeButtons';
import { ClinicianVisitDetails } from './ClinicianVisitDetails';
import { PatientVisitDetails } from './PatientVisitDetails';
import { useAppointment } from './useAppointment';

export function AppointmentDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useAppointment(route.params.id);
  const now = useNow(CLOCK_INTERVAL_MS);
  const isPatient = useUser().role === 'patient';
  const Details = isPatient ? PatientVisitDetails : ClinicianVisitDetails;
  const isLoaded = getAvailableData(query) !== undefined;

  function renderFooter(appointment) {
    const { id, patientId, start, status, isPatientAssigned } = appointment;
    const hasStarted = status === 'in_progress' || status === 'completed';
    const bookLabel = hasStarted
      ? t('appointments:bookFollowUp')
      : t('appointments:bookVisit');

    if (status === 'scheduled') {
      const isAhead = now < Date.parse(start);
      return (
        (isAhead || !isPatient) && <ChangeButtons appointment={appointment} />
      );
    }
    if (isPatient) {
      return <BookButton label={bookLabel} />;
    }
    return (
      isPatientAssigned && (
        <ButtonRow>
          <Button
            label={bookLabel}
            variant="tonal"
            requiresConnection
            onPress={() => navigation.navigate('BookFollowUp', { patientId })}
          />
          {hasStarted && (
            <Button
              label={t('appointments:detail.visitNote')}
              onPress={() =>
                navigation.navigate('VisitNote', { appointmentId: id })
              }
            />
          )}
        </ButtonRow>
      )
    );
  }

  return (
    <Screen
      title={t('appointments:detail.title')}
      query={query}
      footer={isLoaded && renderFooter(query.currentData)}
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <SkeletonBlock height={170} borderRadius={radius.hero} />
            <SkeletonRows count={3} />
          </>
        }
      >
        {appointment => (
          <>
            <AppointmentHeader appointment={appointment} />
            <Details appointment={appointment} now={now} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
