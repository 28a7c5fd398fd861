import 'dayjs/locale/ko.js';
import 'dayjs/locale/ja.js';
import 'dayjs/locale/zh-cn.js';
import 'dayjs/locale/es.js';
import 'dayjs/locale/de.js';
import 'dayjs/locale/fr.js';
import 'dayjs/locale/it.js';
import 'dayjs/locale/pt-br.js';

import deCatalog from './catalogs/de.json' with { type: 'json' };
import esCatalog from './catalogs/es.json' with { type: 'json' };
import frCatalog from './catalogs/fr.json' with { type: 'json' };
import itCatalog from './catalogs/it.json' with { type: 'json' };
import jaCatalog from './catalogs/ja.json' with { type: 'json' };
import koCatalog from './catalogs/ko.json' with { type: 'json' };
import ptBrCatalog from './catalogs/pt-BR.json' with { type: 'json' };
import zhHansCatalog from './catalogs/zh-Hans.json' with { type: 'json' };

export const DEFAULT_LANGUAGE = 'en';

// `patterns` are dayjs formats, because Intl.DateTimeFormat differs between
// Hermes, Node and Chromium. The app evaluates a catalog on its first use (see
// babel.config.cjs), so `getCatalog` keeps the unused ones out of the launch.
export const LANGUAGES = {
  en: {
    nativeName: 'English',
    // English is each message's defaultMessage.
    getCatalog: () => ({}),
    dayjsLocale: 'en',
    defaultHourCycle: 'h12',
    patterns: {
      h12: 'h:mm A',
      h23: 'HH:mm',
      smsDatePrefix: 'MMM D, ',
      shortDay: 'ddd, MMM D',
      longDay: 'dddd, MMMM D',
      date: 'MMMM D, YYYY',
    },
  },
  ko: {
    nativeName: '한국어',
    getCatalog: () => koCatalog,
    dayjsLocale: 'ko',
    defaultHourCycle: 'h12',
    patterns: {
      h12: 'A h:mm',
      h23: 'HH:mm',
      smsDatePrefix: 'M월 D일 ',
      shortDay: 'M월 D일 dddd',
      longDay: 'M월 D일 dddd',
      date: 'YYYY년 M월 D일',
    },
  },
  ja: {
    nativeName: '日本語',
    getCatalog: () => jaCatalog,
    dayjsLocale: 'ja',
    defaultHourCycle: 'h23',
    patterns: {
      h12: 'Ah:mm',
      h23: 'H:mm',
      smsDatePrefix: 'M月D日 ',
      shortDay: 'M月D日(ddd)',
      longDay: 'M月D日 dddd',
      date: 'YYYY年M月D日',
    },
  },
  'zh-Hans': {
    nativeName: '简体中文',
    getCatalog: () => zhHansCatalog,
    dayjsLocale: 'zh-cn',
    defaultHourCycle: 'h23',
    patterns: {
      h12: 'Ah:mm',
      h23: 'HH:mm',
      smsDatePrefix: 'M月D日 ',
      shortDay: 'M月D日ddd',
      longDay: 'M月D日 dddd',
      date: 'YYYY年M月D日',
    },
  },
  es: {
    nativeName: 'Español',
    getCatalog: () => esCatalog,
    dayjsLocale: 'es',
    defaultHourCycle: 'h23',
    patterns: {
      h12: 'h:mm A',
      h23: 'HH:mm',
      smsDatePrefix: 'D MMM, ',
      shortDay: 'dddd D [de] MMMM',
      longDay: 'dddd, D [de] MMMM',
      date: 'D [de] MMMM [de] YYYY',
    },
  },
  de: {
    nativeName: 'Deutsch',
    getCatalog: () => deCatalog,
    dayjsLocale: 'de',
    defaultHourCycle: 'h23',
    patterns: {
      h12: 'h:mm A',
      h23: 'HH:mm [Uhr]',
      smsDatePrefix: 'D. MMM, ',
      shortDay: 'ddd, D. MMM',
      longDay: 'dddd, D. MMMM',
      date: 'D. MMMM YYYY',
    },
  },
  fr: {
    nativeName: 'Français',
    getCatalog: () => frCatalog,
    dayjsLocale: 'fr',
    defaultHourCycle: 'h23',
    patterns: {
      h12: 'h:mm A',
      h23: 'HH:mm',
      // Numeric, because "août" is outside GSM-7.
      smsDatePrefix: 'DD/MM, ',
      shortDay: 'dddd D MMMM',
      longDay: 'dddd D MMMM',
      date: 'D MMMM YYYY',
    },
  },
  it: {
    nativeName: 'Italiano',
    getCatalog: () => itCatalog,
    dayjsLocale: 'it',
    defaultHourCycle: 'h23',
    patterns: {
      h12: 'h:mm A',
      h23: 'HH:mm',
      smsDatePrefix: 'D MMM, ',
      shortDay: 'dddd D MMMM',
      longDay: 'dddd D MMMM',
      date: 'D MMMM YYYY',
    },
  },
  'pt-BR': {
    nativeName: 'Português (Brasil)',
    getCatalog: () => ptBrCatalog,
    dayjsLocale: 'pt-br',
    defaultHourCycle: 'h23',
    patterns: {
      h12: 'h:mm A',
      h23: 'HH:mm',
      smsDatePrefix: 'D MMM, ',
      shortDay: 'dddd, D [de] MMMM',
      longDay: 'dddd, D [de] MMMM',
      date: 'D [de] MMMM [de] YYYY',
    },
  },
};

export const getPrimarySubtag = locale => locale.split(/[-_]/)[0].toLowerCase();

const LANGUAGES_BY_PRIMARY_SUBTAG = new Map(
  Object.keys(LANGUAGES).map(language => [
    getPrimarySubtag(language),
    language,
  ]),
);

/** Returns the key of LANGUAGES for the first supported BCP 47 tag in `locales`. */
export const resolveLanguage = locales =>
  locales
    .map(locale => LANGUAGES_BY_PRIMARY_SUBTAG.get(getPrimarySubtag(locale)))
    .find(Boolean) ?? DEFAULT_LANGUAGE;
