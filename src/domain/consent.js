import { stopMonitoring } from './cycle.js';

// An ISO date, so that string order is release order. Change it together with
// CONSENT_DATA_CATEGORIES; every user must then agree again.
export const CONSENT_VERSION = '2027-01-07';

export const CONSENT_DATA_CATEGORIES = [
  {
    title: 'Your profile',
    purpose:
      'Your phone number, time zone and settings, to sign you in and remind you on time.',
  },
  {
    title: 'Your contacts',
    purpose: 'Their names and numbers, to text them if you miss a check-in.',
  },
  {
    title: 'Your message',
    purpose: 'The name and message text that your contacts will read.',
  },
  {
    title: 'Your check-in times',
    purpose: 'To work out your deadline and show your history.',
  },
];

/** A newer version counts, so instances agree during a rolling upgrade. */
export const isConsentCurrent = (consent, requiredVersion) =>
  consent !== null &&
  consent.withdrawnAt === null &&
  consent.version >= requiredVersion;

export const isAwaitingConsent = ({ stopReason }) =>
  stopReason === 'consentRequired' || stopReason === 'consentOutdated';

/** Returns `cycle` stopped if `consent` is older than `requiredVersion`. */
export const enforceConsentVersion = (cycle, consent, requiredVersion, now) => {
  if (isAwaitingConsent(cycle) || isConsentCurrent(consent, requiredVersion)) {
    return cycle;
  }
  const isSetUp = cycle.stopReason !== 'setupIncomplete';
  const stopReason = isSetUp ? 'consentOutdated' : 'consentRequired';
  return stopMonitoring(cycle, stopReason, now);
};
