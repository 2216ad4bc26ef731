import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { DayStrip } from './DayStrip';
import { TimeChoices } from './TimeChoices';

/** Days and times to choose from. `picker` comes from useSlotPicker. Place it in a <Screen>. */
export function SlotPicker({ picker }) {
  const { t } = useTranslation();
  const { formatMonth, formatZoneName } = useTimeFormat();
  const month = formatMonth((picker.selectedDay ?? picker.days[0]).date);

  return (
    <>
      <SectionHeader
        title={t('booking:picker.title')}
        action={
          <Text
            variant="caption"
            color="textSecondary"
          >{`${month} · ${formatZoneName()}`}</Text>
        }
      />
      {picker.canPage && <PageControls picker={picker} />}
      <QueryState query={picker.query} skeleton={<SlotPickerSkeleton />}>
        {() => <OpenSlots picker={picker} />}
      </QueryState>
    </>
  );
}

function OpenSlots({ picker }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();

  if (!picker.selectedDay) {
    return (
      <Card>
        <ListRow
          icon="calendar-remove-outline"
          title={t('booking:picker.empty')}
          subtitle={t(
            picker.canPage
              ? 'booking:picker.emptyTryDates'
              : 'booking:picker.emptyTryClinician',
          )}
        />
      </Card>
    );
  }
  return (
    <>
      {/* A new key scrolls the selected day into view. */}
      <DayStrip
        key={`${picker.days[0].date}:${width}`}
        days={picker.days}
        selectedDay={picker.selectedDay}
        onSelect={picker.selectDate}
      />
      <TimeChoices
        day={picker.selectedDay}
        selectedSlot={picker.selectedSlot}
        onSelect={picker.selectSlot}
      />
    </>
  );
}

function PageControls({ picker }) {
  const { t } = useTranslation();
  const { formatShortDate } = useTimeFormat();

  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-left"
        color="primary"
        label={t('booking:picker.earlier')}
        isDisabled={!picker.hasEarlierPage}
        onPress={picker.showEarlierPage}
      />
      <Text variant="label" align="center">
        {`${formatShortDate(picker.days[0].date)} – ${formatShortDate(picker.days.at(-1).date)}`}
      </Text>
      <IconButton
        icon="chevron-right"
        color="primary"
        label={t('booking:picker.later')}
        isDisabled={!picker.hasLaterPage}
        onPress={picker.showLaterPage}
      />
    </Row>
  );
}

export function SlotPickerSkeleton() {
  const renderBlocks = (count, width, height) => (
    <Row justify="space-between" gap="xs">
      {Array.from({ length: count }, (_, index) => (
        <SkeletonBlock key={index} width={width} height={height} />
      ))}
    </Row>
  );

  return (
    <>
      {renderBlocks(5, '18%', 76)}
      <SkeletonBlock width="40%" />
      {renderBlocks(3, '31.5%', 44)}
    </>
  );
}
