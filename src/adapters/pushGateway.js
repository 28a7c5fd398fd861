import { Platform } from 'react-native';

import { requestApnsToken } from './apnsToken.js';
import {
  buildErrorNotification,
  buildPassiveNotification,
} from './notificationContent.js';
import {
  dismissNotifications,
  displayNotification,
  listDisplayedNotifications,
  listTriggerIds,
  registerNotificationTypes,
  subscribeToReminders,
} from './notifications.js';
import {
  getNotificationSettings,
  openSettings,
  requestPermission,
} from './notificationSettings.js';
import { replaceReminders } from './reminderSchedule.js';

// Android has no push service here; its reminders are all local.
const getPushToken = async () =>
  Platform.OS === 'ios' && (await getNotificationSettings()).isPermissionGranted
    ? requestApnsToken()
    : null;

/** `labels` in the methods is {channelName, checkIn, snooze}, in the user's language. */
export const createPushGateway = ({ apiClient }) => {
  let lastCall = Promise.resolve();
  const runSerially = callback => {
    lastCall = lastCall.then(callback, callback);
    return lastCall;
  };

  // iOS removes a notification on any action, which would look like a confirmation.
  const restoreReminder = notification =>
    Platform.OS === 'ios' &&
    runSerially(() =>
      displayNotification(buildPassiveNotification(notification)),
    );

  return {
    registerDevice: async signInToken => {
      const pushToken = await getPushToken();
      if (pushToken) {
        await apiClient.sendRequest({
          method: 'PUT',
          path: '/push-token',
          token: signInToken,
          body: { deviceToken: pushToken },
        });
      }
    },
    unregister: () =>
      runSerially(async () => {
        await replaceReminders([]);
        await dismissNotifications();
      }),
    onReminder: handler =>
      subscribeToReminders((notification, action) =>
        Promise.all([
          action && restoreReminder(notification),
          handler({
            id: notification.id,
            kind: notification.data.kind,
            action,
          }),
        ]),
      ),
    scheduleReminders: (reminders, labels) =>
      runSerially(async () => {
        await registerNotificationTypes(labels);
        await replaceReminders(reminders, labels);
      }),
    showErrorNotification: (content, labels) =>
      runSerially(async () => {
        await registerNotificationTypes(labels);
        await displayNotification(buildErrorNotification(content));
      }),
    listDisplayedNotifications: () => runSerially(listDisplayedNotifications),
    dismissNotifications: ids => runSerially(() => dismissNotifications(ids)),
    getStatus: async () => ({
      ...(await getNotificationSettings()),
      scheduledIds: await listTriggerIds(),
    }),
    requestPermission,
    openSettings,
  };
};
