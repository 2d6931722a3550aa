import { LIMITS } from '../schemas/limits.js';
import { getCellText, isBlankCell, normalizeLabel } from './cellText.js';

/** @typedef {{ number: number, cells: unknown[] }} Row `number` is the one that a spreadsheet program shows. */

/** The header is among this many first rows that are not blank. */
export const HEADER_SEARCH_ROW_COUNT = 20;

// A note such as "(km)" or "(optional)". One that names miles is part of the header, which then matches no field.
const HEADER_NOTE_PATTERN = /[([](?!mi(?:les?)?[)\]])[^()[\]]*[)\]]/gi;

function normalizeHeader(text) {
  return normalizeLabel(text.slice(0, LIMITS.maxNameLength).replace(HEADER_NOTE_PATTERN, ''));
}

/** The index of each field's column by field name. A field that no header names is left out. */
export function matchColumns(fields, headerCells) {
  const headers = headerCells.map((cell) => normalizeHeader(getCellText(cell)));
  const entries = fields.map(({ name, header = {}, synonyms }) => {
    const labels = [name, ...Object.values(header), ...synonyms].map(normalizeHeader);
    return [name, headers.indexOf(labels.find((label) => headers.includes(label)))];
  });
  return Object.fromEntries(entries.filter(([, columnIndex]) => columnIndex !== -1));
}

function scoreHeader(fields, { cells }) {
  const matchedNames = Object.keys(matchColumns(fields, cells));
  // A single match other than the key may be a value, such as the profile "Driver".
  const isRecognized = matchedNames.length > 1 || matchedNames.includes(fields[0].name);
  return {
    matchCount: isRecognized ? matchedNames.length : 0,
    cellCount: cells.filter((cell) => !isBlankCell(cell)).length,
  };
}

/**
 * Finds the row that names the most fields, or else the first of the widest rows.
 *
 * @param {{ rows: Row[] }[]} tables The sheets of a workbook, or one text split by each delimiter.
 * @returns {{ table: object, headerIndex: number } | undefined}
 */
export function findHeader(fields, tables) {
  const candidates = tables.flatMap((table) =>
    table.rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map((row, headerIndex) => ({ table, headerIndex, ...scoreHeader(fields, row) })),
  );
  return candidates.sort(
    (first, second) => second.matchCount - first.matchCount || second.cellCount - first.cellCount,
  )[0];
}
