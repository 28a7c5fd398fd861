import {
  isValidPhoneNumber,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from 'libphonenumber-js/max';

import { canonicalizeCharacters } from './characters.js';
import { DomainError } from './errors.js';

export {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
} from 'libphonenumber-js/max';

const MOBILE_TYPES = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];
const VISIBLE_DIGIT_COUNT = 4;
const MAX_E164_LENGTH = 16;

const LENGTH_ERROR_CODES = {
  INVALID_COUNTRY: 'phoneCountryUnknown',
  TOO_SHORT: 'phoneTooShort',
  TOO_LONG: 'phoneTooLong',
  INVALID_LENGTH: 'phoneLengthInvalid',
};

// The library stops at a letter, so a typed "O" for "0" would shorten the
// number to a stranger's wherever a country allows several lengths.
const LETTER_BESIDE_DIGIT = /\d[\p{Lu}\p{Ll}]|[\p{Lu}\p{Ll}]\d/u;

// Abolished in 2019, and still common in address books and messengers.
const FORMER_MEXICAN_MOBILE_PREFIX = /^\+52(?:1|04[45])(?=\d{10}$)/;

const createPhoneError = (code, cause) =>
  new DomainError(code, `phoneE164 ${cause}`, { field: 'phoneE164' });

const hasFormerPrefix = number =>
  FORMER_MEXICAN_MOBILE_PREFIX.test(number?.number ?? '');

const normalizePhoneInput = (input, defaultCountry) => {
  const text = canonicalizeCharacters(input).replace(/\s+/g, ' ').trim();
  // "00" is written for "+" also where the international prefix is another.
  const internationalText = text.replace(/^00/, '+');
  const internationalNumber = parsePhoneNumberFromString(internationalText);
  return !isValidPhoneNumber(text, defaultCountry) &&
    (internationalNumber?.isPossible() || hasFormerPrefix(internationalNumber))
    ? internationalText
    : text;
};

const assertPossibleNumber = (text, defaultCountry) => {
  if (/^\+?\d{1,2}$/.test(text)) {
    throw createPhoneError('phoneTooShort', 'has fewer than 3 digits');
  }
  if (!parsePhoneNumberFromString(text, defaultCountry)?.isPossible()) {
    const lengthError = validatePhoneNumberLength(text, defaultCountry);
    throw createPhoneError(
      LENGTH_ERROR_CODES[lengthError] ?? 'phoneInvalid',
      `is not a possible phone number (${lengthError})`,
    );
  }
};

// Some numbers are possible only in national form, such as a Canadian one
// without its area code. The server parses phoneE164 again, so it must be stable.
const assertCanonicalNumber = phoneE164 => {
  assertPossibleNumber(phoneE164);
  if (phoneE164.length > MAX_E164_LENGTH) {
    throw createPhoneError('phoneTooLong', 'has more than 15 digits');
  }
  if (parsePhoneNumberFromString(phoneE164).number !== phoneE164) {
    throw createPhoneError('phoneInvalid', 'repeats its trunk prefix');
  }
};

/**
 * Returns the E.164 form of a typed, pasted or address-book number, or throws.
 * `defaultCountry` (ISO 3166-1) applies when `input` has no country code.
 */
export const parsePossibleNumber = (input, defaultCountry) => {
  const text = normalizePhoneInput(input, defaultCountry);
  const number = parsePhoneNumberFromString(text, defaultCountry);
  if (number?.ext) {
    throw createPhoneError('phoneHasExtension', 'has an extension');
  }
  if (LETTER_BESIDE_DIGIT.test(text)) {
    throw createPhoneError('phoneHasLetters', 'has a letter among its digits');
  }
  if (hasFormerPrefix(number)) {
    return parsePossibleNumber(
      number.number.replace(FORMER_MEXICAN_MOBILE_PREFIX, '+52'),
    );
  }
  assertPossibleNumber(text, defaultCountry);
  assertCanonicalNumber(number.number);
  return number.number;
};

/** Like parsePossibleNumber, and throws for a destination that is never texted. */
export const parsePhoneInput = (input, defaultCountry) => {
  const phoneE164 = parsePossibleNumber(input, defaultCountry);
  const number = parsePhoneNumberFromString(phoneE164);
  if (number.getType() === 'PREMIUM_RATE') {
    throw createPhoneError('phonePremiumRate', 'is a premium-rate number');
  }
  if (number.isNonGeographic()) {
    throw createPhoneError('phoneNonGeographic', 'belongs to no country');
  }
  return phoneE164;
};

/** Returns the display forms, country and SMS capability of `phoneE164`. */
export const getPhoneNumberDetails = phoneE164 => {
  const number = parsePhoneNumberFromString(phoneE164);
  const visibleDigits = number.nationalNumber.slice(-VISIBLE_DIGIT_COUNT);
  return {
    country: number.country ?? number.getPossibleCountries()[0] ?? null,
    formattedNumber: number.formatInternational(),
    maskedNumber: `+${number.countryCallingCode} ••• ${visibleDigits}`,
    mayNotReceiveTexts: !MOBILE_TYPES.includes(number.getType()),
  };
};
