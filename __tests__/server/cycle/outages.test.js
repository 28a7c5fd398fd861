import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { getSeededUser, seedUsers } from '../../../bench/seedUsers.js';
import { recordHeartbeat } from '../../../server/src/application/cycle/heartbeat.js';
import { runTransaction } from '../../../server/src/db/client.js';
import { advanceUptime } from '../../../test/support/advanceUptime.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createMonitoredUser,
  USER_PHONE,
} from '../../../test/support/testClient.js';
import {
  formatElapsedTime,
  START_TIME,
} from '../../../test/support/testServer.js';

// With a hold, server.advanceTime() by over 5 minutes is an outage.
const server = setUpTestServer({ OUTAGE_HOLD_MIN: 30 });
let client;

const listUserTexts = () => server.smsSender.listTexts(USER_PHONE);
const countAlerts = () => server.smsSender.listTexts(CONTACT_PHONES[0]).length;

const expectAlertAfter = async durationMs => {
  await advanceUptime(server, durationMs - 1);
  expect(countAlerts()).toBe(0);
  await server.advanceTime(1);
  expect(countAlerts()).toBe(1);
};

beforeEach(async () => {
  // The check-in is at 7:00 AM, and the grace end at 8:00 PM.
  client = await createMonitoredUser(server, {
    timezone: 'America/New_York',
    reminderSmsEnabled: true,
  });
});

describe('after an outage of 30 hours', () => {
  test('a user without a check-in receives the reminder SMS immediately, and the alert follows the hold', async () => {
    await server.advanceTime(30 * HOUR_MS);
    expect(listUserTexts()).toEqual([expect.stringContaining('at 1:30 PM.')]);
    await expectAlertAfter(30 * MINUTE_MS);
  });

  test('a queued check-in prevents the alert', async () => {
    await server.advanceTime(30 * HOUR_MS);
    for (const hour of [11, 22]) {
      await client.checkIn({ at: formatElapsedTime(hour * HOUR_MS) });
    }
    await expectAlertAfter(5 * HOUR_MS);
  });

  test('a queued check-in that is a cycle old keeps the hold', async () => {
    server.clock.advanceBy(30 * HOUR_MS);
    expect(
      (await client.checkIn({ at: formatElapsedTime(11 * HOUR_MS) })).body
        .outcome,
    ).toBe('tooOld');
    await expectAlertAfter(30 * MINUTE_MS);
  });

  test('GET /cycle gives the held grace end before any scheduler pass', async () => {
    server.clock.advanceBy(30 * HOUR_MS);
    expect(await client.getBody('/cycle')).toMatchObject({
      state: 'InGrace',
      graceEndsAt: formatElapsedTime(30.5 * HOUR_MS),
    });
    await expectAlertAfter(30 * MINUTE_MS);
  });

  test('only the last reminder is pushed', async () => {
    await client.put('/push-token', { deviceToken: 'device-1' });
    await server.advanceTime(30 * HOUR_MS);
    expect(server.pushGateway.drainQueue()).toMatchObject([
      { kind: 'final', body: expect.stringContaining('1:30 PM') },
    ]);
  });

  test('a second outage does not hold the cycle again', async () => {
    await server.advanceTime(30 * HOUR_MS);
    await server.advanceTime(HOUR_MS);
    expect(countAlerts()).toBe(1);
  });

  test('one log line gives the end of the hold', async () => {
    await server.advanceTime(30 * HOUR_MS);
    await server.runScheduler();
    expect(server.logLines.map(JSON.parse)).toMatchObject([
      { holdEndsAt: formatElapsedTime(30.5 * HOUR_MS) },
    ]);
  });
});

test('a pause that ended during an outage resumes from its scheduled end, with a hold', async () => {
  await client.post('/pause', { durationDays: 1 });
  await server.advanceTime(2 * DAY_MS);
  expect((await client.getBody('/cycle')).deadlineAt).toBe(
    formatElapsedTime(36 * HOUR_MS),
  );
  await expectAlertAfter(30 * MINUTE_MS);
});

test('an outage of 10 minutes holds for 10 minutes, and a new SMS names the new time', async () => {
  await advanceUptime(server, 12.75 * HOUR_MS);
  await server.advanceTime(10 * MINUTE_MS);
  await server.runScheduler();
  expect(listUserTexts()).toEqual([
    expect.stringContaining('8:00 PM'),
    expect.stringContaining('8:05 PM'),
  ]);
  await expectAlertAfter(10 * MINUTE_MS);
});

test('a check-in that is the first request after an outage cancels an unsent reminder SMS', async () => {
  server.smsSender.setGatewayFailure('rejected');
  await advanceUptime(server, 12.75 * HOUR_MS);
  server.smsSender.setGatewayFailure(null);
  server.clock.advanceBy(10 * MINUTE_MS);
  await client.checkIn();
  await server.runScheduler();
  expect(listUserTexts()).toEqual([]);
});

test('reconciliation reaches the accounts beyond its first batch', async () => {
  const lastIndex = 500;
  await seedUsers(server.db, {
    userCount: lastIndex + 1,
    contactCount: 0,
    settings: { reminderSmsEnabled: true },
    getLastCheckInAt: index =>
      START_TIME - (index === lastIndex ? 12.75 * HOUR_MS : 0),
  });
  await server.runScheduler();
  await server.advanceTime(10 * MINUTE_MS);
  await server.runScheduler();
  expect(
    server.smsSender.listTexts(getSeededUser(lastIndex).phoneE164),
  ).toHaveLength(2);
});

test('a check-in does not wait for the lock of the heartbeat row', async () => {
  server.clock.advanceBy(MINUTE_MS);
  await runTransaction(server.db, async tx => {
    await recordHeartbeat(server.context, tx);
    expect((await client.checkIn()).status).toBe(200);
  });
});
