import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';

import { useTheme } from './useTheme';

/** Returns a hook for the StyleSheet that `buildStyles(colors)` describes. */
export function createStyleHook(buildStyles) {
  const getStyleSheet = weakMapMemoize(colors =>
    StyleSheet.create(buildStyles(colors)),
  );

  return function useStyles() {
    return getStyleSheet(useTheme().colors);
  };
}
