const MAX_VALUE_BYTES = 2_000_000;
const MAX_TOTAL_BYTES = 6_000_000;

/** AsyncStorage in memory, with Android's limits. `setFull(true)` makes every write fail. */
export function createMemoryStorage() {
  const values = new Map();
  let totalBytes = 0;
  let isFull = false;

  const countStoredBytes = (key) => Buffer.byteLength(values.get(key) ?? '');

  return {
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      const byteCount = Buffer.byteLength(value);
      const newTotalBytes = totalBytes - countStoredBytes(key) + byteCount;
      if (isFull || byteCount > MAX_VALUE_BYTES || newTotalBytes > MAX_TOTAL_BYTES) {
        throw new Error(`Storage is full: cannot write ${byteCount} bytes to ${key}`);
      }
      totalBytes = newTotalBytes;
      values.set(key, value);
    },
    async removeItem(key) {
      totalBytes -= countStoredBytes(key);
      values.delete(key);
    },
    setFull(value) {
      isFull = value;
    },
  };
}
