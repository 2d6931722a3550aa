import { text as readText } from 'node:stream/consumers';
import readXlsxFile from 'read-excel-file/universal';
import { Parser } from 'saxen';
import yauzl from 'yauzl';
import { ApiError } from '../errors/ApiError.js';
import { LIMITS } from '../schemas/limits.js';
import { isBlankCell } from './cellText.js';
import { parseColumnLetter } from './columnLetters.js';
import { assertCellInRange, assertRowCount, MAX_SHEET_ROW_COUNT } from './sizeLimits.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
// XLS files and workbooks with a password.
const COMPOUND_FILE_SIGNATURE = Buffer.from('d0cf11e0', 'hex');
const XML_PART_PATTERN = /\.(?:xml|rels)$/;
const CELL_ADDRESS_PATTERN = /^([A-Z]+)(\d+)$/;
// read-excel-file starts a thread for each part above this size.
const LARGE_PART_BYTES = 512 * 1024;
const MAX_LARGE_PART_COUNT = 20;

export function isWorkbook(content) {
  return [ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE].some((signature) =>
    signature.equals(content.subarray(0, 4)),
  );
}

function assertUnpackedSize(entries) {
  const sizes = entries.map((entry) => entry.uncompressedSize);
  const byteCount = sizes.reduce((sum, size) => sum + size, 0);
  const largePartCount = sizes.filter((size) => size > LARGE_PART_BYTES).length;
  if (byteCount <= LIMITS.maxImportUnpackedBytes && largePartCount <= MAX_LARGE_PART_COUNT) return;
  throw new ApiError(
    'import_too_large',
    `The workbook unpacks to more than ${LIMITS.maxImportUnpackedBytes} bytes or ${MAX_LARGE_PART_COUNT} large parts`,
  );
}

/** Returns the count of cells from A1 to the last value, plus `earlierCellCount`. Throws at the first limit. */
function countSheetCells(xml, earlierCellCount) {
  const filledRowNumbers = new Set();
  const extent = { columnCount: 0, cellCount: earlierCellCount };
  let rowNumber = 0;
  let cellAddress = '';

  function addCells(address, cellCount) {
    extent.cellCount = Math.max(extent.cellCount, earlierCellCount + cellCount);
    assertCellInRange(address, extent);
  }

  // A row without values takes memory too, about as much as a cell.
  function addRow(attributes) {
    rowNumber = Number(attributes.r) || rowNumber + 1;
    addCells(`A${rowNumber}`, rowNumber);
  }

  function addValue() {
    const [, letters, digits] = CELL_ADDRESS_PATTERN.exec(cellAddress);
    rowNumber = Math.max(rowNumber, Number(digits));
    assertRowCount(filledRowNumbers.add(rowNumber).size, MAX_SHEET_ROW_COUNT);
    extent.columnCount = Math.max(extent.columnCount, parseColumnLetter(letters) + 1);
    addCells(cellAddress, rowNumber * extent.columnCount);
  }

  const parser = new Parser();
  parser.on('openTag', (tagName, getAttributes) => {
    const localName = tagName.slice(tagName.indexOf(':') + 1);
    if (localName === 'row') addRow(getAttributes());
    else if (localName === 'c') cellAddress = getAttributes().r;
    else if (cellAddress && (localName === 'v' || localName === 'is')) addValue();
  });
  parser.parse(xml);
  return extent.cellCount;
}

/** read-excel-file has no limits of its own. yauzl fails on a part that unpacks to more than its declared size. */
async function assertWorkbookSize(content) {
  const archive = await yauzl.fromBufferPromise(content);
  const entries = await Array.fromAsync(archive.eachEntry());
  const parts = entries.filter(({ fileName }) => XML_PART_PATTERN.test(fileName));
  assertUnpackedSize(parts);

  let cellCount = 0;
  for (const part of parts) {
    const xml = await readText(await archive.openReadStreamPromise(part));
    if (xml.includes('sheetData')) cellCount = countSheetCells(xml, cellCount);
  }
}

function listFilledRows(cellsByRow) {
  return cellsByRow.flatMap((cells, rowIndex) =>
    cells.every(isBlankCell) ? [] : [{ number: rowIndex + 1, cells }],
  );
}

/** A formula gives its stored result, and a formula error such as #N/A an empty cell. */
export async function readXlsxSheets(content) {
  try {
    await assertWorkbookSize(content);
    const sheets = await readXlsxFile(content);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: listFilledRows(data) }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('import_unreadable', `Expected an XLSX workbook without a password: ${error.message}`);
  }
}
