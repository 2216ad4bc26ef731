import { useId } from 'react';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

const LEAF_PATH = 'M0 0C12.5 -9.9 8.6 -26.4 0 -33C-8.6 -26.4 -12.5 -9.9 0 0';
const LEAF_TRANSFORMS = [
  'translate(50 75) rotate(62)',
  'translate(50 75) rotate(-62)',
  'translate(50 58) rotate(56) scale(0.85)',
  'translate(50 58) rotate(-56) scale(0.85)',
  'translate(50 43) rotate(50) scale(0.64)',
  'translate(50 43) rotate(-50) scale(0.64)',
  'translate(50 35) scale(0.64)',
];

/** The mark in assets/logo.svg. Its colors are the same in every theme. */
export function Logo({ size }) {
  const gradientId = useId();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="1" x2="1" y2="0">
          <Stop offset="0" stopColor="#006B2C" />
          <Stop offset="1" stopColor="#01B84C" />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} rx={26} fill={`url(#${gradientId})`} />
      <G fill="#FFFFFF">
        <Rect x={48} y={34} width={4} height={51} rx={2} />
        {LEAF_TRANSFORMS.map(transform => (
          <Path key={transform} d={LEAF_PATH} transform={transform} />
        ))}
      </G>
    </Svg>
  );
}
