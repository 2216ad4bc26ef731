import { useTranslation } from 'react-i18next';

import { useGetChartQuery } from '../../api/chartApi';
import { useBookPatientAppointmentMutation } from '../../api/slotsApi';
import { useToast } from '../../hooks/useToast';
import { useVisitFormat } from '../../hooks/useVisitFormat';
import { useSlotPicker } from '../booking/useSlotPicker';
import { ChartHeader } from '../clinician/chart/ChartHeader';
import { SlotChoiceScreen } from './SlotChoiceScreen';

/** A clinician books the next visit of their patient. */
export function BookFollowUpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { formatVisitTime } = useVisitFormat();
  const [bookAppointment] = useBookPatientAppointmentMutation();
  const { patientId } = route.params;
  const { currentData: chart } = useGetChartQuery(patientId);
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
    >
      {chart && <ChartHeader chart={chart} />}
    </SlotChoiceScreen>
  );
}
