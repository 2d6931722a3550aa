import { saveReport, uploadPhoto } from '@redlane/common/api/reports';
import { isRefusal } from '../isRefusal';
import { acknowledgeEdit, acknowledgePhoto, markEditSent, refuseEdit, refusePhoto } from './entryTransitions';
import { hasSendableEdit, listQueuedPhotos } from './reportEntry';

/** A report's text goes before every photo, until it has failed this many times more than the photo. */
const PHOTO_RANK = 3;
const MISSING_FILE_ERROR = { status: null, code: 'photo_file_missing' };

/** True when the next request would fail the same way, whatever its report. */
function affectsAllRequests(error) {
  return error.isUnreachable || error.status === 401 || error.status === 429;
}

/** Each request is `{ id, reportId, photoId, rank }`, with a null `photoId` for the report's text. */
function listRequests(entry) {
  const reportId = entry.id;
  if (hasSendableEdit(entry)) return [{ id: reportId, reportId, photoId: null, rank: 0 }];
  return listQueuedPhotos(entry).map(({ id }) => ({ id, reportId, photoId: id, rank: PHOTO_RANK }));
}

/** The Queue that syncLoop.js drives. `onAnswered` is called once after each run of answered requests. */
export function createReportSender({ apiClient, connectionStore, repository, photoFiles, onAnswered }) {
  const { store, updateEntry } = repository;
  const failureCountsByRequestId = new Map();
  const passErrorsByRequestId = new Map();
  let isStopped = false;

  /** After stop(), a later launch may own the storage. It repeats the request and gets the answer itself. */
  function recordAnswer(reportId, isAwaited, getNextEntry) {
    return updateEntry(reportId, (entry) => (!isStopped && isAwaited(entry) ? getNextEntry(entry) : entry));
  }

  async function sendEdit({ reportId }) {
    const { edits, baseVersion } = await updateEntry(reportId, (entry) =>
      isStopped || entry.edits[0]?.isSent ? entry : markEditSent(entry),
    );
    if (isStopped || edits.length === 0) return;

    const [{ values, idempotencyKey }] = edits;
    const isAwaited = (entry) => entry.edits[0]?.idempotencyKey === idempotencyKey;
    try {
      const report = await saveReport(
        apiClient,
        reportId,
        { ...values, version: baseVersion },
        idempotencyKey,
      );
      await recordAnswer(reportId, isAwaited, (entry) => acknowledgeEdit(entry, report));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await recordAnswer(reportId, isAwaited, (entry) => refuseEdit(entry, error));
    }
  }

  async function sendPhoto({ reportId, photoId }) {
    const isAwaited = (entry) => entry.photos.some(({ id }) => id === photoId);
    const recordRefusal = (error) =>
      recordAnswer(reportId, isAwaited, (entry) => refusePhoto(entry, photoId, error));
    const bytes = await photoFiles.readPhoto(photoId);
    if (bytes === null) return recordRefusal(MISSING_FILE_ERROR);

    try {
      const photo = await uploadPhoto(apiClient, reportId, photoId, bytes);
      await recordAnswer(reportId, isAwaited, (entry) => acknowledgePhoto(entry, photo));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await recordRefusal(error);
    }
  }

  function findNextRequest() {
    const getPriority = ({ id, rank }) => rank + (failureCountsByRequestId.get(id) ?? 0);
    return Object.values(store.getState().entries)
      .sort((first, second) => first.updatedAt - second.updatedAt)
      .flatMap(listRequests)
      .filter(({ id }) => !passErrorsByRequestId.has(id))
      .sort((first, second) => getPriority(first) - getPriority(second))[0];
  }

  /** Rejects with the pass's first error, so that the loop retries after its backoff. */
  function endPass() {
    const [firstError] = passErrorsByRequestId.values();
    const { sendingReportId, answeredRequestCount } = store.getState();
    passErrorsByRequestId.clear();
    if (sendingReportId !== null) store.setState({ sendingReportId: null, answeredRequestCount: 0 });
    if (answeredRequestCount > 0 && !isStopped) onAnswered();
    if (firstError) throw firstError;
    return false;
  }

  async function sendNext() {
    // An edit that was never attempted can still be replaced, so offline edits become one version.
    const request = isStopped || connectionStore.getState().isOffline ? null : findNextRequest();
    if (!request) return endPass();

    store.setState({ sendingReportId: request.reportId });
    try {
      await (request.photoId ? sendPhoto(request) : sendEdit(request));
      failureCountsByRequestId.delete(request.id);
      store.setState({ answeredRequestCount: store.getState().answeredRequestCount + 1 });
    } catch (error) {
      failureCountsByRequestId.set(request.id, (failureCountsByRequestId.get(request.id) ?? 0) + 1);
      passErrorsByRequestId.set(request.id, error);
      if (affectsAllRequests(error)) return endPass();
    }
    return true;
  }

  function stopSender() {
    isStopped = true;
  }

  return { sendNext, stop: stopSender };
}
