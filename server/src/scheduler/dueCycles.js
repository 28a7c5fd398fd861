import { and, eq, inArray, isNull, lt, lte, sql } from 'drizzle-orm';

import { lockCycles } from '../application/account/accounts.js';
import { advanceAccounts } from '../application/cycle/advanceAccounts.js';
import { prepareQuery, runTransaction } from '../db/client.js';
import { consents, cycles } from '../db/schema.js';
import {
  FAILED_ROW_DELAY_MS,
  processBatch,
  processRowByRow,
} from '../lib/batches.js';

const BATCH_SIZE = 100;

const claimBatch = prepareQuery(db =>
  db
    .select({ userId: cycles.userId })
    .from(cycles)
    .where(
      and(
        eq(cycles.isAlertNext, sql.placeholder('isAlertNext')),
        lte(cycles.nextActionAt, sql.placeholder('now')),
      ),
    )
    .orderBy(cycles.nextActionAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true }),
);

const claimDueCycles = async (tx, now) => [
  ...(await claimBatch(tx, { now, isAlertNext: true })),
  ...(await claimBatch(tx, { now, isAlertNext: false })),
];

const advanceOrPostpone = async (context, pushQueue, userIds) => {
  const { db, clock } = context;
  const failedIds = await processRowByRow(context, 'cycles', userIds, ids =>
    runTransaction(db, async tx => {
      await lockCycles(tx, ids);
      return advanceAccounts(context, tx, ids);
    }).then(pushQueue.enqueuePushes),
  );
  const now = clock.now();
  await db
    .update(cycles)
    .set({ nextActionAt: now + FAILED_ROW_DELAY_MS })
    .where(
      and(inArray(cycles.userId, failedIds), lte(cycles.nextActionAt, now)),
    );
};

/** Advances one batch of due cycles, and returns true if more may be due. */
export const advanceDueCycles = async (context, pushQueue) => {
  let userIds = [];
  await runTransaction(context.db, async tx => {
    const rows = await claimDueCycles(tx, context.clock.now());
    userIds = rows.map(({ userId }) => userId);
    return advanceAccounts(context, tx, userIds);
  }).then(pushQueue.enqueuePushes, error =>
    userIds.length > 0
      ? advanceOrPostpone(context, pushQueue, userIds)
      : Promise.reject(error),
  );
  return userIds.length >= BATCH_SIZE;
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
  const failedIds = await processBatch(context, 'consentExpiry', userIds, ids =>
    runTransaction(db, async tx => {
      await lockCycles(tx, ids);
      await advanceAccounts(context, tx, ids);
      await tx
        .update(consents)
        .set({ expiredAt: clock.now() })
        .where(and(inArray(consents.userId, ids), isOutdated));
    }),
  );
  return userIds.length - failedIds.length === BATCH_SIZE;
};
