import { DAY_MS, HOUR_MS } from '@stillwell/domain';

import { createDeviceState } from '../../dev/fakes/deviceState.js';
import { createFakePushGateway } from '../../dev/fakes/PushGateway/device.js';

const DEADLINE = { id: 'deadline', kind: 'deadline', at: 0 };
const FINAL = { id: 'final', kind: 'final', at: 2 * DAY_MS };

const setUpGateway = deviceSettings => {
  const device = createDeviceState({
    isAppActive: false,
    scheduledReminders: [DEADLINE, FINAL],
    ...deviceSettings,
  });
  const gateway = createFakePushGateway(device, null, { now: () => 0 });
  gateway.onReminder(() => {});
  const listDisplayedIds = () =>
    device.getState().displayedNotifications.map(({ id }) => id);
  return { device, gateway, listDisplayedIds };
};

test('without exact alarms, a reminder is an hour late and no push arrives', async () => {
  const { gateway, listDisplayedIds } = setUpGateway({
    isExactAlarmAllowed: false,
  });
  await gateway.deliverReminders(HOUR_MS - 1, [DEADLINE]);
  expect(listDisplayedIds()).toEqual([]);
  await gateway.deliverReminders(HOUR_MS, []);
  expect(listDisplayedIds()).toEqual(['deadline']);
});

test('rescheduling displays a delayed reminder', async () => {
  const { gateway, listDisplayedIds } = setUpGateway({
    isExactAlarmAllowed: false,
  });
  await gateway.scheduleReminders([FINAL]);
  expect(listDisplayedIds()).toEqual(['deadline']);
});

test('with restricted battery use, a reminder is deferred until the app is opened', async () => {
  const { device, gateway, listDisplayedIds } = setUpGateway({
    isBackgroundAllowed: false,
  });
  await gateway.deliverReminders(DAY_MS, [DEADLINE]);
  expect(listDisplayedIds()).toEqual([]);
  device.setState({ isAppActive: true });
  await gateway.deliverReminders(DAY_MS, []);
  expect(listDisplayedIds()).toEqual(['deadline']);
});
