import {
  correctDeliveryTimes,
  getMaxTrueTime,
  MAX_CLOCK_SKEW_MS,
} from '@stillwell/domain';
import { gt } from 'drizzle-orm';

import { runTransaction } from '../../db/client.js';
import { deliveries } from '../../db/schema.js';
import { lockUserDeliveries, saveDeliveries } from './deliveries.js';

/** After a step back in `heartbeat`, corrects the SMS of `userIds` that a fast clock wrote. */
export const correctFutureDeliveries = async (db, userIds, heartbeat, now) => {
  if (heartbeat.clockStepMs >= 0) {
    return;
  }
  const maxTime = getMaxTrueTime(heartbeat) + MAX_CLOCK_SKEW_MS;
  await runTransaction(db, async tx => {
    const rows = await lockUserDeliveries(
      tx,
      userIds,
      gt(deliveries.updatedAt, maxTime),
    );
    await saveDeliveries(
      tx,
      rows.map(row => correctDeliveryTimes(row, now)),
    );
  });
};
