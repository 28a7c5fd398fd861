import {
  applyCheckIn,
  DAY_MS,
  getNextUserSmsTime,
  getReminderSmsTime,
  HOUR_MS,
  INITIAL_CYCLE,
  listObsoleteSmsKinds,
  MINUTE_MS,
  pauseCycle,
  SLEEP_HOUR_OPTIONS,
  stopMonitoring,
  takeDueUserSms,
} from '@stillwell/domain';
import fc from 'fast-check';

import { getZoneFormatter } from '../../test/support/formatters.js';
import {
  ACTIVE_CYCLE,
  ALERTED_CYCLE,
  CHECK_IN_AT,
  createActiveCycle,
  GRACE_ENDS_AT,
  PROPERTY_OPTIONS,
  SETTINGS,
  SETTINGS_ARBITRARY,
  snoozeCycle,
  UTC_FORMATTER,
} from './fixtures.js';

const SMS_AT = GRACE_ENDS_AT - 20 * MINUTE_MS;

const takeSms = (cycle, now) =>
  takeDueUserSms(cycle, SETTINGS, now, UTC_FORMATTER);

const REMINDED_CYCLE = takeSms(ACTIVE_CYCLE, SMS_AT).cycle;

const createCycleEndingAt = graceEnd =>
  createActiveCycle(Date.parse(graceEnd) - 13 * HOUR_MS);

const getSmsTime = (cycle, overrides, timezone = 'UTC') =>
  getReminderSmsTime(
    cycle,
    { ...SETTINGS, ...overrides },
    getZoneFormatter(timezone).getUtcOffsetMin,
  );

describe('getReminderSmsTime', () => {
  test.each([
    ['UTC', '2027-01-07T17:00Z', '2027-01-07T16:40Z'],
    ['UTC', '2027-01-07T22:19Z', '2027-01-07T21:59Z'],
    ['UTC', '2027-01-07T22:20Z', '2027-01-07T21:30Z'],
    ['UTC', '2027-01-08T08:19Z', '2027-01-07T21:30Z'],
    ['UTC', '2027-01-08T08:20Z', '2027-01-08T08:00Z'],
    ['Asia/Kathmandu', '2027-01-08T03:00+05:45', '2027-01-07T21:30+05:45'],
    // The offset changes during the night.
    ['America/New_York', '2027-03-14T08:19-04:00', '2027-03-13T21:30-05:00'],
    ['America/New_York', '2027-03-14T08:20-04:00', '2027-03-14T08:00-04:00'],
    ['America/New_York', '2027-11-07T01:30-05:00', '2027-11-06T21:30-04:00'],
  ])('in %s, the grace end %s gives %s', (timezone, graceEnd, expected) => {
    expect(getSmsTime(createCycleEndingAt(graceEnd), {}, timezone)).toBe(
      Date.parse(expected),
    );
  });

  test.each([
    [8, 16, '2027-01-08T12:00Z', '2027-01-08T07:30Z'],
    [8, 16, '2027-01-08T03:00Z', '2027-01-08T02:40Z'],
    [22, 11, '2027-01-08T09:59Z', '2027-01-07T21:30Z'],
    // The check-in answered the evening reminder.
    [22, 11, '2027-01-08T10:00Z', '2027-01-08T09:40Z'],
  ])(
    'with sleep hours %i to %i, the grace end %s gives %s',
    (sleepStartHour, sleepEndHour, graceEnd, expected) => {
      expect(
        getSmsTime(createCycleEndingAt(graceEnd), {
          sleepStartHour,
          sleepEndHour,
        }),
      ).toBe(Date.parse(expected));
    },
  );

  test.each([
    ['2027-01-07T17:00Z', '2027-01-07T16:10Z', '2027-01-07T17:40Z'],
    ['2027-01-07T22:10Z', '2027-01-07T21:29Z', '2027-01-07T21:30Z'],
    ['2027-01-07T22:10Z', '2027-01-07T21:31Z', '2027-01-07T22:50Z'],
  ])(
    'the grace end %s with a snooze at %s gives %s',
    (graceEnd, snoozeTime, expected) => {
      const cycle = snoozeCycle(
        createCycleEndingAt(graceEnd),
        Date.parse(snoozeTime),
      );
      expect(getSmsTime(cycle)).toBe(Date.parse(expected));
    },
  );

  test.each([
    ['the SMS is switched off', ACTIVE_CYCLE, { reminderSmsEnabled: false }],
    ['the SMS is queued', REMINDED_CYCLE, {}],
    ['a snooze follows the SMS', snoozeCycle(REMINDED_CYCLE, SMS_AT), {}],
    [
      'a check-in that is a cycle old follows the SMS',
      applyCheckIn(
        REMINDED_CYCLE,
        SETTINGS,
        { at: CHECK_IN_AT + MINUTE_MS },
        SMS_AT,
      ).cycle,
      {},
    ],
    ['the state is Alerted', ALERTED_CYCLE, {}],
    ['the state is null', INITIAL_CYCLE, {}],
  ])('is null when %s', (_, cycle, overrides) => {
    expect(getSmsTime(cycle, overrides)).toBeNull();
  });

  test('is after any pause and at least 20 minutes before the alert, for any settings', () => {
    const hourArbitrary = fc.constantFrom(...SLEEP_HOUR_OPTIONS);
    fc.assert(
      fc.property(
        SETTINGS_ARBITRARY,
        fc.record({
          sleepStartHour: hourArbitrary,
          sleepEndHour: hourArbitrary,
        }),
        fc.noBias(fc.nat(365 * 24 * 60)),
        fc.boolean(),
        (timing, sleepHours, elapsedMin, isPaused) => {
          const now = CHECK_IN_AT + elapsedMin * MINUTE_MS;
          const activeCycle = createActiveCycle(now, timing);
          const cycle = isPaused
            ? pauseCycle(activeCycle, timing, 1, now)
            : activeCycle;
          const smsAt = getSmsTime(cycle, sleepHours, 'America/New_York');
          expect(smsAt).toBeGreaterThan(cycle.pausedUntil ?? now);
          expect(smsAt).toBeLessThanOrEqual(cycle.graceEndsAt - 20 * MINUTE_MS);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  ['reminder', ACTIVE_CYCLE, SMS_AT],
  ['stillAlerted', ALERTED_CYCLE, GRACE_ENDS_AT + DAY_MS],
])(
  'takeDueUserSms returns the %s SMS once, from its due time',
  (kind, cycle, dueAt) => {
    expect(takeSms(cycle, dueAt - 1)).toEqual({ cycle });
    const result = takeSms(cycle, dueAt);
    expect(result).toMatchObject({
      sms: { kind },
      cycle: { graceEndsAt: GRACE_ENDS_AT },
    });
    expect(takeSms(result.cycle, dueAt + 1)).toEqual({ cycle: result.cycle });
  },
);

test.each([
  ['2027-01-07T21:59-05:00', '2027-01-08T21:59-05:00'],
  ['2027-01-07T22:00-05:00', '2027-01-09T07:00-05:00'],
  ['2027-01-07T03:39-05:00', '2027-01-08T07:00-05:00'],
  ['2027-01-07T07:01-05:00', '2027-01-08T07:01-05:00'],
  ['2027-03-12T23:00-05:00', '2027-03-14T07:00-04:00'],
])(
  'after an alert at %s, the stillAlerted SMS is due at %s',
  (alertTime, expectedTime) => {
    expect(
      getNextUserSmsTime(
        { ...ALERTED_CYCLE, lastAlertAt: Date.parse(alertTime) },
        { ...SETTINGS, sleepStartHour: 22, sleepEndHour: 7 },
        getZoneFormatter('America/New_York').getUtcOffsetMin,
      ),
    ).toBe(Date.parse(expectedTime));
  },
);

const checkIn = cycle =>
  applyCheckIn(cycle, SETTINGS, { at: GRACE_ENDS_AT }, GRACE_ENDS_AT).cycle;

test.each([
  ['an ordinary check-in', [], ACTIVE_CYCLE, checkIn],
  ['no change', [], REMINDED_CYCLE, cycle => cycle],
  ['a check-in after the SMS', ['reminder'], REMINDED_CYCLE, checkIn],
  [
    'a stop after the SMS',
    ['reminder'],
    REMINDED_CYCLE,
    cycle => stopMonitoring(cycle, 'noContacts'),
  ],
  ['a check-in while Alerted', ['stillAlerted'], ALERTED_CYCLE, checkIn],
  ['a restart', ['stopped'], INITIAL_CYCLE, checkIn],
])(
  'after %s, the obsolete SMS kinds are %j',
  (_, expected, cycle, updateCycle) => {
    expect(listObsoleteSmsKinds(cycle, updateCycle(cycle), SETTINGS)).toEqual(
      expected,
    );
  },
);
