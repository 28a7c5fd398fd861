import { createNotifeeModule } from './notifeeModule.js';
import { createWidgetModule } from './widgetModule.js';

export const APP_VERSION = '3.2.1';
export const API_URL = 'https://api.stillwell.test';
export const APNS_TOKEN = 'a1b2c3';
export const NOTIFICATION_EVENT = 'app.notifee.notification-event';

// Jest resolves the iOS file of every other module, whatever Platform.OS is.
const ANDROID_MODULE_PATHS = [
  'react-native/Libraries/Utilities/BackHandler',
  '@react-native-picker/picker/dist/commonjs/PickerAndroid',
];
const EVENT_EMITTER = { addListener: () => {}, removeListeners: () => {} };
const DEVICE_CONTACT = {
  recordID: '1',
  givenName: 'Mina',
  phoneNumbers: [{ label: 'mobile', number: '010-2345-6789' }],
};

const createStorageModule = () => {
  const values = new Map();
  return {
    getValues: async (database, keys) =>
      keys.map(key => ({ key, value: values.get(`${database}/${key}`) })),
    setValues: jest.fn(async (database, entries) =>
      entries.forEach(({ key, value }) =>
        values.set(`${database}/${key}`, value),
      ),
    ),
  };
};

const createKeychainModule = () => {
  const items = new Map();
  return {
    items,
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => items.get(service) ?? false,
    ),
    setGenericPasswordForOptions: jest.fn(
      async ({ service }, username, password) => {
        items.set(service, { username, password });
        return { service };
      },
    ),
    resetGenericPasswordForOptions: async ({ service }) =>
      items.delete(service),
  };
};

export const emitNativeEvent = (name, event) =>
  require('react-native').DeviceEventEmitter.emit(name, event);

const createPushModule = () => ({
  ...EVENT_EMITTER,
  requestPermissions: jest.fn(async () =>
    emitNativeEvent('remoteNotificationsRegistered', {
      deviceToken: APNS_TOKEN,
    }),
  ),
});

const createNativeModules = platform => ({
  Contacts: {
    getAllWithoutPhotos: jest.fn().mockResolvedValue([DEVICE_CONTACT]),
    requestPermission: jest.fn().mockResolvedValue('authorized'),
  },
  DeviceEventManager: { invokeDefaultBackPressHandler: jest.fn() },
  HeadlessJsTaskSupport: { notifyTaskFinished: jest.fn() },
  NotifeeApiModule: { ...EVENT_EMITTER, ...createNotifeeModule() },
  PermissionsAndroid: {
    requestPermission: jest.fn().mockResolvedValue('granted'),
  },
  RNAsyncStorage: createStorageModule(),
  RNBackgroundFetch: {
    ...EVENT_EMITTER,
    configure: jest.fn().mockResolvedValue(2),
    finish: jest.fn(),
  },
  RNCNetInfo: {
    ...EVENT_EMITTER,
    configure: () => {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  RNCPushNotificationIOS: platform === 'ios' ? createPushModule() : undefined,
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, width: 390, height: 844 },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
  },
  RNKeychainManager: createKeychainModule(),
  RNLocalize: {
    getCountry: jest.fn(() => 'US'),
    getLocales: jest.fn(() => [{ languageTag: 'en-US' }]),
    getTimeZone: jest.fn(() => 'UTC'),
    uses24HourClock: jest.fn(() => false),
  },
  StillwellBackgroundSync: {
    isRestricted: jest.fn().mockResolvedValue(false),
    requestExecution: jest.fn(),
    reportQueueState: jest.fn().mockResolvedValue(null),
  },
  StillwellBuildSettings: {
    getConstants: () => ({ apiUrl: API_URL, appVersion: APP_VERSION }),
  },
  StillwellTimeZone: { getUtcOffsetMin: jest.fn(() => 0) },
  StillwellWidget: createWidgetModule(),
});

/**
 * Starts a new module registry for `platform`, so the code under test must be
 * loaded afterwards. Pass an earlier result as `modules` to simulate a restart.
 */
export const installNativeModules = (
  platform,
  modules = createNativeModules(platform),
) => {
  jest.resetModules();
  for (const path of ANDROID_MODULE_PATHS) {
    jest.doMock(path, () =>
      jest.requireActual(platform === 'android' ? `${path}.android.js` : path),
    );
  }
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  Object.assign(NativeModules, modules);
  return modules;
};

/** Runs a headless task as Android does, and resolves when it reports its end. */
export const runHeadlessTask = (name, data = {}) =>
  new Promise(resolve => {
    const { AppRegistry, NativeModules } = require('react-native');
    NativeModules.HeadlessJsTaskSupport.notifyTaskFinished.mockImplementation(
      resolve,
    );
    AppRegistry.startHeadlessTask(1, name, data);
  });

export const flushPromises = () => new Promise(resolve => setTimeout(resolve));

/** Presses an action of the displayed notification `id`, with the app in the background. */
export const pressNotificationAction = async (id, actionId) => {
  const { NativeModules, Platform } = require('react-native');
  const { displayed } = NativeModules.NotifeeApiModule;
  const notification = displayed.get(id);
  const event = {
    type: require('@notifee/react-native').EventType.ACTION_PRESS,
    detail: { notification, pressAction: { id: actionId } },
  };
  if (Platform.OS === 'ios' || notification.android.autoCancel) {
    displayed.delete(id);
  }
  await (Platform.OS === 'ios'
    ? emitNativeEvent(`${NOTIFICATION_EVENT}-background`, event)
    : runHeadlessTask(NOTIFICATION_EVENT, event));
};
