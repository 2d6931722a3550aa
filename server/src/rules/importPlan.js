import { cleanText } from '../imports/cellText.js';
import { LIMITS } from '../schemas/limits.js';
import { presentRowErrors } from './importErrors.js';

/**
 * What an import does with one row of the file.
 *
 * @typedef {object} PlannedRow
 * @property {number} number
 * @property {string} [key]
 * @property {object} values The filled cells, with the defaults for a new record.
 * @property {object} [record] The stored record with the row's key.
 * @property {object} [changes] What is written: every value of a new record, or those that differ from `record`.
 * @property {{ field: string | null, code: string, value?: string, details?: object }[]} errors
 */

export function rejectRow(row, field, code, details) {
  const value = row.values[field] === undefined ? undefined : String(row.values[field]);
  return { ...row, errors: [...row.errors, { field, code, value, details }] };
}

function listMissingValues({ values, errors }, fields, headersByField) {
  return fields
    .filter((field) => values[field] === undefined && !errors.some((error) => error.field === field))
    .map((field) => ({ field, code: field in headersByField ? 'required' : 'missing_column' }));
}

/**
 * Pairs each row of a parsed file with its stored record. Of the rows that share a key, only the first counts.
 *
 * @param {(string | null)[]} keys The normalized key of each row.
 * @returns {PlannedRow[]}
 */
export function matchRows({ rows, keyField, requiredFields, headersByField, defaults }, keys, recordsByKey) {
  const firstRowsByKey = new Map();
  return rows.map((row, rowIndex) => {
    const key = keys[rowIndex];
    if (!key) {
      const isKeyReported = row.errors.some(({ field }) => field === keyField || field === null);
      return isKeyReported ? row : rejectRow(row, keyField, 'required');
    }
    if (firstRowsByKey.has(key)) {
      return rejectRow(row, keyField, 'duplicate_key', { firstRow: firstRowsByKey.get(key) });
    }
    firstRowsByKey.set(key, row.number);

    if (recordsByKey.has(key)) return { ...row, key, record: recordsByKey.get(key) };
    const newRow = { ...row, key, values: { ...defaults, ...row.values } };
    return {
      ...newRow,
      errors: [...row.errors, ...listMissingValues(newRow, requiredFields, headersByField)],
    };
  });
}

/** The defined `values` that differ from `record`, beyond the spacing that reading a cell removes. */
export function selectChanges(record, values) {
  const getStoredValue = (field) =>
    typeof record[field] === 'string' ? cleanText(record[field]) : record[field];
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => value !== undefined && value !== getStoredValue(field)),
  );
}

/** @returns {'create' | 'update' | 'keep' | 'reject'} */
export function getRowAction({ errors, record, changes }) {
  if (errors.length > 0) return 'reject';
  if (!record) return 'create';
  return Object.keys(changes).length > 0 ? 'update' : 'keep';
}

export function groupRowsByAction(rows) {
  return { create: [], update: [], keep: [], reject: [], ...Object.groupBy(rows, getRowAction) };
}

/** @param {(record: object) => object} getPreviewValues A stored or planned record's values by import field. */
export function summarizeRows({ sheet, headersByField }, rows, getPreviewValues) {
  const { create, update, keep, reject } = groupRowsByAction(rows);
  const previewRow = (row) => ({
    row: row.number,
    values: getPreviewValues({ ...row.record, ...row.changes }),
    previousValues: row.record ? getPreviewValues(row.record) : null,
  });
  return {
    sheet,
    createdCount: create.length,
    updatedCount: update.length,
    unchangedCount: keep.length,
    rejectedCount: reject.length,
    ...presentRowErrors(reject, headersByField),
    preview: [create, update].flatMap((actionRows) =>
      actionRows.slice(0, LIMITS.maxImportPreviewRows).map(previewRow),
    ),
  };
}
