// Shared by the tests of an alert for a user from createMonitoredUser.
import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { START_TIME } from './testServer.js';

export const GRACE_END_MS = 13 * HOUR_MS;
export const ALERT =
  '[Mina] Please knock on my door. (Last check-in: Jan 7, 12:00 PM UTC)';
export const RECOVERY = expect.stringContaining('[Mina] All is well.');
export const NOTICE = expect.stringContaining('added you');

/** Lists the deliveries of the latest alert in the History of `client`. */
export const listAlertDeliveries = async client =>
  (await client.getBody('/events')).find(({ type }) => type === 'alert')
    .deliveries;

/** Advances the clock by `minuteCount`, with a scheduler pass every `stepMin`. */
export const advanceMinutes = async (server, minuteCount, stepMin = 5) => {
  for (let minute = 0; minute < minuteCount; minute += stepMin) {
    await server.advanceTime(stepMin * MINUTE_MS);
  }
};

/** Lists the attempts to `phoneE164`, in minutes from the first grace end. */
export const listAttemptMinutes = (server, phoneE164) =>
  server.smsSender
    .listAttempts(phoneE164)
    .map(({ at }) => (at - START_TIME - GRACE_END_MS) / MINUTE_MS);
