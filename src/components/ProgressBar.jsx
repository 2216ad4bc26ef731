import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createStyleHook } from '../theme/createStyleHook';
import { MOTION_DURATION_MS, radius } from '../theme/tokens';
import { GradientLayer } from './GradientLayer';

/** `progress` is between 0 and 1. */
export function ProgressBar({ progress, label }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: MOTION_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, animatedStyle]}>
        <GradientLayer />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
}));
