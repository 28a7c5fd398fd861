import { SMS_KINDS } from '@stillwell/domain';

import { createOutboxWorker } from './outboxWorker.js';

const ALERT_INTERVAL_MS = 200;
const ROUTINE_INTERVAL_MS = 500;
const ROUTINE_CONCURRENCY_SHARE = 1 / 8;

// After an outage, every overdue user needs the reminder SMS before the hold ends.
const getRoutineConcurrency = (kind, alertConcurrency) =>
  kind === 'reminder'
    ? alertConcurrency
    : Math.ceil(alertConcurrency * ROUTINE_CONCURRENCY_SHARE);

/**
 * Returns one job per SMS kind. Each has its own send slots, and the routine
 * kinds wait while the alerts use up the gateway's rate limit.
 */
export const createOutboxJobs = context => {
  const { concurrency } = context.config.smsGateway;
  const { isRateLimited, ...alertWorker } = createOutboxWorker(
    context,
    'alert',
    concurrency,
  );
  return [
    { name: 'alertOutbox', intervalMs: ALERT_INTERVAL_MS, ...alertWorker },
    ...SMS_KINDS.filter(kind => kind !== 'alert').map(kind => ({
      name: `${kind}Outbox`,
      intervalMs: ROUTINE_INTERVAL_MS,
      ...createOutboxWorker(
        context,
        kind,
        getRoutineConcurrency(kind, concurrency),
        isRateLimited,
      ),
    })),
  ];
};
