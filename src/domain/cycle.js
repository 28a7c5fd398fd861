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
  deadlineAt: null,
  graceEndsAt: null,
  pausedUntil: null,
  snoozeCount: 0,
  lastSnoozeAt: null,
  // Reminders up to this time have been pushed or skipped.
  remindedThroughAt: null,
};

export const INITIAL_CYCLE = {
  ...NO_SCHEDULE,
  stopReason: 'consentRequired',
  lastCheckInAt: null,
  lastAlertAt: null,
  // A check-in tapped before this time never starts a cycle.
  checkInCutoffAt: 0,
  revision: 0,
};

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
  remindedThroughAt: now,
});

export const stopMonitoring = (cycle, stopReason, now) => ({
  ...cycle,
  ...NO_SCHEDULE,
  stopReason,
  checkInCutoffAt: cycle.state === null ? cycle.checkInCutoffAt : now,
});

const listAllTransitions = cycle => {
  if (cycle.state === null || cycle.state === 'Alerted') {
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
