import { SECOND_MS } from '@stillwell/domain';
import { and, eq, inArray, isNull, lt, lte, sql } from 'drizzle-orm';

import { lockCycles } from '../application/accounts.js';
import { advanceAccounts } from '../application/advanceAccounts.js';
import { prepareQuery, runTransaction } from '../db/client.js';
import { consents, cycles } from '../db/schema.js';

const BATCH_SIZE = 100;
const FAILED_ROW_DELAY_MS = 10 * SECOND_MS;

const claimDueCycles = prepareQuery(db =>
  db
    .select({ userId: cycles.userId })
    .from(cycles)
    .where(lte(cycles.nextActionAt, sql.placeholder('now')))
    .orderBy(cycles.nextActionAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true }),
);

const advanceOrPostpone = async (context, userId) => {
  const { db, clock, logger, metrics } = context;
  try {
    return await runTransaction(db, async tx => {
      await lockCycles(tx, [userId]);
      return advanceAccounts(context, tx, [userId]);
    });
  } catch (error) {
    const now = clock.now();
    await db
      .update(cycles)
      .set({ nextActionAt: now + FAILED_ROW_DELAY_MS })
      .where(and(eq(cycles.userId, userId), lte(cycles.nextActionAt, now)));
    logger.error({ err: error, userId }, 'Cycle failed and was postponed');
    metrics.jobErrors.inc({ task: 'cycles' });
    return [];
  }
};

/** Advances one batch of due cycles, and returns true if more may be due. */
export const advanceDueCycles = async (context, pushQueue) => {
  let userIds = [];
  const pushes = await runTransaction(context.db, async tx => {
    const rows = await claimDueCycles(tx, { now: context.clock.now() });
    userIds = rows.map(({ userId }) => userId);
    return advanceAccounts(context, tx, userIds);
  }).catch(async error => {
    if (userIds.length === 0) {
      throw error;
    }
    // One transaction per row, so that a row that throws blocks no other.
    const rowPushes = [];
    for (const userId of userIds) {
      rowPushes.push(...(await advanceOrPostpone(context, userId)));
    }
    return rowPushes;
  });
  await pushQueue.enqueuePushes(pushes);
  return userIds.length === BATCH_SIZE;
};

/** Stops one batch of accounts whose consent is older than the current version. */
export const expireOutdatedConsents = async context => {
  const { db, clock, config } = context;
  const isOutdated = and(
    isNull(consents.expiredAt),
    lt(consents.version, config.consentVersion),
  );
  const rows = await db
    .select({ userId: consents.userId })
    .from(consents)
    .where(isOutdated)
    .limit(BATCH_SIZE);
  const userIds = rows.map(({ userId }) => userId);
  if (userIds.length > 0) {
    await runTransaction(db, async tx => {
      await lockCycles(tx, userIds);
      await advanceAccounts(context, tx, userIds);
      await tx
        .update(consents)
        .set({ expiredAt: clock.now() })
        .where(and(inArray(consents.userId, userIds), isOutdated));
    });
  }
  return userIds.length === BATCH_SIZE;
};
