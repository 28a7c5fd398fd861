import { defineMessages } from '@formatjs/intl';

import { formatUnsentStatus } from './operations.js';

const MESSAGES = defineMessages({
  reminderAndAlert: {
    id: 'nextEvent.reminderAndAlert',
    defaultMessage:
      "We will remind you at {reminderTime}. If you don't check in, we will text your contacts at {alertTime}.",
  },
  reminderSmsAndAlert: {
    id: 'nextEvent.reminderSmsAndAlert',
    defaultMessage:
      "We will text you at {reminderTime} to ask you to check in. If you don't, we will text your contacts at {alertTime}.",
  },
  alertOnly: {
    id: 'nextEvent.alertOnly',
    defaultMessage:
      "If you don't check in, we will text your contacts at {alertTime}.",
  },
  sending: {
    id: 'nextEvent.sending',
    defaultMessage:
      '{kind, select, snooze {Your snooze is on its way to us.} other {Your check-in is on its way to us.}}',
  },
  alerted: {
    id: 'nextEvent.alerted',
    defaultMessage: 'Nothing is monitored until you check in.',
  },
  checkInTooOld: {
    id: 'nextEvent.checkInTooOld',
    defaultMessage:
      'Your check-in at {time} reached us too late to count. Nothing is monitored until you check in again.',
  },
});

const formatScheduledEventText = (
  { reminderAt, reminderSmsAt, alertAt },
  { formatMessage, formatClockTime },
  now,
) => {
  const alertTime = formatClockTime(alertAt, now);
  if (!reminderAt && !reminderSmsAt) {
    return formatMessage(MESSAGES.alertOnly, { alertTime });
  }
  return formatMessage(
    reminderAt ? MESSAGES.reminderAndAlert : MESSAGES.reminderSmsAndAlert,
    {
      reminderTime: formatClockTime(reminderAt ?? reminderSmsAt, now),
      alertTime,
    },
  );
};

const FORMATTERS_BY_CODE = {
  scheduled: formatScheduledEventText,
  sending: ({ unsentStatus }, formatter, now) =>
    [
      formatter.formatMessage(MESSAGES.sending, unsentStatus),
      formatUnsentStatus(unsentStatus, formatter, now).body,
    ].join('\n'),
  alerted: (nextEvent, { formatMessage }) => formatMessage(MESSAGES.alerted),
  checkInTooOld: ({ checkInAt }, { formatMessage, formatClockTime }, now) =>
    formatMessage(MESSAGES.checkInTooOld, {
      time: formatClockTime(checkInAt, now),
    }),
};

/** Formats `nextEvent`, a result of selectNextEvent or getScheduledEvent. */
export const formatNextEventText = (nextEvent, formatter, now) =>
  FORMATTERS_BY_CODE[nextEvent.code](nextEvent, formatter, now);
