import { startDatabaseProxy } from '../support/databaseProxy.js';
import { startDatabaseServer } from '../support/databaseServer.js';
import { setUpCluster } from '../support/setUpCluster.js';
import {
  ALERT_COUNT,
  auditAlerts,
  injectFaults,
  seedBacklog,
} from './alertBacklog.js';

const cluster = setUpCluster();
let databaseServer;

beforeAll(async () => {
  databaseServer = await startDatabaseServer();
  process.env.DATABASE_URL = databaseServer.url;
});

afterAll(() => databaseServer.close());

test('every database connection cut, 10 times', async () => {
  const proxy = await startDatabaseProxy(cluster.databaseUrl);
  try {
    await seedBacklog(cluster);
    await cluster.startInstance({ DATABASE_URL: proxy.databaseUrl });
    await injectFaults(cluster, 10, proxy.cutConnections);
    expect((await auditAlerts(cluster)).texted).toBe(ALERT_COUNT);
  } finally {
    await proxy.close();
  }
});

test('the database killed and restarted, then shut down and restarted', async () => {
  const signals = ['SIGKILL', 'SIGTERM'];
  await seedBacklog(cluster);
  await cluster.startInstance();
  await injectFaults(cluster, signals.length, index =>
    databaseServer.restart(signals[index]),
  );
  expect((await auditAlerts(cluster)).texted).toBe(ALERT_COUNT);
});
