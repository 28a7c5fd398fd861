import { HOUR_MS, SECOND_MS } from '@stillwell/domain';

import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import { createMonitoredUser } from '../../../test/support/testClient.js';
import { formatElapsedTime } from '../../../test/support/testServer.js';

const server = setUpTestServer();
const DEADLINE_AT = formatElapsedTime(12 * HOUR_MS);
const REJECTION = { status: 409, body: { code: 'snoozeNotAllowed' } };
let client;

beforeEach(async () => {
  client = await createMonitoredUser(server);
  server.clock.advanceBy(12 * HOUR_MS);
});

test('a snooze moves the grace end by an hour and is not a check-in', async () => {
  expect((await client.sendSnooze()).body).toMatchObject({
    state: 'Due',
    snoozeCount: 1,
    lastCheckInAt: formatElapsedTime(0),
    deadlineAt: DEADLINE_AT,
    graceEndsAt: formatElapsedTime(14 * HOUR_MS),
  });
  expect((await client.getBody('/events'))[0]).toMatchObject({
    type: 'snooze',
    at: DEADLINE_AT,
  });
});

test('a snooze delays the alert by an hour', async () => {
  await client.sendSnooze();
  await server.advanceTime(2 * HOUR_MS - 1);
  expect(server.smsSender.listAttempts()).toEqual([]);
  await server.advanceTime(1);
  expect(server.smsSender.listAttempts()).toHaveLength(2);
});

test('a third snooze is rejected', async () => {
  for (const snoozeCount of [1, 2]) {
    expect((await client.sendSnooze()).body.snoozeCount).toBe(snoozeCount);
    server.clock.advanceBy(SECOND_MS);
  }
  expect(await client.sendSnooze()).toMatchObject(REJECTION);
});

test('a check-in resets the snooze count', async () => {
  await client.sendSnooze();
  expect((await client.checkIn()).body.snoozeCount).toBe(0);
});

test('two snoozes within 1 second count as one', async () => {
  await client.sendSnooze();
  server.clock.advanceBy(SECOND_MS - 1);
  expect((await client.sendSnooze()).body.snoozeCount).toBe(1);
});

test('a replayed id succeeds and changes nothing, also after a check-in', async () => {
  const operation = { id: 'operation-1', at: DEADLINE_AT };
  await client.sendSnooze(operation);
  await client.checkIn();
  const cycle = await client.getBody('/cycle');
  expect((await client.sendSnooze(operation)).body).toEqual(cycle);
});

test('a snooze 1 ms before the deadline is rejected', async () => {
  server.clock.advanceBy(-1);
  expect(await client.sendSnooze()).toMatchObject(REJECTION);
});

test.each([
  ['the alert', () => server.advanceTime(HOUR_MS)],
  ['a check-in', () => client.checkIn()],
  ['a pause', () => client.post('/pause', { durationDays: 1 })],
  [
    'the next deadline',
    () => client.checkIn().then(() => server.advanceTime(12 * HOUR_MS)),
  ],
])('a snooze that arrives after %s is rejected', async (_, changeCycle) => {
  await changeCycle();
  expect(await client.sendSnooze({ at: DEADLINE_AT })).toMatchObject(REJECTION);
});
