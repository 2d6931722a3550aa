import { typography } from '@redlane/common/theme';
import { PixelRatio, Text as NativeText } from 'react-native';
import { FONT_FAMILIES, useTheme } from '../theme/ThemeProvider';

const MAX_FONT_SCALE = 2;
/** Above this font scale, a layout drawn for the default size clips its text. */
export const LARGE_FONT_SCALE = 1.3;

/** Large text halves what a line holds, so it gets twice the lines, unless the caller limits its scaling. */
function getLineLimit({ numberOfLines, allowFontScaling = true, maxFontSizeMultiplier }) {
  const isScaled = numberOfLines && allowFontScaling && !maxFontSizeMultiplier;
  return isScaled && PixelRatio.getFontScale() > LARGE_FONT_SCALE ? 2 * numberOfLines : numberOfLines;
}

/**
 * @param {keyof typography} [props.variant]
 * @param {keyof FONT_FAMILIES} [props.weight]
 * @param {string} [props.color] A key of the theme's `colors`.
 * @param {string} [props.tone] In place of `color`: a key of the theme's `tones`.
 * @param {boolean} [props.isTabular] Gives every digit the same width, for times and counts.
 */
export function Text({ variant = 'body', weight, color = 'text', tone, isTabular, style, ...textProps }) {
  const { colors, tones } = useTheme();
  const { fontSize, lineHeight, weight: variantWeight } = typography[variant];
  const textStyle = {
    fontSize,
    lineHeight,
    fontFamily: FONT_FAMILIES[weight ?? variantWeight],
    color: tone ? tones[tone].text : colors[color],
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
  };

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyle, style]}
      {...textProps}
      numberOfLines={getLineLimit(textProps)}
    />
  );
}
