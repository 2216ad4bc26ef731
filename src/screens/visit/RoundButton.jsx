import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../theme/createStyleHook';
import { radius, spacing } from '../../theme/tokens';

const DIAMETER = 56;

/** A call control. `appearance` is on, off or danger; `label` names its action and `caption` is drawn below. */
export function RoundButton({
  icon,
  label,
  caption,
  appearance = 'on',
  isDisabled = false,
  onPress,
}) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        caption ? styles.captioned : styles.uncaptioned,
        isDisabled && styles.disabled,
      ]}
    >
      <View style={[styles.circle, styles[appearance]]}>
        <Icon
          name={icon}
          size={26}
          color={appearance === 'off' ? 'onCallControlOff' : 'onGradient'}
        />
      </View>
      {caption ? (
        <Text
          variant="pill"
          color="onGradient"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: { alignItems: 'center', gap: spacing.xs },
  captioned: { flex: 1 },
  uncaptioned: { width: DIAMETER + spacing.sm },
  disabled: { opacity: 0.4 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '88%',
    maxWidth: DIAMETER,
    // Yoga derives the height from the width before it applies maxWidth.
    maxHeight: DIAMETER,
    aspectRatio: 1,
    borderRadius: radius.pill,
  },
  on: { backgroundColor: colors.callControl },
  off: { backgroundColor: colors.onGradient },
  danger: { backgroundColor: colors.badge },
}));
