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
import { findOverdueReminder } from './overdueReminder.js';

/** Replaces all scheduled reminders. Calls must not overlap. */
export const replaceReminders = async (reminders, labels) => {
  const now = Date.now();
  const futureReminders = reminders.filter(({ at }) => at > now);
  const overdueReminder = findOverdueReminder(
    (await listTriggerNotifications()).map(parseReminderNotification),
    futureReminders,
    now,
  );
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
