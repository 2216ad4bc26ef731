import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetPracticeQuery } from '../../api/practiceApi';
import { ContactCareTeamButton } from '../../components/ContactCareTeamButton';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadFailure } from '../../components/LoadFailure';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { DetailSkeleton } from '../../components/TextSkeleton';
import { useOpenEmbeddedLink } from '../../hooks/useOpenEmbeddedLink';
import { useServices } from '../../hooks/useServices';
import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';

export function PortalScreen() {
  const { t } = useTranslation();
  const practiceQuery = useGetPracticeQuery();
  const portalUrl = practiceQuery.currentData?.portalUrl;

  if (portalUrl) {
    return <PortalBrowser url={portalUrl} />;
  }
  return (
    <Screen title={t('records:portal.title')}>
      <QueryState query={practiceQuery} skeleton={<DetailSkeleton />}>
        {() => (
          <EmptyState
            icon="web-off"
            title={t('records:portal.missingTitle')}
            message={t('records:portal.missingMessage')}
          >
            <ContactCareTeamButton draft={t('records:portal.askDraft')} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}

function PortalBrowser({ url }) {
  const { t } = useTranslation();
  const { PortalView } = useServices();
  const styles = useStyles();
  const openLink = useOpenEmbeddedLink();
  const [status, setStatus] = useState('loading');
  // A web view also reports the load of an HTTP error page, after the error.
  const finishLoading = () =>
    setStatus(current => (current === 'loading' ? 'loaded' : current));

  return (
    <Screen
      title={t('records:portal.title')}
      isScrollable={status === 'failed'}
      headerAction={
        <IconButton
          icon="open-in-new"
          label={t('records:portal.openInBrowser')}
          onPress={() => openLink(url)}
        />
      }
    >
      {status === 'failed' ? (
        <LoadFailure
          title={t('records:portal.failedTitle')}
          message={t('records:portal.failedMessage')}
          offlineTitle={t('records:portal.offlineTitle')}
          offlineMessage={t('offline.notSaved')}
          onRetry={() => setStatus('loading')}
        />
      ) : (
        <PortalView
          url={url}
          onLoad={finishLoading}
          onError={() => setStatus('failed')}
          onPressLink={openLink}
        />
      )}
      {status === 'loading' && (
        <View style={styles.placeholder}>
          <Skeleton>
            <DetailSkeleton />
          </Skeleton>
        </View>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({
  placeholder: {
    position: 'absolute',
    inset: 0,
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
}));
