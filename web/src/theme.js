import { createTheme } from '@mantine/core';
import { darkTheme, lightTheme } from '@redlane/common/theme';
import { ChevronDown } from 'lucide-react';
import { createElement } from 'react';
import { buildTokenVariables } from './cssVariables';

const FONT_FAMILY = "'Inter Variable', sans-serif";
const SELECT_PROPS = {
  rightSection: createElement(ChevronDown, { size: 14 }),
  rightSectionPointerEvents: 'none',
};

/** Mantine wants ten shades, and uses shade 6 for a filled control and shade 7 for its hover. */
function buildShades(color, hoverColor) {
  return [...Array(7).fill(color), ...Array(3).fill(hoverColor)];
}

function buildDarkShades({ colors }) {
  const { text, textSecondary, textTertiary, inputBorder, border, card, page } = colors;
  return [text, textSecondary, textTertiary, textTertiary, inputBorder, border, card, card, page, page];
}

export const mantineTheme = createTheme({
  fontFamily: FONT_FAMILY,
  fontSizes: { xs: '0.75rem', sm: '0.8125rem', md: '0.875rem', lg: '1rem', xl: '1.25rem' },
  lineHeights: { xs: '1.34', sm: '1.385', md: '1.43', lg: '1.375', xl: '1.3' },
  spacing: { xs: '0.25rem', sm: '0.5rem', md: '0.75rem', lg: '1rem', xl: '1.5rem' },
  headings: {
    fontFamily: FONT_FAMILY,
    sizes: {
      h1: { fontSize: '1.25rem', lineHeight: '1.3', fontWeight: '700' },
      h2: { fontSize: '1rem', lineHeight: '1.375', fontWeight: '600' },
      h3: { fontSize: '0.875rem', lineHeight: '1.43', fontWeight: '600' },
    },
  },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  primaryColor: 'red',
  primaryShade: 6,
  colors: {
    red: buildShades(lightTheme.colors.primary, lightTheme.colors.primaryPressed),
    green: buildShades(lightTheme.colors.success, lightTheme.colors.successPressed),
    dark: buildDarkShades(darkTheme),
  },
  components: {
    Text: { defaultProps: { size: 'sm' } },
    Anchor: { defaultProps: { size: 'sm', fw: 600 } },
    Modal: { defaultProps: { centered: true, radius: 12, padding: 'xl' } },
    Select: { defaultProps: SELECT_PROPS },
    NativeSelect: { defaultProps: SELECT_PROPS },
    Switch: { defaultProps: { color: 'green' } },
    InputWrapper: { defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] } },
  },
});

/** The tokens' variables, and Mantine's own from them. */
function buildCssVariables(theme) {
  const { colors } = theme;
  return {
    ...buildTokenVariables(theme),
    '--mantine-color-body': colors.card,
    '--mantine-color-text': colors.text,
    '--mantine-color-dimmed': colors.textTertiary,
    '--mantine-color-placeholder': colors.textTertiary,
    '--mantine-color-anchor': colors.primaryText,
    '--mantine-color-error': colors.primaryText,
    '--mantine-color-default': colors.card,
    '--mantine-color-default-hover': colors.fill,
    '--mantine-color-default-color': colors.text,
    '--mantine-color-default-border': colors.inputBorder,
    '--mantine-color-red-light': colors.primaryTint,
    '--mantine-color-red-light-hover': colors.primaryTint,
    '--mantine-color-red-light-color': colors.primaryText,
  };
}

export function resolveCssVariables() {
  return { variables: {}, light: buildCssVariables(lightTheme), dark: buildCssVariables(darkTheme) };
}
