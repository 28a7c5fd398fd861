import { setTimeout as sleep } from 'node:timers/promises';

import {
  getSeededContact,
  getSeededUser,
  seedUsers,
} from '../../bench/seedUsers.js';
import { GRACE_END_MS, RECOVERY } from '../support/alertScenario.js';
import { printCounts, setUpCluster } from '../support/setUpCluster.js';
import { createTestClient } from '../support/testClient.js';
import { START_TIME } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { acceptSms, CONTACT_INDEXES } from './alertBacklog.js';
import { isSchedulerIdle } from './schedulerIdle.js';

const cluster = setUpCluster();
const ROUND_COUNT = 5;
const USERS_PER_ROUND = 40;
// A round's requests span the grace end and the next cycle and outbox passes.
const REQUEST_INTERVAL_MS = 10;
const GRACE_END_DELAY_MS = 100;

const getGraceEndTime = roundIndex => START_TIME + roundIndex + 1;

const waitForIdleScheduler = () => waitUntil(() => isSchedulerIdle(cluster));

const listTextsByContact = userIndex =>
  CONTACT_INDEXES.map(index =>
    cluster.gateway.listTexts(getSeededContact(userIndex, index).phoneE164),
  );

const countTexts = userIndex => listTextsByContact(userIndex).flat().length;

/** Calls `sendRequest(client, userIndex)` near each user's grace end, and lists the results. */
const raceGraceEnd = async sendRequest => {
  const { db, clock, gateway } = cluster;
  gateway.respond = acceptSms;
  await cluster.setTime(START_TIME);
  await seedUsers(db, {
    userCount: ROUND_COUNT * USERS_PER_ROUND,
    contactCount: CONTACT_INDEXES.length,
    settings: { reminderSmsEnabled: false },
    getLastCheckInAt: userIndex =>
      getGraceEndTime(Math.floor(userIndex / USERS_PER_ROUND)) - GRACE_END_MS,
  });
  const instances = await Promise.all([
    cluster.startInstance(),
    cluster.startInstance(),
  ]);
  await waitForIdleScheduler();

  const results = [];
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    const requests = Array.from(
      { length: USERS_PER_ROUND },
      async (_, index) => {
        const userIndex = roundIndex * USERS_PER_ROUND + index;
        const { url } = instances[index % instances.length];
        // The first request precedes the grace end and the last follows its
        // user's alert, so both outcomes occur at any machine speed.
        await (index === USERS_PER_ROUND - 1
          ? waitUntil(() => countTexts(userIndex) > 0)
          : sleep(index * REQUEST_INTERVAL_MS));
        return sendRequest(
          createTestClient({ url, clock }, getSeededUser(userIndex).token),
          userIndex,
        );
      },
    );
    await Promise.all([requests[0], sleep(GRACE_END_DELAY_MS)]);
    await cluster.setTime(getGraceEndTime(roundIndex));
    results.push(...(await Promise.all(requests)));
  }
  await waitForIdleScheduler();
  await Promise.all(instances.map(({ stop }) => stop()));
  return results;
};

/** Prints the count of each outcome, and fails unless both occurred. */
const expectBothOutcomes = alertFlags => {
  const alertedCount = alertFlags.filter(Boolean).length;
  printCounts({
    alerted: alertedCount,
    notAlerted: alertFlags.length - alertedCount,
  });
  expect(new Set(alertFlags)).toEqual(new Set([true, false]));
};

test('a check-in gives no alert, or an alert and then "all is well"', async () => {
  const responses = await raceGraceEnd(client => client.checkIn());
  const alertAndRecovery = [expect.stringContaining('Last check-in'), RECOVERY];
  expectBothOutcomes(
    responses.map(({ body }, userIndex) => {
      const isAlerted = body.lastAlertAt !== null;
      expect(body.state).toBe('Active');
      expect(listTextsByContact(userIndex)).toEqual(
        CONTACT_INDEXES.map(() => (isAlerted ? alertAndRecovery : [])),
      );
      return isAlerted;
    }),
  );
});

test('a pause succeeds with no alert, or is rejected with an alert', async () => {
  const responses = await raceGraceEnd(client =>
    client.post('/pause', { durationDays: 1 }),
  );
  expectBothOutcomes(
    responses.map(({ status }, userIndex) => {
      const textCount = countTexts(userIndex);
      expect([
        [200, 0],
        [409, CONTACT_INDEXES.length],
      ]).toContainEqual([status, textCount]);
      return textCount > 0;
    }),
  );
});

describe('no alert is leased after', () => {
  const executeSql = (...parameters) => cluster.db.$client.query(...parameters);

  const countLeases = async userIndex => {
    const [rows] = await executeSql(
      'SELECT 1 FROM lease_log WHERE user_id = ?',
      [getSeededUser(userIndex).id],
    );
    return rows.length;
  };

  // The request erases the outbox rows, so a trigger records their leases.
  beforeEach(async () => {
    await executeSql(
      'CREATE TABLE lease_log (user_id char(36), INDEX (user_id))',
    );
    await executeSql(`
      CREATE TRIGGER log_lease AFTER UPDATE ON sms_deliveries FOR EACH ROW
      IF NEW.lease_count > OLD.lease_count THEN
        INSERT INTO lease_log VALUES (NEW.user_id);
      END IF`);
  });

  test.each(['/consent/withdraw', '/account/deletion'])(
    'POST %s',
    async path => {
      const results = await raceGraceEnd(async (client, userIndex) => ({
        status: (await client.post(path)).status,
        leaseCount: await countLeases(userIndex),
      }));
      for (const [userIndex, result] of results.entries()) {
        expect(result).toEqual({
          status: 204,
          leaseCount: await countLeases(userIndex),
        });
        expect(countTexts(userIndex)).toBeLessThanOrEqual(result.leaseCount);
      }
      expectBothOutcomes(results.map(({ leaseCount }) => leaseCount > 0));
    },
  );
});
