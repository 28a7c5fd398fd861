import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@stillwell/domain';

import { getElapsedMs } from '../lib/elapsedTime.js';
import { createJobs } from './jobs.js';

const ERROR_DELAY_MS = SECOND_MS;
const STALL_THRESHOLD_MS = 30 * SECOND_MS;

export const createScheduler = context => {
  const { clock, logger, metrics } = context;
  const jobs = createJobs(context);
  const lastSuccessTimes = new Map(jobs.map(job => [job, clock.now()]));
  let stopController;
  let loops = [];

  const reportError = (job, error) => {
    logger.error({ err: error, job: job.name }, 'Scheduler job failed');
    metrics.jobErrors.inc({ task: job.name });
  };

  const isStalled = job =>
    getElapsedMs(clock, lastSuccessTimes.get(job)) > STALL_THRESHOLD_MS;

  const runLoop = async job => {
    // One signal per loop stays within Node's listener limit.
    const signal = AbortSignal.any([stopController.signal]);
    while (!signal.aborted) {
      let delayMs;
      try {
        delayMs = (await job.runPass()) ? 0 : job.intervalMs;
        lastSuccessTimes.set(job, clock.now());
      } catch (error) {
        reportError(job, error);
        delayMs = Math.max(job.intervalMs, ERROR_DELAY_MS);
      }
      // The rejection is the abort, which ends the loop.
      await sleep(delayMs, null, { signal }).catch(() => {});
    }
    await job.stop?.().catch(error => reportError(job, error));
  };

  return {
    start: () => {
      stopController = new AbortController();
      loops = jobs.map(runLoop);
    },
    /** Resolves when the sends in flight have finished and are recorded. */
    stop: async () => {
      stopController?.abort();
      await Promise.all(loops);
    },
    listStalledJobs: () =>
      jobs
        .filter(job => !job.isAuxiliary && isStalled(job))
        .map(({ name }) => name),
  };
};
