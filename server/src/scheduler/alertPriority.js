import { getThrottlingDelay, SECOND_MS } from '@stillwell/domain';

import { getElapsedMs } from '../lib/elapsedTime.js';
import { isThrottled } from './sendWindow.js';

const RETRY_MARGIN_MS = 2 * SECOND_MS;
// Results this close together can be those of concurrent sends, in any order.
const CONCURRENT_RESULT_INTERVAL_MS = 2 * SECOND_MS;
// The share of the time that is reserved while every alert is throttled.
const MAX_RESERVED_SHARE = 1 / 2;
const EMPTY_PERIOD = { startedAt: -Infinity, durationMs: 0 };

/**
 * Reserves the gateway's rate for a throttled alert, until its retry or a later
 * unthrottled alert. If neither gets through, the gateway may be throttling only
 * those numbers, so the other kinds can send before the next reservation.
 */
export const createAlertPriority = clock => {
  let lastRetryPeriod = EMPTY_PERIOD;
  let reservation = EMPTY_PERIOD;
  const getAgeMs = period => getElapsedMs(clock, period.startedAt);
  return {
    recordResult: (kind, result) => {
      if (kind !== 'alert') {
        return;
      }
      if (!isThrottled(result)) {
        reservation =
          getAgeMs(lastRetryPeriod) <= CONCURRENT_RESULT_INTERVAL_MS
            ? lastRetryPeriod
            : EMPTY_PERIOD;
        return;
      }
      lastRetryPeriod = {
        startedAt: clock.now(),
        durationMs: getThrottlingDelay(result) + RETRY_MARGIN_MS,
      };
      if (
        reservation.durationMs <=
        getAgeMs(reservation) * MAX_RESERVED_SHARE
      ) {
        reservation = lastRetryPeriod;
      }
    },
    shouldYield: kind =>
      kind !== 'alert' && getAgeMs(reservation) < reservation.durationMs,
  };
};
