import { SECOND_MS } from '@stillwell/domain';

import { runTransaction } from '../db/client.js';
import { isDatabaseUnavailableError } from '../db/errors.js';

export const FAILED_ROW_DELAY_MS = 10 * SECOND_MS;

/** Returns true if `error` would occur for any row of a batch. */
export const isInstanceError = error =>
  error.code === 'unhealthy' || isDatabaseUnavailableError(error);

/**
 * Runs `selectIds(tx)` and `processIds(tx, ids)` in one transaction. If that
 * throws, each id is processed in a transaction of its own, so that a failing
 * row blocks no other; `processIds` must therefore lock its rows. `onCommit`
 * receives the result of each committed `processIds`.
 */
export const runBatch = async (
  { db, logger, metrics },
  jobName,
  { selectIds, processIds, onCommit },
) => {
  let ids = [];
  const failedIds = [];

  const recordRowError = (id, error) => {
    if (isInstanceError(error)) {
      throw error;
    }
    failedIds.push(id);
    logger.error({ err: error, job: jobName, id }, 'Row failed');
    metrics.jobErrors.inc({ task: jobName });
  };

  const processEachId = async batchError => {
    if (ids.length === 0) {
      throw batchError;
    }
    for (const id of ids) {
      await runTransaction(db, tx => processIds(tx, [id])).then(
        onCommit,
        error => recordRowError(id, error),
      );
    }
  };

  await runTransaction(db, async tx => {
    ids = await selectIds(tx);
    return ids.length > 0 && processIds(tx, ids);
  }).then(result => ids.length > 0 && onCommit?.(result), processEachId);
  return { selectedCount: ids.length, failedIds };
};
