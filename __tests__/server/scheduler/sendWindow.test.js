import { createSendWindow } from '../../../server/src/scheduler/sendWindow.js';
import { SENT, THROTTLED } from '../../../test/support/sendResults.js';

test.each([
  ['a sent SMS', 3, [SENT]],
  ['a sent and a throttled SMS', 2, [SENT, THROTTLED]],
  ['only throttled SMS', 1, [THROTTLED, THROTTLED, THROTTLED]],
  [
    'a sent SMS at the minimum size',
    2,
    [THROTTLED, THROTTLED, THROTTLED, SENT],
  ],
])(
  'after %s, a window of at most 3 has size %i',
  (_, expectedSize, results) => {
    const sendWindow = createSendWindow(3);
    results.forEach(sendWindow.recordResult);
    expect(sendWindow.getSize()).toBe(expectedSize);
  },
);
