import { DAY_MS, HOUR_MS } from '@stillwell/domain';

import { rateLimits } from '../../server/src/db/schema.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  countStatuses,
  createConsentedUser,
  createMonitoredUser,
  createTestClient,
  OTHER_USER_PHONE,
  signIn,
  USER_PHONE,
} from '../../test/support/testClient.js';
import { formatElapsedTime } from '../../test/support/testServer.js';

const server = setUpTestServer();
const [PHONE, SECOND_PHONE] = CONTACT_PHONES;

const getPhoneNumber = index =>
  `+1202555${String(100 + index).padStart(4, '0')}`;

const sendCode = (phoneE164, forwardedFor, target = server) =>
  createTestClient(
    target,
    null,
    forwardedFor && { 'x-forwarded-for': forwardedFor },
  ).post('/auth/code', { phoneE164 });

const addAndDeleteContact = async (client, phoneE164) => {
  const { status, body } = await client.addContact(phoneE164);
  await client.delete(`/contacts/${body.id}`);
  return status;
};

describe('sign-in codes', () => {
  test('are limited to 5 an hour per number, also in parallel', async () => {
    expect(await countStatuses(30, () => sendCode(USER_PHONE))).toEqual({
      204: 5,
      429: 25,
    });
    expect(server.smsSender.listAttempts()).toHaveLength(5);
    expect((await sendCode(USER_PHONE)).headers.get('retry-after')).toBe(
      '3600',
    );
  });

  test('are limited to 10 a day per number', async () => {
    for (const expected of [{ 204: 5 }, { 204: 5 }, { 429: 5 }]) {
      expect(await countStatuses(5, () => sendCode(USER_PHONE))).toEqual(
        expected,
      );
      await server.advanceTime(HOUR_MS);
    }
    server.clock.advanceBy(DAY_MS);
    expect((await sendCode(USER_PHONE)).status).toBe(204);
  });

  test.each(['smsLimitPerIpPerHour', 'smsLimitPerDay'])(
    'to different numbers stop at %s',
    async limitName => {
      server.config[limitName] = 3;
      expect(
        await countStatuses(30, index => sendCode(getPhoneNumber(index))),
      ).toEqual({ 204: 3, 429: 27 });
    },
  );

  test.each(['smsLimitPerIpPerHour', 'smsLimitPerDay'])(
    'for unknown numbers leave the %s of existing users',
    async limitName => {
      await signIn(server);
      server.config[limitName] = 1;
      expect((await sendCode(OTHER_USER_PHONE)).status).toBe(429);
      expect((await sendCode(USER_PHONE)).status).toBe(204);
    },
  );

  test('refused in parallel for one new number all give 429', async () => {
    server.config.smsLimitPerDay = 1;
    await sendCode(USER_PHONE);
    expect(await countStatuses(60, () => sendCode(OTHER_USER_PHONE))).toEqual({
      429: 60,
    });
  });
});

describe('notices', () => {
  test('to one number stop at 3 a day, also from a recreated account', async () => {
    const client = await createConsentedUser(server);
    for (const status of [200, 200, 200, 429]) {
      expect(await addAndDeleteContact(client, PHONE)).toBe(status);
    }
    await client.post('/account/deletion');
    expect(
      await addAndDeleteContact(await createConsentedUser(server), PHONE),
    ).toBe(429);
  });

  test('sent again count towards the same limit', async () => {
    const client = await createMonitoredUser(server);
    expect(
      await countStatuses(5, () =>
        client.post(`/contacts/${client.contacts[0].id}/notice`),
      ),
    ).toEqual({ 200: 2, 429: 3 });
  });

  test('from one account stop at 20 a day', async () => {
    const client = await createConsentedUser(server);
    for (let index = 0; index < 20; index += 1) {
      expect(await addAndDeleteContact(client, getPhoneNumber(index))).toBe(
        200,
      );
    }
    expect(await addAndDeleteContact(client, PHONE)).toBe(429);
  });

  test('from many accounts to one number stop at 10 a day, while alerts do not', async () => {
    for (let index = 0; index < 11; index += 1) {
      const client = await createConsentedUser(server, {
        phoneE164: getPhoneNumber(index),
      });
      await client.addContact(PHONE);
      await client.checkIn();
    }
    await server.runScheduler();
    expect(server.smsSender.listTexts(PHONE)).toHaveLength(10);
    await server.advanceTime(13 * HOUR_MS);
    expect(server.smsSender.listTexts(PHONE)).toHaveLength(10 + 11);
  });

  test.each(['smsLimitPerIpPerHour', 'smsLimitPerDay'])(
    'over %s fail, and the contact is still saved',
    async limitName => {
      const client = await createConsentedUser(server);
      server.config[limitName] = 1;
      await client.addContact(PHONE);
      await client.addContact(SECOND_PHONE);
      await server.runScheduler();
      expect(await client.getBody('/contacts')).toMatchObject([
        { noticeStatus: 'sent' },
        { noticeStatus: 'failed' },
      ]);
    },
  );
});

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

test('the limit on check-ins that move no deadline spares an ordinary one', async () => {
  const client = await createMonitoredUser(server);
  const oldCheckIn = { at: formatElapsedTime(-HOUR_MS) };
  await client.checkIn(oldCheckIn);
  await server.db.update(rateLimits).set({ hitCount: 1000 });
  server.clock.advanceBy(12 * HOUR_MS);
  expect((await client.checkIn(oldCheckIn)).status).toBe(429);
  expect((await client.checkIn()).body.state).toBe('Active');
});

describe('X-Forwarded-For', () => {
  test('is ignored by default', async () => {
    server.config.smsLimitPerIpPerHour = 1;
    await sendCode(USER_PHONE, '192.0.2.1');
    expect((await sendCode(OTHER_USER_PHONE, '192.0.2.2')).status).toBe(429);
  });

  describe('from a trusted proxy', () => {
    const proxiedServer = setUpTestServer({
      TRUSTED_PROXIES: '127.0.0.0/8, ::1',
      SMS_LIMIT_PER_IP_PER_HOUR: '1',
    });

    test.each([
      ['192.0.2.1', '192.0.2.2', 204],
      ['192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
      ['192.0.2.1', '::ffff:192.0.2.1', 429],
      ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
      ['2001:db8:0:1::1', '2001:db8:0:2::1', 204],
      ['unknown', 'also-unknown', 429],
    ])('"%s" then "%s" gives %i', async (firstValue, secondValue, status) => {
      expect(
        (await sendCode(USER_PHONE, firstValue, proxiedServer)).status,
      ).toBe(204);
      expect(
        (await sendCode(OTHER_USER_PHONE, secondValue, proxiedServer)).status,
      ).toBe(status);
    });
  });
});
