import { findVehiclePage } from '../models/vehicles.js';
import { getLocalDate } from '../rules/calendar.js';
import { hasPrivilege } from '../rules/privileges.js';
import { createSpreadsheetFile } from '../spreadsheets/spreadsheetFile.js';
import {
  VEHICLE_COLUMNS,
  VEHICLE_POSITION_COLUMNS,
  VEHICLE_SHEET_TITLE,
} from '../spreadsheets/vehicleColumns.js';

const BATCH_SIZE = 1000;

/**
 * Walks a list by its sort key. Each batch is a statement of its own, so no connection is held between two batches.
 * The first is read at once, while a failure can still be answered with an error status.
 */
async function readBatches(findPage, getSortKey) {
  let page = await findPage(undefined);

  async function* generateBatches() {
    yield page.items;
    while (page.nextCursor) {
      page = await findPage(getSortKey(page.items.at(-1)));
      yield page.items;
    }
  }
  return generateBatches();
}

function createExportFile({ actor, organization, now }, { format, language = actor.language }, sheet) {
  const { timeZone } = organization;
  return createSpreadsheetFile({
    format,
    language,
    timeZone,
    fileNameSuffix: getLocalDate(now, timeZone),
    ...sheet,
  });
}

export async function exportVehicles(context, query) {
  const positionColumns = hasPrivilege(context.actor, 'fleet.track') ? VEHICLE_POSITION_COLUMNS : [];
  return createExportFile(context, query, {
    title: VEHICLE_SHEET_TITLE,
    columns: [...VEHICLE_COLUMNS, ...positionColumns],
    batches: await readBatches(
      (cursor) => findVehiclePage(context, { ...query, cursor, limit: BATCH_SIZE }),
      (vehicle) => [vehicle.plate],
    ),
  });
}
