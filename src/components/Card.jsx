import { View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { radius, shadows, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

/** With `onPress` the whole card is one button, so it must contain no other control. */
export function Card({ onPress, style, ...viewProps }) {
  const styles = useStyles();

  if (onPress) {
    return (
      <Touchable
        onPress={() => onPress()}
        style={[styles.card, style]}
        {...viewProps}
      />
    );
  }
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStyleHook(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
