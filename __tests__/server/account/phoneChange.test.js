import { buildDefaultMessage, DAY_MS, HOUR_MS } from '@stillwell/domain';

import { getZoneFormatter } from '../../../test/support/formatters.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  countStatuses,
  createConsentedUser,
  createMonitoredUser,
  getWrongCode,
  OTHER_USER_PHONE as NEW_PHONE,
  requestCode,
  signIn,
  USER_PHONE as OLD_PHONE,
} from '../../../test/support/testClient.js';

const server = setUpTestServer();

const putPhone = (client, code, phoneE164 = NEW_PHONE) =>
  client.put('/account/phone', { phoneE164, code });

const changeNumber = async client =>
  putPhone(client, await requestCode(server, NEW_PHONE));

const getStoredNumber = async client =>
  (await client.getBody('/account')).phoneE164;

describe('a change of number', () => {
  test('keeps the cycle, the contacts and History', async () => {
    const client = await createMonitoredUser(server);
    const readResources = () =>
      Promise.all(
        ['/cycle', '/contacts', '/events', '/settings'].map(client.getBody),
      );
    const resources = await readResources();
    expect((await changeNumber(client)).body).toEqual({
      ...client.user,
      phoneE164: NEW_PHONE,
    });
    expect(await readResources()).toEqual(resources);
  });

  test('moves the sign-in to the new number and frees the old one', async () => {
    const client = await createMonitoredUser(server);
    await changeNumber(client);
    expect((await signIn(server, NEW_PHONE)).user.id).toBe(client.user.id);
    expect((await signIn(server, OLD_PHONE)).user.id).not.toBe(client.user.id);
  });

  test('puts the new number in the next alert', async () => {
    const buildMessage = phoneE164 =>
      buildDefaultMessage(phoneE164, getZoneFormatter('UTC'));
    await changeNumber(
      await createMonitoredUser(server, {
        messageBody: buildMessage(OLD_PHONE),
      }),
    );
    await server.advanceTime(13 * HOUR_MS);
    expect(server.smsSender.listTexts(CONTACT_PHONES[0])).toEqual([
      expect.stringContaining(buildMessage(NEW_PHONE)),
    ]);
  });

  test('sends no queued SMS to the old number or with it', async () => {
    const client = await createConsentedUser(server);
    await client.addContact(CONTACT_PHONES[0]);
    await client.post('/sms/test');
    await changeNumber(client);
    server.smsSender.reset();
    await server.runScheduler();
    expect(server.smsSender.listAttempts(OLD_PHONE)).toEqual([]);
    expect(server.smsSender.listTexts(NEW_PHONE)).toHaveLength(1);
    expect(server.smsSender.listTexts(CONTACT_PHONES[0])).toEqual([
      expect.stringMatching(/555 ?0199/),
    ]);
  });

  test('succeeds again on a retry, in parallel or a day later', async () => {
    const client = await createMonitoredUser(server);
    const code = await requestCode(server, NEW_PHONE);
    expect(await countStatuses(3, () => putPhone(client, code))).toEqual({
      200: 3,
    });
    await server.advanceTime(DAY_MS);
    expect((await putPhone(client, code)).body.phoneE164).toBe(NEW_PHONE);
  });

  test.each([
    ['has not consented', () => signIn(server, NEW_PHONE), 0],
    [
      'has no contact and no check-in',
      () => createConsentedUser(server, { phoneE164: NEW_PHONE }),
      0,
    ],
    [
      'is dormant',
      () => createMonitoredUser(server, { phoneE164: NEW_PHONE }),
      46 * DAY_MS,
    ],
  ])(
    "erases the new number's account if that %s",
    async (_, createAccount, unusedMs) => {
      const otherClient = await createAccount();
      await server.advanceTime(unusedMs);
      const client = await createMonitoredUser(server);
      await changeNumber(client);
      await server.runScheduler();
      expect(await getStoredNumber(client)).toBe(NEW_PHONE);
      expect((await otherClient.get('/account')).status).toBe(401);
    },
  );
});

describe('a change of number is rejected', () => {
  test('with a wrong code, under the limit on wrong codes', async () => {
    const client = await createMonitoredUser(server);
    await createMonitoredUser(server, { phoneE164: NEW_PHONE });
    const wrongCode = getWrongCode(await requestCode(server, NEW_PHONE));
    expect(await countStatuses(6, () => putPhone(client, wrongCode))).toEqual({
      400: 5,
      429: 1,
    });
    expect(await getStoredNumber(client)).toBe(OLD_PHONE);
  });

  test('with a code that went to the old number', async () => {
    const client = await createMonitoredUser(server);
    expect(
      (await putPhone(client, await requestCode(server, OLD_PHONE))).body.code,
    ).toBe('codeExpired');
  });

  test('for the number of an account in use, which is unchanged', async () => {
    const otherClient = await createMonitoredUser(server, {
      phoneE164: NEW_PHONE,
    });
    const client = await createMonitoredUser(server);
    expect(await changeNumber(client)).toMatchObject({
      status: 409,
      body: { code: 'phoneInUse', field: 'phoneE164' },
    });
    expect(await getStoredNumber(client)).toBe(OLD_PHONE);
    expect(await otherClient.getBody('/contacts')).toHaveLength(2);
  });

  test("for a contact's number, and the code works once that contact is deleted", async () => {
    const client = await createMonitoredUser(server);
    const [{ id, phoneE164 }] = client.contacts;
    const code = await requestCode(server, phoneE164);
    expect(await putPhone(client, code, phoneE164)).toMatchObject({
      status: 409,
      body: { code: 'phoneIsContact', field: 'phoneE164' },
    });
    await client.delete(`/contacts/${id}`);
    expect((await putPhone(client, code, phoneE164)).status).toBe(200);
  });

  test('when the message would exceed its length with the new number', async () => {
    const client = await createMonitoredUser(server, {
      messageBody: `Call ${OLD_PHONE} `.padEnd(200, 'x'),
    });
    const phoneE164 = '+4915123456789';
    const { body } = await putPhone(
      client,
      await requestCode(server, phoneE164),
      phoneE164,
    );
    expect(body).toMatchObject({ code: 'textTooLong', field: 'messageBody' });
    expect(await getStoredNumber(client)).toBe(OLD_PHONE);
  });
});
