import { Platform } from 'react-native';

import { requestApnsToken } from './apnsToken.js';
import { buildNoticeNotification } from './notificationContent.js';
import {
  dismissNotifications,
  displayNotification,
  getPermissions,
  listTriggerIds,
  openSettings,
  registerNotificationTypes,
  requestPermission,
  subscribeToReminders,
} from './notifications.js';
import { replaceReminders } from './reminderSchedule.js';

// Android has no push service here; its reminders are all local.
const getDeviceToken = async () =>
  Platform.OS === 'ios' && (await getPermissions()).isPermissionGranted
    ? requestApnsToken()
    : null;

export const createPushGateway = ({ apiClient }) => {
  let lastReplacement = Promise.resolve();

  const scheduleReminders = reminders => {
    const startReplacement = () => replaceReminders(reminders);
    lastReplacement = lastReplacement.then(startReplacement, startReplacement);
    return lastReplacement;
  };

  return {
    registerDevice: async signInToken => {
      const deviceToken = await getDeviceToken();
      if (deviceToken) {
        await apiClient.sendRequest({
          method: 'PUT',
          path: '/push-token',
          token: signInToken,
          body: { deviceToken },
        });
      }
    },
    unregister: async () => {
      await scheduleReminders([]);
      await dismissNotifications();
    },
    onReminder: subscribeToReminders,
    scheduleReminders,
    dismissReminders: dismissNotifications,
    showNotice: async notice => {
      await registerNotificationTypes();
      await displayNotification(buildNoticeNotification(notice));
    },
    getStatus: async () => ({
      ...(await getPermissions()),
      scheduledIds: await listTriggerIds(),
    }),
    requestPermission,
    openSettings,
  };
};
