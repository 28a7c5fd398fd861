// Each function handles one batch and returns true if more rows may be due.
import { DAY_MS } from '@stillwell/domain';
import { and, eq, inArray, isNull, lte, notInArray } from 'drizzle-orm';

import { runTransaction } from '../../db/client.js';
import {
  deliveries,
  devices,
  events,
  rateLimits,
  signInCodes,
  users,
} from '../../db/schema.js';
import { processBatch } from '../../lib/batches.js';
import { queryHistoryEvents } from '../cycle/history.js';
import { lockCycles } from './accounts.js';

export const UNCONSENTED_RETENTION_MS = 7 * DAY_MS;
export const PURGE_INTERVAL_MS = 7 * DAY_MS;
const IDEMPOTENCY_RETENTION_MS = 30 * DAY_MS;
const DELIVERY_RETENTION_MS = 90 * DAY_MS;
const UNUSED_DEVICE_RETENTION_MS = 400 * DAY_MS;
const USER_BATCH_SIZE = 100;
const ROW_BATCH_SIZE = 1000;

const selectDueUsers = (db, dueColumn, now) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(lte(dueColumn, now))
    .orderBy(dueColumn)
    .limit(USER_BATCH_SIZE);

/** Erases deleted and never-consented accounts; foreign keys cascade. */
export const eraseDueAccounts = async context => {
  const { db, clock } = context;
  const now = clock.now();
  const rows = await selectDueUsers(db, users.eraseAt, now);
  const userIds = rows.map(({ id }) => id);
  const failedIds = await processBatch(context, 'erasure', userIds, ids =>
    runTransaction(db, async tx => {
      await lockCycles(tx, ids);
      await tx
        .delete(users)
        .where(and(inArray(users.id, ids), lte(users.eraseAt, now)));
    }),
  );
  return userIds.length - failedIds.length === USER_BATCH_SIZE;
};

const purgeEvents = async (tx, userId, now) => {
  const history = await queryHistoryEvents(tx, { userId });
  await tx.delete(events).where(
    and(
      eq(events.userId, userId),
      lte(events.createdAt, now - IDEMPOTENCY_RETENTION_MS),
      notInArray(
        events.id,
        history.map(({ id }) => id),
      ),
    ),
  );
};

// Committed before the purge, so that no check-in waits for a user row's lock.
const claimUsersToPurge = (db, now) =>
  runTransaction(db, async tx => {
    const rows = await selectDueUsers(tx, users.nextPurgeAt, now).for(
      'update',
      {
        skipLocked: true,
      },
    );
    const userIds = rows.map(({ id }) => id);
    await tx
      .update(users)
      .set({ nextPurgeAt: now + PURGE_INTERVAL_MS })
      .where(inArray(users.id, userIds));
    return userIds;
  });

const purgeAccounts = (db, userIds, now) =>
  runTransaction(db, async tx => {
    for (const userId of userIds) {
      await purgeEvents(tx, userId, now);
    }
    await tx
      .delete(deliveries)
      .where(
        and(
          inArray(deliveries.userId, userIds),
          isNull(deliveries.nextAttemptAt),
          lte(deliveries.updatedAt, now - DELIVERY_RETENTION_MS),
        ),
      );
    await tx
      .delete(devices)
      .where(
        and(
          inArray(devices.userId, userIds),
          lte(devices.lastUsedAt, now - UNUSED_DEVICE_RETENTION_MS),
        ),
      );
  });

/** Purges the old events, finished SMS and unused devices of due accounts. */
export const purgeDueAccounts = async context => {
  const { db, clock } = context;
  const now = clock.now();
  const userIds = await claimUsersToPurge(db, now);
  await processBatch(context, 'accountRetention', userIds, ids =>
    purgeAccounts(db, ids, now),
  );
  return userIds.length === USER_BATCH_SIZE;
};

export const purgeExpiredRows = ({ db, clock }) =>
  runTransaction(db, async tx => {
    let hasMoreRows = false;
    for (const table of [rateLimits, signInCodes]) {
      const [{ affectedRows }] = await tx
        .delete(table)
        .where(lte(table.expiresAt, clock.now()))
        .orderBy(table.expiresAt)
        .limit(ROW_BATCH_SIZE);
      hasMoreRows ||= affectedRows === ROW_BATCH_SIZE;
    }
    return hasMoreRows;
  });
