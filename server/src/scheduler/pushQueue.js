import { MINUTE_MS } from '@stillwell/domain';
import { inArray } from 'drizzle-orm';
import pLimit from 'p-limit';

import { dropPushToken } from '../application/auth/devices.js';
import { recordEvent } from '../application/cycle/events.js';
import { createListPlaceholder, prepareQuery } from '../db/client.js';
import { devices } from '../db/schema.js';

const MAX_CONCURRENT_PUSHES = 256;
// Bounds memory while APNs hangs. The devices' own reminders cover the rest.
const MAX_QUEUED_PUSHES = 100_000;
// The next reminder can follow 30 minutes after this one.
const MAX_PUSH_DELAY_MS = 15 * MINUTE_MS;

const queryPushTokens = prepareQuery(db =>
  db
    .select({ userId: devices.userId, pushToken: devices.pushToken })
    .from(devices)
    .where(inArray(devices.userId, createListPlaceholder('userIds'))),
);

/** Sends pushes outside the scheduler's passes, so a stalled one delays no alert. */
export const createPushQueue = ({
  db,
  clock,
  pushGateway,
  logger,
  metrics,
}) => {
  const limitConcurrency = pLimit(MAX_CONCURRENT_PUSHES);
  const activePushes = new Set();

  const sendPush = async (pushToken, { account, reminder }) => {
    if (clock.now() > account.now + MAX_PUSH_DELAY_MS) {
      return;
    }
    try {
      await pushGateway.send(pushToken, {
        ...reminder,
        expiresAt: account.now + MAX_PUSH_DELAY_MS,
      });
    } catch (error) {
      logger.warn({ err: error, userId: account.user.id }, 'Push failed');
      metrics.failedPushes.inc();
      await dropPushToken(db, pushToken);
      await recordEvent(db, account, { type: 'reminder', source: 'server' });
    }
  };

  const startPush = async (pushToken, push) => {
    const activePush = sendPush(pushToken, push).catch(error =>
      logger.error({ err: error }, 'Recording a failed push failed'),
    );
    activePushes.add(activePush);
    await activePush;
    activePushes.delete(activePush);
  };

  return {
    enqueuePushes: async pushes => {
      const isFull = limitConcurrency.pendingCount >= MAX_QUEUED_PUSHES;
      if (!pushGateway || isFull || pushes.length === 0) {
        return;
      }
      const pushesByUserId = new Map(
        pushes.map(push => [push.account.user.id, push]),
      );
      const rows = await queryPushTokens(db, {
        userIds: [...pushesByUserId.keys()],
      });
      for (const { userId, pushToken } of rows.filter(row => row.pushToken)) {
        limitConcurrency(startPush, pushToken, pushesByUserId.get(userId));
      }
    },
    /** Drops the backlog, which the devices' own reminders cover. */
    stop: async () => {
      limitConcurrency.clearQueue();
      await Promise.all(activePushes);
    },
  };
};
