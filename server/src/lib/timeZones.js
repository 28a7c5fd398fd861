import { tzOffset } from '@date-fns/tz';
import { MINUTE_MS } from '@stillwell/domain';
import { LRUCache } from 'lru-cache';

const ZONE_NAME = /^[\w/+:-]{1,64}$/;
// Android's name for a zone that is set by its offset.
const OFFSET_ZONE_NAME = /^GMT([+-])(0\d|1[0-4]):([0-5]\d)$/;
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

const isKnownTimeZone = timezone => {
  try {
    return (
      ZONE_NAME.test(timezone ?? '') && Boolean(offsetLookups.memo(timezone))
    );
  } catch {
    return false;
  }
};

/**
 * Returns the domain's getUtcOffsetMin(time) for a stored zone. A name stored by
 * an instance with newer data reads as UTC, so the alert still goes out.
 */
export const getOffsetLookup = ({ timezone, utcOffsetMin = null }) =>
  utcOffsetMin === null
    ? offsetLookups.memo(isKnownTimeZone(timezone) ? timezone : 'UTC')
    : () => utcOffsetMin;

const parseOffsetZoneName = timezone => {
  const [, sign, hours, minutes] = OFFSET_ZONE_NAME.exec(timezone) ?? [];
  return sign ? Number(sign + hours) * 60 + Number(sign + minutes) : null;
};

/**
 * Returns the {timezone, utcOffsetMin} to store for a device's `report`, or null
 * if it gives no offset. `utcOffsetMin` is null where the server's data agrees,
 * because only a named zone has the coming daylight-saving changes.
 */
export const resolveTimeZone = (report, storedTimezone, now) => {
  const {
    timezone = storedTimezone,
    utcOffsetMin = parseOffsetZoneName(timezone),
  } = report;
  if (
    isKnownTimeZone(timezone) &&
    (utcOffsetMin === null ||
      utcOffsetMin === getOffsetLookup({ timezone })(now))
  ) {
    return { timezone, utcOffsetMin: null };
  }
  return utcOffsetMin === null
    ? null
    : {
        timezone: ZONE_NAME.test(timezone) ? timezone : storedTimezone,
        utcOffsetMin,
      };
};
