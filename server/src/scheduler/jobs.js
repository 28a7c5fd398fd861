import { SECOND_MS } from '@stillwell/domain';

import {
  eraseDueAccounts,
  purgeDueAccounts,
  purgeExpiredRows,
} from '../application/account/retention.js';
import {
  advanceLockedCycles,
  createCyclePass,
  expireOutdatedConsents,
} from './dueCycles.js';
import { createOutboxJobs } from './outboxJobs.js';
import { createPushQueue } from './pushQueue.js';
import { reconcileAccounts } from './reconciliation.js';

const CYCLES_INTERVAL_MS = 200;
const LOCKED_CYCLES_INTERVAL_MS = SECOND_MS;
const MAINTENANCE_INTERVAL_MS = 5 * SECOND_MS;

const MAINTENANCE_PASSES = {
  reconciliation: reconcileAccounts,
  consentExpiry: expireOutdatedConsents,
  erasure: eraseDueAccounts,
  accountRetention: purgeDueAccounts,
  expiredRows: purgeExpiredRows,
};

/**
 * A job's `runPass` returns true to run again at once, or false to wait
 * `intervalMs`. An `isAuxiliary` job does not affect /health: it would fail on
 * every instance, and a load balancer would then reject all check-ins.
 */
export const createJobs = context => {
  const pushQueue = createPushQueue(context);
  return [
    {
      name: 'cycles',
      intervalMs: CYCLES_INTERVAL_MS,
      runPass: createCyclePass(context, pushQueue),
      stop: pushQueue.stop,
    },
    {
      name: 'lockedCycles',
      intervalMs: LOCKED_CYCLES_INTERVAL_MS,
      isAuxiliary: true,
      runPass: () => advanceLockedCycles(context, pushQueue),
      stop: pushQueue.stop,
    },
    ...Object.entries(MAINTENANCE_PASSES).map(([name, runPass]) => ({
      name,
      intervalMs: MAINTENANCE_INTERVAL_MS,
      isAuxiliary: true,
      runPass: () => runPass(context),
    })),
    ...createOutboxJobs(context),
  ];
};
