import { View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { radius, shadows, spacing } from '../theme/tokens';
import { GradientLayer } from './GradientLayer';

/** The gradient card at the top of a screen. Text on it uses the color `onGradient`. */
export function Hero({ children }) {
  const styles = useStyles();

  return (
    <View style={styles.shadow}>
      <View style={styles.hero}>
        <GradientLayer />
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.bottomCircle]} />
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  shadow: { borderRadius: radius.hero, boxShadow: shadows.raised },
  hero: {
    gap: spacing.md,
    padding: 18,
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
  circle: { position: 'absolute', borderRadius: radius.pill },
  topCircle: {
    top: -70,
    right: -50,
    width: 180,
    height: 180,
    backgroundColor: colors.accent,
    opacity: 0.3,
  },
  bottomCircle: {
    bottom: -50,
    left: -40,
    width: 130,
    height: 130,
    backgroundColor: colors.onGradientOverlay,
  },
}));
