import { defineMessages } from '@formatjs/intl';

export const INPUT_ERROR_MESSAGES = defineMessages({
  textTooShort: {
    id: 'error.textTooShort',
    defaultMessage:
      '{field, select, name {Enter a name.} senderName {Enter the name your contacts know you by.} other {{minLength, plural, one {Write at least # character.} other {Write at least # characters.}}}}',
  },
  textTooLong: {
    id: 'error.textTooLong',
    defaultMessage:
      '{maxLength, plural, one {Use # character or fewer.} other {Use # characters or fewer.}}',
  },
  textInvalidCharacter: {
    id: 'error.textInvalidCharacter',
    defaultMessage:
      'This has a hidden character that cannot be texted. Please type it again.',
  },
  textHasLink: {
    id: 'error.textHasLink',
    defaultMessage:
      'This looks like a web address. If your name has a dot in it, put a space after the dot.',
  },
  phoneTooShort: {
    id: 'error.phoneTooShort',
    defaultMessage: 'This number is too short.',
  },
  phoneTooLong: {
    id: 'error.phoneTooLong',
    defaultMessage: 'This number is too long.',
  },
  phoneLengthInvalid: {
    id: 'error.phoneLengthInvalid',
    defaultMessage: 'This number has the wrong number of digits.',
  },
  phoneCountryUnknown: {
    id: 'error.phoneCountryUnknown',
    defaultMessage: 'We do not know this country code.',
  },
  phoneHasExtension: {
    id: 'error.phoneHasExtension',
    defaultMessage: 'Texts cannot reach an extension. Use a mobile number.',
  },
  phoneHasLetters: {
    id: 'error.phoneHasLetters',
    defaultMessage: 'This number has a letter in it. Use digits only.',
  },
  phonePremiumRate: {
    id: 'error.phonePremiumRate',
    defaultMessage: 'This is a premium-rate number. Use a mobile number.',
  },
  phoneNonGeographic: {
    id: 'error.phoneNonGeographic',
    defaultMessage:
      'We cannot text satellite or service numbers. Use a mobile number.',
  },
  phoneInvalid: {
    id: 'error.phoneInvalid',
    defaultMessage: 'Enter one phone number, using digits.',
  },
});
