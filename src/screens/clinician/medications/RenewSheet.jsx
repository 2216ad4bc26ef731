import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRenewMedicationMutation } from '../../../api/medicationsApi';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useToast } from '../../../hooks/useToast';
import { formatMedicationTitle } from '../../refills/medicationTitles';
import { buildOrderDefaults, OrderFields, serializeOrder } from './OrderFields';

/** Mount it to show it. */
export function RenewSheet({ medication, preferredPharmacyName, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [renewMedication] = useRenewMedicationMutation();
  const { id, name, sig, quantity, changes, latestRefill } = medication;
  const form = useForm({
    defaultValues: {
      revision: medication.revision,
      ...buildOrderDefaults(changes[0]?.refillCount ?? 0),
    },
  });

  // Sending approves a pending request, which names its own pharmacy.
  const hasPendingRefill = latestRefill?.decidedAt === null;
  const limits = {
    isControlled: medication.deaSchedule !== 'none',
    maxRefillCount: medication.maxRefillCount,
    pharmacyName: hasPendingRefill
      ? latestRefill.pharmacyName
      : preferredPharmacyName,
  };

  async function confirmRenewal() {
    const values = form.getValues();
    await renewMedication({
      id,
      revision: values.revision,
      ...serializeOrder(values, limits),
    }).unwrap();
    showToast(t('medications:renew.done', { name }));
  }

  return (
    <ConfirmSheet
      isVisible
      icon="autorenew"
      title={t('medications:renew.title', {
        medication: formatMedicationTitle(medication),
      })}
      message={`${sig} · ${quantity}`}
      confirmLabel={t('medications:renew.confirm')}
      onConfirm={confirmRenewal}
      onClose={onClose}
    >
      <OrderFields form={form} limits={limits} />
    </ConfirmSheet>
  );
}
