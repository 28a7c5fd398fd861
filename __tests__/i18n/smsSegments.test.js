import {
  buildAlertText,
  buildDefaultMessage,
  buildNoticeText,
  countSmsSegments,
  DEFAULT_SETTINGS,
  INITIAL_CYCLE,
  MINUTE_MS,
  takeDueUserSms,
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
const MAX_REMINDER_SEGMENT_COUNTS = {
  en: 1,
  ko: 2,
  ja: 1,
  'zh-Hans': 1,
  es: 2,
  de: 1,
  fr: 3,
  it: 1,
  'pt-BR': 3,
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

test.each(Object.keys(LANGUAGES))(
  'the longest dated reminder SMS of a year in %s has the stated segment count',
  locale => {
    const formatter = getUserFormatter({
      timezone: 'UTC',
      locale,
      hourCycle: 'h12',
    });
    const segmentCounts = Array.from({ length: 365 }, (_, dayIndex) => {
      const graceEndsAt = Date.UTC(2027, 0, 1 + dayIndex, 0, 10);
      const { sms } = takeDueUserSms(
        { ...INITIAL_CYCLE, state: 'Active', graceEndsAt },
        DEFAULT_SETTINGS,
        graceEndsAt - 20 * MINUTE_MS,
        formatter,
      );
      return countSmsSegments(sms.text);
    });
    expect(Math.max(...segmentCounts)).toBe(
      MAX_REMINDER_SEGMENT_COUNTS[locale],
    );
  },
);
