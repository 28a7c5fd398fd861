import { createHmac } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { initializeBlockList } from '../../../server/src/application/contacts/blockList.js';
import { blockNumber } from '../../../server/src/application/contacts/contactRemovals.js';
import { runTransaction } from '../../../server/src/db/client.js';
import { blockedNumbers, hashKeys } from '../../../server/src/db/schema.js';
import { dumpDatabase } from '../../../test/support/databaseDump.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createConsentedUser,
  createMonitoredUser,
  USER_PHONE,
} from '../../../test/support/testClient.js';
import { formatElapsedTime } from '../../../test/support/testServer.js';
import { waitUntil } from '../../../test/support/waitUntil.js';

const server = setUpTestServer();
const [BLOCKED_PHONE, SECOND_PHONE] = CONTACT_PHONES;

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
    const rejection = {
      status: 409,
      body: { code: 'contactBlocked', field: 'phoneE164' },
    };
    expect(await client.addContact('(201) 555-0111')).toMatchObject(rejection);
    expect(
      await client.patch(`/contacts/${client.contacts[1].id}`, {
        phoneE164: BLOCKED_PHONE,
      }),
    ).toMatchObject(rejection);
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

describe('after a rotation of AUTH_SECRET', () => {
  const rotateSecret = () => {
    server.config.authSecret += '-rotated';
    return initializeBlockList(server.context);
  };

  test('a blocked number stays blocked, and the secret was never stored', async () => {
    const client = await createConsentedUser(server);
    await blockNumber(server.context, BLOCKED_PHONE);
    expect(JSON.stringify(await dumpDatabase(server.db))).not.toContain(
      server.config.authSecret,
    );
    await rotateSecret();
    expect((await client.addContact(BLOCKED_PHONE)).body.code).toBe(
      'contactBlocked',
    );
    expect((await client.addContact(SECOND_PHONE)).status).toBe(200);
  });

  test('a row of release 1.0 stays blocked, and the warning to rotate ends', async () => {
    const phoneHash = createHmac('sha256', server.config.authSecret)
      .update(`blockedNumber\n${BLOCKED_PHONE}`)
      .digest('base64url');
    await server.db.insert(blockedNumbers).values({ phoneHash, blockedAt: 0 });
    await initializeBlockList(server.context);
    await rotateSecret();
    expect(server.logLines).toEqual([
      expect.stringContaining('Rotate AUTH_SECRET'),
    ]);
    const client = await createConsentedUser(server);
    expect((await client.addContact(BLOCKED_PHONE)).body.code).toBe(
      'contactBlocked',
    );
  });
});

test('two instances that deadlock on storing the key both start', async () => {
  const countWaitingInserts = async () => {
    const [rows] = await server.db.$client.query(
      "SELECT 1 FROM information_schema.processlist WHERE db = database() AND info LIKE 'insert%'",
    );
    return rows.length;
  };
  let startUps;
  // The rollback of a row deadlocks the inserts that wait for its lock.
  await runTransaction(server.db, async tx => {
    await tx.insert(hashKeys).values({ purpose: 'blockedNumber', secret: '' });
    startUps = Promise.all(
      [server.context, server.context].map(initializeBlockList),
    );
    await waitUntil(async () => (await countWaitingInserts()) === 2);
    await tx.execute('ROLLBACK');
  });
  await startUps;
  expect(await server.db.$count(hashKeys)).toBe(1);
});
