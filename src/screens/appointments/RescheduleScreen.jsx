import { useTranslation } from 'react-i18next';

import { getAvailableData } from '../../api/apiErrors';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { useUser } from '../../hooks/useUser';
import { SlotPickerSkeleton } from '../booking/SlotPicker';
import { canPatientChange } from './appointmentState';
import { RescheduleForm } from './RescheduleForm';
import { useAppointment } from './useAppointment';

const DEADLINE_CHECK_INTERVAL_MS = 60000;

export function RescheduleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useAppointment(id);
  const now = useNow(DEADLINE_CHECK_INTERVAL_MS);
  const isPatient = useUser().role === 'patient';
  const appointment = getAvailableData(query);
  const canMove =
    appointment?.status === 'scheduled' &&
    (!isPatient || canPatientChange(appointment, now));

  if (canMove) {
    const isOfferCurrent =
      isPatient && Date.parse(appointment.earlierOpeningStart) > now;
    const offeredStart = isOfferCurrent
      ? appointment.earlierOpeningStart
      : undefined;
    // The key resets the picker when an offer arrives after the cached appointment was drawn.
    return (
      <RescheduleForm
        key={`${id}:${offeredStart}`}
        appointment={appointment}
        offeredStart={offeredStart}
        now={now}
      />
    );
  }
  return (
    <Screen title={t('appointments:reschedule.title')} query={query}>
      <QueryState query={query} skeleton={<SlotPickerSkeleton />}>
        {() => (
          <EmptyState
            icon="calendar-lock-outline"
            title={t('appointments:reschedule.unavailable.title')}
            message={t('appointments:reschedule.unavailable.message')}
          >
            <Button
              label={t('appointments:reschedule.unavailable.action')}
              onPress={() => navigation.popTo('AppointmentDetail', { id })}
            />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
