import { correctCycleTimes } from './clockCorrection.js';
import { isCycleRunning } from './cycle.js';

const applyOutageHold = (cycle, { outageStartedAt, holdEndsAt }, now) => {
  const { graceEndsAt } = cycle;
  const isInHoldRange =
    graceEndsAt > outageStartedAt && graceEndsAt < holdEndsAt;
  // One hold per cycle, so that repeated outages cannot postpone an alert forever.
  if (!isInHoldRange || !isCycleRunning(cycle) || cycle.heldAt !== null) {
    return cycle;
  }
  return {
    ...cycle,
    graceEndsAt: holdEndsAt,
    heldAt: now,
    holdDurationMs: holdEndsAt - graceEndsAt,
    // An earlier reminder SMS named a time that no longer applies.
    isReminderSmsQueued: false,
  };
};

/**
 * Applies the clock step and the outage in `heartbeat` to a stored cycle. It is
 * idempotent, and returns `cycle` itself if neither affects it.
 */
export const reconcileCycle = (cycle, heartbeat, now) =>
  applyOutageHold(correctCycleTimes(cycle, heartbeat, now), heartbeat, now);
