import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { FernFrond } from '../../components/FernFrond';
import { useTheme } from '../../theme/useTheme';

const PALETTE = {
  hair: '#2B1A14',
  skin: '#B97A56',
  skinShadow: '#A76C4B',
  wall: '#D9F2E3',
  endCall: '#F0776C',
};

/** A clinician on a video call, among ferns. It takes the height that the screen can spare. */
export function WelcomeIllustration() {
  const { colors, isDark } = useTheme();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="20 20 350 260"
        style={StyleSheet.absoluteFill}
      >
        <Circle
          cx={195}
          cy={151}
          r={128}
          fill={colors.onGradient}
          opacity={isDark ? 0.05 : 0.5}
        />
        <Circle cx={297} cy={53} r={22} fill={colors.sun} />
        <FernFrond
          color={colors.leafLight}
          transform="translate(120 269) rotate(-10) scale(-0.95 0.95)"
        />
        <FernFrond
          color={colors.leaf}
          transform="translate(268 270) rotate(14) scale(0.85)"
        />
        <FernFrond
          color={colors.gradientStart}
          transform="translate(128 273) rotate(-36) scale(-0.63 0.63)"
        />
        <FernFrond
          color={colors.gradientStart}
          transform="translate(263 275) rotate(42) scale(0.55)"
        />
        <Rect
          x={114}
          y={26}
          width={161}
          height={249}
          rx={30}
          fill={isDark ? colors.controlBorder : colors.surface}
        />
        <Rect
          x={120}
          y={32}
          width={149}
          height={237}
          rx={24}
          fill={PALETTE.wall}
        />
        <Portrait />
        <Rect
          x={149.5}
          y={230}
          width={90}
          height={28}
          rx={14}
          fill={colors.onGradient}
        />
        <Circle cx={168.5} cy={244} r={8} fill={PALETTE.wall} />
        <Circle cx={194.5} cy={244} r={8} fill={PALETTE.wall} />
        <Circle cx={220.5} cy={244} r={8} fill={PALETTE.endCall} />
      </Svg>
    </View>
  );
}

function Portrait() {
  const { colors } = useTheme();

  return (
    <G>
      <Path
        fill={PALETTE.hair}
        d="M156 120C155 92 174 78 194.5 78S234 92 233 120C237 145 236 166 207 169H182C153 166 152 145 156 120Z"
      />
      <Path
        fill={colors.gradientEnd}
        d="M120 240C124 198 146 176 194.5 176S265 198 269 240V245A24 24 0 0 1 245 269H144A24 24 0 0 1 120 245Z"
      />
      <Rect
        x={182}
        y={145}
        width={25}
        height={42}
        rx={12.5}
        fill={PALETTE.skin}
      />
      <Path fill={PALETTE.skinShadow} d="M182 154H207V164Q194.5 171 182 164Z" />
      <Path
        fill={PALETTE.skin}
        d="M164.5 120C174 110 194 110 205 99.5C213 105 220 110 224.5 118C225 142 212 159 194.5 159S165 143 164.5 120Z"
      />
      <Path
        fill="none"
        stroke={PALETTE.hair}
        strokeWidth={2}
        strokeLinecap="round"
        d="M177.5 127Q183 121.5 188.5 127M200.5 127Q206 121.5 211.5 127M185.5 140.5Q194.5 149.5 203.5 140.5"
      />
    </G>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 64, maxHeight: 320 },
});
