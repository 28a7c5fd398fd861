import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { recordStatements } from '../../../test/support/recordStatements.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  countStatuses,
  createConsentedUser,
  createMonitoredUser,
} from '../../../test/support/testClient.js';
import { formatElapsedTime } from '../../../test/support/testServer.js';

const server = setUpTestServer();

test('the first check-in needs a contact', async () => {
  const client = await createConsentedUser(server);
  expect(await client.checkIn()).toMatchObject({
    status: 409,
    body: { code: 'noContacts' },
  });
});

test('the first check-in starts monitoring', async () => {
  const client = await createConsentedUser(server, {
    cycleHours: 24,
    graceHours: 3,
  });
  await client.addContact(CONTACT_PHONES[0]);
  expect((await client.checkIn()).body).toMatchObject({
    state: 'Active',
    stopReason: null,
    serverTime: formatElapsedTime(0),
    deadlineAt: formatElapsedTime(24 * HOUR_MS),
    graceEndsAt: formatElapsedTime(27 * HOUR_MS),
    stateTransitions: [
      { state: 'Due', at: formatElapsedTime(24 * HOUR_MS) },
      { state: 'InGrace', at: formatElapsedTime(24.25 * HOUR_MS) },
      { state: 'Alerted', at: formatElapsedTime(27 * HOUR_MS) },
    ],
  });
});

test('a first check-in that arrives 14 hours late starts monitoring on arrival', async () => {
  const client = await createConsentedUser(server);
  await client.addContact(CONTACT_PHONES[0]);
  const operation = { id: 'start', at: formatElapsedTime(0) };
  await server.advanceTime(14 * HOUR_MS);
  server.smsSender.reset();
  const expected = {
    outcome: 'counted',
    deadlineAt: formatElapsedTime(26 * HOUR_MS),
  };
  expect((await client.checkIn(operation)).body).toMatchObject(expected);
  await server.advanceTime(MINUTE_MS);
  expect((await client.checkIn(operation)).body).toMatchObject(expected);
  expect(server.smsSender.listAttempts()).toEqual([]);
});

test.each([
  [
    23,
    {
      outcome: 'counted',
      state: 'Active',
      alertEndedAt: formatElapsedTime(23 * HOUR_MS),
    },
  ],
  [25, { outcome: 'tooOld', state: 'Alerted', alertEndedAt: null }],
])(
  'a check-in from hour 12 that arrives at hour %i gives %j, also on a replay',
  async (arrivalHour, expected) => {
    const client = await createMonitoredUser(server);
    const operation = { id: 'offline', at: formatElapsedTime(12 * HOUR_MS) };
    await server.advanceTime(arrivalHour * HOUR_MS);
    expect((await client.checkIn(operation)).body).toMatchObject(expected);
    server.clock.advanceBy(MINUTE_MS);
    expect((await client.checkIn(operation)).body).toMatchObject(expected);
  },
);

test.each([
  ['its deadline', 'tooOld', () => server.advanceTime(12 * HOUR_MS)],
  [
    'a pause',
    'superseded',
    client => client.post('/pause', { durationDays: 1 }),
  ],
  ['another check-in', 'superseded', client => client.checkIn()],
])(
  'a counted check-in that is replayed after %s is %s',
  async (_, expected, changeCycle) => {
    const client = await createMonitoredUser(server);
    const operation = { id: 'operation-1', at: formatElapsedTime(HOUR_MS) };
    server.clock.advanceBy(2 * HOUR_MS);
    await client.checkIn(operation);
    await changeCycle(client);
    expect((await client.checkIn(operation)).body.outcome).toBe(expected);
  },
);

test('an ordinary check-in sends 6 statements', async () => {
  const client = await createMonitoredUser(server, {
    reminderSmsEnabled: true,
  });
  await server.advanceTime(MINUTE_MS);
  const statements = await recordStatements(() =>
    client.checkIn({ id: 'operation-1', timezone: 'UTC', utcOffsetMin: 0 }),
  );
  const verbs = statements.map(statement =>
    statement.split(' ')[0].toUpperCase(),
  );
  expect(verbs).toEqual([
    'SELECT',
    'START',
    'SELECT',
    'INSERT',
    'INSERT',
    'COMMIT',
  ]);
});

test.each([
  ['Active', 12 * HOUR_MS - 1],
  ['Due', 12 * HOUR_MS],
  ['Due', 12.25 * HOUR_MS - 1],
  ['InGrace', 12.25 * HOUR_MS],
  ['Alerted', 13 * HOUR_MS],
])(
  'a check-in while %s, after %i ms, starts a new cycle',
  async (state, elapsedMs) => {
    const client = await createMonitoredUser(server);
    await server.advanceTime(elapsedMs);
    const previousCycle = await client.getBody('/cycle');
    expect(previousCycle.state).toBe(state);
    expect((await client.checkIn()).body).toMatchObject({
      state: 'Active',
      deadlineAt: formatElapsedTime(elapsedMs + 12 * HOUR_MS),
      revision: previousCycle.revision + 1,
    });
  },
);

test.each([
  ['10 minutes ahead keeps its time', 310, 310, 310],
  ['11 minutes ahead counts at server time', 311, 311, 300],
  ['made now on a slow clock counts as now', 100, 100, 300],
  ['made an hour ago on a slow clock stays an hour old', 40, 100, 240],
  ['made offline keeps its time', 120, 300, 120],
  ['made before the clock was set back keeps its time', 120, 60, 120],
])('a check-in %s', async (_, atMin, deviceTimeMin, expectedMin) => {
  const client = await createMonitoredUser(server);
  server.clock.advanceBy(300 * MINUTE_MS);
  const { body } = await client.checkIn({
    at: formatElapsedTime(atMin * MINUTE_MS),
    deviceTime: formatElapsedTime(deviceTimeMin * MINUTE_MS),
  });
  expect(body.lastCheckInAt).toBe(formatElapsedTime(expectedMin * MINUTE_MS));
});

test('a replayed id is recorded once and moves no deadline', async () => {
  const client = await createMonitoredUser(server);
  const operation = { id: 'operation-1', at: formatElapsedTime(99 * HOUR_MS) };
  server.clock.advanceBy(HOUR_MS);
  expect(await countStatuses(5, () => client.checkIn(operation))).toEqual({
    200: 5,
  });
  server.clock.advanceBy(HOUR_MS);
  expect((await client.checkIn(operation)).body.lastCheckInAt).toBe(
    formatElapsedTime(HOUR_MS),
  );
  expect(await client.getBody('/events')).toHaveLength(2);
});

test('a check-in older than the last one appears only in History', async () => {
  const client = await createMonitoredUser(server);
  server.clock.advanceBy(2 * HOUR_MS);
  await client.checkIn();
  const { body } = await client.checkIn({ at: formatElapsedTime(HOUR_MS) });
  expect(body.deadlineAt).toBe(formatElapsedTime(14 * HOUR_MS));
  expect((await client.getBody('/events')).map(({ at }) => at)).toEqual(
    [2 * HOUR_MS, HOUR_MS, 0].map(formatElapsedTime),
  );
});

test.each([
  [4999, 1],
  [5000, 2],
])(
  'two check-ins %i ms apart give an event count of %i',
  async (intervalMs, eventCount) => {
    const client = await createMonitoredUser(server);
    server.clock.advanceBy(intervalMs);
    await client.checkIn();
    expect(await client.getBody('/events')).toHaveLength(eventCount);
  },
);

test('a cycle is elapsed hours across a daylight-saving change', async () => {
  server.clock.setTime(Date.parse('2027-03-13T17:00:00Z'));
  const client = await createMonitoredUser(server, {
    cycleHours: 24,
    timezone: 'America/New_York',
  });
  expect((await client.getBody('/cycle')).deadlineAt).toBe(
    '2027-03-14T17:00:00.000Z',
  );
});

test.each([
  'yesterday',
  '2027-02-30T12:00:00Z',
  '2016-12-31T23:59:60Z',
  '2027-01-07T12:00:00',
  1799323200000,
])('the time %j is rejected', async at => {
  const client = await createConsentedUser(server);
  expect(await client.checkIn({ at })).toMatchObject({
    status: 400,
    body: { field: 'at' },
  });
});

test('History lists the last 60 events, newest first', async () => {
  const client = await createMonitoredUser(server);
  for (let minute = 1; minute <= 62; minute += 1) {
    server.clock.advanceBy(MINUTE_MS);
    await client.checkIn();
  }
  expect((await client.getBody('/events')).map(({ at }) => at)).toEqual(
    Array.from({ length: 60 }, (_, index) =>
      formatElapsedTime((62 - index) * MINUTE_MS),
    ),
  );
});

test("a check-in that has a snooze's id is not treated as a replay", async () => {
  const client = await createMonitoredUser(server);
  await server.advanceTime(12 * HOUR_MS);
  await client.sendSnooze({ id: '1' });
  expect((await client.checkIn({ id: '1' })).body.state).toBe('Active');
});
