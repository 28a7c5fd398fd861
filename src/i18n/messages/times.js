import {
  HOUR_MS,
  listReminders,
  MINUTE_MS,
  SECOND_MS,
} from '@stillwell/domain';
import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration.js';

import { deviceFormatter } from '../deviceLocale.js';

dayjs.extend(duration);

export const formatCount = (count, unit) =>
  `${count} ${unit}${count === 1 ? '' : 's'}`;

export const formatTime = (time, now) =>
  deviceFormatter.formatClockTime(time, now);

export const formatDate = time => dayjs(time).format('MMMM D, YYYY');

const roundUp = (value, step) => Math.ceil(value / step) * step;

/** Returns the countdown's `text`, its `spokenText`, and how long both hold. */
export const describeCountdown = remainingMs => {
  const stepMs = remainingMs > HOUR_MS ? MINUTE_MS : SECOND_MS;
  const remaining = dayjs.duration(roundUp(Math.max(remainingMs, 0), stepMs));
  const hourCount = Math.floor(remaining.asHours());
  const minuteCount = remaining.minutes();
  return {
    text:
      hourCount > 0
        ? `${hourCount}\u00a0h ${minuteCount}\u00a0min`
        : `${minuteCount}\u00a0min ${remaining.format('ss')}\u00a0s`,
    spokenText: `${formatCount(hourCount, 'hour')} ${formatCount(minuteCount, 'minute')}`,
    validForMs: Math.max(remainingMs, 0) % stepMs || stepMs,
  };
};

export const formatWait = waitMs =>
  waitMs > HOUR_MS
    ? formatCount(Math.ceil(waitMs / HOUR_MS), 'hour')
    : formatCount(Math.ceil(waitMs / MINUTE_MS), 'minute');

/** Says what happens in `cycle` if the user does nothing. */
export const describeNextSteps = (cycle, settings, now) => {
  const [reminder] = listReminders(cycle, settings, now, deviceFormatter);
  const alertSentence = `Contacts texted at ${formatTime(cycle.graceEndsAt, now)} if you don't check in.`;
  return reminder?.at < cycle.graceEndsAt
    ? `Reminder at ${formatTime(reminder.at, now)}. ${alertSentence}`
    : alertSentence;
};
