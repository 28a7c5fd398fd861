// The Kotlin tests run the same cases, so the domain, the widget and its stand-in agree.
import {
  DEFAULT_SETTINGS,
  deserializeCycle,
  getCycleState,
  listStateTransitions,
  parseIsoTime,
  serializeCycle,
} from '@stillwell/domain';
import { createFormatter, LANGUAGES } from '@stillwell/i18n';

import { createFakeAdapters } from '../../dev/fakes/adapters.js';
import { createDeviceState } from '../../dev/fakes/deviceState.js';
import fixture from '../../test/fixtures/widgetStates.json';

const { active, snoozed, stopped } = fixture.cycles;

const setUpWidget = ({
  cycle = 'active',
  snapshot,
  deviceTime = active.serverTime,
} = {}) => {
  const fetch = jest.fn();
  const device = createDeviceState({
    locale: 'en-US',
    timeZone: 'UTC',
    widgetToken: 'widget-token',
    widgetSnapshot: {
      accountId: 'account-1',
      clockOffsetMs: 0,
      cycle: fixture.cycles[cycle],
      ...snapshot,
    },
  });
  const clock = { now: () => parseIsoTime(deviceTime) };
  const { widget } = createFakeAdapters(device, { apiUrl: '', clock, fetch });
  const pressCheckIn = (...responses) => {
    for (const { status, body } of responses) {
      const text = typeof body === 'string' ? body : JSON.stringify(body);
      fetch.mockResolvedValueOnce(new Response(text, { status }));
    }
    return widget.pressCheckIn();
  };
  return { device, fetch, widget, pressCheckIn };
};

const buildErrorResponse = status => ({ status, body: { code: 'error' } });

describe('the domain', () => {
  // The fixture's cycles are the first release's, which installed widgets still hold.
  test.each(Object.entries(fixture.cycles))(
    'still serializes each field of the %s cycle',
    (_, { reminders, ...resource }) => {
      const actual = serializeCycle(
        deserializeCycle(resource),
        DEFAULT_SETTINGS,
        parseIsoTime(resource.serverTime),
        createFormatter({ getUtcOffsetMin: () => 0 }),
      );
      const text = expect.any(String);
      expect(actual).toMatchObject({
        ...resource,
        reminders: expect.arrayContaining(
          reminders.map(reminder =>
            expect.objectContaining({ ...reminder, title: text, body: text }),
          ),
        ),
      });
    },
  );

  test.each(fixture.stateCases)(
    'gives the expected state: $name',
    ({
      cycle: cycleName,
      snapshot: { clockOffsetMs },
      deviceTime,
      expected,
    }) => {
      const cycle = deserializeCycle(fixture.cycles[cycleName]);
      const now = parseIsoTime(deviceTime) + clockOffsetMs;
      const [transition] = listStateTransitions(cycle, now);
      expect(getCycleState(cycle, now) ?? 'NotMonitoring').toBe(
        expected.status,
      );
      expect(transition ? transition.at - clockOffsetMs : null).toBe(
        parseIsoTime(expected.nextChangeAt),
      );
    },
  );
});

test.each(Object.keys(LANGUAGES))(
  'the app formats the expected day and time in %s',
  locale => {
    const { pausedUntil, graceEndsAt } = deserializeCycle(
      fixture.cycles.paused,
    );
    const { formatDay, formatTimeOfDay } = createFormatter({
      locale,
      isNonBreaking: true,
      getUtcOffsetMin: () => 0,
      onError: jest.fn(),
    });
    // The widgets take AM and PM from the platform, which adds no word joiners.
    const timeOfDay = formatTimeOfDay(graceEndsAt).replaceAll('\u2060', '');
    expect(`${formatDay(pausedUntil, 0)} / ${timeOfDay}`).toBe(
      fixture.pausedCycleTimes[locale],
    );
  },
);

describe('the stand-in widget', () => {
  test.each([...fixture.stateCases, ...fixture.displayCases])(
    'shows the expected content: $name',
    testCase => {
      const { status, label, caption, buttonLabel, countdownEndsAt } =
        testCase.expected;
      expect(setUpWidget(testCase).widget.getContent()).toMatchObject({
        status,
        label,
        caption,
        buttonLabel,
        countdownEndsAt: parseIsoTime(countdownEndsAt),
      });
    },
  );

  test("sends the zone, and schedules the response's reminders", async () => {
    const { device, fetch, pressCheckIn } = setUpWidget();
    device.setState({ timeZone: 'GMT+09:00' });
    await pressCheckIn({ status: 200, body: snoozed });
    expect(JSON.parse(fetch.mock.lastCall[1].body)).toMatchObject({
      source: 'widget',
      timezone: 'GMT+09:00',
      utcOffsetMin: 540,
    });
    expect(device.getState()).toMatchObject({
      widgetOperations: [],
      scheduledReminders: [
        { id: 'final', at: parseIsoTime(snoozed.reminders[0].at) },
      ],
    });
  });

  test.each(fixture.inconclusiveResponses)(
    'keeps the operation after $status $body',
    async response => {
      const { widget, pressCheckIn } = setUpWidget();
      await pressCheckIn(response);
      expect(widget.getContent().status).toBe('Unsent');
    },
  );

  test.each([
    [
      'NotMonitoring',
      0,
      [buildErrorResponse(409), { status: 200, body: stopped }],
    ],
    ['Unsent', 1, [buildErrorResponse(409), buildErrorResponse(503)]],
    ['SignedOut', 1, [buildErrorResponse(401)]],
  ])(
    'shows %s with %i queued after a rejection',
    async (status, operationCount, responses) => {
      const { widget, pressCheckIn } = setUpWidget();
      await pressCheckIn(...responses);
      expect(widget.getContent().status).toBe(status);
      expect(await widget.listOperations()).toHaveLength(operationCount);
    },
  );
});
