import { createIntl, createIntlCache, defineMessages } from '@formatjs/intl';
import {
  getLocalDayIndex,
  getLocalHour,
  HOUR_MS,
  MINUTE_MS,
  toWallTime,
} from '@stillwell/domain';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import {
  DEFAULT_LANGUAGE,
  getPrimarySubtag,
  LANGUAGES,
  resolveLanguage,
} from './languages.js';

dayjs.extend(utc);

const MESSAGES = defineMessages({
  clockHour: {
    id: 'time.clockHour',
    defaultMessage: '{hour, plural, one {{time}} other {{time}}}',
    description:
      'The value of {time} in time.clockTime, for a language whose article agrees with the hour: "la 1:05", "las 2:05".',
  },
  clockTime: {
    id: 'time.clockTime',
    defaultMessage:
      '{relativeDay, select, today {{time}} yesterday {{time} yesterday} tomorrow {{time} tomorrow} other {{time} on {day}}}',
    description:
      'The value of {time} in other messages, where it follows "at", "by", "before" or "until".',
  },
  day: {
    id: 'time.day',
    defaultMessage:
      '{relativeDay, select, today {Today} yesterday {Yesterday} tomorrow {Tomorrow} other {{day}}}',
    description: 'A heading above the events of one day.',
  },
});

const RELATIVE_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
// Only the space beside the day's number: a whole date can be wider than a line.
const DAY_NUMBER_SPACE_PATTERN = /M월? D|D\.? /;

const intlCache = createIntlCache();

const formatUtcOffset = utcOffsetMin => {
  if (utcOffsetMin === 0) {
    return 'UTC';
  }
  const magnitude = dayjs.utc(Math.abs(utcOffsetMin) * MINUTE_MS);
  const pattern = utcOffsetMin % 60 === 0 ? 'H' : 'H:mm';
  return `UTC${utcOffsetMin > 0 ? '+' : '-'}${magnitude.format(pattern)}`;
};

// A line can also break after any Chinese, Japanese or Korean character.
const preventLineBreaks = text =>
  text.replace(' ', '\u00a0').replace(/[\u3040-\ud7af]/g, '$&\u2060');

/**
 * Returns the formatter for one reader.
 * - `locale` is a BCP 47 tag; an unsupported one gives English.
 * - `hourCycle` is h12 or h23, and defaults to the language's own.
 * - `getUtcOffsetMin(time)` is the reader's time zone.
 * - `isNonBreaking` keeps a time, or a day and its month, on one line, with
 *   characters that GSM-7 lacks.
 * - `onError` receives a missing or malformed translation, after which
 *   formatMessage returns the English text. It never throws.
 */
export const createFormatter = ({
  locale,
  hourCycle,
  getUtcOffsetMin,
  isNonBreaking = false,
  onError = console.error,
}) => {
  const language = resolveLanguage([locale ?? DEFAULT_LANGUAGE]);
  const { getCatalog, dayjsLocale, defaultHourCycle, patterns } =
    LANGUAGES[language];
  const { formatMessage } = createIntl(
    {
      // An exact match for the PluralRules polyfill, which otherwise needs Intl.Locale.
      locale: getPrimarySubtag(language),
      defaultLocale: DEFAULT_LANGUAGE,
      messages: getCatalog(),
      onError,
    },
    intlCache,
  );
  const resolvedHourCycle = hourCycle ?? defaultHourCycle;
  const timePattern = patterns[resolvedHourCycle];
  const shortDayPattern = isNonBreaking
    ? patterns.shortDay.replace(DAY_NUMBER_SPACE_PATTERN, preventLineBreaks)
    : patterns.shortDay;

  const formatWallTime = (wallTime, pattern) =>
    dayjs.utc(wallTime).locale(dayjsLocale).format(pattern);
  const formatLocalTime = (time, pattern) =>
    formatWallTime(toWallTime(time, getUtcOffsetMin), pattern);
  const formatWallTimeOfDay = wallTime => {
    const text = formatWallTime(wallTime, timePattern);
    return isNonBreaking ? preventLineBreaks(text) : text;
  };
  const formatTimeOfDay = time =>
    formatWallTimeOfDay(toWallTime(time, getUtcOffsetMin));
  const getRelativeDay = (time, now) =>
    RELATIVE_DAYS[
      getLocalDayIndex(time, getUtcOffsetMin) -
        getLocalDayIndex(now, getUtcOffsetMin)
    ] ?? 'other';
  const getDisplayedHour = hour =>
    resolvedHourCycle === 'h12' ? hour % 12 || 12 : hour;

  return {
    language,
    hourCycle: resolvedHourCycle,
    getUtcOffsetMin,
    formatMessage,
    /** Returns yesterday, today, tomorrow or other, for an ICU select. */
    getRelativeDay,
    /** Returns the number that the clock shows for `hour` (0 to 23), for an ICU plural. */
    getDisplayedHour,
    /** "9:05 PM" */
    formatTimeOfDay,
    /** "10:00 PM" for the `hour` 22. */
    formatHour: hour => formatWallTimeOfDay(hour * HOUR_MS),
    /** "9:05 PM", "9:05 PM tomorrow" or "9:05 PM on Sat, Jan 9" */
    formatClockTime: (time, now) => {
      const relativeDay = getRelativeDay(time, now);
      return formatMessage(MESSAGES.clockTime, {
        relativeDay,
        time: formatMessage(MESSAGES.clockHour, {
          hour: getDisplayedHour(getLocalHour(time, getUtcOffsetMin)),
          time: formatTimeOfDay(time),
        }),
        day: relativeDay === 'other' && formatLocalTime(time, shortDayPattern),
      });
    },
    /** "Today", "Yesterday" or "Saturday, January 9" */
    formatDay: (time, now) =>
      formatMessage(MESSAGES.day, {
        relativeDay: getRelativeDay(time, now),
        day: formatLocalTime(time, patterns.longDay),
      }),
    /** "Saturday" */
    formatWeekday: time => formatLocalTime(time, 'dddd'),
    /** "January 9, 2027" */
    formatDate: time => formatLocalTime(time, patterns.date),
    /** "Jan 7, 9:05 PM UTC+9", for a reader in any zone. */
    formatZonedTime: time =>
      `${formatLocalTime(time, patterns.smsDatePrefix)}${formatTimeOfDay(time)} ${formatUtcOffset(getUtcOffsetMin(time))}`,
  };
};
