import { radius, sizes, spacing, typography } from '../../src/theme/tokens';
import { useTheme } from '../../src/theme/useTheme';

export function DateTimePicker({ mode, value, label, onChange }) {
  const { colors } = useTheme();

  return (
    <input
      autoFocus
      aria-label={label}
      type={mode}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        ...INPUT_STYLE,
        color: colors.text,
        backgroundColor: colors.surfaceMuted,
      }}
    />
  );
}

const INPUT_STYLE = {
  ...typography.input,
  height: sizes.button,
  paddingInline: spacing.lg,
  border: 'none',
  borderRadius: radius.input,
  colorScheme: 'light dark',
};
