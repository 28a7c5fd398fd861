import {
  countCharacters,
  isolateText,
  normalizeText,
  parseTextField,
} from '@stillwell/domain';
import fc from 'fast-check';

import { matchError, PROPERTY_OPTIONS } from './fixtures.js';

describe.each([
  ['name', 1, 30],
  ['senderName', 1, 20],
  ['messageBody', 10, 200],
])('%s has %i to %i code points', (field, minLength, maxLength) => {
  test.each([
    ['ASCII', 'a'],
    ['surrogate pairs', '🙂'],
    ['decomposed Hangul', '한'.normalize('NFD')],
  ])('of %s', (_, character) => {
    const parseRepeated = length =>
      parseTextField(field, ` ${character.repeat(length)}\n`);
    expect(() => parseRepeated(minLength - 1)).toThrow(
      matchError('textTooShort', field),
    );
    expect([...parseRepeated(minLength)]).toHaveLength(minLength);
    expect([...parseRepeated(maxLength)]).toHaveLength(maxLength);
    expect(() => parseRepeated(maxLength + 1)).toThrow(
      matchError('textTooLong', field),
    );
  });
});

describe('normalizeText', () => {
  test.each([
    ['composes accents', 'Zoe\u0308', 'Zo\u00eb', 3],
    ['trims whitespace', '\u00a0\t Mina\u3000\r\n', 'Mina', 4],
    ['trims invisible marks', '\ufeff\u202aMina\u202c\u200b', 'Mina', 4],
    [
      'removes direction controls',
      'Mi\u202ena\u2067 P\u202aark',
      'Mina Park',
      9,
    ],
    ['unifies line breaks', 'a\r\nb\rc', 'a\nb\nc', 5],
  ])('%s', (_, text, expected, length) => {
    expect(normalizeText(text)).toBe(expected);
    expect(countCharacters(text)).toBe(length);
  });

  test('is idempotent, so the app and the server count alike', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }).map(normalizeText), text => {
        expect(normalizeText(text)).toBe(text);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseTextField', () => {
  test.each([
    ['Korean', '어머니'],
    ['Persian with a non-joiner', 'علی\u200cرضا'],
    ['a joined emoji', '👩\u200d👩\u200d👧'],
    [
      'a flag that ends in tag characters',
      '🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}',
    ],
    ['inner line breaks and tabs', 'a\n\tb'],
  ])('keeps %s intact', (_, text) => {
    expect(parseTextField('name', text)).toBe(text);
  });

  test.each([
    ['a NUL character', 'Mi\u0000na'],
    ['an escape character', 'Mi\u001bna'],
    ['an unpaired surrogate', 'Mina\ud83d'],
  ])('rejects %s', (_, text) => {
    expect(() => parseTextField('name', text)).toThrow(
      matchError('textInvalidCharacter', 'name'),
    );
  });
});

test.each(['\u3164', '\u200d', '\u2800 \u00ad'])(
  'the invisible sender name %j is too short',
  senderName => {
    expect(() => parseTextField('senderName', senderName)).toThrow(
      'has 0 characters',
    );
  },
);

describe('a link', () => {
  test.each([
    'example.com',
    'Mina (bit.ly/x)',
    'WWW.example',
    'app://pay',
    'a@example.org',
    '192.0.2.1',
    'ｅｘａｍｐｌｅ．ｃｏｍ',
    'example.\u200bcom',
    'пример.рф',
  ])('is rejected in the sender name %j', senderName => {
    expect(() => parseTextField('senderName', senderName)).toThrow(
      matchError('textHasLink', 'senderName'),
    );
  });

  test.each(['Dr. Kim', 'J.R.Smith', 'St.John', 'A.B.', 'Mum: Ann'])(
    'is not found in the sender name %j',
    senderName => {
      expect(parseTextField('senderName', senderName)).toBe(senderName);
    },
  );

  test('is allowed in the message', () => {
    expect(parseTextField('messageBody', 'See example.com')).toBe(
      'See example.com',
    );
  });
});

describe('isolateText', () => {
  test.each([
    ['Latin text', 'Zoë', 'Zoë'],
    ['Korean text', '어머니', '어머니'],
    ['Arabic text', 'أمي', '\u2068أمي\u2069'],
    ['Hebrew within Latin text', 'Ima אמא', '\u2068Ima אמא\u2069'],
    ['a right-to-left mark', 'A\u200f1', '\u2068A\u200f1\u2069'],
    ['a stored override', 'Mi\u202ena', 'Mina'],
    ['a stored end of isolate', 'א\u2069ב', '\u2068אב\u2069'],
    ['several lines', 'א\nב\nג', '\u2068א\u2069\nב\n\u2068ג\u2069'],
  ])('handles %s', (_, text, expected) => {
    expect(isolateText(text)).toBe(expected);
  });
});
