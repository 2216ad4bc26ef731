import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { CRISIS_URLS } from '../../utils/crisisLines';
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
          onPress={() => openUrl(CRISIS_URLS.call)}
        />
        <ButtonRow>
          <Button
            label={t('crisis.textLabel')}
            variant="tonal"
            isCompact
            onPress={() => openUrl(CRISIS_URLS.text)}
          />
          <Button
            label={t('checkIn:safety.chat')}
            variant="tonal"
            isCompact
            requiresConnection
            onPress={() => openUrl(CRISIS_URLS.chat)}
          />
        </ButtonRow>
        <Button
          label={t('checkIn:safety.callEmergency')}
          variant="danger"
          isCompact
          onPress={() => openUrl(CRISIS_URLS.emergency)}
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
