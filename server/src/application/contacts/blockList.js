import { DomainError } from '@stillwell/domain';
import { eq } from 'drizzle-orm';

import { blockedNumbers } from '../../db/schema.js';
import { computeKeyedHash } from '../../lib/hashing.js';

const hashBlockedNumber = (config, phoneE164) =>
  computeKeyedHash(config, 'blockedNumber', phoneE164);

export const addToBlockList = ({ db, clock, config }, phoneE164) =>
  db
    .insert(blockedNumbers)
    .ignore()
    .values({
      phoneHash: hashBlockedNumber(config, phoneE164),
      blockedAt: clock.now(),
    });

/**
 * Call this after writing the contact row. A concurrent blockNumber then either
 * is seen here or waits for that row's lock and removes it.
 */
export const assertNumberNotBlocked = async (tx, config, phoneE164) => {
  const phoneHash = hashBlockedNumber(config, phoneE164);
  if (
    await tx.$count(blockedNumbers, eq(blockedNumbers.phoneHash, phoneHash))
  ) {
    throw new DomainError('contactBlocked', 'phoneE164 is on the block list', {
      field: 'phoneE164',
    });
  }
};
