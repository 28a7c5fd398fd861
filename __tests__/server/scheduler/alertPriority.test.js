import { SECOND_MS } from '@stillwell/domain';

import { createAlertPriority } from '../../../server/src/scheduler/alertPriority.js';

const SENT = { outcome: 'sent' };
const THROTTLED = { outcome: 'rejected', rejectionCause: 'throttling' };

test.each([
  ['a sent alert', false, 'alert', [SENT], 0],
  ['a sent and a throttled alert', true, 'alert', [SENT, THROTTLED], 0],
  ['a throttled and a sent alert', true, 'alert', [THROTTLED, SENT], 0],
  ['3 seconds without a result', false, 'alert', [SENT, THROTTLED], 3],
  ['only throttled alerts', false, 'alert', [THROTTLED, THROTTLED], 0],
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
