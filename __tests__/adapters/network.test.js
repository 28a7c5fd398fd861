import {
  emitNativeEvent,
  flushPromises,
  installNativeModules,
} from '../../test/native/nativeModules.js';

let listener;
let unsubscribe;

const emitConnection = isConnected =>
  emitNativeEvent('netInfo.networkStatusDidChange', { isConnected });

beforeEach(async () => {
  installNativeModules('ios');
  global.fetch = jest.fn(() => new Promise(() => {}));
  listener = jest.fn();
  unsubscribe = require('../../src/adapters/network.js')
    .createNetwork()
    .subscribe(listener);
  await flushPromises();
  listener.mockClear();
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  emitConnection(isConnected);
  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('sends no reachability request', () => {
  emitConnection(true);
  expect(global.fetch).not.toHaveBeenCalled();
});

test('stops reporting after unsubscribe', () => {
  unsubscribe();
  emitConnection(false);
  expect(listener).not.toHaveBeenCalled();
});
