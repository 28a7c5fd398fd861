// The state machine of one SMS in the outbox. A worker leases a delivery, sends
// it and records the result. `leaseCount` numbers the sends, and `attempts`
// excludes those that were throttled or whose worker crashed.
import { hasExtendedRetry, isDeliveryAccepted } from './delivery.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time.js';

const MAX_ATTEMPT_COUNT = 4;
export const RETRY_INTERVAL_MS = 5 * MINUTE_MS;
const MIN_THROTTLING_DELAY_MS = SECOND_MS;
export const MAX_RETRY_AGE_MS = 72 * HOUR_MS;
// In the past on any clock.
const CANCELLED_EXPIRY_TIME = 0;
// By failureCause. After an unknown outcome, every retry may be a duplicate.
const EXTENDED_RETRY_INTERVALS_MS = {
  gateway: 15 * MINUTE_MS,
  unclassified: 15 * MINUTE_MS,
  unknown: 2 * HOUR_MS,
};

const isExpiredAt = ({ expiresAt }, time) =>
  expiresAt !== null && expiresAt <= time;

const isWithinRetryAge = ({ createdAt }, time) =>
  time <= createdAt + MAX_RETRY_AGE_MS;

const isAttemptAllowed = (delivery, time) =>
  (delivery.isRetryEnabled || delivery.attempts === 0) &&
  !isExpiredAt(delivery, time);

const setStatus = (delivery, status, now, nextAttemptAt = null) => ({
  ...delivery,
  status,
  isLeased: false,
  nextAttemptAt,
  updatedAt: now,
});

const getExtendedRetryTime = delivery => {
  const intervalMs = EXTENDED_RETRY_INTERVALS_MS[delivery.failureCause];
  if (!intervalMs) {
    return null;
  }
  const time = delivery.lastAttemptAt + intervalMs;
  return isAttemptAllowed(delivery, time) && isWithinRetryAge(delivery, time)
    ? time
    : null;
};

const requeueDelivery = (delivery, time, now) =>
  isAttemptAllowed(delivery, time)
    ? setStatus(delivery, 'queued', now, time)
    : setStatus(delivery, 'failed', now);

const scheduleRetry = (delivery, now) =>
  delivery.attempts < MAX_ATTEMPT_COUNT
    ? requeueDelivery(delivery, delivery.lastAttemptAt + RETRY_INTERVAL_MS, now)
    : setStatus(delivery, 'failed', now, getExtendedRetryTime(delivery));

export const getThrottlingDelay = ({ retryAfterMs = 0 }) =>
  Math.min(Math.max(retryAfterMs, MIN_THROTTLING_DELAY_MS), RETRY_INTERVAL_MS);

/** Leases a due delivery, or fails it when it has expired. */
export const leaseDelivery = (delivery, leaseDurationMs, now) => {
  if (isExpiredAt(delivery, now)) {
    return setStatus(delivery, 'failed', now);
  }
  return {
    ...delivery,
    isLeased: true,
    leaseCount: delivery.leaseCount + 1,
    // A receipt that names the previous send's id must not match this send.
    messageId: null,
    // An expired lease means that a worker may have sent the SMS and crashed.
    hasUnknownOutcome: delivery.hasUnknownOutcome || delivery.isLeased,
    lastAttemptAt: now,
    nextAttemptAt: now + leaseDurationMs,
    updatedAt: now,
  };
};

/**
 * Records the SmsSender's `result` for send number `result.leaseCount`. Returns
 * `delivery` itself when that send is no longer current.
 */
export const applySendResult = (delivery, result, now) => {
  const { leaseCount, outcome, rejectionCause, messageId = null } = result;
  if (!delivery.isLeased || delivery.leaseCount !== leaseCount) {
    return delivery;
  }
  if (rejectionCause === 'throttling' && isWithinRetryAge(delivery, now)) {
    return requeueDelivery(delivery, now + getThrottlingDelay(result), now);
  }
  const attempted = { ...delivery, attempts: delivery.attempts + 1 };
  if (outcome === 'sent') {
    const accepted = { messageId, failureCause: null, acceptedAt: now };
    return setStatus({ ...attempted, ...accepted }, 'sent', now);
  }
  const failure =
    outcome === 'unknown'
      ? { failureCause: 'unknown', hasUnknownOutcome: true }
      : {
          failureCause:
            rejectionCause === 'throttling' ? 'gateway' : rejectionCause,
        };
  return scheduleRetry({ ...attempted, ...failure }, now);
};

/**
 * Records the receipt for send number `leaseCount`, which may be repeated, late
 * or ahead of the send's result. A gateway can send one per segment, so within
 * a send "failed" outweighs "delivered". Returns `delivery` itself if unchanged.
 */
export const applyReceipt = (delivery, { leaseCount, isDelivered }, now) => {
  const { status, isLeased, receiptLeaseCount, hasUnknownOutcome } = delivery;
  const reported = {
    ...delivery,
    attempts: delivery.attempts + (isLeased ? 1 : 0),
    failureCause: isDelivered ? null : 'number',
    receiptLeaseCount: leaseCount,
  };
  // An SMS that lost only some segments may have been read: hasUnknownOutcome.
  if (status === 'delivered') {
    return !isDelivered && leaseCount === receiptLeaseCount
      ? scheduleRetry({ ...reported, hasUnknownOutcome: true }, now)
      : delivery;
  }
  if (leaseCount <= receiptLeaseCount) {
    return isDelivered && !hasUnknownOutcome
      ? { ...delivery, hasUnknownOutcome: true }
      : delivery;
  }
  if (isDelivered) {
    return setStatus(reported, 'delivered', now);
  }
  return leaseCount === delivery.leaseCount && (isLeased || status === 'sent')
    ? scheduleRetry(reported, now)
    : { ...delivery, receiptLeaseCount: leaseCount };
};

const dropDisallowedAttempt = (delivery, now) =>
  delivery.isLeased ||
  isDeliveryAccepted(delivery) ||
  isAttemptAllowed(delivery, now)
    ? delivery
    : setStatus(delivery, 'failed', now);

/** Lets a first attempt or a send in flight finish, and allows no other. */
export const stopRetries = (delivery, now) =>
  dropDisallowedAttempt({ ...delivery, isRetryEnabled: false }, now);

/** Lets a send in flight finish, and allows no other. */
export const cancelDelivery = (delivery, now) =>
  stopRetries({ ...delivery, expiresAt: CANCELLED_EXPIRY_TIME }, now);

/** Moves a fast clock's times to `now`, and resumes the retries that it ended early. */
export const correctDeliveryTimes = (delivery, now) => {
  const { createdAt, lastAttemptAt, status, nextAttemptAt } = delivery;
  const corrected = {
    ...delivery,
    createdAt: Math.min(createdAt, now),
    lastAttemptAt: lastAttemptAt && Math.min(lastAttemptAt, now),
    updatedAt: now,
  };
  if (status !== 'failed' || nextAttemptAt !== null) {
    return corrected;
  }
  return lastAttemptAt === null
    ? requeueDelivery(corrected, now, now)
    : scheduleRetry(corrected, now);
};

/**
 * An alert has extended retries only while it has reached no contact. `alerts`
 * are the deliveries of one alert event, of which `failedIds` have just failed.
 * Returns those whose `nextAttemptAt` changes. A retry that was scheduled
 * earlier is kept, so that every contact gets the alert once a gateway recovers.
 */
export const reconcileExtendedRetries = (alerts, failedIds) => {
  if (alerts.some(alert => alert.contactId && isDeliveryAccepted(alert))) {
    return alerts
      .filter(alert => failedIds.includes(alert.id) && hasExtendedRetry(alert))
      .map(alert => ({ ...alert, nextAttemptAt: null }));
  }
  return alerts
    .filter(alert => alert.status === 'failed' && !hasExtendedRetry(alert))
    .map(alert => ({ ...alert, nextAttemptAt: getExtendedRetryTime(alert) }))
    .filter(hasExtendedRetry);
};
