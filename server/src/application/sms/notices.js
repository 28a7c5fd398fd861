import {
  assertSenderNameSet,
  buildNoticeText,
  cancelDelivery,
  isDeliveryDelayed,
} from '@stillwell/domain';
import { and, eq, inArray } from 'drizzle-orm';

import { deliveries, users } from '../../db/schema.js';
import { getUserFormatter } from '../../lib/formatter.js';
import { listUserIds } from '../../lib/rows.js';
import {
  createDailyLimit,
  createSmsLimitPerDay,
  createSmsLimitPerIp,
  tryConsumeRateLimits,
} from '../auth/rateLimits.js';
import {
  buildDelivery,
  lockDeliveries,
  lockUserDeliveries,
  saveDeliveries,
} from './deliveries.js';

const MAX_NOTICES_PER_PAIR_PER_DAY = 3;
const MAX_NOTICES_PER_SENDER_PER_DAY = 20;
const MAX_NOTICES_PER_RECIPIENT_PER_DAY = 10;

/** Consumes `limits` and returns 0, or returns the milliseconds until they allow a notice. */
const consumeLimitsOrGetDelay = async (tx, config, limits, now) =>
  (await tryConsumeRateLimits(tx, config, limits, now))?.retryAfterMs ?? 0;

// Keyed by the user's number, so that recreating the account resets nothing.
const listNoticeLimits = (config, senderPhoneE164, recipientPhoneE164) => [
  createDailyLimit(
    MAX_NOTICES_PER_PAIR_PER_DAY,
    'noticePair',
    senderPhoneE164,
    recipientPhoneE164,
  ),
  createDailyLimit(
    MAX_NOTICES_PER_SENDER_PER_DAY,
    'noticeSender',
    senderPhoneE164,
  ),
  createDailyLimit(
    MAX_NOTICES_PER_RECIPIENT_PER_DAY,
    'noticeRecipient',
    recipientPhoneE164,
  ),
  createSmsLimitPerDay(config, 'notice'),
];

/**
 * Queues the "you were added" SMS for `contact`, unless one is queued already.
 * Over a rate limit it is delayed, so that no limit keeps a user unmonitored.
 */
export const queueNotice = async (tx, config, account, contact, ipAddress) => {
  const { user, settings, now } = account;
  assertSenderNameSet(settings);
  const earlierNotices = await lockUserDeliveries(
    tx,
    [user.id],
    and(eq(deliveries.kind, 'notice'), eq(deliveries.contactId, contact.id)),
  );
  if (earlierNotices.some(({ status }) => status === 'queued')) {
    return;
  }
  const limits = [
    ...listNoticeLimits(config, user.phoneE164, contact.phoneE164),
    createSmsLimitPerIp(config, 'notice', ipAddress),
  ];
  const delayMs = await consumeLimitsOrGetDelay(tx, config, limits, now);
  await saveDeliveries(tx, [
    ...earlierNotices.map(notice => cancelDelivery(notice, now)),
    buildDelivery(account, {
      kind: 'notice',
      contactId: contact.id,
      phoneE164: contact.phoneE164,
      text: buildNoticeText(
        { senderName: settings.senderName, phoneE164: user.phoneE164 },
        config.supportContact,
        getUserFormatter(user),
      ),
      nextAttemptAt: now + delayMs,
    }),
  ]);
};

/**
 * Counts each delayed notice among the due rows `ids` in the current windows,
 * or delays it again. The per-IP limit is skipped, since no address is stored.
 */
export const limitDelayedNotices = async ({ clock, config }, tx, ids) => {
  const rows = await lockDeliveries(tx, { ids });
  const now = clock.now();
  const notices = rows.filter(
    row => isDeliveryDelayed(row) && row.nextAttemptAt <= now,
  );
  if (notices.length === 0) {
    return;
  }
  const senders = await tx
    .select()
    .from(users)
    .where(inArray(users.id, listUserIds(notices)));
  const updatedNotices = [];
  for (const notice of notices) {
    const sender = senders.find(({ id }) => id === notice.userId);
    const limits = listNoticeLimits(config, sender.phoneE164, notice.phoneE164);
    const delayMs = await consumeLimitsOrGetDelay(tx, config, limits, now);
    updatedNotices.push({
      ...notice,
      nextAttemptAt: now + delayMs,
      updatedAt: now,
    });
  }
  await saveDeliveries(tx, updatedNotices);
};
