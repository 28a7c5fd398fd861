import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { getSeededUser, seedUsers } from '../../../bench/seedUsers.js';
import { advanceDueCycles } from '../../../server/src/scheduler/dueCycles.js';
import {
  createPushQueue,
  MAX_CONCURRENT_PUSHES,
} from '../../../server/src/scheduler/pushQueue.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import { createTestClient } from '../../../test/support/testClient.js';
import { START_TIME } from '../../../test/support/testServer.js';
import { waitUntil } from '../../../test/support/waitUntil.js';

const server = setUpTestServer();

describe('a push that waits for a send slot', () => {
  const { token, pushToken } = getSeededUser(MAX_CONCURRENT_PUSHES);
  const client = createTestClient(server, token);
  const otherClient = createTestClient(server, getSeededUser(0).token);
  let pushQueue;
  let sendPush;
  let resolveSends;

  beforeEach(async () => {
    await seedUsers(server.db, {
      userCount: MAX_CONCURRENT_PUSHES + 1,
      contactCount: 1,
      settings: { reminderLeadMin: 0 },
      getLastCheckInAt: userIndex =>
        userIndex < MAX_CONCURRENT_PUSHES ? START_TIME : START_TIME + MINUTE_MS,
    });
    sendPush = jest.spyOn(server.pushGateway, 'send').mockReturnValue(
      new Promise(resolve => {
        resolveSends = resolve;
      }),
    );
    pushQueue = createPushQueue(server.context);
    server.clock.advanceBy(12 * HOUR_MS);
    while (await advanceDueCycles(server.context, pushQueue));
    await waitUntil(() => sendPush.mock.calls.length === MAX_CONCURRENT_PUSHES);
    sendPush.mockClear();
    server.clock.advanceBy(MINUTE_MS);
    await advanceDueCycles(server.context, pushQueue);
  });

  /** Frees every send slot, and lists the tokens that are pushed afterwards. */
  const drainBacklog = async () => {
    resolveSends();
    await new Promise(setImmediate);
    await pushQueue.stop();
    return sendPush.mock.calls.map(([deviceToken]) => deviceToken);
  };

  test.each([
    ['a delay of 15 minutes', () => server.clock.advanceBy(15 * MINUTE_MS)],
    ['a settings change', () => client.patch('/settings', { graceHours: 6 })],
  ])('is sent after %s', async (_, runAction) => {
    await runAction();
    expect(await drainBacklog()).toEqual([pushToken]);
  });

  test('is sent after a failed token lookup', async () => {
    const querySpy = jest
      .spyOn(server.db.$client, 'query')
      .mockRejectedValueOnce(new Error('connect ECONNREFUSED'));
    expect(await drainBacklog()).toEqual([pushToken]);
    expect(querySpy).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['a longer delay', () => server.clock.advanceBy(15 * MINUTE_MS + 1)],
    ['a check-in', () => client.checkIn()],
    ['a snooze', () => client.sendSnooze()],
    ['a pause', () => client.post('/pause', { durationDays: 1 })],
    ['a withdrawal', () => client.post('/consent/withdraw')],
    ['a deletion', () => client.post('/account/deletion')],
    ['a sign-out', () => client.delete('/auth/token')],
    [
      'another account registers its token',
      () => otherClient.put('/push-token', { deviceToken: pushToken }),
    ],
  ])('is dropped after %s', async (_, runAction) => {
    await runAction();
    expect(await drainBacklog()).toEqual([]);
  });
});
