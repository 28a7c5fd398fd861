import {
  DAY_MS,
  getCycleState,
  HOUR_MS,
  INITIAL_CYCLE,
  listStateTransitions,
  MINUTE_MS,
  stopMonitoring,
} from '@stillwell/domain';

import {
  ACTIVE_CYCLE,
  ALERTED_CYCLE,
  CHECK_IN_AT,
  DEADLINE_AT,
  GRACE_ENDS_AT,
  PAUSED_CYCLE,
  PAUSED_UNTIL,
} from './fixtures.js';

const IN_GRACE_AT = DEADLINE_AT + 15 * MINUTE_MS;

describe('getCycleState', () => {
  test.each([
    ['Active', 'Due', ACTIVE_CYCLE, DEADLINE_AT],
    ['Due', 'InGrace', ACTIVE_CYCLE, IN_GRACE_AT],
    ['InGrace', 'Alerted', ACTIVE_CYCLE, GRACE_ENDS_AT],
    ['Paused', 'Active', PAUSED_CYCLE, PAUSED_UNTIL],
  ])('changes from %s to %s at the boundary', (before, after, cycle, at) => {
    const states = [at - 1, at, at + 1].map(now => getCycleState(cycle, now));
    expect(states).toEqual([before, after, after]);
  });

  test.each([
    ['Alerted', ALERTED_CYCLE],
    [null, INITIAL_CYCLE],
  ])('stays %s as time elapses', (state, cycle) => {
    expect(getCycleState(cycle, CHECK_IN_AT + 365 * DAY_MS)).toBe(state);
    expect(listStateTransitions(cycle, CHECK_IN_AT)).toEqual([]);
  });
});

describe('listStateTransitions', () => {
  const transitions = [
    { at: DEADLINE_AT, state: 'Due' },
    { at: IN_GRACE_AT, state: 'InGrace' },
    { at: GRACE_ENDS_AT, state: 'Alerted' },
  ];

  test.each([
    [-1, transitions],
    [0, transitions.slice(1)],
    [1, transitions.slice(1)],
  ])(
    'lists only future changes %i ms from the deadline',
    (offsetMs, expected) => {
      expect(
        listStateTransitions(ACTIVE_CYCLE, DEADLINE_AT + offsetMs),
      ).toEqual(expected);
    },
  );

  test('lists the cycle that follows a pause', () => {
    expect(listStateTransitions(PAUSED_CYCLE, GRACE_ENDS_AT)).toEqual([
      { at: PAUSED_UNTIL, state: 'Active' },
      { at: PAUSED_UNTIL + 12 * HOUR_MS, state: 'Due' },
      { at: PAUSED_UNTIL + 12.25 * HOUR_MS, state: 'InGrace' },
      { at: PAUSED_UNTIL + 13 * HOUR_MS, state: 'Alerted' },
    ]);
  });
});

describe('stopMonitoring', () => {
  test.each([ACTIVE_CYCLE, ALERTED_CYCLE, PAUSED_CYCLE])(
    'clears the schedule in state $state',
    cycle => {
      expect(stopMonitoring(cycle, 'noContacts')).toMatchObject({
        state: null,
        stopReason: 'noContacts',
        lastCheckInAt: CHECK_IN_AT,
        deadlineAt: null,
        graceEndsAt: null,
        pausedUntil: null,
      });
    },
  );

  test('changes only stopReason when monitoring has already stopped', () => {
    expect(stopMonitoring(INITIAL_CYCLE, 'setupIncomplete')).toEqual({
      ...INITIAL_CYCLE,
      stopReason: 'setupIncomplete',
    });
  });
});
