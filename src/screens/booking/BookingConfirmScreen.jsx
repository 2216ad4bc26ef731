import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetClinicianQuery } from '../../api/matchesApi';
import {
  isSlotTakenError,
  useBookAppointmentMutation,
  useHoldSlotMutation,
} from '../../api/slotsApi';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { getErrorMessage } from '../../i18n/errorMessages';
import { openAboveTabs } from '../../utils/openAboveTabs';
import { ConnectedCoverageNotice } from '../onboarding/CoverageNotice';
import { BookingSummary } from './BookingSummary';

export function BookingConfirmScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clinicianId, slot } = route.params;
  const clinicianQuery = useGetClinicianQuery(clinicianId);
  const [holdSlot] = useHoldSlotMutation();
  const [bookAppointment] = useBookAppointmentMutation();
  const [errorMessage, setErrorMessage] = useState(null);

  // The patient can leave to fix the error's cause, such as rejected insurance.
  useEffect(
    () => navigation.addListener('blur', () => setErrorMessage(null)),
    [navigation],
  );

  function showBookingError(error) {
    if (isSlotTakenError(error)) {
      navigation.popTo('ClinicianDetail', {
        clinicianId,
        takenSlotId: slot.id,
      });
    } else {
      setErrorMessage(getErrorMessage(error));
    }
  }

  // Both requests are idempotent, so confirming again after a lost response is safe.
  const [confirmBooking, isConfirming] = useAction(async () => {
    setErrorMessage(null);
    await holdSlot({ slotId: slot.id }).unwrap();
    const appointment = await bookAppointment({ slotId: slot.id }).unwrap();
    openAboveTabs(navigation, 'BookingDone', { appointment });
  }, showBookingError);

  return (
    <Screen
      title={t('booking:confirm.title')}
      footer={
        clinicianQuery.currentData && (
          <>
            <ErrorBanner message={errorMessage} />
            <Button
              label={t('booking:confirm.submit')}
              requiresConnection
              isLoading={isConfirming}
              onPress={confirmBooking}
            />
          </>
        )
      }
    >
      <ConnectedCoverageNotice />
      <QueryState query={clinicianQuery}>
        {clinician => <BookingSummary clinician={clinician} slot={slot} />}
      </QueryState>
    </Screen>
  );
}
