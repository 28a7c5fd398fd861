// Each factory returns `adapters`, and functions that act as the OS around them.
import { createFakeAdapters } from '../../dev/fakes/adapters.js';
import { createDeviceState } from '../../dev/fakes/deviceState.js';
import { createWidgetStore } from '../../dev/fakes/widget/store.js';
import { createClock } from '../../src/adapters/clock.js';
import {
  API_URL,
  emitNativeEvent,
  installNativeModules,
  pressNotificationAction,
} from './nativeModules.js';

export const createFakeDevice = () => {
  const device = createDeviceState({ timeZone: 'UTC', locale: 'en-US' });
  const { getState, setState } = device;
  const clock = createClock();
  const adapters = createFakeAdapters(device, {
    apiUrl: API_URL,
    clock,
    fetch,
  });
  return {
    adapters,
    widgetStore: createWidgetStore(device, clock),
    setOnline: isOnline => setState({ isOnline }),
    setAppActive: isAppActive => setState({ isAppActive }),
    setLocale: ({ locale, hourCycle, timeZone }) =>
      setState({ locale, hourCycle, timeZone }),
    lockKeychain: () => setState({ isKeychainLocked: true }),
    denyContacts: () => setState({ isContactsPermissionGranted: false }),
    denyNotifications: () => setState({ isPermissionGranted: false }),
    silenceReminders: () => setState({ isAudible: false }),
    deliverReminder: ({ at }) => adapters.pushGateway.deliverReminders(at, []),
    pressAction: adapters.pushGateway.pressAction,
    getOutputs: () => ({
      urls: [
        ...getState().openedUrls,
        ...getState().dialedNumbers.map(phoneE164 => `tel:${phoneE164}`),
      ],
      sharedText: getState().sharedText,
      vibrationCount: getState().vibrationCount,
      errorCount: getState().loggedErrors.length,
    }),
  };
};

export const createNativeDevice = platform => {
  const modules = installNativeModules(platform);
  const { NotifeeApiModule: notifee, RNLocalize } = modules;
  const { AppState, Linking, Share, Vibration } = require('react-native');
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const logError = jest.spyOn(console, 'error').mockReset().mockReturnValue();
  const setAppActive = isActive => {
    AppState.currentState = isActive ? 'active' : 'background';
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(AppState.currentState),
    );
  };
  return {
    adapters: require('../../src/adapters/index.js').createAdapters(),
    widgetStore: modules.StillwellWidget.store,
    setOnline: isConnected =>
      emitNativeEvent('netInfo.networkStatusDidChange', { isConnected }),
    setAppActive,
    setLocale: ({ locale, hourCycle, timeZone, utcOffsetMin }) => {
      RNLocalize.getLocales.mockReturnValue([{ languageTag: locale }]);
      RNLocalize.getCountry.mockReturnValue(locale.split('-').at(-1));
      RNLocalize.getTimeZone.mockReturnValue(timeZone);
      RNLocalize.uses24HourClock.mockReturnValue(hourCycle === 'h23');
      modules.StillwellTimeZone.getUtcOffsetMin.mockReturnValue(utcOffsetMin);
    },
    lockKeychain: () =>
      modules.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValue(
        new Error('errSecInteractionNotAllowed'),
      ),
    denyContacts: () => {
      modules.Contacts.requestPermission.mockResolvedValue('denied');
      modules.PermissionsAndroid.requestPermission.mockResolvedValue('denied');
    },
    denyNotifications: () => {
      notifee.settings.authorizationStatus = 0;
    },
    silenceReminders: () => {
      notifee.settings.ios.sound = 0;
      notifee.channel.importance = 2;
    },
    deliverReminder: ({ id }) => notifee.fireTrigger(id),
    pressAction: ({ id }, actionId) => pressNotificationAction(id, actionId),
    getOutputs: () => ({
      urls: Linking.openURL.mock.calls.flat(),
      sharedText: share.mock.lastCall[0].message,
      vibrationCount: Vibration.vibrate.mock.calls.length,
      errorCount: logError.mock.calls.length,
    }),
  };
};

export const DEVICE_FACTORIES = [
  ['the stand-in', createFakeDevice],
  ['the Android adapter', () => createNativeDevice('android')],
  ['the iOS adapter', () => createNativeDevice('ios')],
];
