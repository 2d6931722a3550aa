import { buildAttachmentHeaders } from '../documents/attachments.js';
import { createCsvStream } from './csvWriter.js';
import { createXlsxBuffer } from './xlsxWriter.js';

const FORMATS = {
  csv: { contentType: 'text/csv', createContent: createCsvStream },
  xlsx: {
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    createContent: createXlsxBuffer,
  },
};

export const SPREADSHEET_FORMATS = Object.keys(FORMATS);
export const SPREADSHEET_CONTENT_TYPES = Object.values(FORMATS).map(({ contentType }) => contentType);

/**
 * The result of a route with `fileResponse: { contentType: SPREADSHEET_CONTENT_TYPES }`.
 *
 * @param {object} sheet
 * @param {'csv' | 'xlsx'} sheet.format
 * @param {import('./cellValues.js').Translations} sheet.title Names the worksheet and the file.
 * @param {string} [sheet.fileNameSuffix] Follows the title in the file's name.
 * @param {import('./cellValues.js').Column[]} sheet.columns
 * @param {Iterable<object[]> | AsyncIterable<object[]>} sheet.batches The records, an array at a time.
 * @param {'en' | 'fr'} sheet.language
 * @param {string} sheet.timeZone
 */
export async function createSpreadsheetFile({ format, fileNameSuffix = '', ...sheet }) {
  const { contentType, createContent } = FORMATS[format];
  const name = `${sheet.title[sheet.language]} ${fileNameSuffix}`;
  return {
    content: await createContent(sheet),
    headers: buildAttachmentHeaders({ contentType, name, extension: format }),
  };
}
