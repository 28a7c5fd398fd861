import { DAY_MS, RETENTION_DAYS } from '@stillwell/domain';
import { and, inArray, isNull, lte } from 'drizzle-orm';

import { runTransaction } from '../../db/client.js';
import { users } from '../../db/schema.js';
import { runBatch } from '../../lib/batches.js';
import { listIds } from '../../lib/rows.js';
import { readTimeBounds } from '../cycle/heartbeat.js';
import { lockCycles } from './accounts.js';
import { isOlderThan } from './retention.js';

// Covers the imprecision of lastUsedAt.
const ABANDONED_ERASURE_DELAY_MS = DAY_MS;
const BATCH_SIZE = 100;

const scheduleAbandonedErasures = (db, now) =>
  runTransaction(db, tx =>
    tx
      .update(users)
      .set({ eraseAt: now + ABANDONED_ERASURE_DELAY_MS })
      .where(
        and(
          isNull(users.eraseAt),
          isOlderThan(users.lastUsedAt, RETENTION_DAYS.abandonedAccount, now),
        ),
      )
      .limit(BATCH_SIZE),
  );

/**
 * Erases one batch of deleted, unconsented and abandoned accounts, and returns
 * true if more may be due. Foreign keys cascade to the other tables.
 */
export const eraseDueAccounts = async context => {
  const { earliestAt } = await readTimeBounds(context, context.db);
  const isDue = lte(users.eraseAt, earliestAt);
  await scheduleAbandonedErasures(context.db, earliestAt);
  const { selectedCount, failedIds } = await runBatch(context, 'erasure', {
    selectIds: tx =>
      tx
        .select({ id: users.id })
        .from(users)
        .where(isDue)
        .orderBy(users.eraseAt)
        .limit(BATCH_SIZE)
        .then(listIds),
    processIds: async (tx, userIds) => {
      await lockCycles(tx, userIds);
      await tx.delete(users).where(and(inArray(users.id, userIds), isDue));
    },
  });
  return selectedCount - failedIds.length === BATCH_SIZE;
};
