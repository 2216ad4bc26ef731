import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { createStyleHook } from '../../../theme/createStyleHook';
import { MOTION_DURATION_MS, radius, shadows } from '../../../theme/tokens';

const HEIGHT_TO_WIDTH_RATIO = 1.38;

/** A tile that starts at its parent's top right, can be dragged within it, and settles at the nearer side. */
export function FloatingTile({ width, areaStyle, children }) {
  const styles = useStyles();
  const height = Math.round(width * HEIGHT_TO_WIDTH_RATIO);
  const maxTravel = useSharedValue({ x: 0, y: 0 });
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function updateMaxTravel({ nativeEvent: { layout } }) {
    const y = Math.max(0, layout.height - height);
    maxTravel.set({ x: layout.width - width, y });
    offsetY.set(offset => Math.min(offset, y));
  }

  const panGesture = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clamp(offsetX.get() + changeX, -maxTravel.get().x, 0));
      offsetY.set(clamp(offsetY.get() + changeY, 0, maxTravel.get().y));
    },
    onDeactivate: () => {
      'worklet';
      const leftOffset = -maxTravel.get().x;
      offsetX.set(
        withTiming(offsetX.get() < leftOffset / 2 ? leftOffset : 0, {
          duration: MOTION_DURATION_MS,
        }),
      );
    },
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));

  return (
    <View onLayout={updateMaxTravel} style={[styles.area, areaStyle]}>
      <GestureDetector gesture={panGesture}>
        <Animated.View style={[styles.tile, { width, height }, positionStyle]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  area: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  tile: {
    borderWidth: 1,
    borderColor: colors.onGradientBorder,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.callSurface,
    boxShadow: shadows.raised,
  },
}));
