import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api } from '../../../api/api';
import {
  useGetScheduleQuery,
  useGetScheduleSummaryQuery,
} from '../../../api/scheduleApi';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SectionQueryState } from '../../../components/SectionQueryState';
import { SkeletonRows } from '../../../components/Skeleton';
import { TextLink } from '../../../components/TextLink';
import { useNow } from '../../../hooks/useNow';
import { SafetyAlertBanners } from '../safety/SafetyAlertBanners';
import { OverdueNotes } from './OverdueNotes';
import { PeriodControls } from './PeriodControls';
import { ScheduleHero } from './ScheduleHero';
import { ScheduleTimeline } from './ScheduleTimeline';
import { useSchedulePeriod } from './useSchedulePeriod';

// Join has its own faster clock, so the whole timeline need not render every second.
const TIMELINE_INTERVAL_MS = 10000;

export function ScheduleScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const now = useNow(TIMELINE_INTERVAL_MS);
  const period = useSchedulePeriod(now);
  const scheduleQuery = useGetScheduleQuery(period.weekStartDate);
  const { data: summary } = useGetScheduleSummaryQuery();

  function refreshScreen() {
    // The tag refetches both the summary and the alert banners.
    dispatch(api.util.invalidateTags(['SafetyAlerts']));
    return scheduleQuery.refetch();
  }

  return (
    <Screen
      isTab
      header={false}
      query={scheduleQuery}
      onRefresh={refreshScreen}
    >
      <ScheduleHero summary={summary} now={now} />
      <SafetyAlertBanners />
      {summary?.hasWeeklyHours === false && (
        <Banner
          icon="calendar-clock-outline"
          title={t('schedule:noHours.title')}
          message={t('schedule:noHours.message')}
          action={
            <TextLink
              label={t('schedule:noHours.action')}
              color="info"
              onPress={() => navigation.navigate('Availability')}
            />
          }
        />
      )}
      <PeriodControls period={period} now={now} />
      <SectionQueryState
        query={{ ...scheduleQuery, refetch: refreshScreen }}
        skeleton={<SkeletonRows />}
        errorTitle={t('schedule:loadFailed')}
      >
        {appointments => (
          <ScheduleTimeline
            appointments={appointments}
            period={period}
            now={now}
          />
        )}
      </SectionQueryState>
      {summary?.overdueNotes.length > 0 && (
        <OverdueNotes appointments={summary.overdueNotes} />
      )}
      <Card>
        <ListRow
          icon="calendar-clock-outline"
          title={t('availability:title')}
          subtitle={t('schedule:availabilityHint')}
          onPress={() => navigation.navigate('Availability')}
        />
      </Card>
    </Screen>
  );
}
