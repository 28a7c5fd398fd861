import { createSerialQueue } from './serialQueue.js';

/**
 * Returns `enqueue(callback)`, which runs one callback at a time. Calls made
 * while a callback is waiting share that run, which starts after all of them.
 */
export const createCoalescingQueue = () => {
  const enqueue = createSerialQueue();
  let waitingRun = null;
  return callback => {
    waitingRun ??= enqueue(() => {
      waitingRun = null;
      return callback();
    });
    return waitingRun;
  };
};
