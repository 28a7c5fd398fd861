import { setTimeout as sleep } from 'node:timers/promises';

import {
  countSmsSegments,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '@stillwell/domain';
import { eq } from 'drizzle-orm';

import { deliveries } from '../../../server/src/db/schema.js';
import {
  GRACE_END_MS,
  runCyclePass,
} from '../../../test/support/alertScenario.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createMonitoredUser,
  USER_PHONE,
} from '../../../test/support/testClient.js';
import { formatElapsedTime } from '../../../test/support/testServer.js';

const server = setUpTestServer();
// The check-in is at 7:00 AM in New York, and the grace end at 8:00 PM.
const SETTINGS = { timezone: 'America/New_York', reminderSmsEnabled: true };
const SMS_DELAY_MS = 12 * HOUR_MS + 40 * MINUTE_MS;

const listUserTexts = () => server.smsSender.listTexts(USER_PHONE);
const countAlerts = () => server.smsSender.listTexts(CONTACT_PHONES[0]).length;

/** Runs a cycle pass, which must leave one SMS to the user in the outbox. */
const queueUserSms = async () => {
  await runCyclePass(server);
  expect(
    await server.db
      .select()
      .from(deliveries)
      .where(eq(deliveries.phoneE164, USER_PHONE)),
  ).toMatchObject([{ status: 'queued' }]);
};

describe('the reminder SMS', () => {
  let client;

  beforeEach(async () => {
    client = await createMonitoredUser(server, SETTINGS);
  });

  test('is sent once, at reminderSmsAt, and names the time of the alert', async () => {
    expect((await client.getBody('/cycle')).reminderSmsAt).toBe(
      formatElapsedTime(SMS_DELAY_MS),
    );
    await server.advanceTime(SMS_DELAY_MS - 1);
    expect(listUserTexts()).toEqual([]);
    await server.advanceTime(1);
    const expected =
      'Please open Stillwell and tap "I\'m OK". Without a check-in, we will text your contacts at 8:00 PM.';
    expect(listUserTexts()).toEqual([expected]);
    expect(countSmsSegments(expected)).toBe(1);
    expect((await client.getBody('/cycle')).reminderSmsAt).toBeNull();
    await server.advanceTime(20 * MINUTE_MS);
    expect([listUserTexts().length, countAlerts()]).toEqual([1, 1]);
  });

  test('is sent again in the next cycle', async () => {
    await server.advanceTime(SMS_DELAY_MS);
    await client.checkIn();
    await server.advanceTime(SMS_DELAY_MS);
    expect(listUserTexts()).toHaveLength(2);
  });

  test('moves with a snooze, and is not repeated after another', async () => {
    await server.advanceTime(SMS_DELAY_MS - 1);
    await client.sendSnooze();
    await server.advanceTime(HOUR_MS);
    expect(listUserTexts()).toEqual([]);
    await server.advanceTime(1);
    await client.sendSnooze();
    await server.advanceTime(HOUR_MS);
    expect(listUserTexts()).toEqual([expect.stringContaining('9:00 PM')]);
  });

  test('is sent only in the cycle that follows a pause', async () => {
    await client.post('/pause', { durationDays: 1 });
    await server.advanceTime(SMS_DELAY_MS);
    expect(listUserTexts()).toEqual([]);
    await server.advanceTime(DAY_MS);
    expect(listUserTexts()).toHaveLength(1);
  });

  test.each([
    ['a check-in', () => client.checkIn()],
    ['a snooze', () => client.sendSnooze()],
    ['a pause', () => client.post('/pause', { durationDays: 1 })],
    [
      'disabling reminderSmsEnabled',
      () => client.patch('/settings', { reminderSmsEnabled: false }),
    ],
    ['the alert', () => server.advanceTime(20 * MINUTE_MS)],
    [
      'a consent change',
      () => Object.assign(server.config, { consentVersion: '2099-01-01' }),
    ],
  ])('is cancelled in the outbox by %s', async (_, changeCycle) => {
    server.clock.advanceBy(SMS_DELAY_MS);
    await queueUserSms();
    await changeCycle();
    await server.runScheduler();
    expect(listUserTexts()).not.toContainEqual(
      expect.stringContaining('8:00 PM'),
    );
  });

  test('is never sent after a check-in that races it', async () => {
    for (let raceIndex = 0; raceIndex < 20; raceIndex += 1) {
      server.clock.setTime(
        Date.parse((await client.getBody('/cycle')).reminderSmsAt),
      );
      // The delay varies which of the two takes the row lock first.
      await Promise.all([
        client.checkIn(),
        sleep(raceIndex / 2).then(() => runCyclePass(server)),
      ]);
      await server.runScheduler();
    }
    expect(server.smsSender.listAttempts()).toEqual([]);
  });

  test('does not delay the alert when it fails', async () => {
    jest
      .spyOn(server.smsSender, 'send')
      .mockResolvedValueOnce({ outcome: 'unknown' });
    await server.advanceTime(GRACE_END_MS - 1);
    expect(server.smsSender.send).toHaveBeenCalledTimes(1);
    await server.advanceTime(1);
    expect(countAlerts()).toBe(1);
  });

  test('is skipped when the alert is already due', async () => {
    await server.advanceTime(GRACE_END_MS);
    expect([listUserTexts().length, countAlerts()]).toEqual([0, 1]);
  });
});

test.each([
  ['2027-03-13T15:00-05:00', '5:00 AM on Sun, Mar 14'],
  ['2027-11-06T15:00-04:00', '3:00 AM on Sun, Nov 7'],
])(
  'after a check-in at %s, before a daylight-saving night, the SMS at 9:30 PM names %s',
  async (checkInTime, expected) => {
    server.clock.setTime(Date.parse(checkInTime));
    await createMonitoredUser(server, SETTINGS);
    await server.advanceTime(6.5 * HOUR_MS - 1);
    expect(listUserTexts()).toEqual([]);
    await server.advanceTime(1);
    expect(listUserTexts()).toEqual([expect.stringContaining(expected)]);
  },
);

describe('the SMS after a day in Alerted', () => {
  let client;

  beforeEach(async () => {
    client = await createMonitoredUser(server);
    await client.patch('/settings', { sleepEndHour: 7 });
    // The alert is at 01:00.
    await server.advanceTime(GRACE_END_MS);
    await server.advanceTime(DAY_MS + 6 * HOUR_MS - 1);
  });

  test('is sent once, and not before the sleep hours end', async () => {
    expect(listUserTexts()).toEqual([]);
    await server.advanceTime(1);
    expect(listUserTexts()).toEqual([
      expect.stringContaining('not watching over you'),
    ]);
    expect(countSmsSegments(listUserTexts()[0])).toBe(1);
    await client.patch('/settings', { graceHours: 3 });
    await server.advanceTime(7 * DAY_MS);
    expect([listUserTexts().length, countAlerts()]).toEqual([1, 1]);
  });

  test('is cancelled in the outbox by a check-in', async () => {
    server.clock.advanceBy(1);
    await queueUserSms();
    await client.checkIn();
    await server.runScheduler();
    expect(listUserTexts()).toEqual([]);
  });
});
