import { getCountries, getPhoneNumberDetails } from '@stillwell/domain';

// require() defers each file to its first use. CLDR's `pt` is Brazilian.
const TERRITORY_LOADERS = {
  en: () => require('cldr-localenames-full/main/en/territories.json'),
  ko: () => require('cldr-localenames-full/main/ko/territories.json'),
  ja: () => require('cldr-localenames-full/main/ja/territories.json'),
  'zh-Hans': () =>
    require('cldr-localenames-full/main/zh-Hans/territories.json'),
  es: () => require('cldr-localenames-full/main/es/territories.json'),
  de: () => require('cldr-localenames-full/main/de/territories.json'),
  fr: () => require('cldr-localenames-full/main/fr/territories.json'),
  it: () => require('cldr-localenames-full/main/it/territories.json'),
  'pt-BR': () => require('cldr-localenames-full/main/pt/territories.json'),
};

/** `country` is an ISO 3166-1 code and `language` a key of LANGUAGES. */
export const formatCountryName = (country, language) => {
  const [locale] = Object.values(TERRITORY_LOADERS[language]().main);
  return locale.localeDisplayNames.territories[country];
};

/** Lists the countries that have a calling code, in the collation order of `language`. */
export const listCountries = language => {
  const collator = new Intl.Collator(language);
  return getCountries()
    .map(country => ({ country, name: formatCountryName(country, language) }))
    .sort((first, second) => collator.compare(first.name, second.name))
    .map(({ country }) => country);
};

const DIGIT_WIDTH_EM = 0.6;
const SPACE_WIDTH_EM = 0.3;

/**
 * Formats `phoneE164` with U+00A0. If it is wider than `lineWidthEm`, it can
 * wrap after the calling code.
 */
export const formatPhoneNumber = (phoneE164, lineWidthEm = 0) => {
  const [callingCode, ...digitGroups] =
    getPhoneNumberDetails(phoneE164).formattedNumber.split(' ');
  const widthEm =
    phoneE164.length * DIGIT_WIDTH_EM + digitGroups.length * SPACE_WIDTH_EM;
  const separator = widthEm > lineWidthEm ? ' ' : '\u00a0';
  return `${callingCode}${separator}${digitGroups.join('\u00a0')}`;
};
