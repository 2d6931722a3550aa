/** Stored with every entry. A change of an entry's shape raises it and adds a migration to readEntry. */
const FORMAT_VERSION = 1;

/**
 * JSON entries under one namespace of the device's storage, one key each, validated on read.
 * An entry that cannot be read is left untouched, and does not affect the others.
 */
export function createEntryStorage(storage, namespace) {
  const getStorageKey = (key) => `${namespace}:${key}`;

  /** Returns null for a missing or unreadable entry. */
  async function readEntry(key, schema) {
    try {
      const { formatVersion, value } = JSON.parse(await storage.getItem(getStorageKey(key)));
      return formatVersion === FORMAT_VERSION ? schema.parse(value) : null;
    } catch {
      return null;
    }
  }

  /** Reads the entries whose key starts with `keyPrefix`, in key order. */
  async function readEntries(keyPrefix, schema) {
    const keys = (await storage.getAllKeys())
      .filter((storageKey) => storageKey.startsWith(getStorageKey(keyPrefix)))
      .map((storageKey) => storageKey.slice(getStorageKey('').length))
      .sort();
    const results = await Promise.all(
      keys.map(async (key) => ({ key, value: await readEntry(key, schema) })),
    );
    return {
      entries: results.filter(({ value }) => value !== null),
      unreadableKeys: results.filter(({ value }) => value === null).map(({ key }) => key),
    };
  }

  /** Rejects when the storage is full. */
  function writeEntry(key, value) {
    return storage.setItem(getStorageKey(key), JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
  }

  const removeEntry = (key) => storage.removeItem(getStorageKey(key));

  return { readEntry, readEntries, writeEntry, removeEntry };
}
