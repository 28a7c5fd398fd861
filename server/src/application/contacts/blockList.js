import { DomainError } from '@stillwell/domain';
import { eq, min } from 'drizzle-orm';

import { runTransaction } from '../../db/client.js';
import { blockedNumbers, hashKeys } from '../../db/schema.js';
import { computeHmac, generateSecret } from '../../lib/hashing.js';

const HASH_PURPOSE = 'blockedNumber';

/**
 * Returns the block list's HMAC key, and stores one if there is none. Rows that
 * predate the key were hashed with AUTH_SECRET and cannot be hashed again, so
 * where such rows exist, the current AUTH_SECRET becomes the key.
 */
const ensureBlockListKey = async (db, config) => {
  const [storedKey] = await db
    .select()
    .from(hashKeys)
    .where(eq(hashKeys.purpose, HASH_PURPOSE));
  if (storedKey) {
    return storedKey.secret;
  }
  const [{ firstHash }] = await db
    .select({ firstHash: min(blockedNumbers.phoneHash) })
    .from(blockedNumbers);
  const secret = firstHash === null ? generateSecret() : config.authSecret;
  await db.insert(hashKeys).ignore().values({ purpose: HASH_PURPOSE, secret });
  return ensureBlockListKey(db, config);
};

/** Runs at start-up, so that the key is stored before any rotation of AUTH_SECRET. */
export const initializeBlockList = async ({ db, config, logger }) => {
  const secret = await runTransaction(db, tx => ensureBlockListKey(tx, config));
  if (secret === config.authSecret) {
    logger.warn(
      'The database holds the current AUTH_SECRET as the block list key. Rotate AUTH_SECRET.',
    );
  }
};

const hashBlockedNumber = async (db, config, phoneE164) =>
  computeHmac(await ensureBlockListKey(db, config), HASH_PURPOSE, phoneE164);

export const addToBlockList = async ({ db, clock, config }, phoneE164) => {
  const phoneHash = await hashBlockedNumber(db, config, phoneE164);
  await db
    .insert(blockedNumbers)
    .ignore()
    .values({ phoneHash, blockedAt: clock.now() });
};

/** Returns false if the number was not blocked. */
export const unblockNumber = async ({ db, config }, phoneE164) => {
  const phoneHash = await hashBlockedNumber(db, config, phoneE164);
  const [{ affectedRows }] = await db
    .delete(blockedNumbers)
    .where(eq(blockedNumbers.phoneHash, phoneHash));
  return affectedRows > 0;
};

/**
 * Call this after writing the contact row. A concurrent blockNumber then either
 * is seen here or waits for that row's lock and removes it.
 */
export const assertNumberNotBlocked = async (tx, config, phoneE164) => {
  const phoneHash = await hashBlockedNumber(tx, config, phoneE164);
  if (
    await tx.$count(blockedNumbers, eq(blockedNumbers.phoneHash, phoneHash))
  ) {
    throw new DomainError('contactBlocked', 'phoneE164 is on the block list', {
      field: 'phoneE164',
    });
  }
};
