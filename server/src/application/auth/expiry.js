import { DAY_MS } from '@stillwell/domain';
import { gt, lte, or } from 'drizzle-orm';

import { runTransaction } from '../../db/client.js';
import { rateLimits, signInCodes } from '../../db/schema.js';

const BATCH_SIZE = 1000;

/**
 * Returns the latest plausible expiry of a row that lives for `lifetimeMs`. It
 * allows for skew between instances; a later one was written by a wrong clock.
 */
const getMaxExpiryTime = (lifetimeMs, now) => now + 2 * lifetimeMs;

export const isUnexpired = (expiresAt, lifetimeMs, now) =>
  expiresAt > now && expiresAt <= getMaxExpiryTime(lifetimeMs, now);

/** The negation of isUnexpired, in SQL. */
export const buildExpiryCondition = (column, lifetimeMs, now) =>
  or(lte(column, now), gt(column, getMaxExpiryTime(lifetimeMs, now)));

/** Deletes one batch of expired counters and codes, and returns true if more may remain. */
export const purgeExpiredRows = ({ db, clock }) =>
  runTransaction(db, async tx => {
    let hasMoreRows = false;
    for (const table of [rateLimits, signInCodes]) {
      const [{ affectedRows }] = await tx
        .delete(table)
        .where(buildExpiryCondition(table.expiresAt, DAY_MS, clock.now()))
        .orderBy(table.expiresAt)
        .limit(BATCH_SIZE);
      hasMoreRows ||= affectedRows === BATCH_SIZE;
    }
    return hasMoreRows;
  });
