import { index, int, mysqlTable } from 'drizzle-orm/mysql-core';

import { userReference } from './account.js';
import { ascii, digest, epochMs } from './columns.js';

// One row per sign-in, so deleting it revokes all three of a device's tokens.
export const devices = mysqlTable(
  'devices',
  {
    tokenHash: digest().primaryKey(),
    userId: userReference(),
    widgetTokenHash: digest().unique('devices_widget_token'),
    pushToken: ascii(512),
    lastUsedAt: epochMs().notNull(),
  },
  table => [
    index('devices_user').on(table.userId),
    index('devices_push_token').on(table.pushToken),
  ],
);

export const signInCodes = mysqlTable(
  'sign_in_codes',
  {
    phoneHash: digest().primaryKey(),
    codeHash: digest().notNull(),
    expiresAt: epochMs().notNull(),
  },
  table => [index('sign_in_codes_expiry').on(table.expiresAt)],
);

export const rateLimits = mysqlTable(
  'rate_limits',
  {
    keyHash: digest().primaryKey(),
    hitCount: int().notNull(),
    expiresAt: epochMs().notNull(),
  },
  table => [index('rate_limits_expiry').on(table.expiresAt)],
);

export const blockedNumbers = mysqlTable('blocked_numbers', {
  phoneHash: digest().primaryKey(),
  blockedAt: epochMs().notNull(),
});
