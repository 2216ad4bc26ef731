import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { createStyleHook } from '../theme/createStyleHook';
import { radius, shadows } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { FernFrond } from './FernFrond';
import { Icon } from './Icon';
import { useIsShortScreen } from '../theme/useIsShortScreen';

const WIDTH = 200;
const HEIGHT = 156;
// Keeps the action under an illustration in view.
const SHORT_SCREEN_SCALE = 0.65;

/** `icon` on a tile between two fronds, for empty, error and confirmation states. */
export function Illustration({ icon }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const scale = useIsShortScreen() ? SHORT_SCREEN_SCALE : 1;
  const size = { width: WIDTH * scale, height: HEIGHT * scale };

  return (
    <View aria-hidden style={[styles.illustration, size]}>
      <Svg
        {...size}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={100} cy={78} r={76} fill={colors.primaryContainer} />
        <Circle cx={156} cy={20} r={11} fill={colors.sun} />
        <FernFrond
          color={colors.leafLight}
          transform="translate(68 146) rotate(-18) scale(-0.56 0.56)"
        />
        <FernFrond
          color={colors.leaf}
          transform="translate(132 146) rotate(21) scale(0.48)"
        />
      </Svg>
      <View style={[styles.tile, { borderRadius: radius.card * scale }]}>
        <Icon name={icon} size={44 * scale} color="primary" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  illustration: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '44%',
    height: '64%',
    marginBottom: 6,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
