import {
  canonicalizeCharacters,
  DomainError,
  parsePhoneInput,
  parsePossibleNumber,
} from '@stillwell/domain';
import { useWatch } from 'react-hook-form';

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

/**
 * Parses the PhoneField of the form `control`. `phoneE164` is null unless the
 * number is valid. `internationalE164` is null unless it is written with "+",
 * and is also set for a destination that is rejected.
 */
export const usePhoneInput = control => {
  const [input, country] = useWatch({
    control,
    name: ['phoneE164', 'country'],
  });
  return {
    phoneE164: parseOrNull(parsePhoneInput, input, country),
    internationalE164: canonicalizeCharacters(input).includes('+')
      ? parseOrNull(parsePossibleNumber, input)
      : null,
  };
};
