import { useMediaQuery } from '@mantine/hooks';
import { darkTheme, lightTheme } from '@redlane/common/theme';
import { useLayoutEffect } from 'react';
import { buildTokenVariables } from '../cssVariables';

/** Sets the CSS variables of the system's theme on the document, and returns that theme. */
export function useSystemTheme() {
  const isDark = useMediaQuery('(prefers-color-scheme: dark)', false, { getInitialValueInEffect: false });
  const theme = isDark ? darkTheme : lightTheme;

  useLayoutEffect(() => {
    for (const [name, value] of Object.entries(buildTokenVariables(theme))) {
      document.documentElement.style.setProperty(name, value);
    }
  }, [theme]);

  return theme;
}
