import { useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { typography } from '../theme/tokens';
import { Icon } from './Icon';
import { MaxFontScaleContext } from './Text';

const MAX_ICON_SCALE = 1.5;

/** An icon that grows with the text beside it, in a box as tall as one line of `textVariant`. */
export function InlineIcon({ textVariant, size, ...iconProps }) {
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    useContext(MaxFontScaleContext),
  );
  const minHeight = typography[textVariant].lineHeight * fontScale;

  return (
    <View style={[styles.line, { minHeight }]}>
      <Icon size={size * Math.min(fontScale, MAX_ICON_SCALE)} {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
});
