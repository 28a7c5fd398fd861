import { MINUTE_MS } from '@stillwell/domain';

// `at` includes the server's clock offset, which varies from sync to sync.
const TIME_TOLERANCE_MS = MINUTE_MS;

const isSameReminder = (first, second) =>
  first.id === second.id && Math.abs(first.at - second.at) < TIME_TOLERANCE_MS;

/**
 * Returns the latest of `scheduledReminders` that is due but has not fired,
 * provided that the schedule has not moved. An inexact alarm can be an hour
 * late, and a sync in that hour would otherwise cancel it unseen.
 */
export const findOverdueReminder = (
  scheduledReminders,
  futureReminders,
  now,
) => {
  const isScheduleUnchanged = futureReminders.every(reminder =>
    scheduledReminders.some(other => isSameReminder(reminder, other)),
  );
  if (futureReminders.length === 0 || !isScheduleUnchanged) {
    return undefined;
  }
  return scheduledReminders
    .filter(({ at }) => at < now + TIME_TOLERANCE_MS)
    .filter(({ id }) => !futureReminders.some(reminder => reminder.id === id))
    .sort((first, second) => first.at - second.at)
    .at(-1);
};
