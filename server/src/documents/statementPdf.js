import { buffer } from 'node:stream/consumers';
import { drawBanner, drawFactCard, drawFooters } from './pdfBlocks.js';
import {
  COLORS,
  CONTENT_WIDTH,
  createPdfDocument,
  drawText,
  GAP,
  measureText,
  TEXT_STYLES,
} from './pdfLayout.js';
import { drawTable } from './pdfTable.js';
import { createStatementLocale } from './statementTexts.js';

const COLUMN_WIDTHS = { number: 56, date: 68, times: 90, passengers: 60, distance: 68 };
const NOTE_STYLE = { ...TEXT_STYLES.label, lineGap: 3 };

function listColumns({ t }) {
  const buildColumn = (name, align) => ({ header: t(name), width: COLUMN_WIDTHS[name], align });
  const routeWidth = Object.values(COLUMN_WIDTHS).reduce((rest, width) => rest - width, CONTENT_WIDTH);
  return [
    buildColumn('number'),
    buildColumn('date'),
    buildColumn('times'),
    { header: t('route'), width: routeWidth },
    buildColumn('passengers', 'right'),
    buildColumn('distance', 'right'),
  ];
}

/** Line breaks could make a name or an address taller than a page. */
function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ');
}

function listTripCells({ formatDay, formatTimeRange, formatNumber, formatKilometers }, trip) {
  return [
    trip.reference,
    formatDay(trip.startedAt),
    formatTimeRange(trip.startedAt, trip.completedAt),
    [
      { text: collapseWhitespace(trip.pickupAddress), dotColor: COLORS.pickup },
      { text: collapseWhitespace(trip.destAddress), dotColor: COLORS.primary },
    ],
    formatNumber(trip.passengers),
    trip.distanceKm === null ? '' : formatKilometers(trip.distanceKm),
  ];
}

function formatTotalDistance({ t, formatKilometers }, { tripCount, distanceKm }) {
  return tripCount > 0 && distanceKm === null ? t('unknown') : formatKilometers(distanceKm ?? 0);
}

function drawSummary(document, locale, statement, { title, clientName, issuedAt }) {
  const { t, formatDate, formatNumber } = locale;
  drawText(document, title, { ...TEXT_STYLES.value, color: COLORS.primaryText });
  drawText(document, clientName, TEXT_STYLES.title);
  drawText(document, t('issued', { date: formatDate(issuedAt) }), TEXT_STYLES.label);
  document.y += GAP;
  const facts = [
    { label: t('trips'), value: formatNumber(statement.tripCount) },
    { label: t('passengers'), value: formatNumber(statement.passengerCount) },
    { label: t('distance'), value: formatTotalDistance(locale, statement) },
  ];
  drawFactCard(document, facts, facts.length);
  document.y += 1.5 * GAP;
}

function buildNotes({ t, describeCount }, { unknownDistanceCount, openTripCount }) {
  const notes = [
    unknownDistanceCount > 0 && describeCount('unknownDistances', unknownDistanceCount),
    openTripCount > 0 && describeCount('openTrips', openTripCount),
    t('method'),
  ];
  return notes.filter(Boolean).join('\n');
}

function drawTrips(document, locale, statement, trips, notesHeight) {
  const columns = listColumns(locale);
  const labelWidth = CONTENT_WIDTH - COLUMN_WIDTHS.passengers - COLUMN_WIDTHS.distance;
  const total = {
    columns: [{ width: labelWidth }, ...columns.slice(-2)],
    cells: [
      locale.describeCount('total', statement.tripCount),
      locale.formatNumber(statement.passengerCount),
      formatTotalDistance(locale, statement),
    ],
  };
  drawTable(document, {
    columns,
    rows: trips.map((trip) => listTripCells(locale, trip)),
    total,
    notesHeight,
  });
}

/**
 * Returns the file's bytes.
 *
 * @param {object} options
 * @param {object} options.statement As the API presents it.
 * @param {object[]} options.trips Completed trips, as rows of models/reservationExports.js.
 */
export function renderStatementPdf({ organization, language, statement, trips, issuedAt }) {
  const { timeZone } = organization;
  const locale = createStatementLocale(language, timeZone);
  const { t } = locale;
  const title = t('title', { month: locale.formatMonth(statement.month) });
  const clientName = collapseWhitespace(statement.clientName);
  const info = { Title: `${clientName} · ${title}`, Author: organization.name, Creator: 'Redlane' };
  const document = createPdfDocument({ language, info });
  const notes = buildNotes(locale, statement);

  drawBanner(document, collapseWhitespace(organization.name));
  drawSummary(document, locale, statement, { title, clientName, issuedAt });
  if (trips.length === 0) drawText(document, t('noTrips'), TEXT_STYLES.body);
  else drawTrips(document, locale, statement, trips, GAP + measureText(document, notes, NOTE_STYLE));
  drawText(document, notes, NOTE_STYLE, { y: document.y + GAP });

  drawFooters(
    document,
    [title, t('timeZone', { timeZone }), clientName].join(' · '),
    (pageNumber, pageCount) => t('pageNumber', { pageNumber, pageCount }),
  );
  document.end();
  return buffer(document);
}
