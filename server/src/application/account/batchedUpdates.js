import { batchCalls } from '../../db/batchCalls.js';
import { runTransaction } from '../../db/client.js';
import { isInstanceError } from '../../lib/batches.js';
import { listUserIds } from '../../lib/rows.js';
import { claimAccounts, updateAccount } from './accounts.js';

/**
 * Commits the first of `updates` for each account that is not locked, and returns
 * a Map from each committed update to its result. If one throws, none is committed.
 */
const runSharedTransaction = (context, updates) =>
  runTransaction(context.db, async tx => {
    const results = new Map();
    const userIds = listUserIds(updates);
    for (const account of await claimAccounts(context, tx, userIds)) {
      const update = updates[userIds.indexOf(account.user.id)];
      results.set(update, await update.callback(tx, account));
    }
    return results;
  }).catch(error => {
    if (isInstanceError(error)) {
      throw error;
    }
    return new Map();
  });

const runUpdate = batchCalls(async (context, updates) => {
  const results =
    updates.length > 1
      ? await runSharedTransaction(context, updates)
      : new Map();
  return updates.map(update =>
    results.has(update)
      ? results.get(update)
      : updateAccount(context, update.userId, update.callback),
  );
});

/**
 * Like updateAccount, but concurrent calls share one transaction. A call that the
 * shared transaction does not commit gets its own, so that one account's lock or
 * error fails no other.
 */
export const updateAccountInBatch = (context, userId, callback) =>
  runUpdate(context, { userId, callback });
