const DECIMAL_DIGIT = /\p{Nd}/u;
const DECIMAL_DIGITS = /\p{Nd}/gu;

// Unicode encodes each script's digits as 0 to 9 in a row, and rows can adjoin.
const getDigitValue = digit => {
  const codePoint = digit.codePointAt(0);
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
};

/** Returns `text` in NFKC, with ASCII digits and no invisible format characters. */
export const canonicalizeCharacters = text =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(DECIMAL_DIGITS, getDigitValue);
