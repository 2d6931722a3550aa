import { darkTheme, lightTheme } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_AND_BACKGROUND_COLORS = [
  ['text', 'page'],
  ['textSecondary', 'page'],
  ['textSecondary', 'fillPressed'],
  ['textTertiary', 'card'],
  ['primaryText', 'card'],
  ['primaryText', 'primaryTint'],
  ['onSolid', 'header'],
  ['onSolid', 'primary'],
  ['onSolid', 'success'],
  ['onSolidSecondary', 'slate'],
];

/** As WCAG 2 defines it. */
function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors, tones }) => {
  it.each(TEXT_AND_BACKGROUND_COLORS)('keeps %s readable on %s', (textColor, backgroundColor) => {
    expect(getContrastRatio(colors[textColor], colors[backgroundColor])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  it.each(Object.keys(tones))('keeps the %s badge readable', (tone) => {
    expect(getContrastRatio(tones[tone].text, tones[tone].fill)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
