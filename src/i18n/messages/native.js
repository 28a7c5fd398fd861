// Texts that the operating system displays.
import { defineMessages } from '@formatjs/intl';

export const ACTION_MESSAGES = defineMessages({
  checkIn: {
    id: 'action.checkIn',
    defaultMessage: "I'm OK",
    description: 'The check-in button on Home, the widget and each reminder.',
  },
  snooze: { id: 'action.snooze', defaultMessage: 'Snooze 1 hour' },
  endPauseAndCheckIn: {
    id: 'action.endPauseAndCheckIn',
    defaultMessage: 'End pause and check in',
  },
});

const MESSAGES = defineMessages({
  channelName: {
    id: 'native.channelName',
    defaultMessage: 'Check-in reminders',
    description: "A notification category in Android's settings.",
  },
  contactsPermission: {
    id: 'native.contactsPermission',
    defaultMessage:
      'Stillwell shows your address book so that you can choose an emergency contact. Only the name and number you choose leave your phone.',
  },
  photosPermission: {
    id: 'native.photosPermission',
    defaultMessage:
      'Stillwell does not need your photos. It reads only names and numbers from your address book.',
  },
});

/** Returns `messages` with each descriptor replaced by its text. */
export const formatMessages = (messages, { formatMessage }, values) =>
  Object.fromEntries(
    Object.entries(messages).map(([key, message]) => [
      key,
      formatMessage(message, values),
    ]),
  );

/** Returns the `labels` parameter of the push gateway. */
export const formatNotificationLabels = formatter =>
  formatMessages(
    {
      channelName: MESSAGES.channelName,
      checkIn: ACTION_MESSAGES.checkIn,
      snooze: ACTION_MESSAGES.snooze,
    },
    formatter,
  );

export const formatInfoPlistTexts = formatter =>
  formatMessages(
    {
      NSContactsUsageDescription: MESSAGES.contactsPermission,
      // Never shown, but required because react-native-contacts links Photos.
      NSPhotoLibraryUsageDescription: MESSAGES.photosPermission,
    },
    formatter,
  );
