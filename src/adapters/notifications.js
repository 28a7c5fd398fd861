import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  EventType,
  TriggerType,
} from '@notifee/react-native';

import { buildCategories, CHANNEL_ID } from './notificationContent.js';

// Notifee throws for a timestamp that has passed by the time it is validated.
const MIN_TRIGGER_DELAY_MS = 2000;

const REMINDER_EVENT_TYPES = [
  EventType.DELIVERED,
  EventType.PRESS,
  EventType.ACTION_PRESS,
];

// Without this style, Android truncates the body, which ends with the alert time.
const addBigTextStyle = notification => ({
  ...notification,
  android: {
    ...notification.android,
    style: { type: AndroidStyle.BIGTEXT, text: notification.body },
  },
});

/** Creates or relabels the Android channel and the iOS categories. */
export const registerNotificationTypes = labels =>
  Promise.all([
    notifee.createChannel({
      id: CHANNEL_ID,
      name: labels.channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
    notifee.setNotificationCategories(buildCategories(labels)),
  ]);

export const displayNotification = notification =>
  notifee.displayNotification(addBigTextStyle(notification));

/** Only a server push has `pushReceivedAt`, which is on the device clock. */
export const listDisplayedNotifications = async () =>
  (await notifee.getDisplayedNotifications())
    // Android also lists its own group summary, which has no title.
    .filter(({ notification }) => notification.title)
    .map(({ id, date, notification: { title, body, data, remote } }) => ({
      id,
      kind: data?.kind ?? null,
      title,
      body,
      pushReceivedAt: remote && Number(date),
    }));

/** Removes the displayed notifications with `ids`, or all if it is undefined. */
export const dismissNotifications = ids =>
  notifee.cancelDisplayedNotifications(ids);

/** Creates a trigger, or replaces the one with the same `notification.id`. */
export const createTrigger = (notification, at, isExact) =>
  notifee.createTriggerNotification(addBigTextStyle(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(at, Date.now() + MIN_TRIGGER_DELAY_MS),
    alarmManager: {
      type: isExact
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  });

export const listTriggerIds = () => notifee.getTriggerNotificationIds();

/** Lists the pending notifications, except those that the iOS widget created. */
export const listTriggerNotifications = async () =>
  (await notifee.getTriggerNotifications()).flatMap(
    ({ notification }) => notification ?? [],
  );

export const cancelTriggers = ids => notifee.cancelTriggerNotifications(ids);

/** Calls `handler` with the notification and the pressed action's id, or null. */
export const subscribeToReminders = handler => {
  const handleEvent = async ({
    type,
    detail: { notification, pressAction },
  }) => {
    if (notification?.data?.kind && REMINDER_EVENT_TYPES.includes(type)) {
      await handler(
        notification,
        type === EventType.ACTION_PRESS ? pressAction.id : null,
      );
    }
  };
  notifee.onBackgroundEvent(handleEvent);
  return notifee.onForegroundEvent(handleEvent);
};
