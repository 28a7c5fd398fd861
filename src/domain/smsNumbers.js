import {
  getCountryCallingCode,
  parseDigits,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

import { parseTextField } from './text.js';

const DIGIT_SEPARATOR = '[\\s().\\u2010-\\u2015/-]{0,3}';

/**
 * Returns the digits of `phoneE164` as dialled within `country`. A foreign
 * number stays in E.164, because its national form could reach a stranger.
 */
export const formatNationalDigits = (phoneE164, country) => {
  const number = parsePhoneNumberFromString(phoneE164);
  return number.countryCallingCode === getCountryCallingCode(country)
    ? parseDigits(number.formatNational())
    : phoneE164;
};

/**
 * Replaces `oldPhoneE164` in `text`, in national or international form with any
 * separators. findPhoneNumbersInText would also consume adjacent digits.
 */
export const replaceNumberInText = (text, oldPhoneE164, newPhoneE164) => {
  const number = parsePhoneNumberFromString(oldPhoneE164);
  const nationalDigits = parseDigits(number.formatNational());
  const digitsPattern = [
    oldPhoneE164.slice(1),
    number.countryCallingCode + nationalDigits,
    nationalDigits,
    number.nationalNumber,
  ]
    .map(digits => [...digits].join(DIGIT_SEPARATOR))
    .join('|');
  // An opening parenthesis belongs to the number only around an area code.
  const pattern = `(?<![\\d+])(?:\\((?=\\+?\\d{1,5}\\)))?(?:\\+|00)?(?:${digitsPattern})(?!\\d)`;
  return text.replace(new RegExp(pattern, 'g'), newPhoneE164);
};

/** Returns `messageBody` with the user's new number, or throws textTooLong. */
export const replaceNumberInMessage = (
  messageBody,
  oldPhoneE164,
  newPhoneE164,
) => {
  const result = replaceNumberInText(messageBody, oldPhoneE164, newPhoneE164);
  return result === messageBody
    ? result
    : parseTextField('messageBody', result);
};
