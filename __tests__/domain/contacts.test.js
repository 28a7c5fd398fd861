import { assertContactAllowed } from '@stillwell/domain';

import { matchError } from './fixtures.js';

const OWN_PHONE = '+12015550100';
const NEW_PHONE = '+12015550199';
const CONTACTS = [1, 2, 3, 4, 5].map(digit => ({
  phoneE164: `+1201555011${digit}`,
}));

test.each([0, 4])(
  'allows a new number with %i existing contacts',
  contactCount => {
    expect(() =>
      assertContactAllowed(
        NEW_PHONE,
        CONTACTS.slice(0, contactCount),
        OWN_PHONE,
      ),
    ).not.toThrow();
  },
);

test('rejects a sixth contact', () => {
  expect(() => assertContactAllowed(NEW_PHONE, CONTACTS, OWN_PHONE)).toThrow(
    matchError('contactLimitReached'),
  );
});

test.each([
  ["the user's own number", OWN_PHONE, 'contactOwnNumber'],
  ['a duplicate number', CONTACTS[1].phoneE164, 'contactDuplicate'],
])('rejects %s', (_, phoneE164, code) => {
  expect(() =>
    assertContactAllowed(phoneE164, CONTACTS.slice(0, 2), OWN_PHONE),
  ).toThrow(matchError(code, 'phoneE164'));
});
