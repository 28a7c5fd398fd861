// The life of one SMS in the outbox. A worker leases a delivery, sends it and
// records the result. `leaseCount` numbers the sends, and `attempts` counts only
// those with a recorded result, so a crashed worker uses up no attempt.
import { MINUTE_MS } from './time.js';

const MAX_ATTEMPT_COUNT = 4;
export const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

// recovery is "all is well"; stopped tells the user that monitoring has stopped.
export const SMS_KINDS = ['alert', 'recovery', 'notice', 'test', 'stopped'];
export const DELIVERY_STATUSES = ['queued', 'sent', 'delivered', 'failed'];

export const createDelivery = now => ({
  status: 'queued',
  attempts: 0,
  messageId: null,
  nextAttemptAt: now,
  lastAttemptAt: null,
  expiresAt: null,
  leaseCount: 0,
  isLeased: false,
  isRetryEnabled: true,
  hasUnknownOutcome: false,
  updatedAt: now,
});

export const isDeliveryAccepted = ({ status }) =>
  status === 'sent' || status === 'delivered';

/** A held delivery is an "all is well" that waits for the result of its alert. */
export const isDeliveryHeld = ({ status, nextAttemptAt }) =>
  status === 'queued' && nextAttemptAt === null;

/** "All is well" follows an alert that is over and did or may have arrived. */
export const isRecoveryDue = alert =>
  isDeliveryAccepted(alert) ||
  (alert.status === 'failed' && alert.hasUnknownOutcome);

const finishDelivery = (delivery, status, now) => ({
  ...delivery,
  status,
  isLeased: false,
  nextAttemptAt: null,
  updatedAt: now,
});

const scheduleRetry = (delivery, now) => {
  if (!delivery.isRetryEnabled || delivery.attempts >= MAX_ATTEMPT_COUNT) {
    return finishDelivery(delivery, 'failed', now);
  }
  return {
    ...delivery,
    status: 'queued',
    isLeased: false,
    nextAttemptAt: delivery.lastAttemptAt + RETRY_INTERVAL_MS,
    updatedAt: now,
  };
};

/** Leases a due delivery, or fails it when it has expired. */
export const leaseDelivery = (delivery, leaseDurationMs, now) => {
  if (delivery.expiresAt !== null && delivery.expiresAt <= now) {
    return finishDelivery(delivery, 'failed', now);
  }
  return {
    ...delivery,
    isLeased: true,
    leaseCount: delivery.leaseCount + 1,
    // An expired lease means that a worker may have sent the SMS and crashed.
    hasUnknownOutcome: delivery.hasUnknownOutcome || delivery.isLeased,
    lastAttemptAt: now,
    nextAttemptAt: now + leaseDurationMs,
    updatedAt: now,
  };
};

/**
 * Records the result of send number `leaseCount`; `outcome` is sent, rejected
 * or unknown. Returns `delivery` itself when that send is no longer current.
 */
export const applySendResult = (
  delivery,
  { leaseCount, outcome, messageId = null },
  now,
) => {
  if (!delivery.isLeased || delivery.leaseCount !== leaseCount) {
    return delivery;
  }
  const attempted = {
    ...delivery,
    messageId,
    attempts: delivery.attempts + 1,
    hasUnknownOutcome: delivery.hasUnknownOutcome || outcome === 'unknown',
  };
  return outcome === 'sent'
    ? finishDelivery(attempted, 'sent', now)
    : scheduleRetry(attempted, now);
};

/**
 * Records the receipt for send number `leaseCount`, which may be repeated, late
 * or ahead of the send's result. Returns `delivery` itself if it adds nothing.
 */
export const applyReceipt = (delivery, { leaseCount, isDelivered }, now) => {
  if (delivery.status === 'delivered') {
    return delivery;
  }
  const attempted = {
    ...delivery,
    attempts: delivery.attempts + (delivery.isLeased ? 1 : 0),
  };
  if (isDelivered) {
    return finishDelivery(attempted, 'delivered', now);
  }
  const isAwaitingReceipt = delivery.isLeased || delivery.status === 'sent';
  return isAwaitingReceipt && delivery.leaseCount === leaseCount
    ? scheduleRetry(attempted, now)
    : delivery;
};

/** Lets a first attempt or a send in flight finish, and allows no other. */
export const stopRetries = (delivery, now) => {
  const stopped = { ...delivery, isRetryEnabled: false };
  const isAwaitingRetry =
    delivery.status === 'queued' && delivery.attempts > 0 && !delivery.isLeased;
  return isAwaitingRetry ? finishDelivery(stopped, 'failed', now) : stopped;
};
