import { useTranslation } from 'react-i18next';

import {
  useGetPatientCheckInsInfiniteQuery,
  useGetPatientProgressQuery,
  useGetQuestionnairesQuery,
} from '../../../api/checkInApi';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { TrendCard } from '../../../components/trends/TrendCard';
import { buildTrendSeries } from '../../../components/trends/trendSeries';
import { AlertHistoryCard } from './AlertHistoryCard';
import { CheckInCard } from './CheckInCard';

export function CheckInHistoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const checkInsQuery = useGetPatientCheckInsInfiniteQuery(patientId);
  const { currentData: progress } = useGetPatientProgressQuery(patientId);
  const { data: questionnaires = [] } = useGetQuestionnairesQuery();

  return (
    <Screen
      title={t('checkIn:history.title')}
      query={checkInsQuery}
      isScrollable={false}
    >
      <PagedList
        query={checkInsQuery}
        header={
          progress && (
            <Stack gap="md">
              {progress.safetyAlerts.length > 0 && (
                <AlertHistoryCard alerts={progress.safetyAlerts} />
              )}
              {buildTrendSeries(progress.trends, t).length > 0 && (
                <TrendCard trends={progress.trends} />
              )}
            </Stack>
          )
        }
        renderRow={checkIn => (
          <CheckInCard
            checkIn={checkIn}
            questionnaire={questionnaires.find(
              ({ instrument }) => instrument === checkIn.kind,
            )}
          />
        )}
        empty={
          <EmptyState
            icon="clipboard-check-outline"
            title={t('checkIn:history.emptyTitle')}
            message={t('checkIn:history.emptyMessage')}
          >
            <Button
              label={t('checkIn:history.messagePatient')}
              variant="outline"
              onPress={() => navigation.navigate('Messages', { patientId })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
