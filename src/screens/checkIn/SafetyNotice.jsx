import { useTranslation } from 'react-i18next';

import { CrisisBanner } from '../../components/CrisisBanner';
import { IconText } from '../../components/IconText';
import { Stack } from '../../components/Stack';
import { AnswerDeliveryStatus } from './AnswerDeliveryStatus';

/** What stays on screen after a self-harm answer, once CrisisHelpSheet is closed. */
export function SafetyNotice() {
  const { t } = useTranslation();

  return (
    <Stack gap="sm">
      <CrisisBanner />
      <AnswerDeliveryStatus />
      <IconText icon="clock-outline">{t('checkIn:safety.notWatched')}</IconText>
    </Stack>
  );
}
