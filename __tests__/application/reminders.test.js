import { DAY_MS, HOUR_MS } from '@stillwell/domain';

import { FAKE_DEVICE_TOKEN } from '../../dev/fakes/PushGateway/device.js';
import { submitOperation } from '../../src/application/commands/operations.js';
import { pauseMonitoring } from '../../src/application/commands/pause.js';
import { selectConfirmedCycle } from '../../src/application/store/selectors/cycle.js';
import { selectNextEvent } from '../../src/application/store/selectors/nextEvent.js';
import { syncAccount } from '../../src/application/sync/syncAccount.js';
import { NETWORK_FAULTS } from '../../test/app/networkFaults.js';
import { setUpMonitoredAccount } from '../../test/app/testPhone.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { START_TIME } from '../../test/support/testServer.js';

const server = setUpTestServer();
const FINAL_REMINDER_AT = START_TIME + 12.5 * HOUR_MS;
const { phone } = setUpMonitoredAccount(server);

const getFinalReminderTime = () =>
  phone.device
    .getState()
    .scheduledReminders.find(({ kind }) => kind === 'final').at;

test.each([
  ['checkIn', 12 * HOUR_MS],
  ['snooze', HOUR_MS],
])(
  'a %s moves the last reminder only once the server confirms it',
  async (kind, expectedShiftMs) => {
    await server.advanceTime(12 * HOUR_MS);
    phone.fetch = NETWORK_FAULTS.connectionError;
    await phone.dispatch(submitOperation(kind));
    expect(getFinalReminderTime()).toBe(FINAL_REMINDER_AT);

    phone.fetch = fetch;
    await phone.dispatch(syncAccount());
    expect(getFinalReminderTime()).toBe(FINAL_REMINDER_AT + expectedShiftMs);
  },
);

test('while paused, the device holds the reminders for after the pause', async () => {
  await phone.dispatch(pauseMonitoring(2));
  expect(getFinalReminderTime()).toBe(FINAL_REMINDER_AT + 2 * DAY_MS);
  const [first, second] = phone.device.getState().scheduledReminders;
  expect(first.kind).toBe('pauseEnding');
  expect(phone.select(selectNextEvent).reminderAt).toBe(second.at);
  expect(second.at).toBeGreaterThan(START_TIME + 2 * DAY_MS);
});

test('reminders are corrected for a wrong device clock', async () => {
  phone.clockSkewMs = -HOUR_MS;
  await phone.dispatch(syncAccount());
  expect(getFinalReminderTime()).toBe(FINAL_REMINDER_AT - HOUR_MS);
});

test('each launch recreates the reminders, also offline', async () => {
  phone.device.setState({ scheduledReminders: [], isOnline: false });
  await phone.launchApp();
  expect(getFinalReminderTime()).toBe(FINAL_REMINDER_AT);
});

test('a check-in that the widget sent moves the reminders with no further request', async () => {
  server.clock.advanceBy(HOUR_MS);
  await phone.adapters.widget.pressCheckIn();
  phone.fetch = NETWORK_FAULTS.connectionError;
  await phone.launchApp();
  expect(phone.select(selectConfirmedCycle).lastCheckInAt).toBe(
    server.clock.now(),
  );
  expect(getFinalReminderTime()).toBe(FINAL_REMINDER_AT + HOUR_MS);
});

test('a push token that the server dropped is registered again at the next sync', async () => {
  server.pushGateway.rejectToken(FAKE_DEVICE_TOKEN);
  await server.advanceTime(11.5 * HOUR_MS);
  server.pushGateway.reset();
  await server.advanceTime(0.5 * HOUR_MS);
  expect(server.pushGateway.drainQueue()).toEqual([]);

  await phone.dispatch(syncAccount());
  await server.advanceTime(0.5 * HOUR_MS);
  expect(server.pushGateway.drainQueue()).toMatchObject([{ kind: 'final' }]);
});
