// Hermes resolves named time zones unreliably, so a zone is passed in as
// getUtcOffsetMin(time), which returns the minutes east of UTC at that time.
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time.js';

export const toWallTime = (time, getUtcOffsetMin) =>
  time + getUtcOffsetMin(time) * MINUTE_MS;

export const getLocalDayIndex = (time, getUtcOffsetMin) =>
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
