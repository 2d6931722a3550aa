import { getReportFormValues } from '@redlane/common/schemas/reports';
import { isNeverSaved } from './usePhoneReports';

/** What a report keeps of its reservation. */
export function summarizeReservation({ id, number, vehicle }) {
  return { id, number, plate: vehicle?.plate ?? null };
}

/**
 * What the form of an existing report opens with: its draft, else its last saved content.
 *
 * @param {object} report The merged report.
 * @param {object | undefined} entry What the phone holds of it.
 * @param {object | null} serverReport The server's newest known copy.
 */
export function getExistingFormState(report, entry, serverReport) {
  const savedValues = isNeverSaved(report) ? null : getReportFormValues(report);
  const draft = entry?.draft;

  return {
    isNew: false,
    values: draft ? getReportFormValues(draft.values) : savedValues,
    savedValues,
    reservation: (draft ?? report).reservation,
    baseReport: draft || report.hasUnsentEdit ? null : serverReport,
    refusal: entry?.refusal ?? null,
  };
}

/** `reservation` is the record of `reservationId`, and is missing when that is null or has not been loaded. */
export function getNewFormState({ startedAt, reservationId, reservation }) {
  const values = getReportFormValues({
    startedAt,
    reservationId,
    mileageStartKm: reservation?.vehicle?.mileageKm,
  });
  const summary = reservation ? summarizeReservation(reservation) : null;
  return { isNew: true, values, savedValues: values, reservation: summary, baseReport: null, refusal: null };
}
