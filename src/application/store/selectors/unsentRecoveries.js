import { MAX_RETRY_AGE_MS } from '@stillwell/domain';

import { selectEvents } from './account.js';
import { selectConfirmedCycle } from './cycle.js';

/** Counts the contacts of the last alert whose "all is well" SMS may still be sent. */
export const selectUnsentRecoveryCount = (state, now) => {
  const alert = selectEvents(state).find(({ type }) => type === 'alert');
  // The API does not say whether a failed SMS has a retry pending.
  const isWithinRetryAge =
    now <= selectConfirmedCycle(state).alertEndedAt + MAX_RETRY_AGE_MS;
  return (alert?.deliveries ?? []).filter(
    ({ recoveryStatus }) =>
      recoveryStatus === 'queued' ||
      (recoveryStatus === 'failed' && isWithinRetryAge),
  ).length;
};
