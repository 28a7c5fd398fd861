import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@stillwell/domain';
import pLimit from 'p-limit';

import {
  leaseDueDeliveries,
  recordSendResults,
} from '../application/sms/outbox.js';
import { buildReceiptUrl } from '../application/sms/receipts.js';

// Leases per send slot: the second waits, so no slot idles during a query.
const PREFETCH_FACTOR = 2;
const LEASE_MARGIN_MS = 5 * SECOND_MS;
const BUSY_INTERVAL_MS = 20;

/** Sends the outbox rows of one `kind`, at most `concurrency` at a time. */
export const createOutboxWorker = (context, kind, concurrency) => {
  const { clock, config, smsSender, logger, metrics } = context;
  const leaseDurationMs =
    PREFETCH_FACTOR * config.smsGateway.timeoutMs + LEASE_MARGIN_MS;
  const limitConcurrency = pLimit(concurrency);
  const pendingSends = new Set();
  const unrecordedResults = [];

  const sendDelivery = async delivery => {
    // After the lease, another worker may have sent it and then "all is well".
    if (clock.now() >= delivery.nextAttemptAt) {
      return;
    }
    const { outcome, messageId, reason } = await smsSender
      .send({
        to: delivery.phoneE164,
        text: delivery.text,
        receiptUrl: buildReceiptUrl(config, delivery),
      })
      .catch(error => ({ outcome: 'unknown', reason: error.name }));
    metrics.smsAttempts.inc({ kind, outcome });
    if (outcome !== 'sent') {
      logger.warn(
        { deliveryId: delivery.id, kind, outcome, reason },
        'SMS attempt failed',
      );
    }
    unrecordedResults.push({ outcome, ...delivery, messageId });
  };

  // Results stay in the list until stored, so they outlast a database outage.
  const recordResults = async () => {
    const results = [...unrecordedResults];
    if (results.length > 0) {
      await recordSendResults(context, kind, results);
      unrecordedResults.splice(0, results.length);
    }
  };

  const startSend = delivery => {
    const send = limitConcurrency(sendDelivery, delivery).finally(() =>
      pendingSends.delete(send),
    );
    pendingSends.add(send);
  };

  const startDueSends = async () => {
    const maxCount = PREFETCH_FACTOR * concurrency - pendingSends.size;
    if (maxCount > 0) {
      const lease = { kind, maxCount, leaseDurationMs };
      await leaseDueDeliveries(context, lease, startSend);
    }
  };

  return {
    runPass: async () => {
      const minimumDuration = sleep(BUSY_INTERVAL_MS);
      await recordResults();
      await startDueSends();
      const isBusy = pendingSends.size + unrecordedResults.length > 0;
      if (isBusy) {
        await minimumDuration;
      }
      return isBusy;
    },
    stop: async () => {
      await Promise.all(pendingSends);
      await recordResults();
    },
  };
};
