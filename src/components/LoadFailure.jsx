import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsOffline } from '../hooks/useIsOffline';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** The error page of content that is never cached. It retries when the connection returns. */
export function LoadFailure({
  title,
  message,
  offlineTitle,
  offlineMessage,
  onRetry,
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const wasOfflineRef = useRef(isOffline);

  useAnnouncement(isOffline ? offlineTitle : title);
  useEffect(() => {
    if (wasOfflineRef.current && !isOffline) {
      onRetry();
    }
    wasOfflineRef.current = isOffline;
  }, [isOffline, onRetry]);

  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'cloud-alert-outline'}
      title={isOffline ? offlineTitle : title}
      message={isOffline ? offlineMessage : message}
    >
      <Button label={t('actions.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
