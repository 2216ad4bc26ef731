import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';

/** A column. `gap` is a key of `spacing`; `fill` takes the parent's remaining space. */
export function Stack({ gap, align, fill, style, ...viewProps }) {
  return (
    <View
      style={[
        { gap: spacing[gap], alignItems: align },
        fill && styles.fill,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
