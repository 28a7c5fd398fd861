export const CHANNEL_ID = 'reminders';
// A displayed notification outlasts an app update, and only its id replaces it.
const ERROR_NOTIFICATION_ID = 'notice';

// The server's APNs payload and the iOS widget's reminders use these category ids.
export const ACTION_IDS_BY_CATEGORY = {
  checkIn: ['checkIn'],
  checkInOrSnooze: ['checkIn', 'snooze'],
  noActions: [],
};

const ANDROID_OPTIONS = {
  channelId: CHANNEL_ID,
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
};
const IOS_OPTIONS = { sound: 'default', interruptionLevel: 'timeSensitive' };

const getCategoryId = ({ kind, snoozeAllowed }) => {
  // This reminder is displayed during a pause, which a check-in would end.
  if (kind === 'pauseEnding') {
    return 'noActions';
  }
  return snoozeAllowed ? 'checkInOrSnooze' : 'checkIn';
};

export const listActionIds = reminder =>
  ACTION_IDS_BY_CATEGORY[getCategoryId(reminder)];

export const buildCategories = labels =>
  Object.entries(ACTION_IDS_BY_CATEGORY).map(([categoryId, actionIds]) => ({
    id: categoryId,
    actions: actionIds.map(id => ({ id, title: labels[id] })),
  }));

export const buildReminderNotification = (reminder, labels) => ({
  id: reminder.id,
  title: reminder.title,
  body: reminder.body,
  data: { kind: reminder.kind, reminder: JSON.stringify(reminder) },
  android: {
    ...ANDROID_OPTIONS,
    // By default an action removes the reminder before JavaScript has started.
    autoCancel: false,
    actions: listActionIds(reminder).map(id => ({
      title: labels[id],
      pressAction: { id },
    })),
  },
  ios: { ...IOS_OPTIONS, categoryId: getCategoryId(reminder) },
});

export const parseReminderNotification = ({ data }) =>
  JSON.parse(data.reminder);

/** Copies an iOS notification for display with no sound or banner. */
export const buildPassiveNotification = ({ id, title, body, data, ios }) => ({
  id,
  title,
  body,
  data,
  android: ANDROID_OPTIONS,
  ios: { categoryId: ios.categoryId, interruptionLevel: 'passive' },
});

export const buildErrorNotification = ({ title, body }) => ({
  id: ERROR_NOTIFICATION_ID,
  title,
  body,
  android: ANDROID_OPTIONS,
  ios: IOS_OPTIONS,
});
