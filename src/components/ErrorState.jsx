import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isNotAvailableError } from '../api/apiErrors';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsOffline } from '../hooks/useIsOffline';
import { getErrorMessage } from '../i18n/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Explains a failed load and offers the way on. */
export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isNotAvailable = isNotAvailableError(error);
  useAnnouncement(t(isNotAvailable ? 'notAvailable.title' : 'loadFailed'));

  if (isNotAvailable) {
    return (
      <EmptyState
        icon="file-hidden"
        title={t('notAvailable.title')}
        message={t('notAvailable.message')}
      >
        {navigation.canGoBack() && (
          <Button
            label={t('actions.goBack')}
            variant="outline"
            onPress={navigation.goBack}
          />
        )}
      </EmptyState>
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('loadFailed')}
        message={t('offline.notSaved')}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button label={t('actions.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
