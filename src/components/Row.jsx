import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';

/** A row. `gap` is a key of `spacing`. */
export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        wrap && styles.wrap,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
