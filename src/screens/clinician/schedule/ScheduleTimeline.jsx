import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Text } from '../../../components/Text';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { getJoinState } from '../../appointments/appointmentState';
import { ScheduleEntry } from './ScheduleEntry';

/** The visits of `period`, out of the `appointments` of its week. */
export function ScheduleTimeline({ appointments, period, now }) {
  const { t } = useTranslation();
  const { formatLongDay, isToday, toLocal } = useTimeFormat();
  const visits = appointments.filter(({ start }) =>
    period.includesInstant(start),
  );
  const nextVisit = visits.find(
    visit => isToday(visit.start) && getJoinState(visit, now) !== 'closed',
  );

  if (visits.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t(`schedule:periods.${period.unit}.empty`)}
        message={t('schedule:emptyMessage')}
      />
    );
  }
  return visits.map((visit, index) => {
    const isFirstOfDay =
      index === 0 ||
      !toLocal(visit.start).isSame(visits[index - 1].start, 'day');
    return (
      <Fragment key={visit.id}>
        {period.unit === 'week' && isFirstOfDay && (
          <Text
            role="heading"
            variant="overline"
            color={isToday(visit.start) ? 'primary' : 'textSecondary'}
          >
            {formatLongDay(visit.start)}
          </Text>
        )}
        <ScheduleEntry
          appointment={visit}
          isNext={visit === nextVisit}
          now={now}
        />
      </Fragment>
    );
  });
}
