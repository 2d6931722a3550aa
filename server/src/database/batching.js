import DataLoader from 'dataloader';

/**
 * Returns `addToBatch(runBatch, item)`. The calls of one turn of the event loop share one `runBatch(db, items)`, which
 * returns a result for each item. So concurrent callers share a round trip, and a lone one waits for nothing.
 *
 * @param {(runBatch: Function, items: unknown[]) => Promise<unknown[]>} dispatchBatch Calls `runBatch` with its `db`.
 */
export function createBatcher(dispatchBatch, maxBatchSize) {
  const loadersByBatchFunction = new Map();
  const loaderOptions = { cache: false, batchScheduleFn: setImmediate, maxBatchSize };

  return function addToBatch(runBatch, item) {
    if (!loadersByBatchFunction.has(runBatch)) {
      const loader = new DataLoader((items) => dispatchBatch(runBatch, items), loaderOptions);
      loadersByBatchFunction.set(runBatch, loader);
    }
    return loadersByBatchFunction.get(runBatch).load(item);
  };
}
