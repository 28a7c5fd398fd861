import { DomainError } from './errors.js';

export const MAX_CONTACT_COUNT = 5;

/** What happened to a contact after an SMS to it was queued. */
export const CONTACT_CHANGES = ['deleted', 'numberChanged'];

/** Throws unless `phoneE164` can be added to the list `otherContacts`. */
export const assertContactAllowed = (
  phoneE164,
  otherContacts,
  ownPhoneE164,
) => {
  if (phoneE164 === ownPhoneE164) {
    throw new DomainError(
      'contactOwnNumber',
      "phoneE164 is the user's own number",
      { field: 'phoneE164' },
    );
  }
  if (otherContacts.some(contact => contact.phoneE164 === phoneE164)) {
    throw new DomainError(
      'contactDuplicate',
      'phoneE164 belongs to another contact',
      { field: 'phoneE164' },
    );
  }
  if (otherContacts.length >= MAX_CONTACT_COUNT) {
    throw new DomainError(
      'contactLimitReached',
      `The account has the maximum of ${MAX_CONTACT_COUNT} contacts`,
    );
  }
};

/**
 * Throws if the user's new number `phoneE164` is in `contacts`. Removing that
 * contact automatically could stop monitoring.
 */
export const assertNumberIsNoContact = (phoneE164, contacts) => {
  if (contacts.some(contact => contact.phoneE164 === phoneE164)) {
    throw new DomainError(
      'phoneIsContact',
      "phoneE164 belongs to one of the user's contacts",
      { field: 'phoneE164' },
    );
  }
};
