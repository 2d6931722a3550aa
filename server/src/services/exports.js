import { findReportPage } from '../models/reports.js';
import { countReservationsUpTo, findReservationExportPage } from '../models/reservationExports.js';
import { findVehiclePage } from '../models/vehicles.js';
import { getLocalDate } from '../rules/calendar.js';
import { hasPrivilege } from '../rules/privileges.js';
import { LIMITS } from '../schemas/limits.js';
import { flattenReport, REPORT_COLUMNS, REPORT_SHEET_TITLE } from '../spreadsheets/reportColumns.js';
import { RESERVATION_COLUMNS, RESERVATION_SHEET_TITLE } from '../spreadsheets/reservationColumns.js';
import { createSpreadsheetFile } from '../spreadsheets/spreadsheetFile.js';
import {
  VEHICLE_COLUMNS,
  VEHICLE_POSITION_COLUMNS,
  VEHICLE_SHEET_TITLE,
} from '../spreadsheets/vehicleColumns.js';
import { assertWithinXlsxLimits } from '../spreadsheets/xlsxWriter.js';

const BATCH_SIZE = 1000;
// A report's body can be 20,000 characters long.
const REPORT_BATCH_SIZE = 200;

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

export function createExportFile({ actor, organization, now }, { format, language = actor.language }, sheet) {
  const { timeZone } = organization;
  return createSpreadsheetFile({
    format,
    language,
    timeZone,
    fileNameSuffix: getLocalDate(now, timeZone),
    ...sheet,
  });
}

/** `query` holds `format` and the list's filters. A count refuses an oversized XLSX before any row is read. */
export async function readReservationBatches(context, query) {
  if (query.format === 'xlsx') {
    assertWithinXlsxLimits({
      rowCount: await countReservationsUpTo(context, query, LIMITS.maxXlsxExportRows + 1),
    });
  }
  return readBatches(
    (cursor) => findReservationExportPage(context, { ...query, cursor, limit: BATCH_SIZE }),
    (reservation) => [reservation.startAt, reservation.id],
  );
}

export async function exportReservations(context, query) {
  const hasClients = context.organization.mode === 'b2b';
  return createExportFile(context, query, {
    title: RESERVATION_SHEET_TITLE,
    columns: RESERVATION_COLUMNS.filter(({ field }) => hasClients || field !== 'clientName'),
    batches: await readReservationBatches(context, query),
  });
}

export async function exportReports(context, query) {
  async function findPage(cursor) {
    const page = await findReportPage(context, { ...query, cursor, limit: REPORT_BATCH_SIZE });
    return { ...page, items: page.items.map(flattenReport) };
  }

  return createExportFile(context, query, {
    title: REPORT_SHEET_TITLE,
    columns: REPORT_COLUMNS,
    batches: await readBatches(findPage, (report) => [report.startedAt, report.id]),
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
