import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

/**
 * Emulates the phone's text size setting, which react-native-web lacks, and returns
 * `setFontScale(scale)`. Every Text and TextInput multiplies its font size and line height
 * by the scale, within `allowFontScaling` and `maxFontSizeMultiplier` as on a phone, and
 * `useWindowDimensions().fontScale` reports it. Call this before the first render.
 */
export function emulateFontScale() {
  let fontScale = 1;

  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, getScaledStyle(props)] }, ref);
  }
  // This is the first listener, so the app's listeners receive the edited object.
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });

  return function setFontScale(scale) {
    if (scale !== fontScale) {
      fontScale = scale;
      document.documentElement.style.setProperty('--font-scale', scale);
      window.visualViewport.dispatchEvent(new Event('resize'));
    }
  };
}

function getScaledStyle({ style, allowFontScaling, maxFontSizeMultiplier }) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  if (allowFontScaling === false || !fontSize) {
    return null;
  }
  const multiplier = `min(var(--font-scale, 1), ${maxFontSizeMultiplier ?? 'infinity'})`;
  return {
    fontSize: `calc(${fontSize}px * ${multiplier})`,
    lineHeight: lineHeight && `calc(${lineHeight}px * ${multiplier})`,
  };
}
