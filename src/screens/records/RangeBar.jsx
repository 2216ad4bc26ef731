import { View } from 'react-native';

import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { createStyleHook } from '../../theme/createStyleHook';
import { radius, shadows } from '../../theme/tokens';
import { getRangeLayout } from './getRangeLayout';

const MARKER_SIZE = 22;

/** Draws nothing unless the result is numeric. The text around it says the same in words. */
export function RangeBar({ labResult }) {
  const styles = useStyles();
  const layout = getRangeLayout(labResult);
  if (!layout) {
    return null;
  }

  const { low, high, start, end, marker } = layout;
  return (
    <View aria-hidden testID="range-bar">
      <View style={styles.track}>
        {low !== null && <View style={[styles.segment, { flex: start }]} />}
        <View style={[styles.segment, styles.usual, { flex: end - start }]} />
        {high !== null && <View style={[styles.segment, { flex: 1 - end }]} />}
        <View
          style={[
            styles.marker,
            labResult.flag === 'normal' && styles.normalMarker,
            { left: `${marker * 100}%` },
          ]}
        />
      </View>
      {/* The limits lie at one and three quarters, the centers of the two halves. */}
      <Row>
        {[low, high].map((limit, index) => (
          <Text
            key={index}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.limit}
          >
            {limit}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    height: MARKER_SIZE + 2,
  },
  segment: {
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.sun,
  },
  usual: { backgroundColor: colors.leafLight },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.warning,
    boxShadow: shadows.raised,
  },
  normalMarker: { backgroundColor: colors.success },
  limit: { flex: 1 },
}));
