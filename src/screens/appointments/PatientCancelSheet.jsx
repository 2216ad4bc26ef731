import { useTranslation } from 'react-i18next';

import { useCancelAppointmentMutation } from '../../api/appointmentsApi';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../hooks/useToast';
import { useVisitFormat } from '../../hooks/useVisitFormat';

export function PatientCancelSheet({ appointment, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { formatVisitTime } = useVisitFormat();
  const [cancelAppointment] = useCancelAppointmentMutation();

  async function cancelVisit() {
    await cancelAppointment({ id: appointment.id }).unwrap();
    showToast(t('appointments:cancel.done'));
  }

  return (
    <ConfirmSheet
      isVisible
      icon="calendar-remove-outline"
      tone="danger"
      title={t('appointments:cancel.title')}
      message={t('appointments:cancel.patientMessage', {
        time: formatVisitTime(appointment.start),
        name: appointment.clinician.shortName,
      })}
      confirmLabel={t('appointments:cancel.confirm')}
      cancelLabel={t('appointments:keepMyVisit')}
      isDestructive
      onConfirm={cancelVisit}
      onClose={onClose}
    />
  );
}
