import { SMS_KINDS } from '@stillwell/domain';

import { createAlertPriority } from './alertPriority.js';
import { createOutboxWorker } from './outboxWorker.js';

const ALERT_INTERVAL_MS = 200;
const ROUTINE_INTERVAL_MS = 500;
// After an outage, every overdue user needs the reminder SMS before the hold ends.
const FULL_CONCURRENCY_KINDS = ['alert', 'reminder'];
const REDUCED_CONCURRENCY_SHARE = 1 / 8;

const getConcurrency = ({ concurrency }, kind) =>
  FULL_CONCURRENCY_KINDS.includes(kind)
    ? concurrency
    : Math.ceil(concurrency * REDUCED_CONCURRENCY_SHARE);

/** Returns one job per SMS kind, each with its own send slots. */
export const createOutboxJobs = context => {
  const alertPriority = createAlertPriority(context.clock);
  return SMS_KINDS.map(kind => ({
    name: `${kind}Outbox`,
    intervalMs: kind === 'alert' ? ALERT_INTERVAL_MS : ROUTINE_INTERVAL_MS,
    ...createOutboxWorker(
      context,
      kind,
      getConcurrency(context.config.smsGateway, kind),
      alertPriority,
    ),
  }));
};
