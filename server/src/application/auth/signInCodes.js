// One row per number holds the hashes of its two latest codes.
import {
  DomainError,
  MINUTE_MS,
  parseSignInCode,
  SIGN_IN_CODE_VALIDITY_MIN,
} from '@stillwell/domain';
import { eq } from 'drizzle-orm';

import { runTransaction } from '../../db/client.js';
import { signInCodes } from '../../db/schema.js';
import {
  computeKeyedHash,
  generateSecret,
  isHashEqual,
} from '../../lib/hashing.js';
import { isUnexpired } from './expiry.js';
import {
  createDailyLimit,
  createHourlyLimit,
  lockRateLimits,
} from './rateLimits.js';

const CODE_VALIDITY_MS = SIGN_IN_CODE_VALIDITY_MIN * MINUTE_MS;
const MAX_WRONG_CODES_PER_HOUR = 5;
const MAX_WRONG_CODES_PER_DAY = 20;

export const listWrongCodeLimits = phoneE164 => [
  createHourlyLimit(MAX_WRONG_CODES_PER_HOUR, 'wrongCode', phoneE164),
  createDailyLimit(MAX_WRONG_CODES_PER_DAY, 'wrongCode', phoneE164),
];

const hashPhoneNumber = (config, phoneE164) =>
  computeKeyedHash(config, 'signInNumber', phoneE164);

const hashCode = (config, { phoneE164, code }) =>
  computeKeyedHash(config, 'signInCode', phoneE164, code);

const hashRedemption = (config, { phoneE164, code, requestId }) =>
  computeKeyedHash(config, 'codeRedemption', phoneE164, code, requestId);

/** Stores `code` as the latest code of `phoneE164`, and keeps the previous one. */
export const storeSignInCode = ({ db, clock, config }, phoneE164, code) => {
  const latestCode = {
    codeHash: hashCode(config, { phoneE164, code }),
    expiresAt: clock.now() + CODE_VALIDITY_MS,
    tokenSeed: null,
  };
  return runTransaction(db, tx =>
    tx
      .insert(signInCodes)
      .values({ phoneHash: hashPhoneNumber(config, phoneE164), ...latestCode })
      .onDuplicateKeyUpdate({
        set: {
          previousCodeHash: signInCodes.codeHash,
          previousExpiresAt: signInCodes.expiresAt,
          ...latestCode,
        },
      }),
  );
};

const listValidHashes = (row, now) =>
  [
    [row?.codeHash, row?.expiresAt],
    [row?.previousCodeHash, row?.previousExpiresAt],
  ]
    .filter(
      ([codeHash, expiresAt]) =>
        codeHash && isUnexpired(expiresAt, CODE_VALIDITY_MS, now),
    )
    .map(([codeHash]) => codeHash);

/** Invalidates both codes of `row`, except for a retry of `attempt`. */
const markRedeemed = async (tx, config, row, attempt) => {
  const tokenSeed = generateSecret();
  const hasPhoneHash = eq(signInCodes.phoneHash, row.phoneHash);
  if (attempt.requestId) {
    const codeHash = hashRedemption(config, attempt);
    await tx
      .update(signInCodes)
      .set({ codeHash, previousCodeHash: null, tokenSeed })
      .where(hasPhoneHash);
  } else {
    await tx.delete(signInCodes).where(hasPhoneHash);
  }
  return tokenSeed;
};

const createExpiredError = () =>
  new DomainError('codeExpired', 'phoneE164 has no valid code', {
    field: 'code',
  });

const createIncorrectError = () =>
  new DomainError('codeIncorrect', 'code does not match', { field: 'code' });

/** Returns {tokenSeed}, or {error} for a wrong code, whose count `tx` must commit. */
const redeemCode = async (tx, config, attempt, now) => {
  const limits = listWrongCodeLimits(attempt.phoneE164);
  const { error, recordHit } = await lockRateLimits(tx, config, limits, now);
  if (error) {
    throw error;
  }
  const [row] = await tx
    .select()
    .from(signInCodes)
    .where(
      eq(signInCodes.phoneHash, hashPhoneNumber(config, attempt.phoneE164)),
    )
    .for('update');
  const validHashes = listValidHashes(row, now);
  if (validHashes.length === 0) {
    throw createExpiredError();
  }
  const isValidHash = hash =>
    validHashes.some(validHash => isHashEqual(validHash, hash));
  if (isValidHash(hashCode(config, attempt))) {
    return { tokenSeed: await markRedeemed(tx, config, row, attempt) };
  }
  if (row.tokenSeed && isValidHash(hashRedemption(config, attempt))) {
    return { tokenSeed: row.tokenSeed };
  }
  await recordHit();
  return {
    error: row.tokenSeed ? createExpiredError() : createIncorrectError(),
  };
};

/**
 * Redeems `code` and runs `callback(tx, tokenSeed)` in the same transaction, so
 * the code stays valid if `callback` throws. Until the code expires, a retry with
 * the same optional `requestId` succeeds again, with the same random `tokenSeed`.
 */
export const runWithSignInCode = async (
  { db, clock, config },
  { phoneE164, code, requestId },
  callback,
) => {
  const attempt = { phoneE164, code: parseSignInCode(code), requestId };
  const { error, result } = await runTransaction(db, async tx => {
    const redemption = await redeemCode(tx, config, attempt, clock.now());
    return redemption.error
      ? redemption
      : { result: await callback(tx, redemption.tokenSeed) };
  });
  if (error) {
    throw error;
  }
  return result;
};
