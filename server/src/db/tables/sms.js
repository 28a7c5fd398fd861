import {
  CONTACT_CHANGES,
  DELIVERY_STATUSES,
  FAILURE_CAUSES,
  MAX_SMS_TEXT_LENGTH,
  SMS_KINDS,
} from '@stillwell/domain';
import {
  boolean,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  smallint,
} from 'drizzle-orm/mysql-core';

import { userReference } from './account.js';
import { epochMs, phoneNumber, unicode, uuid } from './columns.js';

// The SMS outbox, and the record of each alert delivery.
export const deliveries = mysqlTable(
  'sms_deliveries',
  {
    id: uuid().primaryKey(),
    userId: userReference(),
    kind: mysqlEnum(SMS_KINDS).notNull(),
    // These three are cleared when the contact is deleted or renumbered.
    contactId: uuid(),
    phoneE164: phoneNumber(),
    text: unicode(MAX_SMS_TEXT_LENGTH),
    // These three are set on alerts only.
    contactName: unicode(30),
    eventId: uuid(),
    recoveryId: uuid(),
    status: mysqlEnum(DELIVERY_STATUSES).notNull(),
    attempts: smallint().notNull(),
    messageId: unicode(128),
    nextAttemptAt: epochMs(),
    lastAttemptAt: epochMs(),
    expiresAt: epochMs(),
    leaseCount: int().notNull(),
    isLeased: boolean().notNull(),
    isRetryEnabled: boolean().notNull(),
    hasUnknownOutcome: boolean().notNull(),
    createdAt: epochMs().notNull(),
    updatedAt: epochMs().notNull(),
    acceptedAt: epochMs(),
    failureCause: mysqlEnum(FAILURE_CAUSES),
    receiptLeaseCount: int().notNull().default(0),
    contactChange: mysqlEnum(CONTACT_CHANGES),
  },
  table => [
    index('sms_deliveries_user').on(table.userId),
    index('sms_deliveries_due').on(table.kind, table.nextAttemptAt),
    index('sms_deliveries_accepted').on(table.acceptedAt, table.createdAt),
    index('sms_deliveries_message').on(table.messageId),
  ],
);
