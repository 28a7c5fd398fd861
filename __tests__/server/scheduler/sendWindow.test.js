import { SECOND_MS } from '@stillwell/domain';

import { createSendWindow } from '../../../server/src/scheduler/sendWindow.js';

const SENT = { outcome: 'sent' };
const THROTTLED = { outcome: 'rejected', rejectionCause: 'throttling' };

test.each([
  [[SENT], 0, 3, false],
  [[SENT, THROTTLED], 0, 2, true],
  [[SENT, THROTTLED], 3, 2, false],
  [[THROTTLED, THROTTLED, THROTTLED], 0, 1, false],
  [[THROTTLED, THROTTLED, THROTTLED, SENT], 0, 2, true],
])(
  'case %#: the results set the size and isRateLimited',
  (results, elapsedSec, size, isRateLimited) => {
    let time = 0;
    const sendWindow = createSendWindow({ now: () => time }, 3);
    results.forEach(sendWindow.recordResult);
    time = elapsedSec * SECOND_MS;
    expect([sendWindow.getSize(), sendWindow.isRateLimited()]).toEqual([
      size,
      isRateLimited,
    ]);
  },
);
