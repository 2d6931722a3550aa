import { buildAttachmentHeaders, convertToFileNameLabel } from '../documents/attachments.js';
import { renderReportPdfInWorker } from '../documents/pdfWorkerPool.js';
import { findPhotos } from '../models/photos.js';
import { findLinkableReservation, findReservationVehicle } from '../models/reportReservations.js';
import { getLocalDate } from '../rules/calendar.js';
import { getReport } from './reports.js';

/** Gives a file name such as `2027-01-12-cooling-pump-seal.pdf`. */
function buildDocumentName({ title, type, startedAt }, timeZone) {
  return `${getLocalDate(startedAt, timeZone)} ${convertToFileNameLabel(title) || type}`;
}

/** The addresses and the client are left out for a caller who has no access to the reservation. */
async function findTrip(context, { id, number }) {
  const details = await findLinkableReservation(context, id);
  return { number, ...details, vehicle: await findReservationVehicle(context.db, id) };
}

export async function getReportPdfFile(context, reportId, language = context.actor.language) {
  const { db, organization } = context;
  const report = await getReport(context, reportId);
  const trip = report.reservation && (await findTrip(context, report.reservation));
  const photos = await findPhotos(db, reportId, report.photoIds);

  return {
    content: await renderReportPdfInWorker({ organization, language, report, trip, photos }),
    headers: buildAttachmentHeaders({
      contentType: 'application/pdf',
      name: buildDocumentName(report, organization.timeZone),
      extension: 'pdf',
    }),
  };
}
