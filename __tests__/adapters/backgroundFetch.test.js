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

beforeEach(() => {
  nativeModule = installNativeModules('android').RNBackgroundFetch;
  adapter = require('../../src/adapters/backgroundFetch.js');
  runSync = jest.fn(
    () =>
      new Promise(resolve => {
        finishSync = resolve;
      }),
  );
});

describe.each([
  ['running', event => emitNativeEvent('fetch', event)],
  ['closed', event => runHeadlessTask('BackgroundFetch', event)],
])('with the app %s', (_, emitFetchEvent) => {
  beforeEach(() => {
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

test('keeps running after the app is closed or the phone restarts', async () => {
  await adapter.scheduleBackgroundFetch(runSync);
  expect(nativeModule.configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('only warns when Background App Refresh is off', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  nativeModule.configure.mockRejectedValue(new Error('1'));
  await adapter.scheduleBackgroundFetch(runSync);
  expect(warn).toHaveBeenCalledTimes(1);
});
