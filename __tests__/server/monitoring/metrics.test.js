import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@stillwell/domain';

import { getSeededUser, seedUsers } from '../../../bench/seedUsers.js';
import { buildMetricsApp } from '../../../server/src/metrics.js';
import { GRACE_END_MS } from '../../../test/support/alertScenario.js';
import { withConstraint } from '../../../test/support/constraints.js';
import { readMetric } from '../../../test/support/metrics.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createMonitoredUser,
  createTestClient,
} from '../../../test/support/testClient.js';
import { START_TIME } from '../../../test/support/testServer.js';

const server = setUpTestServer();
let metricsApp;

const readSeries = series =>
  readMetric(metricsApp.server.address().port, series);

beforeAll(() => {
  metricsApp = buildMetricsApp(server.metrics);
  return metricsApp.listen({ host: '127.0.0.1', port: 0 });
});

beforeEach(() => {
  server.metrics.smsAttempts.reset();
  server.metrics.smsSegments.reset();
});

afterAll(() => metricsApp.close());

test('scheduler lag is the age of the oldest due cycle', async () => {
  await createMonitoredUser(server, { reminderLeadMin: 0 });
  server.clock.advanceBy(12 * HOUR_MS + MINUTE_MS);
  expect(await readSeries('scheduler_lag_seconds')).toBe(60);
  await server.runScheduler();
  expect(await readSeries('scheduler_lag_seconds')).toBe(0);
});

test('scheduler lag includes an alert whose row was postponed after an error', async () => {
  await createMonitoredUser(server);
  await withConstraint(server.db, 'sms_deliveries', "kind <> 'alert'", () =>
    server.advanceTime(GRACE_END_MS + MINUTE_MS),
  );
  expect(await readSeries('scheduler_lag_seconds')).toBe(60);
});

test('outbox depth counts the due SMS of each kind', async () => {
  await (await createMonitoredUser(server)).post('/sms/test');
  expect(await readSeries('outbox_depth{kind="test"}')).toBe(1);
  await server.runScheduler();
  expect(await readSeries('outbox_depth{kind="test"}')).toBe(0);
});

test('a failed delivery is counted once, after its fourth attempt', async () => {
  await createMonitoredUser(server);
  server.smsSender.setFailure(CONTACT_PHONES[0], 'rejected');
  server.clock.advanceBy(GRACE_END_MS);
  for (const failedCount of [0, 0, 0, 1, 1]) {
    await server.advanceTime(5 * MINUTE_MS);
    expect(await readSeries('failed_deliveries_total{kind="alert"}')).toBe(
      failedCount,
    );
  }
  expect(
    await readSeries('sms_attempts_total{kind="alert",outcome="rejected"}'),
  ).toBe(4);
});

test('segments are counted for accepted SMS only', async () => {
  await createMonitoredUser(server, { messageBody: '가'.repeat(100) });
  server.smsSender.setFailure(CONTACT_PHONES[0], 'rejected');
  await server.advanceTime(GRACE_END_MS);
  expect(await readSeries('sms_segments_total{kind="alert"}')).toBe(3);
});

test('accounts are counted by state, and the counts are cached', async () => {
  const readCounts = async () => {
    const counts = {};
    for (const state of ['Active', 'Alerted', 'Paused', 'Stopped']) {
      counts[state] = await readSeries(`accounts{state="${state}"}`);
    }
    return counts;
  };
  const getClient = userIndex =>
    createTestClient(server, getSeededUser(userIndex).token);
  await seedUsers(server.db, {
    userCount: 6,
    getLastCheckInAt: userIndex => START_TIME + userIndex * HOUR_MS,
  });
  await server.advanceTime(14 * HOUR_MS);
  await getClient(5).post('/pause', { durationDays: 1 });
  const expectedCounts = { Active: 3, Alerted: 2, Paused: 1, Stopped: 0 };
  expect(await readCounts()).toEqual(expectedCounts);

  await getClient(5).post('/consent/withdraw');
  expect(await readCounts()).toEqual(expectedCounts);
  server.clock.advanceBy(SECOND_MS);
  expect(await readCounts()).toEqual({
    ...expectedCounts,
    Paused: 0,
    Stopped: 1,
  });
});
