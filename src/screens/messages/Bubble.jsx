import { View } from 'react-native';

import { GradientLayer } from '../../components/GradientLayer';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../theme/createStyleHook';
import { radius, spacing } from '../../theme/tokens';

export const MAX_BUBBLE_WIDTH = '82%';
// Android draws an Svg into a bitmap of its full size, and crashes on a very large one.
const MAX_GRADIENT_BODY_LENGTH = 400;

/** `variant`: own, received or failed. */
export function Bubble({ body, variant }) {
  const styles = useStyles();
  const isOwn = variant === 'own';

  return (
    <View style={[styles.bubble, styles[variant]]}>
      {isOwn && body.length <= MAX_GRADIENT_BODY_LENGTH && <GradientLayer />}
      <Text selectable color={isOwn ? 'onGradient' : 'text'}>
        {body}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bubble: {
    flexShrink: 1,
    maxWidth: MAX_BUBBLE_WIDTH,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  own: {
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.gradientEnd,
  },
  received: {
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  failed: {
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.dangerContainer,
  },
}));
