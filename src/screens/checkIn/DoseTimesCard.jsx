import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveDoseTimeMutation } from '../../api/doseApi';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useToast } from '../../hooks/useToast';
import { formatMedicationTitle } from '../refills/medicationTitles';
import { getDayPeriod } from './dayPeriods';
import { DoseTimeSheet } from './DoseTimeSheet';

export function DoseTimesCard({ medication }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const { name, sig, doseTimes } = medication;

  return (
    <Card>
      <Stack>
        <Text role="heading" variant="heading">
          {formatMedicationTitle(medication)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {sig}
        </Text>
      </Stack>
      {doseTimes.map(doseTime => (
        <DoseTimeRow
          key={doseTime.id}
          medication={medication}
          doseTime={doseTime}
        />
      ))}
      <Button
        label={t('checkIn:doseTimes.add')}
        aria-label={t('checkIn:doseTimes.addLabel', { name })}
        icon="plus"
        variant="tonal"
        isCompact
        requiresConnection
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <DoseTimeSheet
          medication={medication}
          doseTime={null}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
}

function DoseTimeRow({ medication, doseTime }) {
  const { t } = useTranslation();
  const { formatClockTime } = useTimeFormat();
  const showToast = useToast();
  const [removeDoseTime] = useRemoveDoseTimeMutation();
  const [sheetName, setSheetName] = useState(null);
  const { icon, tone } = getDayPeriod(doseTime.time);
  const time = formatClockTime(doseTime.time);
  const closeSheet = () => setSheetName(null);

  async function confirmRemoval() {
    await removeDoseTime(doseTime.id).unwrap();
    showToast(t('checkIn:doseTimes.removed'));
  }

  return (
    <>
      <Row gap="xs">
        <Stack fill>
          <ListRow
            icon={icon}
            tone={tone}
            title={time}
            subtitle={t('checkIn:doseTimes.everyDay')}
          />
        </Stack>
        <IconButton
          icon="pencil-outline"
          color="textSecondary"
          label={t('checkIn:doseTimes.changeLabel', { time })}
          onPress={() => setSheetName('change')}
        />
        <IconButton
          icon="trash-can-outline"
          color="textSecondary"
          label={t('checkIn:doseTimes.removeLabel', { time })}
          onPress={() => setSheetName('remove')}
        />
      </Row>
      {sheetName === 'change' && (
        <DoseTimeSheet
          medication={medication}
          doseTime={doseTime}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        isVisible={sheetName === 'remove'}
        icon="bell-off-outline"
        tone="warning"
        title={t('checkIn:doseTimes.removeTitle')}
        message={t('checkIn:doseTimes.removeMessage', { time })}
        confirmLabel={t('actions.remove')}
        isDestructive
        onConfirm={confirmRemoval}
        onClose={closeSheet}
      />
    </>
  );
}
