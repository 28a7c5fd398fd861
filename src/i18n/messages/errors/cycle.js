import { defineMessages } from '@formatjs/intl';

export const CYCLE_ERROR_MESSAGES = defineMessages({
  noContacts: {
    id: 'error.noContacts',
    defaultMessage: 'Monitoring is off. Add at least one contact.',
  },
  notMonitoring: {
    id: 'error.notMonitoring',
    defaultMessage: 'Monitoring is off, so there is nothing to pause.',
  },
  checkInRequired: {
    id: 'error.checkInRequired',
    defaultMessage: 'You missed a check-in. Check in first, then pause.',
  },
  snoozeNotAllowed: {
    id: 'error.snoozeNotAllowed',
    defaultMessage: 'Your snooze could not be applied. It added no time.',
  },
});
