import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { MAX_PINNED_FONT_SCALE, radius, sizes, spacing } from '../theme/tokens';
import { GradientLayer } from './GradientLayer';
import { Text } from './Text';
import { Touchable } from './Touchable';

// With less room than this for each segment, the segments are sized by their labels.
const MIN_EQUAL_SEGMENT_WIDTH = 125;

/** `options` is `[{ value, label, badgeCount? }]`. A count above 0 shows a dot. */
export function SegmentedControl({ options, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const segmentSize =
    width / fontScale / options.length >= MIN_EQUAL_SEGMENT_WIDTH
      ? { flexBasis: 0 }
      : { minWidth: `${75 / options.length}%` };

  return (
    <View role="tablist" style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        const hasBadge = option.badgeCount > 0;
        return (
          <Touchable
            key={option.value}
            // The tab role maps to no iOS trait.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-label={
              hasBadge
                ? t('labelWithCount', {
                    label: option.label,
                    count: option.badgeCount,
                  })
                : option.label
            }
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, segmentSize]}
          >
            {isSelected && (
              <View style={styles.selection}>
                <GradientLayer />
              </View>
            )}
            <Text
              variant="action"
              color={isSelected ? 'onGradient' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
              {option.label}
            </Text>
            {hasBadge && (
              <View style={[styles.dot, isSelected && styles.selectedDot]} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.info,
  },
  selectedDot: { backgroundColor: colors.onGradient },
  selection: {
    position: 'absolute',
    inset: 3,
    borderRadius: 10,
    overflow: 'hidden',
  },
}));
