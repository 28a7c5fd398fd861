import {
  DAY_MS,
  HOUR_MS,
  INITIAL_CYCLE,
  listReminders,
  MINUTE_MS,
  pauseCycle,
} from '@stillwell/domain';

import { getZoneFormatter } from '../../test/support/formatters.js';
import {
  ACTIVE_CYCLE,
  ALERTED_CYCLE,
  CHECK_IN_AT,
  createActiveCycle,
  DEADLINE_AT,
  GRACE_ENDS_AT,
  PAUSED_AT,
  PAUSED_CYCLE,
  PAUSED_UNTIL,
  SETTINGS,
  snoozeCycle,
  UTC_FORMATTER,
} from './fixtures.js';

const listUtcReminders = (cycle, now, overrides) =>
  listReminders(cycle, { ...SETTINGS, ...overrides }, now, UTC_FORMATTER);

const filterByKind = (reminders, kind) =>
  reminders.filter(reminder => reminder.kind === kind);

describe('before the alert', () => {
  test('each reminder gives the alert time and whether a snooze is allowed', () => {
    const body = expect.stringContaining('1:00 PM');
    expect(
      listUtcReminders(ACTIVE_CYCLE, CHECK_IN_AT).slice(0, 3),
    ).toMatchObject([
      {
        kind: 'lead',
        at: DEADLINE_AT - 30 * MINUTE_MS,
        body,
        snoozeAllowed: false,
      },
      {
        kind: 'deadline',
        at: DEADLINE_AT,
        expiresAt: GRACE_ENDS_AT,
        body,
        snoozeAllowed: true,
      },
      {
        kind: 'final',
        at: GRACE_ENDS_AT - 30 * MINUTE_MS,
        body,
        snoozeAllowed: true,
      },
    ]);
  });

  test.each([
    [-1, 'deadline'],
    [0, 'final'],
    [1, 'final'],
  ])('%i ms from the deadline the next reminder is %s', (offsetMs, kind) => {
    expect(listUtcReminders(ACTIVE_CYCLE, DEADLINE_AT + offsetMs)[0].kind).toBe(
      kind,
    );
  });

  test('2 snoozes move the final reminder and remove its snooze action', () => {
    const cycle = snoozeCycle(
      snoozeCycle(ACTIVE_CYCLE, DEADLINE_AT),
      GRACE_ENDS_AT,
    );
    expect(listUtcReminders(cycle, GRACE_ENDS_AT)[0]).toMatchObject({
      kind: 'final',
      at: GRACE_ENDS_AT + 90 * MINUTE_MS,
      body: expect.stringContaining('3:00 PM'),
      snoozeAllowed: false,
    });
  });

  test('a paused cycle lists the reminders that follow the pause', () => {
    expect(listUtcReminders(PAUSED_CYCLE, PAUSED_AT)[1]).toMatchObject({
      kind: 'lead',
      at: PAUSED_UNTIL + 11.5 * HOUR_MS,
    });
  });
});

describe('the end of a pause', () => {
  const listPauseReminders = (pauseEnd, overrides) => {
    const now = Date.parse(pauseEnd) - DAY_MS;
    return listUtcReminders(
      pauseCycle(createActiveCycle(now), SETTINGS, 1, now),
      now,
      overrides,
    );
  };

  test.each([
    ['2027-01-09T15:00Z', '2027-01-09T13:00Z', 'at 3:00 PM.'],
    ['2027-01-09T23:59Z', '2027-01-09T21:59Z', 'at 11:59 PM.'],
    ['2027-01-09T03:00Z', '2027-01-08T21:00Z', 'at 3:00 AM on Sat, Jan 9.'],
    ['2027-01-09T09:59Z', '2027-01-08T21:00Z', 'at 9:59 AM on Sat, Jan 9.'],
  ])(
    'at %s is announced outside the sleep hours, at %s',
    (pauseEnd, expected, text) => {
      expect(listPauseReminders(pauseEnd)[0]).toMatchObject({
        kind: 'pauseEnding',
        at: Date.parse(expected),
        expiresAt: Date.parse(pauseEnd),
        body: expect.stringContaining(text),
        snoozeAllowed: false,
      });
    },
  );

  test('precedes every request to check in, also with long sleep hours', () => {
    const reminders = listPauseReminders('2027-01-09T21:30Z', {
      sleepEndHour: 12,
    });
    expect(reminders.slice(0, 2)).toMatchObject([
      { kind: 'pauseEnding' },
      { kind: 'lead' },
    ]);
  });
});

describe('from the alert', () => {
  test('one reminder is at the grace end, then one each morning for a week', () => {
    const mornings = [1, 2, 3, 4, 5, 6, 7].map(dayCount => ({
      kind: 'morning',
      at: CHECK_IN_AT + dayCount * DAY_MS + 9 * HOUR_MS,
      snoozeAllowed: false,
    }));
    expect(listUtcReminders(ACTIVE_CYCLE, GRACE_ENDS_AT - 1)).toMatchObject([
      { kind: 'alerted', at: GRACE_ENDS_AT, snoozeAllowed: false },
      ...mornings,
    ]);
    expect(listUtcReminders(ALERTED_CYCLE, GRACE_ENDS_AT)).toMatchObject(
      mornings,
    );
  });

  test.each([
    ['2027-01-08T07:59:59.999Z', '2027-01-08T09:00Z'],
    ['2027-01-08T08:00:00.000Z', '2027-01-09T09:00Z'],
    ['2027-01-08T23:30:00.000Z', '2027-01-09T09:00Z'],
  ])('at %s the first morning reminder is at %s', (graceEnd, expected) => {
    const cycle = createActiveCycle(Date.parse(graceEnd) - 13 * HOUR_MS);
    const [first] = filterByKind(
      listUtcReminders(cycle, CHECK_IN_AT),
      'morning',
    );
    expect(first.at).toBe(Date.parse(expected));
  });

  test.each([
    [5, '2027-01-08T06:00Z'],
    [15, '2027-01-07T16:00Z'],
    [23, '2027-01-08T00:00Z'],
  ])(
    'with sleepEndHour %i the first morning reminder is at %s',
    (sleepEndHour, expected) => {
      expect(
        listUtcReminders(ALERTED_CYCLE, GRACE_ENDS_AT, { sleepEndHour })[0].at,
      ).toBe(Date.parse(expected));
    },
  );

  test('each reminder expires at the next one', () => {
    const reminders = listUtcReminders(ALERTED_CYCLE, -Infinity);
    expect(reminders[0].kind).toBe('alerted');
    expect(reminders.map(({ expiresAt }) => expiresAt)).toEqual([
      ...reminders.slice(1).map(({ at }) => at),
      null,
    ]);
  });

  test('morning reminders stay at 9 AM across a daylight-saving change', () => {
    const now = Date.parse('2027-03-12T08:00-05:00');
    const reminders = listReminders(
      createActiveCycle(now),
      SETTINGS,
      now,
      getZoneFormatter('America/New_York'),
    );
    expect(filterByKind(reminders, 'morning').slice(0, 2)).toMatchObject([
      { at: Date.parse('2027-03-13T09:00-05:00') },
      { at: Date.parse('2027-03-14T09:00-04:00') },
    ]);
  });
});

test('reminder ids are unique, so no notification replaces another', () => {
  const cycle = createActiveCycle(CHECK_IN_AT + 14 * HOUR_MS);
  const ids = listUtcReminders(cycle, CHECK_IN_AT).map(({ id }) => id);
  expect(new Set(ids).size).toBe(12);
});

test('an unmonitored cycle has no reminders', () => {
  expect(listUtcReminders(INITIAL_CYCLE, CHECK_IN_AT)).toEqual([]);
});
