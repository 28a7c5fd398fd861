/**
 * Returns `enqueue(task)`, which runs one task at a time. Calls made while a
 * task is waiting share that task, which starts after all of them.
 */
export const createCoalescingQueue = () => {
  let lastRun = Promise.resolve();
  let isTaskWaiting = false;
  return task => {
    if (!isTaskWaiting) {
      isTaskWaiting = true;
      const startTask = () => {
        isTaskWaiting = false;
        return task();
      };
      lastRun = lastRun.then(startTask, startTask);
    }
    return lastRun;
  };
};
