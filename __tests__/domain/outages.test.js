import {
  advanceCycle,
  advanceHeartbeat,
  DAY_MS,
  HOUR_MS,
  INITIAL_CYCLE,
  INITIAL_HEARTBEAT,
  MINUTE_MS,
  pauseCycle,
  reconcileCycle,
} from '@stillwell/domain';

import {
  ACTIVE_CYCLE,
  ALERTED_CYCLE,
  CHECK_IN_AT,
  createActiveCycle,
  DEADLINE_AT,
  GRACE_ENDS_AT,
  PAUSED_CYCLE,
  SETTINGS,
  snoozeCycle,
} from './fixtures.js';

const MAX_HOLD_MS = 30 * MINUTE_MS;
const YEAR_MS = 365 * DAY_MS;

const recordBeats = (times, maxHoldMs = MAX_HOLD_MS) =>
  times.reduce(
    (heartbeat, now) => advanceHeartbeat(heartbeat, maxHoldMs, now),
    INITIAL_HEARTBEAT,
  );

/** Reconciles `cycle` at the last of the heartbeat `times`. */
const reconcileAfterBeats = (cycle, times, maxHoldMs) =>
  reconcileCycle(cycle, recordBeats(times, maxHoldMs), times.at(-1));

const getTimeFromGraceEnd = offsetMin => GRACE_ENDS_AT + offsetMin * MINUTE_MS;

describe('the outage hold', () => {
  test.each([
    ['the first beat', [60], 0],
    ['a gap of 5 minutes', [-3, 2], 0],
    ['a gap of 6 minutes', [-3, 3], 9],
    ['a gap of 30 hours', [-600, 1200], 1230],
    ['a gap that ends 29 minutes earlier', [-600, -29], 1],
    ['a gap that ends 30 minutes earlier', [-600, -30], 0],
    ['a short gap that ends 9 minutes earlier', [-19, -9], 1],
    ['a gap that starts later', [1, 600], 0],
    ['a second gap during the hold', [-600, 100, 127], 154],
    ['a short second gap during the hold', [-600, 100, 106], 130],
  ])(
    'after %s (beats at minutes %j) moves the grace end by %i minutes',
    (_, offsetsMin, expectedMin) => {
      expect(
        reconcileAfterBeats(ACTIVE_CYCLE, offsetsMin.map(getTimeFromGraceEnd)),
      ).toMatchObject({
        deadlineAt: DEADLINE_AT,
        graceEndsAt: getTimeFromGraceEnd(expectedMin),
      });
    },
  );

  const outageTimes = [-600, 100].map(getTimeFromGraceEnd);

  test('applies once per cycle', () => {
    const cycle = reconcileAfterBeats(ACTIVE_CYCLE, outageTimes);
    expect(
      reconcileAfterBeats(cycle, [...outageTimes, getTimeFromGraceEnd(500)]),
    ).toBe(cycle);
  });

  test('is off with a maxHoldMs of 0', () => {
    expect(reconcileAfterBeats(ACTIVE_CYCLE, outageTimes, 0)).toBe(
      ACTIVE_CYCLE,
    );
  });

  test.each([ALERTED_CYCLE, PAUSED_CYCLE, INITIAL_CYCLE])(
    'leaves state $state unchanged',
    cycle => {
      expect(reconcileAfterBeats(cycle, outageTimes)).toBe(cycle);
    },
  );
});

const pickUserVisibleFields = ({
  state,
  lastCheckInAt,
  deadlineAt,
  graceEndsAt,
  pausedUntil,
}) => ({
  state,
  lastCheckInAt,
  deadlineAt,
  graceEndsAt,
  pausedUntil,
});

describe.each([-YEAR_MS, -3 * DAY_MS, -HOUR_MS, HOUR_MS, 3 * DAY_MS, YEAR_MS])(
  'after the clock was wrong by %i ms for 4 minutes',
  errorMs => {
    const listBeatTimes = faultAt => [
      faultAt,
      faultAt + errorMs,
      faultAt + errorMs + 4 * MINUTE_MS,
      faultAt + 4 * MINUTE_MS,
    ];

    test.each([
      ['just checked in', ACTIVE_CYCLE, CHECK_IN_AT + MINUTE_MS],
      ['Active', ACTIVE_CYCLE, CHECK_IN_AT + 5 * HOUR_MS],
      ['snoozed', snoozeCycle(ACTIVE_CYCLE, DEADLINE_AT), DEADLINE_AT],
      ['Paused', PAUSED_CYCLE, CHECK_IN_AT + 5 * HOUR_MS],
    ])(
      'a cycle that was %s has its former schedule',
      (_, initialCycle, faultAt) => {
        const times = listBeatTimes(faultAt);
        const cycle = times.reduce(
          (previous, now, index) =>
            advanceCycle(
              reconcileAfterBeats(previous, times.slice(0, index + 1)),
              SETTINGS,
              now,
            ).cycle,
          initialCycle,
        );
        expect(pickUserVisibleFields(cycle)).toEqual(
          pickUserVisibleFields(initialCycle),
        );
        expect(reconcileAfterBeats(cycle, times)).toBe(cycle);
      },
    );

    test.each([
      ['check-in', at => createActiveCycle(at)],
      ['pause', at => pauseCycle(createActiveCycle(at), SETTINGS, 2, at)],
    ])('a %s made meanwhile counts from its true time', (_, createCycle) => {
      const at = CHECK_IN_AT + MINUTE_MS;
      const cycle = reconcileAfterBeats(
        createCycle(at + errorMs),
        listBeatTimes(CHECK_IN_AT),
      );
      expect(pickUserVisibleFields(cycle)).toEqual(
        pickUserVisibleFields(createCycle(at)),
      );
    });
  },
);

test('a step back keeps the time that remains until the alert', () => {
  const cycle = reconcileAfterBeats(ACTIVE_CYCLE, [
    DEADLINE_AT,
    DEADLINE_AT - YEAR_MS,
  ]);
  expect(cycle.graceEndsAt).toBe(GRACE_ENDS_AT - YEAR_MS);
});

test('a future cycle without a recorded clock step restarts from now', () => {
  const cycle = createActiveCycle(CHECK_IN_AT + YEAR_MS);
  expect(reconcileCycle(cycle, INITIAL_HEARTBEAT, CHECK_IN_AT)).toEqual(
    ACTIVE_CYCLE,
  );
});

test('an outage over a week after a step back is not treated as its reversal', () => {
  const stepAt = CHECK_IN_AT - 8 * DAY_MS;
  const beatTimes = Array.from(
    { length: 8 * 24 * 12 + 1 },
    (_, index) => stepAt + index * 5 * MINUTE_MS,
  );
  expect(
    reconcileAfterBeats(ACTIVE_CYCLE, [
      stepAt + HOUR_MS,
      ...beatTimes,
      CHECK_IN_AT + HOUR_MS,
    ]),
  ).toBe(ACTIVE_CYCLE);
});
