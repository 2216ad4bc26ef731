import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useContactCareTeam } from './useContactCareTeam';

/** Refers a patient to the care team after the deadline. `change` is "cancel" or "reschedule". */
export function LateChangeSheet({ appointment, change, onClose }) {
  const { t } = useTranslation();
  const contactCareTeam = useContactCareTeam(appointment);

  return (
    <ConfirmSheet
      isVisible
      icon="clock-alert-outline"
      tone="warning"
      title={t('appointments:lateChange.title')}
      message={t('appointments:lateChange.message')}
      confirmLabel={t('actions.contactCareTeam')}
      confirmIcon="message-text-outline"
      cancelLabel={t('appointments:keepMyVisit')}
      requiresConnection={false}
      onConfirm={() => contactCareTeam(change)}
      onClose={onClose}
    />
  );
}
