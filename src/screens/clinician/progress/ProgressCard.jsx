import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetPatientProgressQuery } from '../../../api/checkInApi';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { SectionHeader } from '../../../components/SectionHeader';
import { SectionQueryState } from '../../../components/SectionQueryState';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TrendCardSkeleton } from '../../../components/trends/TrendCard';
import { TrendChart } from '../../../components/trends/TrendChart';
import { buildTrendSeries } from '../../../components/trends/trendSeries';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { formatMedicationTitle } from '../../refills/medicationTitles';

const OUTCOME_PILLS = {
  response: { tone: 'success', icon: 'trending-down' },
  remission: { tone: 'success', icon: 'check' },
  improved: { tone: 'success', icon: 'trending-down' },
  worsened: { tone: 'warning', icon: 'trending-up' },
};

export function ProgressCard({ patientId }) {
  const { t } = useTranslation();
  const progressQuery = useGetPatientProgressQuery(patientId);

  return (
    <SectionQueryState
      query={progressQuery}
      skeleton={<TrendCardSkeleton />}
      errorTitle={t('checkIn:trends.loadFailed')}
    >
      {({ trends, adherence, latestWeeklyDate }) => (
        <Card>
          <TrendSummary trends={trends} />
          {adherence.length > 0 && (
            <>
              <AdherenceRows adherence={adherence} />
              <Divider />
            </>
          )}
          <HistoryRow
            patientId={patientId}
            latestWeeklyDate={latestWeeklyDate}
          />
        </Card>
      )}
    </SectionQueryState>
  );
}

/** Charts the first series that has data, and gives the other instrument one row. */
function TrendSummary({ trends }) {
  const { t } = useTranslation();
  const [series] = buildTrendSeries(trends, t);

  function formatChange({ baseline, points }) {
    const latestScore = points.at(-1).value;
    return points.length > 1
      ? t('checkIn:progress.change', {
          baselineScore: baseline.value,
          latestScore,
        })
      : String(latestScore);
  }

  if (!series) {
    return null;
  }
  const { key, scoreTrend } = series;
  const outcome = scoreTrend?.outcome;
  return (
    <>
      <SectionHeader
        isInCard
        title={
          scoreTrend
            ? `${t(`checkIn:kinds.${key}.name`)}: ${formatChange(scoreTrend)}`
            : t('checkIn:trends.moodTitle')
        }
        action={
          outcome ? (
            <Pill
              {...OUTCOME_PILLS[outcome]}
              label={t(`checkIn:outcomes.${outcome}`)}
            />
          ) : null
        }
      />
      <TrendChart
        series={series}
        medicationMarkers={trends.medicationMarkers}
      />
      <Divider />
      {trends.phq9 && trends.gad7 && (
        <DetailRow
          label={t('checkIn:kinds.gad7.name')}
          value={formatChange(trends.gad7)}
        />
      )}
    </>
  );
}

function AdherenceRows({ adherence }) {
  const { t } = useTranslation();

  return (
    <Stack gap="xs">
      <Text variant="captionBold">{t('checkIn:progress.dosesLogged')}</Text>
      {adherence.map(({ medication, loggedCount, scheduledCount }) => (
        <DetailRow
          key={medication.id}
          label={formatMedicationTitle(medication)}
          value={t('checkIn:progress.doseCounts', {
            loggedCount,
            scheduledCount,
          })}
        />
      ))}
    </Stack>
  );
}

function HistoryRow({ patientId, latestWeeklyDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useTimeFormat();

  return (
    <ListRow
      icon="clipboard-check-outline"
      title={t('checkIn:history.title')}
      subtitle={
        latestWeeklyDate
          ? t('checkIn:progress.latestWeekly', {
              date: formatShortDate(latestWeeklyDate),
            })
          : t('checkIn:progress.noWeekly')
      }
      onPress={() => navigation.navigate('CheckInHistory', { patientId })}
    />
  );
}
