import {
  emitNativeEvent,
  NOTIFICATION_EVENT,
  pressNotificationAction,
  runHeadlessTask,
} from '../../test/native/nativeModules.js';
import {
  buildReminder,
  DEADLINE,
  LABELS,
  LEAD,
  NOW,
  setUpGateway,
} from '../../test/native/pushGatewaySetup.js';

const PAUSE_ENDING = buildReminder('pauseEnding', 1);

const buildEvent = (type, actionId, data = { kind: 'deadline' }) => ({
  type,
  detail: {
    notification: {
      id: 'deadline',
      body: 'Body',
      data,
      ios: { categoryId: 'checkIn' },
    },
    pressAction: { id: actionId },
  },
});

describe.each(['android', 'ios'])('on %s', platform => {
  test('shows an error notification without actions', async () => {
    const { gateway, notifee } = setUpGateway(platform);
    await gateway.showErrorNotification(
      { title: 'Not sent', body: 'You are offline.' },
      LABELS,
    );
    const [notification] = notifee.displayed.values();
    expect(notification).toMatchObject({
      title: 'Not sent',
      body: 'You are offline.',
    });
    expect(
      notification.android?.actions ?? notification.ios?.categoryId,
    ).toBeUndefined();
  });

  test('forwards deliveries, presses and actions of reminders only', async () => {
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
    await jest.advanceTimersByTimeAsync(0);
    expect(handler.mock.calls.flat()).toEqual(
      [null, null, 'snooze'].map(action => ({
        id: 'deadline',
        kind: 'deadline',
        action,
      })),
    );
  });
});

describe('Android only', () => {
  test("does not list the system's group summary", async () => {
    const { gateway, notifee } = setUpGateway('android');
    notifee.displayed.set('2147483647', { android: { tag: 'ranker_group' } });
    expect(await gateway.listDisplayedNotifications()).toEqual([]);
  });

  test('uses an audible channel and offers only the allowed actions', async () => {
    const { gateway, notifee } = setUpGateway('android');
    await gateway.scheduleReminders([LEAD, DEADLINE, PAUSE_ENDING], LABELS);
    const getOptions = id => notifee.triggers.get(id).notification.android;
    const checkIn = { title: LABELS.checkIn, pressAction: { id: 'checkIn' } };
    expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
      id: getOptions('lead').channelId,
      name: LABELS.channelName,
      sound: 'default',
    });
    expect(getOptions('pauseEnding').actions ?? []).toEqual([]);
    expect(getOptions('lead').actions).toEqual([checkIn]);
    expect(getOptions('deadline').actions).toEqual([
      checkIn,
      { title: LABELS.snooze, pressAction: { id: 'snooze' } },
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
});

describe('iOS only', () => {
  test('displays a pressed push again, with its actions and no sound', async () => {
    const { gateway, notifee } = setUpGateway('ios');
    const push = {
      id: 'deadline',
      title: 'Title',
      body: 'Body',
      data: { kind: 'deadline' },
      ios: { categoryId: 'checkInOrSnooze' },
    };
    notifee.displayed.set(push.id, push);
    gateway.onReminder(jest.fn());
    await pressNotificationAction(push.id, 'checkIn');
    await jest.advanceTimersByTimeAsync(0);
    const restored = notifee.displayed.get(push.id);
    expect(restored).toMatchObject(push);
    expect(restored.ios.interruptionLevel).toBe('passive');
    expect(restored.ios.sound).toBeUndefined();
  });

  test('lists pushReceivedAt only for a remote notification', async () => {
    const { gateway, notifee } = setUpGateway('ios');
    notifee.getDisplayedNotifications = async () => [
      { id: 'lead', date: NOW, notification: { title: 'Local' } },
      { id: 'final', date: NOW, notification: { title: 'Push', remote: {} } },
    ];
    expect(await gateway.listDisplayedNotifications()).toMatchObject([
      { id: 'lead', pushReceivedAt: undefined },
      { id: 'final', pushReceivedAt: NOW },
    ]);
  });

  test("uses the same categories as the server's pushes", async () => {
    const { gateway, notifee } = setUpGateway('ios');
    await gateway.scheduleReminders([LEAD, DEADLINE, PAUSE_ENDING], LABELS);
    expect(notifee.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      { id: 'checkIn', actions: [{ id: 'checkIn', title: LABELS.checkIn }] },
      { id: 'checkInOrSnooze', actions: [{ id: 'checkIn' }, { id: 'snooze' }] },
      { id: 'noActions', actions: [] },
    ]);
    expect(
      [...notifee.triggers.values()].map(
        ({ notification }) => notification.ios,
      ),
    ).toMatchObject(
      ['checkIn', 'checkInOrSnooze', 'noActions'].map(categoryId => ({
        categoryId,
        sound: 'default',
        interruptionLevel: 'timeSensitive',
      })),
    );
  });
});
