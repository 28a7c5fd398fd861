import { setTimeout as sleep } from 'node:timers/promises';

import { eq, min } from 'drizzle-orm';

import { cycles, deliveries } from '../../server/src/db/schema.js';

const POLLING_INTERVAL_MS = 20;

const findMinimum = async (db, table, column) => {
  const [{ value }] = await db.select({ value: min(column) }).from(table);
  return value ?? Infinity;
};

export const findNextSmsTime = db =>
  findMinimum(db, deliveries, deliveries.nextAttemptAt);

const findNextWorkTime = async db =>
  Math.min(
    await findMinimum(db, cycles, cycles.nextActionAt),
    await findNextSmsTime(db),
  );

const waitUntilIdle = async ({ db, clock }) => {
  while (
    (await findNextWorkTime(db)) <= clock.now() ||
    (await db.$count(deliveries, eq(deliveries.isLeased, true))) > 0
  ) {
    await sleep(POLLING_INTERVAL_MS);
  }
};

/** Moves the clock from event to event, so that each happens at its own time. */
export const advanceClock = async (context, durationMs, addClockOffset) => {
  let remainingMs = durationMs;
  await waitUntilIdle(context);
  while (remainingMs > 0) {
    const delayMs = (await findNextWorkTime(context.db)) - context.clock.now();
    const stepMs = Math.min(Math.max(delayMs, 0), remainingMs);
    await addClockOffset(stepMs);
    remainingMs -= stepMs;
    await waitUntilIdle(context);
  }
};
