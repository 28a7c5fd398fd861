import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { blockNumber } from '../../../server/src/application/contacts/contactRemovals.js';
import { withConstraint } from '../../../test/support/constraints.js';
import { dumpDatabase } from '../../../test/support/databaseDump.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  createConsentedUser,
  createMonitoredUser,
  OTHER_USER_PHONE,
  requestCode,
  signIn,
  USER_PHONE,
} from '../../../test/support/testClient.js';

const server = setUpTestServer();
const CONTACT_PHONES = [
  '+12015550111',
  '+12015550112',
  '+12015550113',
  '+12015550114',
];
const SENDER_NAME = 'Mina Park';
const MESSAGE_BODY = 'The spare key is under the mat.';
const PUSH_TOKEN = 'private-push-token';
const CONTACT_DATA = [
  ...CONTACT_PHONES.map(phoneE164 => phoneE164.slice(2)),
  ...CONTACT_PHONES.map((_, index) => `Contact ${index + 1}`),
  SENDER_NAME,
  MESSAGE_BODY,
];
const ACCOUNT_DATA = [...CONTACT_DATA, USER_PHONE.slice(2), PUSH_TOKEN];

const findInLogs = values =>
  values.filter(value => server.logLines.join('').includes(value));

/** Lists the `values` that occur in any column of any table, or in the logs. */
const findStoredValues = async values => {
  const text = JSON.stringify([await dumpDatabase(server.db), server.logLines]);
  return values.filter(value => text.includes(value));
};

/** Leaves rows in every table, with sent, failing, unscheduled and unsent SMS. */
const createUserWithActivity = async () => {
  const client = await createMonitoredUser(server, {
    contactPhones: CONTACT_PHONES,
    senderName: SENDER_NAME,
    messageBody: MESSAGE_BODY,
  });
  await client.put('/push-token', { deviceToken: PUSH_TOKEN });
  server.pushGateway.rejectToken(PUSH_TOKEN);
  server.smsSender.setFailure(CONTACT_PHONES[0], 'rejected');
  await server.advanceTime(12 * HOUR_MS);
  await server.advanceTime(HOUR_MS);
  const [{ receiptUrl, to }] = server.smsSender.listAttempts(CONTACT_PHONES[1]);
  await fetch(`${receiptUrl}?status=delivered&to=${to}`);
  await client.checkIn();
  await client.delete(`/contacts/${client.contacts[2].id}`);
  await blockNumber(server.context, CONTACT_PHONES[3]);
  await client.post('/sms/test');
  await client.put('/push-token', { deviceToken: PUSH_TOKEN });
  return client;
};

test('only the numbers of deleted and blocked contacts are erased from an account in use', async () => {
  await createUserWithActivity();
  const storedValues = await findStoredValues(ACCOUNT_DATA);
  expect(ACCOUNT_DATA.filter(value => !storedValues.includes(value))).toEqual([
    '2015550113',
    '2015550114',
  ]);
});

test('withdrawal leaves no contact, sender name or message in any column or log', async () => {
  await (await createUserWithActivity()).post('/consent/withdraw');
  expect(await findStoredValues(CONTACT_DATA)).toEqual([]);
});

test('a send in flight at the withdrawal does not write its row back', async () => {
  const client = await createUserWithActivity();
  jest.spyOn(server.smsSender, 'send').mockImplementation(async () => {
    await client.post('/consent/withdraw');
    return { outcome: 'rejected' };
  });
  await server.runScheduler();
  expect(await findStoredValues(CONTACT_DATA)).toEqual([]);
});

test('a change of number leaves the old one in no column or log, in any format', async () => {
  const oldNumberFormats = ['2015550100', '555 0100', '555-0100'];
  const client = await createUserWithActivity();
  await client.patch('/settings', {
    messageBody: 'Call (201) 555-0100 or +1 201 555 0100.',
  });
  await server.advanceTime(13 * HOUR_MS);
  await client.post('/sms/test');
  expect(await findStoredValues(oldNumberFormats)).toEqual(oldNumberFormats);
  await client.put('/account/phone', {
    phoneE164: OTHER_USER_PHONE,
    code: await requestCode(server, OTHER_USER_PHONE),
  });
  expect(await findStoredValues(oldNumberFormats)).toEqual([]);
});

test('a sign-in to a dormant account leaves nothing of it', async () => {
  const { user } = await createUserWithActivity();
  await server.advanceTime(46 * DAY_MS);
  await signIn(server);
  expect(await findStoredValues([...CONTACT_DATA, PUSH_TOKEN])).toEqual([]);
  await server.runScheduler();
  expect(JSON.stringify(await dumpDatabase(server.db))).not.toContain(user.id);
});

test('responses of private, public and unknown routes forbid caching', async () => {
  const client = await createMonitoredUser(server);
  for (const path of ['/contacts', '/settings', '/operator', '/unknown']) {
    const { headers } = await client.get(path);
    expect(headers.get('cache-control')).toBe('no-store');
  }
});

describe('deletion', () => {
  test("also erases the user's number from every column at once", async () => {
    await (await createUserWithActivity()).post('/account/deletion');
    expect(await findStoredValues(ACCOUNT_DATA)).toEqual([]);
  });

  test('leaves no row of the account after the next scheduler pass', async () => {
    await (await createUserWithActivity()).post('/account/deletion');
    await server.runScheduler();
    const dump = await dumpDatabase(server.db);
    expect(
      Object.keys(dump)
        .filter(name => dump[name].length > 0)
        .sort(),
    ).toEqual([
      'blocked_numbers',
      'hash_keys',
      'heartbeats',
      'rate_limits',
      'schema_migrations',
    ]);
  });

  test('signs out every device and stops monitoring', async () => {
    const client = await createMonitoredUser(server);
    await (await signIn(server)).post('/account/deletion');
    expect((await client.get('/consent')).status).toBe(401);
    server.smsSender.reset();
    await server.advanceTime(13 * HOUR_MS);
    expect(server.smsSender.listAttempts()).toEqual([]);
  });

  test('lets the number start an empty account that is not erased', async () => {
    const oldClient = await createMonitoredUser(server);
    await oldClient.post('/account/deletion');
    const client = await signIn(server);
    await server.advanceTime(MINUTE_MS);
    expect(client.user.id).not.toBe(oldClient.user.id);
    expect(await client.getBody('/events')).toEqual([]);
    expect((await client.getBody('/consent')).consent).toBeNull();
  });
});

describe('logs', () => {
  test('of failed sends and pushes hold no personal data or token', async () => {
    const { token } = await createUserWithActivity();
    expect(findInLogs(['SMS attempt failed', 'Push failed'])).toHaveLength(2);
    expect(findInLogs([...ACCOUNT_DATA, token])).toEqual([]);
  });

  test('of a failed query hold none of its parameters', async () => {
    const client = await createConsentedUser(server);
    const response = await withConstraint(
      server.db,
      'contacts',
      "name <> 'Contact 1'",
      () => client.addContact(CONTACT_PHONES[0], 'Contact 1'),
    );
    expect(response.body).toEqual({
      code: 'internalError',
      message: 'Internal server error',
    });
    expect(findInLogs(['Database error', ...ACCOUNT_DATA])).toEqual([
      'Database error',
    ]);
  });
});
