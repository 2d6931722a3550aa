import { buffer } from 'node:stream/consumers';
import {
  drawBanner,
  drawFactCard,
  drawFooters,
  drawPhotoGrid,
  measureFactCard,
  PHOTO_ROW_HEIGHT,
} from './pdfBlocks.js';
import { COLORS, createPdfDocument, drawHeading, drawText, GAP, TEXT_STYLES } from './pdfLayout.js';
import { createReportLocale } from './reportTexts.js';

const TWO_LINES_HEIGHT = 32;

function listSummaryFacts({ t, formatDateTime, formatKilometers }, report) {
  const { authorName, startedAt, endedAt, mileageStartKm, mileageEndKm } = report;
  const hasStartMileage = mileageStartKm !== null;
  const hasEndMileage = mileageEndKm !== null;
  return [
    { label: t('author'), value: authorName },
    { label: t('started'), value: formatDateTime(startedAt) },
    endedAt && { label: t('ended'), value: formatDateTime(endedAt) },
    hasStartMileage && { label: t('mileageStart'), value: formatKilometers(mileageStartKm) },
    hasEndMileage && { label: t('mileageEnd'), value: formatKilometers(mileageEndKm) },
    hasStartMileage &&
      hasEndMileage && { label: t('distance'), value: formatKilometers(mileageEndKm - mileageStartKm) },
  ].filter(Boolean);
}

function drawSummary(document, locale, report) {
  const typeStyle = { ...TEXT_STYLES.value, color: COLORS.primaryText };
  drawText(document, locale.t(`types.${report.type}`), typeStyle);
  drawText(document, report.title, TEXT_STYLES.title);
  document.y += GAP;
  drawFactCard(document, listSummaryFacts(locale, report), 3);
}

function drawTrip(document, { t }, { number, pickupAddress, destAddress, clientName, vehicle }) {
  const facts = [
    pickupAddress && { label: t('pickup'), value: pickupAddress, dotColor: COLORS.pickup },
    destAddress && { label: t('destination'), value: destAddress, dotColor: COLORS.primary },
    vehicle && { label: t('vehicle'), value: `${vehicle.plate} · ${vehicle.make} ${vehicle.model}` },
    clientName && { label: t('client'), value: clientName },
  ].filter(Boolean);
  drawHeading(document, t('trip', { number }), measureFactCard(document, facts, 2));
  if (facts.length > 0) drawFactCard(document, facts, 2);
}

function drawBody(document, { t }, { type, body }) {
  drawHeading(document, t(`bodyHeadings.${type}`), TWO_LINES_HEIGHT);
  drawText(document, body, TEXT_STYLES.body);
}

function drawPhotos(document, { t }, photos, missingPhotoCount) {
  drawHeading(document, t('photos'), photos.length > 0 ? PHOTO_ROW_HEIGHT : TWO_LINES_HEIGHT);
  drawPhotoGrid(
    document,
    photos.map(({ content }, index) => ({ content, caption: t('photoCaption', { number: index + 1 }) })),
  );
  if (missingPhotoCount > 0) {
    drawText(document, t('missingPhotos', { count: missingPhotoCount }), TEXT_STYLES.label);
  }
}

function drawSignOff(document, { t, formatDateTime }, report) {
  const { signatureName, approval, version, editorName, updatedAt } = report;
  const isCorrectedAfterApproval = approval !== null && approval.version < version;
  const facts = [
    signatureName && { label: t('signedBy'), value: signatureName },
    approval && {
      label: t('approvedBy'),
      value: `${approval.approverName}\n${formatDateTime(approval.approvedAt)}`,
      valueColor: COLORS.successText,
    },
    isCorrectedAfterApproval && {
      label: t('correctedAfterApproval'),
      value: `${editorName}\n${formatDateTime(updatedAt)}`,
    },
  ].filter(Boolean);
  if (facts.length === 0) return;

  document.y += GAP;
  drawFactCard(document, facts, 3);
}

/**
 * Returns the file's bytes.
 *
 * @param {object} options
 * @param {object} options.report As the API presents it.
 * @param {{ number, pickupAddress?, destAddress?, clientName?, vehicle } | null} options.trip
 * @param {{ content: Uint8Array }[]} options.photos The uploaded photos, as JPEG.
 */
export function renderReportPdf({ organization, language, report, trip, photos }) {
  const locale = createReportLocale(language, organization.timeZone);
  const { t } = locale;
  const info = { Title: report.title, Author: organization.name, Creator: 'Redlane' };
  const document = createPdfDocument({ language, info });

  drawBanner(document, organization.name);
  drawSummary(document, locale, report);
  if (trip) drawTrip(document, locale, trip);
  if (report.body) drawBody(document, locale, report);
  if (report.photoIds.length > 0)
    drawPhotos(document, locale, photos, report.photoIds.length - photos.length);
  drawSignOff(document, locale, report);

  const footerParts = [
    t('version', { version: report.version }),
    t('timeZone', { timeZone: organization.timeZone }),
    report.title,
  ];
  drawFooters(document, footerParts.join(' · '), (pageNumber, pageCount) =>
    t('pageNumber', { pageNumber, pageCount }),
  );
  document.end();
  return buffer(document);
}
