import { DEFAULT_LANGUAGE } from '@stillwell/i18n';

const MAIN_DIRECTORY = 'android/app/src/main';

// aapt collapses unescaped white space, and reads a leading @ or ? as a reference.
const ESCAPES = { '&': '&amp;', '<': '&lt;', '\n': '\\n', '\u00a0': '\\u00a0' };

export const escapeAndroidString = text =>
  text.replace(
    /^[@?]|[\\'"&<\n\u00a0]/g,
    character => ESCAPES[character] ?? `\\${character}`,
  );

// The primary subtag alone matches every region and script, as resolveLanguage does.
const getValuesDirectory = language =>
  language === DEFAULT_LANGUAGE
    ? 'values'
    : `values-${new Intl.Locale(language).language}`;

const formatStrings = (texts, header) => [
  '<?xml version="1.0" encoding="utf-8"?>',
  `<!-- ${header} -->`,
  '<resources>',
  ...Object.entries(texts).map(
    ([key, text]) =>
      `    <string name="widget_${key}">${escapeAndroidString(text)}</string>`,
  ),
  '</resources>',
];

const formatLocaleConfig = (translations, header) => [
  '<?xml version="1.0" encoding="utf-8"?>',
  `<!-- ${header} -->`,
  '<locale-config xmlns:android="http://schemas.android.com/apk/res/android">',
  ...translations.map(
    ({ language }) => `    <locale android:name="${language}" />`,
  ),
  '</locale-config>',
];

const formatStringIds = (texts, header) => [
  `// ${header}`,
  'package app.stillwell.widget',
  '',
  'import app.stillwell.R',
  '',
  'val widgetStringIds =',
  '    mapOf(',
  ...Object.keys(texts).map(
    key => `        "${key}" to R.string.widget_${key},`,
  ),
  '    )',
];

/** Lists the [path, lines] of each generated Android file. */
export const listAndroidFiles = (translations, header) => [
  ...translations.map(({ language, widgetTexts }) => [
    `${MAIN_DIRECTORY}/res/${getValuesDirectory(language)}/widget_strings.xml`,
    formatStrings(widgetTexts, header),
  ]),
  [
    `${MAIN_DIRECTORY}/res/xml/locale_config.xml`,
    formatLocaleConfig(translations, header),
  ],
  [
    `${MAIN_DIRECTORY}/java/app/stillwell/widget/WidgetStringIds.kt`,
    formatStringIds(translations[0].widgetTexts, header),
  ],
];
