import { DAY_MS, DomainError, HOUR_MS } from '@stillwell/domain';
import { inArray, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';

import { rateLimits } from '../../db/schema.js';
import { prepareUpsert } from '../../db/upsert.js';
import { computeKeyedHash } from '../../lib/hashing.js';

// The usual allocation to one IPv6 subscriber.
const IPV6_PREFIX_LENGTH = 56;

const saveCounters = prepareUpsert(rateLimits);

const defineLimit =
  windowMs =>
  (maxHitCount, ...keyParts) => ({ windowMs, maxHitCount, keyParts });
export const createHourlyLimit = defineLimit(HOUR_MS);
export const createDailyLimit = defineLimit(DAY_MS);

const getNetworkKey = ipAddress => {
  if (!ipaddr.isValid(ipAddress)) {
    return 'invalid';
  }
  const address = ipaddr.process(ipAddress);
  return String(
    address.kind() === 'ipv6'
      ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`)
      : address,
  );
};

export const createSmsLimitPerIp = (config, smsCategory, ipAddress) =>
  createHourlyLimit(
    config.smsLimitPerIpPerHour,
    smsCategory,
    getNetworkKey(ipAddress),
  );

export const createSmsLimitPerDay = (config, smsCategory) =>
  createDailyLimit(config.smsLimitPerDay, smsCategory);

/** Lists the per-IP limit and the server-wide limit of one `smsCategory`. */
export const listSharedSmsLimits = (config, smsCategory, ipAddress) => [
  createSmsLimitPerIp(config, smsCategory, ipAddress),
  createSmsLimitPerDay(config, smsCategory),
];

// A window that ends over two of its lengths ahead was opened by a wrong clock.
const isWindowOpen = ({ hitCount, expiresAt }, { windowMs }, now) =>
  hitCount > 0 && expiresAt > now && expiresAt <= now + 2 * windowMs;

const lockCounters = async (tx, config, limits, now) => {
  const limitsByHash = new Map(
    limits.map(limit => [
      computeKeyedHash(config, 'rateLimit', limit.windowMs, ...limit.keyParts),
      limit,
    ]),
  );
  const keyHashes = [...limitsByHash.keys()].sort();
  await tx
    .insert(rateLimits)
    .values(
      keyHashes.map(keyHash => ({ keyHash, hitCount: 0, expiresAt: now })),
    )
    .onDuplicateKeyUpdate({ set: { hitCount: sql`${rateLimits.hitCount}` } });
  const rows = await tx
    .select()
    .from(rateLimits)
    .where(inArray(rateLimits.keyHash, keyHashes));
  return rows.map(row => {
    const limit = limitsByHash.get(row.keyHash);
    return isWindowOpen(row, limit, now)
      ? { ...row, limit }
      : { ...row, limit, hitCount: 0, expiresAt: now + limit.windowMs };
  });
};

/**
 * Locks the counters of `limits` until `tx` ends, so parallel requests and other
 * instances count exactly. While every limit has room, `exhaustedLimits` is
 * empty and `error` is null. Call either `recordHit` or `refundHit`, at most once.
 */
export const lockRateLimits = async (tx, config, limits, now) => {
  const counters = await lockCounters(tx, config, limits, now);
  const exhaustedCounters = counters.filter(
    ({ hitCount, limit }) => hitCount >= limit.maxHitCount,
  );
  const retryAfterMs = Math.max(
    ...exhaustedCounters.map(({ expiresAt }) => expiresAt - now),
  );
  const addHits = (addedHitCount, countedLimits) =>
    saveCounters(
      tx,
      counters
        .filter(({ limit }) => countedLimits.includes(limit))
        .map(counter => ({
          ...counter,
          hitCount: Math.max(0, counter.hitCount + addedHitCount),
        })),
    );
  return {
    exhaustedLimits: exhaustedCounters.map(({ limit }) => limit),
    error:
      retryAfterMs > 0
        ? new DomainError(
            'rateLimited',
            `Rate limit reached; retry in ${retryAfterMs} ms`,
            { retryAfterMs },
          )
        : null,
    recordHit: (countedLimits = limits) => addHits(1, countedLimits),
    refundHit: () => addHits(-1, limits),
  };
};

/** Counts one use of each of `limits`, or throws if any of them is exhausted. */
export const consumeRateLimits = async (tx, config, limits, now) => {
  const { error, recordHit } = await lockRateLimits(tx, config, limits, now);
  if (error) {
    throw error;
  }
  await recordHit();
};

/**
 * Counts one use of each of `limits` and returns 0. If any is exhausted, counts
 * nothing and returns the milliseconds until all exhausted windows have ended.
 */
export const tryConsumeRateLimits = async (tx, config, limits, now) => {
  const { error, recordHit } = await lockRateLimits(tx, config, limits, now);
  if (error) {
    return error.retryAfterMs;
  }
  await recordHit();
  return 0;
};
