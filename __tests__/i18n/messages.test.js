import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@stillwell/domain';
import { createFormatter, formatError, LANGUAGES } from '@stillwell/i18n';

import { formatPauseHeadline } from '../../src/i18n/messages/pause.js';
import { formatSmsStatus } from '../../src/i18n/messages/statuses.js';
import { formatCountdown } from '../../src/i18n/messages/times.js';
import { getZoneFormatter } from '../../test/support/formatters.js';

const formatter = getZoneFormatter('UTC');

test.each([
  [
    new TypeError('x is not a function'),
    'Something went wrong. Please try again.',
  ],
  [{ code: 'fromNewerServer' }, 'Something went wrong. Please try again.'],
  [{ code: 'textTooShort', field: 'name' }, 'Enter a name.'],
  [{ code: 'textTooLong', field: 'name' }, 'Use 30 characters or fewer.'],
  [{ code: 'rateLimited' }, 'Too many tries. Please wait 1 minute.'],
  [
    { code: 'rateLimited', retryAfterMs: 1.5 * HOUR_MS },
    'Too many tries. Please wait 2 hours.',
  ],
])('formatError(%j) is "%s"', (error, expectedText) => {
  expect(formatError(error, formatter)).toBe(expectedText);
});

test.each([
  [48 * HOUR_MS, '48 h', '48 hours'],
  [61 * MINUTE_MS, '1 h 1 min', '1 hour 1 minute'],
  [65 * SECOND_MS, '1 min 05 s', '1 minute'],
  [5 * SECOND_MS, '5 s', 'Less than a minute'],
])(
  'formatCountdown(%i) is "%s"',
  (remainingMs, expectedText, expectedSpokenText) => {
    const { text, spokenText } = formatCountdown(remainingMs, formatter);
    expect(text.normalize('NFKC')).toBe(expectedText);
    expect(spokenText).toBe(expectedSpokenText);
  },
);

test.each([
  ['2027-01-08T23:00Z', 'Paused until 11:00 PM'],
  ['2027-01-09T00:00Z', 'Paused until tomorrow'],
  ['2027-01-11T12:00Z', 'Paused until Monday'],
  ['2027-01-14T23:59Z', 'Paused until Thursday'],
  ['2027-01-15T00:00Z', 'Paused until next Friday'],
])('formatPauseHeadline(%s) is "%s"', (pausedUntil, expectedText) => {
  const now = Date.parse('2027-01-08T12:00Z');
  expect(formatPauseHeadline(Date.parse(pausedUntil), formatter, now)).toBe(
    expectedText,
  );
});

test.each([
  ['es', 'h23', '01:05', 'En pausa hasta la 01:05'],
  ['es', 'h23', '13:05', 'En pausa hasta las 13:05'],
  ['es', 'h12', '13:05', 'En pausa hasta la 1:05 PM'],
  ['it', 'h23', '01:05', 'In pausa fino all’01:05'],
  ['it', 'h23', '02:05', 'In pausa fino alle 02:05'],
  ['pt-BR', 'h23', '01:05', 'Em pausa até a 01:05'],
  ['pt-BR', 'h12', '00:05', 'Em pausa até as 12:05 AM'],
])(
  'formatPauseHeadline in %s with %s agrees with the hour of %s',
  (locale, hourCycle, timeOfDay, expectedText) => {
    expect(
      formatPauseHeadline(
        Date.parse(`2027-01-08T${timeOfDay}Z`),
        createFormatter({ locale, hourCycle, getUtcOffsetMin: () => 0 }),
        Date.parse('2027-01-08T00:00Z'),
      ),
    ).toBe(expectedText);
  },
);

test.each([
  ['es', /\blas \{\w*time\}/i],
  ['it', /le \{\w*time\}/i],
  ['pt-BR', /[aà]s \{\w*time\}/i],
])(
  'each plural article before a time in %s has a singular form',
  (language, articlePattern) => {
    const texts = Object.values(LANGUAGES[language].getCatalog()).filter(text =>
      articlePattern.test(text),
    );
    expect(texts).not.toEqual([]);
    expect(texts.filter(text => !text.includes('{hour, plural, one'))).toEqual(
      [],
    );
  },
);

test('an unknown SMS status has a text', () => {
  expect(formatSmsStatus('expired', formatter)).toBe('status not known');
});
