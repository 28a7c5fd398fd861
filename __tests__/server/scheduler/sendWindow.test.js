import { SECOND_MS } from '@stillwell/domain';

import { createSendWindow } from '../../../server/src/scheduler/sendWindow.js';

const SENT = { outcome: 'sent' };
const THROTTLED = { outcome: 'rejected', rejectionCause: 'throttling' };

test.each([
  ['a sent SMS', [SENT], 0, 3, false],
  ['a sent and a throttled SMS', [SENT, THROTTLED], 0, 2, true],
  ['3 seconds without a result', [SENT, THROTTLED], 3, 2, false],
  ['only throttled SMS', [THROTTLED, THROTTLED, THROTTLED], 0, 1, false],
  [
    'a sent SMS at the minimum size',
    [THROTTLED, THROTTLED, THROTTLED, SENT],
    0,
    2,
    true,
  ],
])(
  'computes the size and isRateLimited after %s',
  (_, results, elapsedSec, expectedSize, isRateLimited) => {
    let time = 0;
    const sendWindow = createSendWindow({ now: () => time }, 3);
    results.forEach(sendWindow.recordResult);
    time = elapsedSec * SECOND_MS;
    expect([sendWindow.getSize(), sendWindow.isRateLimited()]).toEqual([
      expectedSize,
      isRateLimited,
    ]);
  },
);
