import { defineMessages } from '@formatjs/intl';

export const SETTINGS_MESSAGES = defineMessages({
  changeNumber: {
    id: 'settings.changeNumber',
    defaultMessage: 'Change my number',
  },
  requestDeletion: {
    id: 'settings.requestDeletion',
    defaultMessage: 'Request data deletion',
  },
  sameAsPhone: {
    id: 'settings.sameAsPhone',
    defaultMessage: 'Same as the phone',
    description: 'A choice of language, and of widget theme. Keep it short.',
  },
  signedIn: {
    id: 'settings.signedIn',
    defaultMessage: 'Signed in as {phoneNumber}',
  },
  signOut: { id: 'settings.signOut', defaultMessage: 'Sign out' },
  signOutOthers: {
    id: 'settings.signOutOthers',
    defaultMessage: 'Sign out other phones',
  },
  testSmsHint: {
    id: 'settings.testSmsHint',
    defaultMessage:
      'See the alert on your own phone. Your contacts get nothing.',
  },
  title: { id: 'settings.title', defaultMessage: 'Settings' },
  withdrawConsent: {
    id: 'settings.withdrawConsent',
    defaultMessage: 'Withdraw consent',
    description:
      'A button. Also what a screen reader calls privacyCard.withdraw, whose text it must contain.',
  },
});
