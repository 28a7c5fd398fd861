import { buildSignInCodeText, parseSignInCode } from '@stillwell/domain';

import { matchError, UTC_FORMATTER } from './fixtures.js';

describe('parseSignInCode', () => {
  test.each([
    '012345',
    ' 012 345\n',
    '012-345',
    '０１２３４５',
    '٠١٢٣٤٥',
    '०१२३४५ (१० min)',
    buildSignInCodeText('012345', 10, UTC_FORMATTER),
  ])('accepts %j', input => {
    expect(parseSignInCode(input)).toBe('012345');
  });

  test.each(['', '01234', '0123456', 'O12345'])('rejects %j', input => {
    expect(() => parseSignInCode(input)).toThrow(
      matchError('codeMalformed', 'code'),
    );
  });
});

test('parseSignInCode reads the digits of every decimal numbering system', () => {
  const inputs = Intl.supportedValuesOf('numberingSystem')
    .map(numberingSystem =>
      (906_152).toLocaleString('en', { numberingSystem, useGrouping: false }),
    )
    .filter(input => /^\p{Nd}+$/u.test(input));
  expect(inputs.length).toBeGreaterThan(60);
  expect(new Set(inputs.map(parseSignInCode))).toEqual(new Set(['906152']));
});
