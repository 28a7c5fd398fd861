import { eq } from 'drizzle-orm';

import { runTransaction } from '../../db/client.js';
import { devices, users } from '../../db/schema.js';
import { runWithSignInCode } from '../auth/signInCodes.js';
import { updateAccount } from './accounts.js';
import { applyWithdrawal } from './consent.js';
import { lockAccountByNumber } from './users.js';

// Makes a form that is submitted twice a retry. No `id` of the API can equal it.
const DELETION_REQUEST_ID = '#deletion';

/** Clears `phoneE164`, deletes the devices and makes the account due for erasure. */
export const applyDeletion = async (tx, account) => {
  const { user, now } = account;
  await applyWithdrawal(tx, account, { messageBody: '' });
  await tx.delete(devices).where(eq(devices.userId, user.id));
  await tx
    .update(users)
    // An eraseAt of 0 is due even if `now` comes from a clock that is ahead.
    .set({ phoneE164: null, deletionRequestedAt: now, eraseAt: 0 })
    .where(eq(users.id, user.id));
};

export const requestDeletion = (context, userId) =>
  updateAccount(context, userId, applyDeletion);

const deleteAccountIfExists = async (context, tx, phoneE164) => {
  const account = await lockAccountByNumber(context, tx, phoneE164);
  if (account) {
    await applyDeletion(tx, account);
  }
  return account !== null;
};

/** For the operator. Returns false if the number has no account. */
export const deleteAccountByNumber = (context, phoneE164) =>
  runTransaction(context.db, tx =>
    deleteAccountIfExists(context, tx, phoneE164),
  );

/** For the holder of a sign-in code. Returns false if the number has no account. */
export const deleteAccountByCode = (context, phoneE164, code) =>
  runWithSignInCode(
    context,
    { phoneE164, code, requestId: DELETION_REQUEST_ID },
    tx => deleteAccountIfExists(context, tx, phoneE164),
  );
