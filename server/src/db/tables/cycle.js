import { STOP_REASONS } from '@stillwell/domain';
import {
  boolean,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  tinyint,
} from 'drizzle-orm/mysql-core';

import { userReference } from './account.js';
import { ascii, epochMs, unicode } from './columns.js';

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
