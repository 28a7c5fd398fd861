import {
  applyReceipt,
  applySendResult,
  createDelivery,
  isAwaitingAlertResult,
  isRecoveryDue,
  leaseDelivery,
  MINUTE_MS,
  SECOND_MS,
  stopRetries,
} from '@stillwell/domain';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const LEASE_DURATION_MS = 25 * SECOND_MS;

const leaseWhenDue = delivery =>
  leaseDelivery(delivery, LEASE_DURATION_MS, delivery.nextAttemptAt);

const recordResult = (delivery, outcome, leaseCount = delivery.leaseCount) =>
  applySendResult(
    delivery,
    { leaseCount, outcome, rejectionCause: 'number', messageId: 'id-1' },
    delivery.updatedAt + SECOND_MS,
  );

const recordReceipt = (
  delivery,
  isDelivered,
  leaseCount = delivery.leaseCount,
) =>
  applyReceipt(
    delivery,
    { leaseCount, isDelivered },
    delivery.updatedAt + SECOND_MS,
  );

const attemptSend = (delivery, outcome) =>
  recordResult(leaseWhenDue(delivery), outcome);

const QUEUED = createDelivery(NOW);
const LEASED = leaseWhenDue(QUEUED);
const SENT = attemptSend(QUEUED, 'sent');
const REJECTED = attemptSend(QUEUED, 'rejected');
const TIMED_OUT = attemptSend(QUEUED, 'unknown');
const DELIVERED = recordReceipt(SENT, true);
const FAILED = stopRetries(REJECTED, NOW);

describe('sending', () => {
  test('an accepted SMS is sent, not delivered, and is not due again', () => {
    expect(SENT).toMatchObject({
      status: 'sent',
      attempts: 1,
      messageId: 'id-1',
      nextAttemptAt: null,
    });
  });

  test.each([
    ['a rejection', delivery => attemptSend(delivery, 'rejected'), null],
    [
      'a timeout',
      delivery => attemptSend(delivery, 'unknown'),
      NOW + 135 * MINUTE_MS,
    ],
    [
      'a failure receipt',
      delivery => recordReceipt(attemptSend(delivery, 'sent'), false),
      null,
    ],
  ])(
    '%s gives attempts at 0, 5, 10 and 15 minutes',
    (_, failAttempt, nextAttemptAt) => {
      let delivery = QUEUED;
      for (const minuteCount of [0, 5, 10, 15]) {
        expect(delivery).toMatchObject({
          status: 'queued',
          nextAttemptAt: NOW + minuteCount * MINUTE_MS,
        });
        delivery = failAttempt(delivery);
      }
      expect(delivery).toMatchObject({
        status: 'failed',
        attempts: 4,
        nextAttemptAt,
      });
    },
  );

  test.each([
    [0, SECOND_MS],
    [7 * SECOND_MS, 7 * SECOND_MS],
    [60 * MINUTE_MS, 5 * MINUTE_MS],
  ])(
    'throttling with retryAfterMs %i delays the same attempt by %i ms',
    (retryAfterMs, delayMs) => {
      const result = {
        leaseCount: 1,
        outcome: 'rejected',
        rejectionCause: 'throttling',
        retryAfterMs,
      };
      expect(applySendResult(LEASED, result, NOW)).toMatchObject({
        status: 'queued',
        attempts: 0,
        nextAttemptAt: NOW + delayMs,
      });
    },
  );

  test('a crashed send is due when its lease expires and uses no attempt', () => {
    expect(LEASED.nextAttemptAt).toBe(NOW + LEASE_DURATION_MS);
    expect(attemptSend(LEASED, 'sent').attempts).toBe(1);
  });

  test.each([
    ['is repeated', SENT],
    ['belongs to an expired lease', leaseWhenDue(LEASED)],
    ['follows its receipt', recordReceipt(LEASED, true)],
  ])('a result that %s is ignored', (_, delivery) => {
    expect(recordResult(delivery, 'rejected', 1)).toBe(delivery);
  });

  test.each([
    [-1, 'queued', true],
    [0, 'failed', false],
    [1, 'failed', false],
  ])(
    'a lease %i ms from expiresAt leaves status %s',
    (offsetMs, status, isLeased) => {
      const expiresAt = NOW + MINUTE_MS;
      expect(
        leaseDelivery(
          { ...QUEUED, expiresAt },
          LEASE_DURATION_MS,
          expiresAt + offsetMs,
        ),
      ).toMatchObject({ status, isLeased });
    },
  );
});

describe('receipts', () => {
  test.each([
    ['in flight', LEASED],
    ['sent', SENT],
    ['awaiting a retry', TIMED_OUT],
    ['failed', stopRetries(TIMED_OUT, NOW)],
  ])('a success receipt completes a delivery that is %s', (_, delivery) => {
    expect(recordReceipt(delivery, true)).toMatchObject({
      status: 'delivered',
      attempts: 1,
      nextAttemptAt: null,
    });
  });

  test('a failure receipt for an earlier send does not fail the current one', () => {
    expect(
      recordReceipt(attemptSend(TIMED_OUT, 'sent'), false, 1),
    ).toMatchObject({
      status: 'sent',
      attempts: 2,
    });
  });

  test('a late success receipt for a segment of a failed send keeps the retry', () => {
    const retry = leaseWhenDue(recordReceipt(SENT, false));
    expect(recordReceipt(retry, true, 1)).toMatchObject({
      status: 'queued',
      isLeased: true,
    });
  });

  test('a failure receipt ahead of the result counts as one failed attempt', () => {
    expect(recordResult(recordReceipt(LEASED, false), 'sent')).toMatchObject({
      status: 'queued',
      attempts: 1,
      nextAttemptAt: NOW + 5 * MINUTE_MS,
    });
  });

  test.each([
    ['is repeated', recordReceipt(SENT, false)],
    [
      'precedes a delivered send',
      recordReceipt(attemptSend(TIMED_OUT, 'sent'), true),
    ],
  ])('a failure receipt that %s is ignored', (_, delivery) => {
    expect(recordReceipt(delivery, false, 1)).toBe(delivery);
  });
});

describe('stopRetries', () => {
  test('allows the first attempt and no other', () => {
    const delivery = stopRetries(QUEUED, NOW);
    expect(delivery).toMatchObject({ status: 'queued', nextAttemptAt: NOW });
    expect(attemptSend(delivery, 'rejected').status).toBe('failed');
  });

  test('fails a delivery that awaits a retry', () => {
    expect(FAILED).toMatchObject({ status: 'failed', nextAttemptAt: null });
  });

  test('lets a retry in flight finish', () => {
    const delivery = stopRetries(leaseWhenDue(REJECTED), NOW);
    expect(recordResult(delivery, 'sent').status).toBe('sent');
  });

  test('prevents a retry on a later failure receipt', () => {
    expect(recordReceipt(stopRetries(SENT, NOW), false).status).toBe('failed');
  });
});

test.each([
  [false, 'is unsent', QUEUED],
  [false, 'is in flight', LEASED],
  [false, 'awaits a retry', TIMED_OUT],
  [false, 'was rejected', FAILED],
  [true, 'was sent', SENT],
  [true, 'was delivered', DELIVERED],
  [
    true,
    'lost its last segment',
    stopRetries(recordReceipt(DELIVERED, false), NOW),
  ],
  [
    true,
    'lost its first segment',
    recordReceipt(stopRetries(recordReceipt(SENT, false), NOW), true),
  ],
  [true, 'timed out', stopRetries(TIMED_OUT, NOW)],
  [
    true,
    'timed out and was then rejected',
    stopRetries(attemptSend(TIMED_OUT, 'rejected'), NOW),
  ],
  [
    true,
    'was in flight in a crash',
    stopRetries(attemptSend(LEASED, 'rejected'), NOW),
  ],
])('isRecoveryDue is %s for an alert that %s', (expected, _, alert) => {
  expect(isRecoveryDue(alert)).toBe(expected);
});

test('only a queued delivery without nextAttemptAt awaits an alert result', () => {
  const deliveries = [{ ...QUEUED, nextAttemptAt: null }, QUEUED, SENT, FAILED];
  expect(deliveries.map(isAwaitingAlertResult)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
