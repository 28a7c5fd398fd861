// Runs the current server on a database that release 1.0 wrote. requests.jsonl
// has the requests of that release's app and widgets, with its server's responses
// on the same rows. Each keeps 2 reminders, and has "<string>" for a generated
// id or a text whose wording may change.
import { readFileSync } from 'node:fs';

import { DAY_MS, MINUTE_MS } from '@stillwell/domain';

import { initializeBlockList } from '../../../server/src/application/contacts/blockList.js';
import { closeDatabase, openDatabase } from '../../../server/src/db/client.js';
import { applyMigrations } from '../../../server/src/db/migrator.js';
import { advanceUptime } from '../../../test/support/advanceUptime.js';
import {
  advanceMinutes,
  NOTICE,
  RECOVERY,
} from '../../../test/support/alertScenario.js';
import { dumpDatabase } from '../../../test/support/databaseDump.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import { createTestClient, signIn } from '../../../test/support/testClient.js';
import { formatElapsedTime } from '../../../test/support/testServer.js';

const readProjectFile = path =>
  readFileSync(new URL(`../../../${path}`, import.meta.url), 'utf8');
const readFixture = name => readProjectFile(`test/fixtures/releaseV1/${name}`);

const { receiptPath, tokens, phoneNumbers } = JSON.parse(
  readFixture('clients.json'),
);
const ANY_ALERT = expect.stringContaining(
  '[Mina] Please knock on my door. (Last check-in:',
);

const server = setUpTestServer({ OUTAGE_HOLD_MIN: 30 });
let dumpBeforeMigration;

const getClient = name => createTestClient(server, tokens[name]);
const listTexts = name => server.smsSender.listTexts(phoneNumbers[name]);

const getTextsByRecipient = () =>
  Object.fromEntries(
    Object.keys(phoneNumbers)
      .map(name => [name, listTexts(name)])
      .filter(([, texts]) => texts.length > 0),
  );

const loadFixtureDatabase = async databaseUrl => {
  const db = openDatabase(databaseUrl, 1, { multipleStatements: true });
  const tableNames = Object.keys(await dumpDatabase(db));
  await db.$client.query('SET foreign_key_checks = 0; DROP TABLE ??', [
    tableNames,
  ]);
  const schema = readProjectFile(
    'server/src/db/migrations/0000_create_schema.sql',
  );
  await db.$client.query(schema.replaceAll('--> statement-breakpoint', ''));
  await db.$client.query(readFixture('database.sql'));
  await closeDatabase(db);
};

beforeEach(async () => {
  await loadFixtureDatabase(server.config.databaseUrl);
  dumpBeforeMigration = await dumpDatabase(server.db);
  await applyMigrations(server.config.databaseUrl);
  await initializeBlockList(server.context);
});

test('the migration keeps every stored value', async () => {
  expect(await dumpDatabase(server.db)).toMatchObject({
    ...dumpBeforeMigration,
    schema_migrations: expect.any(Array),
  });
});

test('each request of release 1.0 gets the fields and values of that release', async () => {
  const exchanges = readFixture('requests.jsonl')
    .trim()
    .split('\n')
    .map(line =>
      JSON.parse(line, (_, value) =>
        value === '<string>' ? expect.any(String) : value,
      ),
    );
  expect(exchanges).toHaveLength(56);
  for (const exchange of exchanges) {
    const { client, method, path, body } = exchange;
    const response = await getClient(client).sendRequest(method, path, body);
    if (response.body?.reminders) {
      // That app displays a reminder of any kind, so an added kind is compatible.
      response.body.reminders = response.body.reminders
        .filter(({ kind }) => kind !== 'pauseEnding')
        .slice(0, 2);
    }
    expect({ ...exchange, response }).toMatchObject(exchange);
  }
});

test('each pending SMS and push is sent once, and no other', async () => {
  await getClient('alertedFor60Days').patch('/settings', { locale: 'en-GB' });
  await advanceMinutes(server, 25);
  expect(getTextsByRecipient()).toEqual({
    'overdue.contact1': [ANY_ALERT],
    'alertQueued.contact1': [ANY_ALERT],
    'alertLeased.contact1': [ANY_ALERT],
    'alerting.contact2': [ANY_ALERT],
    'recovering.contact1': [RECOVERY],
    'inSetup.contact1': [NOTICE],
    active: [expect.stringContaining('[김미나] 열쇠는 옆집에 있어요 🔑')],
    noContacts: [expect.stringContaining('has stopped monitoring')],
  });
  expect(server.pushGateway.drainQueue()).toMatchObject([
    { deviceToken: 'due-push-token', kind: 'deadline' },
  ]);
  const { users } = await dumpDatabase(server.db);
  expect(users.map(({ id }) => id)).toEqual(
    dumpBeforeMigration.users
      .filter(user => user.deletion_requested_at === null)
      .map(({ id }) => id),
  );
});

test('each running cycle has a reminder SMS, and its alert at the stored grace end', async () => {
  await server.runScheduler();
  for (const name of ['due', 'snoozed', 'recovering', 'active', 'paused']) {
    const { graceEndsAt } = await getClient(name).getBody('/cycle');
    server.smsSender.reset();
    await advanceUptime(
      server,
      Date.parse(graceEndsAt) - server.clock.now() - 1,
    );
    expect(listTexts(name)).toEqual([
      expect.stringContaining('Please open Stillwell'),
    ]);
    expect(listTexts(`${name}.contact1`)).toEqual([]);
    await server.advanceTime(1);
    expect(listTexts(`${name}.contact1`)).toEqual([
      expect.stringContaining('(Last check-in:'),
    ]);
  }
});

test('a check-in ends only an open alert, with "all is well" for the contacts who received it', async () => {
  const getAlertEndTime = async name =>
    (await getClient(name).checkIn()).body.alertEndedAt;
  const { lastCheckInAt } = await getClient('recovering').getBody('/cycle');
  expect(await getAlertEndTime('recovering')).toBe(lastCheckInAt);
  for (const name of ['alerting', 'alertedFor60Days']) {
    expect(await getAlertEndTime(name)).toBe(formatElapsedTime(0));
    await server.runScheduler();
    expect(listTexts(`${name}.contact1`)).toEqual([RECOVERY]);
    expect(listTexts(`${name}.contact2`)).toEqual([]);
  }
  // The row of the deleted third contact has no number.
  expect(server.smsSender.listAttempts().map(({ to }) => to)).not.toContain(
    null,
  );
});

test('a failure receipt to a URL of release 1.0 causes a retry', async () => {
  expect((await getClient().get(`${receiptPath}?status=failed`)).status).toBe(
    200,
  );
  await server.advanceTime(2 * MINUTE_MS);
  expect(listTexts('alerting.contact1')).toEqual([ANY_ALERT]);
});

test('a blocked number stays blocked after a rotation of AUTH_SECRET', async () => {
  server.config.authSecret = 'a-rotated-secret-that-protects-nothing';
  const { body } = await getClient('active').addContact(
    phoneNumbers['noContacts.contact1'],
  );
  expect(body.code).toBe('contactBlocked');
});

test('a sign-in keeps an unused account for 45 days from the migration', async () => {
  // The migration reads the database's clock.
  server.clock.setTime(Date.now() + 45 * DAY_MS);
  const client = await signIn(server, phoneNumbers.alertedFor60Days);
  expect(await client.getBody('/contacts')).toHaveLength(2);
});

test('the sleep hours have their defaults and are unconfirmed', async () => {
  expect(await getClient('due').getBody('/settings')).toMatchObject({
    sleepStartHour: 22,
    sleepEndHour: 8,
    sleepHoursConfirmed: false,
  });
});
