import { createContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { getColors } from './colors';

export const ThemeContext = createContext(null);

/** `appearance` ('light' or 'dark') overrides the system setting. */
export function ThemeProvider({ role = 'patient', appearance, children }) {
  const systemAppearance = useColorScheme();
  const isDark = (appearance ?? systemAppearance) === 'dark';
  const theme = useMemo(
    () => ({ isDark, colors: getColors(role, isDark ? 'dark' : 'light') }),
    [role, isDark],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
