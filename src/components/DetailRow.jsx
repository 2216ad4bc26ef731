import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';

/** A label on the left and its value on the right. */
export function DetailRow({ label, value, valueColor }) {
  return (
    <Row accessible gap="lg" align="flex-start" justify="space-between">
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="captionBold" color={valueColor} align="right">
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0, maxWidth: '55%' },
});
