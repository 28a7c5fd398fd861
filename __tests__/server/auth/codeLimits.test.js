import { DAY_MS, HOUR_MS } from '@stillwell/domain';

import { DEV_ENVIRONMENT } from '../../../dev/environment.js';
import { readConfig } from '../../../server/src/config/index.js';
import { rateLimits } from '../../../server/src/db/schema.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  countStatuses,
  createConsentedUser,
  createTestClient,
  OTHER_USER_PHONE,
  signIn,
  USER_PHONE,
} from '../../../test/support/testClient.js';
import { START_TIME } from '../../../test/support/testServer.js';

const server = setUpTestServer();
const KOREAN_PHONE = '+821020000000';

const listRejectionLogs = () =>
  server.logLines
    .map(line => JSON.parse(line))
    .filter(({ msg }) => msg === 'Sign-in code request rejected');

const getPhoneNumber = index =>
  `+1202555${String(100 + index).padStart(4, '0')}`;

const sendCode = (phoneE164, forwardedFor, targetServer = server) =>
  createTestClient(
    targetServer,
    null,
    forwardedFor && { 'x-forwarded-for': forwardedFor },
  ).post('/auth/code', { phoneE164 });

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
      server.config.signUpCountries = ['US'];
      server.config[limitName] = 3;
      expect(
        await countStatuses(30, index => sendCode(getPhoneNumber(index))),
      ).toEqual({ 204: 3, 429: 27 });
    },
  );

  test('for unknown numbers do not consume the daily limit of existing users', async () => {
    await signIn(server);
    server.config.smsLimitPerDay = 1;
    expect((await sendCode(OTHER_USER_PHONE)).status).toBe(429);
    expect((await sendCode(USER_PHONE)).status).toBe(204);
  });

  test.each([USER_PHONE, KOREAN_PHONE])(
    'get the same response with and without an account, after %s exhausted the per-IP limit',
    async phoneE164 => {
      server.config.smsLimitPerIpPerHour = 3;
      await signIn(server);
      await countStatuses(3, () => sendCode(phoneE164));
      const { status, body } = await sendCode(OTHER_USER_PHONE);
      expect(status).toBe(429);
      expect(await sendCode(USER_PHONE)).toMatchObject({ status, body });
    },
  );

  test('that the gateway rejects consume no limit', async () => {
    Object.assign(server.config, {
      smsLimitPerIpPerHour: 5,
      smsLimitPerDay: 50,
    });
    server.smsSender.setFailure(USER_PHONE, 'rejected');
    for (let index = 0; index < 12; index += 1) {
      expect((await sendCode(USER_PHONE)).status).toBe(503);
    }
    server.smsSender.setFailure(USER_PHONE, null);
    expect(await countStatuses(6, () => sendCode(USER_PHONE))).toEqual({
      204: 5,
      429: 1,
    });
  });

  test.each([
    ['rejected', 10],
    ['unknown', 1],
  ])(
    'with the outcome %s are bounded per IP address',
    async (outcome, sendCount) => {
      server.config.smsLimitPerIpPerHour = 1;
      server.smsSender.setFailure(USER_PHONE, outcome);
      for (let index = 0; index < sendCount; index += 1) {
        expect((await sendCode(USER_PHONE)).status).toBe(503);
      }
      expect((await sendCode(USER_PHONE)).status).toBe(429);
    },
  );

  test('counted while the clock was a year ahead block nothing afterwards', async () => {
    server.clock.setTime(START_TIME + 365 * DAY_MS);
    await countStatuses(5, () => sendCode(USER_PHONE));
    server.clock.setTime(START_TIME);
    expect((await sendCode(USER_PHONE)).status).toBe(204);
  });

  test('rejected in parallel for one new number all give 429', async () => {
    server.config.smsLimitPerDay = 1;
    await sendCode(USER_PHONE);
    expect(await countStatuses(60, () => sendCode(OTHER_USER_PHONE))).toEqual({
      429: 60,
    });
  });
});

describe('destinations', () => {
  test('satellite numbers are rejected and logged, and consume no limit', async () => {
    expect(
      await countStatuses(30, index => sendCode(`+${881_612_340_000 + index}`)),
    ).toEqual({ 400: 30 });
    expect(server.smsSender.listAttempts()).toEqual([]);
    expect(await server.db.$count(rateLimits)).toBe(0);
    expect(listRejectionLogs()).toMatchObject(
      Array(30).fill({ reason: 'phoneNonGeographic' }),
    );
    expect(server.logLines.join()).not.toContain('88161234');
  });

  test('one country gets a tenth of the daily limit for new numbers', async () => {
    server.config.smsLimitPerDay = 30;
    expect(
      await countStatuses(4, index => sendCode(getPhoneNumber(index))),
    ).toEqual({ 204: 3, 429: 1 });
    expect((await sendCode(KOREAN_PHONE)).status).toBe(204);
    expect(listRejectionLogs()).toMatchObject([
      { reason: 'rateLimited', limitNames: ['signUpCode:US'] },
    ]);
  });

  test('SIGN_UP_COUNTRIES restricts new numbers, and neither users nor contacts', async () => {
    const client = await createConsentedUser(server);
    server.config.signUpCountries = ['KR'];
    expect(await sendCode(OTHER_USER_PHONE)).toMatchObject({
      status: 400,
      body: { code: 'phoneCountryUnsupported', field: 'phoneE164' },
    });
    expect((await sendCode(KOREAN_PHONE)).status).toBe(204);
    expect((await sendCode(USER_PHONE)).status).toBe(204);
    expect((await client.addContact('+447400123456')).status).toBe(200);
  });

  test.each([
    [{ signUpCountries: ['KR'] }, 400],
    [{ smsLimitPerDay: 10 }, 429],
  ])(
    'with %j, the %i that shows a number to have no account counts towards the per-IP limit',
    async (configChanges, status) => {
      await signIn(server);
      Object.assign(server.config, configChanges, { smsLimitPerIpPerHour: 3 });
      expect(
        await countStatuses(2, index => sendCode(getPhoneNumber(index))),
      ).toEqual({ [status]: 2 });
      const { body } = await sendCode(OTHER_USER_PHONE);
      expect(await sendCode(USER_PHONE)).toMatchObject({ status: 429, body });
    },
  );

  test('SIGN_UP_COUNTRIES is read in any letter case, and names an unknown code', () => {
    const readCountries = SIGN_UP_COUNTRIES =>
      readConfig({
        ...DEV_ENVIRONMENT,
        DATABASE_URL: server.config.databaseUrl,
        SIGN_UP_COUNTRIES,
      }).signUpCountries;
    expect(readCountries(' kr , US')).toEqual(['KR', 'US']);
    expect(() => readCountries('KR,UK')).toThrow(/SIGN_UP_COUNTRIES.*"UK"/);
  });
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
      ['2001:db8:0:1::1', '2001:db8:0:ff::1', 429],
      ['2001:db8:0:1::1', '2001:db8:0:100::1', 204],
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
