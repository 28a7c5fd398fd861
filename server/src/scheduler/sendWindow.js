import { SECOND_MS } from '@stillwell/domain';

import { getElapsedMs } from '../lib/elapsedTime.js';

const RECENT_RESULT_AGE_MS = 3 * SECOND_MS;

export const isThrottled = result => result.rejectionCause === 'throttling';

/**
 * Congestion control for one outbox worker: the number of leases it may hold
 * falls by one per throttled send and rises by one per other send, from 1 to
 * `maxSize`. A rate-limited gateway thus gets few surplus requests.
 */
export const createSendWindow = (clock, maxSize) => {
  let size = maxSize;
  let lastThrottledAt = -Infinity;
  let lastUnthrottledAt = -Infinity;
  const isRecent = time => getElapsedMs(clock, time) < RECENT_RESULT_AGE_MS;
  return {
    getSize: () => size,
    recordResult: result => {
      if (isThrottled(result)) {
        size = Math.max(size - 1, 1);
        lastThrottledAt = clock.now();
      } else {
        size = Math.min(size + 1, maxSize);
        lastUnthrottledAt = clock.now();
      }
    },
    /** False while every send is throttled, since waiting for them could be endless. */
    isRateLimited: () =>
      isRecent(lastThrottledAt) && isRecent(lastUnthrottledAt),
  };
};
