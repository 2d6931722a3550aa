import { runFileTaskInWorker } from '../imports/importWorkerPool.js';
import { FIELDS_BY_RESOURCE, SHEET_TITLES } from '../imports/resources.js';
import { createExportFile } from './exports.js';
import { runScheduleTransaction } from './transactions.js';
import { importUserRows } from './userImport.js';
import { importVehicleRows } from './vehicleImport.js';

const TEMPLATE_COLUMN_WIDTH = 22;
const ROW_IMPORTERS = { vehicles: importVehicleRows, users: importUserRows };

/** `{ 'column.plate': 'B' }` gives `{ plate: 'B' }` for the prefix `column.`. */
function pickFieldOptions(query, prefix) {
  const entries = Object.entries(query).filter(([name]) => name.startsWith(prefix));
  return Object.fromEntries(entries.map(([name, value]) => [name.slice(prefix.length), value]));
}

export function inspectImportFile(resource, content, { sheet }) {
  return runFileTaskInWorker('inspectFile', resource, content, { sheet });
}

/** Reads the file before it takes the schedule lock, so that bookings wait only for the writes. */
export async function importFile(context, resource, content, query) {
  const file = await runFileTaskInWorker('parseFile', resource, content, {
    sheet: query.sheet,
    dateOrder: query.dateOrder,
    columns: pickFieldOptions(query, 'column.'),
    defaults: pickFieldOptions(query, 'default.'),
  });
  const importRows = (importContext) => ROW_IMPORTERS[resource](importContext, file, query);
  return query.dryRun ? importRows(context) : runScheduleTransaction(context, importRows);
}

/** A file with only the header row, so that no example row can be imported by accident. */
export function createImportTemplate(context, resource, query) {
  const columns = FIELDS_BY_RESOURCE[resource]
    .filter(({ header }) => header)
    .map(({ name, header }) => ({ field: name, header, type: 'text', width: TEMPLATE_COLUMN_WIDTH }));
  const sheet = { title: SHEET_TITLES[resource], fileNameSuffix: 'import', columns, batches: [] };
  return createExportFile(context, query, sheet);
}
