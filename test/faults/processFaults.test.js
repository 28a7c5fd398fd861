import { setTimeout as sleep } from 'node:timers/promises';

import { deliveries } from '../../server/src/db/schema.js';
import { setUpCluster } from '../support/setUpCluster.js';
import {
  countStatuses,
  createTestClient,
  USER_PHONE,
} from '../support/testClient.js';
import { waitForStatus, waitUntil } from '../support/waitUntil.js';
import {
  ALERT_COUNT,
  auditAlerts,
  injectFaults,
  seedBacklog,
  waitForEmptyOutbox,
} from './alertBacklog.js';

const cluster = setUpCluster();
const RESTART_COUNT = 3;
// Shortens the lease that the sends of a killed or suspended instance wait for.
const SHORT_LEASE_VARIABLES = { SMS_GATEWAY_TIMEOUT_MS: '2500' };
const EXACTLY_ONCE = { sent: ALERT_COUNT, unknownOutcomeDuplicates: 0 };

const startThreeInstances = () =>
  Promise.all(Array.from({ length: 3 }, () => cluster.startInstance()));

const restartRepeatedly = async signal => {
  const exitCodes = [];
  await seedBacklog(cluster);
  let instance = await cluster.startInstance(SHORT_LEASE_VARIABLES);
  await injectFaults(cluster, RESTART_COUNT, async () => {
    exitCodes.push((await instance.stop(signal)).code);
    instance = await cluster.startInstance(SHORT_LEASE_VARIABLES);
  });
  return exitCodes;
};

const hasLockedDeliveries = async ({ db }) => {
  const unlockedRows = await db
    .select()
    .from(deliveries)
    .for('update', { skipLocked: true });
  return unlockedRows.length < (await db.$count(deliveries));
};

const suspendInTransaction = ({ child }) =>
  waitUntil(async () => {
    child.kill('SIGCONT');
    await sleep(3);
    child.kill('SIGSTOP');
    // Lets a COMMIT that was already sent finish.
    await sleep(100);
    return hasLockedDeliveries(cluster);
  });

test('no alert is lost across 3 SIGKILL restarts', async () => {
  await restartRepeatedly('SIGKILL');
  expect((await auditAlerts(cluster)).sent).toBe(ALERT_COUNT);
});

test('each alert is sent once across 3 SIGTERM restarts', async () => {
  expect(await restartRepeatedly('SIGTERM')).toEqual([0, 0, 0]);
  expect(await auditAlerts(cluster)).toMatchObject(EXACTLY_ONCE);
});

test('each alert is sent once by three concurrent instances', async () => {
  await startThreeInstances();
  await seedBacklog(cluster);
  expect(await auditAlerts(cluster)).toMatchObject(EXACTLY_ONCE);
});

test('no alert is lost when one of two instances is suspended with row locks', async () => {
  await seedBacklog(cluster);
  const suspendedInstance = await cluster.startInstance(SHORT_LEASE_VARIABLES);
  await injectFaults(cluster, 1, () => suspendInTransaction(suspendedInstance));
  await cluster.startInstance();
  await waitForEmptyOutbox(cluster);

  suspendedInstance.child.kill('SIGCONT');
  await waitForStatus(suspendedInstance, '/health', 200);
  await suspendedInstance.stop();
  expect((await auditAlerts(cluster)).sent).toBe(ALERT_COUNT);
});

test('three instances share one rate limit', async () => {
  const clients = (await startThreeInstances()).map(instance =>
    createTestClient(instance),
  );
  expect(
    await countStatuses(30, index =>
      clients[index % 3].post('/auth/code', { phoneE164: USER_PHONE }),
    ),
  ).toEqual({ 204: 5, 429: 25 });
});
