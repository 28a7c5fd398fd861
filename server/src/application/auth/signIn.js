import { getMaxTrueTime, parsePhoneInput } from '@stillwell/domain';

import { computeKeyedHash } from '../../lib/hashing.js';
import { lockAccount } from '../account/accounts.js';
import { applyDeletion } from '../account/deletion.js';
import { saveDeviceLocale } from '../account/deviceLocale.js';
import { createUser, getUser, lockAccountByNumber } from '../account/users.js';
import { readCurrentHeartbeat } from '../cycle/heartbeat.js';
import { createDevice } from './devices.js';
import { runWithSignInCode } from './signInCodes.js';

/** Locks the account of `phoneE164`, after creating or, if dormant, replacing it. */
const ensureAccount = async (context, tx, phoneE164, locale) => {
  const account = await lockAccountByNumber(context, tx, phoneE164);
  if (account && !account.isDormant) {
    return account;
  }
  if (account) {
    await applyDeletion(tx, account);
  }
  const userId = await createUser(
    tx,
    { phoneE164, locale },
    context.clock.now(),
  );
  return lockAccount(context, tx, userId);
};

/** A retry with the same `input.id` returns the same token and adds no device. */
export const verifySignInCode = async (context, input) => {
  const phoneE164 = parsePhoneInput(input.phoneE164, input.country);
  const attempt = { phoneE164, code: input.code, requestId: input.id };
  return runWithSignInCode(context, attempt, async (tx, tokenSeed) => {
    const account = await ensureAccount(context, tx, phoneE164, input.locale);
    const { user } = account;
    const token = computeKeyedHash(
      context.config,
      'signInToken',
      tokenSeed,
      input.id,
    );
    // A slow clock's time would make a new account dormant after the correction.
    const usedAt = getMaxTrueTime(await readCurrentHeartbeat(context, tx));
    await createDevice(tx, user.id, token, usedAt);
    await saveDeviceLocale(tx, account, input);
    return { token, user: await getUser({ db: tx }, user.id) };
  });
};
