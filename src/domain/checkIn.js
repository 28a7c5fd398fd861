import { getCycleState, getCycleTimes, startCycle } from './cycle.js';
import {
  estimateOperationTime,
  resolveOperationTime,
} from './operationTime.js';
import { SECOND_MS } from './time.js';

const CHECK_IN_DEBOUNCE_MS = 5 * SECOND_MS;

export const CHECK_IN_OUTCOMES = ['counted', 'tooOld', 'superseded'];

export const isRepeatedCheckIn = (previousAt, at) =>
  previousAt !== null && Math.abs(at - previousAt) < CHECK_IN_DEBOUNCE_MS;

/** An alert stays open until a check-in, also if monitoring stops meanwhile. */
export const hasOpenAlert = ({ state, lastAlertAt, alertEndedAt }) =>
  state === 'Alerted' || lastAlertAt > alertEndedAt;

const startFromCheckIn = (cycle, settings, at, now) => ({
  cycle: {
    ...startCycle(cycle, settings, at, now),
    lastCheckInAt: at,
    // The instance that queued the alert may have a faster clock.
    alertEndedAt: hasOpenAlert(cycle)
      ? Math.max(now, cycle.lastAlertAt)
      : cycle.alertEndedAt,
  },
  at,
  effect: 'started',
});

/**
 * Applies the check-in `operation` ({at, deviceTime}) and returns
 * {cycle, at, effect}. The effect is one of:
 * - started: a new cycle runs from `at`;
 * - recorded: the check-in belongs in History but moves no deadline;
 * - duplicate: the operation repeats the last check-in.
 */
export const applyCheckIn = (cycle, settings, operation, now) => {
  if (cycle.state === null) {
    return startFromCheckIn(cycle, settings, now, now);
  }
  const at = resolveOperationTime(operation, now);
  const lastCheckInAt = Math.max(at, cycle.lastCheckInAt);
  const recorded = {
    cycle: cycle.state === 'Alerted' ? cycle : { ...cycle, lastCheckInAt },
    at,
    effect: 'recorded',
  };
  if (estimateOperationTime(operation, now) < cycle.checkInCutoffAt) {
    return recorded;
  }
  if (cycle.state !== 'Paused') {
    if (isRepeatedCheckIn(cycle.lastCheckInAt, at)) {
      return { cycle, at, effect: 'duplicate' };
    }
    if (at < cycle.lastCheckInAt) {
      return recorded;
    }
  }

  // A slow device clock must not date the check-in before the pause that it ends.
  const startAt = Math.max(lastCheckInAt, cycle.checkInCutoffAt);
  const started = startFromCheckIn(cycle, settings, startAt, now);
  if (started.cycle.deadlineAt > now) {
    return started;
  }
  // The check-in is a whole cycle old. It is no evidence that all is well, and
  // it must not bring the alert forward after a change to a shorter cycle.
  if (
    cycle.state === 'Alerted' ||
    started.cycle.graceEndsAt < cycle.graceEndsAt
  ) {
    return recorded;
  }
  // Otherwise a series of backdated check-ins would send one SMS each.
  const { isReminderSmsQueued } = cycle;
  return { ...started, cycle: { ...started.cycle, isReminderSmsQueued } };
};

/**
 * Returns what the check-in recorded at `at` means for `cycle` at `now`:
 * - counted: the cycle is Active and runs from it;
 * - tooOld: its own deadline has passed, so the user has to check in again;
 * - superseded: a later check-in, pause or stop takes precedence.
 */
export const getCheckInOutcome = (cycle, settings, at, now) => {
  const state = getCycleState(cycle, now);
  if (state !== 'Active') {
    return state === null || state === 'Paused' ? 'superseded' : 'tooOld';
  }
  if (
    at < cycle.checkInCutoffAt ||
    !isRepeatedCheckIn(cycle.lastCheckInAt, at)
  ) {
    return 'superseded';
  }
  return getCycleTimes(at, settings).deadlineAt > now ? 'counted' : 'tooOld';
};
