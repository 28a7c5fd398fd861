import { MINUTE_MS } from '@stillwell/domain';
import { createFormatter } from '@stillwell/i18n';
import { LRUCache } from 'lru-cache';

import { getOffsetLookup } from './timeZones.js';

/** Returns `(key, createValue) => value`, which keeps the `maxCount` most recent values. */
const createCache = maxCount => {
  const values = new LRUCache({
    max: maxCount,
    memoMethod: (key, staleValue, { context: createValue }) => createValue(),
  });
  return (key, createValue) => values.memo(key, { context: createValue });
};

// A cycle response has about 20 texts without values, and one time in 4 others.
const addTextCache = formatter => {
  const { formatMessage, formatClockTime, getRelativeDay } = formatter;
  const getText = createCache(100);
  return {
    ...formatter,
    formatMessage: (message, values) =>
      values
        ? formatMessage(message, values)
        : getText(message.id, () => formatMessage(message)),
    formatClockTime: (time, now) =>
      getText(
        `${Math.floor(time / MINUTE_MS)} ${getRelativeDay(time, now)}`,
        () => formatClockTime(time, now),
      ),
  };
};

const getFormatter = createCache(2000);

/** Returns the formatter for the language, clock and time zone of `user`. */
export const getUserFormatter = user =>
  getFormatter(
    `${user.locale} ${user.hourCycle} ${user.utcOffsetMin ?? user.timezone}`,
    () =>
      addTextCache(
        createFormatter({
          locale: user.locale,
          hourCycle: user.hourCycle,
          getUtcOffsetMin: getOffsetLookup(user),
        }),
      ),
  );
