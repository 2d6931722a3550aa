import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { onTestFinished, vi } from 'vitest';
import { LIMITS } from '../../src/schemas/limits.js';
import { requireSuccess } from '../support/apiClient.js';

/** For the current test. Storing enough rows to pass a real limit takes seconds. */
export function overrideLimit(limitName, value) {
  const spy = vi.spyOn(LIMITS, limitName, 'get').mockReturnValue(value);
  onTestFinished(() => spy.mockRestore());
}

/** The rows of a CSV export, as objects by header. */
export async function downloadCsvRows(caller, path, query = {}) {
  const response = await caller.get(path, { ...query, format: 'csv' });
  await requireSuccess(response);
  return parse(response.text, { bom: true, columns: true, delimiter: query.language === 'fr' ? ';' : ',' });
}

/** A time is stored as a fraction of a day, which the reader truncates and a spreadsheet program rounds. */
function roundTime(value) {
  return value instanceof Date ? new Date(Math.round(value / 1000) * 1000) : value;
}

export async function readXlsxRows(content) {
  const [headers, ...rows] = await readSheet(content, { trim: false });
  return rows.map((row) =>
    Object.fromEntries(headers.map((header, index) => [header, roundTime(row[index])])),
  );
}

export async function downloadXlsxRows(caller, path, query = {}) {
  return readXlsxRows(await requireSuccess(caller.get(path, { ...query, format: 'xlsx' })));
}
