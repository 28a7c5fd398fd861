import { defineMessages } from '@formatjs/intl';

export const PAUSE_MESSAGES = defineMessages({
  pause: { id: 'pause.pause', defaultMessage: 'Pause monitoring' },
  extend: { id: 'pause.extend', defaultMessage: 'Extend pause' },
});

const MESSAGES = defineMessages({
  headline: {
    id: 'pause.headline',
    defaultMessage:
      '{relativeDay, select, today {Paused until {time}} tomorrow {Paused until tomorrow} other {Paused until {weekday}}}',
    description: 'A large headline of two lines, each up to 14 characters.',
  },
  resumeTime: {
    id: 'pause.resumeTime',
    defaultMessage: 'Monitoring will start again at {time}.',
  },
});

export const formatPauseHeadline = (pausedUntil, formatter, now) =>
  formatter.formatMessage(MESSAGES.headline, {
    relativeDay: formatter.getRelativeDay(pausedUntil, now),
    time: formatter.formatTimeOfDay(pausedUntil),
    weekday: formatter.formatWeekday(pausedUntil),
  });

export const formatResumeTime = (pausedUntil, formatter, now) =>
  formatter.formatMessage(MESSAGES.resumeTime, {
    time: formatter.formatClockTime(pausedUntil, now),
  });
