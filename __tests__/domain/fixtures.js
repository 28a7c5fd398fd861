import {
  advanceCycle,
  applyCheckIn,
  applySnooze,
  CYCLE_HOURS_OPTIONS,
  DAY_MS,
  DEFAULT_SETTINGS,
  GRACE_HOURS_OPTIONS,
  HOUR_MS,
  INITIAL_CYCLE,
  pauseCycle,
  REMINDER_LEAD_MIN_OPTIONS,
} from '@stillwell/domain';
import { createFormatter } from '@stillwell/i18n';
import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 300 };

export const SETTINGS = {
  ...DEFAULT_SETTINGS,
  cycleHours: 12,
  graceHours: 1,
  senderName: 'Mina',
  messageBody:
    "I missed my check-in. Please call me. If I don't answer, send someone to check on me.",
};

export const SETTINGS_ARBITRARY = fc.record({
  cycleHours: fc.constantFrom(...CYCLE_HOURS_OPTIONS),
  graceHours: fc.constantFrom(...GRACE_HOURS_OPTIONS),
  reminderLeadMin: fc.constantFrom(...REMINDER_LEAD_MIN_OPTIONS),
});

export const CHECK_IN_AT = Date.parse('2027-01-07T00:00:00Z');
export const DEADLINE_AT = CHECK_IN_AT + 12 * HOUR_MS;
export const GRACE_ENDS_AT = DEADLINE_AT + HOUR_MS;
export const PAUSED_AT = CHECK_IN_AT + HOUR_MS;
export const PAUSED_UNTIL = PAUSED_AT + 2 * DAY_MS;

export const UTC_FORMATTER = createFormatter({ getUtcOffsetMin: () => 0 });

export const createActiveCycle = (at, settings = SETTINGS) =>
  applyCheckIn(INITIAL_CYCLE, settings, { at }, at).cycle;

export const snoozeCycle = (cycle, at) => applySnooze(cycle, { at }, at).cycle;

// Frozen, so a domain function that mutates its argument throws.
export const ACTIVE_CYCLE = Object.freeze(createActiveCycle(CHECK_IN_AT));
export const ALERTED_CYCLE = Object.freeze(
  advanceCycle(ACTIVE_CYCLE, SETTINGS, GRACE_ENDS_AT).cycle,
);
export const PAUSED_CYCLE = Object.freeze(
  pauseCycle(ACTIVE_CYCLE, SETTINGS, 2, PAUSED_AT),
);

export const matchError = (code, field) =>
  expect.objectContaining({ name: 'DomainError', code, field });
