import { DAY_MS, formatIsoTime, HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import phoneNumberCases from '../../test/fixtures/phoneNumbers.json';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  countStatuses,
  createConsentedUser,
  createMonitoredUser,
  signIn,
  USER_PHONE,
} from '../../test/support/testClient.js';
import { START_TIME } from '../../test/support/testServer.js';

const server = setUpTestServer();
const [FIRST_PHONE, SECOND_PHONE] = CONTACT_PHONES;
const NEW_PHONE = '+12015550150';

describe('adding a contact', () => {
  test('reads every number of the fixture as the form does', async () => {
    const client = await createConsentedUser(server);
    for (const { input, country, expected, errorCode } of phoneNumberCases) {
      const { body } = await client.post('/contacts', {
        name: 'Ana',
        phoneE164: input,
        country: country ?? undefined,
      });
      expect({
        input,
        phoneE164: body.phoneE164 ?? null,
        errorCode: body.code,
      }).toEqual({ input, phoneE164: expected, errorCode });
      await client.delete(`/contacts/${body.id}`);
      server.clock.advanceBy(DAY_MS);
    }
  });

  test("defaults to the country of the user's own number", async () => {
    const client = await createConsentedUser(server, {
      phoneE164: '+447400123456',
    });
    expect((await client.addContact('07400 654321')).body.phoneE164).toBe(
      '+447400654321',
    );
  });

  test.each([
    ['+442079460958', true],
    ['+447400123456', false],
  ])('marks %s with mayNotReceiveTexts %s', async (phoneE164, expected) => {
    const client = await createConsentedUser(server);
    expect((await client.addContact(phoneE164)).body.mayNotReceiveTexts).toBe(
      expected,
    );
  });

  test.each([
    ['(201) 555-0111', 'Ana', 'contactDuplicate', 'phoneE164'],
    [USER_PHONE, 'Ana', 'contactOwnNumber', 'phoneE164'],
    [NEW_PHONE, ' ', 'textTooShort', 'name'],
    [NEW_PHONE, 'x'.repeat(31), 'textTooLong', 'name'],
  ])('refuses %s named "%s" with %s', async (phoneE164, name, code, field) => {
    const client = await createMonitoredUser(server);
    expect((await client.addContact(phoneE164, name)).body).toMatchObject({
      code,
      field,
    });
  });

  test('keeps a name of 30 emoji', async () => {
    const client = await createConsentedUser(server);
    await client.addContact(FIRST_PHONE, '🏠'.repeat(30));
    expect(await client.getBody('/contacts')).toMatchObject([
      { name: '🏠'.repeat(30) },
    ]);
  });

  test('stops at 5, also in parallel', async () => {
    const client = await createConsentedUser(server);
    expect(
      await countStatuses(8, index => client.addContact(`+1201555012${index}`)),
    ).toEqual({ 200: 5, 409: 3 });
  });

  test('needs the sender name', async () => {
    const client = await signIn(server);
    await client.giveConsent();
    expect((await client.addContact(FIRST_PHONE)).body.code).toBe(
      'senderNameRequired',
    );
    expect(await client.getBody('/contacts')).toEqual([]);
  });
});

describe('notice', () => {
  test('names the sender and says how to be removed', async () => {
    const client = await createConsentedUser(server);
    expect((await client.addContact(FIRST_PHONE)).body).toMatchObject({
      noticeStatus: 'queued',
      noticeSentAt: null,
    });
    await server.runScheduler();
    expect(server.smsSender.listTexts(FIRST_PHONE)).toEqual([
      expect.stringMatching(
        /^Mina \(\+12015550100\) added you.*Replies are not read.*ask Mina or contact support@example\.com$/,
      ),
    ]);
    expect(await client.getBody('/contacts')).toMatchObject([
      { noticeStatus: 'sent', noticeSentAt: formatIsoTime(START_TIME) },
    ]);
  });

  test('that failed can be sent again', async () => {
    const client = await createConsentedUser(server);
    server.smsSender.setFailure(FIRST_PHONE, 'rejected');
    const { body: contact } = await client.addContact(FIRST_PHONE);
    for (let attempt = 0; attempt < 4; attempt += 1) {
      await server.advanceTime(5 * MINUTE_MS);
    }
    expect(await client.getBody('/contacts')).toMatchObject([
      { noticeStatus: 'failed', noticeSentAt: null },
    ]);

    server.smsSender.setFailure(FIRST_PHONE, null);
    await client.post(`/contacts/${contact.id}/notice`);
    await server.runScheduler();
    expect(await client.getBody('/contacts')).toMatchObject([
      { noticeStatus: 'sent' },
    ]);
  });

  test('is cancelled when the contact is deleted first', async () => {
    const client = await createConsentedUser(server);
    const { body } = await client.addContact(FIRST_PHONE);
    await client.delete(`/contacts/${body.id}`);
    await server.runScheduler();
    expect(server.smsSender.listAttempts(FIRST_PHONE)).toEqual([]);
  });
});

describe('changing a contact', () => {
  const changeFirstContact = (client, changes) =>
    client.patch(`/contacts/${client.contacts[0].id}`, changes);

  test('sends no notice for a new name', async () => {
    const client = await createMonitoredUser(server);
    const { body } = await changeFirstContact(client, {
      name: 'Ana',
      phoneE164: '201-555-0111',
    });
    await server.runScheduler();
    expect(body).toMatchObject({ name: 'Ana', noticeStatus: 'sent' });
    expect(server.smsSender.listAttempts()).toEqual([]);
  });

  test('sends the notice and later alerts to a new number only', async () => {
    const client = await createMonitoredUser(server);
    await changeFirstContact(client, { phoneE164: NEW_PHONE });
    await server.runScheduler();
    await server.advanceTime(13 * HOUR_MS);
    expect(server.smsSender.listTexts(NEW_PHONE)).toEqual([
      expect.stringContaining('added you'),
      expect.stringContaining('Last check-in'),
    ]);
    expect(server.smsSender.listAttempts(FIRST_PHONE)).toEqual([]);
  });

  test("refuses another contact's number", async () => {
    const client = await createMonitoredUser(server);
    expect(
      (await changeFirstContact(client, { phoneE164: SECOND_PHONE })).body.code,
    ).toBe('contactDuplicate');
  });
});

describe('deleting', () => {
  const createUserWithoutContacts = async () => {
    const client = await createMonitoredUser(server, {
      contactPhones: [FIRST_PHONE],
    });
    await client.delete(`/contacts/${client.contacts[0].id}`);
    await server.advanceTime(2 * DAY_MS);
    return client;
  };

  test('one of two contacts keeps monitoring', async () => {
    const client = await createMonitoredUser(server);
    await client.delete(`/contacts/${client.contacts[0].id}`);
    await server.advanceTime(13 * HOUR_MS);
    expect(server.smsSender.listAttempts()).toMatchObject([
      { to: SECOND_PHONE },
    ]);
  });

  test('the last contact stops monitoring', async () => {
    const client = await createUserWithoutContacts();
    expect((await client.checkIn()).body.code).toBe('noContacts');
    expect(await client.getBody('/cycle')).toMatchObject({
      state: null,
      stopReason: 'noContacts',
    });
  });

  test('the last contact and adding one restarts monitoring with a check-in', async () => {
    const client = await createUserWithoutContacts();
    await client.addContact(NEW_PHONE);
    expect(await client.getBody('/cycle')).toMatchObject({
      state: 'Active',
      lastCheckInAt: formatIsoTime(server.clock.now()),
    });
  });
});
