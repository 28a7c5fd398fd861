import {
  getCountries,
  getPhoneNumberDetails,
  parsePhoneInput,
  parsePossibleNumber,
} from '@stillwell/domain';
import fc from 'fast-check';

import PHONE_CASES from '../../test/fixtures/phoneNumbers.json';
import { matchError, PROPERTY_OPTIONS } from './fixtures.js';

const COUNTRIES = getCountries();

describe('parsePhoneInput', () => {
  test.each(PHONE_CASES.filter(({ expected }) => expected))(
    'accepts: $case',
    ({ input, country, expected }) => {
      expect(parsePhoneInput(input, country)).toBe(expected);
    },
  );

  test.each(PHONE_CASES.filter(({ expected }) => !expected))(
    'rejects: $case',
    ({ input, country, errorCode }) => {
      expect(() => parsePhoneInput(input, country)).toThrow(
        matchError(errorCode, 'phoneE164'),
      );
    },
  );

  test('rejects a national number without defaultCountry', () => {
    expect(() => parsePhoneInput('201 555 0123')).toThrow(
      matchError('phoneCountryUnknown', 'phoneE164'),
    );
  });

  test.each(['+44 7400 123456', '0044 7400 123456'])(
    'parses %s identically in every country',
    input => {
      const numbers = COUNTRIES.map(country => parsePhoneInput(input, country));
      expect(new Set(numbers)).toEqual(new Set(['+447400123456']));
    },
  );

  // The app sends the parsed number, and the server parses it again.
  test('either throws a DomainError or returns a number that parses to itself', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^(\+|00|0)?[0-9]{7,13}$/),
        fc.constantFrom(...COUNTRIES),
        (input, country) => {
          let phoneE164;
          try {
            phoneE164 = parsePhoneInput(input, country);
          } catch (error) {
            expect(error.name).toBe('DomainError');
            return;
          }
          expect(phoneE164).toMatch(/^\+[1-9]\d{1,14}$/);
          expect(parsePhoneInput(phoneE164)).toBe(phoneE164);
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 5000 },
    );
  });
});

test('parsePossibleNumber accepts a destination that parsePhoneInput rejects', () => {
  expect(parsePossibleNumber('+870 773 111 632')).toBe('+870773111632');
});

describe('getPhoneNumberDetails', () => {
  test('formats and masks a number', () => {
    expect(getPhoneNumberDetails('+447400123456')).toMatchObject({
      formattedNumber: '+44 7400 123456',
      maskedNumber: '+44 ••• 3456',
    });
  });

  test.each([
    ['a mobile number', '+821020000000', 'KR', false],
    ['a range for mobiles and landlines', '+15062345678', 'CA', false],
    ['a landline', '+442079460123', 'GB', true],
    ['an unassigned range', '+15551234567', 'US', true],
    ['a number of no country', '+80012345678', null, true],
  ])('classifies %s', (_, phoneE164, country, mayNotReceiveTexts) => {
    expect(getPhoneNumberDetails(phoneE164)).toMatchObject({
      country,
      mayNotReceiveTexts,
    });
  });
});
