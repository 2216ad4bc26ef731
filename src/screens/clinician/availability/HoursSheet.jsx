import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { DateTimeFields } from '../../../components/forms/DateTimeFields';
import { useWeekdayName } from './useWeekdayName';
import {
  buildDay,
  findOverlappingBlock,
  formatBlockTimes,
  formatPickerTime,
  parseEndTime,
  parseStartTime,
  suggestBlock,
} from './weeklyHours';

/** Edits the block at `blockIndex` of `day`, or adds one. `onChange` receives the changed day. */
export function HoursSheet({
  day,
  blockIndex,
  visitDurations,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const weekday = useWeekdayName(day.weekday);
  const isNew = blockIndex === undefined;
  const [block, setBlock] = useState(
    isNew ? suggestBlock(day) : day.blocks[blockIndex],
  );
  const updateBlock = changes => setBlock({ ...block, ...changes });

  const otherBlocks = day.blocks.filter((_, index) => index !== blockIndex);
  const minutes = visitDurations.find(
    ({ visitType }) => visitType === block.visitType,
  ).durationMin;
  const visitCount = Math.floor(
    (block.endMinute - block.startMinute) / minutes,
  );
  const error = getError();

  function getError() {
    if (visitCount < 1) {
      return t('availability:hours.tooShort', { minutes });
    }
    const overlappingBlock = findOverlappingBlock(block, otherBlocks);
    return (
      overlappingBlock &&
      t('availability:hours.overlap', {
        block: formatBlockTimes(overlappingBlock),
      })
    );
  }

  function applyBlocks(blocks) {
    onChange(buildDay(day.weekday, blocks));
    onClose();
  }

  return (
    <Sheet
      isVisible
      title={t(
        isNew ? 'availability:hours.addTitle' : 'availability:hours.editTitle',
        { weekday },
      )}
      onClose={onClose}
    >
      <SegmentedControl
        options={visitDurations.map(({ visitType }) => ({
          value: visitType,
          label: t(`availability:visitTypes.${visitType}`),
        }))}
        value={block.visitType}
        onChange={visitType => updateBlock({ visitType })}
      />
      <DateTimeFields
        fields={[
          {
            label: t('availability:hours.start'),
            mode: 'time',
            value: formatPickerTime(block.startMinute),
            onChange: time =>
              updateBlock({ startMinute: parseStartTime(time) }),
          },
          {
            label: t('availability:hours.end'),
            mode: 'time',
            value: formatPickerTime(block.endMinute),
            onChange: time => updateBlock({ endMinute: parseEndTime(time) }),
          },
        ]}
        hint={t('availability:hours.capacity', { count: visitCount, minutes })}
        error={error}
      />
      <Button
        label={t('actions.done')}
        isDisabled={Boolean(error)}
        onPress={() => applyBlocks([...otherBlocks, block])}
      />
      {!isNew && (
        <Button
          label={t('availability:hours.remove')}
          variant="danger"
          onPress={() => applyBlocks(otherBlocks)}
        />
      )}
    </Sheet>
  );
}
