import { callbackify } from 'node:util';

import { MINUTE_MS, SECOND_MS } from '@stillwell/domain';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import fastq from 'fastq';
import pRetry from 'p-retry';

import { dropPushToken } from '../application/auth/devices.js';
import { recordEvent } from '../application/cycle/events.js';
import { batchCalls } from '../db/batchCalls.js';
import { createListPlaceholder, prepareQuery } from '../db/client.js';
import { cycles, devices } from '../db/schema.js';

export const MAX_CONCURRENT_PUSHES = 256;
// Bounds memory while APNs hangs. The devices' own reminders cover the rest.
const MAX_QUEUED_PUSHES = 100_000;
// The next reminder can follow 30 minutes after this one.
const MAX_PUSH_DELAY_MS = 15 * MINUTE_MS;
// A retry holds its slot, so that a database outage does not empty the backlog.
const LOOKUP_RETRY_OPTIONS = { minTimeout: 100, maxRetryTime: 5 * SECOND_MS };

const queryRecipients = prepareQuery(db =>
  db
    .select({
      userId: devices.userId,
      pushToken: devices.pushToken,
      graceEndsAt: cycles.graceEndsAt,
    })
    .from(devices)
    .innerJoin(cycles, eq(cycles.userId, devices.userId))
    .where(
      and(
        inArray(devices.userId, createListPlaceholder('userIds')),
        isNotNull(devices.pushToken),
      ),
    ),
);

/**
 * `(db, account)` lists the current push tokens of `account`, or none if its grace
 * end, which a reminder's text states, has changed since `account` was read.
 */
const listPushTokens = batchCalls(async (db, accounts) => {
  const rows = await queryRecipients(db, {
    userIds: accounts.map(({ user }) => user.id),
  });
  return accounts.map(({ user, cycle }) =>
    rows
      .filter(
        row => row.userId === user.id && row.graceEndsAt === cycle.graceEndsAt,
      )
      .map(row => row.pushToken),
  );
});

/** Sends pushes outside the scheduler's passes, so a stalled one delays no alert. */
export const createPushQueue = ({
  db,
  clock,
  pushGateway,
  logger,
  metrics,
}) => {
  const activePushes = new Set();

  const recordFailure = async (error, pushToken, account) => {
    logger.warn({ err: error, userId: account.user.id }, 'Push failed');
    metrics.failedPushes.inc();
    await dropPushToken(db, pushToken);
    await recordEvent(db, account, { type: 'reminder', source: 'server' });
  };

  const sendPush = async ({ account, reminder }) => {
    const expiresAt = account.now + MAX_PUSH_DELAY_MS;
    if (clock.now() > expiresAt) {
      return;
    }
    const pushTokens = await pRetry(
      () => listPushTokens(db, account),
      LOOKUP_RETRY_OPTIONS,
    );
    await Promise.all(
      pushTokens.map(pushToken =>
        pushGateway
          .send(pushToken, { ...reminder, expiresAt })
          .catch(error => recordFailure(error, pushToken, account)),
      ),
    );
  };

  const startPush = async push => {
    const activePush = sendPush(push).catch(error =>
      logger.error({ err: error }, 'Query for a push failed'),
    );
    activePushes.add(activePush);
    await activePush;
    activePushes.delete(activePush);
  };

  // A callback queue, because promises would double the memory of a waiting push.
  const queue = fastq(callbackify(startPush), MAX_CONCURRENT_PUSHES);

  return {
    enqueuePushes: pushes => {
      if (pushGateway && queue.length() < MAX_QUEUED_PUSHES) {
        pushes.forEach(push => queue.push(push));
      }
    },
    /** Drops the backlog, which the devices' own reminders cover. */
    stop: async () => {
      queue.kill();
      await Promise.all(activePushes);
    },
  };
};
