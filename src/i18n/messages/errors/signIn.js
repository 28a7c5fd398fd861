import { defineMessages } from '@formatjs/intl';

export const SIGN_IN_ERROR_MESSAGES = defineMessages({
  codeMalformed: {
    id: 'error.codeMalformed',
    defaultMessage:
      '{codeLength, plural, one {Enter the # digit from the text.} other {Enter the # digits from the text.}}',
  },
  codeIncorrect: {
    id: 'error.codeIncorrect',
    defaultMessage:
      'That code is not right. Check the latest text and try again.',
  },
  codeExpired: {
    id: 'error.codeExpired',
    defaultMessage:
      'That code has expired or was already used. Ask for a new one.',
  },
  phoneCountryUnsupported: {
    id: 'error.phoneCountryUnsupported',
    defaultMessage: 'Stillwell is not available for numbers in this country.',
  },
  consentRequired: {
    id: 'error.consentRequired',
    defaultMessage: 'Monitoring is off until you give your consent.',
  },
  consentVersionMismatch: {
    id: 'error.consentVersionMismatch',
    defaultMessage:
      'The privacy terms have just changed. Please read them again.',
  },
});
