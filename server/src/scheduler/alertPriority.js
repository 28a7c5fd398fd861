import { getThrottlingDelay, SECOND_MS } from '@stillwell/domain';

import { getElapsedMs } from '../lib/elapsedTime.js';
import { isThrottled } from './sendWindow.js';

const RETRY_MARGIN_MS = 2 * SECOND_MS;

/** Reserves the gateway's rate for a throttled alert until its retry. */
export const createAlertPriority = clock => {
  let lastUnthrottledAt = -Infinity;
  let alertThrottledAt = -Infinity;
  let reservationMs = 0;
  const isRecent = time => getElapsedMs(clock, time) < reservationMs;
  return {
    recordResult: (kind, result) => {
      if (!isThrottled(result)) {
        lastUnthrottledAt = clock.now();
      } else if (kind === 'alert') {
        alertThrottledAt = clock.now();
        reservationMs = getThrottlingDelay(result) + RETRY_MARGIN_MS;
      }
    },
    /** False while every send is throttled, since that wait could be endless. */
    shouldYield: kind =>
      kind !== 'alert' &&
      isRecent(alertThrottledAt) &&
      isRecent(lastUnthrottledAt),
  };
};
