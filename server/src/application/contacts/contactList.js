import {
  formatIsoTime,
  getPhoneNumberDetails,
  hasExtendedRetry,
  isAwaitingAlertResult,
  isDeliveryDelayed,
} from '@stillwell/domain';
import { inArray } from 'drizzle-orm';

import { createListPlaceholder, prepareQuery } from '../../db/client.js';
import { contacts } from '../../db/schema.js';
import { queryDeliveryStatuses } from '../sms/deliveries.js';

const queryContacts = prepareQuery(db =>
  db
    .select()
    .from(contacts)
    .where(inArray(contacts.userId, createListPlaceholder('userIds')))
    .orderBy(contacts.createdAt, contacts.id),
);

export const listContactRows = async (db, userIds) =>
  userIds.length > 0 ? queryContacts(db, { userIds }) : [];

export const hasContacts = async (db, userId) =>
  (await listContactRows(db, [userId])).length > 0;

const hasFinalResult = ({ status, attempts }) =>
  status !== 'queued' && attempts > 0;

/** Returns the delivery that decides whether contact `contactId` is reachable. */
export const findLastResult = (deliveries, contactId) =>
  deliveries.findLast(
    delivery => delivery.contactId === contactId && hasFinalResult(delivery),
  );

const serializeContact = (contact, deliveries) => {
  const contactDeliveries = deliveries.filter(
    delivery =>
      delivery.contactId === contact.id && !isAwaitingAlertResult(delivery),
  );
  const notice = contactDeliveries.findLast(({ kind }) => kind === 'notice');
  // noticeSentAt still tells the result after retention has purged the row.
  const noticeStatus =
    notice?.status ?? (contact.noticeSentAt === null ? 'failed' : 'sent');
  const lastResult = findLastResult(deliveries, contact.id);
  return {
    ...contact,
    createdAt: formatIsoTime(contact.createdAt),
    noticeSentAt: formatIsoTime(contact.noticeSentAt),
    noticeStatus,
    noticeDelayedUntil:
      notice && isDeliveryDelayed(notice)
        ? formatIsoTime(notice.nextAttemptAt)
        : null,
    lastSmsStatus: contactDeliveries.at(-1)?.status ?? noticeStatus,
    reachable: (lastResult?.status ?? noticeStatus) !== 'failed',
    retryPending: lastResult !== undefined && hasExtendedRetry(lastResult),
    mayNotReceiveTexts: getPhoneNumberDetails(contact.phoneE164)
      .mayNotReceiveTexts,
    numberConfirmed: contact.numberConfirmedAt !== null,
  };
};

export const listContacts = async ({ db }, userId) => {
  const rows = await listContactRows(db, [userId]);
  const deliveries = await queryDeliveryStatuses(db, { userId });
  return rows.map(contact => serializeContact(contact, deliveries));
};
