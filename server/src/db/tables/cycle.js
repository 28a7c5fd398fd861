import { DEFAULT_SETTINGS, STOP_REASONS } from '@stillwell/domain';
import {
  bigint,
  boolean,
  index,
  int,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  tinyint,
} from 'drizzle-orm/mysql-core';

import { userReference } from './account.js';
import { ascii, epochMs, unicode, uuid } from './columns.js';

const durationMs = () => bigint({ mode: 'number' }).notNull().default(0);

export const settings = mysqlTable('settings', {
  userId: userReference().primaryKey(),
  cycleHours: tinyint().notNull(),
  graceHours: tinyint().notNull(),
  reminderLeadMin: tinyint().notNull(),
  senderName: unicode(20).notNull(),
  messageBody: unicode(200).notNull(),
  recoverySmsEnabled: boolean().notNull(),
  eveningReminderEnabled: boolean().notNull(),
  reminderSmsEnabled: boolean().notNull().default(true),
  sleepStartHour: tinyint().notNull().default(DEFAULT_SETTINGS.sleepStartHour),
  sleepEndHour: tinyint().notNull().default(DEFAULT_SETTINGS.sleepEndHour),
  sleepHoursConfirmed: boolean().notNull().default(false),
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
    scheduledAt: epochMs(),
    resumedAt: epochMs(),
    alertEndedAt: epochMs(),
    isReminderSmsQueued: boolean().notNull().default(false),
    isStillAlertedSmsPending: boolean().notNull().default(false),
    heldAt: epochMs(),
    holdDurationMs: durationMs(),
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

// One row, which every instance's scheduler writes. It is absent until the first.
export const heartbeats = mysqlTable('heartbeats', {
  id: tinyint().primaryKey(),
  lastBeatAt: epochMs(),
  lastGapEndedAt: epochMs(),
  outageStartedAt: epochMs(),
  holdEndsAt: epochMs(),
  clockStepMs: durationMs(),
  slowClockFromAt: epochMs(),
  slowClockUntilAt: epochMs(),
  unconfirmedGapMs: durationMs(),
  gapConfirmedAt: epochMs(),
  // The last user id that was reconciled with the last gap, or null when all are.
  reconciliationCursor: uuid(),
});
