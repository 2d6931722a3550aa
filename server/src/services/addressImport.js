import { readAddressFile } from '../geocoder/files/addressFile.js';
import { AddressFileError } from '../geocoder/files/AddressFileError.js';
import { convertToRows } from '../geocoder/files/addressRows.js';
import { addSearchFields } from '../geocoder/lexemes.js';
import { lockAddressIndex, upsertEntries, vacuumAddressIndex } from '../models/addressEntries.js';
import {
  createStagingTable,
  fetchStagedStreets,
  fillMissingLocalities,
  insertStagedRows,
  openStagedStreets,
  upsertStagedHouseNumbers,
} from '../models/addressStaging.js';

const BATCH_SIZE = 2000;

function countSkippedRow(skippedRows, cause, lineNumber) {
  const causeSummary = skippedRows.find((summary) => summary.cause === cause);
  if (causeSummary) causeSummary.count += 1;
  else skippedRows.push({ cause, count: 1, firstLineNumber: lineNumber });
}

function assertHasUsableRow(rowCount, skippedRows) {
  if (rowCount > skippedRows.reduce((sum, { count }) => sum + count, 0)) return;
  if (rowCount === 0) throw new AddressFileError(1, 'The file has a header and no rows');
  const causes = skippedRows.map(({ cause, count }) => `${count} with ${cause}`);
  throw new AddressFileError(skippedRows[0].firstLineNumber, `No row is usable: ${causes.join(', ')}`);
}

async function stageFile(db, filePath, onProgress) {
  const skippedRows = [];
  let rowCount = 0;
  let batch = [];

  await createStagingTable(db);
  const reportProgress = (fraction) => onProgress({ step: 'reading', fraction });
  for await (const record of readAddressFile(filePath, reportProgress)) {
    rowCount += 1;
    const { rows, skipCause } = convertToRows(record);
    if (skipCause) countSkippedRow(skippedRows, skipCause, record.lineNumber);
    else batch.push(...rows);

    if (batch.length >= BATCH_SIZE) {
      await insertStagedRows(db, batch);
      batch = [];
    }
  }
  await insertStagedRows(db, batch);
  assertHasUsableRow(rowCount, skippedRows);
  return { rowCount, skippedRows };
}

/** Another file may have added other house numbers of the street, so their postcodes stay. */
function convertToEntry({ existingPostcodeKeys, existingPostcode, ...street }) {
  const postcodeKeys = [...new Set([...street.postcodeKeys, ...(existingPostcodeKeys ?? [])])];
  const postcode = postcodeKeys.length === 1 ? (street.postcode ?? existingPostcode) : null;
  return addSearchFields({ ...street, kind: 'street', postcodeKeys, postcode });
}

/** Returns the count of streets in the file. */
async function mergeStreets(db) {
  await openStagedStreets(db);
  let streetCount = 0;
  let streets = await fetchStagedStreets(db);
  while (streets.length > 0) {
    await upsertEntries(db, streets.map(convertToEntry));
    streetCount += streets.length;
    streets = await fetchStagedStreets(db);
  }
  return streetCount;
}

/**
 * Adds a file's streets and house numbers to the index in one transaction: searches see all of it or none.
 * Throws an AddressFileError for a bad file.
 *
 * @param {(progress: { step: 'reading' | 'streets' | 'houseNumbers', fraction?: number }) => void} [onProgress]
 */
export async function importAddressFile(database, filePath, onProgress = () => {}) {
  const summary = await database.runTransaction(async (db) => {
    const { rowCount, skippedRows } = await stageFile(db, filePath, onProgress);

    onProgress({ step: 'streets' });
    await fillMissingLocalities(db);
    await lockAddressIndex(db);
    const streetCount = await mergeStreets(db);

    onProgress({ step: 'houseNumbers' });
    const changedAddressCount = await upsertStagedHouseNumbers(db);
    return { rowCount, skippedRows, streetCount, changedAddressCount };
  });
  await vacuumAddressIndex(database);
  return summary;
}
