import {
  boolean,
  index,
  mysqlEnum,
  mysqlTable,
  smallint,
} from 'drizzle-orm/mysql-core';

import { ascii, epochMs, phoneNumber, uuid } from './columns.js';

export const users = mysqlTable(
  'users',
  {
    id: uuid().primaryKey(),
    // Null after a deletion request, which frees the number for a new account.
    phoneE164: phoneNumber().unique('users_phone'),
    timezone: ascii(64).notNull(),
    createdAt: epochMs().notNull(),
    deletionRequestedAt: epochMs(),
    eraseAt: epochMs(),
    nextPurgeAt: epochMs().notNull(),
    utcOffsetMin: smallint(),
    locale: ascii(64),
    hourCycle: mysqlEnum(['h12', 'h23']),
    // The latest use by any device, including those signed out since.
    lastUsedAt: epochMs(),
  },
  table => [
    index('users_erase').on(table.eraseAt, table.lastUsedAt),
    index('users_next_purge').on(table.nextPurgeAt),
  ],
);

export const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const consents = mysqlTable(
  'consents',
  {
    userId: userReference().primaryKey(),
    version: ascii(32).notNull(),
    processingAgreed: boolean().notNull(),
    smsAgreed: boolean().notNull(),
    agreedAt: epochMs().notNull(),
    withdrawnAt: epochMs(),
    // When the scheduler found `version` outdated.
    expiredAt: epochMs(),
  },
  table => [index('consents_expiry').on(table.expiredAt, table.version)],
);
