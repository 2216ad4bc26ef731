import { useTranslation } from 'react-i18next';
import Svg, {
  Circle,
  G,
  Line,
  Polygon,
  Polyline,
  Text as SvgText,
} from 'react-native-svg';

import { useTimeFormat } from '../../hooks/useTimeFormat';
import { fonts, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import {
  CHART_HEIGHT,
  computeChartLayout,
  PLOT_BOTTOM,
  PLOT_TOP,
} from './chartLayout';
import { MarkerLabel } from './MarkerLabel';

const AXIS_FONT_SIZE = 12;
const AXIS_CHARACTER_WIDTH = 7;
const MAX_DOT_COUNT = 12;
const UNSELECTED_OPACITY = 0.5;

/** The drawing of a TrendChart. Each marker is a dashed line; the one at `markerIndex` has a label. */
export function TrendPlot({ series, markers, markerIndex, width }) {
  const { colors } = useTheme();
  const tickLength = Math.max(...series.ticks.map(({ label }) => label.length));
  const left = tickLength * AXIS_CHARACTER_WIDTH + spacing.sm;
  const layout = computeChartLayout({ series, markers, left, right: width });

  return (
    <>
      {markers.length > 0 && (
        <MarkerLabel marker={layout.markers[markerIndex]} width={width} />
      )}
      <Svg width={width} height={CHART_HEIGHT}>
        <Area points={layout.points} />
        {layout.ticks.map(({ label, y }) => (
          <G key={label}>
            <Line x1={left} x2={width} y1={y} y2={y} stroke={colors.border} />
            <AxisLabel x={0} y={y + AXIS_FONT_SIZE / 3} label={label} />
          </G>
        ))}
        {layout.markers.map(({ x }, index) => (
          <Line
            key={index}
            x1={x}
            x2={x}
            y1={index === markerIndex ? spacing.xs : PLOT_TOP}
            y2={PLOT_BOTTOM}
            stroke={colors.textSecondary}
            strokeOpacity={index === markerIndex ? 1 : UNSELECTED_OPACITY}
            strokeDasharray="3 3"
          />
        ))}
        <Curve points={layout.points} />
        {layout.dateLabels.map(({ date, x }) => (
          <DateLabel key={date} x={x} date={date} />
        ))}
      </Svg>
    </>
  );
}

function Area({ points }) {
  const { colors } = useTheme();
  const outline = [
    { x: points[0].x, y: PLOT_BOTTOM },
    ...points,
    { x: points.at(-1).x, y: PLOT_BOTTOM },
  ];
  return (
    <Polygon points={formatPoints(outline)} fill={colors.primaryContainer} />
  );
}

function Curve({ points }) {
  const { colors } = useTheme();
  const dots = points.length > MAX_DOT_COUNT ? points.slice(-1) : points;

  return (
    <G
      stroke={colors.primary}
      strokeWidth={2.5}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      <Polyline points={formatPoints(points)} fill="none" />
      {dots.map(({ date, x, y }) => (
        <Circle key={date} cx={x} cy={y} r={4} fill={colors.surface} />
      ))}
    </G>
  );
}

function DateLabel({ x, date }) {
  const { t } = useTranslation();
  const { toLocal } = useTimeFormat();
  const label = toLocal(date).format(t('time:patterns.shortDate'));
  return (
    <AxisLabel
      x={x}
      y={CHART_HEIGHT - spacing.xs}
      textAnchor="middle"
      label={label}
    />
  );
}

function AxisLabel({ label, ...position }) {
  const { colors } = useTheme();
  return (
    <SvgText
      fill={colors.textSecondary}
      fontFamily={fonts.medium}
      fontSize={AXIS_FONT_SIZE}
      {...position}
    >
      {label}
    </SvgText>
  );
}

function formatPoints(points) {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}
