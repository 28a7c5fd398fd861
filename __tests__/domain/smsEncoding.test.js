import { countSmsSegments } from '@stillwell/domain';

test.each([
  ['a', 160, 1],
  ['a', 161, 2],
  ['ü', 306, 2],
  ['ü', 307, 3],
  ['€', 80, 1],
  ['[', 81, 2],
  // 76 escape sequences fill 152 of a segment's 153 septets.
  ['[', 153, 3],
  ['`', 71, 2],
  ['문', 70, 1],
  ['문', 134, 2],
  ['문', 135, 3],
  ['🏠', 35, 1],
  // 33 surrogate pairs fill 66 of a segment's 67 code units.
  ['🏠', 67, 3],
])('%s repeated %i times has %i segments', (character, count, expected) => {
  expect(countSmsSegments(character.repeat(count))).toBe(expected);
});
