import { HOUR_MS, listTimelineSteps } from '@stillwell/domain';

import { PAUSED_AT, PAUSED_CYCLE, PAUSED_UNTIL, SETTINGS } from './fixtures.js';

test.each([
  ['now', null, PAUSED_AT],
  ['the end of a pause', PAUSED_CYCLE, PAUSED_UNTIL],
])(
  'listTimelineSteps counts unsaved settings from %s',
  (_, pausedCycle, startAt) => {
    const settings = { ...SETTINGS, cycleHours: 24 };
    const steps = listTimelineSteps(
      settings,
      PAUSED_AT,
      () => 0,
      true,
      pausedCycle,
    );
    expect(steps[0].at).toBeGreaterThan(startAt);
    expect(steps).toContainEqual({
      kind: 'deadline',
      at: startAt + 24 * HOUR_MS,
    });
    expect(steps.at(-1)).toEqual({ kind: 'alert', at: startAt + 25 * HOUR_MS });
  },
);
