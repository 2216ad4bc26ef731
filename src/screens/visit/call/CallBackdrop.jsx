import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { FernFrond } from '../../../components/FernFrond';
import { useTheme } from '../../../theme/useTheme';

/** Fills the call screen while there is no remote video. */
export function CallBackdrop() {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 844"
        preserveAspectRatio="xMidYMax slice"
      >
        <VerticalFade color={colors.primaryContainer} opacities={[0.2, 1]} />
        <G opacity={0.07}>
          <FernFrond
            color={colors.primary}
            transform="translate(-10 860) scale(2)"
          />
          <FernFrond
            color={colors.primary}
            transform="translate(400 880) scale(-1.5 1.5)"
          />
        </G>
      </Svg>
    </View>
  );
}

/** Keeps the header readable over bright video. */
export function HeaderShade() {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.shade}>
      <Svg width="100%" height="100%">
        <VerticalFade
          color={colors.background}
          opacities={[0.88, 0.8, 0.52, 0.14, 0]}
        />
      </Svg>
    </View>
  );
}

/** `opacities` are evenly spaced from top to bottom. */
function VerticalFade({ color, opacities }) {
  const gradientId = useId();

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {opacities.map((opacity, index) => (
            <Stop
              key={index}
              offset={index / (opacities.length - 1)}
              stopColor={color}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0 },
  shade: { position: 'absolute', top: 0, left: 0, right: 0, height: '32%' },
});
