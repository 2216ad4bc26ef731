import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Pill } from '../../../components/Pill';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme/tokens';
import { HoursSheet } from './HoursSheet';
import { useWeekdayName } from './useWeekdayName';
import { formatBlockTimes } from './weeklyHours';

const VISIT_TYPE_TONES = { evaluation: 'info', follow_up: 'success' };
const CHIP_GAP = 8;

/** One weekday's switch and blocks. `onChange` receives the changed day. */
export function DayHours({ day, visitDurations, onChange }) {
  const { t } = useTranslation();
  const weekday = useWeekdayName(day.weekday);
  const [editor, setEditor] = useState(null);
  const openEditor = blockIndex => setEditor({ blockIndex });

  function switchDay(isEnabled) {
    if (day.blocks.length === 0) {
      openEditor();
    } else {
      onChange({ ...day, isEnabled });
    }
  }

  return (
    <View>
      <SwitchRow title={weekday} isOn={day.isEnabled} onChange={switchDay} />
      {day.isEnabled && (
        <View style={styles.chips}>
          {day.blocks.map((block, index) => (
            <Touchable
              key={block.startMinute}
              accessibilityHint={t('availability:hours.editTitle', { weekday })}
              onPress={() => openEditor(index)}
              style={styles.chip}
            >
              <Pill
                tone={VISIT_TYPE_TONES[block.visitType]}
                label={`${formatBlockTimes(block)} · ${t(`availability:visitTypes.${block.visitType}`)}`}
                style={styles.pill}
              />
            </Touchable>
          ))}
          <Touchable
            aria-label={t('availability:hours.addTitle', { weekday })}
            onPress={() => openEditor()}
            style={styles.chip}
          >
            <Pill
              icon="plus"
              label={t('availability:hours.add')}
              style={styles.pill}
            />
          </Touchable>
        </View>
      )}
      {editor && (
        <HoursSheet
          day={day}
          blockIndex={editor.blockIndex}
          visitDurations={visitDurations}
          onChange={onChange}
          onClose={() => setEditor(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: CHIP_GAP,
    marginTop: spacing.xs,
    marginBottom: -CHIP_GAP / 2,
  },
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: CHIP_GAP / 2,
  },
  pill: { flexGrow: 1 },
});
