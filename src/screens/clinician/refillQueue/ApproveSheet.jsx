import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DetailRow } from '../../../components/DetailRow';
import { Divider } from '../../../components/Divider';
import { Stack } from '../../../components/Stack';
import { formatShortAddress } from '../../refills/pharmacyAddress';
import { RefillCountStepper } from '../medications/RefillCountStepper';

/** `onConfirm` receives the fields that the approval adds to the request body. */
export function ApproveSheet({ refill, onConfirm, ...sheetProps }) {
  const { t } = useTranslation();
  const [refillCount, setRefillCount] = useState(0);
  const isControlled = refill.deaSchedule !== 'none';
  const isNewPrescription = refill.refillsLeft === 0;

  return (
    <ConfirmSheet
      icon="pill"
      title={t(
        isNewPrescription
          ? 'refills:decisions.approved.newPrescriptionTitle'
          : 'refills:decisions.approved.title',
      )}
      confirmLabel={t(
        isControlled
          ? 'refills:decisions.approved.controlledConfirm'
          : 'refills:decisions.approved.confirm',
      )}
      onConfirm={() =>
        onConfirm({
          refillsLeft: isNewPrescription ? refillCount : undefined,
          isSentExternally: isControlled,
        })
      }
      {...sheetProps}
    >
      <Card>
        <Stack gap="sm">
          <DetailRow label={t('medications:form.sig')} value={refill.sig} />
          <DetailRow
            label={t('medications:quantity')}
            value={refill.quantity}
          />
          <DetailRow
            label={t('refills:pharmacy')}
            value={`${refill.pharmacyName}\n${formatShortAddress(refill.pharmacyAddress)}`}
          />
        </Stack>
        {isNewPrescription && (
          <>
            <Divider />
            <RefillCountStepper
              count={refillCount}
              maxCount={refill.maxRefillCount}
              onChange={setRefillCount}
            />
          </>
        )}
      </Card>
      {isControlled && (
        <Banner
          tone="warning"
          icon="shield-lock-outline"
          title={t('refills:decisions.approved.controlledTitle')}
          message={t('refills:decisions.approved.controlledMessage')}
        />
      )}
    </ConfirmSheet>
  );
}
