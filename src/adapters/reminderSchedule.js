import { MINUTE_MS } from '@stillwell/domain';

import {
  buildReminderNotification,
  parseReminderNotification,
} from './notificationContent.js';
import {
  cancelTriggers,
  createTrigger,
  displayNotification,
  listTriggerIds,
  listTriggerNotifications,
} from './notifications.js';
import { getNotificationSettings } from './notificationSettings.js';

// `at` includes the server's clock offset, which varies from sync to sync.
const TIME_TOLERANCE_MS = MINUTE_MS;

const isSameReminder = (first, second) =>
  first.id === second.id && Math.abs(first.at - second.at) < TIME_TOLERANCE_MS;

/**
 * Returns the latest reminder that is due but has not fired, provided that the
 * schedule has not moved. An inexact alarm can be an hour late, and a sync in
 * that hour would otherwise cancel it unseen.
 */
const findOverdueReminder = async futureReminders => {
  const scheduled = (await listTriggerNotifications())
    .map(parseReminderNotification)
    .sort((first, second) => first.at - second.at);
  const isScheduleUnchanged = futureReminders.every(reminder =>
    scheduled.some(other => isSameReminder(reminder, other)),
  );
  if (futureReminders.length === 0 || !isScheduleUnchanged) {
    return undefined;
  }
  return scheduled.findLast(
    ({ id, at }) =>
      at < Date.now() + TIME_TOLERANCE_MS &&
      !futureReminders.some(reminder => reminder.id === id),
  );
};

/** Replaces all scheduled reminders. Calls must not overlap. */
export const replaceReminders = async (reminders, labels) => {
  const futureReminders = reminders.filter(({ at }) => at > Date.now());
  const overdueReminder = await findOverdueReminder(futureReminders);
  if (overdueReminder) {
    await displayNotification(
      buildReminderNotification(overdueReminder, labels),
    );
  }

  // Notifee drops an exact alarm without an error when the permission is missing,
  // and can list a trigger that has no alarm, so each trigger is always recreated.
  const { isExactAlarmAllowed } = await getNotificationSettings();
  for (const reminder of futureReminders) {
    await createTrigger(
      buildReminderNotification(reminder, labels),
      reminder.at,
      isExactAlarmAllowed,
    );
  }

  // Cancelling everything first is unsafe: on Android, Notifee resolves before
  // it deletes its rows, and can then delete the new ones.
  const obsoleteIds = (await listTriggerIds()).filter(
    id => !futureReminders.some(reminder => reminder.id === id),
  );
  await cancelTriggers(obsoleteIds);
};
