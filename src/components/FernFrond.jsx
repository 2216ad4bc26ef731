import { G, Path } from 'react-native-svg';

const LEAF_PATH = 'M0 0C30 -30 20 -80 0 -100C-20 -80 -30 -30 0 0';
const LEAF_SPREADS = [-58, 58];
const LEAF_PAIRS = [
  { x: 2, y: -42.7, angle: 5.4, length: 59 },
  { x: 4.1, y: -61.3, angle: 7.7, length: 53.4 },
  { x: 7, y: -80, angle: 10.0, length: 47.8 },
  { x: 10.7, y: -98.7, angle: 12.2, length: 42.2 },
  { x: 15.1, y: -117.3, angle: 14.5, length: 36.6 },
  { x: 20.3, y: -136, angle: 16.7, length: 31 },
  { x: 26.3, y: -154.7, angle: 18.8, length: 25.4 },
  { x: 33, y: -173.3, angle: 20.9, length: 19.8 },
  { x: 40.6, y: -192, angle: 22.9, length: 14.2 },
];

/** The illustration motif, for use inside an Svg: 200 units tall, with its base at the origin. */
export function FernFrond({ color, transform }) {
  return (
    <G fill={color} transform={transform}>
      <Path
        d="M0 0Q0 -100 44 -200"
        fill="none"
        stroke={color}
        strokeWidth={3}
        strokeLinecap="round"
      />
      {LEAF_PAIRS.flatMap(({ x, y, angle, length }) =>
        LEAF_SPREADS.map(spread => (
          <Path
            key={`${y}:${spread}`}
            d={LEAF_PATH}
            transform={`translate(${x} ${y}) rotate(${angle + spread}) scale(${length / 100})`}
          />
        )),
      )}
    </G>
  );
}
