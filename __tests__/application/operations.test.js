import {
  DAY_MS,
  formatIsoTime,
  HOUR_MS,
  isCheckUrgent,
  MINUTE_MS,
  SECOND_MS,
} from '@stillwell/domain';

import { submitOperation } from '../../src/application/commands/operations.js';
import {
  selectConfirmedCycle,
  selectCycleView,
} from '../../src/application/store/selectors/cycle.js';
import { selectNextEvent } from '../../src/application/store/selectors/nextEvent.js';
import { selectPendingOperations } from '../../src/application/store/selectors/operations.js';
import { selectProtectionChecks } from '../../src/application/store/selectors/protection.js';
import { selectToast } from '../../src/application/store/selectors/toast.js';
import { syncAccount } from '../../src/application/sync/syncAccount.js';
import {
  createResponseGate,
  interceptRoute,
  NETWORK_FAULTS,
} from '../../test/app/networkFaults.js';
import { setUpMonitoredAccount } from '../../test/app/testPhone.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { START_TIME } from '../../test/support/testServer.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const server = setUpTestServer();
const { client, phone } = setUpMonitoredAccount(server);

const checkIn = () => phone.dispatch(submitOperation('checkIn'));

const checkInOffline = async () => {
  phone.fetch = NETWORK_FAULTS.connectionError;
  const result = await checkIn();
  phone.fetch = fetch;
  return result;
};

const listToastOutcomes = () =>
  phone.select(selectToast)?.results.map(({ outcome }) => outcome) ?? [];

describe('a check-in in the foreground', () => {
  beforeEach(async () => {
    await phone.openApp();
    server.clock.advanceBy(HOUR_MS);
    phone.requests.length = 0;
  });

  test('costs 2 requests, and is confirmed after the first', async () => {
    const gate = createResponseGate();
    phone.fetch = interceptRoute('GET', gate.fetch);
    const submission = checkIn();
    await waitUntil(() => gate.responseCount);
    expect(listToastOutcomes()).toEqual(['confirmed']);

    gate.release();
    expect(await submission).toMatchObject({ outcome: 'confirmed' });
    expect(phone.requests).toEqual(['POST /checkins', 'GET /events']);
  });

  test('is confirmed and published while an earlier sync hangs', async () => {
    const gate = createResponseGate();
    phone.fetch = interceptRoute('GET', gate.fetch);
    const sync = phone.dispatch(syncAccount());
    // GET /account, /settings and /cycle.
    await waitUntil(() => gate.responseCount === 3);
    const submission = checkIn();

    const deadlineAt = START_TIME + 13 * HOUR_MS;
    await waitUntil(() => phone.requests.includes('GET /events'));
    expect(listToastOutcomes()).toEqual(['confirmed']);
    expect(phone.device.getState()).toMatchObject({
      widgetSnapshot: { cycle: { deadlineAt: formatIsoTime(deadlineAt) } },
      scheduledReminders: expect.arrayContaining([
        expect.objectContaining({ kind: 'deadline', at: deadlineAt }),
      ]),
    });

    gate.release();
    await Promise.all([sync, submission]);
    expect(phone.select(selectConfirmedCycle).deadlineAt).toBe(deadlineAt);
  });

  test('is rejected again within 5 seconds of a 409, while GET /cycle fails', async () => {
    for (const { id } of client.contacts) {
      await client.delete(`/contacts/${id}`);
    }
    phone.fetch = interceptRoute('GET /cycle', NETWORK_FAULTS.connectionError);
    for (const delayMs of [0, SECOND_MS]) {
      server.clock.advanceBy(delayMs);
      expect(await checkIn()).toMatchObject({
        outcome: 'rejected',
        error: { code: 'noContacts' },
      });
      expect(listToastOutcomes()).toEqual(['rejected']);
      expect(phone.select(selectCycleView).state).toBeNull();
    }
    expect(phone.device.getState()).toMatchObject({
      scheduledReminders: [],
      widgetSnapshot: { cycle: { state: null } },
    });
  });
});

test('a 429 never drops an operation', async () => {
  await server.advanceTime(12 * HOUR_MS);
  phone.fetch = NETWORK_FAULTS.rateLimit;
  for (const kind of ['snooze', 'checkIn']) {
    expect(await phone.dispatch(submitOperation(kind))).toMatchObject({
      outcome: 'unsent',
    });
  }
  phone.fetch = fetch;
  await phone.launchApp();
  const eventTypes = (await client.getBody('/events')).map(({ type }) => type);
  expect(eventTypes).toEqual(['checkIn', 'snooze', 'checkIn']);
});

test('a check-in that is a cycle old is reported as too old, also after a restart', async () => {
  await server.advanceTime(12 * HOUR_MS + 5 * MINUTE_MS);
  const checkInAt = server.clock.now();
  await checkInOffline();
  await server.advanceTime(12 * HOUR_MS + 5 * MINUTE_MS);
  await phone.dispatch(syncAccount());
  expect(listToastOutcomes()).toEqual(['tooOld']);
  expect(phone.device.getState().displayedNotifications).toMatchObject([
    { body: expect.stringContaining('too old') },
  ]);

  await phone.launchApp();
  expect(phone.select(selectNextEvent)).toEqual({
    code: 'checkInTooOld',
    checkInAt,
  });
  expect(await checkIn()).toMatchObject({ outcome: 'confirmed' });
  expect(phone.listDisplayedIds()).toEqual([]);
});

test('the "too old" toast ends with a check-in from another device', async () => {
  await server.advanceTime(HOUR_MS);
  await checkInOffline();
  await server.advanceTime(DAY_MS);
  await phone.dispatch(syncAccount());
  expect(listToastOutcomes()).toEqual(['tooOld']);
  await client.checkIn();
  await phone.dispatch(syncAccount());
  expect(listToastOutcomes()).toEqual([]);
});

test.each([
  ['beforePause', () => client.post('/pause', { durationDays: 1 })],
  ['superseded', () => client.checkIn()],
])(
  'a queued check-in older than a request of another device has the outcome %s',
  async (expectedOutcome, sendOtherRequest) => {
    server.clock.advanceBy(HOUR_MS);
    await checkInOffline();
    server.clock.advanceBy(HOUR_MS);
    await sendOtherRequest();
    await phone.openApp();
    expect(listToastOutcomes()).toEqual([expectedOutcome]);
  },
);

test('a snooze replayed after the alert is not shown as confirmed', async () => {
  await server.advanceTime(12 * HOUR_MS);
  phone.fetch = NETWORK_FAULTS.lostResponse;
  await phone.dispatch(submitOperation('snooze'));
  await server.advanceTime(2 * HOUR_MS);
  phone.fetch = fetch;
  await phone.openApp();
  expect(phone.select(selectPendingOperations)).toEqual([]);
  expect(listToastOutcomes()).toEqual([]);
});

test('an unsent check-in shows its own deadline only until the confirmed one', async () => {
  server.clock.advanceBy(11 * HOUR_MS);
  await checkInOffline();
  const graceEndsAt = START_TIME + 13 * HOUR_MS;
  expect(phone.select(selectCycleView)).toMatchObject({
    state: 'Active',
    cycle: { deadlineAt: START_TIME + 23 * HOUR_MS, graceEndsAt },
  });

  server.clock.advanceBy(HOUR_MS);
  expect(phone.select(selectCycleView)).toMatchObject({
    state: 'Due',
    cycle: { deadlineAt: START_TIME + 12 * HOUR_MS, graceEndsAt },
    canSnooze: false,
  });
});

test('a programming error is logged, and is not reported as a connection problem', async () => {
  phone.adapters.apiClient.sendRequest = async () => {
    throw new TypeError('body is not a function');
  };
  await phone.dispatch(syncAccount());
  expect(phone.select(selectProtectionChecks).filter(isCheckUrgent)).toEqual([
    { code: 'syncFailed', severity: 'warning' },
  ]);
  expect(phone.device.getState().loggedErrors).toEqual([
    { context: 'syncAccount', message: 'body is not a function' },
  ]);
});
