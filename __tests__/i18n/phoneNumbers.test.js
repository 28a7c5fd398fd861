import { getCountries } from '@stillwell/domain';
import { LANGUAGES } from '@stillwell/i18n';

import {
  formatCountryName,
  formatPhoneNumber,
  listCountries,
} from '../../src/i18n/phoneNumbers.js';

const NAMES_OF_GERMANY = {
  en: 'Germany',
  ko: '독일',
  ja: 'ドイツ',
  'zh-Hans': '德国',
  es: 'Alemania',
  de: 'Deutschland',
  fr: 'Allemagne',
  it: 'Germania',
  'pt-BR': 'Alemanha',
};

test.each(Object.keys(LANGUAGES))('%s names every country', language => {
  const unnamedCountries = getCountries().filter(
    country => !formatCountryName(country, language),
  );
  expect(unnamedCountries).toEqual([]);
  expect(formatCountryName('DE', language)).toBe(NAMES_OF_GERMANY[language]);
});

test.each([
  ['en', ['AT', 'EG', 'DE']],
  ['de', ['EG', 'DE', 'AT']],
  ['ko', ['DE', 'AT', 'EG']],
])('listCountries(%s) has the order %j', (language, expectedOrder) => {
  expect(
    listCountries(language).filter(country => expectedOrder.includes(country)),
  ).toEqual(expectedOrder);
});

test.each([
  [7, '+1 201\u00a0555\u00a00178'],
  [9, '+1\u00a0201\u00a0555\u00a00178'],
])(
  'formatPhoneNumber for a line of %d em is %j',
  (lineWidthEm, expectedText) => {
    expect(formatPhoneNumber('+12015550178', lineWidthEm)).toBe(expectedText);
  },
);
