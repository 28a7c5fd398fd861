import { randomInt } from 'node:crypto';

import {
  buildSignInCodeText,
  DomainError,
  formatIsoTime,
  MINUTE_MS,
  parsePhoneInput,
  parseSignInCode,
  SIGN_IN_CODE_LENGTH,
} from '@stillwell/domain';
import { eq } from 'drizzle-orm';

import { runTransaction } from '../../db/client.js';
import { signInCodes } from '../../db/schema.js';
import { prepareUpsert } from '../../db/upsert.js';
import { getUserFormatter } from '../../lib/formatter.js';
import { computeKeyedHash, isHashEqual } from '../../lib/hashing.js';
import { createUser, findUser } from '../account/users.js';
import { buildReceiptUrl } from '../sms/receipts.js';
import { createDevice } from './devices.js';
import {
  consumeRateLimits,
  createDailyLimit,
  createHourlyLimit,
  listSharedSmsLimits,
  lockRateLimits,
} from './rateLimits.js';

const CODE_VALIDITY_MIN = 10;
const MAX_CODES_PER_HOUR = 5;
const MAX_CODES_PER_DAY = 10;
const MAX_WRONG_CODES_PER_HOUR = 5;
const MAX_WRONG_CODES_PER_DAY = 20;

const saveCodes = prepareUpsert(signInCodes);

const hashPhoneNumber = (config, phoneE164) =>
  computeKeyedHash(config, 'signInNumber', phoneE164);

const hashCode = (config, phoneE164, code) =>
  computeKeyedHash(config, 'signInCode', phoneE164, code);

export const sendSignInCode = async (context, input, ipAddress) => {
  const { db, clock, config, smsSender, logger, metrics } = context;
  const phoneE164 = parsePhoneInput(input.phoneE164, input.country);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  await runTransaction(db, async tx => {
    const now = clock.now();
    const category = (await findUser(tx, phoneE164))
      ? 'userCode'
      : 'signUpCode';
    const limits = [
      createHourlyLimit(MAX_CODES_PER_HOUR, 'code', phoneE164),
      createDailyLimit(MAX_CODES_PER_DAY, 'code', phoneE164),
      ...listSharedSmsLimits(config, category, ipAddress),
    ];
    await consumeRateLimits(tx, config, limits, now);
    await saveCodes(tx, [
      {
        phoneHash: hashPhoneNumber(config, phoneE164),
        codeHash: hashCode(config, phoneE164, code),
        expiresAt: now + CODE_VALIDITY_MIN * MINUTE_MS,
      },
    ]);
  });
  // Not through the outbox, which would store the code in its text.
  const { outcome, reason } = await smsSender.send({
    to: phoneE164,
    text: buildSignInCodeText(code, CODE_VALIDITY_MIN, getUserFormatter({})),
    // A gateway expects a working URL. This one names no row, so it changes nothing.
    receiptUrl: buildReceiptUrl(config, { id: 'code', leaseCount: 0 }),
  });
  metrics.smsAttempts.inc({ kind: 'code', outcome });
  if (outcome !== 'sent') {
    logger.warn({ outcome, reason }, 'Sign-in code SMS failed');
    throw new DomainError('smsUnavailable', `SMS gateway outcome: ${outcome}`);
  }
};

/** Deletes the stored code and returns true if `code` matches it. */
const redeemCode = async (tx, config, phoneE164, code, now) => {
  const limits = [
    createHourlyLimit(MAX_WRONG_CODES_PER_HOUR, 'wrongCode', phoneE164),
    createDailyLimit(MAX_WRONG_CODES_PER_DAY, 'wrongCode', phoneE164),
  ];
  const { error, recordHit } = await lockRateLimits(tx, config, limits, now);
  if (error) {
    throw error;
  }
  const condition = eq(
    signInCodes.phoneHash,
    hashPhoneNumber(config, phoneE164),
  );
  const [stored] = await tx
    .select()
    .from(signInCodes)
    .where(condition)
    .for('update');
  if (!stored || stored.expiresAt <= now) {
    throw new DomainError('codeExpired', 'phoneE164 has no valid code', {
      field: 'code',
    });
  }
  if (!isHashEqual(stored.codeHash, hashCode(config, phoneE164, code))) {
    await recordHit();
    return false;
  }
  await tx.delete(signInCodes).where(condition);
  return true;
};

export const verifySignInCode = async ({ db, clock, config }, input) => {
  const phoneE164 = parsePhoneInput(input.phoneE164, input.country);
  const code = parseSignInCode(input.code);
  const result = await runTransaction(db, async tx => {
    const now = clock.now();
    // A throw here would roll back the count of wrong codes.
    if (!(await redeemCode(tx, config, phoneE164, code, now))) {
      return null;
    }
    const user =
      (await findUser(tx, phoneE164)) ??
      (await createUser(tx, phoneE164, input.timezone, now));
    return {
      token: await createDevice(tx, user.id, now),
      user: { ...user, createdAt: formatIsoTime(user.createdAt) },
    };
  });
  if (!result) {
    throw new DomainError('codeIncorrect', 'code does not match', {
      field: 'code',
    });
  }
  return result;
};
