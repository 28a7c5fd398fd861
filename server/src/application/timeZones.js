import { tzOffset } from '@date-fns/tz';
import { MINUTE_MS } from '@stillwell/domain';
import { LRUCache } from 'lru-cache';

// Every zone changes its offset on a quarter hour of UTC.
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;

// A cycle response needs about 50 offsets, and Intl takes microseconds for each.
const createOffsetLookup = timezone => {
  const { timeZone } = new Intl.DateTimeFormat('en', {
    timeZone: timezone,
  }).resolvedOptions();
  const offsets = new LRUCache({
    max: 1024,
    memoMethod: intervalIndex =>
      tzOffset(timeZone, new Date(intervalIndex * OFFSET_INTERVAL_MS)),
  });
  return time => offsets.memo(Math.floor(time / OFFSET_INTERVAL_MS));
};

const offsetLookups = new LRUCache({
  max: 600,
  memoMethod: createOffsetLookup,
});

/** Returns the domain's getUtcOffsetMin(time) for the IANA zone `timezone`. */
export const getOffsetLookup = timezone => offsetLookups.memo(timezone);

export const isKnownTimeZone = timezone => {
  try {
    return timezone !== undefined && Boolean(getOffsetLookup(timezone));
  } catch {
    return false;
  }
};
