import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';

const RESEND_DELAY_MS = 45000;

export function ResendCodeButton({ onResend, onError }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const remainingSeconds = Math.round((sentAt + RESEND_DELAY_MS - now) / 1000);
  const isWaiting = remainingSeconds > 0;
  const time = moment.utc(remainingSeconds * 1000).format('m:ss');

  const [resend, isResending] = useAction(async () => {
    await onResend();
    setSentAt(now);
    showToast(t('auth:code.resent'));
  }, onError);

  return (
    <Button
      label={
        isWaiting ? t('auth:code.resendIn', { time }) : t('auth:code.resend')
      }
      variant="text"
      isCompact
      isDisabled={isWaiting}
      isLoading={isResending}
      requiresConnection
      onPress={resend}
    />
  );
}
