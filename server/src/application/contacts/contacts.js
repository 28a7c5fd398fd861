import {
  assertContactAllowed,
  DomainError,
  getPhoneNumberDetails,
  parsePhoneInput,
  parseTextField,
  stopMonitoring,
} from '@stillwell/domain';
import { eq } from 'drizzle-orm';
import { v7 as createId } from 'uuid';

import { contacts } from '../../db/schema.js';
import {
  saveCycle,
  updateAccount,
  updateConsentedAccount,
} from '../account/accounts.js';
import { consumeRateLimits, createDailyLimit } from '../auth/rateLimits.js';
import { restartMonitoring } from '../cycle/checkIns.js';
import { detachDeliveries, redirectDeliveries } from '../sms/contactChanges.js';
import { queueNotice } from '../sms/notices.js';
import { assertNumberNotBlocked } from './blockList.js';
import { hasContacts, listContactRows, listContacts } from './contactList.js';

// Bounds the rows that a loop of additions and deletions can write.
const MAX_NEW_NUMBERS_PER_DAY = 100;

const parseContactNumber = ({ phoneE164, country }, { user }) =>
  parsePhoneInput(
    phoneE164,
    country ?? getPhoneNumberDetails(user.phoneE164).country,
  );

const requireContact = (userContacts, contactId) => {
  const contact = userContacts.find(({ id }) => id === contactId);
  if (!contact) {
    throw new DomainError('notFound', `No contact has id ${contactId}`);
  }
  return contact;
};

/** Runs `callback(tx, account)` with `account.contacts` set, and returns contact `id`. */
const runContactTransaction = (context, userId, id, callback) =>
  updateConsentedAccount(context, userId, async (tx, account) => {
    const rows = await listContactRows(tx, [userId]);
    await callback(tx, { ...account, contacts: rows });
    return requireContact(await listContacts({ db: tx }, userId), id);
  });

/** Checks the newly stored number of `contact` and queues its notice. */
const registerNumber = async ({ config }, tx, account, contact, ipAddress) => {
  const { user, now } = account;
  await assertNumberNotBlocked(tx, config, contact.phoneE164);
  const limit = createDailyLimit(
    MAX_NEW_NUMBERS_PER_DAY,
    'contactNumber',
    user.id,
  );
  await consumeRateLimits(tx, config, [limit], now);
  await queueNotice(tx, config, account, contact, ipAddress);
};

const insertContactRow = async (context, tx, account, input, ipAddress) => {
  const { user, cycle, now } = account;
  const contact = {
    id: input.id,
    userId: user.id,
    name: parseTextField('name', input.name),
    phoneE164: parseContactNumber(input, account),
    numberConfirmedAt: input.numberConfirmed ? now : null,
    createdAt: now,
  };
  assertContactAllowed(contact.phoneE164, account.contacts, user.phoneE164);
  if (await tx.$count(contacts, eq(contacts.id, contact.id))) {
    throw new DomainError('requestInvalid', 'id is already in use', {
      field: 'id',
    });
  }
  await tx.insert(contacts).values(contact);
  await registerNumber(context, tx, account, contact, ipAddress);
  if (cycle.stopReason === 'noContacts') {
    await restartMonitoring(context, tx, account);
  }
};

const updateContactRow = async (context, tx, account, input, ipAddress) => {
  const previousContact = requireContact(account.contacts, input.id);
  const phoneE164 =
    'phoneE164' in input
      ? parseContactNumber(input, account)
      : previousContact.phoneE164;
  const isNewNumber = phoneE164 !== previousContact.phoneE164;
  const confirmedAt = isNewNumber ? null : previousContact.numberConfirmedAt;
  const isConfirmed = input.numberConfirmed ?? confirmedAt !== null;
  const changes = {
    name: parseTextField('name', input.name ?? previousContact.name),
    phoneE164,
    ...(isNewNumber && { noticeSentAt: null }),
    numberConfirmedAt: isConfirmed ? (confirmedAt ?? account.now) : null,
  };
  const otherContacts = account.contacts.filter(row => row !== previousContact);
  assertContactAllowed(phoneE164, otherContacts, account.user.phoneE164);
  await tx
    .update(contacts)
    .set(changes)
    .where(eq(contacts.id, previousContact.id));
  if (isNewNumber) {
    const contact = { ...previousContact, ...changes };
    await redirectDeliveries(context, tx, account, contact);
    await registerNumber(context, tx, account, contact, ipAddress);
  }
};

/** A known `input.id` is a retry, which may hold a later edit of the same form. */
export const addContact = (context, userId, input, ipAddress) => {
  const id = input.id ?? createId();
  return runContactTransaction(context, userId, id, (tx, account) => {
    const isRetry = account.contacts.some(contact => contact.id === id);
    const saveRow = isRetry ? updateContactRow : insertContactRow;
    return saveRow(context, tx, account, { ...input, id }, ipAddress);
  });
};

export const updateContact = (context, userId, id, input, ipAddress) =>
  runContactTransaction(context, userId, id, (tx, account) =>
    updateContactRow(context, tx, account, { ...input, id }, ipAddress),
  );

export const resendNotice = (context, userId, id, ipAddress) =>
  runContactTransaction(context, userId, id, (tx, account) => {
    const contact = requireContact(account.contacts, id);
    return queueNotice(tx, context.config, account, contact, ipAddress);
  });

/** Deletes `contact`, and returns true if that stopped monitoring. */
export const applyContactDeletion = async (tx, account, contact) => {
  const { cycle } = account;
  await tx.delete(contacts).where(eq(contacts.id, contact.id));
  await detachDeliveries(tx, account, contact, 'deleted');
  if (cycle.state === null || (await hasContacts(tx, contact.userId))) {
    return false;
  }
  await saveCycle(tx, account, stopMonitoring(cycle, 'noContacts'));
  return true;
};

export const deleteContact = (context, userId, id) =>
  updateAccount(context, userId, async (tx, account) => {
    const contact = requireContact(await listContactRows(tx, [userId]), id);
    await applyContactDeletion(tx, account, contact);
  });
