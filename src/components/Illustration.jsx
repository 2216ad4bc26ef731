import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { createStyleHook } from '../theme/createStyleHook';
import { radius, shadows } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { FernFrond } from './FernFrond';
import { Icon } from './Icon';

/** `icon` on a tile between two fronds, for empty, error and confirmation states. */
export function Illustration({ icon }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={200} height={156} style={StyleSheet.absoluteFill}>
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
      <View style={styles.tile}>
        <Icon name={icon} size={44} color="primary" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  illustration: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: 200,
    height: 156,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 100,
    marginBottom: 6,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
