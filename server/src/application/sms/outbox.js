import {
  applyReceipt,
  applySendResult,
  isDeliveryAccepted,
  leaseDelivery,
  RETRY_INTERVAL_MS,
} from '@stillwell/domain';
import { and, eq, inArray, isNotNull, lte, sql } from 'drizzle-orm';

import { prepareQuery, runTransaction } from '../../db/client.js';
import { contacts, deliveries } from '../../db/schema.js';
import { FAILED_ROW_DELAY_MS, runBatch } from '../../lib/batches.js';
import { listIds } from '../../lib/rows.js';
import { reconcileAlerts, releaseRecoveries } from './alerts.js';
import { lockDeliveries, saveDeliveries } from './deliveries.js';
import { limitDelayedNotices } from './notices.js';

const claimDueDeliveries = prepareQuery(db =>
  db
    .select({ id: deliveries.id })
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

/**
 * Replaces each row of `ids` by `getNextRow(row, now)`, and returns the changed
 * and the newly failed rows. A row that was erased meanwhile stays erased.
 */
const transformRows = async ({ clock }, tx, ids, getNextRow) => {
  const rows = await lockDeliveries(tx, { ids });
  const now = clock.now();
  const nextRows = rows.map(row => getNextRow(row, now));
  const changedRows = nextRows.filter((row, index) => row !== rows[index]);
  await saveDeliveries(tx, changedRows);
  return {
    changedRows,
    failedRows: nextRows.filter(
      ({ status }, index) =>
        status === 'failed' && rows[index].status !== status,
    ),
  };
};

const countFailures = ({ metrics }, { failedRows }) =>
  failedRows.forEach(({ kind }) => metrics.failedDeliveries.inc({ kind }));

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
  const leaseIfDue = (row, now) =>
    (row.nextAttemptAt ?? Infinity) <= now
      ? leaseDelivery(row, leaseDurationMs, now)
      : row;
  const { failedIds } = await runBatch(context, `${kind}Outbox`, {
    selectIds: tx =>
      claimDueDeliveries(tx, { kind, now: context.clock.now(), maxCount }).then(
        listIds,
      ),
    processIds: async (tx, ids) => {
      if (kind === 'notice') {
        await limitDelayedNotices(context, tx, ids);
      }
      return transformRows(context, tx, ids, leaseIfDue);
    },
    onCommit: result => {
      countFailures(context, result);
      result.changedRows.filter(({ isLeased }) => isLeased).forEach(startSend);
    },
  });
  await postponeDeliveries(context, failedIds, FAILED_ROW_DELAY_MS);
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

/** Transforms the rows of `targets`, then updates the rows that depend on them. */
const applyDeliveryResults = async (context, tx, targets, getNextRow) => {
  await lockNoticeContacts(tx, targets);
  const result = await transformRows(context, tx, listIds(targets), getNextRow);
  await saveNoticeTimes(tx, result.changedRows);
  await reconcileAlerts(tx, result.changedRows);
  await releaseRecoveries(tx, result.changedRows, context.clock.now());
  return result;
};

/** Records `receipt` ({leaseCount, isDelivered}) on the current row of `delivery`. */
export const recordReceipt = async (context, delivery, receipt) => {
  const result = await runTransaction(context.db, tx =>
    applyDeliveryResults(context, tx, [delivery], (row, now) =>
      applyReceipt(row, receipt, now),
    ),
  );
  countFailures(context, result);
};

/** Records SmsSender `results`, each with its {id, kind, contactId, leaseCount}. */
export const recordSendResults = async (context, kind, results) => {
  const resultsById = new Map(results.map(result => [result.id, result]));
  const { failedIds } = await runBatch(context, `${kind}Outbox`, {
    selectIds: () => [...resultsById.keys()],
    processIds: (tx, ids) =>
      applyDeliveryResults(
        context,
        tx,
        ids.map(id => resultsById.get(id)),
        (row, now) => applySendResult(row, resultsById.get(row.id), now),
      ),
    onCommit: result => countFailures(context, result),
  });
  // Without a result they are sent again, but no more often than a retry.
  await postponeDeliveries(context, failedIds, RETRY_INTERVAL_MS);
};
