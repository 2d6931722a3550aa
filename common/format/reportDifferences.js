import { diffWordsWithSpace } from 'diff';
import { formatReservationNumber } from './names';

export const REPORT_CONTENT_FIELDS = [
  'title',
  'type',
  'body',
  'startedAt',
  'endedAt',
  'mileageStartKm',
  'mileageEndKm',
  'photoIds',
  'reservationId',
  'signatureName',
];
const TIME_FIELDS = ['startedAt', 'endedAt'];
const WORD_COMPARED_FIELDS = ['title', 'body'];
// The diff's time grows with the square of this number. Past it, the whole text is marked.
const MAX_CHANGED_TOKENS = 600;

function getComparableValue(report, field) {
  const value = report[field];
  return JSON.stringify(value !== null && TIME_FIELDS.includes(field) ? Date.parse(value) : value);
}

export function listDifferingFields(report, otherReport) {
  return REPORT_CONTENT_FIELDS.filter(
    (field) => getComparableValue(report, field) !== getComparableValue(otherReport, field),
  );
}

/** Splits `text` into `{ text, isMarked }` segments. The marked ones are not in `otherText`. */
export function markDifferingWords(text, otherText) {
  const changes = diffWordsWithSpace(otherText, text, { maxEditLength: MAX_CHANGED_TOKENS });
  if (!changes) return [{ text, isMarked: true }];

  const parts = changes.filter(({ removed }) => !removed);
  const segments = [];
  for (const [index, { value, added }] of parts.entries()) {
    const isGapInMarkedPhrase = value.trim() === '' && parts[index - 1]?.added && parts[index + 1]?.added;
    const isMarked = Boolean(added || isGapInMarkedPhrase);
    if (segments.at(-1)?.isMarked === isMarked) segments.at(-1).text += value;
    else segments.push({ text: value, isMarked });
  }
  return segments;
}

export function getReportFieldLabel(t, field, { type }) {
  return t(field === 'body' ? `report.body.${type}` : `report.${field}`);
}

/** `locale` is what useLocale() returns. */
export function formatReportField(report, field, { t, formatDateTime, formatKilometers }) {
  const value = report[field];
  if (value === null || value === '') return t('form.notSet');
  if (TIME_FIELDS.includes(field)) return formatDateTime(value);
  if (field === 'mileageStartKm' || field === 'mileageEndKm') return formatKilometers(value);
  if (field === 'type') return t(`reportType.${value}`);
  if (field === 'photoIds') return t('report.photoCount', { count: value.length });
  if (field === 'reservationId') {
    return report.reservation ? formatReservationNumber(report.reservation) : t('report.reservationId');
  }
  return value;
}

/** The field's text as `{ text, isMarked }` segments, marked where it differs from `otherReport`. */
export function markReportField(report, otherReport, field, locale) {
  const text = formatReportField(report, field, locale);
  if (WORD_COMPARED_FIELDS.includes(field) && report[field] !== '') {
    return markDifferingWords(text, otherReport[field]);
  }
  return [{ text, isMarked: getComparableValue(report, field) !== getComparableValue(otherReport, field) }];
}
