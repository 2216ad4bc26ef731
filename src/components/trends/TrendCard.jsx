import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTimeFormat } from '../../hooks/useTimeFormat';
import { Card } from '../Card';
import { Illustration } from '../Illustration';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { SectionHeader } from '../SectionHeader';
import { SegmentedControl } from '../SegmentedControl';
import { SkeletonBlock } from '../Skeleton';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { CHART_HEIGHT } from './chartLayout';
import { TrendChart } from './TrendChart';
import { buildTrendSeries } from './trendSeries';

/** The API's `trends`, one series at a time. */
export function TrendCard({ trends }) {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState(null);
  const allSeries = buildTrendSeries(trends, t);
  const series =
    allSeries.find(({ key }) => key === selectedKey) ?? allSeries[0];

  if (!series) {
    return (
      <Card>
        <Illustration icon="chart-line" />
        <Stack gap="xs">
          <Text role="heading" variant="heading" align="center">
            {t('checkIn:trends.emptyTitle')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('checkIn:trends.emptyMessage')}
          </Text>
        </Stack>
      </Card>
    );
  }
  return (
    <Card>
      {allSeries.length > 1 && (
        <SegmentedControl
          options={allSeries.map(({ key, label }) => ({ value: key, label }))}
          value={series.key}
          onChange={setSelectedKey}
        />
      )}
      {allSeries.length === 1 && series.scoreTrend && (
        <SectionHeader isInCard title={series.label} />
      )}
      {series.scoreTrend ? (
        <LatestScore scoreTrend={series.scoreTrend} />
      ) : (
        <SectionHeader
          isInCard
          title={t('checkIn:trends.moodTitle')}
          action={
            <Pill
              label={t('checkIn:trends.dayCount', {
                count: series.points.length,
              })}
            />
          }
        />
      )}
      <TrendChart
        key={series.key}
        series={series}
        medicationMarkers={trends.medicationMarkers}
      />
    </Card>
  );
}

export function TrendCardSkeleton() {
  return (
    <Card>
      <SkeletonBlock width="55%" height={24} />
      <SkeletonBlock height={CHART_HEIGHT} />
      <SkeletonBlock width="70%" />
    </Card>
  );
}

function LatestScore({ scoreTrend: { points, baseline, maxScore, band } }) {
  const { t } = useTranslation();
  const score = points.at(-1).value;

  return (
    <Row wrap justify="space-between">
      <Row accessible wrap gap="xs" align="baseline" style={styles.score}>
        <Text variant="display">{score}</Text>
        <Text color="textSecondary">
          {t('checkIn:trends.scoreSuffix', {
            maxScore,
            band: t(`checkIn:bands.${band}`),
          })}
        </Text>
      </Row>
      {points.length > 1 && (
        <ChangePill change={score - baseline.value} startDate={baseline.date} />
      )}
    </Row>
  );
}

function ChangePill({ change, startDate }) {
  const { t } = useTranslation();
  const { formatShortDate } = useTimeFormat();
  const values = { amount: Math.abs(change), date: formatShortDate(startDate) };

  if (change < 0) {
    return (
      <Pill
        tone="success"
        icon="trending-down"
        label={t('checkIn:trends.down', values)}
      />
    );
  }
  if (change > 0) {
    return (
      <Pill
        tone="warning"
        icon="trending-up"
        label={t('checkIn:trends.up', values)}
      />
    );
  }
  return (
    <Pill
      icon="trending-neutral"
      label={t('checkIn:trends.unchanged', values)}
    />
  );
}

const styles = StyleSheet.create({
  score: { maxWidth: '100%' },
});
