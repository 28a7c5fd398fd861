import { DAY_MS, SECOND_MS } from '@stillwell/domain';
import { createFormatter } from '@stillwell/i18n';
import fc from 'fast-check';

import { getUserFormatter } from '../../../server/src/lib/formatter.js';
import { getOffsetLookup } from '../../../server/src/lib/timeZones.js';

// A minute before New York's change to daylight-saving time.
const BASE_TIME = Date.parse('2027-03-14T06:59:00Z');

test('a cached clock time equals the one that a new formatter returns', () => {
  fc.assert(
    fc.property(
      fc.record({
        locale: fc.constantFrom('en', 'es'),
        hourCycle: fc.constantFrom('h12', 'h23'),
        timezone: fc.constantFrom('America/New_York', 'Asia/Kathmandu'),
      }),
      fc.nat(150).map(seconds => BASE_TIME + seconds * SECOND_MS),
      fc.integer({ min: -2, max: 2 }).map(days => BASE_TIME + days * DAY_MS),
      (user, time, now) => {
        const formatter = createFormatter({
          ...user,
          getUtcOffsetMin: getOffsetLookup(user),
        });
        expect(getUserFormatter(user).formatClockTime(time, now)).toBe(
          formatter.formatClockTime(time, now),
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
