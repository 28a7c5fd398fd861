export const isThrottled = result => result.rejectionCause === 'throttling';

/**
 * Congestion control for one outbox worker: the number of leases it may hold
 * falls by one per throttled send and rises by one per other send, from 1 to
 * `maxSize`. A rate-limited gateway thus gets few surplus requests.
 */
export const createSendWindow = maxSize => {
  let size = maxSize;
  return {
    getSize: () => size,
    recordResult: result => {
      size = isThrottled(result)
        ? Math.max(size - 1, 1)
        : Math.min(size + 1, maxSize);
    },
  };
};
