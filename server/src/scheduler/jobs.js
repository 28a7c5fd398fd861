import { SECOND_MS } from '@stillwell/domain';

import { eraseDueAccounts } from '../application/account/erasure.js';
import { purgeDueAccounts } from '../application/account/retention.js';
import { purgeExpiredRows } from '../application/auth/expiry.js';
import { isInstanceFenced } from '../application/cycle/heartbeat.js';
import { expireOutdatedConsents } from './consentExpiry.js';
import { advanceLockedCycles, createCyclePass } from './dueCycles.js';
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

const skipWhileFenced = (context, job) => ({
  ...job,
  runPass: async () => !isInstanceFenced(context) && job.runPass(),
});

/**
 * A job's `runPass` returns true to run again at once, or false to wait
 * `intervalMs`. An `isAuxiliary` job does not affect /health: it would fail on
 * every instance, and a load balancer would then reject all check-ins.
 */
export const createJobs = context => {
  const pushQueue = createPushQueue(context);
  // It writes the heartbeat, so it also runs while fenced, to end that state.
  const cycleJob = {
    name: 'cycles',
    intervalMs: CYCLES_INTERVAL_MS,
    runPass: createCyclePass(context, pushQueue),
    stop: pushQueue.stop,
  };
  const otherJobs = [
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
  return [cycleJob, ...otherJobs.map(job => skipWhileFenced(context, job))];
};
