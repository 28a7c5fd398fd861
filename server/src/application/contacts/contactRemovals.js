import { buildLastContactRemovedText, formatIsoTime } from '@stillwell/domain';
import { and, eq } from 'drizzle-orm';

import { contactRemovals, contacts } from '../../db/schema.js';
import { prepareUpsert } from '../../db/upsert.js';
import { getUserFormatter } from '../../lib/formatter.js';
import { updateAccount } from '../account/accounts.js';
import { buildStoppedDelivery, saveDeliveries } from '../sms/deliveries.js';
import { addToBlockList } from './blockList.js';
import { listContactRows } from './contactList.js';
import { applyContactDeletion } from './contacts.js';

// An upsert, because a client can reuse the id of a removed contact.
const saveRemovals = prepareUpsert(contactRemovals);

const removeContactByNumber = (context, userId, phoneE164) =>
  updateAccount(context, userId, async (tx, account) => {
    const rows = await listContactRows(tx, [userId]);
    const contact = rows.find(row => row.phoneE164 === phoneE164);
    if (!contact) {
      return;
    }
    const { id, name } = contact;
    await saveRemovals(tx, [{ userId, id, name, removedAt: account.now }]);
    if (await applyContactDeletion(tx, account, contact)) {
      await saveDeliveries(tx, [
        buildStoppedDelivery(
          account,
          buildLastContactRemovedText(getUserFormatter(account.user)),
        ),
      ]);
    }
  });

/** Blocks a number, removes it from every list and returns how many held it. */
export const blockNumber = async (context, phoneE164) => {
  await addToBlockList(context, phoneE164);
  const owners = await context.db
    .select({ userId: contacts.userId })
    .from(contacts)
    .where(eq(contacts.phoneE164, phoneE164))
    .for('update');
  for (const { userId } of owners) {
    await removeContactByNumber(context, userId, phoneE164);
  }
  return owners.length;
};

export const listContactRemovals = async ({ db }, userId) => {
  const rows = await db
    .select()
    .from(contactRemovals)
    .where(eq(contactRemovals.userId, userId));
  return rows.map(row => ({ ...row, removedAt: formatIsoTime(row.removedAt) }));
};

export const dismissContactRemoval = async ({ db }, userId, id) => {
  await db
    .delete(contactRemovals)
    .where(and(eq(contactRemovals.userId, userId), eq(contactRemovals.id, id)));
};
