import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { dumpDatabase } from '../../../test/support/databaseDump.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  createMonitoredUser,
  OTHER_USER_PHONE,
  signIn,
} from '../../../test/support/testClient.js';
import { START_TIME } from '../../../test/support/testServer.js';

const server = setUpTestServer();
const DEADLINE_TIME = START_TIME + 12 * HOUR_MS;

const createUserWithPushToken = async settings => {
  const client = await createMonitoredUser(server, settings);
  await client.put('/push-token', { deviceToken: 'device-1' });
  return client;
};

const runSchedulerAt = async time => {
  server.clock.setTime(time);
  await server.runScheduler();
  return server.pushGateway.drainQueue();
};

/** Lists [minutes after the deadline, kind], sampled at and 1 ms before each half hour. */
const listPushTimes = async (firstMinute, lastMinute) => {
  const pushTimes = [];
  for (let minute = firstMinute; minute <= lastMinute; minute += 30) {
    for (const offsetMs of [minute * MINUTE_MS - 1, minute * MINUTE_MS]) {
      const pushes = await runSchedulerAt(DEADLINE_TIME + offsetMs);
      pushTimes.push(...pushes.map(({ kind }) => [offsetMs / MINUTE_MS, kind]));
    }
  }
  return pushTimes;
};

const listPushedTokens = async time =>
  (await runSchedulerAt(time)).map(({ deviceToken }) => deviceToken).sort();

test.each([
  [60, [[-60, 'lead']]],
  [30, [[-30, 'lead']]],
  [0, []],
])(
  'lead time %i pushes each reminder once and on time',
  async (reminderLeadMin, leadPushes) => {
    await createUserWithPushToken({ reminderLeadMin });
    expect(await listPushTimes(-60, 60)).toEqual([
      ...leadPushes,
      [0, 'deadline'],
      [30, 'final'],
    ]);
  },
);

test('a snooze moves the last reminder', async () => {
  const client = await createUserWithPushToken();
  await runSchedulerAt(DEADLINE_TIME);
  await client.sendSnooze();
  expect(await listPushTimes(30, 120)).toEqual([[90, 'final']]);
});

test('a push has the id and the text of the local reminder', async () => {
  const client = await createUserWithPushToken();
  const { reminders } = await client.getBody('/cycle');
  const { id, title, body } = reminders.find(({ kind }) => kind === 'deadline');
  expect(await runSchedulerAt(DEADLINE_TIME)).toMatchObject([
    { id, title, body },
  ]);
});

test.each([
  [45, ['final']],
  [60, []],
])(
  'when the scheduler first runs %i minutes past the deadline, the pushes are %j',
  async (minute, kinds) => {
    await createUserWithPushToken();
    const pushes = await runSchedulerAt(DEADLINE_TIME + minute * MINUTE_MS);
    expect(pushes.map(({ kind }) => kind)).toEqual(kinds);
  },
);

test('each device of the user gets the push', async () => {
  await createUserWithPushToken();
  await (await signIn(server)).put('/push-token', { deviceToken: 'device-2' });
  expect(await listPushedTokens(DEADLINE_TIME)).toEqual([
    'device-1',
    'device-2',
  ]);
});

test('a removed push token gets no push', async () => {
  await (await createUserWithPushToken()).delete('/push-token');
  expect(await listPushedTokens(DEADLINE_TIME)).toEqual([]);
});

test("a push token registered by another account stops getting the first one's pushes", async () => {
  await createUserWithPushToken();
  await (
    await signIn(server, OTHER_USER_PHONE)
  ).put('/push-token', { deviceToken: 'device-1' });
  expect(await listPushedTokens(DEADLINE_TIME)).toEqual([]);
});

describe('a rejected push token', () => {
  let client;

  beforeEach(async () => {
    client = await createUserWithPushToken();
    server.pushGateway.rejectToken('device-1');
    await runSchedulerAt(DEADLINE_TIME);
    server.pushGateway.reset();
  });

  test('is dropped with no retry, and the alert is still sent', async () => {
    expect(await listPushTimes(30, 60)).toEqual([]);
    expect(server.smsSender.listAttempts()).toHaveLength(2);
  });

  test('logs a reminder event, which History does not show', async () => {
    const { events } = await dumpDatabase(server.db);
    expect(events.filter(({ type }) => type === 'reminder')).toMatchObject([
      { source: 'server', at: DEADLINE_TIME },
    ]);
    expect(await client.getBody('/events')).toMatchObject([
      { type: 'checkIn' },
    ]);
  });

  test('receives pushes after the app registers it again', async () => {
    await client.put('/push-token', { deviceToken: 'device-1' });
    expect(await listPushTimes(30, 30)).toEqual([[30, 'final']]);
  });
});
