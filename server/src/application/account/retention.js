import {
  DAY_MS,
  getAgeCutoff,
  getMaxTrueTime,
  PURGE_INTERVAL_DAYS,
  RETENTION_DAYS,
} from '@stillwell/domain';
import { and, eq, gt, inArray, lte, notInArray, sql } from 'drizzle-orm';

import { runTransaction } from '../../db/client.js';
import { deliveries, devices, events, users } from '../../db/schema.js';
import { runBatch } from '../../lib/batches.js';
import { listIds } from '../../lib/rows.js';
import { buildExpiryCondition } from '../auth/expiry.js';
import { readCurrentHeartbeat } from '../cycle/heartbeat.js';
import { queryHistoryEvents } from '../cycle/history.js';
import { purgeDeliveries } from '../sms/deliveryRetention.js';

export const UNCONSENTED_RETENTION_MS =
  RETENTION_DAYS.unconsentedAccount * DAY_MS;
export const PURGE_INTERVAL_MS = PURGE_INTERVAL_DAYS * DAY_MS;
const BATCH_SIZE = 100;

// Any earlier eraseAt is that of a deleted or an unconsented account.
const IS_MARKED_ABANDONED = sql`${users.eraseAt} > ${users.createdAt} + ${UNCONSENTED_RETENTION_MS}`;

export const isOlderThan = (column, ageDays, heartbeat) =>
  lte(column, getAgeCutoff(heartbeat, ageDays * DAY_MS));

/**
 * Cancels the erasure of an abandoned account, but not that of an unconsented
 * one. It never lowers lastUsedAt, so a clock that is behind erases no account.
 */
export const recordAccountUse = (tx, userId, usedAt) =>
  tx
    .update(users)
    .set({
      lastUsedAt: sql`greatest(coalesce(${users.lastUsedAt}, 0), ${usedAt})`,
      eraseAt: sql`if(${IS_MARKED_ABANDONED}, null, ${users.eraseAt})`,
    })
    .where(eq(users.id, userId));

const purgeEvents = async (tx, userId, heartbeat) => {
  const history = await queryHistoryEvents(tx, { userId });
  await tx
    .delete(events)
    .where(
      and(
        eq(events.userId, userId),
        isOlderThan(events.createdAt, RETENTION_DAYS.event, heartbeat),
        notInArray(events.id, listIds(history)),
      ),
    );
};

/**
 * Returns the SQL for `eraseAt` without a fast clock's error. An abandoned account
 * loses such a mark, and the erasure job marks it again when it is due.
 */
const buildCorrectedEraseTime = maxTrueTime => {
  const maxEraseAt = maxTrueTime + UNCONSENTED_RETENTION_MS;
  return sql`if(${users.eraseAt} > ${maxEraseAt}, if(${IS_MARKED_ABANDONED}, null, ${maxEraseAt}), ${users.eraseAt})`;
};

// Committed before the purge, so that no check-in waits for a user row's lock.
const claimUsersToPurge = (db, now, maxTrueTime) =>
  runTransaction(db, async tx => {
    const userIds = await tx
      .select({ id: users.id })
      .from(users)
      .where(buildExpiryCondition(users.nextPurgeAt, PURGE_INTERVAL_MS, now))
      .orderBy(users.nextPurgeAt)
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true })
      .then(listIds);
    // lastUsedAt exceeds `maxTrueTime` if a fast clock wrote it, and is null on an
    // account that an older instance created during an upgrade.
    await tx
      .update(users)
      .set({
        nextPurgeAt: now + PURGE_INTERVAL_MS,
        lastUsedAt: sql`least(coalesce(${users.lastUsedAt}, ${users.createdAt}), ${maxTrueTime})`,
        eraseAt: buildCorrectedEraseTime(maxTrueTime),
      })
      .where(inArray(users.id, userIds));
    await tx
      .update(devices)
      .set({ lastUsedAt: maxTrueTime })
      .where(
        and(
          inArray(devices.userId, userIds),
          gt(devices.lastUsedAt, maxTrueTime),
        ),
      );
    return userIds;
  });

// Measured from the account's last use, so that its last device stays signed in.
const purgeDevices = (tx, userIds, heartbeat) => {
  const ageMs = RETENTION_DAYS.unusedDevice * DAY_MS;
  const cutoffAt = tx
    .select({
      time: sql`least(${users.lastUsedAt} - ${ageMs}, ${getAgeCutoff(heartbeat, ageMs)})`,
    })
    .from(users)
    .where(eq(users.id, devices.userId));
  return tx
    .delete(devices)
    .where(
      and(inArray(devices.userId, userIds), lte(devices.lastUsedAt, cutoffAt)),
    );
};

const purgeAccounts = async (tx, userIds, heartbeat) => {
  for (const userId of userIds) {
    await purgeEvents(tx, userId, heartbeat);
  }
  await purgeDeliveries(
    tx,
    userIds,
    isOlderThan(deliveries.updatedAt, RETENTION_DAYS.delivery, heartbeat),
  );
  await purgeDevices(tx, userIds, heartbeat);
};

/**
 * Purges the old events, finished SMS and unused devices of one batch of due
 * accounts, and returns true if more may be due.
 */
export const purgeDueAccounts = async context => {
  const { db, clock } = context;
  const heartbeat = await readCurrentHeartbeat(context, db);
  const userIds = await claimUsersToPurge(
    db,
    clock.now(),
    getMaxTrueTime(heartbeat),
  );
  await runBatch(context, 'accountRetention', {
    selectIds: () => userIds,
    processIds: (tx, ids) => purgeAccounts(tx, ids, heartbeat),
  });
  return userIds.length === BATCH_SIZE;
};
