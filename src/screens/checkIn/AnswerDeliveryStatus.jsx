import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectUnsentSelfHarmAnswers } from '../../store/selfHarmAnswerQueue';
import { UnsentAnswerBanner } from './UnsentAnswerBanner';

/** Says whether the server has the self-harm answer. Mount it only after one was queued. */
export function AnswerDeliveryStatus() {
  const { t } = useTranslation();
  const isSent = useSelector(selectUnsentSelfHarmAnswers).length === 0;
  useAnnouncement(
    isSent ? t('checkIn:safety.sent') : t('checkIn:safety.notSentTitle'),
  );

  if (!isSent) {
    return <UnsentAnswerBanner />;
  }
  return (
    <Banner
      tone="success"
      icon="check-circle-outline"
      title={t('checkIn:safety.sent')}
    />
  );
}
