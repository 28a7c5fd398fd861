// Converts between a cycle and its API representation.
import { getCycleState, INITIAL_CYCLE, listStateTransitions } from './cycle.js';
import { listReminders } from './reminders.js';
import { formatIsoTime, parseIsoTime } from './time.js';

const convertTimes = (cycle, convertTime) => ({
  lastCheckInAt: convertTime(cycle.lastCheckInAt),
  deadlineAt: convertTime(cycle.deadlineAt),
  graceEndsAt: convertTime(cycle.graceEndsAt),
  pausedUntil: convertTime(cycle.pausedUntil),
  lastAlertAt: convertTime(cycle.lastAlertAt),
  alertEndedAt: convertTime(cycle.alertEndedAt),
  checkInCutoffAt: convertTime(cycle.checkInCutoffAt),
});

const serializeTransition = ({ at, state }) => ({
  at: formatIsoTime(at),
  state,
});

const serializeReminder = ({ id, at, kind, title, body, snoozeAllowed }) => ({
  id,
  at: formatIsoTime(at),
  kind,
  title,
  body,
  snoozeAllowed,
});

export const serializeCycle = (cycle, settings, now, formatter) => ({
  state: getCycleState(cycle, now),
  stopReason: cycle.stopReason,
  snoozeCount: cycle.snoozeCount,
  revision: cycle.revision,
  serverTime: formatIsoTime(now),
  stateTransitions: listStateTransitions(cycle, now).map(serializeTransition),
  reminders: listReminders(cycle, settings, now, formatter).map(
    serializeReminder,
  ),
  ...convertTimes(cycle, formatIsoTime),
});

export const deserializeCycle = resource => ({
  ...INITIAL_CYCLE,
  ...convertTimes(resource, parseIsoTime),
  state: resource.state,
  stopReason: resource.stopReason,
  snoozeCount: resource.snoozeCount,
  revision: resource.revision,
  // Added by the server: it depends on fields that the API does not carry.
  reminderSmsAt: parseIsoTime(resource.reminderSmsAt),
});
