import { DAY_MS, formatIsoTime, HOUR_MS } from '@stillwell/domain';

import { blockNumber } from '../../../server/src/application/contacts/contactRemovals.js';
import phoneNumberCases from '../../../test/fixtures/phoneNumbers.json';
import { advanceMinutes } from '../../../test/support/alertScenario.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  countStatuses,
  createConsentedUser,
  createMonitoredUser,
  OTHER_USER_PHONE,
  signIn,
  USER_PHONE,
} from '../../../test/support/testClient.js';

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
  ])('rejects %s named "%s" with %s', async (phoneE164, name, code, field) => {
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

describe('adding a contact with an id', () => {
  const INPUT = { id: 'form-1', name: 'Ana', phoneE164: FIRST_PHONE };

  test('is idempotent, also in parallel', async () => {
    const client = await createConsentedUser(server);
    expect(
      await countStatuses(3, () => client.post('/contacts', INPUT)),
    ).toEqual({ 200: 3 });
    await server.runScheduler();
    expect(await client.getBody('/contacts')).toMatchObject([INPUT]);
    expect(server.smsSender.listTexts(FIRST_PHONE)).toHaveLength(1);
  });

  test('saves the edits in a retry', async () => {
    const client = await createConsentedUser(server);
    const editedInput = { ...INPUT, name: 'Anna', phoneE164: NEW_PHONE };
    await client.post('/contacts', INPUT);
    await client.post('/contacts', editedInput);
    expect(await client.getBody('/contacts')).toMatchObject([editedInput]);
  });

  test.each(['form-2', undefined])(
    'rejects the same name and number under id %s',
    async id => {
      const client = await createConsentedUser(server);
      await client.post('/contacts', INPUT);
      expect((await client.post('/contacts', { ...INPUT, id })).body.code).toBe(
        'contactDuplicate',
      );
    },
  );

  test("rejects the id of another user's contact", async () => {
    const owner = await createMonitoredUser(server);
    const client = await createConsentedUser(server, {
      phoneE164: OTHER_USER_PHONE,
    });
    expect(
      await client.post('/contacts', { ...INPUT, id: owner.contacts[0].id }),
    ).toMatchObject({
      status: 400,
      body: { field: 'id' },
    });
    expect((await owner.getBody('/contacts'))[0].name).toBe('Contact 1');
  });

  test('lets the operator remove a contact that reuses a removed id', async () => {
    const client = await createConsentedUser(server);
    for (const phoneE164 of CONTACT_PHONES) {
      await client.post('/contacts', { ...INPUT, phoneE164 });
      expect(await blockNumber(server.context, phoneE164)).toBe(1);
    }
    expect(await client.getBody('/contacts')).toEqual([]);
  });
});

test('numberConfirmed persists until the number changes', async () => {
  const client = await createConsentedUser(server);
  const { body } = await client.post('/contacts', {
    name: 'Ana',
    phoneE164: '+442079460958',
    numberConfirmed: true,
  });
  for (const [changes, expected] of [
    [{ name: 'Anna' }, true],
    [{ phoneE164: '+442079460959' }, false],
    [{ numberConfirmed: true }, true],
  ]) {
    expect(
      (await client.patch(`/contacts/${body.id}`, changes)).body
        .numberConfirmed,
    ).toBe(expected);
  }
});

test('a contact is unreachable from a failed SMS until one is sent', async () => {
  const client = await createMonitoredUser(server);
  const listReachability = async () =>
    (await client.getBody('/contacts')).map(({ reachable }) => reachable);
  CONTACT_PHONES.forEach(phoneE164 =>
    server.smsSender.setFailure(phoneE164, 'rejected'),
  );
  await server.advanceTime(13 * HOUR_MS);
  expect(await listReachability()).toEqual([true, true]);

  await advanceMinutes(server, 15);
  server.smsSender.setFailure(FIRST_PHONE, null);
  await client.post(`/contacts/${client.contacts[0].id}/notice`);
  expect(await listReachability()).toEqual([false, false]);

  await server.runScheduler();
  expect(await listReachability()).toEqual([true, false]);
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

  test("rejects another contact's number", async () => {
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
