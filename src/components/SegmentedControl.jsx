import { View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { radius, sizes, spacing } from '../theme/tokens';
import { GradientLayer } from './GradientLayer';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` is `[{ value, label }]`. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth: `${90 / options.length}%` }]}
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
            >
              {option.label}
            </Text>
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
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  selection: {
    position: 'absolute',
    inset: 3,
    borderRadius: 10,
    overflow: 'hidden',
  },
}));
