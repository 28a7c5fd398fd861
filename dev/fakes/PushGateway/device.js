export const FAKE_DEVICE_TOKEN = 'preview-device';

const STATUS_KEYS_BY_PAGE = {
  permission: 'isPermissionGranted',
  channel: 'isChannelEnabled',
  exactAlarm: 'isExactAlarmAllowed',
  battery: 'isBatteryUnrestricted',
};

/** The app's PushGateway: keeps a queue of reminders and fires them on demand. */
export const createFakePushGateway = ({ getState, setState }, apiClient) => {
  let handleReminder = null;

  const displayNotification = notification => {
    const { displayedNotifications, isPermissionGranted, isChannelEnabled } =
      getState();
    if (isPermissionGranted && isChannelEnabled) {
      const others = displayedNotifications.filter(
        ({ id }) => id !== notification.id,
      );
      setState({ displayedNotifications: [notification, ...others] });
    }
  };

  return {
    registerDevice: token =>
      apiClient.sendRequest({
        method: 'PUT',
        path: '/push-token',
        token,
        body: { deviceToken: FAKE_DEVICE_TOKEN },
      }),
    unregister: async () =>
      setState({ scheduledReminders: [], displayedNotifications: [] }),
    onReminder: handler => {
      handleReminder = handler;
    },
    scheduleReminders: async scheduledReminders =>
      setState({ scheduledReminders }),
    dismissReminders: async () => setState({ displayedNotifications: [] }),
    showNotice: async notice =>
      displayNotification({ id: 'notice', ...notice }),
    getStatus: async () => ({
      ...Object.fromEntries(
        Object.values(STATUS_KEYS_BY_PAGE).map(key => [key, getState()[key]]),
      ),
      scheduledIds: getState().scheduledReminders.map(({ id }) => id),
    }),
    requestPermission: async () => getState().isPermissionGranted,
    // Acts as a user who switches the setting on and returns to the app.
    openSettings: async page =>
      setState({ [STATUS_KEYS_BY_PAGE[page]]: true, isAppActive: true }),

    /** Displays the server's `pushes` and the scheduled reminders due by `now`. */
    deliverReminders: async (now, pushes) => {
      const { scheduledReminders } = getState();
      const dueReminders = [
        ...pushes,
        ...scheduledReminders.filter(({ at }) => at <= now),
      ];
      if (dueReminders.length === 0) {
        return;
      }
      setState({
        scheduledReminders: scheduledReminders.filter(({ at }) => at > now),
      });
      dueReminders.forEach(displayNotification);
      await handleReminder({ kind: dueReminders.at(-1).kind, action: null });
    },
    pressAction: (notification, action) => {
      setState({
        displayedNotifications: getState().displayedNotifications.filter(
          ({ id }) => id !== notification.id,
        ),
      });
      return handleReminder({ kind: notification.kind, action });
    },
  };
};
