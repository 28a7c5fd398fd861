import { tzOffset } from '@date-fns/tz';
import { MINUTE_MS } from '@stillwell/domain';
import { LRUCache } from 'lru-cache';

const ZONE_NAME = /^[\w/+:-]{1,64}$/;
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

export const isKnownTimeZone = timezone => {
  try {
    return (
      ZONE_NAME.test(timezone ?? '') && Boolean(offsetLookups.memo(timezone))
    );
  } catch {
    return false;
  }
};

/**
 * Returns the domain's getUtcOffsetMin(time) for the IANA zone `timezone`. A zone
 * stored by an instance with newer data reads as UTC, so the alert still goes out.
 */
export const getOffsetLookup = timezone =>
  offsetLookups.memo(isKnownTimeZone(timezone) ? timezone : 'UTC');
