import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
} from '@stillwell/domain';
import { LANGUAGES } from '@stillwell/i18n';
import { LRUCache } from 'lru-cache';

const buildCountryOptions = language => {
  const countryNames = new Intl.DisplayNames(language, { type: 'region' });
  const { compare } = new Intl.Collator(language);
  return getCountries()
    .map(country => ({
      country,
      label: `${countryNames.of(country)} (+${getCountryCallingCode(country)})`,
    }))
    .sort((first, second) => compare(first.label, second.label));
};

const countryOptionsByLanguage = new LRUCache({
  max: Object.keys(LANGUAGES).length,
  memoMethod: buildCountryOptions,
});

export const listCountryOptions = (language, selectedCountry) =>
  countryOptionsByLanguage.memo(language).map(option => ({
    ...option,
    isSelected: option.country === selectedCountry,
  }));

/** Returns the first region in the BCP 47 `locales`, or the likeliest one for `language`. */
export const inferCountry = (locales, language) =>
  locales
    .flatMap(locale => locale.toUpperCase().split('-').slice(1))
    .find(subtag => isSupportedCountry(subtag)) ??
  new Intl.Locale(language).maximize().region;
