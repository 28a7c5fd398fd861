/** Mocks Notifee's native module, so that its JavaScript validation still runs. */
export const createNotifeeModule = () => {
  const triggers = new Map();
  const displayed = new Map();
  const settings = { authorizationStatus: 1, android: { alarm: 1 }, ios: {} };
  const cancelTriggers = async ids => ids.forEach(id => triggers.delete(id));

  return {
    triggers,
    displayed,
    settings,
    ANDROID_API_LEVEL: 36,
    cancelAllNotificationsWithIds: cancelTriggers,
    cancelDisplayedNotifications: async () => displayed.clear(),
    cancelTriggerNotificationsWithIds: cancelTriggers,
    createChannel: jest.fn().mockResolvedValue(),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      triggers.set(notification.id, { notification, trigger });
    }),
    displayNotification: async notification => {
      displayed.set(notification.id, notification);
    },
    getNotificationSettings: async () => settings,
    getTriggerNotificationIds: async () => [...triggers.keys()],
    getTriggerNotifications: async () => [...triggers.values()],
    isBatteryOptimizationEnabled: jest.fn().mockResolvedValue(false),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    openAlarmPermissionSettings: jest.fn(),
    openBatteryOptimizationSettings: jest.fn(),
    openNotificationSettings: jest.fn(),
    requestPermission: async () => settings,
    setNotificationCategories: jest.fn().mockResolvedValue(),
  };
};
