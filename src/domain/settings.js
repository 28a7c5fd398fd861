import { DomainError } from './errors.js';

export const CYCLE_HOURS_OPTIONS = [12, 24, 48];
export const GRACE_HOURS_OPTIONS = [1, 3, 6];
export const REMINDER_LEAD_MIN_OPTIONS = [0, 30, 60];
export const PAUSE_DAYS_OPTIONS = [1, 2, 3, 4, 5, 6, 7];
export const SLEEP_HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => hour);

export const DEFAULT_SETTINGS = {
  cycleHours: 24,
  graceHours: 3,
  reminderLeadMin: 30,
  senderName: '',
  recoverySmsEnabled: true,
  eveningReminderEnabled: true,
  reminderSmsEnabled: true,
  sleepStartHour: 22,
  sleepEndHour: 8,
  sleepHoursConfirmed: false,
};

/** Every SMS to a contact names the sender, so the name is saved first. */
export const assertSenderNameSet = ({ senderName }) => {
  if (senderName === '') {
    throw new DomainError('senderNameRequired', 'senderName is not set', {
      field: 'senderName',
    });
  }
};
