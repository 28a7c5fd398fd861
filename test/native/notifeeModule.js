const DISPLAYED_TYPE = 1;

/** Mocks Notifee's native module, so that its JavaScript validation still runs. */
export const createNotifeeModule = () => {
  const triggers = new Map();
  const displayed = new Map();
  const settings = { authorizationStatus: 1, android: { alarm: 1 }, ios: {} };
  const channel = {
    blocked: false,
    importance: 4,
    soundURI: 'content://sound',
  };
  const deleteEntries = async (map, ids) => ids.forEach(id => map.delete(id));

  return {
    triggers,
    displayed,
    settings,
    channel,
    fireTrigger: id => {
      displayed.set(id, triggers.get(id).notification);
      triggers.delete(id);
    },

    ANDROID_API_LEVEL: 36,
    cancelAllNotificationsWithIds: (ids, type) =>
      deleteEntries(type === DISPLAYED_TYPE ? displayed : triggers, ids),
    cancelDisplayedNotifications: async () => displayed.clear(),
    cancelDisplayedNotificationsWithIds: ids => deleteEntries(displayed, ids),
    cancelTriggerNotificationsWithIds: ids => deleteEntries(triggers, ids),
    createChannel: jest.fn().mockResolvedValue(),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      triggers.set(notification.id, { notification, trigger });
    }),
    displayNotification: async notification => {
      displayed.set(notification.id, notification);
    },
    getChannel: async () => channel,
    getDisplayedNotifications: async () =>
      [...displayed].map(([id, notification]) => ({ id, notification })),
    getNotificationSettings: async () => settings,
    getTriggerNotificationIds: async () => [...triggers.keys()],
    getTriggerNotifications: async () => [...triggers.values()],
    isBatteryOptimizationEnabled: jest.fn().mockResolvedValue(false),
    openAlarmPermissionSettings: jest.fn(),
    openBatteryOptimizationSettings: jest.fn(),
    openNotificationSettings: jest.fn(),
    requestPermission: async () => settings,
    setNotificationCategories: jest.fn().mockResolvedValue(),
  };
};
