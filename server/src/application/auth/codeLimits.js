import { DomainError, getPhoneNumberDetails } from '@stillwell/domain';

import { runTransaction } from '../../db/client.js';
import { findUserByNumber } from '../account/users.js';
import {
  createDailyLimit,
  createHourlyLimit,
  createLimitPerIp,
  createSmsLimitPerDay,
  createSmsLimitPerIp,
  lockRateLimits,
  tryConsumeRateLimits,
} from './rateLimits.js';
import { listWrongCodeLimits } from './signInCodes.js';

const MAX_CODES_PER_HOUR = 5;
const MAX_CODES_PER_DAY = 10;
// Bounds the requests whose SMS the gateway rejects, as a multiple of the per-IP limit.
const REQUEST_LIMIT_FACTOR = 10;
// Without SIGN_UP_COUNTRIES, one country gets the daily limit divided by this.
const COUNTRY_LIMIT_DIVISOR = 10;

const listSignUpLimits = (config, country) => {
  const totalLimit = createSmsLimitPerDay(config, 'signUpCode');
  const countryLimit = createDailyLimit(
    Math.ceil(config.smsLimitPerDay / COUNTRY_LIMIT_DIVISOR),
    `signUpCode:${country}`,
  );
  return config.signUpCountries ? [totalLimit] : [totalLimit, countryLimit];
};

/** Consumes the server-wide limits for `phoneE164`, and returns {limits, error}. */
const consumeGlobalLimits = async (tx, config, phoneE164, now) => {
  const { country } = getPhoneNumberDetails(phoneE164);
  const isSignUp = !(await findUserByNumber(tx, phoneE164));
  if (isSignUp && config.signUpCountries?.includes(country) === false) {
    return {
      error: new DomainError(
        'phoneCountryUnsupported',
        `phoneE164 is in ${country}, which SIGN_UP_COUNTRIES does not list`,
        { field: 'phoneE164' },
      ),
    };
  }
  const limits = isSignUp
    ? listSignUpLimits(config, country)
    : [createSmsLimitPerDay(config, 'userCode')];
  return { limits, error: await tryConsumeRateLimits(tx, config, limits, now) };
};

/**
 * Counts one code SMS against every limit, or throws. Returns a function that
 * refunds it. The limits per number and IP address are checked first and do not
 * depend on whether `phoneE164` has an account.
 */
export const consumeCodeLimits = async (
  { db, clock, config },
  phoneE164,
  ipAddress,
) => {
  const requestLimit = createLimitPerIp(
    config.smsLimitPerIpPerHour * REQUEST_LIMIT_FACTOR,
    'codeRequestPerIp',
    ipAddress,
  );
  const ipLimit = createSmsLimitPerIp(config, 'codePerIp', ipAddress);
  const clientLimits = [
    createHourlyLimit(MAX_CODES_PER_HOUR, 'code', phoneE164),
    createDailyLimit(MAX_CODES_PER_DAY, 'code', phoneE164),
    ipLimit,
  ];
  const { error, limits: globalLimits } = await runTransaction(db, async tx => {
    const now = clock.now();
    // No code can be redeemed while a wrong-code limit is exhausted.
    const counters = await lockRateLimits(
      tx,
      config,
      [requestLimit, ...clientLimits, ...listWrongCodeLimits(phoneE164)],
      now,
    );
    if (counters.error) {
      throw counters.error;
    }
    const result = await consumeGlobalLimits(tx, config, phoneE164, now);
    // The error can show that the number has no account, so it counts per IP address.
    await counters.recordHit(
      result.error ? [requestLimit, ipLimit] : [requestLimit, ...clientLimits],
    );
    return result;
  });
  if (error) {
    throw error;
  }
  return () =>
    runTransaction(db, async tx => {
      // Two steps, to keep the lock order of the transaction above.
      for (const limits of [clientLimits, globalLimits]) {
        const counters = await lockRateLimits(tx, config, limits, clock.now());
        await counters.refundHit();
      }
    });
};
