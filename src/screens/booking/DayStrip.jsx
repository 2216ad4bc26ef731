import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { GradientLayer } from '../../components/GradientLayer';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { createStyleHook } from '../../theme/createStyleHook';
import { radius, spacing } from '../../theme/tokens';

const DAY_MIN_WIDTH = 58;
// Leaves the day before the selected one in view, which shows that the strip scrolls.
const SELECTED_DAY_OFFSET = spacing.lg + DAY_MIN_WIDTH + spacing.sm;

export function DayStrip({ days, selectedDay, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef(null);
  const [initialDate] = useState(selectedDay.date);

  function scrollToDay({ nativeEvent }) {
    const x = Math.max(0, nativeEvent.layout.x - SELECTED_DAY_OFFSET);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('booking:picker.days')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {days.map(day => (
        <DayChoice
          key={day.date}
          day={day}
          isSelected={day === selectedDay}
          onLayout={day.date === initialDate ? scrollToDay : undefined}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </ScrollView>
  );
}

function DayChoice({ day, isSelected, ...touchableProps }) {
  const { t } = useTranslation();
  const { toLocal, formatLongDay } = useTimeFormat();
  const styles = useStyles();
  const isFull = day.slots.length === 0;
  const availability = isFull
    ? t('booking:picker.full')
    : t('booking:picker.openCount', { count: day.slots.length });
  const captionColor = isSelected ? 'onGradient' : 'textSecondary';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatLongDay(day.date)}, ${availability}`}
      disabled={isFull}
      style={[styles.day, isSelected && styles.selected, isFull && styles.full]}
      {...touchableProps}
    >
      {isSelected && <GradientLayer />}
      <Text variant="pill" color={captionColor}>
        {toLocal(day.date).format('ddd')}
      </Text>
      <Text variant="heading" color={isSelected ? 'onGradient' : 'text'}>
        {toLocal(day.date).date()}
      </Text>
      <Text variant="pill" color={captionColor}>
        {availability}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  day: {
    alignItems: 'center',
    minWidth: DAY_MIN_WIDTH,
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  selected: {
    borderColor: colors.gradientEnd,
    backgroundColor: colors.gradientEnd,
  },
  full: { opacity: 0.5 },
}));
