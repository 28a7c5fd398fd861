// Every read of a cycle applies the last heartbeat gap to it. This job visits the
// cycles that nothing would read in time, and corrects the rows of other tables.
import { formatIsoTime, reconcileCycle } from '@stillwell/domain';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';

import { correctEventTimes } from '../application/cycle/eventTimes.js';
import {
  findHeartbeat,
  INITIAL_RECONCILIATION_CURSOR,
  IS_HEARTBEAT_ROW,
} from '../application/cycle/heartbeat.js';
import { rescheduleFutureDeliveries } from '../application/sms/deliveries.js';
import { correctFutureDeliveries } from '../application/sms/deliveryTimes.js';
import { runTransaction } from '../db/client.js';
import { cycles, heartbeats } from '../db/schema.js';
import { listUserIds } from '../lib/rows.js';

const BATCH_SIZE = 500;

const logHeartbeatGap = (logger, heartbeat) =>
  logger.warn(
    {
      gapEndedAt: formatIsoTime(heartbeat.lastGapEndedAt),
      outageStartedAt: formatIsoTime(heartbeat.outageStartedAt),
      holdEndsAt: formatIsoTime(heartbeat.holdEndsAt),
      clockStepMs: heartbeat.clockStepMs,
    },
    'Outage or clock step detected',
  );

// `least` keeps the cycle reachable if `now` comes from a clock that is ahead.
const makeCyclesDue = (db, userIds, now) =>
  db
    .update(cycles)
    .set({
      nextActionAt: sql`least(coalesce(${cycles.nextActionAt}, ${now}), ${now})`,
    })
    .where(inArray(cycles.userId, userIds));

/** Reconciles one batch of accounts, and returns true if more remain. */
export const reconcileAccounts = async ({ db, clock, logger }) => {
  const heartbeat = await findHeartbeat(db);
  const now = clock.now();
  // On every pass: an instance with a fast clock sends until it detects the conflict.
  if (heartbeat?.clockStepMs < 0) {
    await runTransaction(db, tx => rescheduleFutureDeliveries(tx, now));
  }
  const cursor = heartbeat?.reconciliationCursor ?? null;
  if (cursor === null) {
    return false;
  }
  if (cursor === INITIAL_RECONCILIATION_CURSOR) {
    logHeartbeatGap(logger, heartbeat);
  }

  const rows = await db
    .select()
    .from(cycles)
    .where(gt(cycles.userId, cursor))
    .orderBy(cycles.userId)
    .limit(BATCH_SIZE);
  const affectedRows = rows.filter(
    row => reconcileCycle(row, heartbeat, now) !== row,
  );
  await makeCyclesDue(db, listUserIds(affectedRows), now);
  await correctEventTimes(db, listUserIds(rows), heartbeat, now);
  await correctFutureDeliveries(db, listUserIds(rows), heartbeat, now);

  const nextCursor = rows[BATCH_SIZE - 1]?.userId ?? null;
  await db
    .update(heartbeats)
    .set({ reconciliationCursor: nextCursor })
    .where(
      // A new gap or another instance may have moved the cursor meanwhile.
      and(
        IS_HEARTBEAT_ROW,
        eq(heartbeats.lastGapEndedAt, heartbeat.lastGapEndedAt),
        eq(heartbeats.reconciliationCursor, cursor),
      ),
    );
  return nextCursor !== null;
};
