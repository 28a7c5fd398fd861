import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { getSeededUser, seedUsers } from '../../bench/seedUsers.js';
import { dumpDatabase } from '../../test/support/databaseDump.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import {
  createConsentedUser,
  createMonitoredUser,
  createTestClient,
  OTHER_USER_PHONE,
  requestCode,
  signIn,
} from '../../test/support/testClient.js';
import { START_TIME } from '../../test/support/testServer.js';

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

test('events are kept for 30 days for idempotency, however many', async () => {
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
  await server.advanceTime(89 * DAY_MS);
  expect(await countRows('sms_deliveries')).toBe(4);
  await server.advanceTime(7 * DAY_MS);
  expect(await countRows('sms_deliveries')).toBe(0);
  expect((await client.getBody('/contacts'))[0].noticeStatus).toBe('sent');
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

test('a device unused for 400 days is signed out', async () => {
  const client = await createConsentedUser(server);
  await server.advanceTime(400 * DAY_MS);
  expect((await client.get('/cycle')).status).toBe(401);
});
