import { View } from 'react-native';

import { GradientLayer } from '../../components/GradientLayer';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../theme/createStyleHook';
import { radius, spacing } from '../../theme/tokens';

/** `variant`: own, received or failed. */
export function Bubble({ body, variant }) {
  const styles = useStyles();
  const isOwn = variant === 'own';

  return (
    <View style={[styles.bubble, styles[variant]]}>
      {isOwn && <GradientLayer />}
      <Text selectable color={isOwn ? 'onGradient' : 'text'}>
        {body}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bubble: {
    flexShrink: 1,
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  own: { borderBottomRightRadius: spacing.xs },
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
