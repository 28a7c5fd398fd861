import {
  cancelDelivery,
  createDelivery,
  MAX_CLOCK_SKEW_MS,
  MAX_SMS_TEXT_LENGTH,
  SMS_KINDS,
} from '@stillwell/domain';
import { and, eq, gt, inArray, isNotNull, sql } from 'drizzle-orm';
import { v7 as createId } from 'uuid';

import { createListPlaceholder, prepareQuery } from '../../db/client.js';
import { deliveries } from '../../db/schema.js';
import { prepareUpsert } from '../../db/upsert.js';

export const saveDeliveries = prepareUpsert(deliveries);

/** A text that overflowed its column would fail the transaction that queues it. */
export const truncateSmsText = text =>
  text?.length > MAX_SMS_TEXT_LENGTH
    ? [...text].slice(0, MAX_SMS_TEXT_LENGTH).join('')
    : text;

/** Returns an outbox row that is due now; `fields` has kind, phoneE164 and text. */
export const buildDelivery = ({ user, now }, fields) => ({
  id: createId(),
  userId: user.id,
  ...createDelivery(now),
  ...fields,
  text: truncateSmsText(fields.text),
});

/** Returns an outbox row to the user's own number; `fields` has kind and text. */
export const buildUserDelivery = (account, fields) =>
  buildDelivery(account, { phoneE164: account.user.phoneE164, ...fields });

/** Returns the outbox row that tells the user why monitoring has stopped. */
export const buildStoppedDelivery = (account, text) =>
  buildUserDelivery(account, { kind: 'stopped', text });

/** Locks and lists the deliveries {ids}. */
export const lockDeliveries = prepareQuery(db =>
  db
    .select()
    .from(deliveries, { forceIndex: 'PRIMARY' })
    .where(inArray(deliveries.id, createListPlaceholder('ids')))
    .for('update'),
);

/**
 * Locks and lists the deliveries of `userIds` that meet `condition`. With `noWait`,
 * it throws if another transaction has locked one.
 */
export const lockUserDeliveries = (tx, userIds, condition, noWait = false) =>
  tx
    .select()
    .from(deliveries, { forceIndex: 'sms_deliveries_user' })
    .where(and(inArray(deliveries.userId, userIds), condition))
    .for('update', { noWait });

const prepareRetryableLock = noWait =>
  prepareQuery(db =>
    lockUserDeliveries(
      db,
      createListPlaceholder('userIds'),
      and(
        inArray(deliveries.kind, createListPlaceholder('kinds')),
        eq(deliveries.isRetryEnabled, true),
      ),
      noWait,
    ),
  );
const lockRetryableDeliveries = prepareRetryableLock(false);
const lockRetryableDeliveriesNoWait = prepareRetryableLock(true);

/** Returns true if a scheduled or leased SMS of `kinds` meets `condition`. */
export const hasPendingDelivery = async (db, kinds, condition) => {
  const rows = await db
    .select({ id: deliveries.id })
    .from(deliveries, { forceIndex: 'sms_deliveries_due' })
    .where(
      and(
        inArray(deliveries.kind, kinds),
        isNotNull(deliveries.nextAttemptAt),
        condition,
      ),
    )
    .limit(1);
  return rows.length > 0;
};

/**
 * Prevents every further attempt of the SMS of `kinds` that `userIds` have,
 * including the retry that a later "not delivered" receipt would cause. `noWait`
 * is as in lockUserDeliveries.
 */
export const cancelUnsentSms = async (tx, userIds, kinds, noWait) => {
  if (userIds.length === 0) {
    return;
  }
  const lockRows = noWait
    ? lockRetryableDeliveriesNoWait
    : lockRetryableDeliveries;
  const rows = await lockRows(tx, { userIds, kinds });
  await saveDeliveries(
    tx,
    rows.map(row => cancelDelivery(row, row.updatedAt)),
  );
};

/** After the clock has stepped back: makes due the SMS that were scheduled after `now`. */
export const rescheduleFutureDeliveries = (db, now) =>
  db
    .update(deliveries)
    .set({
      nextAttemptAt: now,
      createdAt: sql`least(${deliveries.createdAt}, ${now})`,
      updatedAt: now,
    })
    .where(
      and(
        inArray(deliveries.kind, SMS_KINDS),
        gt(deliveries.nextAttemptAt, now),
        gt(deliveries.updatedAt, now + MAX_CLOCK_SKEW_MS),
      ),
    );

/** Lists the deliveries of {userId}, oldest first, without number and text. */
export const queryDeliveryStatuses = prepareQuery(db =>
  db
    .select({
      id: deliveries.id,
      kind: deliveries.kind,
      contactId: deliveries.contactId,
      contactName: deliveries.contactName,
      contactChange: deliveries.contactChange,
      eventId: deliveries.eventId,
      recoveryId: deliveries.recoveryId,
      status: deliveries.status,
      attempts: deliveries.attempts,
      leaseCount: deliveries.leaseCount,
      hasUnknownOutcome: deliveries.hasUnknownOutcome,
      nextAttemptAt: deliveries.nextAttemptAt,
      createdAt: deliveries.createdAt,
    })
    .from(deliveries)
    .where(eq(deliveries.userId, sql.placeholder('userId')))
    .orderBy(deliveries.createdAt, deliveries.id),
);
