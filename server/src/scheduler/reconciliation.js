// Every read of a cycle applies the last heartbeat gap to it. This job visits the
// cycles that nothing would read in time, and corrects the rows of other tables.
import {
  formatIsoTime,
  MAX_CLOCK_SKEW_MS,
  reconcileCycle,
} from '@stillwell/domain';
import { and, between, eq, gt, inArray, sql } from 'drizzle-orm';

import {
  INITIAL_RECONCILIATION_CURSOR,
  IS_HEARTBEAT_ROW,
} from '../application/cycle/heartbeat.js';
import { rescheduleFutureDeliveries } from '../application/sms/deliveries.js';
import { cycles, events, heartbeats } from '../db/schema.js';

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

// A fast clock ends pauses early, and reconcileCycle restores them.
const deletePrematureResumeEvents = (db, userIds, now) =>
  db
    .delete(events)
    .where(
      and(
        inArray(events.userId, userIds),
        eq(events.type, 'resume'),
        gt(events.at, now),
        gt(events.createdAt, sql`${events.at} + ${MAX_CLOCK_SKEW_MS}`),
      ),
    );

// `createdAt` marks a moved event, as `scheduledAt` marks a moved cycle.
const correctEventTimes = async (db, userIds, heartbeat, now) => {
  const { clockStepMs, slowClockFromAt, slowClockUntilAt } = heartbeat;
  const shiftEvents = condition =>
    db
      .update(events)
      .set({
        at: sql`least(${events.at} + ${clockStepMs}, ${now})`,
        createdAt: now,
      })
      .where(and(inArray(events.userId, userIds), condition));
  if (clockStepMs < 0) {
    await deletePrematureResumeEvents(db, userIds, now);
    await shiftEvents(gt(events.at, now + MAX_CLOCK_SKEW_MS));
  } else if (clockStepMs > 0) {
    await shiftEvents(
      between(events.createdAt, slowClockFromAt, slowClockUntilAt),
    );
  }
};

const listUserIds = rows => rows.map(({ userId }) => userId);

/** Reconciles one batch of accounts, and returns true if more remain. */
export const reconcileAccounts = async ({ db, clock, logger }) => {
  const [heartbeat] = await db
    .select()
    .from(heartbeats)
    .where(IS_HEARTBEAT_ROW);
  const cursor = heartbeat?.reconciliationCursor ?? null;
  if (cursor === null) {
    return false;
  }
  const now = clock.now();
  if (cursor === INITIAL_RECONCILIATION_CURSOR) {
    logHeartbeatGap(logger, heartbeat);
    if (heartbeat.clockStepMs < 0) {
      await rescheduleFutureDeliveries(db, now);
    }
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
  await db
    .update(cycles)
    .set({ nextActionAt: now })
    .where(inArray(cycles.userId, listUserIds(affectedRows)));
  await correctEventTimes(db, listUserIds(rows), heartbeat, now);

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
