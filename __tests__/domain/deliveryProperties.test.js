// Results and receipts arrive in any order, repeated, late or never.
import {
  applyReceipt,
  applySendResult,
  createDelivery,
  isRecoveryDue,
  leaseDelivery,
  MINUTE_MS,
  SECOND_MS,
  stopRetries,
} from '@stillwell/domain';
import fc from 'fast-check';

import { PROPERTY_OPTIONS } from './fixtures.js';

const LEASE_DURATION_MS = 25 * SECOND_MS;

// What the gateway does with one send: its response, and whether the SMS arrives.
const SEND_ARBITRARY = fc.constantFrom(
  { outcome: 'rejected', rejectionCause: 'number', isDelivered: false },
  { outcome: 'rejected', rejectionCause: 'gateway', isDelivered: false },
  { outcome: 'rejected', rejectionCause: 'unclassified', isDelivered: false },
  { outcome: 'rejected', rejectionCause: 'throttling', isDelivered: false },
  { outcome: 'sent', isDelivered: false },
  { outcome: 'unknown', isDelivered: false },
  { outcome: 'sent', isDelivered: true },
  { outcome: 'unknown', isDelivered: true },
);

const EVENT_ARBITRARY = fc.record({
  type: fc.oneof(
    { weight: 30, arbitrary: fc.constantFrom('send', 'result', 'receipt') },
    { weight: 1, arbitrary: fc.constant('checkIn') },
  ),
  send: SEND_ARBITRARY,
  // Selects, from the end, the send that a result or a receipt reports.
  sendIndex: fc.constantFrom(-1, -1, -1, -2, -3),
  delayMs: fc.nat(6 * MINUTE_MS),
});

const applyEvent = (state, { type, send, sendIndex, delayMs }) => {
  const { delivery, sends } = state;
  const now = state.now + delayMs;
  if (type === 'checkIn') {
    return {
      ...state,
      now,
      isCheckedIn: true,
      delivery: stopRetries(delivery, now),
    };
  }
  if (type === 'send' && delivery.nextAttemptAt !== null) {
    const at = Math.max(now, delivery.nextAttemptAt);
    const leased = leaseDelivery(delivery, LEASE_DURATION_MS, at);
    const entry = {
      ...send,
      at,
      leaseCount: leased.leaseCount,
      previousState: state,
    };
    return { ...state, now: at, delivery: leased, sends: [...sends, entry] };
  }
  const applyReport = { result: applySendResult, receipt: applyReceipt }[type];
  const reportedSend = sends.at(sendIndex);
  return applyReport && reportedSend
    ? { ...state, now, delivery: applyReport(delivery, reportedSend, now) }
    : state;
};

/** Calls `assertState(state, previousState)` after each random event. */
const assertEveryState = assertState =>
  fc.assert(
    fc.property(
      fc.array(EVENT_ARBITRARY, { maxLength: 50, size: 'max' }),
      events => {
        let state = {
          now: 0,
          delivery: createDelivery(0),
          sends: [],
          isCheckedIn: false,
        };
        for (const event of events) {
          const previousState = state;
          state = applyEvent(state, event);
          assertState(state, previousState);
        }
      },
    ),
    PROPERTY_OPTIONS,
  );

// A send that follows an expired lease or throttling repeats an attempt, so it is no retry.
const listRetries = sends =>
  sends.filter(
    ({ previousState }, index) =>
      previousState.delivery.attempts >
      sends[index - 1]?.previousState.delivery.attempts,
  );

test('a next attempt exists while queued, and otherwise only after a gateway failure', () => {
  assertEveryState(({ delivery: { status, nextAttemptAt, failureCause } }) => {
    if (status !== 'failed' || failureCause === 'number') {
      expect(nextAttemptAt !== null).toBe(status === 'queued');
    }
  });
});

test('a delivery fails only after 4 attempts, or 1 attempt and a check-in', () => {
  assertEveryState(({ delivery, sends, isCheckedIn }) => {
    expect(delivery.attempts).toBeLessThanOrEqual(sends.length);
    if (delivery.status === 'failed') {
      expect(delivery.attempts).toBeGreaterThanOrEqual(isCheckedIn ? 1 : 4);
    }
  });
});

test('retries keep their interval, and none follows a check-in or a fourth rejection of the number', () => {
  const extendedIntervalsMin = {
    gateway: 15,
    unclassified: 15,
    unknown: 120,
    number: Infinity,
  };
  assertEveryState(({ sends }) => {
    for (const { at, previousState } of listRetries(sends)) {
      const { attempts, failureCause } = previousState.delivery;
      const intervalMin = attempts < 4 ? 5 : extendedIntervalsMin[failureCause];
      expect(previousState.isCheckedIn).toBe(false);
      expect(at - previousState.sends.at(-1).at).toBeGreaterThanOrEqual(
        intervalMin * MINUTE_MS,
      );
    }
  });
});

test('status delivered is final and means that an SMS arrived', () => {
  assertEveryState(({ delivery }, previousState) => {
    if (previousState.delivery.status === 'delivered') {
      expect(delivery.status).toBe('delivered');
      expect(previousState.sends.some(send => send.isDelivered)).toBe(true);
    }
  });
});

test('"all is well" follows every alert that arrived and precedes no send', () => {
  assertEveryState(({ delivery, sends }) => {
    if (delivery.nextAttemptAt !== null) {
      expect(isRecoveryDue(delivery)).toBe(false);
    } else if (sends.some(send => send.isDelivered)) {
      expect(isRecoveryDue(delivery)).toBe(true);
    }
  });
});
