import './src/adapters/intlPolyfills.js';

import { useEffect } from 'react';
import { AppRegistry } from 'react-native';

import appConfig from './app.json';
import {
  registerBackgroundFetchTask,
  scheduleBackgroundFetch,
} from './src/adapters/backgroundFetch.js';
import { registerSyncTask } from './src/adapters/backgroundSync.js';
import { createAdapters } from './src/adapters/index.js';
import { selectIsQueueEmpty } from './src/application/store/selectors/operations.js';
import { createAppStore } from './src/application/store/store.js';
import { startApp } from './src/application/sync/lifecycle.js';
import { syncAccount } from './src/application/sync/syncAccount.js';

const adapters = createAdapters();
const store = createAppStore(adapters);

const runSync = async () => {
  await store.dispatch(syncAccount());
};

const isQueueEmpty = () => selectIsQueueEmpty(store.getState());

const Root = () => {
  useEffect(() => {
    scheduleBackgroundFetch(runSync).catch(error =>
      adapters.logger.logError(error, 'scheduleBackgroundFetch'),
    );
  }, []);
  // An import would evaluate every screen before a reminder action's request.
  const App = require('./src/App.js').default;
  return <App store={store} adapters={adapters} />;
};

// Android's headless tasks and notification actions never mount Root.
store.dispatch(startApp());
registerBackgroundFetchTask(runSync);
registerSyncTask(runSync, isQueueEmpty);
AppRegistry.registerComponent(appConfig.name, () => Root);
