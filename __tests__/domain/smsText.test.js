import {
  buildAlertText,
  buildConsentOutdatedText,
  buildLastContactRemovedText,
  buildNoticeText,
  buildRecoveryText,
  buildSignInCodeText,
  buildTestText,
} from '@stillwell/domain';

import { getZoneFormatter } from '../../test/support/formatters.js';
import { SETTINGS } from './fixtures.js';

// GSM-7, with its extension table, has all of printable ASCII but the backtick.
const GSM_7_TEXT = /^[\x20-\x5f\x61-\x7e]+$/;
const GSM_7_EXTENSION_CHARACTER = /[[\\\]^{|}~]/g;

const CHECK_IN_AT = Date.parse('2027-01-07T21:05+09:00');
const FORMATTER = getZoneFormatter('Asia/Seoul');

const TEXTS = {
  alert: buildAlertText(SETTINGS, CHECK_IN_AT, FORMATTER),
  test: buildTestText(SETTINGS, CHECK_IN_AT, FORMATTER),
  recovery: buildRecoveryText(SETTINGS, CHECK_IN_AT, FORMATTER),
  notice: buildNoticeText(SETTINGS, 'help@example.com', FORMATTER),
  signInCode: buildSignInCodeText('012345', 10, FORMATTER),
  consentOutdated: buildConsentOutdatedText(FORMATTER),
  lastContactRemoved: buildLastContactRemovedText(FORMATTER),
};

test.each([
  ['Mina', 'Please knock on my door.'],
  ['민아 👩‍👩‍👧', 'من فضلك اتصل بي\n$& {time} 🙏'],
])(
  'the alert from %s has the name, the body and the local time',
  (senderName, messageBody) => {
    expect(
      buildAlertText({ senderName, messageBody }, CHECK_IN_AT, FORMATTER),
    ).toBe(
      `[${senderName}] ${messageBody} (Last check-in: Jan 7, 9:05 PM UTC+9)`,
    );
  },
);

test('the test SMS is the alert, marked as a test', () => {
  expect(TEXTS.test).toBe(`TEST, no action needed. ${TEXTS.alert}`);
});

test('"all is well" gives the time of the check-in', () => {
  expect(TEXTS.recovery).toBe(
    '[Mina] All is well. I checked in on Jan 7, 9:05 PM UTC+9.',
  );
});

test.each([
  'Mina added you',
  'Replies are not read',
  'To be removed, ask Mina or contact help@example.com',
])('the notice says "%s"', phrase => {
  expect(TEXTS.notice).toContain(phrase);
});

test.each(Object.keys(TEXTS))('the %s wording is within GSM-7', name => {
  expect(TEXTS[name]).toMatch(GSM_7_TEXT);
});

test('the default alert fits one segment with the longest name and time', () => {
  const text = buildAlertText(
    { ...SETTINGS, senderName: 'x'.repeat(20) },
    Date.parse('2027-12-28T22:45+13:45'),
    getZoneFormatter('Pacific/Chatham'),
  );
  const septetCount =
    text.length + text.match(GSM_7_EXTENSION_CHARACTER).length;
  expect(text).toMatch(GSM_7_TEXT);
  expect(septetCount).toBeLessThanOrEqual(160);
});
