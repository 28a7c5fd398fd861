// Hermes resolves named time zones unreliably, so a zone is passed in as
// getUtcOffsetMin(time), which returns the minutes east of UTC at that time.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import { DAY_MS, HOUR_MS, MINUTE_MS } from './time.js';

dayjs.extend(utc);

const RELATIVE_DAY_SUFFIXES = { '-1': ' yesterday', 0: '', 1: ' tomorrow' };

const toWallTime = (time, getUtcOffsetMin) =>
  time + getUtcOffsetMin(time) * MINUTE_MS;

const getLocalDayIndex = (time, getUtcOffsetMin) =>
  Math.floor(toWallTime(time, getUtcOffsetMin) / DAY_MS);

export const getLocalHour = (time, getUtcOffsetMin) =>
  new Date(toWallTime(time, getUtcOffsetMin)).getUTCHours();

/** Returns the time at local `hour`, `dayOffset` calendar days from `time`. */
export const getTimeAtLocalHour = (time, dayOffset, hour, getUtcOffsetMin) => {
  const dayIndex = getLocalDayIndex(time, getUtcOffsetMin) + dayOffset;
  const wallTime = dayIndex * DAY_MS + hour * HOUR_MS;
  // The second lookup covers a daylight-saving change between the two times.
  const estimate = wallTime - getUtcOffsetMin(time) * MINUTE_MS;
  return wallTime - getUtcOffsetMin(estimate) * MINUTE_MS;
};

/** Formats `time` as "9:00 AM", "9:00 AM tomorrow" or "9:00 AM on Sat, Jan 9". */
export const formatClockTime = (time, now, getUtcOffsetMin) => {
  const wallClock = dayjs.utc(toWallTime(time, getUtcOffsetMin));
  const dayOffset =
    getLocalDayIndex(time, getUtcOffsetMin) -
    getLocalDayIndex(now, getUtcOffsetMin);
  const daySuffix =
    RELATIVE_DAY_SUFFIXES[dayOffset] ?? wallClock.format(' [on] ddd, MMM D');
  return wallClock.format('h:mm A') + daySuffix;
};

const formatUtcOffset = utcOffsetMin => {
  if (utcOffsetMin === 0) {
    return 'UTC';
  }
  const magnitude = dayjs.utc(Math.abs(utcOffsetMin) * MINUTE_MS);
  const pattern = utcOffsetMin % 60 === 0 ? 'H' : 'H:mm';
  return `UTC${utcOffsetMin > 0 ? '+' : '-'}${magnitude.format(pattern)}`;
};

/** Formats `time` for a reader in any zone, as "Jan 7, 9:05 PM UTC+9". */
export const formatZonedTime = (time, getUtcOffsetMin) => {
  const wallClock = dayjs.utc(toWallTime(time, getUtcOffsetMin));
  return `${wallClock.format('MMM D, h:mm A')} ${formatUtcOffset(getUtcOffsetMin(time))}`;
};
