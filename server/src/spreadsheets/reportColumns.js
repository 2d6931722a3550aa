import { formatReservationNumber } from '../rules/reservationNumbers.js';

export const REPORT_SHEET_TITLE = { en: 'Reports', fr: 'Rapports' };

const TYPE_LABELS = {
  intervention: { en: 'Intervention', fr: 'Intervention' },
  incident: { en: 'Incident', fr: 'Incident' },
  note: { en: 'Note', fr: 'Note' },
};

/** @type {import('./cellValues.js').Column[]} */
export const REPORT_COLUMNS = [
  { field: 'title', header: { en: 'Title', fr: 'Titre' }, type: 'text', width: 40 },
  { field: 'type', header: { en: 'Type', fr: 'Type' }, type: 'text', width: 14, labels: TYPE_LABELS },
  { field: 'authorName', header: { en: 'Written by', fr: 'Rédigé par' }, type: 'text', width: 22 },
  { field: 'startedAt', header: { en: 'Started', fr: 'Début' }, type: 'dateTime', width: 18 },
  { field: 'endedAt', header: { en: 'Ended', fr: 'Fin' }, type: 'dateTime', width: 18 },
  { field: 'tripReference', header: { en: 'Trip', fr: 'Trajet' }, type: 'text', width: 11 },
  { field: 'plate', header: { en: 'Vehicle', fr: 'Véhicule' }, type: 'text', width: 14 },
  {
    field: 'mileageStartKm',
    header: { en: 'Mileage at start (km)', fr: 'Kilométrage au départ (km)' },
    type: 'integer',
    width: 12,
  },
  {
    field: 'mileageEndKm',
    header: { en: 'Mileage at end (km)', fr: 'Kilométrage à l’arrivée (km)' },
    type: 'integer',
    width: 12,
  },
  { field: 'photoCount', header: { en: 'Photos', fr: 'Photos' }, type: 'integer', width: 8 },
  { field: 'signatureName', header: { en: 'Signed by', fr: 'Signé par' }, type: 'text', width: 22 },
  { field: 'approverName', header: { en: 'Approved by', fr: 'Approuvé par' }, type: 'text', width: 22 },
  { field: 'approvedAt', header: { en: 'Approved on', fr: 'Approuvé le' }, type: 'dateTime', width: 18 },
  { field: 'body', header: { en: 'Details', fr: 'Détails' }, type: 'text', width: 80 },
];

/** Adds the fields of REPORT_COLUMNS that a row of models/reports.js lacks. */
export function flattenReport(report) {
  const { reservation, photoIds } = report;
  return {
    ...report,
    tripReference: reservation && formatReservationNumber(reservation.number),
    plate: reservation?.plate,
    photoCount: photoIds.length,
  };
}
