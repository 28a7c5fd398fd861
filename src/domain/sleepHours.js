import { getLocalHour, getTimeAtLocalHour } from './localTime.js';
import { HOUR_MS } from './time.js';

export const HOURS_PER_DAY = 24;
const EVENING_LEAD_MS = HOUR_MS;

/**
 * If `time` is within the sleep hours, returns the time one hour before they
 * start, and otherwise null. Equal start and end hours are an empty range.
 */
export const findEveningTime = (
  time,
  { sleepStartHour, sleepEndHour },
  getUtcOffsetMin,
) => {
  const countHoursFromStart = hour =>
    (hour - sleepStartHour + HOURS_PER_DAY) % HOURS_PER_DAY;
  const localHour = getLocalHour(time, getUtcOffsetMin);
  const dayOffset = localHour < sleepStartHour ? -1 : 0;
  return countHoursFromStart(localHour) < countHoursFromStart(sleepEndHour)
    ? getTimeAtLocalHour(time, dayOffset, sleepStartHour, getUtcOffsetMin) -
        EVENING_LEAD_MS
    : null;
};
