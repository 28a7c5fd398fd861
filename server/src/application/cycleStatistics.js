import { and, count, eq, inArray, lte } from 'drizzle-orm';

import { findMinimum } from '../db/findMinimum.js';
import { cycles } from '../db/schema.js';
import { FAILED_ROW_DELAY_MS } from '../lib/batches.js';

/**
 * Returns the time since the oldest grace end that has no alert yet, or 0. A
 * row that fails is postponed, so its `nextActionAt` only narrows the search.
 */
export const getAlertLagMs = async (db, now) => {
  const graceEndsAt = await findMinimum(
    db,
    cycles.graceEndsAt,
    and(
      // The leading column of the index that covers nextActionAt.
      inArray(cycles.isAlertNext, [false, true]),
      lte(cycles.nextActionAt, now + 2 * FAILED_ROW_DELAY_MS),
      inArray(cycles.state, ['Active', 'Paused']),
    ),
  );
  return Math.max(0, now - graceEndsAt);
};

/** Returns the time for which the oldest due reminder or alert has waited, or 0. */
export const getSchedulerLagMs = async (db, now) => {
  const findFirstActionTime = isAlertNext =>
    findMinimum(db, cycles.nextActionAt, eq(cycles.isAlertNext, isAlertNext));
  return Math.max(
    await getAlertLagMs(db, now),
    now - (await findFirstActionTime(true)),
    now - (await findFirstActionTime(false)),
  );
};

/** Lists {state, accountCount} for each stored state and null. Scans the table. */
export const countAccountsByState = async db => {
  const rows = await db
    .select({ state: cycles.state, accountCount: count() })
    .from(cycles)
    .groupBy(cycles.state);
  return [...cycles.state.enumValues, null].map(
    state =>
      rows.find(row => row.state === state) ?? { state, accountCount: 0 },
  );
};
