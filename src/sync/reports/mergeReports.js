import { findSyncError, hasUnsentWork } from './reportEntry';

// A list that arrives within a request's timeout after a sync may have been read before it.
const LIST_REQUEST_DURATION_MS = 15_000;

/** The newer of the server's copy in the entry and the one that a query has fetched. Either may be missing. */
export function findNewestServerReport(entry, fetchedReport) {
  const storedReport = entry?.serverReport;
  if (!storedReport || !fetchedReport) return storedReport ?? fetchedReport ?? null;
  if (storedReport.version !== fetchedReport.version) {
    return storedReport.version > fetchedReport.version ? storedReport : fetchedReport;
  }
  // Uploads and approvals do not change the version.
  return fetchedReport.syncState === 'synced' ? fetchedReport : storedReport;
}

function getSyncState(entry, serverReport) {
  if (entry.hasConflict) return 'conflict';
  if (entry.edits.length > 0 || entry.photos.some(({ isListed }) => isListed)) return 'pending';
  return entry.draft ? 'local' : serverReport.syncState;
}

/**
 * A report as the screens show it: its last saved content, or its draft when it was never saved. It has the
 * server's shape, plus `hasDraft`, `hasUnsentEdit` and `syncError`. `version` is 0 until the server has it.
 */
export function mergeReport(entry, fetchedReport, user) {
  if (!entry) return fetchedReport;
  const serverReport = findNewestServerReport(entry, fetchedReport);
  const revision = entry.edits.at(-1) ?? (serverReport ? null : entry.draft);
  const newReport = { authorId: user.id, authorName: user.displayName, version: 0, allowedActions: ['edit'] };

  return {
    id: entry.id,
    ...(serverReport ?? newReport),
    ...(revision && {
      ...revision.values,
      reservation: revision.reservation,
      updatedAt: new Date(revision.savedAt).toISOString(),
      approval: null,
    }),
    syncState: getSyncState(entry, serverReport),
    hasDraft: entry.draft !== null,
    hasUnsentEdit: entry.edits.length > 0,
    syncError: findSyncError(entry),
  };
}

/**
 * The phone's reports among the server's, latest start first.
 *
 * @param {object[]} options.fetchedReports The server's list, fetched at `fetchedAt` (0 when it never was).
 * @param {(report: object) => boolean} options.isMatch The list's filters, for the reports that the phone holds.
 */
export function mergeReportList({ entries, fetchedReports, fetchedAt, isMatch, user }) {
  const fetchedIds = new Set(fetchedReports.map(({ id }) => id));
  const listedReports = fetchedReports
    .map((report) => mergeReport(entries[report.id], report, user))
    .filter((report) => !report.hasUnsentEdit || isMatch(report));
  const phoneReports = Object.values(entries)
    .filter(({ id }) => !fetchedIds.has(id))
    .filter((entry) => hasUnsentWork(entry) || fetchedAt < entry.updatedAt + LIST_REQUEST_DURATION_MS)
    .map((entry) => mergeReport(entry, undefined, user))
    .filter(isMatch);

  return [...phoneReports, ...listedReports].sort(
    (first, second) =>
      Date.parse(second.startedAt) - Date.parse(first.startedAt) || (first.id < second.id ? 1 : -1),
  );
}
