import { MINUTE_MS } from '@stillwell/domain';

import { createNativeDevice } from '../../test/native/contractDevices.js';

const SEOUL = { locale: 'en-US', hourCycle: 'h12', timeZone: 'Asia/Seoul' };

let device;
let listener;
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  device = createNativeDevice('android');
  listener = jest.fn();
  unsubscribe = device.adapters.locale.subscribe(listener);
});

test('reports a zone change on returning to the foreground', () => {
  device.setAppActive(false);
  device.setLocale(SEOUL);
  expect(listener).not.toHaveBeenCalled();
  device.setAppActive(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('stops polling after unsubscribe', () => {
  unsubscribe();
  device.setLocale(SEOUL);
  jest.advanceTimersByTime(MINUTE_MS);
  expect(listener).not.toHaveBeenCalled();
});
