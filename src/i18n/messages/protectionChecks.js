import { defineMessages } from '@formatjs/intl';

import { COMMON_MESSAGES } from './common.js';
import { ACTION_MESSAGES } from './native.js';
import { formatUnsentStatus } from './operations.js';
import {
  REMINDER_CHECK_MESSAGES,
  REMINDER_FIX_MESSAGES,
} from './reminderChecks.js';
import { formatSmsStatus } from './statuses.js';

export const CHECK_MESSAGES = defineMessages({
  monitoringOn: {
    id: 'check.monitoringOn',
    defaultMessage: 'Monitoring is on.',
  },
  monitoringOff: {
    id: 'check.monitoringOff',
    defaultMessage: 'Monitoring is off. We will not text your contacts.',
  },
  consentOutdated: {
    id: 'check.consentOutdated',
    defaultMessage:
      'Monitoring has stopped because the privacy terms changed. We will not text your contacts until you agree again.',
  },
  noContacts: {
    id: 'check.noContacts',
    defaultMessage:
      'Nobody can be reached. Monitoring has stopped because you have no contacts.',
  },
  paused: {
    id: 'check.paused',
    defaultMessage: 'Monitoring is paused until {time}.',
  },
  alerted: {
    id: 'check.alerted',
    defaultMessage:
      'You missed a check-in. Nothing is monitored until you check in.',
  },
  synced: {
    id: 'check.synced',
    defaultMessage:
      'This phone is connected to Stillwell, and has nothing left to send.',
  },
  serverUnreachable: {
    id: 'check.serverUnreachable',
    defaultMessage: 'This phone cannot reach Stillwell right now.',
  },
  syncFailed: {
    id: 'check.syncFailed',
    defaultMessage:
      'Something went wrong when we updated this phone, so the status shown may be out of date.',
  },
  changeUnconfirmed: {
    id: 'check.changeUnconfirmed',
    defaultMessage:
      'We could not confirm your last change, so the status shown may be wrong.',
  },
  saveFailed: {
    id: 'check.saveFailed',
    defaultMessage:
      'Stillwell could not save to this phone. Free up some storage space.',
  },
  contactTexted: {
    id: 'check.contactTexted',
    defaultMessage: 'Our last text to {name}: {status}.',
  },
  contactFailed: {
    id: 'check.contactFailed',
    defaultMessage: 'Our last text to {name} did not get through.',
  },
  contactRetrying: {
    id: 'check.contactRetrying',
    defaultMessage:
      'We have not been able to text {name} yet. We will keep trying.',
  },
  contactDoubtful: {
    id: 'check.contactDoubtful',
    defaultMessage: 'The number of {name} may not receive texts.',
  },
  contactRemoved: {
    id: 'check.contactRemoved',
    defaultMessage: '{name} asked to be removed and is no longer your contact.',
  },
  smsOutage: {
    id: 'check.smsOutage',
    defaultMessage:
      'We cannot text your contacts right now. The problem is on our side, and we will keep trying. Please call them to let them know how you are.',
  },
  nobodyReachable: {
    id: 'check.nobodyReachable',
    defaultMessage:
      '{contactCount, plural, one {Nobody can be reached. Our last text to {name}, your only contact, did not get through.} other {Nobody can be reached. Our last texts to your # contacts did not get through.}}',
  },
});

const MESSAGES = defineMessages({
  reviewTerms: {
    id: 'check.fix.reviewTerms',
    defaultMessage: 'Review the terms',
  },
  sendNow: {
    id: 'check.fix.sendNow',
    defaultMessage:
      '{state, select, Paused {Send it now and end the pause} other {Send it now}}',
    description: '"It" is a check-in or a snooze that has not reached us.',
  },
  checkNumber: {
    id: 'check.fix.checkNumber',
    defaultMessage: 'Check the number',
  },
  reviewContacts: {
    id: 'check.fix.reviewContacts',
    defaultMessage: 'Review contacts',
  },
});

const TEXT_MESSAGES = { ...CHECK_MESSAGES, ...REMINDER_CHECK_MESSAGES };

const FIX_MESSAGES = {
  ...REMINDER_FIX_MESSAGES,
  consentOutdated: MESSAGES.reviewTerms,
  noContacts: COMMON_MESSAGES.addContact,
  paused: COMMON_MESSAGES.endPause,
  alerted: ACTION_MESSAGES.checkIn,
  operationUnsent: MESSAGES.sendNow,
  serverUnreachable: COMMON_MESSAGES.tryAgain,
  syncFailed: COMMON_MESSAGES.tryAgain,
  changeUnconfirmed: COMMON_MESSAGES.tryAgain,
  saveFailed: COMMON_MESSAGES.tryAgain,
  contactFailed: MESSAGES.checkNumber,
  contactDoubtful: MESSAGES.checkNumber,
  contactRemoved: MESSAGES.reviewContacts,
  nobodyReachable: MESSAGES.reviewContacts,
};

/** Returns the `text` of a protection check, and its `title` and `fixLabel` if any. */
export const formatProtectionCheck = (check, formatter, now) => {
  const { code, name, contactCount, status, time, unsentStatus } = check;
  const { formatMessage, formatClockTime } = formatter;
  const fixLabel =
    FIX_MESSAGES[code] &&
    formatMessage(FIX_MESSAGES[code], { state: unsentStatus?.state });
  if (unsentStatus) {
    const { title, body } = formatUnsentStatus(unsentStatus, formatter, now);
    return { title, text: body, fixLabel };
  }
  const text = formatMessage(TEXT_MESSAGES[code], {
    name,
    contactCount,
    status: formatSmsStatus(status, formatter),
    time: time && formatClockTime(time, now),
  });
  return { text, fixLabel };
};
