import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import {
  APNS_TOKEN,
  emitNativeEvent,
  installNativeModules,
  runHeadlessTask,
} from '../../test/native/nativeModules.js';

const NOW = Date.parse('2027-01-07T09:00:00Z');
const NOTIFICATION_EVENT = 'app.notifee.notification-event';

const buildReminder = (id, delayMs, snoozeAllowed = false) => ({
  id,
  at: NOW + delayMs,
  kind: id,
  title: `${id} title`,
  body: `${id} body`,
  snoozeAllowed,
});
const LEAD = buildReminder('lead', HOUR_MS);
const DEADLINE = buildReminder('deadline', 2 * HOUR_MS, true);
const FINAL = buildReminder('final', 3 * HOUR_MS, true);

const setUpGateway = platform => {
  const modules = installNativeModules(platform);
  const { AlarmType, EventType } = require('@notifee/react-native');
  const { createPushGateway } = require('../../src/adapters/pushGateway.js');
  const sendRequest = jest.fn().mockResolvedValue();
  return {
    gateway: createPushGateway({ apiClient: { sendRequest } }),
    notifee: modules.NotifeeApiModule,
    apns: modules.RNCPushNotificationIOS,
    sendRequest,
    AlarmType,
    EventType,
  };
};

const listTriggerTimes = ({ triggers }) =>
  [...triggers].map(([id, { trigger }]) => [id, trigger.timestamp]);

const buildEvent = (type, actionId, data = { kind: 'deadline' }) => ({
  type,
  detail: { notification: { data }, pressAction: { id: actionId } },
});

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

describe.each(['android', 'ios'])('on %s', platform => {
  test('replaces the scheduled reminders and skips past ones', async () => {
    const { gateway, notifee } = setUpGateway(platform);
    await gateway.scheduleReminders([LEAD, DEADLINE, FINAL]);
    await gateway.scheduleReminders([
      buildReminder('deadline', 0),
      buildReminder('final', 4 * HOUR_MS),
    ]);
    expect(listTriggerTimes(notifee)).toEqual([['final', NOW + 4 * HOUR_MS]]);
  });

  test('recreates unchanged triggers, which may have lost their alarm', async () => {
    const { gateway, notifee } = setUpGateway(platform);
    await gateway.scheduleReminders([FINAL]);
    await gateway.scheduleReminders([FINAL]);
    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(2);
  });

  test('keeps the old reminders after a failure, and accepts the next call', async () => {
    const { gateway, notifee } = setUpGateway(platform);
    await gateway.scheduleReminders([FINAL]);
    notifee.createTriggerNotification.mockRejectedValueOnce(
      new Error('SQLITE_FULL'),
    );
    await expect(gateway.scheduleReminders([LEAD])).rejects.toThrow(
      'SQLITE_FULL',
    );
    expect(listTriggerTimes(notifee)).toEqual([['final', FINAL.at]]);
    await gateway.scheduleReminders([LEAD]);
    expect(listTriggerTimes(notifee)).toEqual([['lead', LEAD.at]]);
  });

  test('unregister removes everything, also during scheduling', async () => {
    const { gateway, notifee } = setUpGateway(platform);
    notifee.displayed.set('lead', {});
    await Promise.all([
      gateway.scheduleReminders([LEAD, DEADLINE, FINAL]),
      gateway.unregister(),
    ]);
    expect(notifee.triggers.size).toBe(0);
    expect(notifee.displayed.size).toBe(0);
  });

  test('dismissReminders leaves the scheduled reminders', async () => {
    const { gateway, notifee } = setUpGateway(platform);
    await gateway.scheduleReminders([FINAL]);
    notifee.displayed.set('lead', {});
    await gateway.dismissReminders();
    expect(notifee.displayed.size).toBe(0);
    expect(notifee.triggers.size).toBe(1);
  });

  test('shows a notice without actions', async () => {
    const { gateway, notifee } = setUpGateway(platform);
    await gateway.showNotice({ title: 'Not sent', body: 'You are offline.' });
    const notice = notifee.displayed.get('notice');
    expect(notice).toMatchObject({
      title: 'Not sent',
      body: 'You are offline.',
    });
    expect(notice.android?.actions ?? notice.ios?.categoryId).toBeUndefined();
  });

  test('reports a working set-up', async () => {
    const { gateway } = setUpGateway(platform);
    await gateway.scheduleReminders([FINAL]);
    expect(await gateway.requestPermission()).toBe(true);
    expect(await gateway.getStatus()).toEqual({
      isPermissionGranted: true,
      isChannelEnabled: true,
      isExactAlarmAllowed: true,
      isBatteryUnrestricted: true,
      scheduledIds: ['final'],
    });
  });

  test('passes on deliveries, taps and actions of reminders only', () => {
    const { gateway, EventType } = setUpGateway(platform);
    const handler = jest.fn();
    gateway.onReminder(handler);
    [
      buildEvent(EventType.TRIGGER_NOTIFICATION_CREATED),
      buildEvent(EventType.DISMISSED),
      buildEvent(EventType.PRESS, 'default', {}),
      { type: EventType.APP_BLOCKED, detail: { blocked: true } },
      buildEvent(EventType.DELIVERED),
      buildEvent(EventType.PRESS, 'default'),
      buildEvent(EventType.ACTION_PRESS, 'snooze'),
    ].forEach(event => emitNativeEvent(NOTIFICATION_EVENT, event));
    expect(handler.mock.calls.flat()).toEqual(
      [null, null, 'snooze'].map(action => ({ kind: 'deadline', action })),
    );
  });
});

describe('Android only', () => {
  test.each([
    [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [0, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with the alarm setting %i uses %s', async (setting, alarmType) => {
    const { gateway, notifee, AlarmType } = setUpGateway('android');
    notifee.settings.android.alarm = setting;
    await gateway.scheduleReminders([FINAL]);
    expect(notifee.triggers.get('final').trigger.alarmManager).toEqual({
      type: AlarmType[alarmType],
    });
  });

  test('shows a reminder whose alarm is late instead of cancelling it', async () => {
    const { gateway, notifee } = setUpGateway('android');
    await gateway.scheduleReminders([LEAD, DEADLINE, FINAL]);
    jest.setSystemTime(DEADLINE.at + 10 * MINUTE_MS);
    await gateway.scheduleReminders([{ ...FINAL, at: FINAL.at + 300 }]);
    expect([...notifee.displayed.keys()]).toEqual(['deadline']);
    expect([...notifee.triggers.keys()]).toEqual(['final']);
  });

  test.each([
    ['moved', [buildReminder('final', 27 * HOUR_MS)]],
    ['ended', []],
  ])('drops a late reminder when the cycle has %s', async (_, reminders) => {
    const { gateway, notifee } = setUpGateway('android');
    await gateway.scheduleReminders([DEADLINE, FINAL]);
    jest.setSystemTime(DEADLINE.at + 10 * MINUTE_MS);
    await gateway.scheduleReminders(reminders);
    expect(notifee.displayed.size).toBe(0);
    expect(notifee.triggers.has('deadline')).toBe(false);
  });

  test('uses an audible channel and offers Snooze only where allowed', async () => {
    const { gateway, notifee } = setUpGateway('android');
    await gateway.scheduleReminders([LEAD, DEADLINE]);
    const getOptions = id => notifee.triggers.get(id).notification.android;
    const checkIn = { title: "I'm OK", pressAction: { id: 'checkIn' } };
    expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
      id: getOptions('lead').channelId,
      sound: 'default',
    });
    expect(getOptions('lead').actions).toEqual([checkIn]);
    expect(getOptions('deadline').actions).toEqual([
      checkIn,
      { title: 'Snooze 1 hour', pressAction: { id: 'snooze' } },
    ]);
  });

  test('keeps the headless task alive until the handler resolves', async () => {
    const { gateway, EventType } = setUpGateway('android');
    const onTaskEnd = jest.fn();
    gateway.onReminder(() => new Promise(resolve => setTimeout(resolve, 1000)));
    runHeadlessTask(
      NOTIFICATION_EVENT,
      buildEvent(EventType.ACTION_PRESS, 'checkIn'),
    ).then(onTaskEnd);
    await jest.advanceTimersByTimeAsync(999);
    expect(onTaskEnd).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onTaskEnd).toHaveBeenCalled();
  });

  test('reports each restriction', async () => {
    const { gateway, notifee } = setUpGateway('android');
    Object.assign(notifee.settings, {
      authorizationStatus: 0,
      android: { alarm: 0 },
    });
    notifee.isChannelBlocked.mockResolvedValue(true);
    notifee.isBatteryOptimizationEnabled.mockResolvedValue(true);
    expect(await gateway.requestPermission()).toBe(false);
    expect(await gateway.getStatus()).toEqual({
      isPermissionGranted: false,
      isChannelEnabled: false,
      isExactAlarmAllowed: false,
      isBatteryUnrestricted: false,
      scheduledIds: [],
    });
  });

  test.each([
    ['permission', 'openNotificationSettings', [null]],
    ['channel', 'openNotificationSettings', ['reminders']],
    ['exactAlarm', 'openAlarmPermissionSettings', []],
    ['battery', 'openBatteryOptimizationSettings', []],
  ])('opens the %s settings', async (settingName, method, parameters) => {
    const { gateway, notifee } = setUpGateway('android');
    await gateway.openSettings(settingName);
    expect(notifee[method]).toHaveBeenCalledWith(...parameters);
  });

  test('registers no push token', async () => {
    const { gateway, sendRequest } = setUpGateway('android');
    await gateway.registerDevice('token');
    expect(sendRequest).not.toHaveBeenCalled();
  });
});

describe('iOS only', () => {
  test('sends the APNs token at each registration', async () => {
    const { gateway, sendRequest } = setUpGateway('ios');
    await gateway.registerDevice('token');
    await gateway.registerDevice('token');
    expect(sendRequest).toHaveBeenCalledTimes(2);
    expect(sendRequest).toHaveBeenLastCalledWith({
      method: 'PUT',
      path: '/push-token',
      token: 'token',
      body: { deviceToken: APNS_TOKEN },
    });
  });

  test('does not prompt while the permission is undetermined', async () => {
    const { gateway, notifee, apns } = setUpGateway('ios');
    notifee.settings.authorizationStatus = -1;
    await gateway.registerDevice('token');
    expect(apns.requestPermissions).not.toHaveBeenCalled();
  });

  test.each([
    ['never answers', async () => {}],
    [
      'reports an error',
      async () =>
        emitNativeEvent('remoteNotificationRegistrationError', { code: 3000 }),
    ],
  ])(
    'resolves without a request when APNs %s',
    async (_, requestPermissions) => {
      const { gateway, apns, sendRequest } = setUpGateway('ios');
      apns.requestPermissions.mockImplementation(requestPermissions);
      await Promise.all([
        gateway.registerDevice('token'),
        jest.advanceTimersByTimeAsync(3000),
      ]);
      expect(apns.requestPermissions).toHaveBeenCalled();
      expect(sendRequest).not.toHaveBeenCalled();
    },
  );

  test("uses the same categories as the server's pushes", async () => {
    const { gateway, notifee } = setUpGateway('ios');
    await gateway.scheduleReminders([LEAD, DEADLINE]);
    expect(notifee.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      { id: 'checkIn', actions: [{ id: 'checkIn' }] },
      { id: 'checkInOrSnooze', actions: [{ id: 'checkIn' }, { id: 'snooze' }] },
    ]);
    expect(
      [...notifee.triggers.values()].map(
        ({ notification }) => notification.ios,
      ),
    ).toMatchObject(
      ['checkIn', 'checkInOrSnooze'].map(categoryId => ({
        categoryId,
        sound: 'default',
        interruptionLevel: 'timeSensitive',
      })),
    );
  });

  test("replaces the widget's reminders, which Notifee lists without content", async () => {
    const { gateway, notifee } = setUpGateway('ios');
    notifee.triggers.set('evening', {});
    await gateway.scheduleReminders([FINAL]);
    expect(listTriggerTimes(notifee)).toEqual([['final', FINAL.at]]);
  });

  test('passes on an action pressed with the app in the background', () => {
    const { gateway, EventType } = setUpGateway('ios');
    const handler = jest.fn();
    gateway.onReminder(handler);
    emitNativeEvent(
      `${NOTIFICATION_EVENT}-background`,
      buildEvent(EventType.ACTION_PRESS, 'checkIn'),
    );
    expect(handler).toHaveBeenCalledWith({
      kind: 'deadline',
      action: 'checkIn',
    });
  });

  test("opens the app's page in Settings for the permission", async () => {
    await setUpGateway('ios').gateway.openSettings('permission');
    expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
  });
});
