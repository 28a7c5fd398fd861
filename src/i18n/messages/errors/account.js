import { defineMessages } from '@formatjs/intl';

export const ACCOUNT_ERROR_MESSAGES = defineMessages({
  unauthorized: {
    id: 'error.unauthorized',
    defaultMessage: 'You were signed out. Sign in again to check in.',
  },
  phoneInUse: {
    id: 'error.phoneInUse',
    defaultMessage: 'This number already has a Stillwell account.',
  },
  phoneIsContact: {
    id: 'error.phoneIsContact',
    defaultMessage:
      'This number belongs to one of your contacts. Delete that contact first.',
  },
});
