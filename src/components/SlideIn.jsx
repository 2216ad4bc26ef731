import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../theme/tokens';

/** Slides in from `offsetY` on mount. Reanimated skips the motion under Reduce Motion. */
export function SlideIn({ offsetY, style, ...viewProps }) {
  const translateY = useSharedValue(offsetY);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translateY.get() }],
  }));

  useEffect(() => {
    translateY.set(withTiming(0, { duration: MOTION_DURATION_MS }));
  }, [translateY]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
