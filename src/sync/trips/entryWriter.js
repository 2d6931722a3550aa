/**
 * Returns `saveEntry(key, value)`, where a null value removes the entry. It never rejects, so that a trip still runs
 * from memory on a full phone: a failed write goes to `onResult` and is repeated with every later one.
 *
 * @param {(hasFailed: boolean) => void} onResult
 */
export function createEntryWriter(entryStorage, onResult) {
  const unsavedValues = new Map();

  async function flushEntry([key, value]) {
    await (value === null ? entryStorage.removeEntry(key) : entryStorage.writeEntry(key, value));
    if (unsavedValues.get(key) === value) unsavedValues.delete(key);
  }

  return async function saveEntry(key, value) {
    unsavedValues.set(key, value);
    const results = await Promise.allSettled([...unsavedValues].map(flushEntry));
    onResult(results.some(({ status }) => status === 'rejected'));
  };
}
