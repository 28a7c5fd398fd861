import { DAY_MS, DomainError, HOUR_MS } from '@stillwell/domain';
import { inArray, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';

import { rateLimits } from '../../db/schema.js';
import { prepareUpsert } from '../../db/upsert.js';
import { computeKeyedHash } from '../../lib/hashing.js';

const IPV6_PREFIX_PART_COUNT = 4;

const saveCounters = prepareUpsert(rateLimits);

const defineLimit =
  windowMs =>
  (maxHitCount, ...keyParts) => ({ windowMs, maxHitCount, keyParts });
export const createHourlyLimit = defineLimit(HOUR_MS);
export const createDailyLimit = defineLimit(DAY_MS);

// One IPv6 subscriber holds a whole /64.
const getNetworkKey = ipAddress => {
  if (!ipaddr.isValid(ipAddress)) {
    return 'invalid';
  }
  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':')
    : address.toString();
};

/** Lists the per-IP limit and the server-wide ceiling for one `smsCategory`. */
export const listSharedSmsLimits = (config, smsCategory, ipAddress) => [
  createHourlyLimit(
    config.smsLimitPerIpPerHour,
    smsCategory,
    getNetworkKey(ipAddress),
  ),
  createDailyLimit(config.smsLimitPerDay, smsCategory),
];

/**
 * Locks the counters of `limits` until `tx` ends, so parallel requests and other
 * instances count exactly. `error` is null while every limit has room, and
 * `recordHit()` counts one use of each.
 */
export const lockRateLimits = async (tx, config, limits, now) => {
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

  const counters = rows.map(({ keyHash, hitCount, expiresAt }) => {
    const { windowMs, maxHitCount } = limitsByHash.get(keyHash);
    return hitCount > 0 && expiresAt > now
      ? { keyHash, maxHitCount, hitCount: hitCount + 1, expiresAt }
      : { keyHash, maxHitCount, hitCount: 1, expiresAt: now + windowMs };
  });
  const retryAfterMs = Math.max(
    ...counters.map(({ hitCount, maxHitCount, expiresAt }) =>
      hitCount > maxHitCount ? expiresAt - now : 0,
    ),
  );
  return {
    error:
      retryAfterMs > 0
        ? new DomainError(
            'rateLimited',
            `Rate limit reached; retry in ${retryAfterMs} ms`,
            { retryAfterMs },
          )
        : null,
    recordHit: () => saveCounters(tx, counters),
  };
};

/** Counts one use of each of `limits`, or throws if any of them is used up. */
export const consumeRateLimits = async (tx, config, limits, now) => {
  const { error, recordHit } = await lockRateLimits(tx, config, limits, now);
  if (error) {
    throw error;
  }
  await recordHit();
};
