import {
  countPendingRecoveries,
  findRecentAlert,
  hasPendingSms,
  HOUR_MS,
  INITIAL_CYCLE,
} from '@stillwell/domain';

test.each([
  [{ status: 'queued' }, true, 0],
  [{ status: 'failed', retryPending: true }, true, 0],
  [{ status: 'failed', retryPending: false }, false, 0],
  [{ recoveryStatus: 'queued' }, true, 1],
  [{ recoveryStatus: 'failed', recoveryRetryPending: true }, true, 1],
  [{ recoveryStatus: 'failed', recoveryRetryPending: false }, false, 0],
])(
  'for the delivery %j, hasPendingSms is %s and countPendingRecoveries is %i',
  (delivery, isPending, expectedCount) => {
    const events = [{ type: 'unknown' }, { deliveries: [delivery] }];
    expect(hasPendingSms(events)).toBe(isPending);
    expect(countPendingRecoveries(events)).toBe(expectedCount);
  },
);

test.each([
  [null, 7 * HOUR_MS],
  [10 * HOUR_MS, 16 * HOUR_MS],
])(
  'with alertEndedAt %s, an alert is recent until %i',
  (alertEndedAt, endAt) => {
    const cycle = { ...INITIAL_CYCLE, lastAlertAt: HOUR_MS, alertEndedAt };
    expect(findRecentAlert(cycle, endAt - 1)).toEqual({
      dueAt: HOUR_MS,
      isOngoing: false,
    });
    expect(findRecentAlert(cycle, endAt)).toBeNull();
  },
);
