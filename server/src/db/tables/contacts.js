import { index, mysqlTable, primaryKey, unique } from 'drizzle-orm/mysql-core';

import { userReference } from './account.js';
import { epochMs, phoneNumber, unicode, uuid } from './columns.js';

export const contacts = mysqlTable(
  'contacts',
  {
    id: uuid().primaryKey(),
    userId: userReference(),
    name: unicode(30).notNull(),
    phoneE164: phoneNumber().notNull(),
    noticeSentAt: epochMs(),
    createdAt: epochMs().notNull(),
    // When the user confirmed the warning that the number may not receive texts.
    numberConfirmedAt: epochMs(),
  },
  table => [
    index('contacts_user').on(table.userId),
    unique('contacts_phone_user').on(table.phoneE164, table.userId),
  ],
);

// Contacts that the operator removed, kept until the user acknowledges them.
export const contactRemovals = mysqlTable(
  'contact_removals',
  {
    userId: userReference(),
    id: uuid().notNull(),
    name: unicode(30).notNull(),
    removedAt: epochMs().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);
