// The English wording stays within GSM-7: any other character would cut an SMS
// segment from 160 characters to 70.
import { defineMessages } from '@formatjs/intl';

import { isolateText } from './text.js';

/** In code points: about three times the longest English text. */
export const MAX_SMS_TEXT_LENGTH = 1000;

const MESSAGES = defineMessages({
  defaultMessageBody: {
    id: 'sms.defaultMessageBody',
    defaultMessage:
      'I missed my Stillwell check-in. Call me at {phoneNumber}. If no answer, have someone check on me.',
    description:
      "The user's words to a contact. At most 180 characters, and as short as possible: each SMS segment is billed.",
  },
  alert: {
    id: 'sms.alert',
    defaultMessage: '[{senderName}] {messageBody} (Last check-in: {time})',
    description: 'Keep the square brackets and the order of the values.',
  },
  test: {
    id: 'sms.test',
    defaultMessage: 'TEST, no action needed. {alertText}',
  },
  recovery: {
    id: 'sms.recovery',
    defaultMessage: '[{senderName}] All is well. I checked in on {time}.',
  },
  notice: {
    id: 'sms.notice',
    defaultMessage:
      '{senderName} ({phoneNumber}) added you as an emergency contact on Stillwell. We will text you only if they miss a check-in. Replies are not read. To be removed, ask {senderName} or contact {supportContact}',
    description:
      'supportContact is an address or a number, so no punctuation may touch it.',
  },
  signInCode: {
    id: 'sms.signInCode',
    defaultMessage:
      '{code} is your Stillwell sign-in code. It expires in {validityMin, plural, one {# minute} other {# minutes}}. Do not share it.',
  },
  consentOutdated: {
    id: 'sms.consentOutdated',
    defaultMessage:
      'Stillwell has stopped monitoring because its privacy terms changed. Your contacts will not be texted. Open the app and give your consent to start again.',
  },
  lastContactRemoved: {
    id: 'sms.lastContactRemoved',
    defaultMessage:
      'Stillwell has stopped monitoring because your only contact asked to be removed. Open the app and add a contact to start again.',
  },
});

export const buildDefaultMessage = (phoneE164, formatter) =>
  formatter.formatMessage(MESSAGES.defaultMessageBody, {
    phoneNumber: phoneE164,
  });

export const buildAlertText = (
  { senderName, messageBody },
  lastCheckInAt,
  formatter,
) =>
  formatter.formatMessage(MESSAGES.alert, {
    senderName: isolateText(senderName),
    messageBody: isolateText(messageBody),
    time: formatter.formatZonedTime(lastCheckInAt),
  });

export const buildTestText = (settings, lastCheckInAt, formatter) =>
  formatter.formatMessage(MESSAGES.test, {
    alertText: buildAlertText(settings, lastCheckInAt, formatter),
  });

export const buildRecoveryText = ({ senderName }, checkInAt, formatter) =>
  formatter.formatMessage(MESSAGES.recovery, {
    senderName: isolateText(senderName),
    time: formatter.formatZonedTime(checkInAt),
  });

export const buildNoticeText = (
  { senderName, phoneE164 },
  supportContact,
  formatter,
) =>
  formatter.formatMessage(MESSAGES.notice, {
    senderName: isolateText(senderName),
    phoneNumber: phoneE164,
    supportContact,
  });

export const buildSignInCodeText = (code, validityMin, formatter) =>
  formatter.formatMessage(MESSAGES.signInCode, { code, validityMin });

export const buildConsentOutdatedText = formatter =>
  formatter.formatMessage(MESSAGES.consentOutdated);

export const buildLastContactRemovedText = formatter =>
  formatter.formatMessage(MESSAGES.lastContactRemoved);
