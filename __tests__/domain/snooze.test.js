import {
  applyCheckIn,
  applySnooze,
  HOUR_MS,
  INITIAL_CYCLE,
  isSnoozeAllowed,
  MINUTE_MS,
  pauseCycle,
} from '@stillwell/domain';

import {
  ACTIVE_CYCLE,
  ALERTED_CYCLE,
  CHECK_IN_AT,
  DEADLINE_AT,
  GRACE_ENDS_AT,
  SETTINGS,
  snoozeCycle,
} from './fixtures.js';

const SNOOZED_ONCE = snoozeCycle(ACTIVE_CYCLE, DEADLINE_AT);
const SNOOZED_TWICE = snoozeCycle(SNOOZED_ONCE, DEADLINE_AT + MINUTE_MS);

describe('isSnoozeAllowed', () => {
  test.each([
    ['starts at the deadline', ACTIVE_CYCLE, DEADLINE_AT, [false, true, true]],
    [
      'ends at the grace end',
      ACTIVE_CYCLE,
      GRACE_ENDS_AT,
      [true, false, false],
    ],
    [
      'ends at the moved grace end',
      SNOOZED_ONCE,
      GRACE_ENDS_AT + HOUR_MS,
      [true, false, false],
    ],
    [
      'ends after 2 snoozes',
      SNOOZED_TWICE,
      GRACE_ENDS_AT,
      [false, false, false],
    ],
  ])('%s', (_, cycle, at, expected) => {
    expect(
      [at - 1, at, at + 1].map(now => isSnoozeAllowed(cycle, now)),
    ).toEqual(expected);
  });
});

describe('applySnooze', () => {
  test.each([
    [1, SNOOZED_ONCE],
    [2, SNOOZED_TWICE],
  ])(
    'snooze %i adds 1 hour of grace and is no check-in',
    (snoozeCount, cycle) => {
      expect(cycle).toMatchObject({
        snoozeCount,
        lastCheckInAt: CHECK_IN_AT,
        deadlineAt: DEADLINE_AT,
        graceEndsAt: GRACE_ENDS_AT + snoozeCount * HOUR_MS,
      });
    },
  );

  test.each([
    ['deadline', DEADLINE_AT, ['rejected', 'applied', 'applied']],
    ['grace end', GRACE_ENDS_AT, ['applied', 'rejected', 'rejected']],
  ])('changes effect at the %s', (_, boundaryAt, expected) => {
    const effects = [boundaryAt - 1, boundaryAt, boundaryAt + 1].map(
      at => applySnooze(ACTIVE_CYCLE, { at }, at).effect,
    );
    expect(effects).toEqual(expected);
  });

  test.each([
    [999, 'duplicate', 1],
    [1000, 'applied', 2],
    [1001, 'applied', 2],
  ])(
    'a snooze %i ms after the previous one is %s',
    (delayMs, effect, snoozeCount) => {
      const at = DEADLINE_AT + delayMs;
      expect(applySnooze(SNOOZED_ONCE, { at }, at)).toMatchObject({
        effect,
        cycle: { snoozeCount },
      });
    },
  );

  test.each([
    [-1, 'rejected'],
    [0, 'applied'],
    [1, 'applied'],
  ])(
    'a snooze %i ms from the 10-minute clock tolerance is %s',
    (offsetMs, effect) => {
      const at = DEADLINE_AT - 10 * MINUTE_MS + offsetMs;
      expect(
        applySnooze(ACTIVE_CYCLE, { at }, DEADLINE_AT + MINUTE_MS).effect,
      ).toBe(effect);
    },
  );

  test('accepts a snooze whose fast clock is past the grace end', () => {
    const at = GRACE_ENDS_AT + 5 * MINUTE_MS;
    expect(applySnooze(ACTIVE_CYCLE, { at }, GRACE_ENDS_AT - 1).effect).toBe(
      'applied',
    );
  });

  test('accepts a snooze synced after the grace end while no alert is queued', () => {
    const { effect } = applySnooze(
      ACTIVE_CYCLE,
      { at: GRACE_ENDS_AT - 1 },
      GRACE_ENDS_AT + MINUTE_MS,
    );
    expect(effect).toBe('applied');
  });

  const changedAt = GRACE_ENDS_AT - MINUTE_MS;

  test.each([
    ['alerted', ALERTED_CYCLE],
    [
      'checked in',
      applyCheckIn(ACTIVE_CYCLE, SETTINGS, { at: changedAt }, changedAt).cycle,
    ],
    ['paused', pauseCycle(ACTIVE_CYCLE, SETTINGS, 1, changedAt)],
    ['snoozed twice', SNOOZED_TWICE],
    ['stopped', INITIAL_CYCLE],
  ])('rejects a late snooze when the cycle has been %s', (_, cycle) => {
    const at = DEADLINE_AT + 30 * MINUTE_MS;
    expect(applySnooze(cycle, { at }, GRACE_ENDS_AT)).toEqual({
      effect: 'rejected',
      at,
      cycle,
    });
  });

  test('rejects a snooze from the previous cycle during this grace time', () => {
    const at = CHECK_IN_AT - MINUTE_MS;
    expect(applySnooze(ACTIVE_CYCLE, { at }, DEADLINE_AT).effect).toBe(
      'rejected',
    );
  });
});
