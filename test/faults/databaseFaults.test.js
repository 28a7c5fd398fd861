import { HOUR_MS } from '@stillwell/domain';

import { getSeededUser, seedUsers } from '../../bench/seedUsers.js';
import { executeStatements } from '../../dev/database.js';
import { closeDatabase, openDatabase } from '../../server/src/db/client.js';
import { events } from '../../server/src/db/schema.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { startDatabaseServer } from '../support/databaseServer.js';
import { readMetric } from '../support/metrics.js';
import { findFreePorts } from '../support/ports.js';
import { setUpCluster } from '../support/setUpCluster.js';
import { countStatuses, createTestClient } from '../support/testClient.js';
import { generateDatabaseName } from '../support/testServer.js';
import { waitForStatus, waitUntil } from '../support/waitUntil.js';
import {
  ALERT_COUNT,
  auditAlerts,
  injectFaults,
  seedBacklog,
} from './alertBacklog.js';

const TABLESPACE_SIZE_OPTION = '--innodb-data-file-path=ibdata1:16M';

const cluster = setUpCluster();
const cleanupCallbacks = [];
let databaseServer;
let fixedSizeServer;

/** Returns `cluster` with a new database on `server` in place of its own. */
const createClusterOn = async (server, name = generateDatabaseName()) => {
  const databaseUrl = await server.createDatabase(name);
  const db = openDatabase(databaseUrl, 2);
  cleanupCallbacks.push(() => closeDatabase(db));
  return { ...cluster, databaseUrl, db };
};

const startProxiedInstance = async databaseUrl => {
  const proxy = await startDatabaseProxy(databaseUrl);
  cleanupCallbacks.push(proxy.close);
  const instance = await cluster.startInstance({
    DATABASE_URL: proxy.databaseUrl,
  });
  return { proxy, instance };
};

const fillTablespace = async ({ $client: pool }) => {
  await pool.query('CREATE TABLE filler (content mediumblob)');
  const insertUntilError = async byteCount => {
    while (await pool.query("INSERT filler SELECT repeat('x', ?)", byteCount));
  };
  for (const byteCount of [500_000, 7000]) {
    await expect(insertUntilError(byteCount)).rejects.toThrow('is full');
  }
};

beforeAll(async () => {
  [databaseServer, fixedSizeServer] = await Promise.all([
    startDatabaseServer(),
    startDatabaseServer([
      '--innodb-file-per-table=OFF',
      TABLESPACE_SIZE_OPTION,
    ]),
  ]);
});

afterEach(() =>
  Promise.all(cleanupCallbacks.splice(0).map(callback => callback())),
);

afterAll(() => Promise.all([databaseServer.close(), fixedSizeServer.close()]));

test('no alert is lost when every connection is destroyed, 5 times', async () => {
  await seedBacklog(cluster);
  const { proxy } = await startProxiedInstance(cluster.databaseUrl);
  await injectFaults(cluster, 5, proxy.destroyConnections);
  expect((await auditAlerts(cluster)).sent).toBe(ALERT_COUNT);
});

test('stalled connections are logged and replaced', async () => {
  const { proxy, instance } = await startProxiedInstance(cluster.databaseUrl);
  await waitForStatus(instance, '/health', 200);
  proxy.stallConnections();
  await seedBacklog(cluster);
  expect((await auditAlerts(cluster)).sent).toBe(ALERT_COUNT);
  await instance.waitForOutput(/No response from the database/);
  await waitForStatus(instance, '/health', 200);
});

test('no alert is lost when the database restarts after SIGKILL, then after SIGTERM', async () => {
  const signals = ['SIGKILL', 'SIGTERM'];
  const restartableCluster = await createClusterOn(databaseServer);
  await seedBacklog(restartableCluster);
  await cluster.startInstance({ DATABASE_URL: restartableCluster.databaseUrl });
  await injectFaults(restartableCluster, signals.length, index =>
    databaseServer.restart(signals[index]),
  );
  expect((await auditAlerts(restartableCluster)).sent).toBe(ALERT_COUNT);
});

test('check-ins reach the new primary when a failover leaves the old one read-only', async () => {
  const userCount = 20;
  const databaseName = generateDatabaseName();
  const oldPrimary = await createClusterOn(databaseServer, databaseName);
  const newPrimary = await createClusterOn(fixedSizeServer, databaseName);
  for (const { db } of [oldPrimary, newPrimary]) {
    await seedUsers(db, {
      userCount,
      getLastCheckInAt: () => Date.now() - HOUR_MS,
    });
  }
  const { proxy, instance } = await startProxiedInstance(
    oldPrimary.databaseUrl,
  );
  const checkInAllUsers = () =>
    countStatuses(userCount, userIndex =>
      createTestClient(
        { ...instance, clock: Date },
        getSeededUser(userIndex).token,
      ).checkIn(),
    );
  await checkInAllUsers();

  const setReadOnly = value =>
    executeStatements(databaseServer.url, [`SET GLOBAL read_only = ${value}`]);
  cleanupCallbacks.push(() => setReadOnly(false));
  proxy.targetUrl = newPrimary.databaseUrl;
  await setReadOnly(true);

  expect(await checkInAllUsers()).toEqual({ 200: userCount });
  expect(await newPrimary.db.$count(events)).toBe(userCount);
});

test('a full database is reported as failing, and the alerts follow once it has space', async () => {
  const userCount = 100;
  const { db, databaseUrl } = await createClusterOn(fixedSizeServer);
  await seedUsers(db, {
    userCount,
    contactCount: 5,
    getLastCheckInAt: () => Date.now() - 14 * HOUR_MS,
  });
  await fillTablespace(db);
  const [metricsPort] = await findFreePorts(1);
  const instance = await cluster.startInstance({
    DATABASE_URL: databaseUrl,
    METRICS_PORT: String(metricsPort),
  });
  await instance.waitForOutput(
    /ER_RECORD_FILE_FULL.*"cycles".*Scheduler job failed/,
  );
  expect(
    await readMetric(metricsPort, 'scheduler_lag_seconds'),
  ).toBeGreaterThan(3600);
  expect(await createTestClient(instance).get('/health/alerts')).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('grace end') },
  });

  await fixedSizeServer.restart('SIGTERM', [
    `${TABLESPACE_SIZE_OPTION}:autoextend`,
  ]);
  await waitUntil(() => cluster.gateway.requests.length >= userCount * 5);
  await waitForStatus(instance, '/health/alerts', 200);
});
