import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Whether text is so large that a layout should stack its columns and drop decoration. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
