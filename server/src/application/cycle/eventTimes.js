import { MAX_CLOCK_SKEW_MS } from '@stillwell/domain';
import { and, between, eq, gt, inArray, sql } from 'drizzle-orm';

import { events } from '../../db/schema.js';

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

/**
 * Moves the events of `userIds` along with the clock step in `heartbeat`.
 * `createdAt` marks a moved event, as `scheduledAt` marks a moved cycle.
 */
export const correctEventTimes = async (db, userIds, heartbeat, now) => {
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
