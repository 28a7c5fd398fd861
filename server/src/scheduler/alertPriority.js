import { getThrottlingDelay, SECOND_MS } from '@stillwell/domain';

import { getElapsedMs } from '../lib/elapsedTime.js';
import { isThrottled } from './sendWindow.js';

const RETRY_MARGIN_MS = 2 * SECOND_MS;
// Results this close together can be those of concurrent sends, in any order.
const CONCURRENT_RESULT_INTERVAL_MS = 2 * SECOND_MS;

/**
 * Reserves the gateway's rate for a throttled alert, until its retry or a later
 * unthrottled alert. Each reservation needs an unthrottled result since the
 * previous one, so that an always throttled alert cannot starve the other kinds.
 */
export const createAlertPriority = clock => {
  let canReserve = true;
  let reservedAt = -Infinity;
  let reservationMs = 0;
  const getReservationAgeMs = () => getElapsedMs(clock, reservedAt);
  return {
    recordResult: (kind, result) => {
      if (!isThrottled(result)) {
        canReserve = true;
        if (
          kind === 'alert' &&
          getReservationAgeMs() > CONCURRENT_RESULT_INTERVAL_MS
        ) {
          reservationMs = 0;
        }
      } else if (kind === 'alert' && canReserve) {
        canReserve = false;
        reservedAt = clock.now();
        reservationMs = getThrottlingDelay(result) + RETRY_MARGIN_MS;
      }
    },
    shouldYield: kind =>
      kind !== 'alert' && getReservationAgeMs() < reservationMs,
  };
};
