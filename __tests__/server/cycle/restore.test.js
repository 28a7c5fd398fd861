import { HOUR_MS } from '@stillwell/domain';

import { seedUsers } from '../../../bench/seedUsers.js';
import { advanceUptime } from '../../../test/support/advanceUptime.js';
import { GRACE_END_MS } from '../../../test/support/alertScenario.js';
import { runProcess } from '../../../test/support/childProcess.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createMonitoredUser,
} from '../../../test/support/testClient.js';

const server = setUpTestServer({ OUTAGE_HOLD_MIN: 30 });

/** Runs the operator command, which uses the real clock, and returns its output. */
const runRestartCommand = async () => {
  const { code, output } = await runProcess(
    ['npm', 'run', '--silent', 'restart-cycles'],
    {
      DATABASE_URL: server.config.databaseUrl,
    },
  );
  expect({ code, output }).toMatchObject({ code: 0 });
  server.clock.setTime(Date.now());
  await server.runScheduler();
  return output;
};

// The database then has the contents of a 20-hour-old dump.
beforeEach(() => server.clock.setTime(Date.now() - 20 * HOUR_MS));

test('a running cycle restarts with a higher revision and no check-in', async () => {
  const client = await createMonitoredUser(server);
  const previousCycle = await client.getBody('/cycle');
  const startedAt = Date.now();
  await runRestartCommand();
  const cycle = await client.getBody('/cycle');
  expect(cycle).toMatchObject({
    state: 'Active',
    lastCheckInAt: previousCycle.lastCheckInAt,
    revision: previousCycle.revision + 100_000,
  });
  expect(Date.parse(cycle.deadlineAt)).toBeGreaterThanOrEqual(
    startedAt + 12 * HOUR_MS,
  );
  expect(await client.getBody('/events')).toHaveLength(1);
  await advanceUptime(server, GRACE_END_MS);
  expect(server.smsSender.listTexts(CONTACT_PHONES[0])).toHaveLength(1);
});

test.each([
  ['a pause', client => client.post('/pause', { durationDays: 1 })],
  [
    'a cycle that is longer than the setting',
    client => client.patch('/settings', { cycleHours: 12 }),
  ],
])('%s keeps its times', async (_, changeCycle) => {
  const client = await createMonitoredUser(server, { cycleHours: 48 });
  await changeCycle(client);
  const { state, pausedUntil, graceEndsAt } = await client.getBody('/cycle');
  await runRestartCommand();
  expect(await client.getBody('/cycle')).toMatchObject({
    state,
    pausedUntil,
    graceEndsAt,
  });
});

test('none of 1,001 users is alerted after the hold', async () => {
  await seedUsers(server.db, {
    userCount: 1001,
    contactCount: 1,
    getLastCheckInAt: server.clock.now,
  });
  await server.runScheduler();
  expect(await runRestartCommand()).toContain('Accounts: 1001.');
  await advanceUptime(server, HOUR_MS);
  expect(server.smsSender.listAttempts()).toEqual([]);
});

test('the command succeeds on an empty batch', async () => {
  expect(await runRestartCommand()).toContain('Accounts: 0.');
});
