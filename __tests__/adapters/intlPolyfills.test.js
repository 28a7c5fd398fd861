import { createFormatter, LANGUAGES } from '@stillwell/i18n';

import { installHermesIntl } from '../../test/native/hermesIntl.js';

const COUNTS = [0, 1, 2, 1000000];
const MESSAGE = '{count, plural, one {one} many {many} other {other}}';

const { PluralRules } = Intl;

beforeAll(() => {
  installHermesIntl();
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
