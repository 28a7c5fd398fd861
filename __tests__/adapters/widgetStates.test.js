// The Kotlin tests run the same cases, so the widget and the app agree.
import {
  DEFAULT_SETTINGS,
  deserializeCycle,
  getCycleState,
  listStateTransitions,
  parseIsoTime,
  serializeCycle,
} from '@stillwell/domain';
import { createFormatter } from '@stillwell/i18n';

import fixture from '../../test/fixtures/widgetStates.json';

test.each(Object.entries(fixture.cycles))(
  "the %s cycle is the API's, cut to one reminder",
  (_, resource) => {
    const expected = serializeCycle(
      deserializeCycle(resource),
      DEFAULT_SETTINGS,
      parseIsoTime(resource.serverTime),
      createFormatter({ getUtcOffsetMin: () => 0 }),
    );
    expect(resource).toEqual({
      ...expected,
      reminders: expected.reminders.slice(0, 1).map(reminder => ({
        ...reminder,
        title: expect.any(String),
        body: expect.any(String),
      })),
    });
  },
);

test.each(fixture.cases)(
  'the domain gives the expected state: $name',
  ({ cycle: cycleName, clockOffsetMs, deviceTime, expected }) => {
    const cycle = deserializeCycle(fixture.cycles[cycleName]);
    const now = parseIsoTime(deviceTime) + clockOffsetMs;
    const [transition] = listStateTransitions(cycle, now);
    expect(getCycleState(cycle, now)).toBe(expected.state);
    expect(transition ? transition.at - clockOffsetMs : null).toBe(
      parseIsoTime(expected.nextChangeAt),
    );
  },
);
