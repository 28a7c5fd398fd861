import { HOUR_MS, MINUTE_MS } from './time.js';

const DUE_DURATION_MS = 15 * MINUTE_MS;

export const CYCLE_STATES = ['Active', 'Due', 'InGrace', 'Alerted', 'Paused'];

export const STOP_REASONS = [
  'consentRequired',
  'consentOutdated',
  'setupIncomplete',
  'noContacts',
];

const NO_SCHEDULE = {
  // Stored as Active, Alerted, Paused or null; getCycleState derives the rest.
  state: null,
  // The server time at which the deadline was last computed.
  scheduledAt: null,
  deadlineAt: null,
  graceEndsAt: null,
  pausedUntil: null,
  // The former `pausedUntil` of a pause that has reached its scheduled end.
  resumedAt: null,
  snoozeCount: 0,
  lastSnoozeAt: null,
  // Reminders up to this time have been pushed or skipped.
  remindedThroughAt: null,
  isReminderSmsQueued: false,
  isStillAlertedSmsPending: false,
  // When an outage moved `graceEndsAt`, and by how much.
  heldAt: null,
  holdDurationMs: 0,
};

export const INITIAL_CYCLE = {
  ...NO_SCHEDULE,
  stopReason: 'consentRequired',
  lastCheckInAt: null,
  lastAlertAt: null,
  alertEndedAt: null,
  // A check-in made before this time ends no pause and no alert.
  checkInCutoffAt: 0,
  revision: 0,
};

/** Returns true if `cycle` leads to an alert that is not yet queued. */
export const isCycleRunning = ({ state }) =>
  state !== null && state !== 'Alerted';

export const getCycleTimes = (startAt, { cycleHours, graceHours }) => ({
  deadlineAt: startAt + cycleHours * HOUR_MS,
  graceEndsAt: startAt + (cycleHours + graceHours) * HOUR_MS,
});

/** Returns an Active cycle whose deadline is counted from `startAt`. */
export const startCycle = (cycle, settings, startAt, now) => ({
  ...cycle,
  ...NO_SCHEDULE,
  ...getCycleTimes(startAt, settings),
  state: 'Active',
  stopReason: null,
  scheduledAt: now,
  remindedThroughAt: now,
});

export const stopMonitoring = (cycle, stopReason) => ({
  ...cycle,
  ...NO_SCHEDULE,
  stopReason,
});

const listAllTransitions = cycle => {
  if (!isCycleRunning(cycle)) {
    return [];
  }
  return [
    ...(cycle.state === 'Paused'
      ? [{ at: cycle.pausedUntil, state: 'Active' }]
      : []),
    { at: cycle.deadlineAt, state: 'Due' },
    { at: cycle.deadlineAt + DUE_DURATION_MS, state: 'InGrace' },
    { at: cycle.graceEndsAt, state: 'Alerted' },
  ];
};

/** Lists the state changes that follow `now` if the user does nothing. */
export const listStateTransitions = (cycle, now) =>
  listAllTransitions(cycle).filter(({ at }) => at > now);

export const getCycleState = (cycle, now) =>
  listAllTransitions(cycle).findLast(({ at }) => at <= now)?.state ??
  cycle.state;

/** Gives a running cycle its whole length from `now`, and never shortens one. */
export const restartCycle = (cycle, settings, now) => {
  const restartedCycle = startCycle(cycle, settings, now, now);
  return isCycleRunning(cycle) && restartedCycle.graceEndsAt > cycle.graceEndsAt
    ? restartedCycle
    : cycle;
};
