import { AppRegistry, NativeModules, Platform } from 'react-native';

const SYNC_TASK_NAME = 'StillwellSync';

/**
 * Lets a sync finish with the app in the background. iOS postpones suspension.
 * Android runs the sync task once it is online, and until the queue is empty.
 */
export const requestBackgroundExecution = () =>
  NativeModules.StillwellBackgroundSync.requestExecution();

/** Resolves to whether Android's "Restricted" battery use defers alarms and jobs. */
export const isBackgroundRestricted = async () =>
  Platform.OS === 'android' &&
  NativeModules.StillwellBackgroundSync.isRestricted();

/** Registers the headless task that Android's SyncWorker starts. */
export const registerSyncTask = (runSync, isQueueEmpty) =>
  AppRegistry.registerHeadlessTask(SYNC_TASK_NAME, () => async () => {
    await runSync();
    await NativeModules.StillwellBackgroundSync.reportQueueState(
      isQueueEmpty(),
    );
  });
