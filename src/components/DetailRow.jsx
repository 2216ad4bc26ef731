import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { useIsLargeText } from '../theme/useIsLargeText';
import { Text } from './Text';

/** A label with its value on the right or, when text is large, below. */
export function DetailRow({ label, value, valueColor }) {
  const isInline = !useIsLargeText();

  return (
    <View accessible style={isInline && styles.row}>
      <Text
        variant="caption"
        color="textSecondary"
        style={isInline && styles.label}
      >
        {label}
      </Text>
      <Text
        variant="captionBold"
        color={valueColor}
        align={isInline ? 'right' : 'left'}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  label: { flexShrink: 0, maxWidth: '55%' },
});
