import {
  assertNumberIsNoContact,
  DomainError,
  parsePhoneInput,
  replaceNumberInMessage,
} from '@stillwell/domain';
import { eq } from 'drizzle-orm';

import { settings, users } from '../../db/schema.js';
import { runWithSignInCode } from '../auth/signInCodes.js';
import { hasContacts, listContactRows } from '../contacts/contactList.js';
import { replaceNumberInDeliveries } from '../sms/numberChange.js';
import { lockAccount } from './accounts.js';
import { applyDeletion } from './deletion.js';
import { getUser, lockAccountByNumber } from './users.js';

const isAccountEmpty = async (tx, { user, cycle }) =>
  cycle.lastCheckInAt === null && !(await hasContacts(tx, user.id));

/** Deletes the dormant or empty account of `phoneE164`, and throws for any other. */
const releaseNumber = async (context, tx, phoneE164) => {
  const account = await lockAccountByNumber(context, tx, phoneE164);
  if (!account) {
    return;
  }
  if (!account.isDormant && !(await isAccountEmpty(tx, account))) {
    throw new DomainError('phoneInUse', 'phoneE164 has an account in use', {
      field: 'phoneE164',
    });
  }
  await applyDeletion(tx, account);
};

const replaceNumber = async (tx, account, newPhoneE164) => {
  const { id: userId, phoneE164: oldPhoneE164 } = account.user;
  const messageBody = replaceNumberInMessage(
    account.settings.messageBody,
    oldPhoneE164,
    newPhoneE164,
  );
  await tx
    .update(users)
    .set({ phoneE164: newPhoneE164 })
    .where(eq(users.id, userId));
  await tx
    .update(settings)
    .set({ messageBody })
    .where(eq(settings.userId, userId));
  await replaceNumberInDeliveries(tx, userId, oldPhoneE164, newPhoneE164);
};

/** Returns the user. A request for the current number is a retry, and needs no valid code. */
export const changePhoneNumber = async (context, device, input) => {
  const { userId, tokenHash } = device;
  const phoneE164 = parsePhoneInput(input.phoneE164, input.country);
  const user = await getUser(context, userId);
  if (user.phoneE164 === phoneE164) {
    return user;
  }
  // With a requestId, a retry that overlaps the first request succeeds too.
  const attempt = { phoneE164, code: input.code, requestId: tokenHash };
  return runWithSignInCode(context, attempt, async tx => {
    const account = await lockAccount(context, tx, userId);
    if (account.user.phoneE164 !== phoneE164) {
      assertNumberIsNoContact(phoneE164, await listContactRows(tx, [userId]));
      await releaseNumber(context, tx, phoneE164);
      await replaceNumber(tx, account, phoneE164);
    }
    return getUser({ db: tx }, userId);
  });
};
