import { createFormatter, LANGUAGES } from '@stillwell/i18n';

import { formatWidgetTexts } from '../../src/i18n/messages/widget.js';

// In Latin characters, estimated for the smallest widget at its smallest font.
const MAX_WIDTHS = [
  [/^label/, 22],
  [/^caption/, 60],
  [/^(checkIn|checkedIn|endPauseAndCheckIn|openApp)$/, 36],
];
const FULL_WIDTH_PATTERN = /[\u2e80-\ud7af\uff00-\uff60]/g;

const measureWidth = text =>
  text
    .replace('{time}', '12:00 Uhr')
    .replace('{day}', 'segunda-feira, 30 de setembro')
    .replace(FULL_WIDTH_PATTERN, '..').length;

test.each(Object.keys(LANGUAGES))('each text in %s fits the widget', locale => {
  // A missing translation is measured in English, as the widget would show it.
  const formatter = createFormatter({ locale, onError: () => {} });
  const overflowingTexts = Object.entries(formatWidgetTexts(formatter)).filter(
    ([key, text]) =>
      MAX_WIDTHS.some(
        ([keyPattern, maxWidth]) =>
          keyPattern.test(key) && measureWidth(text) > maxWidth,
      ),
  );
  expect(overflowingTexts).toEqual([]);
});
