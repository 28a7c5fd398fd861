import { formatIsoTime, HOUR_MS, SECOND_MS } from '@stillwell/domain';
import fc from 'fast-check';

import { submitOperation } from '../../src/application/commands/operations.js';
import { pauseMonitoring } from '../../src/application/commands/pause.js';
import { selectPhase } from '../../src/application/store/selectors/account.js';
import {
  selectConfirmedCycle,
  selectCycleView,
} from '../../src/application/store/selectors/cycle.js';
import { selectClockOffset } from '../../src/application/store/selectors/device.js';
import { selectPendingOperations } from '../../src/application/store/selectors/operations.js';
import { selectToast } from '../../src/application/store/selectors/toast.js';
import { setCycle } from '../../src/application/store/slices/account.js';
import {
  cancelSyncRetry,
  syncAccount,
} from '../../src/application/sync/syncAccount.js';
import { NETWORK_FAULTS } from '../../test/app/networkFaults.js';
import { setUpMonitoredAccount } from '../../test/app/testPhone.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { START_TIME } from '../../test/support/testServer.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const server = setUpTestServer();
const { client, phone, recreateAccount } = setUpMonitoredAccount(server);

beforeEach(() => {
  server.clock.advanceBy(HOUR_MS);
});

const listEventTimes = async eventType =>
  (await client.getBody('/events'))
    .filter(({ type }) => type === eventType)
    .map(({ at }) => Date.parse(at))
    .reverse();

const waitUntilSynced = async () => {
  await waitUntil(() => phone.select(selectPendingOperations).length === 0);
  await phone.dispatch(syncAccount());
};

test('an operation is in device storage before its request is sent', async () => {
  let storedOperations;
  phone.fetch = (url, options) => {
    storedOperations ??= JSON.parse(phone.device.getState().storedItems.state)
      .state.operations.pending;
    return fetch(url, options);
  };
  await phone.dispatch(submitOperation('checkIn'));
  expect(storedOperations).toMatchObject([
    { kind: 'checkIn', at: server.clock.now() },
  ]);
  expect(phone.select(selectPendingOperations)).toEqual([]);
});

test.each(Object.keys(NETWORK_FAULTS))(
  'a pending operation persists across the fault %s and a restart, and counts once',
  async faultName => {
    phone.fetch = NETWORK_FAULTS[faultName];
    await phone.dispatch(submitOperation('checkIn'));
    await phone.launchApp();
    expect(phone.select(selectPhase)).toBe('main');
    expect(phone.select(selectPendingOperations)).toHaveLength(1);
    expect(phone.select(selectCycleView).cycle.deadlineAt).toBe(
      START_TIME + 13 * HOUR_MS,
    );
    expect(phone.select(selectConfirmedCycle).deadlineAt).toBe(
      START_TIME + 12 * HOUR_MS,
    );

    phone.fetch = fetch;
    server.clock.advanceBy(HOUR_MS);
    await phone.dispatch(syncAccount());
    expect(await listEventTimes('checkIn')).toEqual([
      START_TIME,
      START_TIME + HOUR_MS,
    ]);
  },
);

test.each([
  ['on reconnecting', 'isOnline'],
  ['on coming to the foreground', 'isAppActive'],
])('the queue is sent %s', async (_, stateKey) => {
  await phone.openApp();
  phone.device.setState({ [stateKey]: false });
  phone.fetch = NETWORK_FAULTS.connectionError;
  await phone.dispatch(submitOperation('checkIn'));
  phone.fetch = fetch;
  phone.dispatch(cancelSyncRetry());
  phone.device.setState({ [stateKey]: true });
  await waitUntilSynced();
  expect(await listEventTimes('checkIn')).toHaveLength(2);
});

test('a failed sync shows a retry toast and is repeated on a timer', async () => {
  await phone.openApp();
  phone.fetch = NETWORK_FAULTS.serverError;
  await phone.dispatch(submitOperation('checkIn'));
  expect(phone.select(selectToast).canResend).toBe(true);

  phone.fetch = fetch;
  await waitUntilSynced();
  expect(await listEventTimes('checkIn')).toHaveLength(2);
  expect(phone.select(selectToast).results).toMatchObject([
    { outcome: 'confirmed' },
  ]);
});

test.each([
  ['storage', 'setItem'],
  ['widget', 'listOperations'],
  ['widget', 'writeSnapshot'],
  ['pushGateway', 'scheduleReminders'],
  ['pushGateway', 'registerDevice'],
])(
  'a check-in reaches the server while %s.%s fails, and the error is logged',
  async (adapterName, methodName) => {
    phone.adapters[adapterName][methodName] = () =>
      Promise.reject(new Error('Native failure'));
    await phone.dispatch(submitOperation('checkIn'));
    expect(await listEventTimes('checkIn')).toHaveLength(2);
    expect(await phone.dispatch(syncAccount())).toBeNull();
    expect(phone.device.getState().loggedErrors[0].message).toBe(
      'Native failure',
    );
  },
);

test('check-ins within 5 seconds are queued once', async () => {
  phone.fetch = NETWORK_FAULTS.connectionError;
  for (const delayMs of [0, 4999, 1]) {
    server.clock.advanceBy(delayMs);
    await phone.dispatch(submitOperation('checkIn'));
  }
  expect(phone.select(selectPendingOperations)).toHaveLength(2);
});

test('a check-in ends a pause that began within 5 seconds of the previous one', async () => {
  await phone.dispatch(submitOperation('checkIn'));
  await phone.dispatch(pauseMonitoring(1));
  await phone.dispatch(submitOperation('checkIn'));
  expect(await client.getBody('/cycle')).toMatchObject({ state: 'Active' });
});

test('two snoozes within 1 second are one snooze', async () => {
  await server.advanceTime(11 * HOUR_MS);
  await Promise.all([
    phone.dispatch(submitOperation('snooze')),
    phone.dispatch(submitOperation('snooze')),
  ]);
  expect(phone.select(selectCycleView).cycle.snoozeCount).toBe(1);
});

test.each([
  [
    'a sync',
    syncAccount(),
    'Alerted',
    [{ body: expect.stringContaining('snooze could not be applied') }],
  ],
  ['a check-in', submitOperation('checkIn'), 'Active', []],
])(
  'a late snooze sent by %s blocks nothing, and is reported unless a check-in follows',
  async (_, command, expectedState, expectedNotifications) => {
    await server.advanceTime(11 * HOUR_MS);
    phone.fetch = NETWORK_FAULTS.connectionError;
    await phone.dispatch(submitOperation('snooze'));
    await server.advanceTime(HOUR_MS);
    phone.fetch = fetch;
    await phone.dispatch(command);

    expect(await listEventTimes('snooze')).toEqual([]);
    expect(await client.getBody('/cycle')).toMatchObject({
      state: expectedState,
    });
    expect(phone.device.getState().displayedNotifications).toMatchObject(
      expectedNotifications,
    );
  },
);

test.each([-3 * HOUR_MS, 3 * HOUR_MS])(
  'with the device clock off by %i ms, a check-in counts as now',
  async clockSkewMs => {
    phone.clockSkewMs = clockSkewMs;
    await phone.dispatch(submitOperation('checkIn'));
    expect(await client.getBody('/cycle')).toMatchObject({
      lastCheckInAt: formatIsoTime(server.clock.now()),
    });
    expect(phone.select(selectClockOffset)).toBe(-clockSkewMs);
  },
);

test('a cycle with a lower revision is ignored', async () => {
  const oldCycle = await client.getBody('/cycle');
  await phone.dispatch(submitOperation('checkIn'));
  phone.dispatch(setCycle(oldCycle));
  expect(phone.select(selectConfirmedCycle).lastCheckInAt).toBe(
    server.clock.now(),
  );
});

test('every check-in is recorded exactly once, through any restarts and faults', async () => {
  const createStep = type => fc.constant({ type });
  const stepArbitrary = fc.oneof(
    createStep('checkInFromApp'),
    createStep('checkInFromWidget'),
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
    fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }),
    async steps => {
      await server.reset();
      await recreateAccount();
      server.clock.advanceBy(HOUR_MS);
      const checkInTimes = [START_TIME];
      const pendingPromises = [];
      const advanceToCheckIn = () => {
        server.clock.advanceBy(10 * SECOND_MS);
        checkInTimes.push(server.clock.now());
      };
      const actions = {
        checkInFromApp: () => {
          advanceToCheckIn();
          pendingPromises.push(phone.dispatch(submitOperation('checkIn')));
          // The request is still in flight when the next step runs.
          return new Promise(setImmediate);
        },
        checkInFromWidget: () => {
          advanceToCheckIn();
          pendingPromises.push(phone.adapters.widget.pressCheckIn());
        },
        restart: () => pendingPromises.push(phone.launchApp()),
        waitForSync: () => phone.dispatch(syncAccount()),
        setNetwork: ({ faultName }) => {
          phone.fetch = NETWORK_FAULTS[faultName] ?? fetch;
        },
      };
      for (const { type, ...parameters } of steps) {
        await actions[type](parameters);
      }
      await Promise.all(pendingPromises);
      phone.fetch = fetch;
      await phone.launchApp();

      expect(await listEventTimes('checkIn')).toEqual(checkInTimes);
      expect(phone.select(selectPendingOperations)).toEqual([]);
      expect(phone.device.getState().widgetOperations).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 20270107, numRuns: 12 });
});
