import {
  canonicalizeCharacters,
  DomainError,
  getPhoneNumberDetails,
  parsePhoneInput,
  parsePossibleNumber,
} from '@stillwell/domain';
import { useCallback, useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

// Fewer digits can be the common prefix of two unrelated numbers.
const MIN_MATCHED_DIGIT_COUNT = 7;

const parseOrNull = (parse, input, country) => {
  try {
    return parse(input, country);
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    return null;
  }
};

const getCountry = phoneE164 =>
  phoneE164 && getPhoneNumberDetails(phoneE164).country;

/** True if `text` is `phoneE164` without its "+" and its calling code. */
const isNationalForm = (text, phoneE164) => {
  const digits = text.replace(/\D/g, '');
  return (
    digits.length >= MIN_MATCHED_DIGIT_COUNT &&
    parseOrNull(parsePossibleNumber, `+${digits}`) !== phoneE164 &&
    parseOrNull(parsePossibleNumber, text, getCountry(phoneE164)) === phoneE164
  );
};

/** Returns the PhoneField of the form `control` in E.164, or null if it is invalid. */
export const usePhoneE164 = control => {
  const [input, country] = useWatch({
    control,
    name: ['phoneE164', 'country'],
  });
  return parseOrNull(parsePhoneInput, input, country);
};

/**
 * Returns the {value, onChange} of a PhoneField's picker. It displays the country
 * of a number written with "+". That "+" may be a mistake, so the form stores the
 * country only once the user has removed the calling code as well.
 */
export const useCountryPicker = control => {
  const {
    field: { value: country, onChange: setCountry },
  } = useController({ control, name: 'country', rules: { deps: 'phoneE164' } });
  const text = canonicalizeCharacters(useWatch({ control, name: 'phoneE164' }));
  const [typedCountry, setTypedCountry] = useState(null);
  // Every "+" number entered, since a partly deleted calling code can parse as another.
  const [internationalNumbers] = useState(() => new Set());

  useEffect(() => {
    const phoneE164 = text.includes('+')
      ? parseOrNull(parsePossibleNumber, text)
      : null;
    const numberCountry = getCountry(phoneE164);
    setTypedCountry(numberCountry);
    if (numberCountry) {
      internationalNumbers.add(phoneE164);
      return;
    }
    const sameNumber = [...internationalNumbers].find(number =>
      isNationalForm(text, number),
    );
    if (sameNumber) {
      setCountry(getCountry(sameNumber));
    }
  }, [text, internationalNumbers, setCountry]);

  const onChange = useCallback(
    newCountry => {
      internationalNumbers.clear();
      setTypedCountry(null);
      setCountry(newCountry);
    },
    [internationalNumbers, setCountry],
  );
  return { value: typedCountry ?? country, onChange };
};
