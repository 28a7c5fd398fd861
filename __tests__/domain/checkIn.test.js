import {
  advanceCycle,
  applyCheckIn,
  DAY_MS,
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

const applyTap = (cycle, at, now = at) =>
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
    expect(applyTap(cycle, at)).toMatchObject({
      outcome: 'started',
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
        outcome: 'started',
        at: DEADLINE_AT,
        cycle: { lastCheckInAt: DEADLINE_AT },
      });
    },
  );

  test.each([
    [4999, 'duplicate', DEADLINE_AT],
    [5000, 'started', DEADLINE_AT + 5000],
    [5001, 'started', DEADLINE_AT + 5001],
  ])('%i ms after the previous one is %s', (delayMs, outcome, deadlineAt) => {
    expect(applyTap(ACTIVE_CYCLE, CHECK_IN_AT + delayMs)).toMatchObject({
      outcome,
      cycle: { deadlineAt },
    });
  });
});

describe('a check-in synced late', () => {
  test('counts from the tap', () => {
    const { cycle } = applyTap(
      ACTIVE_CYCLE,
      CHECK_IN_AT + HOUR_MS,
      DEADLINE_AT,
    );
    expect(cycle.deadlineAt).toBe(DEADLINE_AT + HOUR_MS);
  });

  test('is only recorded when it precedes the last check-in', () => {
    const at = CHECK_IN_AT - 5 * SECOND_MS;
    expect(applyTap(ACTIVE_CYCLE, at, CHECK_IN_AT + HOUR_MS)).toEqual({
      outcome: 'recorded',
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
    (offsetMs, outcome, cycle) => {
      const now = DEADLINE_AT + 12 * HOUR_MS + offsetMs;
      expect(applyTap(ALERTED_CYCLE, DEADLINE_AT, now)).toMatchObject({
        outcome,
        cycle,
      });
    },
  );

  test('leaves the alert to the scheduler when its own grace time is over', () => {
    const now = DEADLINE_AT + DAY_MS;
    const { cycle } = applyTap(ACTIVE_CYCLE, DEADLINE_AT, now);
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
    expect(applyTap(cycle, at, at + DAY_MS)).toEqual({
      outcome: 'recorded',
      at,
      cycle: { ...cycle, lastCheckInAt: at },
    });
  });

  test('does not end a second alert when it precedes the first', () => {
    const restarted = applyTap(
      ALERTED_CYCLE,
      CHECK_IN_AT + 2 * HOUR_MS,
      GRACE_ENDS_AT,
    ).cycle;
    const now = restarted.graceEndsAt;
    const { cycle } = advanceCycle(restarted, SETTINGS, now);
    expect(applyTap(cycle, GRACE_ENDS_AT - 1, now).outcome).toBe('recorded');
    expect(applyTap(cycle, GRACE_ENDS_AT, now).outcome).toBe('started');
  });

  describe.each([
    ['a pause', PAUSED_CYCLE],
    ['a stop', stopMonitoring(ACTIVE_CYCLE, 'noContacts', PAUSED_AT)],
  ])('around the start of %s', (_, cycle) => {
    const now = PAUSED_AT + HOUR_MS;

    test.each([0, -5 * MINUTE_MS, 5 * MINUTE_MS, -DAY_MS, DAY_MS])(
      'ends it unless tapped before it, with a clock skew of %i ms',
      skewMs => {
        const states = [-1, 0, 1].map(offsetMs => {
          const operation = {
            at: PAUSED_AT + offsetMs + skewMs,
            deviceTime: now + skewMs,
          };
          return applyCheckIn(cycle, SETTINGS, operation, now).cycle.state;
        });
        expect(states).toEqual([cycle.state, 'Active', 'Active']);
      },
    );
  });
});
