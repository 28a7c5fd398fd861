import { DAY_MS, getAgeCutoff, RETENTION_DAYS } from '@stillwell/domain';
import { and, inArray, isNull, lte } from 'drizzle-orm';

import { runTransaction } from '../../db/client.js';
import { users } from '../../db/schema.js';
import { runBatch } from '../../lib/batches.js';
import { listIds } from '../../lib/rows.js';
import { readCurrentHeartbeat } from '../cycle/heartbeat.js';
import { lockCycles } from './accounts.js';
import { isOlderThan, UNCONSENTED_RETENTION_MS } from './retention.js';

// Covers the imprecision of lastUsedAt.
const ABANDONED_ERASURE_DELAY_MS = DAY_MS;
const BATCH_SIZE = 100;

/** Returns the latest due `eraseAt`. None is set more than UNCONSENTED_RETENTION_MS ahead. */
const getErasureCutoff = heartbeat =>
  getAgeCutoff(heartbeat, UNCONSENTED_RETENTION_MS) + UNCONSENTED_RETENTION_MS;

const scheduleAbandonedErasures = (db, heartbeat) =>
  runTransaction(db, tx =>
    tx
      .update(users)
      .set({
        // The cutoff after the delay, during which it can stop subtracting a gap.
        eraseAt: getErasureCutoff({
          ...heartbeat,
          lastBeatAt: heartbeat.lastBeatAt + ABANDONED_ERASURE_DELAY_MS,
        }),
      })
      .where(
        and(
          isNull(users.eraseAt),
          isOlderThan(
            users.lastUsedAt,
            RETENTION_DAYS.abandonedAccount,
            heartbeat,
          ),
        ),
      )
      .limit(BATCH_SIZE),
  );

/**
 * Erases one batch of deleted, unconsented and abandoned accounts, and returns
 * true if more may be due. Foreign keys cascade to the other tables.
 */
export const eraseDueAccounts = async context => {
  const heartbeat = await readCurrentHeartbeat(context, context.db);
  const isDue = lte(users.eraseAt, getErasureCutoff(heartbeat));
  await scheduleAbandonedErasures(context.db, heartbeat);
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
