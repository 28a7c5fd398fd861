import { defineMessages } from '@formatjs/intl';

import { formatUnsentStatus } from './operations.js';

const MESSAGES = defineMessages({
  reminderAndAlert: {
    id: 'outlook.reminderAndAlert',
    defaultMessage:
      "We will remind you at {reminderTime}. If you don't check in, we will text your contacts at {alertTime}.",
  },
  alertOnly: {
    id: 'outlook.alertOnly',
    defaultMessage:
      "If you don't check in, we will text your contacts at {alertTime}.",
  },
  alerted: {
    id: 'outlook.alerted',
    defaultMessage: 'Nothing is monitored until you check in.',
  },
  checkInTooOld: {
    id: 'outlook.checkInTooOld',
    defaultMessage:
      'Your check-in at {time} reached us too late to count. Nothing is monitored until you check in again.',
  },
});

const FORMATTERS_BY_CODE = {
  scheduled: (
    { reminderAt, alertAt },
    { formatMessage, formatClockTime },
    now,
  ) =>
    formatMessage(reminderAt ? MESSAGES.reminderAndAlert : MESSAGES.alertOnly, {
      reminderTime: reminderAt && formatClockTime(reminderAt, now),
      alertTime: formatClockTime(alertAt, now),
    }),
  sending: ({ unsentStatus }, formatter, now) =>
    Object.values(formatUnsentStatus(unsentStatus, formatter, now)).join('\n'),
  alerted: (outlook, { formatMessage }) => formatMessage(MESSAGES.alerted),
  checkInTooOld: ({ checkInAt }, { formatMessage, formatClockTime }, now) =>
    formatMessage(MESSAGES.checkInTooOld, {
      time: formatClockTime(checkInAt, now),
    }),
};

/** Says what happens next if the user does nothing. */
export const formatOutlook = (outlook, formatter, now) =>
  FORMATTERS_BY_CODE[outlook.code](outlook, formatter, now);
