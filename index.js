import './src/adapters/intlPolyfills.js';

import { useEffect } from 'react';
import { AppRegistry } from 'react-native';

import appConfig from './app.json';
import { createAddressBook } from './src/adapters/addressBook.js';
import { createApiClient } from './src/adapters/apiClient.js';
import { createAppState } from './src/adapters/appState.js';
import {
  registerBackgroundFetchTask,
  scheduleBackgroundFetch,
} from './src/adapters/backgroundFetch.js';
import {
  registerSyncTask,
  requestBackgroundExecution,
} from './src/adapters/backgroundSync.js';
import { getApiUrl } from './src/adapters/buildSettings.js';
import { createClock } from './src/adapters/clock.js';
import { createHaptics } from './src/adapters/haptics.js';
import { createKeychain } from './src/adapters/keychain.js';
import { createLinking } from './src/adapters/linking.js';
import { createLocale } from './src/adapters/locale.js';
import { createLogger } from './src/adapters/logger.js';
import { createNetwork } from './src/adapters/network.js';
import { Pager } from './src/adapters/Pager.js';
import { createPushGateway } from './src/adapters/pushGateway.js';
import { createShareSheet } from './src/adapters/shareSheet.js';
import { createStorage } from './src/adapters/storage.js';
import { createWidget } from './src/adapters/widget.js';
import App from './src/App.js';
import { selectPendingOperations } from './src/application/store/selectors.js';
import { createAppStore } from './src/application/store/store.js';
import { startApp } from './src/application/sync/lifecycle.js';
import { synchronize } from './src/application/sync/sync.js';

const apiClient = createApiClient({ apiUrl: getApiUrl(), fetch });
const adapters = {
  addressBook: createAddressBook(),
  apiClient,
  appState: createAppState(),
  backgroundSync: { requestBackgroundExecution },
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
const store = createAppStore(adapters);

const runSync = async () => {
  await store.dispatch(synchronize());
};

const isQueueEmpty = () =>
  selectPendingOperations(store.getState()).length === 0;

const Root = () => {
  useEffect(() => {
    scheduleBackgroundFetch(runSync).catch(error =>
      adapters.logger.logError(error, 'scheduleBackgroundFetch'),
    );
  }, []);
  return <App store={store} adapters={adapters} />;
};

// Headless tasks and notification actions load this file but never mount Root.
store.dispatch(startApp());
registerBackgroundFetchTask(runSync);
registerSyncTask(runSync, isQueueEmpty);
AppRegistry.registerComponent(appConfig.name, () => Root);
