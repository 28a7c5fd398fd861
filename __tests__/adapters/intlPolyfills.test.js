import { createFormatter, LANGUAGES } from '@stillwell/i18n';

const COUNTS = [0, 1, 2, 1000000];
const MESSAGE = '{count, plural, one {one} many {many} other {other}}';

const {
  Collator,
  DateTimeFormat,
  getCanonicalLocales,
  NumberFormat,
  PluralRules,
} = Intl;

beforeAll(() => {
  // These are all the members that Hermes implements.
  global.Intl = { Collator, DateTimeFormat, getCanonicalLocales, NumberFormat };
  require('../../src/adapters/intlPolyfills.js');
});

test.each(Object.keys(LANGUAGES))(
  "selects the plural forms of %s with Hermes's Intl",
  locale => {
    jest
      .spyOn(LANGUAGES[locale], 'getCatalog')
      .mockReturnValue({ plural: MESSAGE });
    const { formatMessage } = createFormatter({ locale });
    const descriptor = { id: 'plural' };
    expect(COUNTS.map(count => formatMessage(descriptor, { count }))).toEqual(
      COUNTS.map(count => new PluralRules(locale).select(count)),
    );
  },
);
