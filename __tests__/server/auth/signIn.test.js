import { buildDefaultMessage, MINUTE_MS } from '@stillwell/domain';

import { getUserFormatter } from '../../../server/src/lib/formatter.js';
import { dumpDatabase } from '../../../test/support/databaseDump.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  countStatuses,
  createMonitoredUser,
  createTestClient,
  getWrongCode,
  MESSAGE_BODY,
  OTHER_USER_PHONE,
  requestCode,
  signIn,
  USER_PHONE,
  verifyCode,
} from '../../../test/support/testClient.js';
import { formatElapsedTime } from '../../../test/support/testServer.js';

const server = setUpTestServer();
const anonymousClient = createTestClient(server);

describe('sign-in code', () => {
  test('is exchanged for a token and a new account', async () => {
    const { body } = await verifyCode(server, await requestCode(server), {
      timezone: 'Asia/Seoul',
    });
    expect(body.user).toEqual({
      id: expect.any(String),
      phoneE164: USER_PHONE,
      timezone: 'Asia/Seoul',
      createdAt: formatElapsedTime(0),
      deletionRequestedAt: null,
    });
    expect(
      await createTestClient(server, body.token).getBody('/cycle'),
    ).toMatchObject({ state: null, stopReason: 'consentRequired' });
  });

  test('signs a returning user in to the same account', async () => {
    const firstDevice = await createMonitoredUser(server);
    const secondDevice = await signIn(server);
    expect(secondDevice.user.id).toBe(firstDevice.user.id);
    expect((await secondDevice.getBody('/cycle')).state).toBe('Active');
  });

  test('is accepted when pasted with spaces', async () => {
    const code = await requestCode(server);
    expect(
      (await verifyCode(server, ` ${code.slice(0, 3)} ${code.slice(3)}\n`))
        .status,
    ).toBe(200);
  });

  test('is sent to a number typed in national format', async () => {
    await anonymousClient.post('/auth/code', {
      phoneE164: '(201) 555-0100',
      country: 'US',
    });
    expect(server.smsSender.listTexts(USER_PHONE)).toEqual([
      expect.stringMatching(/^\d{6} is your Stillwell sign-in code/),
    ]);
  });

  test('works with a time zone that the server does not know', async () => {
    const { user } = await signIn(server, USER_PHONE, 'Mars/Olympus_Mons');
    expect(user.timezone).toBe('UTC');
  });

  test('works once, also when sent in parallel', async () => {
    const code = await requestCode(server);
    expect(await countStatuses(10, () => verifyCode(server, code))).toEqual({
      200: 1,
      400: 9,
    });
  });

  test.each([
    [10 * MINUTE_MS - 1, undefined],
    [10 * MINUTE_MS, 'codeExpired'],
  ])('aged %i ms gives the error %s', async (ageMs, errorCode) => {
    const code = await requestCode(server);
    server.clock.advanceBy(ageMs);
    expect((await verifyCode(server, code)).body.code).toBe(errorCode);
  });

  test('does not work for another number', async () => {
    await requestCode(server);
    const code = await requestCode(server, OTHER_USER_PHONE);
    expect(await verifyCode(server, code)).toMatchObject({
      status: 400,
      body: { code: 'codeIncorrect' },
    });
  });

  test('is stored and logged neither in plaintext nor with its number', async () => {
    const code = await requestCode(server);
    const dumpJson = JSON.stringify(await dumpDatabase(server.db));
    expect(dumpJson).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(dumpJson).not.toContain(USER_PHONE.slice(2));
    expect(server.logLines).toEqual([]);
  });

  test('gives 503 when the gateway rejects it', async () => {
    server.smsSender.setFailure(USER_PHONE, 'rejected');
    expect(
      await anonymousClient.post('/auth/code', { phoneE164: USER_PHONE }),
    ).toMatchObject({ status: 503, body: { code: 'smsUnavailable' } });
  });
});

describe('of several codes', () => {
  const requestCodes = async codeCount => {
    const codes = [];
    while (codes.length < codeCount) {
      codes.push(await requestCode(server));
    }
    return codes;
  };

  const requestFailingCode = async outcome => {
    server.smsSender.setFailure(USER_PHONE, outcome);
    await anonymousClient.post('/auth/code', { phoneE164: USER_PHONE });
    return server.smsSender.listAttempts().at(-1).text;
  };

  test.each([
    [0, 400],
    [1, 200],
    [2, 200],
  ])('index %i of 3 gives %i', async (index, status) => {
    expect(
      (await verifyCode(server, (await requestCodes(3))[index])).status,
    ).toBe(status);
  });

  test.each([undefined, 'request-1'])(
    'using one with id %s invalidates the other',
    async id => {
      const [firstCode, secondCode] = await requestCodes(2);
      await verifyCode(server, secondCode, { id });
      expect((await verifyCode(server, firstCode, { id })).body.code).toBe(
        'codeExpired',
      );
    },
  );

  test('each expires at its own time', async () => {
    const firstCode = await requestCode(server);
    server.clock.advanceBy(9 * MINUTE_MS);
    const secondCode = await requestCode(server);
    await server.advanceTime(MINUTE_MS);
    expect((await verifyCode(server, firstCode)).status).toBe(400);
    expect((await verifyCode(server, secondCode)).status).toBe(200);
  });

  test('those that the gateway rejected are invalid and replace none', async () => {
    const [firstCode] = await requestCodes(2);
    const rejectedCode = await requestFailingCode('rejected');
    expect((await verifyCode(server, rejectedCode)).body.code).toBe(
      'codeIncorrect',
    );
    expect((await verifyCode(server, firstCode)).status).toBe(200);
  });

  test('one with an unknown send outcome is valid', async () => {
    const code = await requestFailingCode('unknown');
    expect((await verifyCode(server, code)).status).toBe(200);
  });
});

describe('a repeated POST /auth/verify', () => {
  const id = 'request-1';

  test('with the same id returns the same token and adds no device', async () => {
    const code = await requestCode(server);
    const [firstResponse, secondResponse] = await Promise.all([
      verifyCode(server, code, { id }),
      verifyCode(server, code, { id }),
    ]);
    expect(secondResponse.body).toEqual(firstResponse.body);
    expect(
      await createTestClient(server, secondResponse.body.token).getBody(
        '/devices',
      ),
    ).toHaveLength(1);
  });

  test.each([
    ['another id', 'request-2', 0],
    ['no id', undefined, 0],
    ['an expired code', id, 10 * MINUTE_MS],
  ])('with %s is rejected', async (_, retryId, delayMs) => {
    const code = await requestCode(server);
    await verifyCode(server, code, { id });
    server.clock.advanceBy(delayMs);
    expect((await verifyCode(server, code, { id: retryId })).body.code).toBe(
      'codeExpired',
    );
  });

  test('counts a guess of the code as a wrong code', async () => {
    const code = await requestCode(server);
    await verifyCode(server, code, { id });
    expect(
      await countStatuses(6, () =>
        verifyCode(server, getWrongCode(code), { id }),
      ),
    ).toEqual({ 400: 5, 429: 1 });
  });
});

describe('the locale of the device', () => {
  const DEVICE_LOCALE = {
    timezone: 'Asia/Seoul',
    locale: 'ko',
    hourCycle: 'h23',
  };
  const koreanFormatter = getUserFormatter({ locale: 'ko' });

  test('selects the language of the code SMS', async () => {
    const formatSpy = jest.spyOn(koreanFormatter, 'formatMessage');
    await anonymousClient.post('/auth/code', {
      phoneE164: USER_PHONE,
      locale: 'ko-KR',
    });
    const [text] = server.smsSender.listTexts(USER_PHONE);
    expect(formatSpy).toHaveLastReturnedWith(text);
    expect(text).toMatch(/\p{Script=Hangul}/u);
    expect((await verifyCode(server, text)).status).toBe(200);
  });

  test('is stored for a new account, with the default message in its language', async () => {
    const { body } = await verifyCode(
      server,
      await requestCode(server),
      DEVICE_LOCALE,
    );
    expect(
      await createTestClient(server, body.token).getBody('/settings'),
    ).toMatchObject({
      ...DEVICE_LOCALE,
      messageBody: buildDefaultMessage(USER_PHONE, koreanFormatter),
    });
  });

  test('is stored for a returning user, whose message stays', async () => {
    const client = await createMonitoredUser(server);
    await verifyCode(server, await requestCode(server), DEVICE_LOCALE);
    expect(await client.getBody('/settings')).toMatchObject({
      ...DEVICE_LOCALE,
      messageBody: MESSAGE_BODY,
    });
  });
});
