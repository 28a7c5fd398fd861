import { eq, lte } from 'drizzle-orm';

import { cycles, deliveries } from '../../server/src/db/schema.js';

/** Resolves to true if no cycle is due and no SMS is queued. */
export const isSchedulerIdle = async ({ db, clock }) =>
  (await db.$count(cycles, lte(cycles.nextActionAt, clock.now()))) === 0 &&
  (await db.$count(deliveries, eq(deliveries.status, 'queued'))) === 0;
