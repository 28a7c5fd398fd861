import { DAY_MS, formatIsoTime, HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { dumpDatabase } from '../../test/support/databaseDump.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  countStatuses,
  createMonitoredUser,
  createTestClient,
  OTHER_USER_PHONE,
  requestCode,
  signIn,
  USER_PHONE,
} from '../../test/support/testClient.js';
import { START_TIME } from '../../test/support/testServer.js';

const server = setUpTestServer();
const anonymousClient = createTestClient(server);

const verifyCode = (code, fields) =>
  anonymousClient.post('/auth/verify', {
    phoneE164: USER_PHONE,
    code,
    ...fields,
  });

const getWrongCode = code => (code === '000000' ? '000001' : '000000');

const createWidgetClient = async client =>
  createTestClient(
    server,
    (await client.post('/auth/widget-token')).body.token,
  );

describe('sign-in code', () => {
  test('is exchanged for a token and a new account', async () => {
    const { body } = await verifyCode(await requestCode(server), {
      timezone: 'Asia/Seoul',
    });
    expect(body.user).toEqual({
      id: expect.any(String),
      phoneE164: USER_PHONE,
      timezone: 'Asia/Seoul',
      createdAt: formatIsoTime(START_TIME),
      deletionRequestedAt: null,
    });
    expect(
      await createTestClient(server, body.token).getBody('/cycle'),
    ).toMatchObject({ state: null, stopReason: 'consentRequired' });
  });

  test('leads a returning user to the same account', async () => {
    const firstDevice = await createMonitoredUser(server);
    const secondDevice = await signIn(server);
    expect(secondDevice.user.id).toBe(firstDevice.user.id);
    expect((await secondDevice.getBody('/cycle')).state).toBe('Active');
  });

  test('is accepted when pasted with spaces', async () => {
    const code = await requestCode(server);
    expect(
      (await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).status,
    ).toBe(200);
  });

  test('goes to a number typed in national format', async () => {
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
    expect(await countStatuses(10, () => verifyCode(code))).toEqual({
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
    expect((await verifyCode(code)).body.code).toBe(errorCode);
  });

  test('replaces the previous code', async () => {
    await requestCode(server);
    const code = await requestCode(server);
    expect((await dumpDatabase(server.db)).sign_in_codes).toHaveLength(1);
    expect((await verifyCode(code)).status).toBe(200);
  });

  test('does not work for another number', async () => {
    const code = await requestCode(server, OTHER_USER_PHONE);
    expect((await verifyCode(code)).status).toBe(400);
  });

  test('is stored and logged neither in clear nor with its number', async () => {
    const code = await requestCode(server);
    const stored = JSON.stringify(await dumpDatabase(server.db));
    expect(stored).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(stored).not.toContain(USER_PHONE.slice(2));
    expect(server.logLines).toEqual([]);
  });

  test('gives 503 when the gateway refuses it', async () => {
    server.smsSender.setFailure(USER_PHONE, 'rejected');
    expect(
      await anonymousClient.post('/auth/code', { phoneE164: USER_PHONE }),
    ).toMatchObject({ status: 503, body: { code: 'smsUnavailable' } });
  });
});

describe('wrong codes', () => {
  const sendWrongCodes = async attemptCount => {
    const code = await requestCode(server);
    const statuses = await countStatuses(attemptCount, () =>
      verifyCode(getWrongCode(code)),
    );
    return { code, statuses };
  };

  test('name the field and leave the right code usable', async () => {
    const code = await requestCode(server);
    expect((await verifyCode(getWrongCode(code))).body).toMatchObject({
      code: 'codeIncorrect',
      field: 'code',
    });
    expect((await verifyCode(code)).status).toBe(200);
  });

  test('sent in parallel are checked 5 times', async () => {
    expect((await sendWrongCodes(40)).statuses).toEqual({ 400: 5, 429: 35 });
  });

  test('block the right code too, with Retry-After', async () => {
    const { code } = await sendWrongCodes(5);
    server.clock.advanceBy(MINUTE_MS);
    const { status, headers } = await verifyCode(code);
    expect([status, headers.get('retry-after')]).toEqual([429, '3540']);
  });

  test('are counted across new codes', async () => {
    await sendWrongCodes(2);
    await sendWrongCodes(2);
    expect((await sendWrongCodes(2)).statuses).toEqual({ 400: 1, 429: 1 });
  });

  test('stop blocking after an hour', async () => {
    await sendWrongCodes(6);
    server.clock.advanceBy(HOUR_MS);
    expect((await verifyCode(await requestCode(server))).status).toBe(200);
  });

  test('spread over hours are checked 20 times a day', async () => {
    for (let hour = 0; hour < 4; hour += 1) {
      expect((await sendWrongCodes(5)).statuses).toEqual({ 400: 5 });
      server.clock.advanceBy(HOUR_MS);
    }
    expect((await sendWrongCodes(1)).statuses).toEqual({ 429: 1 });
  });

  test('sent in parallel for a number without a code are all refused', async () => {
    expect(await countStatuses(60, () => verifyCode('123456'))).toEqual({
      400: 60,
    });
  });
});

describe('tokens', () => {
  test('are stored only as hashes', async () => {
    const client = await signIn(server);
    const widget = await createWidgetClient(client);
    const stored = JSON.stringify(await dumpDatabase(server.db));
    expect(stored).not.toContain(client.token);
    expect(stored).not.toContain(widget.token.slice(-20));
  });

  test('do not expire while in use', async () => {
    const client = await createMonitoredUser(server);
    for (let year = 0; year < 3; year += 1) {
      await server.advanceTime(365 * DAY_MS);
      expect((await client.get('/cycle')).status).toBe(200);
    }
  });

  test('of a widget read the cycle and check in', async () => {
    const client = await createMonitoredUser(server);
    const widget = await createWidgetClient(client);
    server.clock.advanceBy(12 * HOUR_MS);
    expect((await widget.getBody('/cycle')).state).toBe('Due');
    expect((await widget.checkIn({ source: 'widget' })).body.state).toBe(
      'Active',
    );
    expect((await client.getBody('/events'))[0].source).toBe('widget');
  });

  test('of a widget are replaced by the next one', async () => {
    const client = await signIn(server);
    const oldWidget = await createWidgetClient(client);
    await createWidgetClient(client);
    expect((await oldWidget.get('/cycle')).status).toBe(401);
  });
});

describe('sign-out', () => {
  test('revokes the sign-in and widget tokens of that device only', async () => {
    const client = await signIn(server);
    const clients = [
      client,
      await createWidgetClient(client),
      await signIn(server),
    ];
    await client.delete('/auth/token');
    const responses = await Promise.all(
      clients.map(({ get }) => get('/cycle')),
    );
    expect(responses.map(({ status }) => status)).toEqual([401, 401, 200]);
  });

  test('stops the pushes and leaves monitoring on', async () => {
    const client = await createMonitoredUser(server);
    await client.put('/push-token', { deviceToken: 'device-1' });
    await client.delete('/auth/token');
    await server.advanceTime(12 * HOUR_MS);
    await server.advanceTime(HOUR_MS);
    expect(server.pushGateway.drainQueue()).toEqual([]);
    expect(server.smsSender.listTexts(CONTACT_PHONES[0])).toHaveLength(1);
  });
});
