// Each job handles one batch and returns true if more rows may be due.
import { DAY_MS, PURGE_INTERVAL_DAYS, RETENTION_DAYS } from '@stillwell/domain';
import {
  and,
  eq,
  gt,
  inArray,
  isNull,
  lte,
  notInArray,
  or,
  sql,
} from 'drizzle-orm';

import { runTransaction } from '../../db/client.js';
import {
  deliveries,
  devices,
  events,
  rateLimits,
  signInCodes,
  users,
} from '../../db/schema.js';
import { runBatch } from '../../lib/batches.js';
import { getMaxExpiryTime } from '../auth/expiry.js';
import { queryHistoryEvents } from '../cycle/history.js';
import { lockCycles } from './accounts.js';

export const UNCONSENTED_RETENTION_MS =
  RETENTION_DAYS.unconsentedAccount * DAY_MS;
export const PURGE_INTERVAL_MS = PURGE_INTERVAL_DAYS * DAY_MS;
// Covers the imprecision of lastUsedAt, and a clock that is years ahead for hours.
const ABANDONED_ERASURE_DELAY_MS = DAY_MS;
const USER_BATCH_SIZE = 100;
const ROW_BATCH_SIZE = 1000;

const listIds = rows => rows.map(({ id }) => id);

const isOlderThan = (column, ageDays, now) =>
  lte(column, now - ageDays * DAY_MS);

/** Also matches a time that a clock which was ahead has written. */
const isExpired = (column, lifetimeMs, now) =>
  or(lte(column, now), gt(column, getMaxExpiryTime(lifetimeMs, now)));

const selectDueUsers = (db, dueColumn, condition) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(condition)
    .orderBy(dueColumn)
    .limit(USER_BATCH_SIZE);

/**
 * Cancels the erasure of an abandoned account, but not that of an unconsented
 * one. lastUsedAt never decreases, so a clock that is behind erases no account.
 */
export const recordAccountUse = (tx, userId, now) =>
  tx
    .update(users)
    .set({
      lastUsedAt: sql`greatest(coalesce(${users.lastUsedAt}, 0), ${now})`,
      eraseAt: sql`if(${users.eraseAt} > ${users.createdAt} + ${UNCONSENTED_RETENTION_MS}, null, ${users.eraseAt})`,
    })
    .where(eq(users.id, userId));

const scheduleAbandonedErasures = (db, now) =>
  runTransaction(db, tx =>
    tx
      .update(users)
      .set({ eraseAt: now + ABANDONED_ERASURE_DELAY_MS })
      .where(
        and(
          isNull(users.eraseAt),
          isOlderThan(users.lastUsedAt, RETENTION_DAYS.abandonedAccount, now),
        ),
      )
      .limit(USER_BATCH_SIZE),
  );

/** Erases deleted, unconsented and abandoned accounts; foreign keys cascade. */
export const eraseDueAccounts = async context => {
  const { db, clock } = context;
  const now = clock.now();
  const isDue = lte(users.eraseAt, now);
  await scheduleAbandonedErasures(db, now);
  const { selectedCount, failedIds } = await runBatch(context, 'erasure', {
    selectIds: tx => selectDueUsers(tx, users.eraseAt, isDue).then(listIds),
    processIds: async (tx, userIds) => {
      await lockCycles(tx, userIds);
      await tx.delete(users).where(and(inArray(users.id, userIds), isDue));
    },
  });
  return selectedCount - failedIds.length === USER_BATCH_SIZE;
};

const purgeEvents = async (tx, userId, now) => {
  const history = await queryHistoryEvents(tx, { userId });
  await tx
    .delete(events)
    .where(
      and(
        eq(events.userId, userId),
        isOlderThan(events.createdAt, RETENTION_DAYS.event, now),
        notInArray(events.id, listIds(history)),
      ),
    );
};

// Committed before the purge, so that no check-in waits for a user row's lock.
const claimUsersToPurge = (db, now) =>
  runTransaction(db, async tx => {
    const rows = await selectDueUsers(
      tx,
      users.nextPurgeAt,
      isExpired(users.nextPurgeAt, PURGE_INTERVAL_MS, now),
    ).for('update', { skipLocked: true });
    const userIds = listIds(rows);
    await tx
      .update(users)
      .set({
        nextPurgeAt: now + PURGE_INTERVAL_MS,
        // Null on an account that an older instance created during an upgrade.
        lastUsedAt: sql`coalesce(${users.lastUsedAt}, ${users.createdAt})`,
      })
      .where(inArray(users.id, userIds));
    return userIds;
  });

// Measured from the account's last use, so that a clock step signs nobody out.
const purgeDevices = (tx, userIds) => {
  const cutoffTime = tx
    .select({
      time: sql`${users.lastUsedAt} - ${RETENTION_DAYS.unusedDevice * DAY_MS}`,
    })
    .from(users)
    .where(eq(users.id, devices.userId));
  return tx
    .delete(devices)
    .where(
      and(
        inArray(devices.userId, userIds),
        lte(devices.lastUsedAt, cutoffTime),
      ),
    );
};

const purgeAccounts = async (tx, userIds, now) => {
  for (const userId of userIds) {
    await purgeEvents(tx, userId, now);
  }
  await tx
    .delete(deliveries)
    .where(
      and(
        inArray(deliveries.userId, userIds),
        isNull(deliveries.nextAttemptAt),
        isOlderThan(deliveries.updatedAt, RETENTION_DAYS.delivery, now),
      ),
    );
  await purgeDevices(tx, userIds);
};

/** Purges the old events, finished SMS and unused devices of due accounts. */
export const purgeDueAccounts = async context => {
  const { db, clock } = context;
  const now = clock.now();
  const userIds = await claimUsersToPurge(db, now);
  await runBatch(context, 'accountRetention', {
    selectIds: () => userIds,
    processIds: (tx, ids) => purgeAccounts(tx, ids, now),
  });
  return userIds.length === USER_BATCH_SIZE;
};

export const purgeExpiredRows = ({ db, clock }) =>
  runTransaction(db, async tx => {
    let hasMoreRows = false;
    for (const table of [rateLimits, signInCodes]) {
      const [{ affectedRows }] = await tx
        .delete(table)
        .where(isExpired(table.expiresAt, DAY_MS, clock.now()))
        .orderBy(table.expiresAt)
        .limit(ROW_BATCH_SIZE);
      hasMoreRows ||= affectedRows === ROW_BATCH_SIZE;
    }
    return hasMoreRows;
  });
