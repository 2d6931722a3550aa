import { InvalidFieldError } from '../errors/ApiError.js';
import { getCellText, isBlankCell } from './cellText.js';
import { inferDateOrder } from './dates.js';
import { DATE_TYPE } from './fieldTypes.js';

const PLACEHOLDER_PATTERN = /^(?:[-–—]+|#?n\/a|null|none|aucune?)$/i;
const MAX_QUOTED_LENGTH = 100;

/** Shortens a cell's text for a response. */
export function truncateText(text) {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH).toWellFormed()}…` : text;
}

function describeIssue({ type, schema }, { code, origin, maximum }) {
  if (origin === 'string' && code === 'too_big') return { code: 'too_long', details: { max: maximum } };
  if (code !== 'too_big' && code !== 'too_small') return { code: type.invalidCode };
  return { code: 'out_of_range', details: { min: schema.minValue, max: schema.maxValue } };
}

/** @returns {import('./fieldTypes.js').CellResult} The value is undefined for an empty cell. */
function parseCell(field, cell, dateOrder) {
  const text = getCellText(cell);
  if (text === '' || (!field.type.isFreeText && PLACEHOLDER_PATTERN.test(text))) return { value: undefined };

  const result = field.type.parseText(field.type.keepsCharacters ? text : text.normalize('NFKC'), {
    cell,
    dateOrder,
  });
  if (result.code) return result;
  const { success, data, error } = field.schema.safeParse(result.value);
  return success ? { value: data } : describeIssue(field, error.issues[0]);
}

/** Reads each text of `defaultTexts`, by field name, as it would read a cell. */
export function parseDefaults(fields, defaultTexts, dateOrder) {
  const entries = fields.map((field) => {
    const text = defaultTexts[field.name];
    const { value, code } = parseCell(field, text, dateOrder);
    if (code) throw new InvalidFieldError(`default.${field.name}`, 'invalid', `${code}, received "${text}"`);
    return [field.name, value];
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

function parseRow({ number, cells }, columns, headerCount) {
  const row = { number, values: {}, errors: [] };
  // An unquoted delimiter, as in 12,500, shifts the later values into other columns, where they may look valid.
  const extraCell = cells.slice(headerCount).find((cell) => !isBlankCell(cell));
  if (extraCell) {
    return {
      ...row,
      errors: [{ field: null, code: 'extra_cells', value: truncateText(getCellText(extraCell)) }],
    };
  }

  for (const { field, columnIndex, dateOrder } of columns) {
    const { value, ...error } = parseCell(field, cells[columnIndex], dateOrder);
    if (error.code) {
      row.errors.push({ ...error, field: field.name, value: truncateText(getCellText(cells[columnIndex])) });
    } else if (value !== undefined) {
      row.values[field.name] = value;
    }
  }
  return row;
}

/**
 * Returns `{ number, values, errors }` for each row. `values` holds only the cells that are filled and valid.
 *
 * @param {{ field: object, columnIndex: number }[]} columns
 * @param {string} [dateOrder] Without it, each date column must prove its own order.
 */
export function parseRows({ headers, rows }, columns, dateOrder) {
  function findDateOrder({ field, columnIndex }) {
    if (field.type !== DATE_TYPE) return null;
    return dateOrder ?? inferDateOrder(rows.map(({ cells }) => getCellText(cells[columnIndex])));
  }

  const orderedColumns = columns.map((column) => ({ ...column, dateOrder: findDateOrder(column) }));
  return rows.map((row) => parseRow(row, orderedColumns, headers.length));
}
