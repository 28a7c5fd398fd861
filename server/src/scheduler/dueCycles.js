import { SECOND_MS } from '@stillwell/domain';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';

import { advanceAccounts } from '../application/cycle/advanceAccounts.js';
import { recordHeartbeat } from '../application/cycle/heartbeat.js';
import { prepareQuery, runTransaction } from '../db/client.js';
import { cycles } from '../db/schema.js';
import { FAILED_ROW_DELAY_MS, runBatch } from '../lib/batches.js';
import { getElapsedMs } from '../lib/elapsedTime.js';
import { listUserIds } from '../lib/rows.js';

const BATCH_SIZE = 100;
const LOCKED_BATCH_SIZE = 10;
const MAX_SKIP_DURATION_MS = SECOND_MS;
const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;

const selectDueCycles = db =>
  db
    .select({ userId: cycles.userId })
    .from(cycles)
    .where(
      and(
        eq(cycles.isAlertNext, sql.placeholder('isAlertNext')),
        lte(cycles.nextActionAt, sql.placeholder('dueAt')),
      ),
    )
    .orderBy(cycles.nextActionAt);

const claimDueCycles = prepareQuery(db =>
  selectDueCycles(db).limit(BATCH_SIZE).for('update', { skipLocked: true }),
);
const queryDueCycles = prepareQuery(db =>
  selectDueCycles(db).limit(LOCKED_BATCH_SIZE),
);

const listDueUserIds = async (runQuery, db, dueAt) =>
  listUserIds([
    ...(await runQuery(db, { dueAt, isAlertNext: true })),
    ...(await runQuery(db, { dueAt, isAlertNext: false })),
  ]);

const postponeCycles = (db, userIds, now) =>
  runTransaction(db, tx =>
    tx
      .update(cycles)
      .set({ nextActionAt: now + FAILED_ROW_DELAY_MS })
      .where(
        and(inArray(cycles.userId, userIds), lte(cycles.nextActionAt, now)),
      ),
  );

const advanceBatch = async (context, pushQueue, jobName, selectIds) => {
  const { selectedCount, failedIds } = await runBatch(context, jobName, {
    selectIds,
    processIds: (tx, userIds) => advanceAccounts(context, tx, userIds),
    onCommit: pushQueue.enqueuePushes,
  });
  if (failedIds.length > 0) {
    await postponeCycles(context.db, failedIds, context.clock.now());
  }
  return selectedCount;
};

/** Advances one batch of due cycles, and returns true if more may be due. */
export const advanceDueCycles = async (context, pushQueue) =>
  (await advanceBatch(context, pushQueue, 'cycles', tx =>
    listDueUserIds(claimDueCycles, tx, context.clock.now()),
  )) >= BATCH_SIZE;

/**
 * Returns advanceDueCycles as a job's `runPass` that also writes the heartbeat.
 * A pass that throws writes none, so that time counts as an outage.
 */
export const createCyclePass = (context, pushQueue) => {
  let lastBeatAt = -Infinity;
  return async () => {
    const hasMoreCycles = await advanceDueCycles(context, pushQueue);
    if (getElapsedMs(context.clock, lastBeatAt) >= HEARTBEAT_INTERVAL_MS) {
      const { now } = await runTransaction(context.db, tx =>
        recordHeartbeat(context, tx),
      );
      lastBeatAt = now;
    }
    return hasMoreCycles;
  };
};

/**
 * Waits for the lock of each cycle that advanceDueCycles keeps skipping. Parallel
 * requests pass a row lock from one to the next, so it is never free.
 */
export const advanceLockedCycles = async (context, pushQueue) => {
  const dueAt = context.clock.now() - MAX_SKIP_DURATION_MS;
  const userIds = await listDueUserIds(queryDueCycles, context.db, dueAt);
  for (const userId of userIds) {
    await advanceBatch(context, pushQueue, 'lockedCycles', () => [userId]);
  }
  return false;
};
