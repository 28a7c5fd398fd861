import { HOUR_MS } from '@stillwell/domain';

import { DEV_ENVIRONMENT } from '../../../dev/environment.js';
import { blockNumber } from '../../../server/src/application/contacts/contactRemovals.js';
import { users } from '../../../server/src/db/schema.js';
import { runProcess } from '../../../test/support/childProcess.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createConsentedUser,
  createMonitoredUser,
  OTHER_USER_PHONE,
  USER_PHONE,
} from '../../../test/support/testClient.js';

const server = setUpTestServer();
const [BLOCKED_PHONE, SECOND_PHONE] = CONTACT_PHONES;

const runScript = (scriptName, ...args) =>
  runProcess(['npm', 'run', '--silent', scriptName, '--', ...args], {
    ...DEV_ENVIRONMENT,
    DATABASE_URL: server.config.databaseUrl,
  });

describe('npm run block-number', () => {
  test('removes an unquoted number from every list', async () => {
    const clients = [
      await createMonitoredUser(server),
      await createMonitoredUser(server, { phoneE164: OTHER_USER_PHONE }),
    ];
    expect(await runScript('block-number', '+1', '201', '555-0111')).toEqual({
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
    expect(await runScript('block-number', '2015550111')).toEqual({
      code: 1,
      output: expect.stringMatching(/INVALID_COUNTRY.*with country code/),
    });
  });
});

test('npm run unblock-number lets users add the number again', async () => {
  const client = await createConsentedUser(server);
  await blockNumber(server.context, BLOCKED_PHONE);
  await blockNumber(server.context, SECOND_PHONE);
  expect((await runScript('unblock-number', BLOCKED_PHONE)).code).toBe(0);
  expect((await client.addContact(BLOCKED_PHONE)).status).toBe(200);
  expect((await client.addContact(SECOND_PHONE)).status).toBe(409);
});

test('npm run delete-account erases one account and sends no SMS', async () => {
  const otherClient = await createConsentedUser(server, {
    phoneE164: OTHER_USER_PHONE,
  });
  await createMonitoredUser(server);
  expect((await runScript('delete-account', USER_PHONE)).code).toBe(0);
  await server.advanceTime(13 * HOUR_MS);
  expect(server.smsSender.listAttempts()).toEqual([]);
  expect(await server.db.select().from(users)).toMatchObject([
    { id: otherClient.user.id },
  ]);
});

test.each([
  [['unblock-number', USER_PHONE], 'not on the block list'],
  [['delete-account', USER_PHONE], 'No account has the number'],
  [['delete-account'], 'Usage: npm run delete-account'],
])('%j fails with "%s"', async (args, message) => {
  expect(await runScript(...args)).toEqual({
    code: 1,
    output: expect.stringContaining(message),
  });
});
