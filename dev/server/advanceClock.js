import { setTimeout as sleep } from 'node:timers/promises';

import { eq } from 'drizzle-orm';

import { recordHeartbeat } from '../../server/src/application/cycle/heartbeat.js';
import { runTransaction } from '../../server/src/db/client.js';
import { findMinimum } from '../../server/src/db/findMinimum.js';
import { cycles, deliveries } from '../../server/src/db/schema.js';

const POLL_INTERVAL_MS = 20;

export const findNextSmsTime = db => findMinimum(db, deliveries.nextAttemptAt);

const findNextDueTime = async db =>
  Math.min(
    await findMinimum(db, cycles.nextActionAt),
    await findNextSmsTime(db),
  );

const waitUntilIdle = async ({ db, clock }) => {
  while (
    (await findNextDueTime(db)) <= clock.now() ||
    (await db.$count(deliveries, eq(deliveries.isLeased, true))) > 0
  ) {
    await sleep(POLL_INTERVAL_MS);
  }
};

export const writeHeartbeat = context =>
  runTransaction(context.db, tx => recordHeartbeat(context, tx));

/** Runs `stepClock` with no outage hold, since the step leaves a heartbeat gap. */
const runWithoutOutageHold = async (context, stepClock) => {
  const { config } = context;
  const { outageHoldMs } = config;
  config.outageHoldMs = 0;
  try {
    await stepClock();
    await writeHeartbeat(context);
  } finally {
    config.outageHoldMs = outageHoldMs;
  }
};

/** Moves the clock from one due time to the next, so that each job runs on time. */
export const advanceClock = async (context, durationMs, addClockOffset) => {
  let remainingMs = durationMs;
  await waitUntilIdle(context);
  while (remainingMs > 0) {
    const delayMs = (await findNextDueTime(context.db)) - context.clock.now();
    const stepMs = Math.min(Math.max(delayMs, 0), remainingMs);
    await runWithoutOutageHold(context, () => addClockOffset(stepMs));
    remainingMs -= stepMs;
    await waitUntilIdle(context);
  }
};
