import {
  emitNativeEvent,
  flushPromises,
  installNativeModules,
  runHeadlessTask,
} from '../../test/native/nativeModules.js';

let nativeModule;
let adapter;
let runSync;
let finishSync;

const loadAdapter = platform => {
  const modules = installNativeModules(platform);
  nativeModule = modules.RNBackgroundFetch;
  adapter = require('../../src/adapters/backgroundFetch.js');
  return modules;
};

beforeEach(() => {
  runSync = jest.fn(
    () =>
      new Promise(resolve => {
        finishSync = resolve;
      }),
  );
});

describe.each([
  ['ios', 'running', event => emitNativeEvent('fetch', event)],
  ['android', 'closed', event => runHeadlessTask('BackgroundFetch', event)],
])('on %s with the app %s', (platform, _, emitFetchEvent) => {
  beforeEach(() => {
    loadAdapter(platform);
    adapter.registerBackgroundFetchTask(runSync);
    return adapter.scheduleBackgroundFetch(runSync);
  });

  test('finishes the task only after the sync', async () => {
    emitFetchEvent({ taskId: 'task', timeout: false });
    await flushPromises();
    expect(nativeModule.finish).not.toHaveBeenCalled();
    finishSync();
    await flushPromises();
    expect(nativeModule.finish).toHaveBeenCalledWith('task');
  });

  test('finishes a timed-out task without another sync', () => {
    emitFetchEvent({ taskId: 'task', timeout: true });
    expect(nativeModule.finish).toHaveBeenCalledWith('task');
    expect(runSync).not.toHaveBeenCalled();
  });
});

test('on android with the app running, delegates to the worker', async () => {
  const { StillwellBackgroundSync } = loadAdapter('android');
  await adapter.scheduleBackgroundFetch(runSync);
  emitNativeEvent('fetch', { taskId: 'task', timeout: false });
  expect(runSync).not.toHaveBeenCalled();
  expect(StillwellBackgroundSync.requestExecution).toHaveBeenCalledTimes(1);
  expect(nativeModule.finish).toHaveBeenCalledWith('task');
});

test('keeps running after the app is closed or the phone restarts', async () => {
  loadAdapter('android');
  await adapter.scheduleBackgroundFetch(runSync);
  expect(nativeModule.configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});
