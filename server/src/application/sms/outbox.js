import {
  applySendResult,
  isDeliveryAccepted,
  leaseDelivery,
  RETRY_INTERVAL_MS,
} from '@stillwell/domain';
import { and, eq, inArray, isNotNull, lte, sql } from 'drizzle-orm';

import { prepareQuery, runTransaction } from '../../db/client.js';
import { contacts, deliveries } from '../../db/schema.js';
import {
  FAILED_ROW_DELAY_MS,
  processBatch,
  processRowByRow,
} from '../../lib/batches.js';
import { releaseRecoveries } from './alerts.js';
import { saveDeliveries } from './deliveries.js';

const claimDueDeliveries = prepareQuery(db =>
  db
    .select()
    .from(deliveries, { forceIndex: 'sms_deliveries_due' })
    .where(
      and(
        eq(deliveries.kind, sql.placeholder('kind')),
        lte(deliveries.nextAttemptAt, sql.placeholder('now')),
      ),
    )
    .orderBy(deliveries.nextAttemptAt)
    .limit(sql.placeholder('maxCount'))
    .for('update', { skipLocked: true }),
);

const lockDeliveries = prepareQuery(db =>
  db
    .select()
    .from(deliveries, { forceIndex: 'PRIMARY' })
    .where(sql`${deliveries.id} in (${sql.placeholder('ids')})`)
    .for('update'),
);

const countFailures = ({ metrics }, changedDeliveries) =>
  changedDeliveries
    .filter(({ status }) => status === 'failed')
    .forEach(({ kind }) => metrics.failedDeliveries.inc({ kind }));

const postponeDeliveries = async ({ db, clock }, ids, delayMs) => {
  if (ids.length > 0) {
    await db
      .update(deliveries)
      .set({ nextAttemptAt: clock.now() + delayMs })
      .where(
        and(inArray(deliveries.id, ids), isNotNull(deliveries.nextAttemptAt)),
      );
  }
};

/** Leases up to `maxCount` due deliveries of one `kind` and passes each to `startSend`. */
export const leaseDueDeliveries = async (
  context,
  { kind, maxCount, leaseDurationMs },
  startSend,
) => {
  const leaseRows = async lockRows => {
    const changed = await runTransaction(context.db, async tx => {
      const rows = await lockRows(tx);
      const now = context.clock.now();
      const changedRows = rows
        .filter(({ nextAttemptAt }) => (nextAttemptAt ?? Infinity) <= now)
        .map(row => leaseDelivery(row, leaseDurationMs, now));
      await saveDeliveries(tx, changedRows);
      return changedRows;
    });
    countFailures(context, changed);
    changed.filter(({ isLeased }) => isLeased).forEach(startSend);
  };

  let claimed = [];
  try {
    await leaseRows(async tx => {
      const now = context.clock.now();
      claimed = await claimDueDeliveries(tx, { kind, now, maxCount });
      return claimed;
    });
  } catch (error) {
    if (claimed.length === 0) {
      throw error;
    }
    const failedIds = await processRowByRow(
      context,
      `${kind}Outbox`,
      claimed.map(({ id }) => id),
      ids => leaseRows(tx => lockDeliveries(tx, { ids })),
    );
    await postponeDeliveries(context, failedIds, FAILED_ROW_DELAY_MS);
  }
};

const listNotices = rows => rows.filter(({ kind }) => kind === 'notice');

const lockNoticeContacts = async (tx, targets) => {
  const contactIds = listNotices(targets).map(({ contactId }) => contactId);
  if (contactIds.length > 0) {
    await tx
      .select({ id: contacts.id })
      .from(contacts, { forceIndex: 'PRIMARY' })
      .where(inArray(contacts.id, contactIds))
      .for('update');
  }
};

const saveNoticeTimes = async (tx, changedDeliveries) => {
  for (const notice of listNotices(changedDeliveries)) {
    const noticeSentAt = isDeliveryAccepted(notice)
      ? notice.lastAttemptAt
      : null;
    await tx
      .update(contacts)
      .set({ noticeSentAt })
      .where(eq(contacts.id, notice.contactId));
  }
};

/**
 * Replaces the current row of each of `targets` by `getNextRow(row, now)`. A
 * row that was erased meanwhile stays erased.
 */
export const updateDeliveries = async (context, targets, getNextRow) => {
  const changed = await runTransaction(context.db, async tx => {
    await lockNoticeContacts(tx, targets);
    const rows = await lockDeliveries(tx, { ids: targets.map(({ id }) => id) });
    const now = context.clock.now();
    const changedRows = rows
      .map(row => getNextRow(row, now))
      .filter((row, index) => row !== rows[index]);
    await saveDeliveries(tx, changedRows);
    await saveNoticeTimes(tx, changedRows);
    await releaseRecoveries(tx, changedRows, now);
    return changedRows;
  });
  countFailures(context, changed);
};

/** Records `results`: leased deliveries with `outcome` and `messageId` added. */
export const recordSendResults = async (context, kind, results) => {
  const resultsById = new Map(results.map(result => [result.id, result]));
  const failedIds = await processBatch(
    context,
    `${kind}Outbox`,
    [...resultsById.keys()],
    ids =>
      updateDeliveries(
        context,
        ids.map(id => resultsById.get(id)),
        (row, now) => applySendResult(row, resultsById.get(row.id), now),
      ),
  );
  // Without a result they are sent again, but no more often than a retry.
  await postponeDeliveries(context, failedIds, RETRY_INTERVAL_MS);
};
