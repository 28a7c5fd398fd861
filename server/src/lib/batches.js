import { SECOND_MS } from '@stillwell/domain';

import { isConnectionError } from '../db/client.js';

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
      if (isConnectionError(error)) {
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
