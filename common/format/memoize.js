const MAX_ENTRY_COUNT = 5000;

/** Caches the results of a function of primitive arguments. The cache starts again past MAX_ENTRY_COUNT. */
export function memoizeFunction(computeResult) {
  const resultsByKey = new Map();

  return function getResult(...values) {
    const key = values.join('|');
    if (!resultsByKey.has(key)) {
      if (resultsByKey.size >= MAX_ENTRY_COUNT) resultsByKey.clear();
      resultsByKey.set(key, computeResult(...values));
    }
    return resultsByKey.get(key);
  };
}
