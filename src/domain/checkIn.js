import { startCycle } from './cycle.js';
import { estimateTapTime, resolveOperationTime } from './operationTime.js';
import { SECOND_MS } from './time.js';

const CHECK_IN_DEBOUNCE_MS = 5 * SECOND_MS;

export const isRepeatedCheckIn = (previousAt, at) =>
  previousAt !== null && Math.abs(at - previousAt) < CHECK_IN_DEBOUNCE_MS;

/**
 * Applies the check-in `operation` ({at, deviceTime}) and returns
 * {cycle, at, outcome}. The outcome is one of:
 * - started: a new cycle runs from `at`;
 * - recorded: the tap belongs in History but moves no deadline;
 * - duplicate: the tap repeats the last check-in.
 */
export const applyCheckIn = (cycle, settings, operation, now) => {
  const at = resolveOperationTime(operation, now);
  const lastCheckInAt = Math.max(at, cycle.lastCheckInAt ?? at);
  const startedCycle = {
    ...startCycle(cycle, settings, lastCheckInAt, now),
    lastCheckInAt,
  };
  const started = { cycle: startedCycle, at, outcome: 'started' };
  const recorded = {
    cycle: cycle.state === 'Alerted' ? cycle : { ...cycle, lastCheckInAt },
    at,
    outcome: 'recorded',
  };

  if (estimateTapTime(operation, now) < cycle.checkInCutoffAt) {
    return recorded;
  }
  if (cycle.state === null) {
    return started;
  }
  if (cycle.state !== 'Paused') {
    if (isRepeatedCheckIn(cycle.lastCheckInAt, at)) {
      return { cycle, at, outcome: 'duplicate' };
    }
    if (at < cycle.lastCheckInAt) {
      return recorded;
    }
  }
  if (startedCycle.deadlineAt > now) {
    return started;
  }
  // The tap is a whole cycle old. It is no evidence that all is well, and it
  // must not bring the alert forward after a change to a shorter cycle.
  const extendsGraceTime = startedCycle.graceEndsAt >= cycle.graceEndsAt;
  return cycle.state !== 'Alerted' && extendsGraceTime ? started : recorded;
};
