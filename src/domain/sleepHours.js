import { getLocalHour, getTimeAtLocalHour } from './localTime.js';
import { CYCLE_HOURS_OPTIONS, GRACE_HOURS_OPTIONS } from './settings.js';
import { HOUR_MS } from './time.js';

export const HOURS_PER_DAY = 24;
const EVENING_LEAD_HOURS = 1;

const countHoursBetween = (startHour, endHour) =>
  (endHour - startHour + HOURS_PER_DAY) % HOURS_PER_DAY;

/** Equal start and end hours are an empty range. */
export const countSleepHours = ({ sleepStartHour, sleepEndHour }) =>
  countHoursBetween(sleepStartHour, sleepEndHour);

/** Returns the local hour of the evening reminder. */
export const getEveningHour = ({ sleepStartHour }) =>
  (sleepStartHour - EVENING_LEAD_HOURS + HOURS_PER_DAY) % HOURS_PER_DAY;

const isSleepHour = (hour, settings) =>
  countHoursBetween(settings.sleepStartHour, hour) < countSleepHours(settings);

/** Returns the end of the sleep hours if `time` is within them, and otherwise `time`. */
export const deferPastSleepHours = (time, settings, getUtcOffsetMin) => {
  const { sleepEndHour } = settings;
  const localHour = getLocalHour(time, getUtcOffsetMin);
  const dayOffset = localHour < sleepEndHour ? 0 : 1;
  return isSleepHour(localHour, settings)
    ? getTimeAtLocalHour(time, dayOffset, sleepEndHour, getUtcOffsetMin)
    : time;
};

/**
 * If `time` is within the sleep hours, returns the time one hour before they
 * start, and otherwise null.
 */
export const findEveningTime = (time, settings, getUtcOffsetMin) => {
  const { sleepStartHour } = settings;
  const localHour = getLocalHour(time, getUtcOffsetMin);
  const dayOffset = localHour < sleepStartHour ? -1 : 0;
  return isSleepHour(localHour, settings)
    ? getTimeAtLocalHour(time, dayOffset, sleepStartHour, getUtcOffsetMin) -
        EVENING_LEAD_HOURS * HOUR_MS
    : null;
};

/** True if the alert after a check-in at the evening reminder follows the sleep hours. */
const spansSleepHours = settings =>
  settings.cycleHours + settings.graceHours >
  EVENING_LEAD_HOURS + countSleepHours(settings);

/**
 * Returns null if `settings` span the sleep hours. Otherwise returns the lowest
 * `cycleHours`, and the lowest `graceHours` if any, that would do so on its own.
 */
export const findLongerSchedule = settings => {
  const findOption = (name, options) =>
    options.find(option => spansSleepHours({ ...settings, [name]: option }));
  return spansSleepHours(settings)
    ? null
    : {
        cycleHours: findOption('cycleHours', CYCLE_HOURS_OPTIONS),
        graceHours: findOption('graceHours', GRACE_HOURS_OPTIONS),
      };
};
