import { useComputedColorScheme } from '@mantine/core';
import { darkTheme, lightTheme } from '@redlane/common/theme';

/** The canvas cannot read CSS variables, so it takes its colours from the tokens. */
export function useMapTheme() {
  const colorScheme = useComputedColorScheme('light', { getInitialValueInEffect: false });
  return colorScheme === 'dark' ? darkTheme : lightTheme;
}
