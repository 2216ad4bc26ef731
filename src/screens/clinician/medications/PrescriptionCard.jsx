import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { MedicationRow } from '../../refills/MedicationRow';
import { RenewSheet } from './RenewSheet';
import { StopSheet } from './StopSheet';

export function PrescriptionCard({
  medication,
  preferredPharmacyName,
  onShowHistory,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useTimeFormat();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const { id, patientId, deaSchedule, latestRefill } = medication;

  return (
    <Card>
      <MedicationRow medication={medication} />
      <Stack gap="sm">
        <DetailRow
          label={t('medications:quantity')}
          value={medication.quantity}
        />
        {deaSchedule !== 'none' && (
          <DetailRow
            label={t('medications:controlled')}
            value={t(`medications:deaSchedules.${deaSchedule}`)}
          />
        )}
        {latestRefill && (
          <DetailRow
            label={t('medications:latestRefill')}
            value={`${t(`refills:statuses.${latestRefill.status}`)} · ${formatShortDate(latestRefill.decidedAt ?? latestRefill.createdAt)}`}
          />
        )}
        <Row justify="space-between">
          <Text variant="caption" color="textSecondary">
            {t('medications:history')}
          </Text>
          <TextLink
            label={t('medications:viewHistory', {
              count: medication.changes.length,
            })}
            onPress={onShowHistory}
          />
        </Row>
      </Stack>
      <ButtonRow>
        <Button
          label={t('medications:stop.action')}
          variant="danger"
          isCompact
          requiresConnection
          onPress={() => setOpenSheet('stop')}
        />
        <Button
          label={t('medications:renew.action')}
          variant="tonal"
          isCompact
          requiresConnection
          onPress={() => setOpenSheet('renew')}
        />
        <Button
          label={t('medications:change.action')}
          variant="tonal"
          isCompact
          requiresConnection
          onPress={() =>
            navigation.navigate('MedicationForm', {
              patientId,
              medicationId: id,
            })
          }
        />
      </ButtonRow>
      <StopSheet
        medication={medication}
        isVisible={openSheet === 'stop'}
        onClose={closeSheet}
      />
      {openSheet === 'renew' && (
        <RenewSheet
          medication={medication}
          preferredPharmacyName={preferredPharmacyName}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
