import {
  enforceConsentVersion,
  INITIAL_CYCLE,
  isAwaitingConsent,
  isConsentCurrent,
} from '@stillwell/domain';

import {
  ACTIVE_CYCLE,
  ALERTED_CYCLE,
  GRACE_ENDS_AT,
  PAUSED_CYCLE,
} from './fixtures.js';

const REQUIRED_VERSION = '2027-02-01';
const CURRENT_CONSENT = { version: REQUIRED_VERSION, withdrawnAt: null };
const OUTDATED_CONSENT = { version: '2027-01-31', withdrawnAt: null };

const enforceVersion = (cycle, consent) =>
  enforceConsentVersion(cycle, consent, REQUIRED_VERSION);

test.each([
  [false, 'no consent', null],
  [false, 'an older version', OUTDATED_CONSENT],
  [true, 'the required version', CURRENT_CONSENT],
  [true, 'a newer version', { ...CURRENT_CONSENT, version: '2027-02-02' }],
  [
    false,
    'withdrawn consent',
    { ...CURRENT_CONSENT, withdrawnAt: GRACE_ENDS_AT },
  ],
])('isConsentCurrent is %s for %s', (expected, _, consent) => {
  expect(isConsentCurrent(consent, REQUIRED_VERSION)).toBe(expected);
});

describe('enforceConsentVersion', () => {
  test('changes nothing with current consent', () => {
    expect(enforceVersion(ACTIVE_CYCLE, CURRENT_CONSENT)).toBe(ACTIVE_CYCLE);
  });

  test.each([ACTIVE_CYCLE, ALERTED_CYCLE, PAUSED_CYCLE])(
    'stops monitoring in state $state',
    cycle => {
      expect(enforceVersion(cycle, OUTDATED_CONSENT)).toMatchObject({
        state: null,
        stopReason: 'consentOutdated',
      });
    },
  );

  test.each([
    ['noContacts', 'consentOutdated'],
    ['setupIncomplete', 'consentRequired'],
    ['consentRequired', 'consentRequired'],
  ])('maps stopReason %s to %s', (stopReason, expected) => {
    expect(
      enforceVersion({ ...INITIAL_CYCLE, stopReason }, OUTDATED_CONSENT)
        .stopReason,
    ).toBe(expected);
  });
});

test.each([
  [true, 'consentRequired'],
  [true, 'consentOutdated'],
  [false, 'setupIncomplete'],
  [false, 'noContacts'],
  [false, null],
])('isAwaitingConsent is %s for stopReason %s', (expected, stopReason) => {
  expect(isAwaitingConsent({ stopReason })).toBe(expected);
});
