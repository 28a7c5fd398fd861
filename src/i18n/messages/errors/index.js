import {
  MAX_CONTACT_COUNT,
  SIGN_IN_CODE_LENGTH,
  TEXT_LIMITS,
} from '@stillwell/domain';

import { formatWait } from '../times.js';

const TOO_SHORT_MESSAGES = {
  name: 'Enter a name.',
  senderName: 'Enter the name your contacts know you by.',
  messageBody: `Write at least ${TEXT_LIMITS.messageBody.minLength} characters.`,
};

const MESSAGES = {
  textTooShort: ({ field }) => TOO_SHORT_MESSAGES[field],
  textTooLong: ({ field }) =>
    `Use ${TEXT_LIMITS[field].maxLength} characters or fewer.`,
  textInvalidCharacter:
    'This has a hidden character that cannot be texted. Please type it again.',
  phoneTooShort: 'This number is too short.',
  phoneTooLong: 'This number is too long.',
  phoneLengthInvalid: 'This number has the wrong number of digits.',
  phoneCountryUnknown: 'We do not know this country code.',
  phoneHasExtension: 'Texts cannot reach an extension. Use a mobile number.',
  phoneHasLetters: 'This number has a letter in it. Use digits only.',
  phonePremiumRate: 'This is a premium-rate number. Use a mobile number.',
  phoneInvalid: 'Enter one phone number, using digits.',
  codeMalformed: `Enter the ${SIGN_IN_CODE_LENGTH} digits from the text.`,
  codeIncorrect: 'That code is not right. Check the latest text and try again.',
  codeExpired: 'That code has expired or was already used. Ask for a new one.',
  contactOwnNumber: "This is your own number. Enter someone else's.",
  contactDuplicate: 'This number is already one of your contacts.',
  contactBlocked:
    'The owner of this number asked not to get texts from Stillwell.',
  contactLimitReached: `You can have up to ${MAX_CONTACT_COUNT} contacts.`,
  senderNameRequired: 'Save your sender name first.',
  noContacts: 'Monitoring is off. Add at least one contact.',
  notMonitoring: 'Monitoring is off, so there is nothing to pause.',
  checkInRequired: 'You missed a check-in. Check in first, then pause.',
  snoozeNotAllowed: 'Your snooze could not be applied. It added no time.',
  consentRequired: 'Monitoring is off until you give your consent.',
  consentVersionMismatch:
    'The privacy terms have just changed. Please read them again.',
  unauthorized: 'You were signed out. Sign in again to check in.',
  notFound: 'This is no longer on your account.',
  rateLimited: ({ retryAfterMs }) =>
    `Too many tries. Please wait ${formatWait(retryAfterMs)}.`,
};

const RETRYABLE_MESSAGES = {
  unreachable: 'We could not reach Stillwell. Check your connection.',
  smsUnavailable: 'We could not send the text just now.',
};

export const isRetryable = error => !(error.code in MESSAGES);

export const describeError = error => {
  const message =
    MESSAGES[error.code] ??
    RETRYABLE_MESSAGES[error.code] ??
    'Something went wrong. Please try again.';
  return typeof message === 'function' ? message(error) : message;
};

/** Turns a domain parser into a form rule that returns true or the error's words. */
export const createValidator =
  parse =>
  (...values) => {
    try {
      parse(...values);
      return true;
    } catch (error) {
      return describeError(error);
    }
  };
