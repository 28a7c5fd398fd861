import { getUserFormatter } from '../../server/src/lib/formatter.js';
import { createFormatter } from '../../src/i18n/formatter.js';
import { getZoneFormatter } from '../../test/support/formatters.js';

test.each([
  ['UTC', '2027-01-07T00:00Z', 'Jan 7, 12:00 AM UTC'],
  ['Asia/Seoul', '2027-12-31T15:00Z', 'Jan 1, 12:00 AM UTC+9'],
  ['Asia/Kathmandu', '2027-01-07T06:15Z', 'Jan 7, 12:00 PM UTC+5:45'],
  ['America/St_Johns', '2027-01-07T00:00Z', 'Jan 6, 8:30 PM UTC-3:30'],
  ['America/New_York', '2027-11-07T05:59:59.999Z', 'Nov 7, 1:59 AM UTC-4'],
  ['America/New_York', '2027-11-07T06:00:00.000Z', 'Nov 7, 1:00 AM UTC-5'],
])('formatZonedTime in %s formats %s as "%s"', (timezone, time, expected) => {
  expect(getZoneFormatter(timezone).formatZonedTime(Date.parse(time))).toBe(
    expected,
  );
});

test.each([
  ['2027-03-11T23:59:59.999-05:00', '11:59 PM on Thu, Mar 11'],
  ['2027-03-12T23:59:59.999-05:00', '11:59 PM yesterday'],
  ['2027-03-13T00:00:00.000-05:00', '12:00 AM'],
  ['2027-03-13T23:59:59.999-05:00', '11:59 PM'],
  ['2027-03-14T00:00:00.000-05:00', '12:00 AM tomorrow'],
  // March 14 has 23 hours in this zone.
  ['2027-03-14T23:59:59.999-04:00', '11:59 PM tomorrow'],
  ['2027-03-15T00:00:00.000-04:00', '12:00 AM on Mon, Mar 15'],
])('formatClockTime on March 13 formats %s as "%s"', (time, expected) => {
  const now = Date.parse('2027-03-13T20:00-05:00');
  expect(
    getZoneFormatter('America/New_York').formatClockTime(Date.parse(time), now),
  ).toBe(expected);
});

test.each([
  ['es', 'h23', '01:05', 'la 01:05'],
  ['es', 'h23', '13:05', 'las 13:05'],
  ['es', 'h12', '13:05', 'la 1:05 PM'],
  ['pt-BR', 'h23', '00:05', 'à 00:05'],
  ['pt-BR', 'h23', '01:05', 'à 01:05'],
  ['pt-BR', 'h23', '02:05', 'às 02:05'],
  ['it', 'h23', '01:05', "oggi all'01:05"],
  ['it', 'h23', '02:05', 'oggi alle 02:05'],
])(
  'formatClockTime in %s with %s formats %s as "%s"',
  (locale, hourCycle, timeOfDay, expected) => {
    const time = Date.parse(`2027-01-07T${timeOfDay}Z`);
    const formatter = getUserFormatter({ timezone: 'UTC', locale, hourCycle });
    expect(formatter.formatClockTime(time, time)).toBe(expected);
  },
);

test.each([
  ['en', '2:00\u00a0PM'],
  ['ko', '오\u2060후\u2060\u00a02:00'],
  ['ja', '午\u2060後\u20602:00'],
])(
  'isNonBreaking leaves no line break inside a time in %s',
  (locale, expected) => {
    const formatter = createFormatter({
      locale,
      hourCycle: 'h12',
      isNonBreaking: true,
    });
    expect(formatter.formatHour(14)).toBe(expected);
  },
);

test.each([
  ['en', 'on Sat, Jan\u00a09'],
  ['de', 'am Sa., 9.\u00a0Jan.'],
  ['es', 'del sábado 9\u00a0de enero'],
])("isNonBreaking binds the day's number in %s", (locale, expected) => {
  const formatter = createFormatter({
    locale,
    getUtcOffsetMin: () => 0,
    isNonBreaking: true,
  });
  expect(
    formatter.formatClockTime(
      Date.parse('2027-01-09'),
      Date.parse('2027-01-01'),
    ),
  ).toContain(expected);
});
