import { useTranslation } from 'react-i18next';

import { useDecideRefillMutation } from '../../../api/refillsApi';
import { ReasonSheet } from '../../../components/forms/ReasonSheet';
import { useToast } from '../../../hooks/useToast';
import { formatRefillTitle } from '../../refills/medicationTitles';
import { ApproveSheet } from './ApproveSheet';

const DECLINE_APPEARANCES = {
  denied: { icon: 'close-circle-outline', tone: 'danger', isDestructive: true },
  needs_visit: { icon: 'calendar-outline' },
};

export function DecisionSheet({ refill, status, isVisible, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [decideRefill] = useDecideRefillMutation();

  async function confirmDecision(fields) {
    await decideRefill({ id: refill.id, status, ...fields }).unwrap();
    showToast(t(`refills:decisions.${status}.done`));
  }

  const sheetProps = {
    isVisible,
    message: `${formatRefillTitle(refill)} · ${refill.patient.name}`,
    onConfirm: confirmDecision,
    onClose,
  };

  if (status === 'approved') {
    return <ApproveSheet refill={refill} {...sheetProps} />;
  }
  return (
    <ReasonSheet
      {...sheetProps}
      {...DECLINE_APPEARANCES[status]}
      title={t(`refills:decisions.${status}.title`)}
      confirmLabel={t(`refills:decisions.${status}.confirm`)}
      field={{
        name: 'reason',
        label: t(`refills:decisions.${status}.reason`),
        hint: t('refills:queue.reasonHint'),
        isRequired: status === 'denied',
        maxLength: 500,
      }}
    />
  );
}
