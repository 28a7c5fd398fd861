import {
  buildAlertText,
  buildDefaultMessage,
  buildNoticeText,
  countSmsSegments,
} from '@stillwell/domain';

import { getUserFormatter } from '../../server/src/lib/formatter.js';
import { LANGUAGES } from '../../src/i18n/languages.js';

// docs/sms-gateways.md states these numbers.
const EXPECTED_SEGMENT_COUNTS = {
  en: { alert: 1, notice: 2 },
  ko: { alert: 2, notice: 2 },
  ja: { alert: 2, notice: 2 },
  'zh-Hans': { alert: 2, notice: 2 },
  es: { alert: 1, notice: 2 },
  de: { alert: 1, notice: 2 },
  fr: { alert: 1, notice: 2 },
  it: { alert: 1, notice: 2 },
  'pt-BR': { alert: 1, notice: 2 },
};

const SENDER = { senderName: 'Mina', phoneE164: '+12015550100' };
// A month's name can be longer than the others, or outside GSM-7.
const CHECK_IN_TIMES = Array.from({ length: 12 }, (_, monthIndex) =>
  Date.UTC(2027, monthIndex, 28, 13, 45),
);

describe.each(['h12', 'h23'])('with hour cycle %s', hourCycle => {
  test.each(Object.keys(LANGUAGES))(
    'the default alert and the notice in %s have the stated segment counts',
    locale => {
      const formatter = getUserFormatter({
        timezone: 'Asia/Seoul',
        locale,
        hourCycle,
      });
      const messageBody = buildDefaultMessage(SENDER.phoneE164, formatter);
      for (const checkInAt of CHECK_IN_TIMES) {
        expect({
          alert: countSmsSegments(
            buildAlertText({ ...SENDER, messageBody }, checkInAt, formatter),
          ),
          notice: countSmsSegments(
            buildNoticeText(SENDER, 'help@example.com', formatter),
          ),
        }).toEqual(EXPECTED_SEGMENT_COUNTS[locale]);
      }
    },
  );
});
