import { DAY_MS, MINUTE_MS } from '@stillwell/domain';

import {
  advanceMinutes,
  GRACE_END_MS,
  runCyclePass,
} from '../../../test/support/alertScenario.js';
import { withConstraint } from '../../../test/support/constraints.js';
import { setUpHttpGateway } from '../../../test/support/setUpHttpGateway.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createMonitoredUser,
  createTestClient,
} from '../../../test/support/testClient.js';

const server = setUpTestServer();
const connectGateway = setUpHttpGateway(server);
const NEW_PHONES = ['+12015550150', '+12015550151'];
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
  await runCyclePass(server);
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

describe.each([
  [400, ''],
  [404, ''],
  [200, 'error'],
])('with a gateway that rejects by %i "%s"', (status, body) => {
  let isRejected;

  beforeEach(() => {
    isRejected = () => true;
    const gateway = connectGateway({ SMS_GATEWAY_SUCCESS_PATTERN: '^OK$' });
    gateway.respond = (response, { query }) =>
      isRejected(query.to)
        ? response.writeHead(status).end(body)
        : response.end('OK');
    server.clock.advanceBy(MINUTE_MS);
  });

  test('fails from the second rejected number until an SMS is accepted', async () => {
    await client.addContact(NEW_PHONES[0]);
    await advanceMinutes(server, 20);
    await expectHealthy();
    await client.addContact(NEW_PHONES[1]);
    await server.runScheduler();
    await expectUnhealthy('gateway');
    await advanceMinutes(server, 20);
    await expectUnhealthy('gateway');

    isRejected = phoneE164 => NEW_PHONES.includes(phoneE164);
    await client.post('/sms/test');
    await advanceMinutes(server, 20);
    await expectHealthy();
  });

  test('fails for the alert to an only contact whose notice was sent', async () => {
    await client.delete(`/contacts/${client.contacts[1].id}`);
    await server.advanceTime(GRACE_END_MS);
    await expectUnhealthy('gateway');
  });

  test('fails when the rejections start within a burst of alerts', async () => {
    await client.addContact(NEW_PHONES[0]);
    isRejected = phoneE164 => phoneE164 !== NEW_PHONES[0];
    await server.advanceTime(GRACE_END_MS);
    await advanceMinutes(server, 5);
    await expectUnhealthy('gateway');
  });

  test('succeeds throughout the retries of an alert to one rejected number', async () => {
    isRejected = phoneE164 => phoneE164 === CONTACT_PHONES[0];
    server.clock.advanceBy(GRACE_END_MS);
    for (let passIndex = 0; passIndex < 5; passIndex += 1) {
      await server.advanceTime(5 * MINUTE_MS);
      await expectHealthy();
    }
  });
});
