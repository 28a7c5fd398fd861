import {
  deserializeCycle,
  INITIAL_CYCLE,
  serializeCycle,
} from '@stillwell/domain';

import {
  ACTIVE_CYCLE,
  ALERTED_CYCLE,
  CHECK_IN_AT,
  DEADLINE_AT,
  GRACE_ENDS_AT,
  PAUSED_AT,
  PAUSED_CYCLE,
  PAUSED_UNTIL,
  SETTINGS,
  snoozeCycle,
  UTC_FORMATTER,
} from './fixtures.js';

const buildResource = (cycle, now) =>
  serializeCycle(cycle, SETTINGS, now, UTC_FORMATTER);

test('serializeCycle gives the derived state and ISO 8601 times', () => {
  expect(buildResource(ACTIVE_CYCLE, DEADLINE_AT)).toMatchObject({
    state: 'Due',
    serverTime: '2027-01-07T12:00:00.000Z',
    lastCheckInAt: '2027-01-07T00:00:00.000Z',
    deadlineAt: '2027-01-07T12:00:00.000Z',
    graceEndsAt: '2027-01-07T13:00:00.000Z',
    pausedUntil: null,
    stateTransitions: [
      { at: '2027-01-07T12:15:00.000Z', state: 'InGrace' },
      { at: '2027-01-07T13:00:00.000Z', state: 'Alerted' },
    ],
    reminders: expect.arrayContaining([
      expect.objectContaining({
        kind: 'final',
        at: '2027-01-07T12:30:00.000Z',
      }),
    ]),
  });
});

test.each([
  ['unmonitored', INITIAL_CYCLE, CHECK_IN_AT],
  ['Active', { ...ACTIVE_CYCLE, revision: 7 }, CHECK_IN_AT],
  ['snoozed', snoozeCycle(ACTIVE_CYCLE, DEADLINE_AT), DEADLINE_AT],
  ['Alerted', ALERTED_CYCLE, GRACE_ENDS_AT],
  ['Paused', PAUSED_CYCLE, PAUSED_AT],
])(
  'a device derives the later responses for a cycle fetched while %s',
  (_, cycle, fetchedAt) => {
    const deviceCycle = deserializeCycle(buildResource(cycle, fetchedAt));
    for (const now of [fetchedAt, GRACE_ENDS_AT, PAUSED_UNTIL]) {
      expect(buildResource(deviceCycle, now)).toEqual(
        buildResource(cycle, now),
      );
    }
  },
);
