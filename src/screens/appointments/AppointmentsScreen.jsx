import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetPastAppointmentsInfiniteQuery,
  useGetUpcomingAppointmentsInfiniteQuery,
} from '../../api/appointmentsApi';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { AppointmentCardSkeleton } from './AppointmentCardSkeleton';
import { AppointmentSummary } from './AppointmentSummary';
import { BookButton } from './BookButton';
import { DeviceTestRow } from './DeviceTestRow';
import { UpcomingAppointmentCard } from './UpcomingAppointmentCard';

const PERIODS = ['upcoming', 'past'];

export function AppointmentsScreen({ navigation }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('upcoming');
  const upcomingQuery = useGetUpcomingAppointmentsInfiniteQuery();
  const pastQuery = useGetPastAppointmentsInfiniteQuery();
  const isPast = period === 'past';
  const query = isPast ? pastQuery : upcomingQuery;

  const renderCard = appointment =>
    isPast ? (
      <Card
        onPress={() =>
          navigation.navigate('AppointmentDetail', { id: appointment.id })
        }
      >
        <AppointmentSummary appointment={appointment} hasChevron />
      </Card>
    ) : (
      <UpcomingAppointmentCard appointment={appointment} />
    );

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('appointments:title')}
      query={query}
      headerAction={
        <BookButton
          label={t('appointments:book')}
          icon="plus"
          variant="tonal"
          isCompact
        />
      }
      toolbar={
        <SegmentedControl
          options={PERIODS.map(value => ({
            value,
            label: t(`appointments:periods.${value}`),
          }))}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <PagedList
        key={period}
        query={query}
        renderRow={renderCard}
        skeleton={
          <>
            <AppointmentCardSkeleton hasButtons={!isPast} />
            <AppointmentCardSkeleton hasButtons={!isPast} />
          </>
        }
        footer={
          !isPast && (
            <Card>
              <DeviceTestRow />
            </Card>
          )
        }
        empty={
          <EmptyState
            icon={isPast ? 'history' : 'calendar-blank-outline'}
            title={t(`appointments:empty.${period}.title`)}
            message={t(`appointments:empty.${period}.message`)}
          >
            <BookButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
