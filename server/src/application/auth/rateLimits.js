import { DAY_MS, DomainError, HOUR_MS } from '@stillwell/domain';
import { inArray, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';

import { rateLimits } from '../../db/schema.js';
import { prepareUpsert } from '../../db/upsert.js';
import { computeKeyedHash } from '../../lib/hashing.js';
import { isUnexpired } from './expiry.js';

// The usual allocation to one IPv6 subscriber.
const IPV6_PREFIX_LENGTH = 56;

const saveCounters = prepareUpsert(rateLimits);

const defineLimit =
  windowMs =>
  (maxHitCount, name, ...keyParts) => ({
    windowMs,
    maxHitCount,
    name,
    keyParts,
  });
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

export const createLimitPerIp = (maxHitCount, name, ipAddress) =>
  createHourlyLimit(maxHitCount, name, getNetworkKey(ipAddress));

export const createSmsLimitPerIp = (config, smsCategory, ipAddress) =>
  createLimitPerIp(config.smsLimitPerIpPerHour, smsCategory, ipAddress);

export const createSmsLimitPerDay = (config, smsCategory) =>
  createDailyLimit(config.smsLimitPerDay, smsCategory);

const lockCounters = async (tx, config, limits, now) => {
  const limitsByHash = new Map(
    limits.map(limit => [
      computeKeyedHash(
        config,
        'rateLimit',
        limit.windowMs,
        limit.name,
        ...limit.keyParts,
      ),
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
    return row.hitCount > 0 && isUnexpired(row.expiresAt, limit.windowMs, now)
      ? { ...row, limit }
      : { ...row, limit, hitCount: 0, expiresAt: now + limit.windowMs };
  });
};

const createRateLimitError = (exhaustedCounters, now) => {
  const retryAfterMs =
    Math.max(...exhaustedCounters.map(({ expiresAt }) => expiresAt)) - now;
  return new DomainError(
    'rateLimited',
    `Rate limit reached; retry in ${retryAfterMs} ms`,
    {
      retryAfterMs,
      limitNames: exhaustedCounters.map(({ limit }) => limit.name),
    },
  );
};

/**
 * Locks the counters of `limits` until `tx` ends, so parallel requests and other
 * instances count exactly. `error` is null unless a limit is exhausted. Call
 * either `recordHit` or `refundHit`, at most once.
 */
export const lockRateLimits = async (tx, config, limits, now) => {
  const counters = await lockCounters(tx, config, limits, now);
  const exhaustedCounters = counters.filter(
    ({ hitCount, limit }) => hitCount >= limit.maxHitCount,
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
    error:
      exhaustedCounters.length > 0
        ? createRateLimitError(exhaustedCounters, now)
        : null,
    recordHit: (countedLimits = limits) => addHits(1, countedLimits),
    refundHit: () => addHits(-1, limits),
  };
};

/**
 * Counts one use of each of `limits` and returns null. If any is exhausted,
 * counts nothing and returns the rateLimited error.
 */
export const tryConsumeRateLimits = async (tx, config, limits, now) => {
  const { error, recordHit } = await lockRateLimits(tx, config, limits, now);
  if (!error) {
    await recordHit();
  }
  return error;
};

/** Like tryConsumeRateLimits, but throws the error. */
export const consumeRateLimits = async (tx, config, limits, now) => {
  const error = await tryConsumeRateLimits(tx, config, limits, now);
  if (error) {
    throw error;
  }
};
