import packageJson from '../../package.json' with { type: 'json' };
import { createApiClient } from '../../src/adapters/apiClient.js';
import { createFakeAddressBook } from './addressBook.js';
import { subscribeWhileActive } from './deviceState.js';
import { createFakeLocale } from './locale.js';
import { createFakePushGateway } from './PushGateway/device.js';
import { createFakeWidget } from './widget/index.js';

/** Returns the app's adapters for the simulated phone `device`, with the real API client. */
export const createFakeAdapters = (device, { clock, fetch, ...apiOptions }) => {
  const { getState, setState, subscribe } = device;
  const appendEntry = (key, entry) =>
    setState({ [key]: [...getState()[key], entry] });
  const apiClient = createApiClient({
    ...apiOptions,
    fetch: (url, options) =>
      getState().isOnline
        ? fetch(url, options)
        : Promise.reject(new Error('The device is offline')),
  });
  const locale = createFakeLocale(device);

  return {
    apiClient,
    clock,
    locale,
    addressBook: createFakeAddressBook(device),
    pushGateway: createFakePushGateway(device, apiClient, clock),
    widget: createFakeWidget(device, { apiClient, clock, locale }),
    // The simulated phone never suspends the app.
    backgroundSync: { requestBackgroundExecution: () => {} },
    buildSettings: { getAppVersion: () => packageJson.version },
    appState: {
      isActive: () => getState().isAppActive,
      subscribe: listener =>
        subscribe(
          changes => 'isAppActive' in changes && listener(changes.isAppActive),
        ),
    },
    network: {
      subscribe: listener => {
        const reportState = () => listener(getState().isOnline);
        reportState();
        return subscribeWhileActive(device, ['isOnline'], reportState);
      },
    },
    keychain: {
      readToken: async () => {
        if (getState().isKeychainLocked) {
          throw new Error('The keychain is locked');
        }
        return getState().signInToken;
      },
      saveToken: async signInToken => setState({ signInToken }),
      clearToken: async () => setState({ signInToken: null }),
    },
    storage: {
      getItem: async key => getState().storedItems[key] ?? null,
      setItem: async (key, value) =>
        setState({ storedItems: { ...getState().storedItems, [key]: value } }),
    },
    haptics: {
      vibrate: () =>
        setState({ vibrationCount: getState().vibrationCount + 1 }),
    },
    linking: {
      openUrl: async url => appendEntry('openedUrls', url),
      dialNumber: async phoneE164 => appendEntry('dialedNumbers', phoneE164),
    },
    logger: {
      logError: (error, context) =>
        appendEntry('loggedErrors', { context, message: error.message }),
    },
    shareSheet: { shareText: async sharedText => setState({ sharedText }) },
  };
};
