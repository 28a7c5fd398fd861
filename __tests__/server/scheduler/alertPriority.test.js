import { SECOND_MS } from '@stillwell/domain';

import { createAlertPriority } from '../../../server/src/scheduler/alertPriority.js';

const SENT = { outcome: 'sent' };
const THROTTLED = { outcome: 'rejected', rejectionCause: 'throttling' };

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

test('while every send is throttled, only the first alert result reserves the rate', () => {
  let time;
  const alertPriority = createAlertPriority({ now: () => time });
  const yieldingTimesSec = [0, 1, 2, 3, 4, 5].filter(elapsedSec => {
    time = elapsedSec * SECOND_MS;
    alertPriority.recordResult('alert', THROTTLED);
    return alertPriority.shouldYield('reminder');
  });
  expect(yieldingTimesSec).toEqual([0, 1, 2]);
});
