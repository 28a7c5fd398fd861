import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@stillwell/domain';
import fastq from 'fastq';

import {
  leaseDueDeliveries,
  recordSendResults,
} from '../application/sms/outbox.js';
import { sendSms } from '../application/sms/sendSms.js';
import { createSendWindow, isThrottled } from './sendWindow.js';

// Leases per send slot: the second waits, so no slot idles during a query.
const PREFETCH_FACTOR = 2;
const LEASE_MARGIN_MS = 5 * SECOND_MS;
const BUSY_INTERVAL_MS = 20;

/**
 * Sends the outbox rows of one `kind`, at most `concurrency` at a time. It
 * leases none while the instance's `alertPriority` makes that kind yield.
 */
export const createOutboxWorker = (
  context,
  kind,
  concurrency,
  alertPriority,
) => {
  const { clock, config } = context;
  const leaseDurationMs =
    PREFETCH_FACTOR * config.smsGateway.timeoutMs + LEASE_MARGIN_MS;
  const sendWindow = createSendWindow(PREFETCH_FACTOR * concurrency);
  const unrecordedResults = [];

  const sendDelivery = async delivery => {
    // After the lease, another worker may have sent it and then "all is well".
    if (clock.now() >= delivery.nextAttemptAt) {
      return;
    }
    const result = await sendSms(context, delivery);
    sendWindow.recordResult(result);
    alertPriority.recordResult(kind, result);
    const { id, contactId, leaseCount, nextAttemptAt: leaseEndsAt } = delivery;
    unrecordedResults.push({
      id,
      kind,
      contactId,
      leaseCount,
      leaseEndsAt,
      ...result,
    });
  };

  // Results stay in the list until stored, so they persist across a database outage.
  const recordResults = async () => {
    const results = [...unrecordedResults];
    if (results.length > 0) {
      await recordSendResults(context, kind, results);
      unrecordedResults.splice(0, results.length);
    }
  };

  const sendQueue = fastq.promise(sendDelivery, concurrency);
  const countPendingSends = () => sendQueue.length() + sendQueue.running();

  const startDueSends = async () => {
    const maxCount = sendWindow.getSize() - countPendingSends();
    // A row whose lease expires before its result is stored would be sent again.
    const hasExpiringLease = unrecordedResults.some(
      ({ leaseEndsAt }) => leaseEndsAt <= clock.now() + LEASE_MARGIN_MS,
    );
    if (maxCount > 0 && !hasExpiringLease && !alertPriority.shouldYield(kind)) {
      const lease = { kind, maxCount, leaseDurationMs };
      await leaseDueDeliveries(context, lease, sendQueue.push);
    }
  };

  return {
    runPass: async () => {
      const minimumDuration = sleep(BUSY_INTERVAL_MS);
      const hasResults = unrecordedResults.length > 0;
      // The job's interval is the backoff.
      if (hasResults && unrecordedResults.every(isThrottled)) {
        await recordResults();
        return false;
      }
      // In sequence, the two transactions take longer than one batch of sends.
      const transactions = [recordResults(), startDueSends()];
      await Promise.all(transactions).finally(() =>
        Promise.allSettled(transactions),
      );
      const isBusy =
        hasResults || countPendingSends() + unrecordedResults.length > 0;
      if (isBusy) {
        await minimumDuration;
      }
      return isBusy;
    },
    stop: async () => {
      await sendQueue.drained();
      await recordResults();
    },
  };
};
