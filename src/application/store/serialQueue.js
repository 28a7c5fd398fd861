/** Returns `enqueue(callback)`, which runs one callback at a time, in order. */
export const createSerialQueue = () => {
  let lastRun = Promise.resolve();
  return callback => {
    const runCallback = () => callback();
    lastRun = lastRun.then(runCallback, runCallback);
    return lastRun;
  };
};
