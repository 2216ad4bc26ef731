import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useIsOffline } from '../hooks/useIsOffline';
import { createStyleHook } from '../theme/createStyleHook';
import { radius, sizes, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { GradientLayer } from './GradientLayer';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from '../theme/useIsLargeText';

const LABEL_COLORS = {
  primary: 'onGradient',
  outline: 'primary',
  tonal: 'primary',
  danger: 'danger',
  text: 'primary',
  onHero: 'gradientStart',
  disabled: 'textSecondary',
  disabledText: 'textSecondary',
  disabledOnHero: 'onGradient',
};
const DISABLED_VARIANTS = { text: 'disabledText', onHero: 'disabledOnHero' };

/**
 * `variant`: primary, outline, tonal, danger, text or onHero.
 * `requiresConnection` disables the button while offline; set it on every write.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading = false,
  isDisabled = false,
  requiresConnection = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isBlockedOffline = useIsOffline() && requiresConnection;
  const isUnavailable = isDisabled || isBlockedOffline;
  const appearance = isUnavailable
    ? (DISABLED_VARIANTS[variant] ?? 'disabled')
    : variant;
  const labelColor = LABEL_COLORS[appearance];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={isBlockedOffline ? t('offline.title') : undefined}
      disabled={isUnavailable || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[appearance],
        style,
      ]}
      {...touchableProps}
    >
      {appearance === 'primary' && <GradientLayer />}
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      )}
      {icon && !isLoading && !isLargeText && (
        <Icon name={icon} size={20} color={labelColor} />
      )}
      <Text
        variant={isCompact ? 'action' : 'button'}
        color={labelColor}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    overflow: 'hidden',
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  outline: {
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  tonal: { backgroundColor: colors.primaryContainer },
  danger: { backgroundColor: colors.dangerContainer },
  onHero: { backgroundColor: colors.onGradient },
  disabled: { backgroundColor: colors.surfaceMuted },
  disabledOnHero: { backgroundColor: colors.onGradientShade, opacity: 0.8 },
}));
