import {
  DAY_MS,
  HOUR_MS,
  listPushReminderTimes,
  listReminders,
  MINUTE_MS,
} from '@stillwell/domain';
import fc from 'fast-check';

import { getZoneFormatter } from '../../test/support/formatters.js';
import {
  createActiveCycle,
  PROPERTY_OPTIONS,
  SETTINGS,
  SETTINGS_ARBITRARY,
} from './fixtures.js';

const listDeadlineReminders = (deadline, timezone = 'UTC', overrides = {}) => {
  const settings = { ...SETTINGS, ...overrides };
  const now = new Date(deadline) - settings.cycleHours * HOUR_MS;
  return listReminders(
    createActiveCycle(now, settings),
    settings,
    now,
    getZoneFormatter(timezone),
  );
};

const listEveningTimes = (...parameters) =>
  listDeadlineReminders(...parameters)
    .filter(({ kind }) => kind === 'evening')
    .map(({ at }) => at);

const EVENING_AT = Date.parse('2027-01-07T21:00Z');

test.each([
  ['2027-01-07T18:59:59.999Z', []],
  ['2027-01-07T19:00:00.000Z', [EVENING_AT]],
  ['2027-01-07T19:00:00.001Z', [EVENING_AT]],
  ['2027-01-07T23:59:59.999Z', [EVENING_AT]],
  ['2027-01-08T00:00:00.000Z', [EVENING_AT]],
  ['2027-01-08T07:59:59.999Z', [EVENING_AT]],
  ['2027-01-08T08:00:00.000Z', []],
  ['2027-01-08T08:00:00.001Z', []],
])(
  'covers a grace time of 3 hours that overlaps 10 PM to 8 AM (deadline %s)',
  (deadline, expected) => {
    expect(listEveningTimes(deadline, 'UTC', { graceHours: 3 })).toEqual(
      expected,
    );
  },
);

const ZONE_CASES = [
  ['Asia/Seoul', '2027-01-08T02:00+09:00', '2027-01-07T21:00+09:00'],
  ['Asia/Kathmandu', '2027-01-08T07:50+05:45', '2027-01-07T21:00+05:45'],
  ['America/St_Johns', '2027-01-07T22:10-03:30', '2027-01-07T21:00-03:30'],
  ['Pacific/Kiritimati', '2027-01-01T01:00+14:00', '2026-12-31T21:00+14:00'],
  ['Pacific/Pago_Pago', '2027-01-07T23:00-11:00', '2027-01-07T21:00-11:00'],
  // The offset changes between the reminder and the deadline.
  ['America/New_York', '2027-03-14T07:30-04:00', '2027-03-13T21:00-05:00'],
  ['America/New_York', '2027-11-07T01:30-05:00', '2027-11-06T21:00-04:00'],
  ['Europe/London', '2027-03-28T02:00+01:00', '2027-03-27T21:00+00:00'],
  ['Europe/London', '2027-10-31T07:59+00:00', '2027-10-30T21:00+01:00'],
  ['Australia/Lord_Howe', '2027-10-03T05:00+11:00', '2027-10-02T21:00+10:30'],
  ['America/Santiago', '2024-04-06T23:30-04:00', '2024-04-06T21:00-03:00'],
  ['America/Santiago', '2024-09-08T01:00-03:00', '2024-09-07T21:00-04:00'],
];

test.each(ZONE_CASES)(
  'in %s, the deadline %s has it at %s',
  (timezone, deadline, expected) => {
    expect(listEveningTimes(deadline, timezone)).toEqual([
      Date.parse(expected),
    ]);
  },
);

test('is omitted when a daylight-saving change moves the deadline to 8 AM', () => {
  expect(
    listEveningTimes('2027-03-14T08:00-04:00', 'America/New_York'),
  ).toEqual([]);
});

test('is omitted when switched off', () => {
  expect(
    listEveningTimes('2027-01-08T02:00Z', 'UTC', {
      eveningReminderEnabled: false,
    }),
  ).toEqual([]);
});

test.each([
  ['2027-01-07T21:19:59.999Z', [EVENING_AT]],
  ['2027-01-07T21:20:00.000Z', []],
  ['2027-01-07T21:30:00.000Z', []],
  ['2027-01-07T21:40:00.000Z', []],
  ['2027-01-07T21:40:00.001Z', [EVENING_AT]],
])(
  'merges into a lead reminder within 10 minutes of it (deadline %s)',
  (deadline, expected) => {
    expect(listEveningTimes(deadline)).toEqual(expected);
    expect(listDeadlineReminders(deadline).map(({ kind }) => kind)).toContain(
      'lead',
    );
  },
);

test.each([
  [20, 5, '2027-01-08T04:59Z', ['2027-01-07T19:00Z']],
  [20, 5, '2027-01-08T05:00Z', []],
  [2, 11, '2027-01-08T10:59Z', ['2027-01-08T01:00Z']],
  [2, 11, '2027-01-07T23:00Z', []],
  [0, 8, '2027-01-08T03:00Z', ['2027-01-07T23:00Z']],
  [16, 0, '2027-01-07T23:59Z', ['2027-01-07T15:00Z']],
  [8, 16, '2027-01-08T12:00Z', ['2027-01-08T07:00Z']],
  [8, 16, '2027-01-08T03:00Z', []],
  [3, 3, '2027-01-08T03:00Z', []],
])(
  'with sleep hours %i to %i, the deadline %s has it at %j',
  (sleepStartHour, sleepEndHour, deadline, expected) => {
    expect(
      listEveningTimes(deadline, 'UTC', { sleepStartHour, sleepEndHour }),
    ).toEqual(expected.map(Date.parse));
  },
);

test('gives the local time and date of the alert, which stay true past midnight', () => {
  expect(
    listDeadlineReminders('2027-01-08T02:00+09:00', 'Asia/Seoul')[0],
  ).toMatchObject({
    kind: 'evening',
    body: expect.stringContaining('3:00 AM on Fri, Jan 8'),
    snoozeAllowed: false,
  });
});

test('is not pushed by the server', () => {
  const cycle = createActiveCycle(Date.parse('2027-01-07T14:00Z'));
  expect(
    listPushReminderTimes(cycle, SETTINGS).map(({ kind }) => kind),
  ).toEqual(['lead', 'deadline', 'final']);
});

test.each([...new Set(ZONE_CASES.map(([timezone]) => timezone))])(
  'in %s, only an overnight cycle gains a reminder, at the preceding 9 PM',
  timeZone => {
    const { format } = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      timeStyle: 'short',
    });
    const isNight = time => format(time) >= '22:00' || format(time) < '08:00';
    const stepMs = 15 * MINUTE_MS;
    const findPrecedingEvening = time =>
      format(time) === '21:00' ? time : findPrecedingEvening(time - stepMs);
    const deadlineArbitrary = fc
      .nat((365 * DAY_MS) / stepMs)
      .map(stepCount => EVENING_AT + stepCount * stepMs);

    fc.assert(
      fc.property(
        fc.noBias(deadlineArbitrary),
        SETTINGS_ARBITRARY,
        (deadlineAt, settings) => {
          const listTimes = eveningReminderEnabled =>
            listDeadlineReminders(deadlineAt, timeZone, {
              ...settings,
              eveningReminderEnabled,
            }).map(({ at }) => at);
          const eveningTimes = [
            deadlineAt,
            deadlineAt + settings.graceHours * HOUR_MS,
          ]
            .filter(isNight)
            .map(findPrecedingEvening);
          const expected = new Set([...listTimes(false), ...eveningTimes]);
          expect(listTimes(true)).toEqual(
            [...expected].sort((first, second) => first - second),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  },
);
