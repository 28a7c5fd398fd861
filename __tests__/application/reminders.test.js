import { DAY_MS, HOUR_MS } from '@stillwell/domain';

import { FAKE_DEVICE_TOKEN } from '../../dev/fakes/PushGateway/device.js';
import { pauseMonitoring } from '../../src/application/commands/mutations.js';
import { recordTap } from '../../src/application/commands/operations.js';
import { selectConfirmedCycle } from '../../src/application/store/selectors/cycle.js';
import { synchronize } from '../../src/application/sync/syncAccount.js';
import {
  createSignedInPhone,
  NETWORK_FAULTS,
} from '../../test/app/testPhone.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { createMonitoredUser } from '../../test/support/testClient.js';
import { START_TIME } from '../../test/support/testServer.js';

const server = setUpTestServer();
const FINAL_REMINDER_AT = START_TIME + 12.5 * HOUR_MS;
let client;
let phone;

beforeEach(async () => {
  client = await createMonitoredUser(server);
  phone = await createSignedInPhone(server);
});

const getFinalReminderTime = () =>
  phone.device
    .getState()
    .scheduledReminders.find(({ kind }) => kind === 'final').at;

const pressAction = action =>
  phone.adapters.pushGateway.pressAction(
    { id: 'deadline', kind: 'deadline' },
    action,
  );

test.each([
  ['checkIn', 12 * HOUR_MS],
  ['snooze', HOUR_MS],
])(
  'a %s moves the last reminder only once the server confirms it',
  async (kind, expectedShiftMs) => {
    await server.advanceTime(12 * HOUR_MS);
    phone.fetch = NETWORK_FAULTS.refused;
    await phone.dispatch(recordTap(kind));
    expect(getFinalReminderTime()).toBe(FINAL_REMINDER_AT);

    phone.fetch = fetch;
    await phone.dispatch(synchronize());
    expect(getFinalReminderTime()).toBe(FINAL_REMINDER_AT + expectedShiftMs);
  },
);

test('while paused, the device holds the reminders for after the pause', async () => {
  await phone.dispatch(pauseMonitoring(2));
  expect(getFinalReminderTime()).toBe(FINAL_REMINDER_AT + 2 * DAY_MS);
  expect(phone.device.getState().scheduledReminders[0].at).toBeGreaterThan(
    START_TIME + 2 * DAY_MS,
  );
});

test('reminders are corrected for a wrong device clock', async () => {
  phone.clockSkewMs = -HOUR_MS;
  await phone.dispatch(synchronize());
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
  phone.fetch = NETWORK_FAULTS.refused;
  await phone.launchApp();
  expect(phone.select(selectConfirmedCycle).lastCheckInAt).toBe(
    server.clock.now(),
  );
  expect(getFinalReminderTime()).toBe(FINAL_REMINDER_AT + HOUR_MS);
});

test('a push token that the server dropped is registered again at the next sync', async () => {
  server.pushGateway.refuseToken(FAKE_DEVICE_TOKEN);
  await server.advanceTime(11.5 * HOUR_MS);
  server.pushGateway.reset();
  await server.advanceTime(0.5 * HOUR_MS);
  expect(server.pushGateway.drainQueue()).toEqual([]);

  await phone.dispatch(synchronize());
  await server.advanceTime(0.5 * HOUR_MS);
  expect(server.pushGateway.drainQueue()).toMatchObject([{ kind: 'final' }]);
});

test('a notification action that starts the app is queued and sent', async () => {
  await server.advanceTime(12 * HOUR_MS);
  await Promise.all([phone.launchApp(), pressAction('checkIn')]);
  expect(await client.getBody('/cycle')).toMatchObject({ state: 'Active' });
});

test('a notification action that cannot be sent says so, on the widget too', async () => {
  await server.advanceTime(12 * HOUR_MS);
  phone.fetch = NETWORK_FAULTS.refused;
  await pressAction('checkIn');
  expect(phone.device.getState()).toMatchObject({
    displayedNotifications: [
      {
        title: 'Your check-in has not reached us yet',
        body: expect.stringContaining('would still be texted at'),
      },
    ],
    widgetSnapshot: { hasUnsentCheckIn: true },
  });
});

test('a notification action that cannot be stored asks the user to open the app', async () => {
  const launch = phone.launchApp();
  phone.adapters.storage.getItem = () => Promise.reject(new Error('Locked'));
  await Promise.all([launch, pressAction('checkIn')]);
  expect(phone.device.getState().displayedNotifications).toMatchObject([
    { title: 'Please open Stillwell' },
  ]);
});
