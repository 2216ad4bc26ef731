import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { radius, spacing, typography } from '../../theme/tokens';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';

const BADGE_SIZE = 20;

/** The label of a chart's only marker, beside the top of its line. */
export function InlineMarkerLabel({ marker, width }) {
  const isRightOfLine = marker.x < width / 2;
  const margin = isRightOfLine
    ? { marginLeft: marker.x + spacing.sm }
    : { marginRight: width - marker.x + spacing.sm };

  return (
    <Text
      variant="caption"
      color="textSecondary"
      align={isRightOfLine ? 'left' : 'right'}
      style={[useStyles().inlineLabel, margin]}
    >
      {marker.label}
    </Text>
  );
}

/** Numbers several markers at the top of their lines, and lists their labels below the chart. */
export function MarkerLegend({ markers }) {
  const styles = useStyles();
  // Markers of one date share a line, and so a number.
  const positions = [...new Set(markers.map(({ x }) => x))];

  return (
    <>
      {positions.map((x, index) => (
        <MarkerBadge
          key={x}
          number={index + 1}
          style={[styles.badgeOnLine, { left: x - BADGE_SIZE / 2 }]}
        />
      ))}
      <Stack gap="xs" style={styles.legend}>
        {markers.map(({ x, label }, index) => (
          <Row key={index}>
            <MarkerBadge number={positions.indexOf(x) + 1} />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </Row>
        ))}
      </Stack>
    </>
  );
}

function MarkerBadge({ number, style }) {
  return (
    <View style={[useStyles().badge, style]}>
      <Text variant="tab" color="textSecondary" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  inlineLabel: { marginBottom: -typography.caption.lineHeight },
  legend: { marginTop: spacing.md },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  badgeOnLine: { position: 'absolute', top: 0 },
}));
