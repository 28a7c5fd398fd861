import { once } from 'node:events';

import { createDatabase, dropDatabase } from '../../dev/database.js';
import { DEV_ENVIRONMENT } from '../../dev/environment.js';
import { closeDatabase, openDatabase } from '../../server/src/db/client.js';
import { startServerProcess } from './childProcess.js';
import { startSmsGatewayServer } from './smsGatewayServer.js';
import { generateDatabaseName } from './testServer.js';

const TEST_TIMEOUT_MS = 240_000;

const createCluster = async () => {
  const databaseName = generateDatabaseName();
  const databaseUrl = await createDatabase(databaseName);
  const db = openDatabase(databaseUrl, 8);
  const gateway = await startSmsGatewayServer();
  const instances = [];
  let manualTime = null;

  return {
    databaseUrl,
    db,
    gateway,
    clock: { now: () => manualTime ?? Date.now() },
    /** Starts the production entry, or after setTime() one with a manual clock. */
    startInstance: async variables => {
      const nodeArguments =
        manualTime === null
          ? ['server/src/index.js']
          : ['test/support/manualClockServer.js', String(manualTime)];
      const instance = await startServerProcess(
        [process.execPath, ...nodeArguments],
        {
          ...DEV_ENVIRONMENT,
          DATABASE_URL: databaseUrl,
          SMS_GATEWAY_URL: gateway.urlTemplate,
          ...(manualTime !== null && { OUTAGE_HOLD_MIN: '0' }),
          ...variables,
        },
        { stdio: ['ignore', 'pipe', 'pipe', 'ipc'] },
      );
      instances.push(instance);
      return instance;
    },
    setTime: time => {
      manualTime = time;
      const children = instances
        .map(({ child }) => child)
        .filter(child => child.connected);
      children.forEach(child => child.send(time));
      return Promise.all(children.map(child => once(child, 'message')));
    },
    close: async () => {
      await Promise.all(instances.map(({ stop }) => stop('SIGKILL')));
      await gateway.close();
      await closeDatabase(db);
      await dropDatabase(databaseName);
    },
  };
};

/** Returns a database, an SMS gateway and server processes that last for one test. */
export const setUpCluster = () => {
  const cluster = {};
  jest.setTimeout(TEST_TIMEOUT_MS);
  beforeEach(async () => {
    Object.assign(cluster, await createCluster());
  });
  afterEach(() => cluster.close());
  return cluster;
};

/** Prints the `counts` of the running test on one line. */
export const printCounts = counts =>
  process.stdout.write(
    `${expect.getState().currentTestName}: ${JSON.stringify(counts)}\n`,
  );
