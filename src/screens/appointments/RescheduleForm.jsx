import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRescheduleAppointmentMutation } from '../../api/appointmentsApi';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useToast } from '../../hooks/useToast';
import { useUser } from '../../hooks/useUser';
import { useVisitFormat } from '../../hooks/useVisitFormat';
import { getLocalDate } from '../../utils/calendarDates';
import { useSlotPicker } from '../booking/useSlotPicker';
import { canPatientChangeAfterMove } from './appointmentState';
import { SlotChoiceScreen } from './SlotChoiceScreen';

/** `offeredStart` is the time of an earlier-opening alert, which starts out selected. */
export function RescheduleForm({ appointment, offeredStart, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { formatVisitTime } = useVisitFormat();
  const [rescheduleAppointment] = useRescheduleAppointmentMutation();
  const { id, clinician, patient, slotId, start } = appointment;
  const isPatient = useUser().role === 'patient';
  const picker = useSlotPicker({
    ...(isPatient ? { clinicianId: clinician.id } : { patientId: patient.id }),
    canPage: true,
    initialStart: offeredStart ?? start,
  });
  const isFinalMove =
    isPatient &&
    picker.selectedSlot &&
    !canPatientChangeAfterMove(appointment, picker.selectedSlot.start, now);

  async function moveVisit(slot) {
    await rescheduleAppointment({
      id,
      slotId: slot.id,
      previousSlotId: slotId,
    }).unwrap();
    showToast(
      t('appointments:reschedule.done', { time: formatVisitTime(slot.start) }),
    );
    navigation.popTo('AppointmentDetail', { id });
  }

  return (
    <SlotChoiceScreen
      title={t('appointments:reschedule.title')}
      picker={picker}
      confirmation={{
        title: t('appointments:reschedule.confirmTitle'),
        message: t(
          isFinalMove
            ? 'appointments:reschedule.confirmFinalMessage'
            : 'appointments:reschedule.confirmMessage',
          {
            time: formatVisitTime(start),
          },
        ),
        confirmLabel: t('appointments:reschedule.confirm'),
        cancelLabel: t('appointments:reschedule.keep'),
      }}
      onConfirm={moveVisit}
    >
      <Card>
        <ListRow
          icon="calendar-clock-outline"
          title={formatVisitTime(start)}
          subtitle={t('appointments:reschedule.current', {
            name: isPatient ? clinician.shortName : patient.name,
          })}
        />
      </Card>
      {offeredStart ? (
        <OfferBanner start={offeredStart} picker={picker} />
      ) : null}
    </SlotChoiceScreen>
  );
}

function OfferBanner({ start, picker }) {
  const { t } = useTranslation();
  const { timeZone } = useTimeFormat();
  const { formatVisitTime } = useVisitFormat();
  const offeredDay = picker.days.find(
    day => day.date === getLocalDate(start, timeZone),
  );

  if (!offeredDay || !picker.query.currentData) {
    return null;
  }
  const isOpen = offeredDay.slots.some(
    slot => Date.parse(slot.start) === Date.parse(start),
  );
  return isOpen ? (
    <Banner
      tone="success"
      icon="bell-ring-outline"
      title={t('appointments:earlierOpening.offered')}
      message={formatVisitTime(start)}
    />
  ) : (
    <Banner
      icon="information-outline"
      title={t('appointments:earlierOpening.gone')}
      message={t('appointments:earlierOpening.goneHint')}
    />
  );
}
