import { defineMessages } from '@formatjs/intl';
import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration.js';

dayjs.extend(duration);

const DURATION_MESSAGES = defineMessages({
  minute: {
    id: 'duration.minute',
    defaultMessage: '{count, plural, one {# minute} other {# minutes}}',
  },
  hour: {
    id: 'duration.hour',
    defaultMessage: '{count, plural, one {# hour} other {# hours}}',
  },
  day: {
    id: 'duration.day',
    defaultMessage: '{count, plural, one {# day} other {# days}}',
  },
});

const MESSAGES = defineMessages({
  hours: {
    id: 'countdown.hours',
    defaultMessage: '{hours}\u00a0h',
    description: 'The large countdown on Home. Keep it short.',
  },
  hoursAndMinutes: {
    id: 'countdown.hoursAndMinutes',
    defaultMessage: '{hours}\u00a0h {minutes}\u00a0min',
  },
  minutesAndSeconds: {
    id: 'countdown.minutesAndSeconds',
    defaultMessage: '{minutes}\u00a0min {seconds}\u00a0s',
  },
  spoken: {
    id: 'countdown.spoken',
    defaultMessage:
      '{hours, plural, =0 {} one {# hour} other {# hours}} {minutes, plural, one {# minute} other {# minutes}}',
    description: 'The countdown as a screen reader speaks it.',
  },
});

/** `unit` is minute, hour or day. */
export const formatDuration = (count, unit, { formatMessage }) =>
  formatMessage(DURATION_MESSAGES[unit], { count });

/** Returns the countdown's `text` and `spokenText`. */
export const formatCountdown = (remainingMs, { formatMessage }) => {
  const remaining = dayjs.duration(remainingMs);
  const values = {
    hours: Math.floor(remaining.asHours()),
    minutes: remaining.minutes(),
    seconds: remaining.format('ss'),
  };
  const hoursMessage = values.minutes
    ? MESSAGES.hoursAndMinutes
    : MESSAGES.hours;
  return {
    text: formatMessage(
      values.hours ? hoursMessage : MESSAGES.minutesAndSeconds,
      values,
    ),
    spokenText: formatMessage(MESSAGES.spoken, values).trim(),
  };
};
