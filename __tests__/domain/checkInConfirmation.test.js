import {
  getConfirmationEndTime,
  HOUR_MS,
  INITIAL_CYCLE,
} from '@stillwell/domain';

import {
  ALERTED_CYCLE,
  CHECK_IN_AT,
  createActiveCycle,
  PAUSED_CYCLE,
  SETTINGS,
  UTC_FORMATTER,
} from './fixtures.js';

const { getUtcOffsetMin } = UTC_FORMATTER;

test.each([
  ['after 4 hours', 8, 12, {}],
  ['at the evening reminder', 19, 21, {}],
  [
    'at bedtime with the evening reminder off',
    19,
    21,
    { eveningReminderEnabled: false },
  ],
  [
    'before morning after a check-in at bedtime',
    21.25,
    25.25,
    { cycleHours: 24 },
  ],
])('the confirmation ends %s', (_, checkInHour, expectedHour, changes) => {
  const settings = { ...SETTINGS, ...changes };
  const cycle = createActiveCycle(
    CHECK_IN_AT + checkInHour * HOUR_MS,
    settings,
  );
  expect(getConfirmationEndTime(cycle, settings, getUtcOffsetMin)).toBe(
    CHECK_IN_AT + expectedHour * HOUR_MS,
  );
});

test.each([INITIAL_CYCLE, ALERTED_CYCLE, PAUSED_CYCLE])(
  'state $state has no confirmation',
  cycle => {
    expect(getConfirmationEndTime(cycle, SETTINGS, getUtcOffsetMin)).toBeNull();
  },
);
