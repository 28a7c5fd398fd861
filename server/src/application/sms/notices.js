import { assertSenderNameSet, buildNoticeText } from '@stillwell/domain';

import { getUserFormatter } from '../../lib/formatter.js';
import {
  consumeRateLimits,
  createDailyLimit,
  listSharedSmsLimits,
  lockRateLimits,
} from '../auth/rateLimits.js';
import { buildDelivery, saveDeliveries } from './deliveries.js';

const MAX_NOTICES_PER_PAIR_PER_DAY = 3;
const MAX_NOTICES_PER_SENDER_PER_DAY = 20;
const MAX_NOTICES_PER_RECIPIENT_PER_DAY = 10;

/**
 * Queues the "you were added" SMS for `contact`. The user's own limits throw.
 * Limits that strangers can use up only fail the notice, so that nobody can
 * keep another user from adding a contact.
 */
export const queueNotice = async (tx, config, account, contact, ipAddress) => {
  const { user, settings, now } = account;
  const { phoneE164 } = contact;
  assertSenderNameSet(settings);
  // Keyed by the user's number, which outlasts a deleted account.
  const ownLimits = [
    createDailyLimit(
      MAX_NOTICES_PER_PAIR_PER_DAY,
      'noticePair',
      user.phoneE164,
      phoneE164,
    ),
    createDailyLimit(
      MAX_NOTICES_PER_SENDER_PER_DAY,
      'noticeSender',
      user.phoneE164,
    ),
  ];
  await consumeRateLimits(tx, config, ownLimits, now);

  const sharedLimits = [
    createDailyLimit(
      MAX_NOTICES_PER_RECIPIENT_PER_DAY,
      'noticeRecipient',
      phoneE164,
    ),
    ...listSharedSmsLimits(config, 'notice', ipAddress),
  ];
  const { error, recordHit } = await lockRateLimits(
    tx,
    config,
    sharedLimits,
    now,
  );
  if (!error) {
    await recordHit();
  }
  await saveDeliveries(tx, [
    buildDelivery(account, {
      kind: 'notice',
      contactId: contact.id,
      phoneE164,
      text: buildNoticeText(
        settings,
        config.supportContact,
        getUserFormatter(user),
      ),
      ...(error && { status: 'failed', nextAttemptAt: null }),
    }),
  ]);
};
