const INITIAL_STATE = {
  storedItems: {},
  signInToken: null,
  isKeychainLocked: false,
  isOnline: true,
  isAppActive: true,
  isTextLarge: false,
  // These three follow the host while they are null.
  timeZone: null,
  locale: null,
  hourCycle: null,
  isContactsPermissionGranted: true,
  isPermissionGranted: true,
  isChannelEnabled: true,
  isAudible: true,
  isExactAlarmAllowed: true,
  isBackgroundAllowed: true,
  isBatteryUnrestricted: true,
  notificationLabels: null,
  scheduledReminders: [],
  displayedNotifications: [],
  widgetToken: null,
  widgetSnapshot: null,
  widgetResponse: null,
  widgetOperations: [],
  sharedText: null,
  dialedNumbers: [],
  openedUrls: [],
  vibrationCount: 0,
  loggedErrors: [],
};

/** Calls `listener` when one of `keys` changes. A closed app is told on reopening. */
export const subscribeWhileActive = (
  { getState, subscribe },
  keys,
  listener,
) => {
  let hasChanged = false;
  return subscribe(changes => {
    hasChanged ||= keys.some(key => key in changes);
    if (hasChanged && getState().isAppActive) {
      hasChanged = false;
      listener();
    }
  });
};

/** The observable state of the simulated phone, which outlives the app. */
export const createDeviceState = savedState => {
  let state = { ...INITIAL_STATE, ...savedState };
  const listeners = new Set();
  return {
    getState: () => state,
    setState: changes => {
      state = { ...state, ...changes };
      [...listeners].forEach(listener => listener(changes));
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
