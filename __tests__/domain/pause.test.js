import {
  applySettingsChange,
  DAY_MS,
  getResumeTime,
  HOUR_MS,
  INITIAL_CYCLE,
  listPauseDaysOptions,
  pauseCycle,
  resumeCycle,
} from '@stillwell/domain';

import {
  ACTIVE_CYCLE,
  ALERTED_CYCLE,
  DEADLINE_AT,
  GRACE_ENDS_AT,
  matchError,
  PAUSED_CYCLE,
  PAUSED_UNTIL,
  SETTINGS,
  snoozeCycle,
} from './fixtures.js';

const LONGEST_SETTINGS = { ...SETTINGS, cycleHours: 48, graceHours: 6 };

describe('pauseCycle', () => {
  test.each([
    ['Active', 1, ACTIVE_CYCLE, DEADLINE_AT - 1],
    ['InGrace', 7, ACTIVE_CYCLE, GRACE_ENDS_AT - 1],
    ['snoozed', 3, snoozeCycle(ACTIVE_CYCLE, DEADLINE_AT), GRACE_ENDS_AT],
    ['Paused', 1, PAUSED_CYCLE, DEADLINE_AT],
    ['Paused', 7, PAUSED_CYCLE, PAUSED_UNTIL - 1],
  ])('pauses a cycle that is %s for %i days', (_, durationDays, cycle, now) => {
    const pausedUntil = now + durationDays * DAY_MS;
    expect(pauseCycle(cycle, SETTINGS, durationDays, now)).toMatchObject({
      state: 'Paused',
      pausedUntil,
      lastCheckInAt: cycle.lastCheckInAt,
      deadlineAt: pausedUntil + 12 * HOUR_MS,
      graceEndsAt: pausedUntil + 13 * HOUR_MS,
      snoozeCount: 0,
    });
  });

  test.each([
    ['an alert is due', ACTIVE_CYCLE, 'checkInRequired'],
    ['an alert is queued', ALERTED_CYCLE, 'checkInRequired'],
    ['nothing is monitored', INITIAL_CYCLE, 'notMonitoring'],
  ])('throws when %s', (_, cycle, code) => {
    expect(() => pauseCycle(cycle, SETTINGS, 1, GRACE_ENDS_AT)).toThrow(
      matchError(code),
    );
  });
});

describe('resumeCycle', () => {
  test.each([
    [-DAY_MS, PAUSED_UNTIL - DAY_MS],
    [-1, PAUSED_UNTIL - 1],
    [0, PAUSED_UNTIL],
    [1, PAUSED_UNTIL],
  ])(
    'counts from the earlier of now and the scheduled end (%i ms)',
    (offsetMs, resumedAt) => {
      const now = PAUSED_UNTIL + offsetMs;
      expect(getResumeTime(PAUSED_CYCLE, now)).toBe(resumedAt);
      expect(resumeCycle(PAUSED_CYCLE, SETTINGS, now)).toMatchObject({
        state: 'Active',
        pausedUntil: null,
        lastCheckInAt: PAUSED_CYCLE.lastCheckInAt,
        deadlineAt: resumedAt + 12 * HOUR_MS,
      });
    },
  );

  test('keeps a snooze made after the scheduled end', () => {
    const now = PAUSED_CYCLE.deadlineAt;
    expect(
      resumeCycle(snoozeCycle(PAUSED_CYCLE, now), SETTINGS, now),
    ).toMatchObject({
      snoozeCount: 1,
      graceEndsAt: now + 2 * HOUR_MS,
    });
  });

  test('ignores settings changed after the scheduled end', () => {
    expect(
      resumeCycle(PAUSED_CYCLE, LONGEST_SETTINGS, PAUSED_UNTIL + 1).graceEndsAt,
    ).toBe(PAUSED_CYCLE.graceEndsAt);
  });
});

describe('applySettingsChange', () => {
  test.each([ACTIVE_CYCLE, ALERTED_CYCLE, INITIAL_CYCLE])(
    'changes nothing in state $state',
    cycle => {
      expect(applySettingsChange(cycle, LONGEST_SETTINGS, DEADLINE_AT)).toEqual(
        cycle,
      );
    },
  );

  test.each([
    [-1, 54],
    [0, 13],
    [1, 13],
  ])(
    '%i ms from the end of a pause, the grace end follows it by %i hours',
    (offsetMs, hourCount) => {
      const cycle = applySettingsChange(
        PAUSED_CYCLE,
        LONGEST_SETTINGS,
        PAUSED_UNTIL + offsetMs,
      );
      expect(cycle.graceEndsAt).toBe(PAUSED_UNTIL + hourCount * HOUR_MS);
    },
  );
});

test.each([
  ['no pause', null, [1, 2, 3, 4, 5, 6, 7]],
  ['a pause that has ended', -DAY_MS, [1, 2, 3, 4, 5, 6, 7]],
  ['2 hours left', 2 * HOUR_MS, [1, 2, 3, 4, 5, 6, 7]],
  ['almost 2 days left', 2 * DAY_MS - HOUR_MS, [3, 4, 5, 6, 7]],
  ['almost 7 days left', 7 * DAY_MS - HOUR_MS, [7]],
])('listPauseDaysOptions with %s', (_, pausedUntil, expectedOptions) => {
  expect(listPauseDaysOptions({ pausedUntil }, 0)).toEqual(expectedOptions);
});
