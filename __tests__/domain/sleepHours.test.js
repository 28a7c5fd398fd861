import {
  CYCLE_HOURS_OPTIONS,
  findEveningTime,
  findLongerSchedule,
  getCycleTimes,
  getEveningHour,
  GRACE_HOURS_OPTIONS,
  HOUR_MS,
  SLEEP_HOUR_OPTIONS,
} from '@stillwell/domain';

const MIDNIGHT = Date.UTC(2027, 0, 7);

const ALL_SETTINGS = SLEEP_HOUR_OPTIONS.flatMap(sleepStartHour =>
  SLEEP_HOUR_OPTIONS.flatMap(sleepEndHour =>
    CYCLE_HOURS_OPTIONS.flatMap(cycleHours =>
      GRACE_HOURS_OPTIONS.map(graceHours => ({
        sleepStartHour,
        sleepEndHour,
        cycleHours,
        graceHours,
      })),
    ),
  ),
);

/** True if a check-in at the evening reminder leads to an alert by the end of that night. */
const alertsDuringSleep = settings => {
  const checkInAt = MIDNIGHT + getEveningHour(settings) * HOUR_MS;
  const { graceEndsAt } = getCycleTimes(checkInAt, settings);
  return findEveningTime(graceEndsAt - 1, settings, () => 0) === checkInAt;
};

describe('findLongerSchedule', () => {
  test.each([
    [1, 21, 8, null],
    [1, 21, 9, { cycleHours: 24, graceHours: 3 }],
    [3, 20, 10, { cycleHours: 24, graceHours: 6 }],
    [6, 18, 11, { cycleHours: 24 }],
  ])(
    'for 12 h + %i h and sleep from %i to %i returns %j',
    (graceHours, sleepStartHour, sleepEndHour, expected) => {
      const settings = { graceHours, sleepStartHour, sleepEndHour };
      expect(findLongerSchedule({ ...settings, cycleHours: 12 })).toEqual(
        expected,
      );
    },
  );

  test('returns a schedule exactly for the settings that alert during sleep', () => {
    expect(ALL_SETTINGS.filter(findLongerSchedule)).toEqual(
      ALL_SETTINGS.filter(alertsDuringSleep),
    );
  });
});
