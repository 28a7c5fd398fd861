// Moves the stored times of a cycle along with a step of the server's clock. The
// server cannot tell whether a step back starts or ends a fault, so its
// correction is reversible: `scheduledAt` marks each cycle that was moved.
import { MAX_CLOCK_SKEW_MS } from './operationTime.js';

const SCHEDULE_FIELDS = [
  'deadlineAt',
  'graceEndsAt',
  'pausedUntil',
  'resumedAt',
  'heldAt',
  'lastSnoozeAt',
  'remindedThroughAt',
];

// These can be older than the schedule, so each is corrected on its own.
const HISTORY_FIELDS = [
  'lastCheckInAt',
  'lastAlertAt',
  'alertEndedAt',
  'checkInCutoffAt',
];

// These never exceed the server time at which they were written.
const SERVER_TIME_FIELDS = [
  'scheduledAt',
  'resumedAt',
  'heldAt',
  'remindedThroughAt',
  'lastAlertAt',
  'alertEndedAt',
  'checkInCutoffAt',
];

const shiftFields = (cycle, fields, getShiftMs) => ({
  ...cycle,
  ...Object.fromEntries(
    fields
      .filter(field => cycle[field] !== null)
      .map(field => [field, cycle[field] + getShiftMs(cycle[field])]),
  ),
});

const shiftCycle = (cycle, getShiftMs, now) => {
  const scheduleShiftMs = getShiftMs(cycle.scheduledAt);
  const shifted = shiftFields(cycle, HISTORY_FIELDS, getShiftMs);
  return scheduleShiftMs === 0
    ? shifted
    : {
        ...shiftFields(shifted, SCHEDULE_FIELDS, () => scheduleShiftMs),
        scheduledAt: now,
      };
};

/** Reverts the hold and the end of a pause that a fast clock caused. */
const revertFutureTransitions = (cycle, now) => ({
  ...cycle,
  ...(cycle.remindedThroughAt > now && { remindedThroughAt: now }),
  ...(cycle.heldAt > now && {
    graceEndsAt: cycle.graceEndsAt - cycle.holdDurationMs,
    heldAt: null,
    holdDurationMs: 0,
    isReminderSmsQueued: false,
  }),
  ...(cycle.resumedAt > now && {
    state: 'Paused',
    pausedUntil: cycle.resumedAt,
    resumedAt: null,
  }),
  // A queued alert stands, and takes precedence over the fields above.
  ...(cycle.state === 'Alerted' && {
    state: 'Alerted',
    pausedUntil: null,
    deadlineAt: Math.min(cycle.deadlineAt, cycle.lastAlertAt),
    graceEndsAt: Math.min(cycle.graceEndsAt, cycle.lastAlertAt),
  }),
});

const correctFastClockTimes = (cycle, { clockStepMs }, now) => {
  if (
    !SERVER_TIME_FIELDS.some(field => cycle[field] > now + MAX_CLOCK_SKEW_MS)
  ) {
    return cycle;
  }
  const getShiftMs = time =>
    time > now ? Math.min(clockStepMs, now - time) : 0;
  return revertFutureTransitions(shiftCycle(cycle, getShiftMs, now), now);
};

const correctSlowClockTimes = (cycle, heartbeat, now) => {
  const { clockStepMs, slowClockFromAt, slowClockUntilAt } = heartbeat;
  const isAffected =
    clockStepMs > 0 &&
    cycle.scheduledAt >= slowClockFromAt &&
    cycle.scheduledAt <= slowClockUntilAt;
  const getShiftMs = time =>
    time > slowClockFromAt - clockStepMs ? clockStepMs : 0;
  return isAffected ? shiftCycle(cycle, getShiftMs, now) : cycle;
};

/** Returns `cycle` itself unless the clock step in `heartbeat` affects it. */
export const correctCycleTimes = (cycle, heartbeat, now) =>
  correctFastClockTimes(
    correctSlowClockTimes(cycle, heartbeat, now),
    heartbeat,
    now,
  );
