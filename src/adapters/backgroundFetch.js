import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { requestBackgroundExecution } from './backgroundSync.js';

const FETCH_INTERVAL_MIN = 15;

const finishTask = taskId => BackgroundFetch.finish(taskId);

const runTask = (taskId, runSync) =>
  runSync().finally(() => finishTask(taskId));

// Outside a headless task, Android runs no timers in the background, and fetch
// needs one to settle.
const delegateTaskToWorker = taskId => {
  requestBackgroundExecution();
  finishTask(taskId);
};

/** Registers `runSync` for fetch events that Android sends with the app closed. */
export const registerBackgroundFetchTask = runSync =>
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId, runSync),
  );

/**
 * Asks the OS to call `runSync` periodically. Rejects while iOS has Background App
 * Refresh off. Must not be called from a headless task: on Android it reschedules
 * the job, which ends the running task.
 */
export const scheduleBackgroundFetch = runSync =>
  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MIN,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    Platform.OS === 'android'
      ? delegateTaskToWorker
      : taskId => runTask(taskId, runSync),
    finishTask,
  );
