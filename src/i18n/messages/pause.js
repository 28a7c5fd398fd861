import { defineMessages } from '@formatjs/intl';
import { getLocalDayIndex, getLocalHour } from '@stillwell/domain';

const DAYS_PER_WEEK = 7;

export const PAUSE_MESSAGES = defineMessages({
  pause: { id: 'pause.pause', defaultMessage: 'Pause monitoring' },
  extend: { id: 'pause.extend', defaultMessage: 'Extend pause' },
});

const MESSAGES = defineMessages({
  headline: {
    id: 'pause.headline',
    defaultMessage:
      '{relativeDay, select, today {Paused until {hour, plural, one {{time}} other {{time}}}} tomorrow {Paused until tomorrow} nextWeek {Paused until next {weekday}} other {Paused until {weekday}}}',
    description:
      "A large headline of two lines, each up to 14 characters. {hour} selects the article of {time}. In nextWeek, {weekday} is also today's weekday, and may be left out.",
  },
  resumeTime: {
    id: 'pause.resumeTime',
    defaultMessage: 'Monitoring will start again at {time}.',
  },
});

const isNextWeek = (time, now, { getUtcOffsetMin }) =>
  getLocalDayIndex(time, getUtcOffsetMin) -
    getLocalDayIndex(now, getUtcOffsetMin) >=
  DAYS_PER_WEEK;

export const formatPauseHeadline = (pausedUntil, formatter, now) =>
  formatter.formatMessage(MESSAGES.headline, {
    relativeDay: isNextWeek(pausedUntil, now, formatter)
      ? 'nextWeek'
      : formatter.getRelativeDay(pausedUntil, now),
    time: formatter.formatTimeOfDay(pausedUntil),
    hour: formatter.getDisplayedHour(
      getLocalHour(pausedUntil, formatter.getUtcOffsetMin),
    ),
    weekday: formatter.formatWeekday(pausedUntil),
  });

export const formatResumeTime = (pausedUntil, formatter, now) =>
  formatter.formatMessage(MESSAGES.resumeTime, {
    time: formatter.formatClockTime(pausedUntil, now),
  });
