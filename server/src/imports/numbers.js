const NUMBER_PATTERNS = [
  // 12 500, 12,500, 12.500 and 12'500. Every imported number is whole, so three digits after a point are thousands.
  /^(?<whole>[+-]?[1-9]\d{0,2}(?<separator>[ ,.'’])\d{3}(?:\k<separator>\d{3})*)(?:(?!\k<separator>)[.,](?<fraction>\d+))?$/,
  // 1,25,000
  /^(?<whole>[+-]?[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(?<fraction>\d+))?$/,
  /^(?<whole>[+-]?\d+)(?:[.,](?<fraction>\d+))?(?<exponent>e[+-]?\d+)?$/i,
];

/** Returns null when `text` is no number. */
export function parseNumber(text) {
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return null;

  const { whole, fraction = '0', exponent = '' } = match.groups;
  return Number(`${whole.replace(/[^\d-]/g, '')}.${fraction}${exponent}`);
}
