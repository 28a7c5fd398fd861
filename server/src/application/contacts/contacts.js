import {
  assertContactAllowed,
  describePhoneNumber,
  DomainError,
  parsePhoneInput,
  parseTextField,
  stopMonitoring,
} from '@stillwell/domain';
import { and, eq, or } from 'drizzle-orm';
import { v7 as createId } from 'uuid';

import { contacts, deliveries } from '../../db/schema.js';
import {
  saveCycle,
  updateAccount,
  updateConsentedAccount,
} from '../account/accounts.js';
import { restartMonitoring } from '../cycle/checkIns.js';
import { queueNotice } from '../sms/notices.js';
import { assertNumberNotBlocked } from './blockList.js';
import { hasContacts, listContactRows, listContacts } from './contactList.js';

const parseContactNumber = ({ phoneE164, country }, { user }) =>
  parsePhoneInput(
    phoneE164,
    country ?? describePhoneNumber(user.phoneE164).country,
  );

const findContact = (contactList, contactId) => {
  const contact = contactList.find(({ id }) => id === contactId);
  if (!contact) {
    throw new DomainError('notFound', `No contact has id ${contactId}`);
  }
  return contact;
};

/** Runs `work(tx, account, rows)` and returns the resulting contact `id`. */
const changeContact = (context, userId, id, work) =>
  updateConsentedAccount(context, userId, async (tx, account) => {
    await work(tx, account, await listContactRows(tx, [userId]));
    return findContact(await listContacts({ db: tx }, userId), id);
  });

/** Cancels the unsent SMS to `contact`, and keeps only what History shows. */
const detachDeliveries = async (tx, contact) => {
  const isAddressedToContact = and(
    eq(deliveries.userId, contact.userId),
    eq(deliveries.contactId, contact.id),
  );
  await tx
    .delete(deliveries)
    .where(
      and(
        isAddressedToContact,
        or(eq(deliveries.kind, 'notice'), eq(deliveries.status, 'queued')),
      ),
    );
  await tx
    .update(deliveries)
    .set({
      contactId: null,
      phoneE164: null,
      text: null,
      isRetryEnabled: false,
    })
    .where(isAddressedToContact);
};

export const addContact = (context, userId, input, ipAddress) => {
  const { config } = context;
  const id = createId();
  const name = parseTextField('name', input.name);
  return changeContact(context, userId, id, async (tx, account, rows) => {
    const phoneE164 = parseContactNumber(input, account);
    assertContactAllowed(phoneE164, rows, account.user.phoneE164);
    const contact = { id, userId, name, phoneE164, createdAt: account.now };
    await tx.insert(contacts).values(contact);
    await assertNumberNotBlocked(tx, config, phoneE164);
    await queueNotice(tx, config, account, contact, ipAddress);
    if (account.cycle.stopReason === 'noContacts') {
      await restartMonitoring(context, tx, account);
    }
  });
};

export const updateContact = (context, userId, id, input, ipAddress) =>
  changeContact(context, userId, id, async (tx, account, rows) => {
    const contact = findContact(rows, id);
    const name = parseTextField('name', input.name ?? contact.name);
    const phoneE164 =
      'phoneE164' in input
        ? parseContactNumber(input, account)
        : contact.phoneE164;
    if (phoneE164 === contact.phoneE164) {
      await tx.update(contacts).set({ name }).where(eq(contacts.id, id));
      return;
    }
    const otherContacts = rows.filter(row => row !== contact);
    assertContactAllowed(phoneE164, otherContacts, account.user.phoneE164);
    await tx
      .update(contacts)
      .set({ name, phoneE164, noticeSentAt: null })
      .where(eq(contacts.id, id));
    await assertNumberNotBlocked(tx, context.config, phoneE164);
    await detachDeliveries(tx, contact);
    await queueNotice(
      tx,
      context.config,
      account,
      { id, phoneE164 },
      ipAddress,
    );
  });

export const resendNotice = (context, userId, id, ipAddress) =>
  changeContact(context, userId, id, (tx, account, rows) =>
    queueNotice(tx, context.config, account, findContact(rows, id), ipAddress),
  );

/** Deletes `contact`, and returns true if that stopped monitoring. */
export const removeContact = async (tx, account, contact) => {
  const { cycle, now } = account;
  await tx.delete(contacts).where(eq(contacts.id, contact.id));
  await detachDeliveries(tx, contact);
  if (cycle.state === null || (await hasContacts(tx, contact.userId))) {
    return false;
  }
  await saveCycle(tx, account, stopMonitoring(cycle, 'noContacts', now));
  return true;
};

export const deleteContact = (context, userId, id) =>
  updateAccount(context, userId, async (tx, account) => {
    const contact = findContact(await listContactRows(tx, [userId]), id);
    await removeContact(tx, account, contact);
  });
