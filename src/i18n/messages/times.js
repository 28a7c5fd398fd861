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
  seconds: {
    id: 'countdown.seconds',
    defaultMessage: '{seconds}\u00a0s',
  },
  spokenHoursAndMinutes: {
    id: 'countdown.spokenHoursAndMinutes',
    defaultMessage:
      '{hours, plural, one {# hour} other {# hours}} {minutes, plural, one {# minute} other {# minutes}}',
    description: 'The countdown as a screen reader speaks it.',
  },
  spokenSeconds: {
    id: 'countdown.spokenSeconds',
    defaultMessage: 'Less than a minute',
  },
});

/** `unit` is minute, hour or day. */
export const formatDuration = (count, unit, { formatMessage }) =>
  formatMessage(DURATION_MESSAGES[unit], { count });

const getCountdownMessages = (hours, minutes) => {
  if (hours === 0) {
    return minutes === 0
      ? [MESSAGES.seconds, MESSAGES.spokenSeconds]
      : [MESSAGES.minutesAndSeconds, DURATION_MESSAGES.minute];
  }
  return minutes === 0
    ? [MESSAGES.hours, DURATION_MESSAGES.hour]
    : [MESSAGES.hoursAndMinutes, MESSAGES.spokenHoursAndMinutes];
};

/** Returns the countdown's `text` and `spokenText`. Neither has 0 hours or 0 minutes. */
export const formatCountdown = (remainingMs, { formatMessage }) => {
  const remaining = dayjs.duration(remainingMs);
  const hours = Math.floor(remaining.asHours());
  const minutes = remaining.minutes();
  const [message, spokenMessage] = getCountdownMessages(hours, minutes);
  const values = {
    hours,
    minutes,
    seconds: remaining.format(minutes ? 'ss' : 's'),
    count: hours || minutes,
  };
  return {
    text: formatMessage(message, values),
    spokenText: formatMessage(spokenMessage, values),
  };
};
