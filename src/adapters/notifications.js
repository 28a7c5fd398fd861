// The only file that imports Notifee.
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { CATEGORIES, CHANNEL_ID } from './notificationContent.js';

// Notifee throws for a timestamp that has passed by the time it is validated.
const MIN_TRIGGER_DELAY_MS = 2000;

const REMINDER_EVENT_TYPES = [
  EventType.DELIVERED,
  EventType.PRESS,
  EventType.ACTION_PRESS,
];

const SETTINGS_OPENERS = {
  permission: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : notifee.openNotificationSettings(),
  channel: () => notifee.openNotificationSettings(CHANNEL_ID),
  exactAlarm: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

const isAuthorized = ({ authorizationStatus }) =>
  authorizationStatus === AuthorizationStatus.AUTHORIZED;

// Without this style, Android truncates the body, which ends with the alert time.
const addBigTextStyle = notification => ({
  ...notification,
  android: {
    ...notification.android,
    style: { type: AndroidStyle.BIGTEXT, text: notification.body },
  },
});

/** Creates the Android channel and the iOS categories. Idempotent. */
export const registerNotificationTypes = () =>
  Promise.all([
    notifee.createChannel({
      id: CHANNEL_ID,
      name: 'Check-in reminders',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
    notifee.setNotificationCategories(CATEGORIES),
  ]);

export const displayNotification = notification =>
  notifee.displayNotification(addBigTextStyle(notification));

export const dismissNotifications = () =>
  notifee.cancelDisplayedNotifications();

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

export const subscribeToReminders = handler => {
  const handleEvent = async ({ type, detail }) => {
    const kind = detail.notification?.data?.kind;
    if (kind && REMINDER_EVENT_TYPES.includes(type)) {
      const isAction = type === EventType.ACTION_PRESS;
      await handler({ kind, action: isAction ? detail.pressAction.id : null });
    }
  };
  notifee.onBackgroundEvent(handleEvent);
  return notifee.onForegroundEvent(handleEvent);
};

export const getPermissions = async () => {
  const [settings, isChannelBlocked, isBatteryOptimized] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.isChannelBlocked(CHANNEL_ID),
    notifee.isBatteryOptimizationEnabled(),
  ]);
  return {
    isPermissionGranted: isAuthorized(settings),
    isChannelEnabled: !isChannelBlocked,
    isExactAlarmAllowed:
      settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    isBatteryUnrestricted: !isBatteryOptimized,
  };
};

export const requestPermission = async () =>
  isAuthorized(await notifee.requestPermission());

export const openSettings = settingName => SETTINGS_OPENERS[settingName]();
