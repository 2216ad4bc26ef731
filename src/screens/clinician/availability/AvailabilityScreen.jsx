import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useGetTimeOffQuery,
  useGetWeeklyHoursQuery,
} from '../../../api/availabilityApi';
import { EmptyState } from '../../../components/EmptyState';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { AddTimeOffButton } from './AddTimeOffButton';
import { SaveHoursButton } from './SaveHoursButton';
import { TimeOffCard } from './TimeOffCard';
import { groupBlocksByDay } from './weeklyHours';
import { WeeklyHoursTab } from './WeeklyHoursTab';

const TABS = ['hours', 'timeOff'];

export function AvailabilityScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('hours');
  const hoursQuery = useGetWeeklyHoursQuery();
  const timeOffQuery = useGetTimeOffQuery();
  // The form lives here, so that unsaved hours survive a look at the other tab.
  const form = useForm({
    values: { days: groupBlocksByDay(hoursQuery.data?.blocks ?? []) },
  });
  const isHoursTab = tab === 'hours';

  const renderTimeOff = periods =>
    periods.length === 0 ? (
      <EmptyState
        icon="umbrella-beach-outline"
        title={t('availability:timeOff.empty.title')}
        message={t('availability:timeOff.empty.message')}
      />
    ) : (
      periods.map(timeOff => <TimeOffCard key={timeOff.id} timeOff={timeOff} />)
    );

  return (
    <Screen
      title={t('availability:title')}
      query={isHoursTab ? hoursQuery : timeOffQuery}
      toolbar={
        <SegmentedControl
          options={TABS.map(value => ({
            value,
            label: t(`availability:tabs.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={
        isHoursTab ? <SaveHoursButton form={form} /> : <AddTimeOffButton />
      }
    >
      {isHoursTab ? (
        <QueryState query={hoursQuery}>
          {({ visitDurations }) => (
            <WeeklyHoursTab form={form} visitDurations={visitDurations} />
          )}
        </QueryState>
      ) : (
        <QueryState query={timeOffQuery}>{renderTimeOff}</QueryState>
      )}
      <DiscardGuard form={form} />
    </Screen>
  );
}
