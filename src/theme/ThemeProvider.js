import { darkTheme, lightTheme } from '@redlane/common/theme';
import { createContext, useContext, useEffect } from 'react';
import { Appearance, StyleSheet, useColorScheme } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ appearance, children }) {
  const systemAppearance = useColorScheme();
  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark';

  // Native dialogs, date pickers and Android's navigation bar do not read the theme.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  return <ThemeContext value={isDark ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme and returns the hook that picks the current one. */
export function createStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
