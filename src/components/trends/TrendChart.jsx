import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimeFormat } from '../../hooks/useTimeFormat';
import { formatDose } from '../../utils/formatDose';
import { DetailRow } from '../DetailRow';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { TextLink } from '../TextLink';
import { CHART_HEIGHT } from './chartLayout';
import { MarkerStepper } from './MarkerStepper';
import { TrendPlot } from './TrendPlot';

/** One of buildTrendSeries' series with its medication changes, as a chart or as a list. */
export function TrendChart({ series, medicationMarkers }) {
  const { t } = useTranslation();
  const { formatShortDate } = useTimeFormat();
  const [isList, setIsList] = useState(false);
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(null);

  const markers = medicationMarkers
    .filter(({ date }) => date >= series.points[0].date)
    .map(({ date, kind, name, dose }) => ({
      date,
      label: t(`checkIn:trends.markers.${kind}`, {
        name,
        dose: formatDose(dose),
      }),
    }));
  const markerIndex = markers[selectedIndex]
    ? selectedIndex
    : markers.length - 1;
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
  const hasStepper = markers.length > 1 && !isList;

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
            <TrendPlot
              series={series}
              markers={markers}
              markerIndex={markerIndex}
              width={width}
            />
          )}
        </View>
      )}
      {entries.length === 1 ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t('checkIn:trends.firstEntry')}
        </Text>
      ) : (
        <Row wrap gap="lg" justify={hasStepper ? 'space-between' : 'center'}>
          {hasStepper && (
            <MarkerStepper
              index={markerIndex}
              count={markers.length}
              onChange={setSelectedIndex}
            />
          )}
          <TextLink
            label={
              isList
                ? t('checkIn:trends.showChart')
                : t('checkIn:trends.showList')
            }
            onPress={() => setIsList(!isList)}
          />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { minHeight: CHART_HEIGHT },
});
