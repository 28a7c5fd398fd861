import { listReminderTimes } from './reminderTimes.js';
import { HOUR_MS } from './time.js';

// Shorter than a night's sleep, so that no confirmation remains on waking.
const MAX_CONFIRMATION_DURATION_MS = 4 * HOUR_MS;

/**
 * Returns until when Home may show the last check-in as done, or null if it may
 * not. That ends as soon as another check-in is advisable, which at bedtime is
 * so even with `eveningReminderEnabled` false.
 */
export const getConfirmationEndTime = (cycle, settings, getUtcOffsetMin) => {
  if (cycle.state !== 'Active') {
    return null;
  }
  const { lastCheckInAt } = cycle;
  const [firstReminder] = listReminderTimes(
    cycle,
    { ...settings, eveningReminderEnabled: true },
    lastCheckInAt,
    getUtcOffsetMin,
  );
  return Math.min(
    lastCheckInAt + MAX_CONFIRMATION_DURATION_MS,
    firstReminder.at,
  );
};
