import { defineMessages } from '@formatjs/intl';

export const REMINDER_CHECK_MESSAGES = defineMessages({
  remindersScheduled: {
    id: 'check.remindersScheduled',
    defaultMessage: 'Reminders are allowed and set.',
  },
  remindersAllowed: {
    id: 'check.remindersAllowed',
    defaultMessage:
      'Reminders are allowed. None is set while nothing is monitored.',
  },
  notificationsOff: {
    id: 'check.notificationsOff',
    defaultMessage:
      'Notifications are off, so you will receive no reminders from this app. Alerts to your contacts still work.',
  },
  channelOff: {
    id: 'check.channelOff',
    defaultMessage:
      "Check-in reminders are switched off in your phone's settings.",
  },
  backgroundRestricted: {
    id: 'check.backgroundRestricted',
    defaultMessage:
      'Battery use for Stillwell is set to “Restricted”, so your reminders may not appear.',
    description:
      "“Restricted” is an option in Android's battery settings for an app.",
  },
  remindersSilenced: {
    id: 'check.remindersSilenced',
    defaultMessage:
      "Reminders are silenced in your phone's settings, so you may not notice them.",
  },
  exactAlarmsOff: {
    id: 'check.exactAlarmsOff',
    defaultMessage:
      'Reminders may come up to an hour late, because Stillwell is not allowed to set alarms.',
  },
  remindersNotScheduled: {
    id: 'check.remindersNotScheduled',
    defaultMessage: 'Your reminders are not set on this phone.',
  },
  batteryOptimized: {
    id: 'check.batteryOptimized',
    defaultMessage: 'Battery saving may delay your reminders on some phones.',
  },
});

export const REMINDER_FIX_MESSAGES = defineMessages({
  notificationsOff: {
    id: 'check.fix.notificationsOff',
    defaultMessage: 'Turn on notifications',
  },
  channelOff: {
    id: 'check.fix.channelOff',
    defaultMessage: 'Turn on reminders',
  },
  backgroundRestricted: {
    id: 'check.fix.backgroundRestricted',
    defaultMessage: 'Allow battery use',
  },
  remindersSilenced: {
    id: 'check.fix.remindersSilenced',
    defaultMessage: 'Turn on sound',
  },
  exactAlarmsOff: {
    id: 'check.fix.exactAlarmsOff',
    defaultMessage: 'Allow alarms',
  },
  remindersNotScheduled: {
    id: 'check.fix.remindersNotScheduled',
    defaultMessage: 'Set reminders',
  },
  batteryOptimized: {
    id: 'check.fix.batteryOptimized',
    defaultMessage: 'Open battery settings',
  },
});
