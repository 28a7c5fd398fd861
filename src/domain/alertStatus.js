// Reads the cycle and the events of the API.
import { getCycleState } from './cycle.js';
import { HOUR_MS } from './time.js';

const RECENT_ALERT_DURATION_MS = 6 * HOUR_MS;

/** Returns the {dueAt, isOngoing} of a current or recently ended alert, or null. */
export const findRecentAlert = (cycle, now) => {
  const { graceEndsAt, lastAlertAt, alertEndedAt } = cycle;
  if (getCycleState(cycle, now) === 'Alerted') {
    return { dueAt: graceEndsAt, isOngoing: true };
  }
  // `alertEndedAt` is not set if monitoring stops during the alert.
  const lastChangeAt = Math.max(alertEndedAt, lastAlertAt);
  return lastAlertAt !== null && now < lastChangeAt + RECENT_ALERT_DURATION_MS
    ? { dueAt: lastAlertAt, isOngoing: false }
    : null;
};

const listDeliveries = events =>
  events.flatMap(({ deliveries = [] }) => deliveries);

const isAlertPending = ({ status, retryPending }) =>
  status === 'queued' || retryPending;

const isRecoveryPending = ({ recoveryStatus, recoveryRetryPending }) =>
  recoveryStatus === 'queued' || recoveryRetryPending;

/** Counts the "all is well" SMS of `events` that the server will still attempt. */
export const countPendingRecoveries = events =>
  listDeliveries(events).filter(isRecoveryPending).length;

export const hasPendingSms = events =>
  listDeliveries(events).some(
    delivery => isAlertPending(delivery) || isRecoveryPending(delivery),
  );
