import { SECOND_MS, SMS_KINDS } from '@stillwell/domain';

import {
  eraseDueAccounts,
  purgeDueAccounts,
  purgeExpiredRows,
} from '../application/account/retention.js';
import { advanceDueCycles, expireOutdatedConsents } from './dueCycles.js';
import { createOutboxWorker } from './outboxWorker.js';
import { createPushQueue } from './pushQueue.js';

const ALERT_INTERVAL_MS = 200;
const ROUTINE_SMS_INTERVAL_MS = 500;
const MAINTENANCE_INTERVAL_MS = 5 * SECOND_MS;
const ROUTINE_SMS_CONCURRENCY_SHARE = 1 / 8;

// Each kind has its own send slots, so no other SMS can occupy an alert's.
const createOutboxJob = (context, kind) => {
  const isAlert = kind === 'alert';
  const share = isAlert ? 1 : ROUTINE_SMS_CONCURRENCY_SHARE;
  const concurrency = Math.ceil(context.config.smsGateway.concurrency * share);
  return {
    name: `${kind}Outbox`,
    intervalMs: isAlert ? ALERT_INTERVAL_MS : ROUTINE_SMS_INTERVAL_MS,
    ...createOutboxWorker(context, kind, concurrency),
  };
};

const MAINTENANCE_PASSES = {
  consentExpiry: expireOutdatedConsents,
  erasure: eraseDueAccounts,
  accountRetention: purgeDueAccounts,
  expiredRows: purgeExpiredRows,
};

/** A job's `runPass` returns true to run again at once, or false to wait `intervalMs`. */
export const createJobs = context => {
  const pushQueue = createPushQueue(context);
  return [
    {
      name: 'cycles',
      intervalMs: ALERT_INTERVAL_MS,
      runPass: () => advanceDueCycles(context, pushQueue),
      stop: pushQueue.stop,
    },
    ...Object.entries(MAINTENANCE_PASSES).map(([name, runPass]) => ({
      name,
      intervalMs: MAINTENANCE_INTERVAL_MS,
      runPass: () => runPass(context),
    })),
    ...SMS_KINDS.map(kind => createOutboxJob(context, kind)),
  ];
};
