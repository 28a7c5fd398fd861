import { DAY_MS, HOUR_MS } from '@stillwell/domain';

import { GRACE_END_MS } from '../../../test/support/alertScenario.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  createConsentedUser,
  createMonitoredUser,
} from '../../../test/support/testClient.js';
import { formatElapsedTime } from '../../../test/support/testServer.js';

const server = setUpTestServer();

const startPause = (client, durationDays = 2) =>
  client.post('/pause', { durationDays });

const createPausedUser = async () => {
  const client = await createMonitoredUser(server);
  await startPause(client);
  return client;
};

test('no reminder or alert is sent while paused', async () => {
  const client = await createPausedUser();
  await client.put('/push-token', { deviceToken: 'device-1' });
  await server.advanceTime(12 * HOUR_MS);
  await server.advanceTime(36 * HOUR_MS - 1);
  expect(server.smsSender.listAttempts()).toEqual([]);
  expect(server.pushGateway.drainQueue()).toEqual([]);
  expect(await client.getBody('/cycle')).toMatchObject({
    state: 'Paused',
    pausedUntil: formatElapsedTime(2 * DAY_MS),
  });
});

test('a paused cycle lists the reminders that follow the pause', async () => {
  const { reminders } = await (await createPausedUser()).getBody('/cycle');
  expect(reminders.find(({ kind }) => kind === 'deadline').at).toBe(
    formatElapsedTime(60 * HOUR_MS),
  );
});

test('a pause that the scheduler reaches late resumes from its scheduled end', async () => {
  const client = await createPausedUser();
  await server.advanceTime(53 * HOUR_MS);
  expect(await client.getBody('/cycle')).toMatchObject({
    state: 'Active',
    pausedUntil: null,
    deadlineAt: formatElapsedTime(60 * HOUR_MS),
  });
  expect((await client.getBody('/events'))[0]).toMatchObject({
    type: 'resume',
    source: 'server',
    at: formatElapsedTime(2 * DAY_MS),
  });
});

test('a paused cycle lists a notification before the end of the pause', async () => {
  const { reminders } = await (await createPausedUser()).getBody('/cycle');
  expect(reminders[0]).toMatchObject({
    kind: 'pauseEnding',
    at: formatElapsedTime(46 * HOUR_MS),
  });
});

test('a renewed pause covers 12 days without an SMS', async () => {
  const client = await createMonitoredUser(server, {
    reminderSmsEnabled: true,
  });
  await startPause(client, 7);
  await server.advanceTime(6 * DAY_MS);
  expect((await startPause(client, 7)).body.pausedUntil).toBe(
    formatElapsedTime(13 * DAY_MS),
  );
  await server.advanceTime(6 * DAY_MS);
  expect((await client.getBody('/cycle')).state).toBe('Paused');
  expect(server.smsSender.listAttempts()).toEqual([]);
});

test('a cycle missed after a pause is alerted', async () => {
  await createPausedUser();
  await server.advanceTime(61 * HOUR_MS);
  expect(server.smsSender.listAttempts()).toHaveLength(2);
});

test.each([
  ['DELETE /pause', client => client.delete('/pause'), ['resume']],
  ['a check-in', client => client.checkIn(), ['checkIn', 'resume']],
])('%s ends a pause early', async (_, endPause, eventTypes) => {
  const client = await createPausedUser();
  server.clock.advanceBy(DAY_MS);
  expect((await endPause(client)).body).toMatchObject({
    state: 'Active',
    deadlineAt: formatElapsedTime(36 * HOUR_MS),
  });
  expect((await client.getBody('/events')).map(({ type }) => type)).toEqual([
    ...eventTypes,
    'pause',
    'checkIn',
  ]);
});

test('a check-in made before the pause does not end it', async () => {
  const client = await createMonitoredUser(server);
  server.clock.advanceBy(2 * HOUR_MS);
  await startPause(client);
  expect(
    (await client.checkIn({ at: formatElapsedTime(HOUR_MS) })).body.state,
  ).toBe('Paused');
});

test('DELETE /pause without a pause moves no deadline', async () => {
  const client = await createMonitoredUser(server);
  server.clock.advanceBy(HOUR_MS);
  expect((await client.delete('/pause')).body.deadlineAt).toBe(
    formatElapsedTime(12 * HOUR_MS),
  );
});

test('a pause while Alerted needs a check-in first', async () => {
  const client = await createMonitoredUser(server);
  await server.advanceTime(GRACE_END_MS);
  expect((await startPause(client)).body.code).toBe('checkInRequired');
});

test.each([
  [0, 'requestInvalid'],
  [8, 'requestInvalid'],
  [1.5, 'requestInvalid'],
  [7, 'notMonitoring'],
])(
  'a pause of %d days before the first check-in gives %s',
  async (durationDays, code) => {
    const client = await createConsentedUser(server);
    expect((await startPause(client, durationDays)).body.code).toBe(code);
  },
);
