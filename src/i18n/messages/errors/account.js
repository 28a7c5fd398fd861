import { defineMessages } from '@formatjs/intl';

export const ACCOUNT_ERROR_MESSAGES = defineMessages({
  unauthorized: {
    id: 'error.unauthorized',
    defaultMessage:
      'You were signed out. This phone cannot tell whether monitoring is on. Sign in again to find out.',
  },
  phoneInUse: {
    id: 'error.phoneInUse',
    defaultMessage:
      'This number already has a Stillwell account. To use it here, sign in with it first and delete that account.',
  },
  phoneUnchanged: {
    id: 'error.phoneUnchanged',
    defaultMessage: 'This is already your number. Enter the new one.',
  },
  phoneExceedsMessage: {
    id: 'error.phoneExceedsMessage',
    defaultMessage:
      'Your message would be too long with this number in it. Shorten your message first.',
  },
  phoneIsContact: {
    id: 'error.phoneIsContact',
    defaultMessage:
      'This number belongs to one of your contacts. Delete that contact first.',
  },
});
