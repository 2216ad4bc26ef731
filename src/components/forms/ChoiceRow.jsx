import { createStyleHook } from '../../theme/createStyleHook';
import { radius, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useIsLargeText } from '../../theme/useIsLargeText';

const INDICATOR_ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
};

/** A large answer. `role` is "radio" or "checkbox". */
export function ChoiceRow({
  label,
  description,
  icon,
  role = 'radio',
  isSelected,
  isDisabled = false,
  onPress,
}) {
  const styles = useStyles();
  const hasIcon = !useIsLargeText() && Boolean(icon);

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.row,
        hasIcon && styles.withIcon,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      {hasIcon && (
        <IconTile icon={icon} tone={isSelected ? 'surface' : 'primary'} />
      )}
      <Stack fill>
        <Text variant="label" color={isDisabled ? 'textSecondary' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Stack>
      <Icon
        name={INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected']}
        size={24}
        color={isSelected ? 'primary' : 'inputBorder'}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  withIcon: { paddingLeft: spacing.sm },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  disabled: { backgroundColor: colors.surfaceMuted },
}));
