import { defineMessages } from '@formatjs/intl';

import { listReminderTimes } from './reminderTimes.js';
import { isSnoozeAllowed } from './snooze.js';

const TITLE_MESSAGES = defineMessages({
  pauseEnding: {
    id: 'reminder.pauseEnding.title',
    defaultMessage: 'Your pause ends soon',
  },
  evening: {
    id: 'reminder.evening.title',
    defaultMessage: 'Check in before bed',
  },
  lead: { id: 'reminder.lead.title', defaultMessage: 'Time to check in' },
  deadline: {
    id: 'reminder.deadline.title',
    defaultMessage: 'Your check-in is due',
  },
  final: {
    id: 'reminder.final.title',
    defaultMessage: 'Last reminder: are you OK?',
  },
  alerted: {
    id: 'reminder.alerted.title',
    defaultMessage: 'You missed your check-in',
  },
  morning: { id: 'reminder.morning.title', defaultMessage: 'Please check in' },
});

const BODY_MESSAGES = defineMessages({
  pauseEnding: {
    id: 'reminder.pauseEnding.body',
    defaultMessage:
      'Monitoring will start again at {time}. If you need more time, open Stillwell and tap "Extend pause".',
  },
  evening: {
    id: 'reminder.evening.body',
    defaultMessage:
      'Tap "I\'m OK" before you sleep. Without a check-in, we will text your contacts at {time}.',
  },
  lead: {
    id: 'reminder.lead.body',
    defaultMessage:
      'Tap "I\'m OK". Without a check-in, we will text your contacts at {time}.',
  },
  deadline: {
    id: 'reminder.deadline.body',
    defaultMessage:
      'Tap "I\'m OK" before {time}, or we will text your contacts.',
  },
  final: {
    id: 'reminder.final.body',
    defaultMessage:
      'We will text your contacts at {time} unless your check-in reaches us first.',
  },
  alerted: {
    id: 'reminder.alerted.body',
    defaultMessage:
      'We are texting your contacts. If you are well, tap "I\'m OK".',
  },
  morning: {
    id: 'reminder.morning.body',
    defaultMessage:
      'Stillwell is not watching over you until you tap "I\'m OK" again.',
  },
});

export const REMINDER_KINDS = Object.keys(TITLE_MESSAGES);

/**
 * Returns the `now` with which formatClockTime words `time` for a notification or
 * an SMS. "Tomorrow" would become untrue at midnight, so for a `time` on another
 * day than `displayedAt` this is the epoch, which gives the date.
 */
export const getDateReferenceTime = (time, displayedAt, formatter) =>
  formatter.getRelativeDay(time, displayedAt) === 'today' ? displayedAt : 0;

/**
 * Adds the notification content to a reminder time. `id` identifies the local
 * notification and is the collapse id of the matching push.
 */
export const buildReminder = (cycle, reminderTime, formatter) => {
  const { kind, at, expiresAt, id = kind } = reminderTime;
  const announcedAt =
    kind === 'pauseEnding' ? cycle.pausedUntil : cycle.graceEndsAt;
  const body =
    at < announcedAt
      ? formatter.formatMessage(BODY_MESSAGES[kind], {
          time: formatter.formatClockTime(
            announcedAt,
            getDateReferenceTime(announcedAt, at, formatter),
          ),
        })
      : formatter.formatMessage(BODY_MESSAGES[kind]);
  return {
    id,
    at,
    kind,
    expiresAt,
    title: formatter.formatMessage(TITLE_MESSAGES[kind]),
    body,
    snoozeAllowed: isSnoozeAllowed(cycle, at),
  };
};

/** Lists, in time order, every reminder after `now` that a device schedules. */
export const listReminders = (cycle, settings, now, formatter) =>
  listReminderTimes(cycle, settings, now, formatter.getUtcOffsetMin).map(
    reminderTime => buildReminder(cycle, reminderTime, formatter),
  );
