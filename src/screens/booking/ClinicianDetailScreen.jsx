import { useTranslation } from 'react-i18next';

import { combineQueries } from '../../api/combineQueries';
import { useGetClinicianQuery } from '../../api/matchesApi';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ContactCareTeamButton } from '../../components/ContactCareTeamButton';
import { ListRow } from '../../components/ListRow';
import { PinnedArea } from '../../components/PinnedArea';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { ConnectedCoverageNotice } from '../onboarding/CoverageNotice';
import { ClinicianProfile, ClinicianProfileSkeleton } from './ClinicianProfile';
import { SlotPicker, SlotPickerSkeleton } from './SlotPicker';
import { useSlotPicker } from './useSlotPicker';

/** Booking confirm returns here with `takenSlotId` when another patient got that slot first. */
export function ClinicianDetailScreen({ navigation, route }) {
  const { clinicianId, takenSlotId } = route.params;
  const clinicianQuery = useGetClinicianQuery(clinicianId);
  const terms = clinicianQuery.currentData?.bookingTerms;
  const picker = useSlotPicker({
    clinicianId,
    canPage: terms?.visitType === 'follow_up',
  });
  const canBook = terms?.scheduledEvaluationId === null;

  function openBookingConfirm() {
    navigation.setParams({ takenSlotId: undefined });
    navigation.navigate('BookingConfirm', {
      clinicianId,
      slot: picker.selectedSlot,
    });
  }

  return (
    <Screen
      query={combineQueries(clinicianQuery, picker.query)}
      footer={
        canBook && (
          <PickerFooter
            picker={picker}
            clinician={clinicianQuery.currentData}
            takenSlotId={takenSlotId}
            onContinue={openBookingConfirm}
          />
        )
      }
    >
      <QueryState
        query={clinicianQuery}
        skeleton={
          <>
            <ClinicianProfileSkeleton />
            <SlotPickerSkeleton />
          </>
        }
      >
        {clinician => (
          <>
            <ClinicianProfile clinician={clinician} />
            <ConnectedCoverageNotice />
            {canBook ? (
              <SlotPicker picker={picker} />
            ) : (
              <ScheduledEvaluationCard
                onPress={() =>
                  navigation.navigate('AppointmentDetail', {
                    id: terms.scheduledEvaluationId,
                  })
                }
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function PickerFooter({ picker, clinician, takenSlotId, onContinue }) {
  const { t } = useTranslation();
  const { toLocal, formatTime } = useTimeFormat();
  const { selectedSlot } = picker;
  const hasNoOpenings =
    picker.query.currentData !== undefined && !picker.selectedDay;
  const hasNewSelection =
    Boolean(selectedSlot) && selectedSlot.id !== takenSlotId;
  const isSlotTaken = Boolean(takenSlotId) && !hasNewSelection;

  const label = selectedSlot
    ? t('booking:detail.continueWith', {
        time: `${toLocal(selectedSlot.start).format('ddd')}, ${formatTime(selectedSlot.start)}`,
      })
    : t('actions.continue');

  return (
    <>
      {isSlotTaken && (
        <PinnedArea>
          <Banner
            role="alert"
            tone="warning"
            icon="clock-alert-outline"
            title={t('booking:detail.slotTaken')}
            message={t('booking:detail.slotTakenMessage')}
          />
        </PinnedArea>
      )}
      {hasNoOpenings ? (
        <ContactCareTeamButton
          draft={t('booking:detail.noOpeningsDraft', {
            clinician: clinician.displayName,
          })}
        />
      ) : (
        <Button label={label} isDisabled={!selectedSlot} onPress={onContinue} />
      )}
    </>
  );
}

function ScheduledEvaluationCard({ onPress }) {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress}>
      <ListRow
        hasChevron
        icon="calendar-check-outline"
        title={t('booking:detail.evaluationBooked')}
        subtitle={t('booking:detail.evaluationBookedMessage')}
      />
    </Card>
  );
}
