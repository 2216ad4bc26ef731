import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

/** Two soft glows of the role's accent color, behind the sign-in and lock screens. */
export function MeshBackground() {
  const { colors, isDark } = useTheme();
  const gradientId = useId();
  const fill = `url(#${gradientId})`;

  return (
    <View aria-hidden style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop
              offset="0"
              stopColor={colors.accent}
              stopOpacity={isDark ? 0.14 : 0.2}
            />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={0} cy={18} rx={125} ry={55} fill={fill} />
        <Ellipse cx={100} cy={95} rx={135} ry={70} fill={fill} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
