import {
  assertSenderNameSet,
  buildTestText,
  DomainError,
  formatIsoTime,
  hasExtendedRetry,
} from '@stillwell/domain';
import { and, eq } from 'drizzle-orm';

import { deliveries } from '../../db/schema.js';
import { getUserFormatter } from '../../lib/formatter.js';
import { updateConsentedAccount } from '../account/accounts.js';
import {
  consumeRateLimits,
  createDailyLimit,
  createSmsLimitPerDay,
  createSmsLimitPerIp,
} from '../auth/rateLimits.js';
import { buildUserDelivery, saveDeliveries } from './deliveries.js';

const MAX_TESTS_PER_DAY = 5;

const serializeDelivery = delivery => ({
  ...delivery,
  retryPending: hasExtendedRetry(delivery),
  updatedAt: formatIsoTime(delivery.updatedAt),
});

export const queueTestSms = (context, userId, ipAddress) =>
  updateConsentedAccount(context, userId, async (tx, account) => {
    const { user, settings, cycle, now } = account;
    assertSenderNameSet(settings);
    const limits = [
      createDailyLimit(MAX_TESTS_PER_DAY, 'test', user.phoneE164),
      createSmsLimitPerIp(context.config, 'test', ipAddress),
      createSmsLimitPerDay(context.config, 'test'),
    ];
    await consumeRateLimits(tx, context.config, limits, now);
    const delivery = buildUserDelivery(account, {
      kind: 'test',
      text: buildTestText(
        settings,
        cycle.lastCheckInAt ?? now,
        getUserFormatter(user),
      ),
    });
    await saveDeliveries(tx, [delivery]);
    return serializeDelivery(delivery);
  });

export const getDelivery = async ({ db }, userId, id) => {
  const [delivery] = await db
    .select()
    .from(deliveries)
    .where(and(eq(deliveries.id, id), eq(deliveries.userId, userId)));
  if (!delivery) {
    throw new DomainError('notFound', `No delivery has id ${id}`);
  }
  return serializeDelivery(delivery);
};
