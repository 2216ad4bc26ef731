import { FlashList } from '@shopify/flash-list';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGetMatchesQuery } from '../../api/matchesApi';
import { Headline } from '../../components/Headline';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/tokens';
import { getStateName } from '../../utils/usStates';
import { ConnectedCoverageNotice } from '../onboarding/CoverageNotice';
import { MatchCard, MatchCardSkeleton } from './MatchCard';
import { NoMatches } from './NoMatches';

export function MatchesScreen({ navigation }) {
  const { t } = useTranslation();
  const matchesQuery = useGetMatchesQuery();
  const matches = matchesQuery.currentData;

  if (matches?.emptyReason) {
    return <NoMatches matches={matches} query={matchesQuery} />;
  }
  return (
    <Screen
      title={t('booking:matches.title')}
      headerAction={
        <IconButton
          icon="tune-variant"
          label={t('booking:matches.editPreferences')}
          onPress={() => navigation.navigate('Preferences')}
        />
      }
      query={matchesQuery}
      isScrollable={!matches}
    >
      <QueryState query={matchesQuery} skeleton={<MatchesSkeleton />}>
        {() => <MatchList matches={matches} onRefresh={matchesQuery.refetch} />}
      </QueryState>
    </Screen>
  );
}

function MatchList({ matches, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlashList
      data={matches.results}
      keyExtractor={match => match.id}
      ListHeaderComponent={
        <Stack gap="md">
          <ConnectedCoverageNotice />
          <Headline
            title={t('booking:matches.count', {
              count: matches.results.length,
            })}
            subtitle={t('booking:matches.subtitle', {
              state: getStateName(matches.state),
              payer: matches.payerName,
            })}
          />
        </Stack>
      }
      renderItem={({ item: match }) => (
        <View style={styles.match}>
          <MatchCard
            match={match}
            onPress={() =>
              navigation.navigate('ClinicianDetail', { clinicianId: match.id })
            }
          />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{
        ...styles.content,
        paddingBottom: insets.bottom + spacing.xl,
      }}
    />
  );
}

function MatchesSkeleton() {
  return (
    <>
      <SkeletonBlock width="58%" height={26} />
      <SkeletonBlock width="90%" />
      <MatchCardSkeleton />
      <MatchCardSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  match: { paddingTop: spacing.md },
});
