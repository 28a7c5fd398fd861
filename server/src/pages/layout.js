import { defineMessages } from '@formatjs/intl';
import { LANGUAGES } from '@stillwell/i18n';

const MESSAGES = defineMessages({
  languages: { id: 'page.languages', defaultMessage: 'Languages' },
  operator: {
    id: 'page.operator',
    defaultMessage:
      'Stillwell is run by {operatorName}. For help, contact {supportContact}',
  },
});

/** Returns the values of layout.hbs, except for the page's own `title`. */
export const buildLayoutView = (
  { operatorName, supportContact },
  { language, formatMessage },
) => ({
  language,
  languagesLabel: formatMessage(MESSAGES.languages),
  languages: Object.entries(LANGUAGES).map(([tag, { nativeName }]) => ({
    tag,
    nativeName,
    isCurrent: tag === language,
  })),
  operatorText: formatMessage(MESSAGES.operator, {
    operatorName,
    supportContact,
  }),
});
