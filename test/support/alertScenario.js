// Shared by the tests of an alert for a user from createMonitoredUser.
import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { advanceDueCycles } from '../../server/src/scheduler/dueCycles.js';
import { createPushQueue } from '../../server/src/scheduler/pushQueue.js';
import { createMonitoredUser } from './testClient.js';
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

/** Advances the due cycles, which queues their SMS without sending them. */
export const runCyclePass = ({ context }) => {
  const pushQueue = createPushQueue(context);
  return advanceDueCycles(context, pushQueue).finally(pushQueue.stop);
};

/** Returns the client of a user whose alert has had the gateway `failure` for 15 minutes. */
export const failAlert = async (server, failure) => {
  const client = await createMonitoredUser(server);
  server.smsSender.setGatewayFailure(failure);
  await server.advanceTime(GRACE_END_MS);
  await advanceMinutes(server, 15);
  return client;
};
