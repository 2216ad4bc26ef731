import { createStyleHook } from '../../theme/createStyleHook';
import { radius, sizes, spacing } from '../../theme/tokens';
import { GradientLayer } from '../GradientLayer';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A compact radio button, such as a time. */
export function ChoiceChip({
  label,
  isSelected,
  onPress,
  style,
  ...touchableProps
}) {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {isSelected && <GradientLayer />}
      <Text
        variant="action"
        color={isSelected ? 'onGradient' : 'text'}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  chip: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  selected: {
    borderColor: colors.gradientEnd,
    backgroundColor: colors.gradientEnd,
  },
}));
