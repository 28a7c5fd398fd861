import { HOUR_MS } from '@stillwell/domain';

import { findOverdueReminder } from '../../../src/adapters/overdueReminder.js';

export const FAKE_DEVICE_TOKEN = 'preview-device';

const MAX_INEXACT_ALARM_DELAY_MS = HOUR_MS;

const STATUS_KEYS_BY_SETTING = {
  permission: 'isPermissionGranted',
  channel: 'isChannelEnabled',
  sound: 'isAudible',
  exactAlarm: 'isExactAlarmAllowed',
  background: 'isBackgroundAllowed',
  battery: 'isBatteryUnrestricted',
};

/** The app's PushGateway: keeps a queue of reminders and fires them on demand. */
export const createFakePushGateway = (
  { getState, setState },
  apiClient,
  clock,
) => {
  let reminderHandler = null;

  const emitEvent = ({ id, kind }, action) =>
    reminderHandler({ id, kind, action });

  const canDisplay = () =>
    getState().isPermissionGranted && getState().isChannelEnabled;

  // Android's worst case. It defers a restricted app's alarms until it is opened.
  const getAlarmDelayMs = () => {
    const { isAppActive, isBackgroundAllowed, isExactAlarmAllowed } =
      getState();
    if (!isBackgroundAllowed && !isAppActive) {
      return Infinity;
    }
    return isExactAlarmAllowed ? 0 : MAX_INEXACT_ALARM_DELAY_MS;
  };

  const listDisplayedExcept = ids =>
    getState().displayedNotifications.filter(({ id }) => !ids.includes(id));

  const displayNotification = notification => {
    if (canDisplay()) {
      setState({
        displayedNotifications: [
          notification,
          ...listDisplayedExcept([notification.id]),
        ],
      });
    }
  };

  return {
    registerDevice: async signInToken => {
      if (getState().isPermissionGranted) {
        await apiClient.sendRequest({
          method: 'PUT',
          path: '/push-token',
          token: signInToken,
          body: { deviceToken: FAKE_DEVICE_TOKEN },
        });
      }
    },
    unregister: async () =>
      setState({ scheduledReminders: [], displayedNotifications: [] }),
    onReminder: handler => {
      reminderHandler = handler;
    },
    scheduleReminders: async (reminders, notificationLabels) => {
      const now = clock.now();
      const scheduledReminders = reminders.filter(({ at }) => at > now);
      const overdueReminder = findOverdueReminder(
        getState().scheduledReminders,
        scheduledReminders,
        now,
      );
      if (overdueReminder && getAlarmDelayMs() > 0) {
        displayNotification(overdueReminder);
      }
      setState({ notificationLabels, scheduledReminders });
    },
    showErrorNotification: async ({ title, body }) =>
      displayNotification({ id: 'error', kind: null, title, body }),
    listDisplayedNotifications: async () =>
      getState().displayedNotifications.map(
        ({ id, kind, title, body, pushReceivedAt }) => ({
          id,
          kind,
          title,
          body,
          pushReceivedAt,
        }),
      ),
    dismissNotifications: async ids =>
      setState({ displayedNotifications: listDisplayedExcept(ids) }),
    getStatus: async () => ({
      ...Object.fromEntries(
        Object.values(STATUS_KEYS_BY_SETTING).map(key => [
          key,
          getState()[key],
        ]),
      ),
      isAudible: canDisplay() && getState().isAudible,
      scheduledIds: getState().scheduledReminders.map(({ id }) => id),
    }),
    requestPermission: async () => getState().isPermissionGranted,
    // Simulates a user who enables the setting and returns to the app.
    openSettings: async settingName =>
      setState({
        [STATUS_KEYS_BY_SETTING[settingName]]: true,
        isAppActive: true,
      }),

    /** Displays the server's `pushes` and the scheduled reminders due by `now`. */
    deliverReminders: async (now, pushes) => {
      const { scheduledReminders, isAppActive } = getState();
      const delayMs = getAlarmDelayMs();
      const isDue = ({ at }) => at + delayMs <= now;
      const dueReminders = [
        // Only Android delays alarms, and it receives no push.
        ...(delayMs === 0 ? pushes : []).map(push => ({
          ...push,
          pushReceivedAt: now,
        })),
        ...scheduledReminders.filter(isDue),
      ];
      if (dueReminders.length === 0) {
        return;
      }
      setState({
        scheduledReminders: scheduledReminders.filter(
          reminder => !isDue(reminder),
        ),
      });
      dueReminders.forEach(displayNotification);
      // iOS reports a delivery only to an app in the foreground.
      if (isAppActive && canDisplay()) {
        await emitEvent(dueReminders.at(-1), null);
      }
    },
    pressAction: emitEvent,
  };
};
