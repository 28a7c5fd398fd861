import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  countStatuses,
  createTestClient,
  getWrongCode,
  OTHER_USER_PHONE,
  requestCode,
  signIn,
  USER_PHONE,
  verifyCode,
} from '../../../test/support/testClient.js';

const server = setUpTestServer();

describe('wrong codes', () => {
  const sendWrongCodes = async attemptCount => {
    const code = await requestCode(server);
    const statuses = await countStatuses(attemptCount, () =>
      verifyCode(server, getWrongCode(code)),
    );
    return { code, statuses };
  };

  test('name the field and leave the correct code usable', async () => {
    const code = await requestCode(server);
    expect((await verifyCode(server, getWrongCode(code))).body).toMatchObject({
      code: 'codeIncorrect',
      field: 'code',
    });
    expect((await verifyCode(server, code)).status).toBe(200);
  });

  test('sent in parallel are checked 5 times', async () => {
    expect((await sendWrongCodes(40)).statuses).toEqual({ 400: 5, 429: 35 });
  });

  test('block the correct code too, with Retry-After', async () => {
    const { code } = await sendWrongCodes(5);
    server.clock.advanceBy(MINUTE_MS);
    const { status, headers } = await verifyCode(server, code);
    expect([status, headers.get('retry-after')]).toEqual([429, '3540']);
  });

  test('are counted across new codes', async () => {
    await sendWrongCodes(2);
    await sendWrongCodes(2);
    expect((await sendWrongCodes(2)).statuses).toEqual({ 400: 1, 429: 1 });
  });

  test('block a new code SMS for the same time', async () => {
    await sendWrongCodes(5);
    server.clock.advanceBy(MINUTE_MS);
    const { status, headers } = await createTestClient(server).post(
      '/auth/code',
      {
        phoneE164: USER_PHONE,
      },
    );
    expect([status, headers.get('retry-after')]).toEqual([429, '3540']);
    expect(server.smsSender.listAttempts()).toHaveLength(1);
  });

  test('block no other number', async () => {
    await sendWrongCodes(6);
    expect((await signIn(server, OTHER_USER_PHONE)).user.phoneE164).toBe(
      OTHER_USER_PHONE,
    );
  });

  test('stop blocking after an hour', async () => {
    await sendWrongCodes(6);
    server.clock.advanceBy(HOUR_MS);
    expect((await verifyCode(server, await requestCode(server))).status).toBe(
      200,
    );
  });

  test('spread over hours are checked 20 times a day', async () => {
    for (let hour = 0; hour < 4; hour += 1) {
      expect((await sendWrongCodes(5)).statuses).toEqual({ 400: 5 });
      server.clock.advanceBy(HOUR_MS);
    }
    expect((await sendWrongCodes(1)).statuses).toEqual({ 429: 1 });
  });

  test('sent in parallel for a number without a code are all rejected', async () => {
    expect(await countStatuses(60, () => verifyCode(server, '123456'))).toEqual(
      {
        400: 60,
      },
    );
  });
});
