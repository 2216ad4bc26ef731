import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimeFormat } from '../../hooks/useTimeFormat';
import { DetailRow } from '../DetailRow';
import { Stack } from '../Stack';
import { TextLink } from '../TextLink';
import { CHART_HEIGHT } from './chartLayout';
import { TrendPlot } from './TrendPlot';

/** One of buildTrendSeries' series with its medication changes, as a chart or as a list. */
export function TrendChart({ series, medicationMarkers }) {
  const { t } = useTranslation();
  const { formatShortDate } = useTimeFormat();
  const [isList, setIsList] = useState(false);
  const [width, setWidth] = useState(0);

  const markers = medicationMarkers
    .filter(({ date }) => date >= series.points[0].date)
    .map(({ date, kind, name, dose }) => ({
      date,
      label: t(`checkIn:trends.markers.${kind}`, { name, dose }),
    }));
  const entries = series.points
    .map(({ date, value }) => ({ date, label: series.formatValue(value) }))
    .concat(markers)
    .sort((first, second) => second.date.localeCompare(first.date));
  const description = t('checkIn:trends.description', {
    series: series.label,
    entries: entries
      .map(({ date, label }) => `${formatShortDate(date)}: ${label}`)
      .join('. '),
  });

  return (
    <Stack gap="md">
      {isList ? (
        entries.map(({ date, label }, index) => (
          <DetailRow key={index} label={formatShortDate(date)} value={label} />
        ))
      ) : (
        <View
          accessible
          role="img"
          aria-label={description}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.plot}
        >
          {width > 0 && (
            <TrendPlot series={series} markers={markers} width={width} />
          )}
        </View>
      )}
      <Stack align="center">
        <TextLink
          label={
            isList
              ? t('checkIn:trends.showChart')
              : t('checkIn:trends.showList')
          }
          onPress={() => setIsList(!isList)}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { minHeight: CHART_HEIGHT },
});
