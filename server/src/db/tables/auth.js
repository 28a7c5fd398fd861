import { index, int, mysqlTable } from 'drizzle-orm/mysql-core';

import { userReference } from './account.js';
import { ascii, digest, epochMs, unicode } from './columns.js';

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
    // An update assigns in column order, so these two precede their sources.
    previousCodeHash: digest(),
    previousExpiresAt: epochMs(),
    codeHash: digest().notNull(),
    expiresAt: epochMs().notNull(),
    // Set once the code is redeemed, so that a retry derives the same token.
    tokenSeed: digest(),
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

// HMAC keys of the hashes that must outlive a rotation of AUTH_SECRET.
export const hashKeys = mysqlTable('hash_keys', {
  purpose: ascii(32).primaryKey(),
  secret: unicode(4096).notNull(),
});
