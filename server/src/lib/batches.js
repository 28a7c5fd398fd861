import { SECOND_MS } from '@stillwell/domain';

import { runTransaction } from '../db/client.js';
import { isDatabaseUnavailableError } from '../db/errors.js';

export const FAILED_ROW_DELAY_MS = 10 * SECOND_MS;

/**
 * Repeats a failed batch as one `processIds([id])` per row, so that a row that
 * throws blocks no other. Returns the ids that threw again.
 */
export const processRowByRow = async (context, task, ids, processIds) => {
  const failedIds = [];
  for (const id of ids) {
    try {
      await processIds([id]);
    } catch (error) {
      if (isDatabaseUnavailableError(error)) {
        throw error;
      }
      failedIds.push(id);
      context.logger.error({ err: error, job: task, id }, 'Row failed');
      context.metrics.jobErrors.inc({ task });
    }
  }
  return failedIds;
};

/** Calls `processIds(ids)`, row by row if it throws, and returns the failed ids. */
export const processBatch = async (context, task, ids, processIds) => {
  if (ids.length === 0) {
    return [];
  }
  try {
    await processIds(ids);
    return [];
  } catch {
    return processRowByRow(context, task, ids, processIds);
  }
};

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
    if (isDatabaseUnavailableError(error)) {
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
