import { DELIVERY_STATUSES, SMS_KINDS, STOP_REASONS } from '@stillwell/domain';
import {
  bigint,
  boolean,
  customType,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  tinyint,
  unique,
} from 'drizzle-orm/mysql-core';

// Each column names its character set, so the database default has no effect.
const defineStringType =
  characterSet =>
  (length, columnName = '') =>
    customType({
      dataType: () =>
        `varchar(${length}) character set ${characterSet} collate ${characterSet}_bin`,
    })(columnName);
const ascii = defineStringType('ascii');
const unicode = defineStringType('utf8mb4');

const epochMs = () => bigint({ mode: 'number' });
const uuid = () => ascii(36);
const digest = () => ascii(43);
const phoneNumber = () => ascii(24, 'phone_e164');
const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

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
  },
  table => [
    index('users_erase').on(table.eraseAt),
    index('users_next_purge').on(table.nextPurgeAt),
  ],
);

export const settings = mysqlTable('settings', {
  userId: userReference().primaryKey(),
  cycleHours: tinyint().notNull(),
  graceHours: tinyint().notNull(),
  reminderLeadMin: tinyint().notNull(),
  senderName: unicode(20).notNull(),
  messageBody: unicode(200).notNull(),
  recoverySmsEnabled: boolean().notNull(),
  eveningReminderEnabled: boolean().notNull(),
});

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

export const cycles = mysqlTable(
  'check_cycles',
  {
    userId: userReference().primaryKey(),
    state: mysqlEnum(['Active', 'Alerted', 'Paused']),
    stopReason: mysqlEnum(STOP_REASONS),
    lastCheckInAt: epochMs(),
    deadlineAt: epochMs(),
    graceEndsAt: epochMs(),
    pausedUntil: epochMs(),
    snoozeCount: tinyint().notNull(),
    lastSnoozeAt: epochMs(),
    remindedThroughAt: epochMs(),
    lastAlertAt: epochMs(),
    checkInCutoffAt: epochMs().notNull(),
    revision: int().notNull(),
    nextActionAt: epochMs(),
    // Lets the scheduler claim alerts ahead of a burst of reminders.
    isAlertNext: boolean().notNull().default(false),
  },
  table => [
    index('check_cycles_next_action').on(table.isAlertNext, table.nextActionAt),
  ],
);

export const contacts = mysqlTable(
  'contacts',
  {
    id: uuid().primaryKey(),
    userId: userReference(),
    name: unicode(30).notNull(),
    phoneE164: phoneNumber().notNull(),
    noticeSentAt: epochMs(),
    createdAt: epochMs().notNull(),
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

export const events = mysqlTable(
  'events',
  {
    userId: userReference(),
    // The client's operation id where it sent one, which makes a replay a duplicate key.
    id: ascii(64).notNull(),
    type: mysqlEnum([
      'checkIn',
      'snooze',
      'reminder',
      'alert',
      'pause',
      'resume',
    ]).notNull(),
    source: mysqlEnum(['app', 'widget', 'server']).notNull(),
    at: epochMs().notNull(),
    // Orders events that share `at`.
    cycleRevision: int().notNull(),
    createdAt: epochMs().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.id, table.type] })],
);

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
    text: unicode(400),
    // These three are set on alerts only.
    contactName: unicode(30),
    eventId: uuid(),
    recoveryId: uuid(),
    status: mysqlEnum(DELIVERY_STATUSES).notNull(),
    attempts: tinyint().notNull(),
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
  },
  table => [
    index('sms_deliveries_user').on(table.userId),
    index('sms_deliveries_due').on(table.kind, table.nextAttemptAt),
  ],
);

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
