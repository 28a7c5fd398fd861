import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  resolveOperationTime,
} from '@stillwell/domain';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const UPPER_LIMIT = NOW + 10 * MINUTE_MS;
const LOWER_LIMIT = NOW - 10 * MINUTE_MS;

describe('resolveOperationTime', () => {
  test.each([
    [-1, UPPER_LIMIT - 1],
    [0, UPPER_LIMIT],
    [1, NOW],
  ])(
    'uses server time only over 10 minutes ahead (%i ms)',
    (offsetMs, expected) => {
      expect(resolveOperationTime({ at: UPPER_LIMIT + offsetMs }, NOW)).toBe(
        expected,
      );
    },
  );

  test.each([
    [-1, NOW],
    [0, LOWER_LIMIT],
    [1, LOWER_LIMIT + 1],
  ])(
    'corrects a clock only over 10 minutes behind (%i ms)',
    (offsetMs, expected) => {
      const at = LOWER_LIMIT + offsetMs;
      expect(resolveOperationTime({ at, deviceTime: at }, NOW)).toBe(expected);
    },
  );

  test.each([
    ['no deviceTime', { at: NOW - HOUR_MS }],
    ['a correct clock', { at: NOW - HOUR_MS, deviceTime: NOW }],
    [
      'a clock 1 day behind',
      { at: NOW - DAY_MS - HOUR_MS, deviceTime: NOW - DAY_MS },
    ],
    [
      'a clock set back after the operation',
      { at: NOW - HOUR_MS, deviceTime: NOW - HOUR_MS - 1 },
    ],
  ])('keeps the age of an old operation with %s', (_, operation) => {
    expect(resolveOperationTime(operation, NOW)).toBe(NOW - HOUR_MS);
  });
});
