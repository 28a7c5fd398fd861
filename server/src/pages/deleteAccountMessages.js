import { defineMessages } from '@formatjs/intl';
import { FORM_MESSAGES } from '@stillwell/i18n';

const MESSAGES = defineMessages({
  title: {
    id: 'deletionPage.title',
    defaultMessage: 'Delete your Stillwell account',
  },
  warning: {
    id: 'deletionPage.warning',
    defaultMessage:
      'Monitoring will stop, and we will not text your contacts if you miss a check-in. We will erase your number, contacts, message and check-in times. This cannot be undone.',
  },
  numberIntroduction: {
    id: 'deletionPage.numberIntroduction',
    defaultMessage:
      'First we will text you a code, to make sure that the number is yours.',
  },
  countryLabel: {
    id: 'deletionPage.countryLabel',
    defaultMessage: 'Country of your number',
  },
  numberLabel: {
    id: 'deletionPage.numberLabel',
    defaultMessage: 'Phone number of your account',
  },
  codeTitle: {
    id: 'deletionPage.codeTitle',
    defaultMessage: 'Confirm with your code',
  },
  codeIntroduction: {
    id: 'deletionPage.codeIntroduction',
    defaultMessage: 'We texted a code to {phoneNumber}.',
  },
  codeLabel: {
    id: 'deletionPage.codeLabel',
    defaultMessage: 'Code from the text',
  },
  confirm: {
    id: 'deletionPage.confirm',
    defaultMessage: 'Delete my account now',
  },
  restart: {
    id: 'deletionPage.restart',
    defaultMessage: 'Ask for a new code or use another number',
  },
  deletedTitle: {
    id: 'deletionPage.deletedTitle',
    defaultMessage: 'Your account is deleted',
  },
  deletedText: {
    id: 'deletionPage.deletedText',
    defaultMessage:
      'Monitoring has stopped. We will erase your data within an hour, and from our backups within {dayCount, plural, one {# day} other {# days}}.',
  },
  noAccountTitle: {
    id: 'deletionPage.noAccountTitle',
    defaultMessage: 'This number has no account',
  },
  noAccountText: {
    id: 'deletionPage.noAccountText',
    defaultMessage:
      'There is nothing to delete. The account may already be deleted, or it may use another number.',
  },
  privacyLink: {
    id: 'deletionPage.privacyLink',
    defaultMessage: 'Read the privacy policy',
  },
});

export const DELETION_MESSAGES = {
  ...MESSAGES,
  sendCode: FORM_MESSAGES.requestCode,
};
