import { useTranslation } from 'react-i18next';

import { useStopMedicationMutation } from '../../../api/medicationsApi';
import { ReasonSheet } from '../../../components/forms/ReasonSheet';
import { useToast } from '../../../hooks/useToast';
import { formatMedicationTitle } from '../../refills/medicationTitles';

export function StopSheet({ medication, isVisible, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [stopMedication] = useStopMedicationMutation();

  async function confirmStop({ note }) {
    await stopMedication({ id: medication.id, note }).unwrap();
    showToast(t('medications:stop.done', { name: medication.name }));
  }

  return (
    <ReasonSheet
      isVisible={isVisible}
      icon="pill-off"
      tone="danger"
      title={t('medications:stop.title', {
        medication: formatMedicationTitle(medication),
      })}
      message={t('medications:stop.message')}
      field={{
        name: 'note',
        label: t('medications:form.note'),
        hint: t('medications:stop.noteHint'),
        maxLength: 500,
      }}
      confirmLabel={t('medications:stop.confirm')}
      isDestructive
      onConfirm={confirmStop}
      onClose={onClose}
    />
  );
}
