import {
  buildAlertText,
  buildConsentOutdatedText,
  buildDefaultMessage,
  buildLastContactRemovedText,
  buildNoticeText,
  buildRecoveryText,
  buildSignInCodeText,
  buildTestText,
  countSmsSegments,
  isGsm7Text,
} from '@stillwell/domain';

import { getZoneFormatter } from '../../test/support/formatters.js';
import { SETTINGS } from './fixtures.js';

const USER_PHONE = '+12015550100';
const CHECK_IN_AT = Date.parse('2027-01-07T21:05+09:00');
const FORMATTER = getZoneFormatter('Asia/Seoul');

const TEXTS = {
  defaultMessage: buildDefaultMessage(USER_PHONE, FORMATTER),
  alert: buildAlertText(SETTINGS, CHECK_IN_AT, FORMATTER),
  test: buildTestText(SETTINGS, CHECK_IN_AT, FORMATTER),
  recovery: buildRecoveryText(SETTINGS, CHECK_IN_AT, FORMATTER),
  notice: buildNoticeText(
    { ...SETTINGS, phoneE164: USER_PHONE },
    'help@example.com',
    FORMATTER,
  ),
  signInCode: buildSignInCodeText('012345', 10, FORMATTER),
  consentOutdated: buildConsentOutdatedText(FORMATTER),
  lastContactRemoved: buildLastContactRemovedText(FORMATTER),
};

test.each([
  ['Mina', 'Please knock on my door.'],
  ['민아 👩‍👩‍👧', '전화해 주세요\n$& {time} 🙏'],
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
  `Mina (${USER_PHONE}) added you`,
  'Replies are not read',
  'To be removed, ask Mina or contact help@example.com',
])('the notice says "%s"', phrase => {
  expect(TEXTS.notice).toContain(phrase);
});

test.each(Object.keys(TEXTS))('the %s wording is within GSM-7', name => {
  expect(isGsm7Text(TEXTS[name])).toBe(true);
});

test('the default message names Stillwell and the number to call', () => {
  expect(TEXTS.defaultMessage).toBe(
    'I missed my Stillwell check-in. Call me at +12015550100. If no answer, have someone check on me.',
  );
});

test.each([
  [11, '+491234567890123', 'Pacific/Chatham', '+13:45'],
  [19, USER_PHONE, 'America/New_York', '-05:00'],
])(
  'the default alert is one segment for a name of %i characters, %s and %s',
  (nameLength, phoneE164, timezone, utcOffset) => {
    const formatter = getZoneFormatter(timezone);
    const text = buildAlertText(
      {
        senderName: 'x'.repeat(nameLength),
        messageBody: buildDefaultMessage(phoneE164, formatter),
      },
      Date.parse(`2027-12-28T22:45${utcOffset}`),
      formatter,
    );
    expect(countSmsSegments(text)).toBe(1);
  },
);

test.each([
  ['alert', sender => buildAlertText(sender, CHECK_IN_AT, FORMATTER)],
  ['test SMS', sender => buildTestText(sender, CHECK_IN_AT, FORMATTER)],
  [
    '"all is well"',
    sender => buildRecoveryText(sender, CHECK_IN_AT, FORMATTER),
  ],
  ['notice', sender => buildNoticeText(sender, 'help@example.com', FORMATTER)],
])(
  'the %s isolates every right-to-left name and drops overrides',
  (_, buildText) => {
    const sender = {
      ...SETTINGS,
      messageBody: 'Please call me.',
      phoneE164: USER_PHONE,
    };
    expect(buildText({ ...sender, senderName: '\u202eمريم' })).toBe(
      buildText(sender).replaceAll('Mina', '\u2068مريم\u2069'),
    );
  },
);
