import { find as findLinks } from 'linkifyjs';

import { canonicalizeCharacters } from './characters.js';
import { DomainError } from './errors.js';

export const TEXT_LIMITS = {
  name: { minLength: 1, maxLength: 30 },
  senderName: { minLength: 1, maxLength: 20 },
  messageBody: { minLength: 10, maxLength: 200 },
};

// Whitespace plus the zero-width and direction marks that surround pasted text.
// \p{Cf} is too wide: it includes the tag characters that end some flag emoji.
const PADDING = '[\\s\\u200b\\u200e\\u200f\\u2060]';
const OUTER_PADDING = new RegExp(
  `^${PADDING}+|(?<!${PADDING})${PADDING}+$`,
  'g',
);
// Format characters, the Hangul fillers and the blank Braille cell.
const INVISIBLE_TEXT = /^[\s\p{Cf}\u115f\u1160\u2800\u3164\uffa0]+$/u;
const UNSENDABLE_CHARACTER = /(?![\n\t])[\p{Cc}\p{Cs}]/u;
// The overrides, embeddings and isolates of the Unicode bidirectional algorithm.
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const RIGHT_TO_LEFT_CHARACTER =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
// An isolate ends with its line, and inner lines adjoin no other text.
const OUTER_LINES = /^[^\n\u2029]+|[^\n\u2029]+$/g;
// Forms that phones open and linkifyjs skips: any scheme, "www." and IPv4.
const LINK_MARKER = /:\/\/|\bwww\.\S|\d+(\.\d+){3}/i;

/**
 * Returns a user's `text` in a form that cannot reorder the text around it. Adds
 * at most 4 code points, and none to text without right-to-left characters.
 */
export const isolateText = text =>
  text
    .replace(DIRECTION_CONTROLS, '')
    .replace(OUTER_LINES, line =>
      RIGHT_TO_LEFT_CHARACTER.test(line) ? `\u2068${line}\u2069` : line,
    );

export const normalizeText = text =>
  text
    .replace(DIRECTION_CONTROLS, '')
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(OUTER_PADDING, '')
    .replace(INVISIBLE_TEXT, '');

/** Counts the Unicode code points of `text` after normalization. */
export const countCharacters = text => [...normalizeText(text)].length;

const containsLink = text =>
  LINK_MARKER.test(text) || findLinks(text).length > 0;

/** Returns the normalized `text` of a TEXT_LIMITS `field`, or throws. */
export const parseTextField = (field, text) => {
  const { minLength, maxLength } = TEXT_LIMITS[field];
  const length = countCharacters(text);
  if (length < minLength || length > maxLength) {
    throw new DomainError(
      length < minLength ? 'textTooShort' : 'textTooLong',
      `${field} has ${length} characters; expected ${minLength} to ${maxLength}`,
      { field },
    );
  }
  const normalizedText = normalizeText(text);
  if (UNSENDABLE_CHARACTER.test(normalizedText)) {
    throw new DomainError(
      'textInvalidCharacter',
      `${field} contains a control character or an unpaired surrogate`,
      { field },
    );
  }
  // The notice carries the sender name to people who have not agreed to anything.
  if (
    field === 'senderName' &&
    containsLink(canonicalizeCharacters(normalizedText))
  ) {
    throw new DomainError('textHasLink', `${field} contains a link`, { field });
  }
  return normalizedText;
};
