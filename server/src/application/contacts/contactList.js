import {
  describePhoneNumber,
  formatIsoTime,
  isDeliveryHeld,
} from '@stillwell/domain';
import { sql } from 'drizzle-orm';

import { prepareQuery } from '../../db/client.js';
import { contacts } from '../../db/schema.js';
import { queryDeliveryStatuses } from '../sms/deliveries.js';

const queryContacts = prepareQuery(db =>
  db
    .select()
    .from(contacts)
    .where(sql`${contacts.userId} in (${sql.placeholder('userIds')})`)
    .orderBy(contacts.createdAt, contacts.id),
);

export const listContactRows = async (db, userIds) =>
  userIds.length > 0 ? queryContacts(db, { userIds }) : [];

export const hasContacts = async (db, userId) =>
  (await listContactRows(db, [userId])).length > 0;

const serializeContact = (contact, deliveries) => {
  const ownDeliveries = deliveries.filter(
    delivery => delivery.contactId === contact.id && !isDeliveryHeld(delivery),
  );
  // noticeSentAt still tells the result after retention has purged the row.
  const noticeStatus =
    ownDeliveries.findLast(({ kind }) => kind === 'notice')?.status ??
    (contact.noticeSentAt === null ? 'failed' : 'sent');
  return {
    ...contact,
    createdAt: formatIsoTime(contact.createdAt),
    noticeSentAt: formatIsoTime(contact.noticeSentAt),
    noticeStatus,
    lastSmsStatus: ownDeliveries.at(-1)?.status ?? noticeStatus,
    mayNotReceiveTexts: describePhoneNumber(contact.phoneE164)
      .mayNotReceiveTexts,
  };
};

export const listContacts = async ({ db }, userId) => {
  const rows = await listContactRows(db, [userId]);
  const deliveries = await queryDeliveryStatuses(db, { userId });
  return rows.map(contact => serializeContact(contact, deliveries));
};
