import { getReportFormValues } from '@redlane/common/schemas/reports';
import { isNeverSaved } from './usePhoneReports';

/**
 * What the form of an existing report opens with: its draft, else its last saved content.
 *
 * @param {object} report The merged report.
 * @param {object | undefined} entry What the phone holds of it.
 * @param {object | null} serverReport The server's newest known copy.
 */
export function getFormStart(report, entry, serverReport) {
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

/** `reservation` is the summary of `reservationId`, or null when it has not been loaded. */
export function getNewFormStart({ startedAt, reservationId, reservation }) {
  const values = getReportFormValues({ startedAt, reservationId });
  return { isNew: true, values, savedValues: values, reservation, baseReport: null, refusal: null };
}
