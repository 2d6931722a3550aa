import { CsvError, parse } from 'csv-parse/sync';
import { ApiError } from '../errors/ApiError.js';
import { LIMITS } from '../schemas/limits.js';
import { removeFormulaGuard } from '../spreadsheets/formulaGuard.js';
import { isBlankCell } from './cellText.js';
import { formatColumnLetter } from './columnLetters.js';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './headers.js';
import { assertCellInRange, assertRowCount, MAX_SHEET_ROW_COUNT } from './sizeLimits.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LINE_BREAKS = ['\r\n', '\n', '\r'];
// Excel obeys this line and hides it, so it has no row number.
const DELIMITER_LINE_PATTERN = /^"?sep=([^\r\n])"?[,;\t]*(?:\r\n|\n|\r)/i;
const HEAD_LENGTH = 100_000;
// csv-parse builds an Error for each row that is not as wide as the first, blank or not, which is slow.
const MAX_UNEVEN_ROW_COUNT = 3 * MAX_SHEET_ROW_COUNT;

function decodeText(content) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new ApiError(
      'import_not_utf8',
      'Expected UTF-8 text or XLSX. Save the file as "CSV UTF-8" or as XLSX',
    );
  }
}

function splitRows(text, delimiter, options) {
  return parse(text, {
    delimiter,
    record_delimiter: LINE_BREAKS,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    ltrim: true,
    ...options,
  });
}

function selectDelimiter(text, fields) {
  const tables = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: splitRows(text.slice(0, HEAD_LENGTH), delimiter, {
      skip_records_with_error: true,
      skip_records_with_empty_values: true,
      to: HEADER_SEARCH_ROW_COUNT,
    }).map((cells) => ({ cells })),
  }));
  return findHeader(fields, tables)?.table.delimiter ?? DELIMITERS[0];
}

/** Leaves out the blank rows. A quoted cell of several lines is still one row. */
function readRows(text, delimiter) {
  const rows = [];
  let lastRowNumber = 0;

  function addRow(cells, { records, empty_lines: emptyLineCount, invalid_field_length: unevenRowCount }) {
    assertRowCount(unevenRowCount, MAX_UNEVEN_ROW_COUNT);
    lastRowNumber = records + emptyLineCount;
    const columnCount = cells.findLastIndex((cell) => !isBlankCell(cell)) + 1;
    if (columnCount === 0) return;

    const lastCellAddress = `${formatColumnLetter(columnCount - 1)}${lastRowNumber}`;
    assertCellInRange(lastCellAddress, { columnCount, cellCount: columnCount * (rows.length + 1) });
    assertRowCount(rows.length + 1, MAX_SHEET_ROW_COUNT);
    rows.push({
      number: lastRowNumber,
      cells: cells.slice(0, LIMITS.maxImportColumns).map(removeFormulaGuard),
    });
  }

  try {
    splitRows(text, delimiter, { on_record: addRow });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = lastRowNumber + 1;
    throw new ApiError('import_unclosed_quote', `A quoted value from row ${row} on is not closed`, { row });
  }
  return rows;
}

/** Returns the file as one sheet without a name. `fields` tell the delimiter by the header that it yields. */
export function readCsvSheets(content, fields) {
  const fileText = decodeText(content);
  if (fileText.includes('\0'))
    throw new ApiError('import_unreadable', 'Expected CSV or XLSX, received NUL bytes');

  const [delimiterLine = '', declaredDelimiter] = DELIMITER_LINE_PATTERN.exec(fileText) ?? [];
  const text = fileText.slice(delimiterLine.length);
  return [{ name: null, rows: readRows(text, declaredDelimiter ?? selectDelimiter(text, fields)) }];
}
