import { createClock } from '../../src/adapters/clock.js';

test('follows the device clock', () => {
  const clock = createClock();
  jest.useFakeTimers({ now: 1234 });
  expect(clock.now()).toBe(1234);
});
