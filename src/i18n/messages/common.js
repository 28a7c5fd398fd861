import { defineMessages } from '@formatjs/intl';

export const COMMON_MESSAGES = defineMessages({
  addContact: {
    id: 'common.addContact',
    defaultMessage: 'Add a contact',
  },
  back: {
    id: 'common.back',
    defaultMessage: 'Back',
  },
  cancel: {
    id: 'common.cancel',
    defaultMessage: 'Cancel',
  },
  endPause: {
    id: 'common.endPause',
    defaultMessage: 'End pause',
  },
  loading: {
    id: 'common.loading',
    defaultMessage: 'Loading',
  },
  tryAgain: {
    id: 'common.tryAgain',
    defaultMessage: 'Try again',
  },
});
