import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { PERIOD_UNITS } from './useSchedulePeriod';

export function PeriodControls({ period, now }) {
  const { t } = useTranslation();
  const { formatRelativeDay, formatShortDate, formatZoneName } =
    useTimeFormat();
  const { unit, start, end, shiftPeriod } = period;

  return (
    <Stack gap="sm">
      <SegmentedControl
        options={PERIOD_UNITS.map(value => ({
          value,
          label: t(`schedule:periods.${value}.label`),
        }))}
        value={unit}
        onChange={period.setUnit}
      />
      <Row gap="xs">
        <Stack fill>
          <Text role="heading" variant="heading">
            {unit === 'day'
              ? formatRelativeDay(start)
              : `${formatShortDate(start)} – ${formatShortDate(end)}`}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatZoneName()}
          </Text>
        </Stack>
        {!period.includesInstant(now) && (
          <TextLink label={t('time:today')} onPress={period.showToday} />
        )}
        <IconButton
          icon="chevron-left"
          color="primary"
          label={t(`schedule:periods.${unit}.previous`)}
          onPress={() => shiftPeriod(-1)}
        />
        <IconButton
          icon="chevron-right"
          color="primary"
          label={t(`schedule:periods.${unit}.next`)}
          onPress={() => shiftPeriod(1)}
        />
      </Row>
    </Stack>
  );
}
