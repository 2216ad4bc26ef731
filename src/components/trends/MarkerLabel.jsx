import { StyleSheet } from 'react-native';

import { MAX_PINNED_FONT_SCALE, spacing, typography } from '../../theme/tokens';
import { Text } from '../Text';

/** The label of `marker`, beside the top of its line on the side with more room. */
export function MarkerLabel({ marker, width }) {
  const isRightOfLine = marker.x < width / 2;
  const margin = isRightOfLine
    ? { marginLeft: marker.x + spacing.sm }
    : { marginRight: width - marker.x + spacing.sm };

  return (
    <Text
      variant="caption"
      color="textSecondary"
      align={isRightOfLine ? 'left' : 'right'}
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      style={[styles.label, margin]}
    >
      {marker.label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: -typography.caption.lineHeight },
});
