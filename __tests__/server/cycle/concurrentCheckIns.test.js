// Most of these call the use case, since HTTP requests may arrive in different batches.
import { setTimeout as sleep } from 'node:timers/promises';

import {
  formatIsoTime,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@stillwell/domain';
import { eq } from 'drizzle-orm';

import {
  backdateCheckIns,
  getSeededContact,
  getSeededUser,
  listIndexes,
  seedUsers,
} from '../../../bench/seedUsers.js';
import { authenticateDevice } from '../../../server/src/application/auth/devices.js';
import { recordCheckIn } from '../../../server/src/application/cycle/checkIns.js';
import { runTransaction } from '../../../server/src/db/client.js';
import * as tables from '../../../server/src/db/schema.js';
import { GRACE_END_MS } from '../../../test/support/alertScenario.js';
import { withConstraint } from '../../../test/support/constraints.js';
import { recordStatements } from '../../../test/support/recordStatements.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  createTestClient,
  createWidgetClient,
} from '../../../test/support/testClient.js';
import {
  formatElapsedTime,
  START_TIME,
} from '../../../test/support/testServer.js';

const USER_COUNT = 40;
// Below the database's lock wait timeout.
const UNLOCKED_CHECK_IN_TIMEOUT_MS = 5 * SECOND_MS;
const COUNTED = {
  outcome: 'counted',
  deadlineAt: formatElapsedTime(12 * HOUR_MS),
};

const server = setUpTestServer();

beforeEach(() =>
  seedUsers(server.db, {
    userCount: USER_COUNT,
    getLastCheckInAt: () => START_TIME - HOUR_MS,
  }),
);

const getUserId = userIndex => getSeededUser(userIndex).id;

const createUserClient = userIndex =>
  createTestClient(server, getSeededUser(userIndex).token);

const submitCheckIn = userIndex =>
  recordCheckIn(server.context, getUserId(userIndex), {
    id: 'operation-1',
    at: START_TIME,
    deviceTime: null,
    source: 'app',
  });

const listCheckInUserIds = async () => {
  const rows = await server.db
    .select()
    .from(tables.events)
    .where(eq(tables.events.type, 'checkIn'));
  return rows.map(({ userId }) => userId).sort();
};

test('concurrent check-ins share one account query and one commit', async () => {
  const statements = await recordStatements(() =>
    Promise.all([0, 1, 2].map(submitCheckIn)),
  );
  expect(statements.filter(text => !text.startsWith('insert'))).toEqual([
    'START TRANSACTION',
    expect.stringMatching(/^select/),
    'COMMIT',
  ]);
  expect(await listCheckInUserIds()).toEqual([0, 1, 2].map(getUserId));
});

test('each of 40 concurrent requests stores and returns its own cycle', async () => {
  const userIndexes = listIndexes(USER_COUNT).reverse();
  const times = userIndexes.map(index => formatIsoTime(START_TIME - index));
  const clients = userIndexes.map(createUserClient);
  const expected = times.map(lastCheckInAt => ({ body: { lastCheckInAt } }));
  expect(
    await Promise.all(
      clients.map((client, index) => client.checkIn({ at: times[index] })),
    ),
  ).toMatchObject(expected);
  expect(
    await Promise.all(clients.map(client => client.get('/cycle'))),
  ).toMatchObject(expected);
});

test('a check-in that occurs twice in a batch is stored once', async () => {
  const results = await Promise.all([0, 1, 0].map(submitCheckIn));
  expect(results).toMatchObject([COUNTED, COUNTED, COUNTED]);
  expect(results[2].revision).toBe(results[0].revision);
  expect(await listCheckInUserIds()).toEqual([0, 1].map(getUserId));
});

describe('only the check-in of its user is delayed by', () => {
  const expectOnlyLockedUserDelayed = async userIdColumn => {
    let delayedCheckIn;
    await runTransaction(server.db, async tx => {
      await tx
        .select()
        .from(userIdColumn.table)
        .where(eq(userIdColumn, getUserId(1)))
        .for('update');
      delayedCheckIn = submitCheckIn(1);
      await Promise.race([
        Promise.all([0, 2].map(submitCheckIn)),
        sleep(UNLOCKED_CHECK_IN_TIMEOUT_MS, null, { ref: false }),
      ]);
      expect(await listCheckInUserIds()).toEqual([0, 2].map(getUserId));
    });
    expect(await delayedCheckIn).toMatchObject(COUNTED);
  };

  test.each([
    ['cycle', tables.cycles.userId],
    ['settings', tables.settings.userId],
    ['user', tables.users.id],
    ['consent', tables.consents.userId],
  ])('a locked %s row', (_, column) => expectOnlyLockedUserDelayed(column));

  test.each([
    ['reminder', GRACE_END_MS - 20 * MINUTE_MS],
    ['alert', GRACE_END_MS],
  ])('a locked SMS row of kind %s', async (kind, checkInAgeMs) => {
    await backdateCheckIns(server.db, [1], () => START_TIME - checkInAgeMs);
    await server.runScheduler();
    expect(await server.db.select().from(tables.deliveries)).toContainEqual(
      expect.objectContaining({ userId: getUserId(1), kind }),
    );
    await expectOnlyLockedUserDelayed(tables.deliveries.userId);
  });
});

test.each([
  ['/consent/withdraw', 'consentRequired'],
  ['/account/deletion', 'unauthorized'],
])('after %s, only that user of a batch gets %s', async (path, code) => {
  await createUserClient(1).post(path);
  expect(await Promise.allSettled([0, 1, 2].map(submitCheckIn))).toMatchObject([
    { value: COUNTED },
    { reason: { code } },
    { value: COUNTED },
  ]);
  expect(await listCheckInUserIds()).toEqual([0, 2].map(getUserId));
});

test('a rejected write stores nothing of its check-in, and all of the others', async () => {
  const results = await withConstraint(
    server.db,
    'check_cycles',
    `last_check_in_at <> ${START_TIME} OR revision < 100`,
    async () => {
      await server.db
        .update(tables.cycles)
        .set({ revision: 100 })
        .where(eq(tables.cycles.userId, getUserId(1)));
      return Promise.allSettled([0, 1, 2].map(submitCheckIn));
    },
  );
  expect(results).toMatchObject([
    { value: COUNTED },
    { status: 'rejected' },
    { value: COUNTED },
  ]);
  expect(await listCheckInUserIds()).toEqual([0, 2].map(getUserId));
});

test('a batch sends "all is well" for its Alerted user only', async () => {
  await backdateCheckIns(server.db, [1], () => START_TIME - GRACE_END_MS);
  await server.runScheduler();
  server.smsSender.reset();
  await Promise.all([0, 1].map(submitCheckIn));
  await server.runScheduler();
  const listTexts = userIndex =>
    server.smsSender.listTexts(getSeededContact(userIndex, 0).phoneE164);
  expect(listTexts(0)).toEqual([]);
  expect(listTexts(1)).toEqual([expect.stringContaining('All is well')]);
});

test('each token of a batch authenticates its own device', async () => {
  const widgetClient = await createWidgetClient(server, createUserClient(2));
  const tokens = [
    getSeededUser(1).token,
    'revoked',
    widgetClient.token,
    getSeededUser(0).token,
    getSeededUser(1).token,
  ];
  expect(
    await Promise.allSettled(
      tokens.map(token => authenticateDevice(server.context, token, true)),
    ),
  ).toMatchObject([
    { value: { userId: getUserId(1) } },
    { reason: { code: 'unauthorized' } },
    { value: { userId: getUserId(2) } },
    { value: { userId: getUserId(0) } },
    { value: { userId: getUserId(1) } },
  ]);
});
