import { buildAttachmentHeaders, convertToFileNameLabel } from '../documents/attachments.js';
import { renderStatementPdfInWorker } from '../documents/pdfWorkerPool.js';
import { ApiError } from '../errors/ApiError.js';
import { findReservationExportPage, sumReservations } from '../models/reservationExports.js';
import { readFromSnapshot } from '../models/snapshots.js';
import { OPEN_STATUSES } from '../rules/reservationTransitions.js';
import { LIMITS } from '../schemas/limits.js';
import { STATEMENT_COLUMNS, STATEMENT_SHEET_TITLE } from '../spreadsheets/reservationColumns.js';
import { getClient } from './clients.js';
import { createExportFile, readReservationBatches } from './exports.js';

/** A statement is the reservation list under these filters, so the two cannot disagree. */
function buildListFilters(clientId, month) {
  return { clientId, month, status: ['completed'] };
}

function buildFileNameSuffix(clientName, month) {
  return `${convertToFileNameLabel(clientName)} ${month}`;
}

export async function getStatement(context, clientId, month) {
  const client = await getClient(context, clientId);
  const filters = buildListFilters(clientId, month);
  const totals = await sumReservations(context, filters);
  const openTotals = await sumReservations(context, { ...filters, status: OPEN_STATUSES });
  return { clientId, clientName: client.name, month, ...totals, openTripCount: openTotals.tripCount };
}

async function findStatementWithTrips(context, clientId, month) {
  const statement = await getStatement(context, clientId, month);
  const limit = LIMITS.maxStatementPdfTrips;
  if (statement.tripCount > limit) {
    throw new ApiError(
      'statement_too_large',
      `A PDF statement holds at most ${limit} trips, found ${statement.tripCount}. Use format=csv, which has no limit`,
    );
  }
  const page = await findReservationExportPage(context, { ...buildListFilters(clientId, month), limit });
  return { statement, trips: page.items };
}

async function createStatementPdf(context, clientId, month, language) {
  const { organization, now } = context;
  // Otherwise a trip that ends between the two reads would be listed and missing from the totals.
  const { statement, trips } = await readFromSnapshot(context, (snapshotContext) =>
    findStatementWithTrips(snapshotContext, clientId, month),
  );
  const name = `${STATEMENT_SHEET_TITLE[language]} ${buildFileNameSuffix(statement.clientName, month)}`;
  return {
    content: await renderStatementPdfInWorker({ organization, language, statement, trips, issuedAt: now }),
    headers: buildAttachmentHeaders({ contentType: 'application/pdf', name, extension: 'pdf' }),
  };
}

export async function getStatementFile(
  context,
  clientId,
  month,
  { format, language = context.actor.language },
) {
  if (format === 'pdf') return createStatementPdf(context, clientId, month, language);

  const client = await getClient(context, clientId);
  const query = { ...buildListFilters(clientId, month), format, language };
  return createExportFile(context, query, {
    title: STATEMENT_SHEET_TITLE,
    fileNameSuffix: buildFileNameSuffix(client.name, month),
    columns: STATEMENT_COLUMNS,
    batches: await readReservationBatches(context, query),
  });
}
