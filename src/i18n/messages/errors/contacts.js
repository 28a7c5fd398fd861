import { defineMessages } from '@formatjs/intl';

export const CONTACT_ERROR_MESSAGES = defineMessages({
  contactOwnNumber: {
    id: 'error.contactOwnNumber',
    defaultMessage: "This is your own number. Enter someone else's.",
  },
  contactDuplicate: {
    id: 'error.contactDuplicate',
    defaultMessage: 'This number is already one of your contacts.',
  },
  contactBlocked: {
    id: 'error.contactBlocked',
    defaultMessage:
      'The owner of this number asked not to get texts from Stillwell.',
  },
  contactLimitReached: {
    id: 'error.contactLimitReached',
    defaultMessage:
      '{maxContactCount, plural, one {You can have up to # contact.} other {You can have up to # contacts.}}',
  },
  noteEmpty: {
    id: 'error.noteEmpty',
    defaultMessage: 'Write a note first.',
  },
  numberUnconfirmed: {
    id: 'error.numberUnconfirmed',
    defaultMessage: 'Check this number and its country.',
  },
  senderNameRequired: {
    id: 'error.senderNameRequired',
    defaultMessage: 'Save your sender name first.',
  },
});
