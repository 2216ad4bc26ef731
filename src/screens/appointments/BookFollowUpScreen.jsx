import { useTranslation } from 'react-i18next';

import { useBookPatientAppointmentMutation } from '../../api/slotsApi';
import { useToast } from '../../hooks/useToast';
import { useVisitFormat } from '../../hooks/useVisitFormat';
import { useSlotPicker } from '../booking/useSlotPicker';
import { SlotChoiceScreen } from './SlotChoiceScreen';

/** A clinician books the next visit of their patient. */
export function BookFollowUpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { formatVisitTime } = useVisitFormat();
  const [bookAppointment] = useBookPatientAppointmentMutation();
  const { patientId } = route.params;
  const picker = useSlotPicker({ patientId, canPage: true });

  async function bookVisit(slot) {
    const { patient, start } = await bookAppointment({
      patientId,
      slotId: slot.id,
    }).unwrap();
    showToast(
      t('appointments:followUp.done', {
        name: patient.name,
        time: formatVisitTime(start),
      }),
    );
    navigation.goBack();
  }

  return (
    <SlotChoiceScreen
      title={t('appointments:bookFollowUp')}
      picker={picker}
      confirmation={{
        title: t('appointments:followUp.confirmTitle'),
        message: t('appointments:followUp.confirmMessage'),
        confirmLabel: t('appointments:followUp.confirm'),
        cancelLabel: t('appointments:notNow'),
      }}
      onConfirm={bookVisit}
    />
  );
}
