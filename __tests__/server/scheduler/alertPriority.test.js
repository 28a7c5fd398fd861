import { SECOND_MS } from '@stillwell/domain';

import { listIndexes } from '../../../bench/seedUsers.js';
import { createAlertPriority } from '../../../server/src/scheduler/alertPriority.js';
import { SENT, THROTTLED } from '../../../test/support/sendResults.js';

test.each([
  ['a sent alert', false, 'alert', [SENT], 0],
  ['a sent and a throttled alert', true, 'alert', [SENT, THROTTLED], 0],
  ['a throttled and a sent alert', true, 'alert', [THROTTLED, SENT], 0],
  ['3 seconds without a result', false, 'alert', [SENT, THROTTLED], 3],
  ['a sent and a throttled notice', false, 'notice', [SENT, THROTTLED], 0],
])(
  'after %s, shouldYield is %s for a reminder and false for an alert',
  (_, expected, kind, results, elapsedSec) => {
    let time = 0;
    const alertPriority = createAlertPriority({ now: () => time });
    results.forEach(result => alertPriority.recordResult(kind, result));
    time = elapsedSec * SECOND_MS;
    expect(['reminder', 'alert'].map(alertPriority.shouldYield)).toEqual([
      expected,
      false,
    ]);
  },
);

test('alerts that are always throttled reserve the rate for half of the time', () => {
  let time;
  const alertPriority = createAlertPriority({ now: () => time });
  const yieldingTimesSec = listIndexes(12).filter(elapsedSec => {
    time = elapsedSec * SECOND_MS;
    alertPriority.recordResult('notice', SENT);
    alertPriority.recordResult('alert', THROTTLED);
    return alertPriority.shouldYield('reminder');
  });
  expect(yieldingTimesSec).toEqual([0, 1, 2, 6, 7, 8]);
});
