import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { events, rateLimits } from '../../../server/src/db/schema.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  countStatuses,
  createConsentedUser,
  createMonitoredUser,
} from '../../../test/support/testClient.js';
import { formatElapsedTime } from '../../../test/support/testServer.js';

const server = setUpTestServer();
const [CONTACT_PHONE] = CONTACT_PHONES;

describe('test SMS', () => {
  test('stop at 5 a day per account', async () => {
    const client = await createConsentedUser(server);
    expect(await countStatuses(8, () => client.post('/sms/test'))).toEqual({
      200: 5,
      429: 3,
    });
  });

  test.each(['smsLimitPerIpPerHour', 'smsLimitPerDay'])(
    'stop at %s',
    async limitName => {
      const client = await createConsentedUser(server);
      server.config[limitName] = 1;
      expect(await countStatuses(2, () => client.post('/sms/test'))).toEqual({
        200: 1,
        429: 1,
      });
    },
  );
});

test('the limit on check-ins that move no deadline does not apply to an ordinary one', async () => {
  const client = await createMonitoredUser(server);
  const oldCheckIn = { at: formatElapsedTime(-HOUR_MS) };
  await client.checkIn(oldCheckIn);
  await server.db.update(rateLimits).set({ hitCount: 1000 });
  server.clock.advanceBy(12 * HOUR_MS);
  expect((await client.checkIn(oldCheckIn)).status).toBe(429);
  expect((await client.checkIn()).body.state).toBe('Active');
});

describe('History rows are bounded for', () => {
  const countEvents = () => server.db.$count(events);

  test('pauses, while resuming and checking in still work', async () => {
    const client = await createMonitoredUser(server);
    expect(
      await countStatuses(60, () => client.post('/pause', { durationDays: 1 })),
    ).toEqual({ 200: 50, 429: 10 });
    expect(await countEvents()).toBe(1 + 50);
    expect((await client.delete('/pause')).body.state).toBe('Active');
    expect((await client.checkIn()).status).toBe(200);
  });

  test('restarts of monitoring by adding the only contact again', async () => {
    const client = await createMonitoredUser(server, {
      contactPhones: [CONTACT_PHONE],
    });
    let response = { body: client.contacts[0] };
    for (let index = 0; index < 100; index += 1) {
      await client.delete(`/contacts/${response.body.id}`);
      server.clock.advanceBy(MINUTE_MS);
      response = await client.addContact(CONTACT_PHONE);
    }
    expect(response.status).toBe(429);
    expect(await countEvents()).toBe(100);
  });
});
