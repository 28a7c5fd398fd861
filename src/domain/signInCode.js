import { canonicalizeCharacters } from './characters.js';
import { DomainError } from './errors.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_VALIDITY_MIN = 10;

const EMBEDDED_CODE = new RegExp(`(?<!\\d)\\d{${SIGN_IN_CODE_LENGTH}}(?!\\d)`);

/** Returns the code in `input`: digits with any separators, or the whole SMS. */
export const parseSignInCode = input => {
  const text = canonicalizeCharacters(input);
  const code = text.match(EMBEDDED_CODE)?.[0] ?? text.replace(/\D/g, '');
  if (code.length !== SIGN_IN_CODE_LENGTH) {
    throw new DomainError(
      'codeMalformed',
      `code has ${code.length} digits; expected ${SIGN_IN_CODE_LENGTH}`,
      { field: 'code' },
    );
  }
  return code;
};
