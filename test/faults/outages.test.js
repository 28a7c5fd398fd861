import { DAY_MS, formatIsoTime, HOUR_MS, MINUTE_MS } from '@stillwell/domain';
import { eq, isNotNull } from 'drizzle-orm';

import {
  getSeededContact,
  getSeededUser,
  listIndexes,
  seedUsers,
} from '../../bench/seedUsers.js';
import { cycles, heartbeats } from '../../server/src/db/schema.js';
import { GRACE_END_MS } from '../support/alertScenario.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { setUpCluster } from '../support/setUpCluster.js';
import { createTestClient } from '../support/testClient.js';
import { formatElapsedTime, START_TIME } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { isSchedulerIdle } from './schedulerIdle.js';

const cluster = setUpCluster();
const USER_INDEXES = listIndexes(100);
const NO_CHECK_IN_USER_INDEXES = USER_INDEXES.slice(0, 4);
const OUTAGE_DURATION_MS = 30 * HOUR_MS;
const HOLD_END_MS = OUTAGE_DURATION_MS + 30 * MINUTE_MS;

const startInstances = (instanceCount, variables) =>
  Promise.all(
    listIndexes(instanceCount).map(() =>
      cluster.startInstance({ OUTAGE_HOLD_MIN: '30', ...variables }),
    ),
  );

const setElapsedTime = elapsedMs => cluster.setTime(START_TIME + elapsedMs);

const waitUntilIdle = () =>
  waitUntil(async () => {
    const { db, clock } = cluster;
    return (
      (await db.$count(heartbeats, eq(heartbeats.lastBeatAt, clock.now()))) ===
        1 &&
      (await db.$count(
        heartbeats,
        isNotNull(heartbeats.reconciliationCursor),
      )) === 0 &&
      isSchedulerIdle(cluster)
    );
  });

/** Runs the instances at `elapsedMs`, and lists a user's index once per alert SMS. */
const listAlertedUsersAt = async elapsedMs => {
  await setElapsedTime(elapsedMs);
  await waitUntilIdle();
  return USER_INDEXES.flatMap(index =>
    cluster.gateway
      .listTexts(getSeededContact(index, 0).phoneE164)
      .map(() => index),
  );
};

const expectHoldAfterOutage = async instances => {
  const clients = USER_INDEXES.map(index =>
    createTestClient(
      { ...instances[index % instances.length], clock: cluster.clock },
      getSeededUser(index).token,
    ),
  );
  for (const client of clients.slice(0, instances.length)) {
    const graceEndsAt = await waitUntil(
      async () => (await client.getBody('/cycle')).graceEndsAt,
    );
    expect(graceEndsAt).toBe(formatElapsedTime(HOLD_END_MS));
  }
  expect(await listAlertedUsersAt(OUTAGE_DURATION_MS)).toEqual([]);
  expect(cluster.gateway.listTexts(getSeededUser(0).phoneE164)).toHaveLength(1);

  const at = formatIsoTime(cluster.clock.now() - 6 * HOUR_MS);
  await Promise.all(
    clients
      .slice(NO_CHECK_IN_USER_INDEXES.length)
      .map(client => client.checkIn({ at })),
  );
  expect(await listAlertedUsersAt(HOLD_END_MS - MINUTE_MS)).toEqual([]);
  expect(await listAlertedUsersAt(HOLD_END_MS)).toEqual(
    NO_CHECK_IN_USER_INDEXES,
  );
};

beforeEach(async () => {
  await setElapsedTime(0);
  await seedUsers(cluster.db, {
    userIndexes: USER_INDEXES,
    contactCount: 1,
    getLastCheckInAt: () => START_TIME,
  });
});

test('three instances that start together after a 30-hour outage hold the alerts', async () => {
  const [instance] = await startInstances(1);
  await waitUntilIdle();
  await instance.stop('SIGKILL');
  await setElapsedTime(OUTAGE_DURATION_MS);
  await expectHoldAfterOutage(await startInstances(3));
});

test('two instances hold the alerts after a 30-hour database outage', async () => {
  const proxy = await startDatabaseProxy(cluster.databaseUrl);
  try {
    const instances = await startInstances(2, {
      DATABASE_URL: proxy.databaseUrl,
    });
    await waitUntilIdle();
    proxy.isRejecting = true;
    proxy.destroyConnections();
    await Promise.all(
      instances.map(instance => instance.waitForOutput(/Scheduler job failed/)),
    );
    await setElapsedTime(OUTAGE_DURATION_MS);
    proxy.isRejecting = false;
    await expectHoldAfterOutage(instances);
  } finally {
    await proxy.close();
  }
});

test.each([
  [4, 'no hold', [-6, -2, 2]],
  [6, 'one hold', [-4, 2, 8]],
])(
  'a server that runs once every %i minutes alerts after %s',
  async (_, __, runTimesMin) => {
    const alertCounts = [];
    for (const offsetMin of runTimesMin) {
      const elapsedMs = GRACE_END_MS + offsetMin * MINUTE_MS;
      await setElapsedTime(elapsedMs);
      const [instance] = await startInstances(1);
      alertCounts.push((await listAlertedUsersAt(elapsedMs)).length);
      await instance.stop('SIGKILL');
    }
    expect(alertCounts).toEqual([0, 0, USER_INDEXES.length]);
  },
);

test('one of two instances down for 20 minutes causes no hold', async () => {
  await setElapsedTime(GRACE_END_MS - 24 * MINUTE_MS);
  const [instance] = await startInstances(2);
  await instance.stop('SIGKILL');
  for (const remainingMin of [20, 16, 12, 8, 4]) {
    expect(
      await listAlertedUsersAt(GRACE_END_MS - remainingMin * MINUTE_MS),
    ).toEqual([]);
  }
  await startInstances(1);
  expect(await listAlertedUsersAt(GRACE_END_MS)).toEqual(USER_INDEXES);
});

test.each([365, -365])(
  'a clock error of %i days on two instances for 4 minutes sends no alert and moves no grace end',
  async errorDays => {
    await startInstances(2);
    const errorMs = errorDays * DAY_MS;
    for (const elapsedMs of [
      0,
      errorMs,
      errorMs + 4 * MINUTE_MS,
      4 * MINUTE_MS,
    ]) {
      expect(await listAlertedUsersAt(elapsedMs)).toEqual([]);
    }
    expect(
      await cluster.db.$count(
        cycles,
        eq(cycles.graceEndsAt, START_TIME + GRACE_END_MS),
      ),
    ).toBe(USER_INDEXES.length);
  },
);
