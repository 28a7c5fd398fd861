import {
  advanceCycle,
  DAY_MS,
  getNextActionTime,
  HOUR_MS,
  INITIAL_CYCLE,
  MINUTE_MS,
} from '@stillwell/domain';

import {
  ACTIVE_CYCLE,
  ALERTED_CYCLE,
  DEADLINE_AT,
  GRACE_ENDS_AT,
  PAUSED_CYCLE,
  PAUSED_UNTIL,
  SETTINGS,
  snoozeCycle,
} from './fixtures.js';

const LEAD_AT = DEADLINE_AT - 30 * MINUTE_MS;
const FINAL_AT = GRACE_ENDS_AT - 30 * MINUTE_MS;

const getActionName = ({ isAlertDue, reminder, resumedAt }) =>
  (isAlertDue && 'alert') || reminder?.kind || (resumedAt && 'resume') || null;

/** Runs `cycle` as the scheduler would, and lists each [time, action name]. */
const listActions = (cycle, settings = SETTINGS) => {
  const at = getNextActionTime(cycle, settings);
  if (at === null) {
    return [];
  }
  const result = advanceCycle(cycle, settings, at);
  return [[at, getActionName(result)], ...listActions(result.cycle, settings)];
};

describe('a missed cycle', () => {
  test.each([
    [0, []],
    [30, [[LEAD_AT, 'lead']]],
    [60, [[DEADLINE_AT - HOUR_MS, 'lead']]],
  ])(
    'with a lead time of %i minutes has each reminder once, then one alert',
    (reminderLeadMin, leadActions) => {
      expect(
        listActions(ACTIVE_CYCLE, { ...SETTINGS, reminderLeadMin }),
      ).toEqual([
        ...leadActions,
        [DEADLINE_AT, 'deadline'],
        [FINAL_AT, 'final'],
        [GRACE_ENDS_AT, 'alert'],
      ]);
    },
  );

  test.each([
    [null, 'lead', LEAD_AT],
    ['lead', 'deadline', DEADLINE_AT],
    ['deadline', 'final', FINAL_AT],
    ['final', 'alert', GRACE_ENDS_AT],
  ])('skips action %s from the time that %s is due', (before, after, at) => {
    const actionNames = [at - 1, at, at + 1].map(now =>
      getActionName(advanceCycle(ACTIVE_CYCLE, SETTINGS, now)),
    );
    expect(actionNames).toEqual([before, after, after]);
  });

  test('repeats the final reminder after a snooze', () => {
    const { cycle } = advanceCycle(ACTIVE_CYCLE, SETTINGS, FINAL_AT);
    expect(listActions(snoozeCycle(cycle, FINAL_AT + MINUTE_MS))).toEqual([
      [FINAL_AT + HOUR_MS, 'final'],
      [GRACE_ENDS_AT + HOUR_MS, 'alert'],
    ]);
  });
});

describe('a pause', () => {
  test.each([
    [-1, null],
    [0, 'resume'],
    [1, 'resume'],
  ])('%i ms from its end has action %s', (offsetMs, expected) => {
    expect(
      getActionName(
        advanceCycle(PAUSED_CYCLE, SETTINGS, PAUSED_UNTIL + offsetMs),
      ),
    ).toBe(expected);
  });

  test('is followed by a whole cycle', () => {
    expect(listActions(PAUSED_CYCLE)).toEqual([
      [PAUSED_UNTIL, 'resume'],
      [PAUSED_UNTIL + 11.5 * HOUR_MS, 'lead'],
      [PAUSED_UNTIL + 12 * HOUR_MS, 'deadline'],
      [PAUSED_UNTIL + 12.5 * HOUR_MS, 'final'],
      [PAUSED_UNTIL + 13 * HOUR_MS, 'alert'],
    ]);
  });
});

describe('30 days late', () => {
  const now = PAUSED_UNTIL + 30 * DAY_MS;

  test('an overdue cycle has one alert and no reminder', () => {
    expect(advanceCycle(ACTIVE_CYCLE, SETTINGS, now)).toEqual({
      isAlertDue: true,
      cycle: {
        ...ACTIVE_CYCLE,
        state: 'Alerted',
        lastAlertAt: now,
        isStillAlertedSmsPending: true,
      },
    });
  });

  test('a pause resumes from its scheduled end', () => {
    expect(advanceCycle(PAUSED_CYCLE, SETTINGS, now)).toMatchObject({
      resumedAt: PAUSED_UNTIL,
      isAlertDue: true,
      cycle: { deadlineAt: PAUSED_UNTIL + 12 * HOUR_MS },
    });
  });

  test.each([ALERTED_CYCLE, INITIAL_CYCLE])(
    'state $state has no action',
    cycle => {
      expect(advanceCycle(cycle, SETTINGS, now)).toEqual({ cycle });
      expect(getNextActionTime(cycle, SETTINGS)).toBeNull();
    },
  );
});
