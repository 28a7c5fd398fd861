import { getThrottlingDelay, SECOND_MS } from '@stillwell/domain';

import { getElapsedMs } from '../lib/elapsedTime.js';
import { isThrottled } from './sendWindow.js';

const RETRY_MARGIN_MS = 2 * SECOND_MS;
// Results this close together can be those of concurrent sends, in any order.
const CONCURRENT_RESULT_INTERVAL_MS = 2 * SECOND_MS;
// The share of the time that is reserved while only alerts are throttled.
const MAX_RESERVED_SHARE = 1 / 2;
const EMPTY_PERIOD = { startedAt: -Infinity, durationMs: 0 };

/**
 * Reserves the gateway's rate for a throttled alert, until its retry or a later
 * unthrottled alert. If the retry is throttled too, the limit may be per
 * number, so a cooldown follows, which a throttled SMS of another kind ends.
 */
export const createAlertPriority = clock => {
  let lastRetryPeriod = EMPTY_PERIOD;
  let reservation = EMPTY_PERIOD;
  const getAgeMs = period => getElapsedMs(clock, period.startedAt);
  const isReserved = () => getAgeMs(reservation) < reservation.durationMs;
  const hasCooldownEnded = () =>
    getAgeMs(reservation) >= reservation.durationMs / MAX_RESERVED_SHARE;

  const recordAlertResult = result => {
    if (isThrottled(result)) {
      lastRetryPeriod = {
        startedAt: clock.now(),
        durationMs: getThrottlingDelay(result) + RETRY_MARGIN_MS,
      };
      reservation = hasCooldownEnded() ? lastRetryPeriod : reservation;
    } else {
      const isConcurrent =
        getAgeMs(lastRetryPeriod) <= CONCURRENT_RESULT_INTERVAL_MS;
      reservation = isConcurrent ? lastRetryPeriod : EMPTY_PERIOD;
    }
  };

  return {
    recordResult: (kind, result) => {
      if (kind === 'alert') {
        recordAlertResult(result);
      } else if (isThrottled(result) && !isReserved()) {
        reservation = EMPTY_PERIOD;
      }
    },
    shouldYield: kind => kind !== 'alert' && isReserved(),
  };
};
