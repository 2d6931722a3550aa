import { ApiError, InvalidFieldError } from '../errors/ApiError.js';
import { LIMITS } from '../schemas/limits.js';
import { getCellText } from './cellText.js';
import { readCsvSheets } from './csvReader.js';
import { findHeader } from './headers.js';
import { assertRowCount } from './sizeLimits.js';
import { isWorkbook, readXlsxSheets } from './xlsxReader.js';

function selectSheets(sheets, sheetName) {
  if (sheetName === undefined) return sheets;
  const namedSheets = sheets.filter(({ name }) => name === sheetName);
  if (namedSheets.length > 0) return namedSheets;
  throw new InvalidFieldError('sheet', 'not_found', `No sheet with values is named "${sheetName}"`);
}

/** A list that was printed page by page, or pasted together, repeats its header. */
function isRepeatedHeader({ cells }, headers) {
  return headers.every((header, columnIndex) => getCellText(cells[columnIndex]) === header);
}

/** Returns the header and the rows below it, from the sheet `sheetName` or else the one that fits `fields` best. */
export async function readTable(content, fields, sheetName) {
  const allSheets = isWorkbook(content) ? await readXlsxSheets(content) : readCsvSheets(content, fields);
  const sheets = allSheets.filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new ApiError('import_empty', 'The file has no rows');

  const { table: sheet, headerIndex } = findHeader(fields, selectSheets(sheets, sheetName));
  const headers = sheet.rows[headerIndex].cells.map(getCellText);
  const rows = sheet.rows.slice(headerIndex + 1).filter((row) => !isRepeatedHeader(row, headers));
  assertRowCount(rows.length, LIMITS.maxImportRows);
  return {
    sheet: sheet.name,
    sheets: sheets.map(({ name }) => name).filter(Boolean),
    headerRow: sheet.rows[headerIndex].number,
    headers,
    rows,
  };
}
