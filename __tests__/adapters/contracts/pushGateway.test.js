import { DEVICE_FACTORIES } from '../../../test/native/contractDevices.js';
import {
  buildReminder,
  DEADLINE,
  FINAL,
  LABELS,
  LEAD,
  NOW,
} from '../../../test/native/pushGatewaySetup.js';

const ERROR_CONTENT = { title: 'Not sent', body: 'You are offline.' };

describe.each(DEVICE_FACTORIES)('%s', (_, createDevice) => {
  let device;
  let gateway;
  let handler;

  const listDisplayedIds = async () =>
    (await gateway.listDisplayedNotifications()).map(({ id }) => id).sort();
  const listScheduledIds = async () => (await gateway.getStatus()).scheduledIds;

  beforeEach(async () => {
    jest.useFakeTimers({ now: NOW });
    global.fetch = jest.fn();
    device = createDevice();
    gateway = device.adapters.pushGateway;
    handler = jest.fn();
    gateway.onReminder(handler);
    device.setAppActive(false);
    await gateway.scheduleReminders([LEAD, DEADLINE], LABELS);
    await device.deliverReminder(LEAD);
  });

  test('replaces the schedule, skips past reminders and keeps displayed ones', async () => {
    await gateway.scheduleReminders([buildReminder('past', 0), FINAL], LABELS);
    expect(await listScheduledIds()).toEqual(['final']);
    expect(await listDisplayedIds()).toEqual(['lead']);
  });

  test('lists the displayed notifications and dismisses them by id', async () => {
    await gateway.showErrorNotification(ERROR_CONTENT, LABELS);
    const errorNotification = {
      id: expect.any(String),
      kind: null,
      ...ERROR_CONTENT,
    };
    expect(new Set(await gateway.listDisplayedNotifications())).toEqual(
      new Set([
        { id: 'lead', kind: 'lead', title: LEAD.title, body: LEAD.body },
        errorNotification,
      ]),
    );
    await gateway.dismissNotifications([]);
    await gateway.dismissNotifications(['lead', 'deadline']);
    expect(await gateway.listDisplayedNotifications()).toEqual([
      errorNotification,
    ]);
    expect(await listScheduledIds()).toEqual(['deadline']);
  });

  test('reports an action and keeps its reminder displayed', async () => {
    await device.pressAction(LEAD, 'checkIn');
    expect(handler.mock.calls).toEqual([
      [{ id: 'lead', kind: 'lead', action: 'checkIn' }],
    ]);
    expect(await listDisplayedIds()).toEqual(['lead']);
  });

  test('lets the action handler dismiss the reminder immediately', async () => {
    handler.mockImplementation(({ id }) => gateway.dismissNotifications([id]));
    await device.pressAction(LEAD, 'checkIn');
    expect(await listDisplayedIds()).toEqual([]);
  });

  test('unregister removes the scheduled and the displayed reminders', async () => {
    await gateway.unregister();
    expect(await listScheduledIds()).toEqual([]);
    expect(await listDisplayedIds()).toEqual([]);
  });

  test('reports silenced reminders and no other restriction', async () => {
    const expected = {
      isPermissionGranted: true,
      isChannelEnabled: true,
      isAudible: true,
      isExactAlarmAllowed: true,
      isBackgroundAllowed: true,
      isBatteryUnrestricted: true,
      scheduledIds: ['deadline'],
    };
    expect(await gateway.requestPermission()).toBe(true);
    expect(await gateway.getStatus()).toEqual(expected);
    device.silenceReminders();
    expect(await gateway.getStatus()).toEqual({
      ...expected,
      isAudible: false,
    });
  });

  test('reports a denied permission and registers no push token', async () => {
    device.denyNotifications();
    await gateway.registerDevice('sign-in-token');
    expect(global.fetch).not.toHaveBeenCalled();
    expect(await gateway.requestPermission()).toBe(false);
    expect(await gateway.getStatus()).toMatchObject({
      isPermissionGranted: false,
      isAudible: false,
    });
  });
});
