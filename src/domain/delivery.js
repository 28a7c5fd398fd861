// A delivery is one SMS in the outbox.

// recovery is "all is well". The kinds from test on go to the user's own number.
export const SMS_KINDS = [
  'alert',
  'recovery',
  'notice',
  'test',
  'stopped',
  'reminder',
  'stillAlerted',
];
export const DELIVERY_STATUSES = ['queued', 'sent', 'delivered', 'failed'];
export const GATEWAY_FAILURE_CAUSES = ['gateway', 'unknown'];
// Either the number or the gateway may be at fault: a wrong gateway URL returns
// the status of a bad number, and a rejection inside a 2xx is unclassified.
export const AMBIGUOUS_FAILURE_CAUSES = ['number', 'unclassified'];
export const FAILURE_CAUSES = [
  ...AMBIGUOUS_FAILURE_CAUSES,
  ...GATEWAY_FAILURE_CAUSES,
];

export const createDelivery = now => ({
  status: 'queued',
  attempts: 0,
  messageId: null,
  failureCause: null,
  nextAttemptAt: now,
  lastAttemptAt: null,
  acceptedAt: null,
  expiresAt: null,
  leaseCount: 0,
  // The latest send that has a receipt.
  receiptLeaseCount: 0,
  isLeased: false,
  isRetryEnabled: true,
  hasUnknownOutcome: false,
  createdAt: now,
  updatedAt: now,
});

export const isDeliveryAccepted = ({ status }) =>
  status === 'sent' || status === 'delivered';

/** True for an "all is well" that is not scheduled until its alert has a result. */
export const isAwaitingAlertResult = ({ status, nextAttemptAt }) =>
  status === 'queued' && nextAttemptAt === null;

/** A delayed delivery is a notice whose first attempt waits for a rate limit. */
export const isDeliveryDelayed = ({ leaseCount, nextAttemptAt, createdAt }) =>
  leaseCount === 0 && nextAttemptAt > createdAt;

/** An extended retry follows the fourth attempt, and the status stays failed. */
export const hasExtendedRetry = ({ status, nextAttemptAt }) =>
  status === 'failed' && nextAttemptAt !== null;

/** "All is well" follows an alert that is finished and did or may have arrived. */
export const isRecoveryDue = alert =>
  isDeliveryAccepted(alert) ||
  (alert.nextAttemptAt === null && alert.hasUnknownOutcome);
