import { replaceNumberInMessage } from '@stillwell/domain';

import { matchError } from './fixtures.js';

const US_PHONE = '+12015550100';
const KOREAN_PHONE = '+821012345678';
const NEW_PHONE = '+447400123456';

test.each([
  [US_PHONE, 'Call me at #. Again: #', '+12015550100'],
  [US_PHONE, 'Call me at # or knock.', '(201) 555-0100'],
  [US_PHONE, 'Call me at #, key safe 4711.', '+1 201 555 0100'],
  [US_PHONE, 'Mina (#) added you.', '+12015550100'],
  [US_PHONE, 'Call # 24 hours a day.', '+12015550100'],
  [US_PHONE, 'Please call # x 3, then knock.', '+12015550100'],
  [US_PHONE, 'Please call # x 3, then knock.', '201-555-0100'],
  [KOREAN_PHONE, '제 번호 #로 전화해 주세요.', '010-1234-5678'],
  [KOREAN_PHONE, '제 번호 #로 전화해 주세요.', '+821012345678'],
])('replaces %s in "%s" written as %s', (oldPhone, template, writtenNumber) => {
  expect(
    replaceNumberInMessage(
      template.replaceAll('#', writtenNumber),
      oldPhone,
      NEW_PHONE,
    ),
  ).toBe(template.replaceAll('#', NEW_PHONE));
});

test.each([
  '',
  'Call my son at 201-555-0101.',
  'Policy 9912015550100 is in the drawer.',
])('leaves "%s" unchanged', messageBody => {
  expect(replaceNumberInMessage(messageBody, US_PHONE, NEW_PHONE)).toBe(
    messageBody,
  );
});

test('rejects a replacement that makes the message too long', () => {
  expect(() =>
    replaceNumberInMessage(
      ` ${US_PHONE}`.padStart(200, 'x'),
      US_PHONE,
      NEW_PHONE,
    ),
  ).toThrow(matchError('textTooLong', 'messageBody'));
});
