const INVISIBLE_CHARACTER_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
// Other systems write ="00123" to keep the leading zeros.
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

/** Removes the differences that a reader does not see. */
export function cleanText(text) {
  return text.normalize().replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim();
}

/** @param {string | number | boolean | Date | null | undefined} cell */
export function getCellText(cell) {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#DATE';
  return cleanText(String(cell ?? '')).replace(TEXT_FORMULA_PATTERN, '$1');
}

export function isBlankCell(cell) {
  return cell === null || cell === undefined || cell === '' || getCellText(cell) === '';
}

/** Keeps the letters and digits, in lower case and without accents. */
export function normalizeLabel(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
