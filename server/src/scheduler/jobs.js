import { SECOND_MS } from '@stillwell/domain';

import {
  eraseDueAccounts,
  purgeDueAccounts,
  purgeExpiredRows,
} from '../application/account/retention.js';
import { createCyclePass, expireOutdatedConsents } from './dueCycles.js';
import { createOutboxJobs } from './outboxJobs.js';
import { createPushQueue } from './pushQueue.js';
import { reconcileAccounts } from './reconciliation.js';

const ALERT_INTERVAL_MS = 200;
const MAINTENANCE_INTERVAL_MS = 5 * SECOND_MS;

const MAINTENANCE_PASSES = {
  reconciliation: reconcileAccounts,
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
      runPass: createCyclePass(context, pushQueue),
      stop: pushQueue.stop,
    },
    ...Object.entries(MAINTENANCE_PASSES).map(([name, runPass]) => ({
      name,
      intervalMs: MAINTENANCE_INTERVAL_MS,
      runPass: () => runPass(context),
    })),
    ...createOutboxJobs(context),
  ];
};
