import { INITIAL_CYCLE, startCycle } from './cycle.js';
import { applySettingsChange } from './pause.js';
import { listReminderTimes } from './reminderTimes.js';
import { getReminderSmsTime } from './userSms.js';

// The deadline and the alert are steps with or without their notifications.
const REMINDER_STEP_KINDS = ['evening', 'lead', 'final'];

/**
 * Lists, in time order, the {kind, at} steps from a check-in at `now`, or from
 * the end of `pausedCycle`'s pause, to the alert. Notifications are left out
 * unless `canRemind`.
 */
export const listTimelineSteps = (
  settings,
  now,
  getUtcOffsetMin,
  canRemind,
  pausedCycle = null,
) => {
  const cycle = pausedCycle
    ? applySettingsChange(pausedCycle, settings, now)
    : startCycle(INITIAL_CYCLE, settings, now, now);
  return [
    ...listReminderTimes(cycle, settings, now, getUtcOffsetMin).filter(
      ({ kind }) => canRemind && REMINDER_STEP_KINDS.includes(kind),
    ),
    { kind: 'deadline', at: cycle.deadlineAt },
    { kind: 'sms', at: getReminderSmsTime(cycle, settings, getUtcOffsetMin) },
    { kind: 'alert', at: cycle.graceEndsAt },
  ]
    .filter(({ at }) => at !== null)
    .sort((first, second) => first.at - second.at);
};
