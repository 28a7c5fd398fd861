import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { DEV_ENVIRONMENT } from '../../dev/environment.js';
import { blockNumber } from '../../server/src/application/contacts/contactRemovals.js';
import { runProcess } from '../../test/support/childProcess.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createConsentedUser,
  createMonitoredUser,
  OTHER_USER_PHONE,
  USER_PHONE,
} from '../../test/support/testClient.js';
import { formatElapsedTime } from '../../test/support/testServer.js';

const server = setUpTestServer();
const [BLOCKED_PHONE, SECOND_PHONE] = CONTACT_PHONES;

const runBlockCommand = (...args) =>
  runProcess(['npm', 'run', '--silent', 'block-number', '--', ...args], {
    ...DEV_ENVIRONMENT,
    DATABASE_URL: server.config.databaseUrl,
  });

describe('npm run block-number', () => {
  test('removes an unquoted number from every list', async () => {
    const clients = [
      await createMonitoredUser(server),
      await createMonitoredUser(server, { phoneE164: OTHER_USER_PHONE }),
    ];
    expect(await runBlockCommand('+1', '201', '555-0111')).toEqual({
      code: 0,
      output: expect.stringContaining('Contact lists that held it: 2.'),
    });
    for (const client of clients) {
      expect(await client.getBody('/contacts')).toMatchObject([
        { phoneE164: SECOND_PHONE },
      ]);
    }
  });

  test('fails for a number without a country code', async () => {
    expect(await runBlockCommand('2015550111')).toEqual({
      code: 1,
      output: expect.stringContaining('INVALID_COUNTRY'),
    });
  });
});

describe('a blocked number', () => {
  test('shows as removed until the user dismisses it', async () => {
    const client = await createMonitoredUser(server);
    const [{ id }] = client.contacts;
    await blockNumber(server.context, BLOCKED_PHONE);
    expect(await client.getBody('/contact-removals')).toEqual([
      { id, name: 'Contact 1', removedAt: formatElapsedTime(0) },
    ]);
    await client.delete(`/contact-removals/${id}`);
    expect(await client.getBody('/contact-removals')).toEqual([]);
  });

  test('cannot be added or given to another contact', async () => {
    const client = await createMonitoredUser(server);
    await blockNumber(server.context, BLOCKED_PHONE);
    const refusal = {
      status: 409,
      body: { code: 'contactBlocked', field: 'phoneE164' },
    };
    expect(await client.addContact('(201) 555-0111')).toMatchObject(refusal);
    expect(
      await client.patch(`/contacts/${client.contacts[1].id}`, {
        phoneE164: BLOCKED_PHONE,
      }),
    ).toMatchObject(refusal);
  });

  test('is in no list after being added at the same time', async () => {
    const client = await createConsentedUser(server);
    for (let index = 0; index < 10; index += 1) {
      const phoneE164 = `+1201555012${index}`;
      await Promise.all([
        client.addContact(phoneE164),
        client.get('/cycle').then(() => blockNumber(server.context, phoneE164)),
      ]);
    }
    expect(await client.getBody('/contacts')).toEqual([]);
  });

  test('gets no retry of an alert', async () => {
    await createMonitoredUser(server);
    server.smsSender.setFailure(BLOCKED_PHONE, 'rejected');
    await server.advanceTime(13 * HOUR_MS);
    await blockNumber(server.context, BLOCKED_PHONE);
    await server.advanceTime(5 * MINUTE_MS);
    expect(server.smsSender.listAttempts(BLOCKED_PHONE)).toHaveLength(1);
  });

  test('that was the only contact stops monitoring, with one SMS to the user', async () => {
    const client = await createMonitoredUser(server, {
      contactPhones: [BLOCKED_PHONE],
    });
    await blockNumber(server.context, BLOCKED_PHONE);
    await blockNumber(server.context, BLOCKED_PHONE);
    await server.advanceTime(13 * HOUR_MS);
    expect((await client.getBody('/cycle')).stopReason).toBe('noContacts');
    expect(server.smsSender.listAttempts()).toMatchObject([
      { to: USER_PHONE, text: expect.stringContaining('asked to be removed') },
    ]);
  });
});
