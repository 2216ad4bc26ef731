import { useTranslation } from 'react-i18next';

import {
  useEndVisitMutation,
  useMarkNoShowMutation,
} from '../../api/appointmentsApi';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../hooks/useToast';

export const OUTCOME_ICONS = {
  ended: 'check-circle-outline',
  heldByPhone: 'phone-outline',
  noShow: 'account-clock-outline',
};

/** Asks a clinician before closing a visit. `outcome` is a key of OUTCOME_ICONS. */
export function VisitOutcomeSheet({ appointment, outcome, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [endVisit] = useEndVisitMutation();
  const [markNoShow] = useMarkNoShowMutation();
  const { id, patient } = appointment;
  const isNoShow = outcome === 'noShow';

  async function recordOutcome() {
    const request = isNoShow
      ? markNoShow({ id })
      : endVisit({ id, isHeldByPhone: outcome === 'heldByPhone' });
    await request.unwrap();
    showToast(t(`appointments:outcomes.${outcome}.done`));
  }

  return (
    <ConfirmSheet
      isVisible
      icon={OUTCOME_ICONS[outcome]}
      tone={isNoShow ? 'warning' : 'primary'}
      title={t(`appointments:outcomes.${outcome}.title`)}
      message={t(`appointments:outcomes.${outcome}.message`, {
        name: patient.name,
      })}
      confirmLabel={t(`appointments:outcomes.${outcome}.action`)}
      cancelLabel={t('appointments:notNow')}
      isDestructive={isNoShow}
      onConfirm={recordOutcome}
      onClose={onClose}
    />
  );
}
