import DataLoader from 'dataloader';

import { memoizeByObject } from './memoize.js';

const LOADER_OPTIONS = {
  cache: false,
  // A larger batch saves little, and one slow row would delay more requests.
  maxBatchSize: 8,
  // The next event loop iteration reads the requests that arrive during this one.
  batchScheduleFn: dispatchBatch =>
    setImmediate(() => setImmediate(dispatchBatch)),
};

/**
 * Returns `(scope, item) => result`. The calls of two event loop iterations with
 * the same `scope` share one `processItems(scope, items)`, which resolves to a
 * result, or the promise of one, per item. No call waits for a later one.
 */
export const batchCalls = processItems => {
  const getLoader = memoizeByObject(
    scope =>
      new DataLoader(items => processItems(scope, items), LOADER_OPTIONS),
  );
  return (scope, item) => getLoader(scope).load(item);
};
