import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { dropUnusedPhotos } from './entryTransitions';
import { countQueuedRequests, createReportEntry, hasUnsentWork, reportEntrySchema } from './reportEntry';
import { StorageWriteError } from './StorageWriteError';

const KEY_PREFIX = 'report:';
/** Synced reports stay stored up to this size, so that they are listed offline before the read cache has them. */
export const MAX_SYNCED_CHARACTERS = 200_000;

function summarizeEntries(entries) {
  const entryList = Object.values(entries);
  return {
    entries,
    /** Reports with anything that exists only on this phone, drafts and conflicts included. */
    unsentCount: entryList.filter(hasUnsentWork).length,
    /** Reports that will be sent without any action of the user. */
    queuedCount: entryList.filter((entry) => countQueuedRequests(entry) > 0).length,
  };
}

/** The synced entries past MAX_SYNCED_CHARACTERS, counted from the newest. */
function listSurplusEntries(entries) {
  let characterCount = 0;
  return entries
    .filter((entry) => !hasUnsentWork(entry))
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .filter((entry) => {
      characterCount += JSON.stringify(entry).length;
      return characterCount > MAX_SYNCED_CHARACTERS;
    });
}

/** The stored entries, one key each, and their copy in `store`. The store changes only after the storage has. */
export async function openReportRepository({ entryStorage, photoFiles, createId }) {
  const { entries: storedEntries, unreadableKeys } = await entryStorage.readEntries(
    KEY_PREFIX,
    reportEntrySchema,
  );
  const keysByReportId = new Map(storedEntries.map(({ key, value }) => [value.id, key]));
  const store = createStore(() => ({
    ...summarizeEntries(Object.fromEntries(storedEntries.map(({ value }) => [value.id, value]))),
    unreadableCount: unreadableKeys.length,
    hasStorageError: false,
    /** The report whose request is in flight, and the requests answered since the queue was last empty. */
    sendingReportId: null,
    answeredRequestCount: 0,
  }));
  const runSerially = pLimit(1);

  // The photos of an unreadable entry are unknown, so no file can be called unused.
  if (unreadableKeys.length === 0) {
    const photoIds = storedEntries.flatMap(({ value }) => value.photos.map(({ id }) => id));
    await Promise.allSettled([photoFiles.removeAllExcept(new Set(photoIds))]);
  }

  function createKey(reportId) {
    const key = KEY_PREFIX + reportId;
    return unreadableKeys.includes(key) ? `${key}:${createId()}` : key;
  }

  async function writeEntry(entry) {
    const key = keysByReportId.get(entry.id) ?? createKey(entry.id);
    await entryStorage.writeEntry(key, entry);
    keysByReportId.set(entry.id, key);
  }

  async function removeEntry({ id }) {
    if (keysByReportId.has(id)) await entryStorage.removeEntry(keysByReportId.get(id));
    keysByReportId.delete(id);
  }

  async function commitEntry(entry) {
    const isEmpty = !hasUnsentWork(entry) && entry.serverReport === null;
    try {
      await (isEmpty ? removeEntry(entry) : writeEntry(entry));
    } catch (error) {
      store.setState({ hasStorageError: true });
      throw new StorageWriteError(`report ${entry.id}`, error);
    }
    const entries = { ...store.getState().entries, [entry.id]: entry };
    if (isEmpty) delete entries[entry.id];
    store.setState({ ...summarizeEntries(entries), hasStorageError: false });
  }

  /** They stay in the store, because an open form relies on the entry's `baseVersion`. */
  async function removeSurplusEntries() {
    const entries = Object.values(store.getState().entries).filter(({ id }) => keysByReportId.has(id));
    await Promise.allSettled(listSurplusEntries(entries).map(removeEntry));
  }

  async function applyTransition(reportId, getNextEntry) {
    const previousEntry = store.getState().entries[reportId] ?? createReportEntry(reportId);
    const nextEntry = getNextEntry(previousEntry);
    if (nextEntry === previousEntry) return previousEntry;

    const entry = { ...dropUnusedPhotos(nextEntry), updatedAt: Date.now() };
    await commitEntry(entry);
    const droppedPhotos = previousEntry.photos.filter(
      ({ id }) => !entry.photos.some((photo) => photo.id === id),
    );
    await photoFiles.removePhotos(droppedPhotos.map(({ id }) => id));
    if (!hasUnsentWork(entry)) await removeSurplusEntries();
    return entry;
  }

  /** Runs after all earlier updates and resolves to the new entry. A StorageWriteError leaves it as it was. */
  function updateEntry(reportId, getNextEntry) {
    return runSerially(applyTransition, reportId, getNextEntry);
  }

  return { store, updateEntry };
}
