import { randomUUID } from 'node:crypto';

/** The body of PUT /reports/:id, without `version`. */
export function buildReportValues(values) {
  return {
    type: 'intervention',
    title: 'Pump seal replaced',
    body: 'Tested at 4 bar.',
    startedAt: '2027-01-08T08:00:00.000Z',
    endedAt: null,
    mileageStartKm: null,
    mileageEndKm: null,
    photoIds: [],
    reservationId: null,
    signatureName: null,
    ...values,
  };
}

/** What the form passes to the queue's saveDraft and saveReport. */
export function buildReportInput(values, baseReport = null) {
  return { values: buildReportValues(values), reservation: null, baseReport };
}

/** Writes a report as `user`, from outside any phone. */
export function createReport(user, values) {
  return user.api.put(`/reports/${randomUUID()}`, { ...buildReportValues(values), version: 0 });
}

/** Edits the report's current version as `user`, from outside any phone. */
export async function editReport(user, reportId, changes) {
  const report = await user.api.get(`/reports/${reportId}`);
  const currentValues = Object.keys(buildReportValues()).map((field) => [field, report[field]]);
  const body = { ...Object.fromEntries(currentValues), ...changes, version: report.version };
  return user.api.put(`/reports/${reportId}`, body);
}

/** Oldest first. */
export async function listReportVersions(user, reportId) {
  const { items } = await user.api.get(`/reports/${reportId}/versions`, { params: { limit: 200 } });
  return items.reverse();
}
