import { ApiError } from '../errors/ApiError.js';
import { LIMITS } from '../schemas/limits.js';
import { HEADER_SEARCH_ROW_COUNT } from './headers.js';

/** A reader stops past this many rows that are not blank, before the header's position is known. */
export const MAX_SHEET_ROW_COUNT = LIMITS.maxImportRows + HEADER_SEARCH_ROW_COUNT;

export function assertRowCount(rowCount, maxRowCount) {
  if (rowCount <= maxRowCount) return;
  throw new ApiError('import_too_many_rows', `The file has more than ${LIMITS.maxImportRows} rows`);
}

/** A sheet is read as a rectangle from A1, so one distant cell costs as much memory as a full sheet. */
export function assertCellInRange(cellAddress, { columnCount, cellCount }) {
  if (columnCount <= LIMITS.maxImportColumns && cellCount <= LIMITS.maxImportCells) return;
  throw new ApiError(
    'import_cell_too_far',
    `Cell ${cellAddress} extends the file past ${LIMITS.maxImportColumns} columns or ${LIMITS.maxImportCells} cells`,
    { cell: cellAddress },
  );
}
