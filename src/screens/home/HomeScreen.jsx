import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetHomeQuery } from '../../api/homeApi';
import { Card } from '../../components/Card';
import { CrisisBanner } from '../../components/CrisisBanner';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonBlock, SkeletonRows } from '../../components/Skeleton';
import { TextLink } from '../../components/TextLink';
import { radius } from '../../theme/tokens';
import { VerifyEmailPrompt } from '../auth/VerifyEmailPrompt';
import { DueCheckIns } from '../checkIn/DueCheckIns';
import { UnsentAnswerBanner } from '../checkIn/UnsentAnswerBanner';
import { CoverageNotice } from '../onboarding/CoverageNotice';
import { PlanCard } from '../records/PlanCard';
import { BookingPrompt } from './BookingPrompt';
import { HealthHistoryPrompt } from './HealthHistoryPrompt';
import { HomeHeader } from './HomeHeader';
import { NextVisit } from './NextVisit';
import { ReadingList } from './ReadingList';
import { StatusTiles } from './StatusTiles';

export function HomeScreen() {
  const homeQuery = useGetHomeQuery();

  return (
    <Screen
      isTab
      header={<HomeHeader name={homeQuery.data?.name} />}
      query={homeQuery}
    >
      <UnsentAnswerBanner />
      {!homeQuery.data && homeQuery.isFetching && (
        <SkeletonBlock height={168} borderRadius={radius.hero} />
      )}
      {/* The crisis lines never wait for the server. */}
      {!homeQuery.data && <CrisisBanner />}
      <QueryState query={homeQuery} skeleton={<SkeletonRows count={4} />}>
        {home => <HomeContent home={home} />}
      </QueryState>
    </Screen>
  );
}

function HomeContent({ home }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPlan = home.plan.goals.length > 0 || home.plan.summary !== '';

  return (
    <>
      {home.nextVisit ? (
        <NextVisit appointment={home.nextVisit} />
      ) : (
        <BookingPrompt visitType={home.nextVisitType} />
      )}
      <CrisisBanner />
      <CoverageNotice
        rejectionReason={home.insuranceRejectionReason}
        mismatch={home.coverageMismatch}
      />
      <VerifyEmailPrompt />
      {home.isHealthHistoryDue && <HealthHistoryPrompt />}
      <StatusTiles
        latestRefill={home.latestRefill}
        labResults={home.labResults}
      />
      <DueCheckIns due={home.checkIns.due} />
      {hasPlan && (
        <PlanCard
          plan={home.plan}
          title={t('home:plan.title')}
          action={
            <TextLink
              label={t('home:plan.open')}
              onPress={() => navigation.navigate('Plan')}
            />
          }
        />
      )}
      <ReadingList documents={home.education} />
      {home.hasPortal && (
        <Card>
          <ListRow
            icon="web"
            tone="info"
            title={t('home:portal.title')}
            subtitle={t('home:portal.subtitle')}
            onPress={() => navigation.navigate('Portal')}
          />
        </Card>
      )}
    </>
  );
}
