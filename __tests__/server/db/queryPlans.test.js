import { DAY_MS, HOUR_MS } from '@stillwell/domain';
import { and, eq, getTableName } from 'drizzle-orm';

import {
  listMissingRoutes,
  prepareRequest,
  ROUTES,
} from '../../../bench/endpoints.js';
import { JOB_WORKLOADS } from '../../../bench/jobWorkloads.js';
import {
  backdateCheckIns,
  getSeededContact,
  getSeededUser,
  listIndexes,
  seedUsers,
} from '../../../bench/seedUsers.js';
import { deleteAccountByNumber } from '../../../server/src/application/account/deletion.js';
import { unblockNumber } from '../../../server/src/application/contacts/blockList.js';
import { blockNumber } from '../../../server/src/application/contacts/contactRemovals.js';
import { recordCheckIn } from '../../../server/src/application/cycle/checkIns.js';
import {
  buildDelivery,
  rescheduleFutureDeliveries,
  saveDeliveries,
} from '../../../server/src/application/sms/deliveries.js';
import { isGatewayFailing } from '../../../server/src/application/sms/outboxHealth.js';
import * as tables from '../../../server/src/db/schema.js';
import { recordStatements } from '../../../test/support/recordStatements.js';
import { GATEWAY_ACCOUNT_RECEIPT_ENVIRONMENT } from '../../../test/support/smsGatewayServer.js';
import { createTestClient, signIn } from '../../../test/support/testClient.js';
import {
  START_TIME,
  startTestServer,
} from '../../../test/support/testServer.js';

// The optimizer prefers a scan on a small table, so every table gets this many rows.
const ROW_COUNT = 2000;
const MAX_EXAMINED_ROW_COUNT = 100;
const ROUTES_WITHOUT_QUERY = [
  'GET /operator',
  'GET /privacy',
  'GET /delete-account',
];
// It visits every account, in batches along the primary key.
const SCANNING_JOB = 'reconciliation';
const SCAN_TYPES = ['ALL', 'index'];

const unusedUserIndexes = listIndexes(ROW_COUNT);
let server;

const fillTables = async db => {
  await seedUsers(db, {
    userCount: ROW_COUNT,
    eventCount: 2,
    getLastCheckInAt: () => START_TIME - HOUR_MS,
  });
  const users = listIndexes(ROW_COUNT).map(getSeededUser);
  const insertRows = (table, buildRow) =>
    db.insert(table).values(users.map(({ id }) => buildRow(id)));
  const expiresAt = START_TIME + DAY_MS;
  await insertRows(tables.contactRemovals, id => ({
    id,
    userId: id,
    name: 'Removed',
    removedAt: START_TIME,
  }));
  await insertRows(tables.signInCodes, id => ({
    phoneHash: id,
    codeHash: id,
    expiresAt,
  }));
  await insertRows(tables.rateLimits, id => ({
    keyHash: `key-${id}`,
    hitCount: 1,
    expiresAt,
  }));
  await insertRows(tables.blockedNumbers, id => ({
    phoneHash: id,
    blockedAt: START_TIME,
  }));
  await saveDeliveries(
    db,
    users.map(user =>
      buildDelivery(
        { user, now: START_TIME },
        {
          kind: 'alert',
          status: 'sent',
          nextAttemptAt: null,
          isRetryEnabled: false,
        },
      ),
    ),
  );
  await db.$client.query('ANALYZE TABLE ??', [
    Object.values(tables).map(getTableName),
  ]);
};

/** Returns the plan steps that scan, among the statements that `callback()` sends. */
const listScans = async callback => {
  const statements = (await recordStatements(callback)).filter(statement =>
    /^(select|update|delete)/i.test(statement),
  );
  expect(statements).not.toEqual([]);

  const scans = [];
  for (const statement of new Set(statements)) {
    const [steps] = await server.db.$client.query(`EXPLAIN ${statement}`);
    scans.push(
      ...steps
        .filter(
          ({ type, rows }) =>
            SCAN_TYPES.includes(type) || rows > MAX_EXAMINED_ROW_COUNT,
        )
        .map(step => ({ statement, ...step })),
    );
  }
  return scans;
};

const waitForSms = async phoneE164 => {
  await server.runScheduler();
  return server.smsSender.listAttempts(phoneE164).at(-1);
};

beforeAll(async () => {
  server = await startTestServer(GATEWAY_ACCOUNT_RECEIPT_ENVIRONMENT);
  await fillTables(server.db);
});
afterAll(() => server.close());

test('listScans reports a query without an index', async () => {
  const scans = await listScans(() => server.db.select().from(tables.settings));
  expect(scans).toMatchObject([{ table: 'settings' }]);
});

test('ROUTES lists every route of the API', async () => {
  expect(await listMissingRoutes(server)).toEqual([]);
});

describe('no table is scanned by', () => {
  test.each(ROUTES.filter(route => !ROUTES_WITHOUT_QUERY.includes(route)))(
    '%s',
    async route => {
      const sendRequest = await prepareRequest(
        { ...server, waitForSms },
        route,
        unusedUserIndexes.pop(),
      );
      expect(await listScans(sendRequest)).toEqual([]);
    },
  );

  test('a sign-up', async () => {
    expect(await listScans(() => signIn(server))).toEqual([]);
  });

  test('concurrent check-ins', async () => {
    const users = unusedUserIndexes.splice(0, 3).map(getSeededUser);
    const operation = { at: START_TIME, source: 'app' };
    const scans = await listScans(() =>
      Promise.all(
        users.map(({ id }) => recordCheckIn(server.context, id, operation)),
      ),
    );
    expect(scans).toEqual([]);
  });

  test.each(JOB_WORKLOADS.filter(({ jobName }) => jobName !== SCANNING_JOB))(
    'job $jobName: $label',
    async ({ makeDue }) => {
      await makeDue(server.db, unusedUserIndexes.splice(0, 3), START_TIME);
      expect(await listScans(server.runScheduler)).toEqual([]);
    },
  );

  test('a rejected push', async () => {
    const userIndex = unusedUserIndexes.pop();
    server.pushGateway.rejectToken(getSeededUser(userIndex).pushToken);
    await backdateCheckIns(
      server.db,
      [userIndex],
      () => START_TIME - 12 * HOUR_MS,
    );
    expect(await listScans(server.runScheduler)).toEqual([]);
  });

  test('an alert and its "all is well"', async () => {
    const userIndex = unusedUserIndexes.pop();
    await backdateCheckIns(server.db, [userIndex], () => START_TIME - DAY_MS);
    const scans = await listScans(async () => {
      await server.runScheduler();
      const client = createTestClient(server, getSeededUser(userIndex).token);
      await client.checkIn();
      await server.runScheduler();
      await client.get('/events');
    });
    expect(
      server.smsSender.listTexts(getSeededContact(userIndex, 0).phoneE164),
    ).toHaveLength(2);
    expect(scans).toEqual([]);
  });

  test('a gateway outage, with a corrected number and a delayed notice', async () => {
    const userIndex = unusedUserIndexes.pop();
    const client = createTestClient(server, getSeededUser(userIndex).token);
    const { id } = getSeededContact(userIndex, 0);
    await backdateCheckIns(server.db, [userIndex], () => START_TIME - DAY_MS);
    server.smsSender.setGatewayFailure('rejected');
    const scans = await listScans(async () => {
      await server.runScheduler();
      await client.patch(`/contacts/${id}`, { phoneE164: '+12015550150' });
      await server.db
        .update(tables.deliveries)
        .set({
          attempts: 3,
          createdAt: START_TIME - 1,
          nextAttemptAt: START_TIME,
        })
        .where(
          and(
            eq(tables.deliveries.userId, getSeededUser(userIndex).id),
            eq(tables.deliveries.contactId, id),
          ),
        );
      await server.runScheduler();
      await isGatewayFailing(server.db, START_TIME);
      await rescheduleFutureDeliveries(server.db, START_TIME);
      await client.get(
        `/sms/receipts/${server.config.smsGateway.receiptSecret}?status=failed&messageId=unknown`,
      );
    });
    server.smsSender.setGatewayFailure(null);
    expect(scans).toEqual([]);
  });

  test('blocking a number', async () => {
    const { phoneE164 } = getSeededContact(unusedUserIndexes.pop(), 0);
    expect(
      await listScans(() => blockNumber(server.context, phoneE164)),
    ).toEqual([]);
  });

  test.each([
    ['unblocking a number', unblockNumber],
    ['deleting an account by its number', deleteAccountByNumber],
  ])('%s', async (_, runCommand) => {
    const { phoneE164 } = getSeededUser(unusedUserIndexes.pop());
    expect(
      await listScans(() => runCommand(server.context, phoneE164)),
    ).toEqual([]);
  });

  test('a sign-in to an account that was unused for 46 days', async () => {
    const userIndex = ROW_COUNT;
    await seedUsers(server.db, {
      userIndexes: [userIndex],
      getLastCheckInAt: () => START_TIME - 46 * DAY_MS,
    });
    const { phoneE164 } = getSeededUser(userIndex);
    expect(await listScans(() => signIn(server, phoneE164))).toEqual([]);
  });

  test('collecting metrics, except to fill the cache of account counts', async () => {
    const collectMetrics = () => server.metrics.registry.metrics();
    expect(await listScans(collectMetrics)).toMatchObject([
      { statement: expect.stringContaining('group by') },
    ]);
    expect(await listScans(collectMetrics)).toEqual([]);
  });
});
