import { deserialize } from 'node:v8';
import writeExcelFile from 'write-excel-file/node';

const DATE_FORMATS = { en: 'yyyy-mm-dd', fr: 'dd/mm/yyyy' };
const HEADER_STYLE = { fontWeight: 'bold', backgroundColor: '#F3F4F6' };
const HEADER_PADDING = 3;

function createCellBuilders(language) {
  const dateFormat = DATE_FORMATS[language];
  return {
    // With the Text format, a value such as =1+1 stays text after the user has edited its cell too.
    text: (value) => ({ value, type: String, format: '@' }),
    integer: (value) => value,
    decimal: (value) => value,
    date: (timeMs) => ({ value: new Date(timeMs), format: dateFormat }),
    dateTime: (timeMs) => ({ value: new Date(timeMs), format: `${dateFormat} hh:mm` }),
  };
}

/** Runs in a worker thread and returns the file's bytes. */
export function renderWorkbook({ title, columns, language, serializedBatches }) {
  const buildersByType = createCellBuilders(language);
  const buildCell = (value, index) => (value === null ? null : buildersByType[columns[index].type](value));
  const headerRow = columns.map(({ header }) => ({ value: header[language], ...HEADER_STYLE }));
  const rows = serializedBatches.flatMap((batch) => deserialize(batch).map((row) => row.map(buildCell)));

  return writeExcelFile([headerRow, ...rows], {
    sheet: title[language],
    stickyRowsCount: 1,
    autoFilter: { from: { row: 1, column: 1 }, to: { row: rows.length + 1, column: columns.length } },
    columns: columns.map(({ header, width }) => ({
      width: Math.max(width, header[language].length + HEADER_PADDING),
    })),
  }).toBuffer();
}
