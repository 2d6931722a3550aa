import {
  addPhotos,
  adoptBaseReport,
  clearSyncErrors,
  discardUnsentWork,
  keepPhoneCopy,
  keepServerCopy,
  queueEdit,
} from './entryTransitions';
import { createPhotoFiles } from './photoFiles';
import { createPhotoImporter } from './photoImporter';
import { isForbidden } from './reportEntry';
import { openReportRepository } from './reportRepository';
import { createReportSender } from './reportSender';

const EDIT_PRIVILEGES = ['reports.write', 'reports.review'];

/**
 * @typedef {object} ReportInput
 * @property {object} values For a draft, the form's values; for a save, the request's body without `version`.
 * @property {{ id: string, number: number, plate: string | null } | null} reservation
 * @property {object | null} baseReport The server's copy that the form was filled from, if it was.
 */

function hasGainedEditPrivilege(account, previousAccount) {
  return EDIT_PRIVILEGES.some(
    (privilege) =>
      account?.privileges.includes(privilege) && !previousAccount?.privileges.includes(privilege),
  );
}

/** What the user can do to a report. Each action resolves once it is stored, or rejects with a StorageWriteError. */
function createReportActions({ updateEntry, importedPhotoIds, createId, requestSync }) {
  async function storeInput(reportId, { values, reservation, baseReport }, applyRevision) {
    const newPhotoIds = values.photoIds.filter((photoId) => importedPhotoIds.has(photoId));
    const revision = { values, reservation, savedAt: Date.now() };
    await updateEntry(reportId, (entry) =>
      applyRevision(addPhotos(adoptBaseReport(entry, baseReport), newPhotoIds), revision),
    );
    for (const photoId of newPhotoIds) importedPhotoIds.delete(photoId);
  }

  async function updateAndSync(reportId, getNextEntry) {
    await updateEntry(reportId, getNextEntry);
    requestSync();
  }

  return {
    /** @param {ReportInput} input */
    saveDraft: (reportId, input) => storeInput(reportId, input, (entry, draft) => ({ ...entry, draft })),
    discardDraft: (reportId) =>
      updateEntry(reportId, (entry) => (entry.draft ? { ...entry, draft: null } : entry)),
    /** @param {ReportInput} input */
    async saveReport(reportId, input) {
      await storeInput(reportId, input, (entry, revision) => queueEdit(entry, revision, createId()));
      requestSync();
    },
    keepPhoneCopy: (reportId) => updateAndSync(reportId, (entry) => keepPhoneCopy(entry, createId())),
    keepServerCopy: (reportId) => updateAndSync(reportId, keepServerCopy),
    retryReport: (reportId) => updateAndSync(reportId, clearSyncErrors),
    discardUnsentWork: (reportId) => updateEntry(reportId, discardUnsentWork),
  };
}

async function restorePickedPhotos(importer, store, saveDraft) {
  const { reportId, photoIds } = (await importer.recoverPhotos()) ?? {};
  const draft = store.getState().entries[reportId]?.draft;
  if (!draft) return;
  const values = { ...draft.values, photoIds: [...draft.values.photoIds, ...photoIds] };
  await saveDraft(reportId, { values, reservation: draft.reservation, baseReport: null });
}

/** One user's report queue. docs/rules/reports.md describes its states and its stored format. */
export async function createReportSync(dependencies) {
  const { userId, device, queryClient, sessionStore, entryStorage, requestSync } = dependencies;
  const { createId } = device;
  const photoFiles = createPhotoFiles(device.files, userId);
  const repository = await openReportRepository({ entryStorage, photoFiles, createId });
  const { store, updateEntry } = repository;
  const importer = createPhotoImporter({ device, entryStorage, photoFiles });
  const { importedPhotoIds, importPhotos } = importer;
  const actions = createReportActions({ updateEntry, importedPhotoIds, createId, requestSync });
  const onAnswered = () => queryClient.invalidateQueries();
  const sender = createReportSender({ ...dependencies, repository, photoFiles, onAnswered });

  // A photo that cannot be recovered must not keep the app from opening: the draft is intact.
  await Promise.allSettled([restorePickedPhotos(importer, store, actions.saveDraft)]);

  /** Never rejects: the store's `hasStorageError` reports a failed write. */
  async function retryForbiddenReports() {
    const forbiddenEntries = Object.values(store.getState().entries).filter(isForbidden);
    await Promise.allSettled(forbiddenEntries.map(({ id }) => actions.retryReport(id)));
  }

  const unsubscribeFromSession = sessionStore.subscribe(({ account }, previousSession) => {
    if (hasGainedEditPrivilege(account, previousSession.account)) retryForbiddenReports();
  });

  /** The actions keep working, so that a form that closes with the session still stores its draft. */
  function stopReportSync() {
    sender.stop();
    unsubscribeFromSession();
    if (sessionStore.getState().token === null) device.clearDownloads();
  }

  return {
    ...actions,
    store,
    importPhotos,
    getPhotoPath: photoFiles.getPath,
    retryForbiddenReports,
    sendNext: sender.sendNext,
    stop: stopReportSync,
  };
}
