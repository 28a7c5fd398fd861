import { formatIsoTime, HOUR_MS, MINUTE_MS } from '@stillwell/domain';
import fc from 'fast-check';

import {
  pauseMonitoring,
  saveSettings,
} from '../../src/application/commands/mutations.js';
import { recordTap } from '../../src/application/commands/operations.js';
import {
  selectClockOffset,
  selectConfirmedCycle,
  selectDisplayedCycle,
  selectPendingOperations,
  selectPhase,
} from '../../src/application/store/selectors/cycle.js';
import { setCycle } from '../../src/application/store/slices/account.js';
import { synchronize } from '../../src/application/sync/syncAccount.js';
import {
  createSignedInPhone,
  NETWORK_FAULTS,
} from '../../test/app/testPhone.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { createMonitoredUser } from '../../test/support/testClient.js';
import { START_TIME } from '../../test/support/testServer.js';

const server = setUpTestServer();
let client;
let phone;

const setUpPhone = async () => {
  client = await createMonitoredUser(server);
  phone = await createSignedInPhone(server);
  server.clock.advanceBy(HOUR_MS);
};
beforeEach(setUpPhone);

const listEventTimes = async eventType =>
  (await client.getBody('/events'))
    .filter(({ type }) => type === eventType)
    .map(({ at }) => Date.parse(at))
    .reverse();

test('a tap is in device storage before its request is sent', async () => {
  let storedOperations;
  phone.fetch = (url, options) => {
    storedOperations ??= JSON.parse(phone.device.getState().storedItems.state)
      .state.pendingOperations;
    return fetch(url, options);
  };
  await phone.dispatch(recordTap('checkIn'));
  expect(storedOperations).toMatchObject([
    { kind: 'checkIn', at: server.clock.now() },
  ]);
  expect(phone.select(selectPendingOperations)).toEqual([]);
});

test.each(Object.keys(NETWORK_FAULTS))(
  'a tap outlasts the fault %s and a restart, and counts once',
  async faultName => {
    phone.fetch = NETWORK_FAULTS[faultName];
    await phone.dispatch(recordTap('checkIn'));
    await phone.launchApp();
    expect(phone.select(selectPhase)).toBe('main');
    expect(phone.select(selectPendingOperations)).toHaveLength(1);
    expect(phone.select(selectDisplayedCycle).deadlineAt).toBe(
      START_TIME + 13 * HOUR_MS,
    );
    expect(phone.select(selectConfirmedCycle).deadlineAt).toBe(
      START_TIME + 12 * HOUR_MS,
    );

    phone.fetch = fetch;
    server.clock.advanceBy(HOUR_MS);
    await phone.dispatch(synchronize());
    expect(await listEventTimes('checkIn')).toEqual([
      START_TIME,
      START_TIME + HOUR_MS,
    ]);
  },
);

test.each([
  ['on reconnecting', { isOnline: true }],
  ['on coming to the foreground', { isAppActive: true }],
])('the queue is sent %s', async (_, deviceChange) => {
  phone.fetch = NETWORK_FAULTS.refused;
  await phone.dispatch(recordTap('checkIn'));
  phone.fetch = fetch;
  phone.device.setState(deviceChange);
  await phone.waitForState(({ runtime }) => runtime.syncFailureCount === 0);
  expect(await listEventTimes('checkIn')).toHaveLength(2);
});

test('a failed sync shows a retry toast and is repeated on a timer', async () => {
  phone.device.setState({ isAppActive: true });
  await phone.dispatch(synchronize());
  phone.fetch = NETWORK_FAULTS.serverError;
  await phone.dispatch(recordTap('checkIn'));
  expect(phone.store.getState().runtime.toast.onRetry).toBeInstanceOf(Function);

  phone.fetch = fetch;
  await phone.waitForState(({ runtime }) => runtime.syncFailureCount === 0);
  expect(await listEventTimes('checkIn')).toHaveLength(2);
  expect(phone.store.getState().runtime.toast).toBeNull();
});

test.each([
  ['storage', 'setItem'],
  ['widget', 'listOperations'],
  ['widget', 'writeSnapshot'],
  ['pushGateway', 'scheduleReminders'],
  ['pushGateway', 'registerDevice'],
])(
  'a tap reaches the server while %s.%s fails',
  async (adapterName, methodName) => {
    phone.adapters[adapterName][methodName] = () =>
      Promise.reject(new Error('Native failure'));
    await phone.dispatch(recordTap('checkIn'));
    expect(await listEventTimes('checkIn')).toHaveLength(2);
    expect(await phone.dispatch(synchronize())).toBeNull();
  },
);

test('taps within 5 seconds are one check-in', async () => {
  phone.fetch = NETWORK_FAULTS.refused;
  for (const delayMs of [0, 4999, 1]) {
    server.clock.advanceBy(delayMs);
    await phone.dispatch(recordTap('checkIn'));
  }
  expect(phone.select(selectPendingOperations)).toHaveLength(2);
});

test('a tap ends a pause that began within 5 seconds of the last tap', async () => {
  await phone.dispatch(recordTap('checkIn'));
  await phone.dispatch(pauseMonitoring(1));
  await phone.dispatch(recordTap('checkIn'));
  expect(await client.getBody('/cycle')).toMatchObject({ state: 'Active' });
});

test('a double tap on Snooze is one snooze', async () => {
  await server.advanceTime(11 * HOUR_MS);
  await Promise.all([
    phone.dispatch(recordTap('snooze')),
    phone.dispatch(recordTap('snooze')),
  ]);
  expect(phone.select(selectDisplayedCycle).snoozeCount).toBe(1);
});

test('a late snooze leaves the queue, blocks nothing, and the user is told', async () => {
  await server.advanceTime(11 * HOUR_MS);
  phone.fetch = NETWORK_FAULTS.refused;
  await phone.dispatch(recordTap('snooze'));
  await server.advanceTime(HOUR_MS);
  phone.fetch = fetch;
  await phone.dispatch(recordTap('checkIn'));

  expect(await listEventTimes('snooze')).toEqual([]);
  expect(await client.getBody('/cycle')).toMatchObject({ state: 'Active' });
  expect(phone.device.getState().displayedNotifications).toMatchObject([
    { body: expect.stringContaining('snooze could not be applied') },
  ]);
});

test.each([-3 * HOUR_MS, 3 * HOUR_MS])(
  'with the device clock off by %i ms, a tap counts as now',
  async clockSkewMs => {
    phone.clockSkewMs = clockSkewMs;
    await phone.dispatch(recordTap('checkIn'));
    expect(await client.getBody('/cycle')).toMatchObject({
      lastCheckInAt: formatIsoTime(server.clock.now()),
    });
    expect(phone.select(selectClockOffset)).toBe(-clockSkewMs);
  },
);

test('a cycle with a lower revision is ignored', async () => {
  const oldCycle = await client.getBody('/cycle');
  await phone.dispatch(recordTap('checkIn'));
  phone.dispatch(setCycle(oldCycle));
  expect(phone.select(selectConfirmedCycle).lastCheckInAt).toBe(
    server.clock.now(),
  );
});

test('a queued tap is sent before a change of settings', async () => {
  phone.fetch = NETWORK_FAULTS.refused;
  await phone.dispatch(recordTap('checkIn'));
  phone.fetch = fetch;
  await phone.dispatch(saveSettings({ cycleHours: 48 }));
  expect(phone.select(selectConfirmedCycle).deadlineAt).toBe(
    server.clock.now() + 12 * HOUR_MS,
  );
});

test('every tap is recorded exactly once, through any restarts and faults', async () => {
  const createStep = type => fc.constant({ type });
  const step = fc.oneof(
    createStep('tapApp'),
    createStep('tapWidget'),
    createStep('restart'),
    createStep('waitForSync'),
    fc.record({
      type: fc.constant('setNetwork'),
      faultName: fc.option(fc.constantFrom(...Object.keys(NETWORK_FAULTS)), {
        freq: 2,
      }),
    }),
  );

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 10, maxLength: 30 }),
    async steps => {
      await server.reset();
      await setUpPhone();
      const tapTimes = [START_TIME];
      const runningTasks = [];
      const advanceToTap = () => {
        server.clock.advanceBy(MINUTE_MS / 6);
        tapTimes.push(server.clock.now());
      };
      const actions = {
        tapApp: () => {
          advanceToTap();
          runningTasks.push(phone.dispatch(recordTap('checkIn')));
          // The request is still in flight when the next step runs.
          return new Promise(setImmediate);
        },
        tapWidget: () => {
          advanceToTap();
          runningTasks.push(phone.adapters.widget.pressCheckIn());
        },
        restart: () => runningTasks.push(phone.launchApp()),
        waitForSync: () => phone.dispatch(synchronize()),
        setNetwork: ({ faultName }) => {
          phone.fetch = NETWORK_FAULTS[faultName] ?? fetch;
        },
      };
      for (const { type, ...parameters } of steps) {
        await actions[type](parameters);
      }
      await Promise.all(runningTasks);
      phone.fetch = fetch;
      await phone.launchApp();

      expect(await listEventTimes('checkIn')).toEqual(tapTimes);
      expect(phone.select(selectPendingOperations)).toEqual([]);
      expect(phone.device.getState().widgetOperations).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 20270107, numRuns: 12 });
});
