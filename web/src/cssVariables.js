function convertToKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`).replace('_', '-');
}

function prefixVariables(prefix, values) {
  return Object.entries(values).map(([name, value]) => [`--${prefix}-${convertToKebabCase(name)}`, value]);
}

/** A theme's tokens as `--color-text-secondary`, `--marker-in-use`, `--tone-warning-fill` and so on. */
export function buildTokenVariables({ colors, markerColors, tones, shadow }) {
  return Object.fromEntries([
    ...prefixVariables('color', colors),
    ...prefixVariables('marker', markerColors),
    ...Object.entries(tones).flatMap(([tone, toneColors]) => prefixVariables(`tone-${tone}`, toneColors)),
    ['--shadow-floating', shadow],
  ]);
}
