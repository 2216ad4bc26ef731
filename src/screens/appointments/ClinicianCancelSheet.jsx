import { useTranslation } from 'react-i18next';

import { useCancelAppointmentMutation } from '../../api/appointmentsApi';
import { ReasonSheet } from '../../components/forms/ReasonSheet';
import { useToast } from '../../hooks/useToast';

const MAX_NOTE_LENGTH = 500;

export function ClinicianCancelSheet({ appointment, isVisible, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [cancelAppointment] = useCancelAppointmentMutation();

  async function cancelVisit({ note }) {
    await cancelAppointment({ id: appointment.id, note }).unwrap();
    showToast(t('appointments:cancel.done'));
  }

  return (
    <ReasonSheet
      isVisible={isVisible}
      title={t('appointments:cancel.title')}
      message={t('appointments:cancel.clinicianMessage', {
        name: appointment.patient.name,
      })}
      field={{
        name: 'note',
        label: t('appointments:cancel.reason'),
        hint: t('appointments:cancel.reasonHint'),
        isRequired: true,
        maxLength: MAX_NOTE_LENGTH,
      }}
      confirmLabel={t('appointments:cancel.confirm')}
      cancelLabel={t('appointments:cancel.keep')}
      isDestructive
      onConfirm={cancelVisit}
      onClose={onClose}
    />
  );
}
