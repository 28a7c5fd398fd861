// The two SMS that a cycle sends to the user's own number: a reminder before the
// alert, and one after a day in Alerted. advanceCycle depends on neither, so
// they cannot move an alert.
import { defineMessages } from '@formatjs/intl';

import { isCycleRunning } from './cycle.js';
import { getDateReferenceTime } from './reminders.js';
import { deferPastSleepHours, findEveningTime } from './sleepHours.js';
import { DAY_MS, MINUTE_MS } from './time.js';

const REMINDER_SMS_LEAD_MS = 20 * MINUTE_MS;
// Measured from the evening reminder, so that answering that one avoids the SMS.
const BEDTIME_SMS_DELAY_MS = 30 * MINUTE_MS;
const STILL_ALERTED_SMS_DELAY_MS = DAY_MS;

const MESSAGES = defineMessages({
  reminder: {
    id: 'sms.reminder',
    defaultMessage:
      'Please open Stillwell and tap "I\'m OK". Without a check-in, we will text your contacts at {time}.',
    description: 'An SMS to the user. Use straight quotation marks.',
  },
  stillAlerted: {
    id: 'sms.stillAlerted',
    defaultMessage:
      'You missed your check-in. Stillwell is not watching over you until you open the app and tap "I\'m OK".',
    description: 'An SMS to the user. Use straight quotation marks.',
  },
});

/** Returns when the reminder SMS of `cycle` is due, or null if none is pending. */
export const getReminderSmsTime = (cycle, settings, getUtcOffsetMin) => {
  if (
    !settings.reminderSmsEnabled ||
    !isCycleRunning(cycle) ||
    cycle.isReminderSmsQueued
  ) {
    return null;
  }
  if (cycle.heldAt !== null) {
    return cycle.heldAt;
  }
  const latestAt = cycle.graceEndsAt - REMINDER_SMS_LEAD_MS;
  const eveningAt = findEveningTime(latestAt, settings, getUtcOffsetMin);
  const startAt = cycle.pausedUntil ?? cycle.resumedAt ?? cycle.scheduledAt;
  // A user who has checked in since `eveningAt` gains nothing from doing so again.
  if (eveningAt === null || startAt >= eveningAt) {
    return latestAt;
  }
  const bedtimeAt = eveningAt + BEDTIME_SMS_DELAY_MS;
  return cycle.lastSnoozeAt >= bedtimeAt ? latestAt : bedtimeAt;
};

/** Returns when takeDueUserSms next has an SMS for `cycle`, or null for never. */
export const getNextUserSmsTime = (cycle, settings, getUtcOffsetMin) =>
  cycle.state === 'Alerted' && cycle.isStillAlertedSmsPending
    ? deferPastSleepHours(
        cycle.lastAlertAt + STILL_ALERTED_SMS_DELAY_MS,
        settings,
        getUtcOffsetMin,
      )
    : getReminderSmsTime(cycle, settings, getUtcOffsetMin);

/**
 * Returns {cycle}, with `sms` ({kind, text, expiresAt}) if one is due. Call it
 * after advanceCycle, so that an overdue cycle skips its reminder SMS.
 */
export const takeDueUserSms = (cycle, settings, now, formatter) => {
  const dueAt = getNextUserSmsTime(cycle, settings, formatter.getUtcOffsetMin);
  if (dueAt === null || dueAt > now) {
    return { cycle };
  }
  if (cycle.state === 'Alerted') {
    const text = formatter.formatMessage(MESSAGES.stillAlerted);
    return {
      cycle: { ...cycle, isStillAlertedSmsPending: false },
      sms: { kind: 'stillAlerted', text },
    };
  }
  const text = formatter.formatMessage(MESSAGES.reminder, {
    time: formatter.formatClockTime(
      cycle.graceEndsAt,
      getDateReferenceTime(cycle.graceEndsAt, now, formatter),
    ),
  });
  return {
    cycle: { ...cycle, isReminderSmsQueued: true },
    sms: { kind: 'reminder', text, expiresAt: cycle.graceEndsAt },
  };
};

/**
 * Lists the kinds of SMS to the user that `previousCycle` may have left unsent,
 * and that are untrue or switched off under `cycle` and `settings`.
 */
export const listObsoleteSmsKinds = (previousCycle, cycle, settings) => {
  const isStateChanged = cycle.state !== previousCycle.state;
  if (!isCycleRunning(previousCycle)) {
    const kind = previousCycle.state === null ? 'stopped' : 'stillAlerted';
    return isStateChanged ? [kind] : [];
  }
  const isReminderObsolete =
    isStateChanged ||
    cycle.graceEndsAt !== previousCycle.graceEndsAt ||
    !settings.reminderSmsEnabled;
  // A hold resets isReminderSmsQueued, also if the earlier SMS is still unsent.
  const mayHaveReminder =
    previousCycle.isReminderSmsQueued || previousCycle.heldAt !== null;
  return mayHaveReminder && isReminderObsolete ? ['reminder'] : [];
};
