// The category and action ids are shared with the server's APNs payload and
// with the reminders that the iOS widget schedules.
const CHECK_IN_ACTION = { id: 'checkIn', title: "I'm OK" };
const SNOOZE_ACTION = { id: 'snooze', title: 'Snooze 1 hour' };
const CHECK_IN_CATEGORY = { id: 'checkIn', actions: [CHECK_IN_ACTION] };
const SNOOZE_CATEGORY = {
  id: 'checkInOrSnooze',
  actions: [CHECK_IN_ACTION, SNOOZE_ACTION],
};

export const CATEGORIES = [CHECK_IN_CATEGORY, SNOOZE_CATEGORY];
export const CHANNEL_ID = 'reminders';

const ANDROID_OPTIONS = {
  channelId: CHANNEL_ID,
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
};
const IOS_OPTIONS = { sound: 'default', interruptionLevel: 'timeSensitive' };

export const buildReminderNotification = reminder => {
  const category = reminder.snoozeAllowed ? SNOOZE_CATEGORY : CHECK_IN_CATEGORY;
  return {
    id: reminder.id,
    title: reminder.title,
    body: reminder.body,
    data: { kind: reminder.kind, reminder: JSON.stringify(reminder) },
    android: {
      ...ANDROID_OPTIONS,
      actions: category.actions.map(({ id, title }) => ({
        title,
        pressAction: { id },
      })),
    },
    ios: { ...IOS_OPTIONS, categoryId: category.id },
  };
};

export const parseReminderNotification = ({ data }) =>
  JSON.parse(data.reminder);

export const buildNoticeNotification = ({ title, body }) => ({
  id: 'notice',
  title,
  body,
  android: ANDROID_OPTIONS,
  ios: IOS_OPTIONS,
});
