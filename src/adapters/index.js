import { createAddressBook } from './addressBook.js';
import { createApiClient } from './apiClient.js';
import { createAppState } from './appState.js';
import { requestBackgroundExecution } from './backgroundSync.js';
import { getApiUrl, getAppVersion } from './buildSettings.js';
import { createClock } from './clock.js';
import { createHaptics } from './haptics.js';
import { createKeychain } from './keychain.js';
import { createLinking } from './linking.js';
import { createLocale } from './locale.js';
import { createLogger } from './logger.js';
import { createNetwork } from './network.js';
import { Pager } from './Pager.js';
import { createPushGateway } from './pushGateway.js';
import { createShareSheet } from './shareSheet.js';
import { createStorage } from './storage.js';
import { createWidget } from './widget.js';

export const createAdapters = () => {
  const apiClient = createApiClient({ apiUrl: getApiUrl(), fetch });
  return {
    addressBook: createAddressBook(),
    apiClient,
    appState: createAppState(),
    backgroundSync: { requestBackgroundExecution },
    buildSettings: { getAppVersion },
    clock: createClock(),
    haptics: createHaptics(),
    keychain: createKeychain(),
    linking: createLinking(),
    locale: createLocale(),
    logger: createLogger(),
    network: createNetwork(),
    Pager,
    pushGateway: createPushGateway({ apiClient }),
    shareSheet: createShareSheet(),
    storage: createStorage(),
    widget: createWidget(),
  };
};
