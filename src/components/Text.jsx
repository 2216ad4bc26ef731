import { createContext, useContext } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import {
  MAX_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
  typography,
} from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** `variant` is a key of `typography`, and `color` the name of a color token. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const isTitle = variant === 'title' || variant === 'display';

  return (
    <NativeText
      maxFontSizeMultiplier={
        isTitle ? Math.min(maxFontScale, MAX_TITLE_FONT_SCALE) : maxFontScale
      }
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
});
