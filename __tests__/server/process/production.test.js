import { CONSENT_VERSION, HOUR_MS } from '@stillwell/domain';

import {
  getSeededContact,
  getSeededUser,
  seedUsers,
} from '../../../bench/seedUsers.js';
import {
  createDatabase,
  deleteAllRows,
  dropDatabase,
  executeStatements,
} from '../../../dev/database.js';
import { DEV_ENVIRONMENT } from '../../../dev/environment.js';
import { closeDatabase, openDatabase } from '../../../server/src/db/client.js';
import { deliveries } from '../../../server/src/db/schema.js';
import { GRACE_END_MS } from '../../../test/support/alertScenario.js';
import { startApnsServer } from '../../../test/support/apnsServer.js';
import {
  runProcess,
  startServerProcess,
} from '../../../test/support/childProcess.js';
import { readMetric } from '../../../test/support/metrics.js';
import { findFreePorts } from '../../../test/support/ports.js';
import { startSmsGatewayServer } from '../../../test/support/smsGatewayServer.js';
import {
  CONTACT_PHONES,
  createConsentedUser,
  createTestClient,
  MESSAGE_BODY,
} from '../../../test/support/testClient.js';
import { generateDatabaseName } from '../../../test/support/testServer.js';
import { waitUntil } from '../../../test/support/waitUntil.js';

const NPM_START = ['npm', 'start', '--silent'];
const NPM_MIGRATE = ['npm', 'run', '--silent', 'migrate'];
const databaseName = generateDatabaseName();
let environment;
let db;
let gateway;
let serverProcess;

const startServer = async variables => {
  serverProcess = await startServerProcess(
    NPM_START,
    { ...environment, ...variables },
    { detached: true },
  );
  return createTestClient(serverProcess);
};

const seedUser = checkInAgeMs =>
  seedUsers(db, {
    userCount: 1,
    contactCount: 1,
    settings: { messageBody: MESSAGE_BODY },
    getLastCheckInAt: () => Date.now() - checkInAgeMs,
  });

beforeEach(async () => {
  gateway = await startSmsGatewayServer();
  environment = {
    ...DEV_ENVIRONMENT,
    DATABASE_URL: await createDatabase(databaseName),
    SMS_GATEWAY_URL: gateway.urlTemplate,
  };
  db = openDatabase(environment.DATABASE_URL);
  await deleteAllRows(db);
});

afterEach(async () => {
  await gateway.close();
  await serverProcess?.stop();
  await closeDatabase(db);
});

afterAll(() => dropDatabase(databaseName));

test('npm start and a command reject an empty database, which npm run migrate sets up', async () => {
  await dropDatabase(databaseName);
  await executeStatements(environment.DATABASE_URL.replace(databaseName, ''), [
    `CREATE DATABASE ${databaseName}`,
  ]);

  for (const command of [
    NPM_START,
    ['npm', 'run', 'block-number', '+12015550111'],
  ]) {
    expect(await runProcess(command, environment)).toEqual({
      code: 1,
      output: expect.stringContaining('Run "npm run migrate"'),
    });
  }
  expect(
    (await runProcess(NPM_MIGRATE, { DATABASE_URL: environment.DATABASE_URL }))
      .code,
  ).toBe(0);
  expect(await (await startServer()).getBody('/health')).toEqual({
    status: 'ok',
  });
});

test('npm start names an invalid variable', async () => {
  expect(
    await runProcess(NPM_START, { ...environment, AUTH_SECRET: 'short' }),
  ).toEqual({ code: 1, output: expect.stringContaining('AUTH_SECRET') });
});

test('npm run migrate names DATABASE_URL when the database does not exist', async () => {
  const DATABASE_URL = environment.DATABASE_URL.replace(
    databaseName,
    generateDatabaseName(),
  );
  expect(await runProcess(NPM_MIGRATE, { DATABASE_URL })).toEqual({
    code: 1,
    output: expect.stringContaining('Check DATABASE_URL'),
  });
});

test('npm start sends a sign-in code, a notice and an overdue alert to the gateway', async () => {
  await startServer();
  const client = await createConsentedUser({
    url: serverProcess.url,
    clock: Date,
    smsSender: gateway,
    config: { consentVersion: CONSENT_VERSION },
  });
  await client.addContact(CONTACT_PHONES[0]);
  await waitUntil(() => gateway.listTexts(CONTACT_PHONES[0]).length === 1);

  await seedUser(GRACE_END_MS);
  const { phoneE164 } = getSeededContact(0, 0);
  expect(await waitUntil(() => gateway.listTexts(phoneE164)[0])).toEqual(
    expect.stringMatching(
      /^\[Mina\] Please knock on my door\. \(Last check-in: /,
    ),
  );
});

test('npm start pushes a reminder when APNs is configured', async () => {
  const apns = await startApnsServer();
  try {
    await seedUser(12 * HOUR_MS);
    await startServer(apns.environment);
    const { headers } = await waitUntil(() => apns.requests[0]);
    expect(headers).toMatchObject({
      ':path': `/3/device/${getSeededUser(0).pushToken}`,
      'apns-collapse-id': 'deadline',
    });
    expect((await serverProcess.stop()).code).toBe(0);
  } finally {
    await apns.close();
  }
});

test('metrics are served on METRICS_PORT only', async () => {
  const [port] = await findFreePorts(1);
  const client = await startServer({ METRICS_PORT: String(port) });
  expect((await client.get('/metrics')).status).toBe(404);
  expect(await readMetric(port, 'scheduler_lag_seconds')).toBe(0);
});

test.each([
  ['npm', pid => pid],
  ['the process group', pid => -pid],
])(
  'SIGTERM to %s finishes and records the send in flight',
  async (_, getTargetPid) => {
    await seedUser(GRACE_END_MS);
    const pendingResponse = new Promise(resolve => {
      gateway.respond = resolve;
    });
    await startServer();
    const response = await pendingResponse;
    process.kill(getTargetPid(serverProcess.child.pid), 'SIGTERM');
    await serverProcess.waitForOutput(/Finishing/);
    response.end();

    expect(await serverProcess.exit).toEqual({ code: 0, signal: null });
    expect(await db.select().from(deliveries)).toMatchObject([
      { phoneE164: getSeededContact(0, 0).phoneE164, status: 'sent' },
    ]);
  },
);
