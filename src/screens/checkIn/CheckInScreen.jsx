import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useGetCheckInStatusQuery,
  useGetTrendsQuery,
} from '../../api/checkInApi';
import { useGetDoseScheduleQuery } from '../../api/doseApi';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionQueryState } from '../../components/SectionQueryState';
import { SkeletonRows } from '../../components/Skeleton';
import {
  TrendCard,
  TrendCardSkeleton,
} from '../../components/trends/TrendCard';
import { useNow } from '../../hooks/useNow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getLocalDate } from '../../utils/calendarDates';
import { DosesCard } from './DosesCard';
import { DueCheckIns } from './DueCheckIns';
import { MoodCard } from './MoodCard';
import { UnsentAnswerBanner } from './UnsentAnswerBanner';

const CLOCK_INTERVAL_MS = 60000;

/** Opened from a dose reminder, it lists the doses first, so that no scrolling is needed. */
export function CheckInScreen({ route }) {
  const { isDoseReminder = false } = route.params ?? {};
  const { t } = useTranslation();
  const { timeZone } = useTimeFormat();
  const now = useNow(CLOCK_INTERVAL_MS);
  const statusQuery = useGetCheckInStatusQuery();
  const trendsQuery = useGetTrendsQuery();
  const scheduleQuery = useGetDoseScheduleQuery();
  const status = statusQuery.data;
  const today = getLocalDate(now, timeZone);

  const refetchQueries = () =>
    Promise.all(
      [statusQuery, trendsQuery, scheduleQuery].map(query => query.refetch()),
    );

  const doses = (
    <SectionQueryState
      query={scheduleQuery}
      skeleton={<SkeletonRows count={1} />}
      errorTitle={t('checkIn:doses.loadFailed')}
    >
      {medications => <DosesCard medications={medications} now={now} />}
    </SectionQueryState>
  );

  return (
    <Screen
      isTab
      title={t('tabs.CheckIn')}
      query={statusQuery}
      onRefresh={refetchQueries}
    >
      <UnsentAnswerBanner />
      {isDoseReminder && doses}
      <MoodCard
        date={today}
        mood={status?.date === today ? status.mood : null}
      />
      <DueCheckIns due={status?.due ?? []} />
      <SectionQueryState
        query={trendsQuery}
        skeleton={<TrendCardSkeleton />}
        errorTitle={t('checkIn:trends.loadFailed')}
      >
        {trends => <TrendCard trends={trends} />}
      </SectionQueryState>
      {!isDoseReminder && doses}
      {!statusQuery.isLoading && !status?.due.includes('weekly') && (
        <OptionalWeeklyCheckIn nextDate={status?.nextWeeklyDate} />
      )}
    </Screen>
  );
}

/** Keeps the form reachable when it is not due, or when the status could not be loaded. */
function OptionalWeeklyCheckIn({ nextDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useTimeFormat();

  return (
    <Card>
      <ListRow
        icon="clipboard-check-outline"
        title={t('checkIn:kinds.weekly.title')}
        subtitle={
          nextDate
            ? t('checkIn:nextWeekly', { date: formatShortDate(nextDate) })
            : t('checkIn:kinds.weekly.summary')
        }
        onPress={() => navigation.navigate('CheckInForm', { kind: 'weekly' })}
      />
    </Card>
  );
}
