import { defineMessages } from '@formatjs/intl';

import { stopMonitoring } from './cycle.js';

// An ISO date, so that string order is release order. A change stops monitoring
// until each user agrees again, so change it only to store a new kind of data.
export const CONSENT_VERSION = '2027-01-07';

const DATA_CATEGORY_MESSAGES = [
  defineMessages({
    title: { id: 'dataCategory.profile.title', defaultMessage: 'Your profile' },
    purpose: {
      id: 'dataCategory.profile.purpose',
      defaultMessage:
        'Your phone number, time zone and settings, to sign you in and remind you on time.',
    },
  }),
  defineMessages({
    title: {
      id: 'dataCategory.contacts.title',
      defaultMessage: 'Your contacts',
    },
    purpose: {
      id: 'dataCategory.contacts.purpose',
      defaultMessage:
        'Their names and numbers, to text them if you miss a check-in.',
    },
  }),
  defineMessages({
    title: { id: 'dataCategory.message.title', defaultMessage: 'Your message' },
    purpose: {
      id: 'dataCategory.message.purpose',
      defaultMessage: 'The name and message text that your contacts will read.',
    },
  }),
  defineMessages({
    title: {
      id: 'dataCategory.checkIns.title',
      defaultMessage: 'Your check-in times',
    },
    purpose: {
      id: 'dataCategory.checkIns.purpose',
      defaultMessage: 'To work out your deadline and show your history.',
    },
  }),
];

/** Lists the {title, purpose} of each kind of data that the consent covers. */
export const listConsentDataCategories = ({ formatMessage }) =>
  DATA_CATEGORY_MESSAGES.map(({ title, purpose }) => ({
    title: formatMessage(title),
    purpose: formatMessage(purpose),
  }));

/** A newer version counts, so instances agree during a rolling upgrade. */
export const isConsentCurrent = (consent, requiredVersion) =>
  consent !== null &&
  consent.withdrawnAt === null &&
  consent.version >= requiredVersion;

export const isAwaitingConsent = ({ stopReason }) =>
  stopReason === 'consentRequired' || stopReason === 'consentOutdated';

/** Returns `cycle` stopped if `consent` is older than `requiredVersion`. */
export const enforceConsentVersion = (cycle, consent, requiredVersion) => {
  if (isAwaitingConsent(cycle) || isConsentCurrent(consent, requiredVersion)) {
    return cycle;
  }
  const isSetUp = cycle.stopReason !== 'setupIncomplete';
  const stopReason = isSetUp ? 'consentOutdated' : 'consentRequired';
  return stopMonitoring(cycle, stopReason);
};
