import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEndVisitMutation } from '../../../api/appointmentsApi';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { spacing } from '../../../theme/tokens';
import { useParticipants } from '../useParticipants';

/** Asks before leaving. A clinician whose visit has started can end it instead. */
export function LeaveSheet({ appointment, onLeave, onClose }) {
  const { t } = useTranslation();
  const { role, peer } = useParticipants(appointment);
  const [endVisit] = useEndVisitMutation();
  const sheetProps = {
    isVisible: true,
    isDestructive: true,
    cancelLabel: t('visit:leave.stay'),
    onClose,
  };

  if (role === 'clinician' && appointment.status === 'in_progress') {
    return (
      <ConfirmSheet
        {...sheetProps}
        title={t('visit:leave.endTitle')}
        message={t('visit:leave.endMessage', { name: peer.shortName })}
        confirmLabel={t('appointments:outcomes.ended.action')}
        onConfirm={() => endVisit({ id: appointment.id }).unwrap()}
      >
        <Button
          label={t('visit:leave.withoutEnding')}
          variant="tonal"
          onPress={onLeave}
          style={styles.leaveButton}
        />
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('visit:leave.title')}
      message={t('visit:leave.message')}
      confirmLabel={t('visit:leave.confirm')}
      requiresConnection={false}
      onConfirm={onLeave}
    />
  );
}

const styles = StyleSheet.create({
  // Spaced as the first of ConfirmSheet's own buttons.
  leaveButton: { marginTop: spacing.sm, marginBottom: -spacing.md },
});
