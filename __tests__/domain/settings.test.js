import {
  assertSenderNameSet,
  buildDefaultMessage,
  CYCLE_HOURS_OPTIONS,
  DEFAULT_SETTINGS,
  GRACE_HOURS_OPTIONS,
  parseTextField,
  REMINDER_LEAD_MIN_OPTIONS,
} from '@stillwell/domain';

import { matchError, SETTINGS, UTC_FORMATTER } from './fixtures.js';

test('each default is a value that the user could save', () => {
  const { cycleHours, graceHours, reminderLeadMin } = DEFAULT_SETTINGS;
  expect(CYCLE_HOURS_OPTIONS).toContain(cycleHours);
  expect(GRACE_HOURS_OPTIONS).toContain(graceHours);
  expect(REMINDER_LEAD_MIN_OPTIONS).toContain(reminderLeadMin);
  const messageBody = buildDefaultMessage('+12015550100', UTC_FORMATTER);
  expect(parseTextField('messageBody', messageBody)).toBe(messageBody);
});

test('assertSenderNameSet throws until the name is saved', () => {
  expect(() => assertSenderNameSet(DEFAULT_SETTINGS)).toThrow(
    matchError('senderNameRequired', 'senderName'),
  );
  expect(() => assertSenderNameSet(SETTINGS)).not.toThrow();
});
