import { findContactUrl } from '@stillwell/domain';

test.each([
  ['help@example.com', 'mailto:help@example.com'],
  ['example.com/help', 'https://example.com/help'],
  ['Call +1 (201) 555-0100, 9 to 5', 'tel:+12015550100'],
  ['the front desk', null],
])('findContactUrl(%j) returns %j', (text, expectedUrl) => {
  expect(findContactUrl(text)).toBe(expectedUrl);
});
