import { readFileSync } from 'node:fs';

import plist from '@expo/plist';
import { DEFAULT_LANGUAGE } from '@stillwell/i18n';

const INFO_PLIST_PATH = 'ios/Stillwell/Info.plist';

// A .strings file escapes quotes, backslashes and line breaks as JSON does.
const formatStrings = (texts, header) => [
  `/* ${header} */`,
  ...Object.entries(texts).map(
    ([key, text]) => `"${key}" = ${JSON.stringify(text)};`,
  ),
];

/** Sets the languages and the default permission texts, and keeps the other keys. */
const formatInfoPlist = translations => [
  plist.default.build(
    {
      ...plist.default.parse(readFileSync(INFO_PLIST_PATH, 'utf8')),
      ...translations.find(({ language }) => language === DEFAULT_LANGUAGE)
        .infoPlistTexts,
      CFBundleLocalizations: translations.map(({ language }) => language),
    },
    { indent: '\t', offset: -1 },
  ),
];

/** Lists the [path, lines] of each generated iOS file. */
export const listIosFiles = (translations, header) => [
  ...translations.flatMap(({ language, widgetTexts, infoPlistTexts }) => [
    [
      `ios/Stillwell/${language}.lproj/InfoPlist.strings`,
      formatStrings(infoPlistTexts, header),
    ],
    [
      `ios/StillwellWidget/${language}.lproj/Localizable.strings`,
      formatStrings(widgetTexts, header),
    ],
  ]),
  [INFO_PLIST_PATH, formatInfoPlist(translations)],
];
