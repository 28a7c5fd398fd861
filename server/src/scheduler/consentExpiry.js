import { and, inArray, isNull, lt } from 'drizzle-orm';

import { advanceAccounts } from '../application/cycle/advanceAccounts.js';
import { consents } from '../db/schema.js';
import { runBatch } from '../lib/batches.js';
import { listUserIds } from '../lib/rows.js';

const BATCH_SIZE = 100;

/** Stops one batch of accounts whose consent is older than the current version. */
export const expireOutdatedConsents = async context => {
  const isOutdated = and(
    isNull(consents.expiredAt),
    lt(consents.version, context.config.consentVersion),
  );
  const selectIds = tx =>
    tx
      .select({ userId: consents.userId })
      .from(consents)
      .where(isOutdated)
      .limit(BATCH_SIZE)
      .then(listUserIds);
  const processIds = async (tx, userIds) => {
    await advanceAccounts(context, tx, userIds);
    await tx
      .update(consents)
      .set({ expiredAt: context.clock.now() })
      .where(and(inArray(consents.userId, userIds), isOutdated));
  };
  const { selectedCount, failedIds } = await runBatch(
    context,
    'consentExpiry',
    { selectIds, processIds },
  );
  return selectedCount - failedIds.length === BATCH_SIZE;
};
