import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { getSeededUser, seedUsers } from '../../../bench/seedUsers.js';
import { advanceUptime } from '../../../test/support/advanceUptime.js';
import { advanceMinutes } from '../../../test/support/alertScenario.js';
import { dumpDatabase } from '../../../test/support/databaseDump.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createConsentedUser,
  createMonitoredUser,
  createTestClient,
  OTHER_USER_PHONE,
  requestCode,
  signIn,
} from '../../../test/support/testClient.js';
import { START_TIME } from '../../../test/support/testServer.js';

const server = setUpTestServer();

const countRows = async tableName =>
  (await dumpDatabase(server.db))[tableName].length;

test('events beyond the 60 of History are purged', async () => {
  await seedUsers(server.db, {
    userCount: 1,
    eventCount: 100,
    getLastCheckInAt: () => START_TIME,
  });
  const client = createTestClient(server, getSeededUser(0).token);
  await server.advanceTime(DAY_MS);
  const history = await client.getBody('/events');
  await server.advanceTime(7 * DAY_MS);
  expect(await countRows('events')).toBe(60);
  expect(await client.getBody('/events')).toEqual(history);
});

test('events are kept for 30 days for idempotency, also beyond the 60 of History', async () => {
  const client = await createMonitoredUser(server);
  for (let index = 0; index < 62; index += 1) {
    server.clock.advanceBy(MINUTE_MS);
    await client.checkIn();
  }
  await server.advanceTime(29 * DAY_MS);
  expect(await countRows('events')).toBe(64);
  await server.advanceTime(7 * DAY_MS);
  expect(await countRows('events')).toBe(60);
});

test('finished SMS are purged after 90 days, and the notice still shows as sent', async () => {
  const client = await createMonitoredUser(server);
  await server.advanceTime(13 * HOUR_MS);
  await server.advanceTime(2 * DAY_MS);
  await server.advanceTime(87 * DAY_MS);
  expect(await countRows('sms_deliveries')).toBe(5);
  await server.advanceTime(7 * DAY_MS);
  expect(await countRows('sms_deliveries')).toBe(0);
  expect((await client.getBody('/contacts'))[0].noticeStatus).toBe('sent');
});

describe('after the purge of an alert that failed for one contact', () => {
  let client;

  const listReachability = async () =>
    (await client.getBody('/contacts')).map(({ reachable }) => reachable);

  beforeEach(async () => {
    client = await createMonitoredUser(server);
    server.smsSender.setFailure(CONTACT_PHONES[0], 'rejected');
    await server.advanceTime(13 * HOUR_MS);
    await advanceMinutes(server, 15);
    await server.advanceTime(2 * DAY_MS);
    await server.advanceTime(97 * DAY_MS);
    server.smsSender.reset();
  });

  test('that contact is still unreachable, and the row holds no personal data', async () => {
    expect(await listReachability()).toEqual([false, true]);
    expect((await dumpDatabase(server.db)).sms_deliveries).toMatchObject([
      { phone_e164: null, text: null, contact_name: null, message_id: null },
    ]);
    expect((await client.getBody('/events'))[0]).toMatchObject({
      type: 'alert',
      deliveries: [],
    });
  });

  test('a check-in queues no SMS for the row', async () => {
    expect((await client.checkIn()).body.outcome).toBe('counted');
    expect(await countRows('sms_deliveries')).toBe(1);
  });

  test('a sent notice makes the contact reachable, and the next purge deletes the row', async () => {
    await client.post(`/contacts/${client.contacts[0].id}/notice`);
    await server.runScheduler();
    await server.advanceTime(7 * DAY_MS);
    expect(await listReachability()).toEqual([true, true]);
    expect((await dumpDatabase(server.db)).sms_deliveries).toMatchObject([
      { kind: 'notice' },
    ]);
  });
});

test('a contact stays reachable when a sent notice is purged before an earlier failed alert', async () => {
  const client = await createMonitoredUser(server);
  server.smsSender.setFailure(CONTACT_PHONES[0], 'rejected');
  await server.advanceTime(13 * HOUR_MS);
  server.smsSender.reset();
  await client.post(`/contacts/${client.contacts[0].id}/notice`);
  await server.runScheduler();
  server.smsSender.setFailure(CONTACT_PHONES[0], 'rejected');
  await advanceMinutes(server, 15);
  for (const durationMs of [90 * DAY_MS - MINUTE_MS, 7 * DAY_MS, 7 * DAY_MS]) {
    await server.advanceTime(durationMs);
    expect((await client.getBody('/contacts'))[0].reachable).toBe(true);
  }
  expect((await dumpDatabase(server.db)).sms_deliveries).not.toContainEqual(
    expect.objectContaining({ contact_id: client.contacts[0].id }),
  );
});

test.each([
  ['sign_in_codes', 10 * MINUTE_MS],
  ['rate_limits', DAY_MS],
])('%s are purged when they expire', async (tableName, lifetimeMs) => {
  await requestCode(server);
  await server.advanceTime(lifetimeMs - 1);
  expect(await countRows(tableName)).toBeGreaterThan(0);
  await server.advanceTime(1);
  expect(await countRows(tableName)).toBe(0);
});

test('an account is erased after 7 days only if it never consented', async () => {
  await signIn(server, OTHER_USER_PHONE);
  const { user } = await createConsentedUser(server);
  await server.advanceTime(7 * DAY_MS - 1);
  expect(await countRows('users')).toBe(2);
  await server.advanceTime(1);
  expect((await dumpDatabase(server.db)).users).toMatchObject([
    { id: user.id },
  ]);
});

test('use does not postpone the erasure of an account that never consented', async () => {
  const client = await signIn(server);
  server.clock.advanceBy(6 * DAY_MS);
  await client.get('/cycle');
  await server.advanceTime(DAY_MS);
  expect(await countRows('users')).toBe(0);
});

test('a device unused for 400 days is signed out of an account in use', async () => {
  const unusedDevice = await createConsentedUser(server);
  const usedDevice = await signIn(server);
  server.clock.advanceBy(400 * DAY_MS);
  await usedDevice.get('/cycle');
  await server.runScheduler();
  expect((await unusedDevice.get('/cycle')).status).toBe(401);
  expect((await usedDevice.get('/cycle')).status).toBe(200);
});

test('an account unused for 400 days is erased a day later, unless used meanwhile', async () => {
  await createMonitoredUser(server, { phoneE164: OTHER_USER_PHONE });
  const client = await createMonitoredUser(server);
  await server.advanceTime(399 * DAY_MS);
  await server.advanceTime(DAY_MS);
  expect(await countRows('users')).toBe(2);
  await client.get('/cycle');
  await server.advanceTime(DAY_MS);
  expect((await dumpDatabase(server.db)).users).toMatchObject([
    { id: client.user.id },
  ]);
});

describe('a clock that is 10 years ahead for 12 hours', () => {
  const runWithClockAhead = async callback => {
    await server.advanceTime(3650 * DAY_MS);
    await server.advanceTime(12 * HOUR_MS);
    await callback?.();
    server.clock.setTime(START_TIME + 12 * HOUR_MS);
    await server.runScheduler();
  };

  test('erases no account and signs out no device', async () => {
    const client = await createMonitoredUser(server);
    await runWithClockAhead();
    await server.advanceTime(30 * DAY_MS);
    expect(await client.getBody('/contacts')).toHaveLength(2);
  });

  test('postpones no erasure', async () => {
    const client = await createMonitoredUser(server);
    await runWithClockAhead(async () => {
      await requestCode(server);
      await client.post('/account/deletion');
    });
    for (const tableName of ['users', 'sign_in_codes', 'rate_limits']) {
      expect(await countRows(tableName)).toBe(0);
    }
  });

  test('does not extend the 400 days of an unused account', async () => {
    await createConsentedUser(server);
    await runWithClockAhead();
    await advanceUptime(server, 399 * DAY_MS);
    await advanceUptime(server, DAY_MS);
    expect(await countRows('users')).toBe(1);
    await advanceUptime(server, DAY_MS);
    expect(await countRows('users')).toBe(0);
  });

  test('postpones no purge', async () => {
    await createConsentedUser(server);
    await runWithClockAhead();
    expect((await dumpDatabase(server.db)).users).toMatchObject([
      { next_purge_at: server.clock.now() + 7 * DAY_MS },
    ]);
  });
});
