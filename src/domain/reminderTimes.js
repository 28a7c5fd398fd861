// A reminder time is {kind, at, expiresAt}, with an `id` where a cycle has
// several of one kind. From `expiresAt` on, the reminder's text is untrue.
import { isCycleRunning } from './cycle.js';
import { getLocalHour, getTimeAtLocalHour } from './localTime.js';
import { findEveningTime, HOURS_PER_DAY } from './sleepHours.js';
import { HOUR_MS, MINUTE_MS } from './time.js';

const FINAL_REMINDER_LEAD_MS = 30 * MINUTE_MS;
const MERGE_WINDOW_MS = 10 * MINUTE_MS;
const PAUSE_ENDING_LEAD_MS = 2 * HOUR_MS;
const MORNING_REMINDER_COUNT = 7;
const MIN_MORNING_REMINDER_DELAY_MS = HOUR_MS;

/** Lists, in time order, the {kind, at} reminders that the server pushes. */
export const listPushReminderTimes = (cycle, { reminderLeadMin }) => [
  ...(reminderLeadMin > 0
    ? [{ kind: 'lead', at: cycle.deadlineAt - reminderLeadMin * MINUTE_MS }]
    : []),
  { kind: 'deadline', at: cycle.deadlineAt },
  { kind: 'final', at: cycle.graceEndsAt - FINAL_REMINDER_LEAD_MS },
];

const listPauseReminderTimes = ({ pausedUntil }, settings, getUtcOffsetMin) => {
  if (pausedUntil === null) {
    return [];
  }
  const latestAt = pausedUntil - PAUSE_ENDING_LEAD_MS;
  const at = findEveningTime(latestAt, settings, getUtcOffsetMin) ?? latestAt;
  return [{ kind: 'pauseEnding', at, expiresAt: pausedUntil }];
};

const findEveningReminderTime = (cycle, settings, getUtcOffsetMin) =>
  settings.eveningReminderEnabled
    ? (findEveningTime(cycle.deadlineAt, settings, getUtcOffsetMin) ??
      findEveningTime(cycle.graceEndsAt, settings, getUtcOffsetMin))
    : null;

const listPreAlertReminderTimes = (cycle, settings, getUtcOffsetMin) => {
  if (!isCycleRunning(cycle)) {
    return [];
  }
  const reminders = listPushReminderTimes(cycle, settings);
  const eveningAt = findEveningReminderTime(cycle, settings, getUtcOffsetMin);
  if (
    eveningAt !== null &&
    reminders.every(({ at }) => Math.abs(at - eveningAt) > MERGE_WINDOW_MS)
  ) {
    reminders.push({ kind: 'evening', at: eveningAt });
  }
  return reminders
    .map(({ kind, at }) => ({ kind, at, expiresAt: cycle.graceEndsAt }))
    .sort((first, second) => first.at - second.at);
};

// Nothing is monitored while Alerted, so these ask for the next check-in.
const listPostAlertReminderTimes = (cycle, settings, getUtcOffsetMin) => {
  const earliestAt = cycle.graceEndsAt + MIN_MORNING_REMINDER_DELAY_MS;
  const hour = (settings.sleepEndHour + 1) % HOURS_PER_DAY;
  const dayOffset = getLocalHour(earliestAt, getUtcOffsetMin) < hour ? 0 : 1;
  const morningTimes = Array.from(
    { length: MORNING_REMINDER_COUNT },
    (_, index) =>
      getTimeAtLocalHour(earliestAt, dayOffset + index, hour, getUtcOffsetMin),
  );
  return [
    { kind: 'alerted', at: cycle.graceEndsAt, expiresAt: morningTimes[0] },
    ...morningTimes.map((at, index) => ({
      id: `morning-${index + 1}`,
      kind: 'morning',
      at,
      expiresAt: morningTimes[index + 1] ?? null,
    })),
  ];
};

/** Lists, in time order, the time of every reminder of `cycle` after `now`. */
export const listReminderTimes = (cycle, settings, now, getUtcOffsetMin) =>
  cycle.state === null
    ? []
    : [
        ...listPauseReminderTimes(cycle, settings, getUtcOffsetMin),
        // With long sleep hours, the evening reminder can precede the pause's end.
        ...listPreAlertReminderTimes(cycle, settings, getUtcOffsetMin).filter(
          ({ at }) => at >= cycle.pausedUntil,
        ),
        ...listPostAlertReminderTimes(cycle, settings, getUtcOffsetMin),
      ].filter(({ at }) => at > now);
