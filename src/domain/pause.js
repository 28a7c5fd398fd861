import { getCycleState, getCycleTimes, startCycle } from './cycle.js';
import { DomainError } from './errors.js';
import { PAUSE_DAYS_OPTIONS } from './settings.js';
import { DAY_MS } from './time.js';

/**
 * Starts or renews a pause that ends `durationDays` after `now`. The paused
 * cycle already has the deadline that follows that end.
 */
export const pauseCycle = (cycle, settings, durationDays, now) => {
  const state = getCycleState(cycle, now);
  if (state === null) {
    throw new DomainError('notMonitoring', 'Cannot pause: state is null');
  }
  if (state === 'Alerted') {
    throw new DomainError('checkInRequired', 'Cannot pause: state is Alerted');
  }
  const pausedUntil = now + durationDays * DAY_MS;
  return {
    ...startCycle(cycle, settings, pausedUntil, now),
    state: 'Paused',
    pausedUntil,
    checkInCutoffAt: now,
  };
};

/**
 * Lists the `durationDays` to offer. During a pause, these add at least half a
 * day to it, except that the longest is always listed.
 */
export const listPauseDaysOptions = ({ pausedUntil }, now) => {
  const remainingDays = Math.round(((pausedUntil ?? now) - now) / DAY_MS);
  const minDays = Math.min(remainingDays + 1, PAUSE_DAYS_OPTIONS.at(-1));
  return PAUSE_DAYS_OPTIONS.filter(durationDays => durationDays >= minDays);
};

/** Returns `now`, or the scheduled end of the pause if that has passed. */
export const getResumeTime = (cycle, now) => Math.min(cycle.pausedUntil, now);

/** After the scheduled end, the next cycle is already running and is kept. */
export const resumeCycle = (cycle, settings, now) =>
  now < cycle.pausedUntil
    ? startCycle(cycle, settings, now, now)
    : {
        ...cycle,
        state: 'Active',
        pausedUntil: null,
        resumedAt: cycle.pausedUntil,
      };

/** Recomputes `deadlineAt` and `graceEndsAt` from `settings`, in state Paused only. */
export const applySettingsChange = (cycle, settings, now) =>
  getCycleState(cycle, now) === 'Paused'
    ? { ...cycle, ...getCycleTimes(cycle.pausedUntil, settings) }
    : cycle;
