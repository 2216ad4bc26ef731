import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 600;

/** Whether few lines of text fit the screen, because the phone is small or the text large. */
export function useIsShortScreen() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
