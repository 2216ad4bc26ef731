import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isOutageError } from '../api/apiErrors';
import { useIsOffline } from '../hooks/useIsOffline';
import { useTimeFormat } from '../hooks/useTimeFormat';
import { spacing } from '../theme/tokens';
import { Banner } from './Banner';
import { TextLink } from './TextLink';

/** Says that the phone is offline or the server unreachable, and how old `query`'s data is. */
export function ConnectionNotice({ query }) {
  const { t } = useTranslation();
  const { formatTime, formatShortDate, isToday } = useTimeFormat();
  const isOffline = useIsOffline();
  const savedAt = query?.fulfilledTimeStamp;
  const isStale = Boolean(savedAt) && isOutageError(query.error);

  if (!isOffline && !isStale) {
    return null;
  }

  const message = savedAt
    ? t(isToday(savedAt) ? 'offline.savedAt' : 'offline.savedOn', {
        time: formatTime(savedAt),
        date: formatShortDate(savedAt),
      })
    : t('offline.message');

  return (
    <View style={styles.notice}>
      <Banner
        role="alert"
        tone="warning"
        icon="cloud-off-outline"
        title={t(isOffline ? 'offline.title' : 'offline.unreachable')}
        message={message}
        action={
          !isOffline && (
            <TextLink
              label={t('actions.retry')}
              color="warning"
              onPress={query.refetch}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
