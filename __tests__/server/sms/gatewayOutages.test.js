import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@stillwell/domain';
import { eq } from 'drizzle-orm';

import {
  getSeededContact,
  listIndexes,
  seedUsers,
} from '../../../bench/seedUsers.js';
import { rescheduleFutureDeliveries } from '../../../server/src/application/sms/deliveries.js';
import { isGatewayFailing } from '../../../server/src/application/sms/outboxHealth.js';
import { deliveries } from '../../../server/src/db/schema.js';
import {
  advanceMinutes,
  ALERT,
  failAlert,
  GRACE_END_MS,
  listAlertDeliveries,
  listAttemptMinutes,
  NOTICE,
  RECOVERY,
} from '../../../test/support/alertScenario.js';
import { setUpHttpGateway } from '../../../test/support/setUpHttpGateway.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  respondWith,
  sendReceipt,
} from '../../../test/support/smsGatewayServer.js';
import {
  CONTACT_PHONES,
  createConsentedUser,
  createMonitoredUser,
} from '../../../test/support/testClient.js';
import { START_TIME } from '../../../test/support/testServer.js';

const server = setUpTestServer();
const connectGateway = setUpHttpGateway(server);
const [FIRST_PHONE, SECOND_PHONE] = CONTACT_PHONES;

const listTexts = phoneE164 => server.smsSender.listTexts(phoneE164);

const isFailureReported = () => isGatewayFailing(server.db, server.clock.now());

test.each([
  [402, ''],
  [503, ''],
  [200, 'quota exceeded'],
])(
  'after 3 hours of %i "%s", every alert is sent within 15 minutes',
  async (status, body) => {
    await seedUsers(server.db, {
      userCount: 12,
      contactCount: 3,
      getLastCheckInAt: () => START_TIME,
    });
    const gateway = connectGateway({ SMS_GATEWAY_SUCCESS_PATTERN: '^OK$' });
    gateway.respond = respondWith(status, body);
    await server.advanceTime(GRACE_END_MS);
    await advanceMinutes(server, 15);
    await advanceMinutes(server, 165, 15);
    expect(await isFailureReported()).toBe(true);

    gateway.respond = respondWith(200, 'OK');
    gateway.requests.length = 0;
    await server.advanceTime(15 * MINUTE_MS);
    const expectedPhones = listIndexes(36).map(
      index => getSeededContact(index % 12, Math.floor(index / 12)).phoneE164,
    );
    expect(gateway.requests.map(({ query }) => query.to).sort()).toEqual(
      expectedPhones,
    );
    expect(await isFailureReported()).toBe(false);
  },
);

describe('extended retries of an alert', () => {
  test.each([
    ['rejected', 15],
    ['unknown', 120],
  ])(
    'after outcome %s come every %i minutes, with status failed',
    async (failure, intervalMin) => {
      const client = await failAlert(server, failure);
      await advanceMinutes(server, 2 * intervalMin, intervalMin / 3);
      expect(listAttemptMinutes(server, FIRST_PHONE)).toEqual([
        0,
        5,
        10,
        15,
        15 + intervalMin,
        15 + 2 * intervalMin,
      ]);
      expect((await listAlertDeliveries(client))[0]).toMatchObject({
        status: 'failed',
        attempts: 6,
        retryPending: true,
      });
      expect((await client.getBody('/contacts'))[0]).toMatchObject({
        reachable: false,
        retryPending: true,
      });
    },
  );

  test('end after 72 hours', async () => {
    const client = await failAlert(server, 'rejected');
    // Skips to the last 2 attempts.
    await server.db.update(deliveries).set({ attempts: 289 });
    await server.advanceTime(72 * HOUR_MS - 30 * MINUTE_MS);
    await advanceMinutes(server, 45, 15);
    expect(listAttemptMinutes(server, FIRST_PHONE).at(-1)).toBe(72 * 60);
    expect((await listAlertDeliveries(client))[0]).toMatchObject({
      attempts: 291,
      retryPending: false,
    });
  });

  test.each([
    ['rejected', []],
    ['unknown', [RECOVERY]],
  ])('after outcome %s end with a check-in', async (failure, expectedTexts) => {
    const client = await failAlert(server, failure);
    server.smsSender.setGatewayFailure(null);
    await client.checkIn();
    await server.advanceTime(3 * HOUR_MS);
    expect(listTexts(FIRST_PHONE)).toEqual(expectedTexts);
  });

  test.each([
    ['a rejected number', { failureCause: 'number' }],
    ['a row stored before migration 0001', { failureCause: null }],
  ])('are not resumed for %s when another contact fails', async (_, fields) => {
    await failAlert(server, 'rejected');
    await server.db
      .update(deliveries)
      .set({ ...fields, nextAttemptAt: null })
      .where(eq(deliveries.phoneE164, FIRST_PHONE));
    await advanceMinutes(server, 30, 15);
    expect(listAttemptMinutes(server, FIRST_PHONE)).toEqual([0, 5, 10, 15]);
  });

  test('stop while another contact is reached, and resume if that SMS fails', async () => {
    const client = await createMonitoredUser(server);
    const gateway = connectGateway();
    const statusesByPhone = { [FIRST_PHONE]: 503 };
    gateway.respond = (response, { query }) =>
      respondWith(statusesByPhone[query.to] ?? 200)(response);
    await server.advanceTime(GRACE_END_MS);
    await advanceMinutes(server, 35);
    expect(await listAlertDeliveries(client)).toMatchObject([
      { status: 'failed', attempts: 4, retryPending: false },
      { status: 'sent', attempts: 1 },
    ]);

    Object.assign(statusesByPhone, { [FIRST_PHONE]: 200, [SECOND_PHONE]: 400 });
    const { query } = gateway.requests.find(
      request => request.query.to === SECOND_PHONE,
    );
    await sendReceipt('failed', query);
    await advanceMinutes(server, 35);
    expect(await listAlertDeliveries(client)).toMatchObject([
      { status: 'sent', attempts: 5 },
      { status: 'failed', attempts: 4, retryPending: false },
    ]);
  });

  test('scheduled by a clock that was a year ahead are due once it is corrected', async () => {
    await createMonitoredUser(server);
    server.smsSender.setGatewayFailure('rejected');
    await server.advanceTime(GRACE_END_MS);
    await server.advanceTime(365 * DAY_MS);
    server.smsSender.setGatewayFailure(null);
    server.clock.setTime(START_TIME + GRACE_END_MS + 10 * MINUTE_MS);
    await rescheduleFutureDeliveries(server.db, server.clock.now());
    await server.runScheduler();
    expect(listTexts(FIRST_PHONE)).toEqual([ALERT]);
  });
});

describe('extended retries of "all is well"', () => {
  const failRecovery = async settings => {
    const client = await createMonitoredUser(server);
    await server.advanceTime(GRACE_END_MS);
    server.smsSender.setGatewayFailure('rejected');
    await client.patch('/settings', settings);
    await client.checkIn();
    await advanceMinutes(server, 20);
    server.smsSender.setGatewayFailure(null);
    return client;
  };

  test.each([
    [3, [ALERT, RECOVERY], 'sent'],
    [12, [ALERT], 'failed'],
  ])(
    '%i hours into a 12-hour cycle send it only before the next deadline',
    async (hourCount, expectedTexts, expectedStatus) => {
      const client = await failRecovery({ cycleHours: 12 });
      expect((await listAlertDeliveries(client))[0]).toMatchObject({
        recoveryStatus: 'failed',
        recoveryRetryPending: true,
      });

      await server.advanceTime(hourCount * HOUR_MS);
      expect(listTexts(FIRST_PHONE)).toEqual(expectedTexts);
      expect((await listAlertDeliveries(client))[0]).toMatchObject({
        recoveryStatus: expectedStatus,
        recoveryRetryPending: false,
      });
    },
  );

  test('end with the next alert', async () => {
    const client = await failRecovery({ cycleHours: 48 });
    await client.patch('/settings', { cycleHours: 12 });
    await client.checkIn();
    await server.advanceTime(GRACE_END_MS);
    expect(listTexts(FIRST_PHONE)).toEqual([
      ALERT,
      expect.stringContaining('Last check-in: Jan 8'),
    ]);
  });
});

test('a notice is sent after a gateway outage', async () => {
  const client = await createConsentedUser(server);
  server.smsSender.setGatewayFailure('rejected');
  await client.addContact(FIRST_PHONE);
  await advanceMinutes(server, 20);
  expect(await isFailureReported()).toBe(true);

  server.smsSender.setGatewayFailure(null);
  await client.post('/sms/test');
  await server.advanceTime(SECOND_MS);
  expect(await isFailureReported()).toBe(false);
  await server.advanceTime(15 * MINUTE_MS);
  expect(listTexts(FIRST_PHONE)).toEqual([NOTICE]);
});
