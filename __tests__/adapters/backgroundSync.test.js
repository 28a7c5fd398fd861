import {
  installNativeModules,
  runHeadlessTask,
} from '../../test/native/nativeModules.js';

let nativeModule;
let adapter;

beforeEach(() => {
  nativeModule = installNativeModules('android').StillwellBackgroundSync;
  adapter = require('../../src/adapters/backgroundSync.js');
});

test('forwards the request for background execution', () => {
  adapter.requestBackgroundExecution();
  expect(nativeModule.requestExecution.mock.calls).toEqual([[]]);
});

test.each([true, false])(
  'reports isEmpty=%s, as read after the sync',
  async expected => {
    let isQueueEmpty = !expected;
    const runSync = async () => {
      isQueueEmpty = await Promise.resolve(expected);
    };
    adapter.registerSyncTask(runSync, () => isQueueEmpty);
    await runHeadlessTask('StillwellSync');
    expect(nativeModule.reportQueueState.mock.calls).toEqual([[expected]]);
  },
);
