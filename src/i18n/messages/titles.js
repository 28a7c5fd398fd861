// Titles that more than one screen shows.
import { defineMessages } from '@formatjs/intl';

export const TITLE_MESSAGES = defineMessages({
  contacts: { id: 'title.contacts', defaultMessage: 'Contacts' },
  message: { id: 'title.message', defaultMessage: 'Message' },
  tellContacts: {
    id: 'title.tellContacts',
    defaultMessage: 'Tell my contacts',
  },
  sleepHours: { id: 'title.sleepHours', defaultMessage: 'When do you sleep?' },
  history: { id: 'title.history', defaultMessage: 'History' },
  protection: { id: 'title.protection', defaultMessage: 'Protection status' },
});
