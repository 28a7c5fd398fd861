import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { advanceDueCycles } from '../../../server/src/scheduler/dueCycles.js';
import { createPushQueue } from '../../../server/src/scheduler/pushQueue.js';
import { withConstraint } from '../../../test/support/constraints.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createMonitoredUser,
  createTestClient,
} from '../../../test/support/testClient.js';

const server = setUpTestServer();
const GRACE_END_MS = 13 * HOUR_MS;
let client;

const getAlertHealth = () => createTestClient(server).get('/health/alerts');

const expectHealthy = async () =>
  expect(await getAlertHealth()).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });

const expectUnhealthy = async expectedCause =>
  expect(await getAlertHealth()).toMatchObject({
    status: 503,
    body: {
      code: 'unhealthy',
      message: expect.stringContaining(expectedCause),
    },
  });

beforeEach(async () => {
  client = await createMonitoredUser(server);
});

test('fails a minute after a grace end that no scheduler has processed', async () => {
  server.clock.advanceBy(GRACE_END_MS + MINUTE_MS);
  await expectHealthy();
  server.clock.advanceBy(1);
  await expectUnhealthy('grace end');
  await server.runScheduler();
  await expectHealthy();
});

test('fails for the grace end after a pause that no scheduler has ended', async () => {
  await client.post('/pause', { durationDays: 1 });
  server.clock.advanceBy(DAY_MS + GRACE_END_MS);
  await expectHealthy();
  server.clock.advanceBy(2 * MINUTE_MS);
  await expectUnhealthy('grace end');
});

test.each([
  ['queued', "kind <> 'alert'", 'grace end'],
  ['leased', "kind <> 'alert' OR lease_count = 0", 'alert SMS'],
])(
  'fails when no pass throws but an alert cannot be %s',
  async (_, condition, expectedCause) => {
    await withConstraint(server.db, 'sms_deliveries', condition, async () => {
      await server.advanceTime(GRACE_END_MS);
      await server.advanceTime(2 * MINUTE_MS);
    });
    await expectUnhealthy(expectedCause);
    await server.advanceTime(MINUTE_MS);
    await expectHealthy();
  },
);

test('fails when a queued alert SMS waits for over a minute', async () => {
  server.clock.advanceBy(GRACE_END_MS);
  await advanceDueCycles(server.context, createPushQueue(server.context));
  await expectHealthy();
  server.clock.advanceBy(MINUTE_MS + 1);
  await expectUnhealthy('alert SMS');
});

test('fails while the gateway is down, also after the fourth attempt', async () => {
  server.smsSender.setGatewayFailure('rejected');
  server.clock.advanceBy(GRACE_END_MS);
  for (let passIndex = 0; passIndex < 5; passIndex += 1) {
    await server.advanceTime(5 * MINUTE_MS);
    await expectUnhealthy('gateway');
  }
  server.smsSender.setGatewayFailure(null);
  await server.advanceTime(15 * MINUTE_MS);
  await expectHealthy();
});

test('succeeds when the gateway rejects only one number', async () => {
  server.smsSender.setFailure(CONTACT_PHONES[0], 'rejected');
  await server.advanceTime(GRACE_END_MS);
  await server.advanceTime(2 * MINUTE_MS);
  await expectHealthy();
});
