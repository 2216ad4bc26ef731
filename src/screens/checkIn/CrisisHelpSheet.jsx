import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CRISIS_NUMBER } from '../../components/CrisisBanner';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { AnswerDeliveryStatus } from './AnswerDeliveryStatus';

export function CrisisHelpSheet({ isVisible, onClose }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Sheet
      isVisible={isVisible}
      title={t('checkIn:safety.helpTitle')}
      message={t('checkIn:safety.helpMessage')}
      onClose={onClose}
    >
      <Stack gap="sm">
        <Button
          label={t('crisis.callLabel')}
          icon="phone-outline"
          onPress={() => openUrl(`tel:${CRISIS_NUMBER}`)}
        />
        <ButtonRow>
          <Button
            label={t('crisis.textLabel')}
            variant="tonal"
            isCompact
            onPress={() => openUrl(`sms:${CRISIS_NUMBER}`)}
          />
          <Button
            label={t('checkIn:safety.chat')}
            variant="tonal"
            isCompact
            requiresConnection
            onPress={() => openUrl('https://988lifeline.org')}
          />
        </ButtonRow>
        <Button
          label={t('checkIn:safety.callEmergency')}
          variant="danger"
          isCompact
          onPress={() => openUrl('tel:911')}
        />
      </Stack>
      <AnswerDeliveryStatus />
      <Text variant="caption" color="textSecondary">
        {t('checkIn:safety.otherLines')}
      </Text>
      <Button
        label={t('checkIn:safety.backToCheckIn')}
        variant="text"
        onPress={onClose}
      />
    </Sheet>
  );
}
