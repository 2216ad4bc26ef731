import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { useUser } from '../../hooks/useUser';
import { selectUnsentSelfHarmAnswers } from '../../store/selfHarmAnswerQueue';

/** Renders nothing unless a self-harm answer is still queued. */
export function UnsentAnswerBanner() {
  const { t } = useTranslation();
  const user = useUser();
  const unsentAnswers = useSelector(selectUnsentSelfHarmAnswers);

  if (unsentAnswers.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="send-clock-outline"
      title={t('checkIn:safety.notSentTitle')}
      message={
        user
          ? t('checkIn:safety.notSentMessage')
          : t('checkIn:safety.signInToSend')
      }
    />
  );
}
