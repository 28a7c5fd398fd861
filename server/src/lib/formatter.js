import { createFormatter } from '@stillwell/i18n';
import { LRUCache } from 'lru-cache';

import { getOffsetLookup } from './timeZones.js';

const formatters = new LRUCache({
  max: 2000,
  memoMethod: (key, staleFormatter, { context: user }) =>
    createFormatter({
      locale: user.locale,
      hourCycle: user.hourCycle,
      getUtcOffsetMin: getOffsetLookup(user),
    }),
});

/** Returns the formatter for the language, clock and time zone of `user`. */
export const getUserFormatter = user =>
  formatters.memo(
    `${user.locale} ${user.hourCycle} ${user.utcOffsetMin ?? user.timezone}`,
    {
      context: user,
    },
  );
