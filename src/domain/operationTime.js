import { MINUTE_MS } from './time.js';

export const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

/**
 * Estimates the server time of an operation from its age on the device. `at` is
 * the device clock at its creation, and `deviceTime` that clock at the request.
 */
export const estimateOperationTime = ({ at, deviceTime = null }, now) =>
  deviceTime !== null && deviceTime >= at
    ? now - (deviceTime - at)
    : Math.min(at, now);

/** Returns the time at which a check-in or a snooze is recorded. */
export const resolveOperationTime = ({ at, deviceTime = null }, now) => {
  const exceedsMaxClockSkew =
    at > now + MAX_CLOCK_SKEW_MS ||
    (deviceTime !== null && Math.abs(deviceTime - now) > MAX_CLOCK_SKEW_MS);
  return exceedsMaxClockSkew
    ? estimateOperationTime({ at, deviceTime }, now)
    : at;
};
