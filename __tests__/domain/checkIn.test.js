import {
  advanceCycle,
  applyCheckIn,
  DAY_MS,
  getCheckInOutcome,
  hasOpenAlert,
  HOUR_MS,
  INITIAL_CYCLE,
  MINUTE_MS,
  SECOND_MS,
  stopMonitoring,
} from '@stillwell/domain';

import {
  ACTIVE_CYCLE,
  ALERTED_CYCLE,
  CHECK_IN_AT,
  createActiveCycle,
  DEADLINE_AT,
  GRACE_ENDS_AT,
  PAUSED_AT,
  PAUSED_CYCLE,
  SETTINGS,
  snoozeCycle,
} from './fixtures.js';

const applyCheckInAt = (cycle, at, now = at) =>
  applyCheckIn(cycle, SETTINGS, { at }, now);

describe('a check-in made now', () => {
  test.each([
    [12, 1, '2027-01-07T12:00Z', '2027-01-07T13:00Z'],
    [24, 3, '2027-01-08T00:00Z', '2027-01-08T03:00Z'],
    [48, 6, '2027-01-09T00:00Z', '2027-01-09T06:00Z'],
  ])(
    'starts a %i-hour cycle with %i hours of grace',
    (cycleHours, graceHours, deadline, graceEnd) => {
      expect(
        createActiveCycle(CHECK_IN_AT, { cycleHours, graceHours }),
      ).toMatchObject({
        deadlineAt: Date.parse(deadline),
        graceEndsAt: Date.parse(graceEnd),
      });
    },
  );

  test.each([
    ['unmonitored', INITIAL_CYCLE, CHECK_IN_AT],
    ['Active', ACTIVE_CYCLE, DEADLINE_AT - 1],
    ['Due', ACTIVE_CYCLE, DEADLINE_AT],
    ['InGrace', ACTIVE_CYCLE, GRACE_ENDS_AT - 1],
    ['snoozed', snoozeCycle(ACTIVE_CYCLE, DEADLINE_AT), GRACE_ENDS_AT],
    ['Alerted', ALERTED_CYCLE, GRACE_ENDS_AT + 30 * DAY_MS],
    ['Paused', PAUSED_CYCLE, PAUSED_AT + DAY_MS],
  ])('restarts a cycle that is %s', (_, cycle, at) => {
    expect(applyCheckInAt(cycle, at)).toMatchObject({
      effect: 'started',
      cycle: {
        state: 'Active',
        stopReason: null,
        lastCheckInAt: at,
        deadlineAt: at + 12 * HOUR_MS,
        graceEndsAt: at + 13 * HOUR_MS,
        snoozeCount: 0,
        pausedUntil: null,
      },
    });
  });

  test.each([-DAY_MS, DAY_MS])(
    'counts at server time with a clock skew of %i ms',
    skewMs => {
      const at = DEADLINE_AT + skewMs;
      expect(
        applyCheckIn(
          ACTIVE_CYCLE,
          SETTINGS,
          { at, deviceTime: at },
          DEADLINE_AT,
        ),
      ).toMatchObject({
        effect: 'started',
        at: DEADLINE_AT,
        cycle: { lastCheckInAt: DEADLINE_AT },
      });
    },
  );

  test.each([
    [4999, 'duplicate', DEADLINE_AT],
    [5000, 'started', DEADLINE_AT + 5000],
    [5001, 'started', DEADLINE_AT + 5001],
  ])('%i ms after the previous one is %s', (delayMs, effect, deadlineAt) => {
    expect(applyCheckInAt(ACTIVE_CYCLE, CHECK_IN_AT + delayMs)).toMatchObject({
      effect,
      cycle: { deadlineAt },
    });
  });
});

describe('a check-in synced late', () => {
  test('counts from its own time', () => {
    const { cycle } = applyCheckInAt(
      ACTIVE_CYCLE,
      CHECK_IN_AT + HOUR_MS,
      DEADLINE_AT,
    );
    expect(cycle.deadlineAt).toBe(DEADLINE_AT + HOUR_MS);
  });

  test('is only recorded when it precedes the last check-in', () => {
    const at = CHECK_IN_AT - 5 * SECOND_MS;
    expect(applyCheckInAt(ACTIVE_CYCLE, at, CHECK_IN_AT + HOUR_MS)).toEqual({
      effect: 'recorded',
      at,
      cycle: ACTIVE_CYCLE,
    });
  });

  test.each([
    [-1, 'started', { state: 'Active' }],
    [0, 'recorded', ALERTED_CYCLE],
    [1, 'recorded', ALERTED_CYCLE],
  ])(
    'while Alerted, %i ms from its own deadline, is %s',
    (offsetMs, effect, cycle) => {
      const now = DEADLINE_AT + 12 * HOUR_MS + offsetMs;
      expect(applyCheckInAt(ALERTED_CYCLE, DEADLINE_AT, now)).toMatchObject({
        effect,
        cycle,
      });
    },
  );

  test('leaves the alert to the scheduler when its own grace time is over', () => {
    const now = DEADLINE_AT + DAY_MS;
    const { cycle } = applyCheckInAt(ACTIVE_CYCLE, DEADLINE_AT, now);
    expect(cycle).toMatchObject({
      state: 'Active',
      graceEndsAt: DEADLINE_AT + 13 * HOUR_MS,
    });
    expect(advanceCycle(cycle, SETTINGS, now).isAlertDue).toBe(true);
  });

  test('makes no alert due after a change to a shorter cycle', () => {
    const cycle = createActiveCycle(CHECK_IN_AT, {
      ...SETTINGS,
      cycleHours: 48,
    });
    const at = CHECK_IN_AT + HOUR_MS;
    expect(applyCheckInAt(cycle, at, at + DAY_MS)).toEqual({
      effect: 'recorded',
      at,
      cycle: { ...cycle, lastCheckInAt: at },
    });
  });

  test('does not end a second alert when it precedes the first', () => {
    const restarted = applyCheckInAt(
      ALERTED_CYCLE,
      CHECK_IN_AT + 2 * HOUR_MS,
      GRACE_ENDS_AT,
    ).cycle;
    const now = restarted.graceEndsAt;
    const { cycle } = advanceCycle(restarted, SETTINGS, now);
    expect(applyCheckInAt(cycle, GRACE_ENDS_AT - 1, now).effect).toBe(
      'recorded',
    );
    expect(applyCheckInAt(cycle, GRACE_ENDS_AT, now).effect).toBe('started');
  });

  test.each([0, -5 * MINUTE_MS, 5 * MINUTE_MS, -DAY_MS, DAY_MS])(
    'ends a pause unless made before it, with a clock skew of %i ms',
    skewMs => {
      const now = PAUSED_AT + HOUR_MS;
      const results = [-1, 0, 1].map(offsetMs => {
        const operation = {
          at: PAUSED_AT + offsetMs + skewMs,
          deviceTime: now + skewMs,
        };
        const { cycle, at } = applyCheckIn(
          PAUSED_CYCLE,
          SETTINGS,
          operation,
          now,
        );
        return [cycle.state, getCheckInOutcome(cycle, SETTINGS, at, now)];
      });
      expect(results).toEqual([
        ['Paused', 'superseded'],
        ['Active', 'counted'],
        ['Active', 'counted'],
      ]);
    },
  );

  test.each([
    ['starts', INITIAL_CYCLE],
    ['restarts', stopMonitoring(PAUSED_CYCLE, 'setupIncomplete')],
  ])('%s monitoring at server time', (_, cycle) => {
    const now = CHECK_IN_AT + 14 * HOUR_MS;
    expect(applyCheckInAt(cycle, CHECK_IN_AT, now)).toMatchObject({
      effect: 'started',
      at: now,
      cycle: { lastCheckInAt: now, deadlineAt: now + 12 * HOUR_MS },
    });
  });
});

describe('alertEndedAt', () => {
  const now = GRACE_ENDS_AT + 10 * HOUR_MS;

  test.each([
    ['Alerted', ALERTED_CYCLE],
    [
      'stopped after an alert',
      stopMonitoring(ALERTED_CYCLE, 'consentOutdated'),
    ],
  ])(
    'is the server time of the check-in that arrives while %s',
    (_, previous) => {
      const { cycle } = applyCheckInAt(previous, DEADLINE_AT, now);
      expect(cycle.alertEndedAt).toBe(now);
      expect(applyCheckInAt(cycle, now + HOUR_MS).cycle.alertEndedAt).toBe(now);
    },
  );

  test('closes an alert from an instance with a faster clock', () => {
    expect(
      hasOpenAlert(
        applyCheckInAt(ALERTED_CYCLE, GRACE_ENDS_AT - SECOND_MS).cycle,
      ),
    ).toBe(false);
  });

  test('stays null without an alert', () => {
    expect(
      applyCheckInAt(ACTIVE_CYCLE, DEADLINE_AT).cycle.alertEndedAt,
    ).toBeNull();
  });
});

test.each([
  ['made now', 'counted', ACTIVE_CYCLE, 5, 5],
  ['that repeats the last one', 'counted', ACTIVE_CYCLE, 0, 1],
  ['that ends an alert', 'counted', ALERTED_CYCLE, 12, 23],
  ['before the last one', 'superseded', ACTIVE_CYCLE, -1, 1],
  ['before a pause that is over', 'superseded', PAUSED_CYCLE, 0.5, 50],
  ['a cycle old while Alerted', 'tooOld', ALERTED_CYCLE, 12, 24],
  ['a cycle old while InGrace', 'tooOld', ACTIVE_CYCLE, 0.25, 12.5],
  [
    'a shortened cycle old',
    'tooOld',
    createActiveCycle(CHECK_IN_AT, { ...SETTINGS, cycleHours: 48 }),
    1,
    20,
  ],
])(
  'the outcome of a check-in %s is %s',
  (_, expected, previous, atHours, nowHours) => {
    const now = CHECK_IN_AT + nowHours * HOUR_MS;
    const { cycle, at } = applyCheckInAt(
      previous,
      CHECK_IN_AT + atHours * HOUR_MS,
      now,
    );
    expect(getCheckInOutcome(cycle, SETTINGS, at, now)).toBe(expected);
  },
);
