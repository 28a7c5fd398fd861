import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { buildMetricsApp } from '../../server/src/metrics.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createMonitoredUser,
} from '../../test/support/testClient.js';

const server = setUpTestServer();
let metricsApp;

const readMetric = async series => {
  const { body } = await metricsApp.inject('/metrics');
  const line = body
    .split('\n')
    .find(text => text.startsWith(`stillwell_${series} `));
  return Number(line.split(' ')[1]);
};

beforeAll(() => {
  metricsApp = buildMetricsApp(server.metrics);
});

test('scheduler lag is the age of the oldest due cycle', async () => {
  await createMonitoredUser(server, { reminderLeadMin: 0 });
  server.clock.advanceBy(12 * HOUR_MS + MINUTE_MS);
  expect(await readMetric('scheduler_lag_seconds')).toBe(60);
  await server.runScheduler();
  expect(await readMetric('scheduler_lag_seconds')).toBe(0);
});

test('outbox depth counts the due SMS of each kind', async () => {
  await (await createMonitoredUser(server)).post('/sms/test');
  expect(await readMetric('outbox_depth{kind="test"}')).toBe(1);
  await server.runScheduler();
  expect(await readMetric('outbox_depth{kind="test"}')).toBe(0);
});

test('a failed delivery is counted once, after its fourth attempt', async () => {
  await createMonitoredUser(server);
  server.smsSender.setFailure(CONTACT_PHONES[0], 'rejected');
  server.clock.advanceBy(13 * HOUR_MS);
  for (const failedCount of [0, 0, 0, 1, 1]) {
    await server.advanceTime(5 * MINUTE_MS);
    expect(await readMetric('failed_deliveries_total{kind="alert"}')).toBe(
      failedCount,
    );
  }
  expect(
    await readMetric('sms_attempts_total{kind="alert",outcome="rejected"}'),
  ).toBe(4);
});
