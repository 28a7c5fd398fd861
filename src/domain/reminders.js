import { getLocalHour, getTimeAtLocalHour } from './localTime.js';
import { isSnoozeAllowed } from './snooze.js';
import { HOUR_MS, MINUTE_MS } from './time.js';

const FINAL_REMINDER_LEAD_MS = 30 * MINUTE_MS;
const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 8;
const EVENING_REMINDER_HOUR = 21;
const MORNING_REMINDER_HOUR = 9;
const MORNING_REMINDER_COUNT = 7;
const MIN_MORNING_REMINDER_DELAY_MS = HOUR_MS;

const REMINDER_TEXTS = {
  evening: alertTime => ({
    title: 'Check in before bed',
    body: `Tap "I'm OK" before you sleep. Without a check-in, your contacts are texted at ${alertTime}.`,
  }),
  lead: alertTime => ({
    title: 'Time to check in',
    body: `Tap "I'm OK". Without a check-in, your contacts are texted at ${alertTime}.`,
  }),
  deadline: alertTime => ({
    title: 'Your check-in is due',
    body: `Tap "I'm OK" before ${alertTime}, or your contacts will be texted.`,
  }),
  final: alertTime => ({
    title: 'Last reminder: are you OK?',
    body: `Your contacts will be texted at ${alertTime} unless your check-in reaches us first.`,
  }),
  alerted: () => ({
    title: 'You missed your check-in',
    body: 'Your contacts are being texted. If you are well, tap "I\'m OK".',
  }),
  morning: () => ({
    title: 'Please check in',
    body: 'Stillwell is not watching over you until you tap "I\'m OK" again.',
  }),
};

export const REMINDER_KINDS = Object.keys(REMINDER_TEXTS);

/** Lists, in time order, the {kind, at} reminders that the server pushes. */
export const listPushReminderTimes = (cycle, { reminderLeadMin }) => [
  ...(reminderLeadMin > 0
    ? [{ kind: 'lead', at: cycle.deadlineAt - reminderLeadMin * MINUTE_MS }]
    : []),
  { kind: 'deadline', at: cycle.deadlineAt },
  { kind: 'final', at: cycle.graceEndsAt - FINAL_REMINDER_LEAD_MS },
];

const findEveningReminderTime = (cycle, getUtcOffsetMin) => {
  for (const time of [cycle.deadlineAt, cycle.graceEndsAt]) {
    const hour = getLocalHour(time, getUtcOffsetMin);
    if (hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR) {
      const dayOffset = hour < NIGHT_END_HOUR ? -1 : 0;
      return getTimeAtLocalHour(
        time,
        dayOffset,
        EVENING_REMINDER_HOUR,
        getUtcOffsetMin,
      );
    }
  }
  return null;
};

const listPreAlertReminderTimes = (cycle, settings, getUtcOffsetMin) => {
  const reminders = listPushReminderTimes(cycle, settings);
  const eveningAt = settings.eveningReminderEnabled
    ? findEveningReminderTime(cycle, getUtcOffsetMin)
    : null;
  if (eveningAt === null || reminders.some(({ at }) => at === eveningAt)) {
    return reminders;
  }
  return [...reminders, { kind: 'evening', at: eveningAt }].sort(
    (first, second) => first.at - second.at,
  );
};

// Nothing is monitored while Alerted, so these ask for the next check-in.
const listPostAlertReminderTimes = ({ graceEndsAt }, getUtcOffsetMin) => {
  const earliestAt = graceEndsAt + MIN_MORNING_REMINDER_DELAY_MS;
  const firstDayOffset =
    getLocalHour(earliestAt, getUtcOffsetMin) < MORNING_REMINDER_HOUR ? 0 : 1;
  return [
    { kind: 'alerted', at: graceEndsAt },
    ...Array.from({ length: MORNING_REMINDER_COUNT }, (_, index) => ({
      id: `morning-${index + 1}`,
      kind: 'morning',
      at: getTimeAtLocalHour(
        earliestAt,
        firstDayOffset + index,
        MORNING_REMINDER_HOUR,
        getUtcOffsetMin,
      ),
    })),
  ];
};

/**
 * Adds the notification content to a reminder time. `id` identifies the local
 * notification and is the collapse id of the matching push.
 */
export const buildReminder = (cycle, { kind, at, id = kind }, formatter) => {
  const alertTime =
    at < cycle.graceEndsAt
      ? formatter.formatClockTime(cycle.graceEndsAt, at)
      : null;
  return {
    id,
    at,
    kind,
    ...REMINDER_TEXTS[kind](alertTime),
    snoozeAllowed: isSnoozeAllowed(cycle, at),
  };
};

/** Lists, in time order, every reminder after `now` that a device schedules. */
export const listReminders = (cycle, settings, now, formatter) => {
  const { getUtcOffsetMin } = formatter;
  if (cycle.state === null) {
    return [];
  }
  return [
    ...listPreAlertReminderTimes(cycle, settings, getUtcOffsetMin),
    ...listPostAlertReminderTimes(cycle, getUtcOffsetMin),
  ]
    .filter(({ at }) => at > now)
    .map(reminder => buildReminder(cycle, reminder, formatter));
};
