import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { convertToCellValues } from './cellValues.js';
import { addFormulaGuard } from './formulaGuard.js';

// Excel takes both separators from the system's regional settings.
const DIALECTS = {
  en: { delimiter: ',', decimalSeparator: '.' },
  fr: { delimiter: ';', decimalSeparator: ',' },
};

// A program that also splits on another delimiter would otherwise start a cell, and so a formula, inside a text.
const QUOTED_TEXT_PATTERN = /[;\t\r\n]|,\D/;

function createFieldFormatters(decimalSeparator) {
  return {
    text: addFormulaGuard,
    integer: String,
    decimal: (number) => String(number).replace('.', decimalSeparator),
    date: (timeMs) => new Date(timeMs).toISOString().slice(0, 10),
    dateTime: (timeMs) => new Date(timeMs).toISOString().slice(0, 19).replace('T', ' '),
  };
}

async function* generateCsvChunks({ batches, ...sheet }) {
  const { delimiter, decimalSeparator } = DIALECTS[sheet.language];
  const options = { delimiter, record_delimiter: 'windows', quoted_match: QUOTED_TEXT_PATTERN };
  const formattersByType = createFieldFormatters(decimalSeparator);
  const formatters = sheet.columns.map(({ type }) => formattersByType[type]);
  const formatRow = (row) => row.map((value, index) => (value === null ? null : formatters[index](value)));

  // Without the byte order mark, Excel reads UTF-8 as the system's code page.
  yield stringify([sheet.columns.map(({ header }) => header[sheet.language])], { ...options, bom: true });
  for await (const records of batches) {
    yield stringify(convertToCellValues(records, sheet).map(formatRow), options);
  }
}

/** A stream that takes the next of `sheet.batches` only when its reader has caught up. */
export function createCsvStream(sheet) {
  return Readable.from(generateCsvChunks(sheet), { objectMode: false });
}
