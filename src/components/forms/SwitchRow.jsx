import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createStyleHook } from '../../theme/createStyleHook';
import { MOTION_DURATION_MS, radius } from '../../theme/tokens';
import { ListRow } from '../ListRow';

const THUMB_TRAVEL = 20;

/** A ListRow that is one switch, so the whole row is its touch target. */
export function SwitchRow({ isOn, isDisabled = false, onChange, ...rowProps }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      accessory={
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            isDisabled && styles.disabled,
          ]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    width: 48,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  trackOn: { backgroundColor: colors.gradientEnd },
  disabled: { opacity: 0.45 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.onGradient,
  },
}));
