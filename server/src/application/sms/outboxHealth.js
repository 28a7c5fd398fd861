import {
  GATEWAY_FAILURE_CAUSES,
  MINUTE_MS,
  SMS_KINDS,
} from '@stillwell/domain';
import { and, eq, gt, gte, inArray, lt, lte, max, or } from 'drizzle-orm';

import { deliveries } from '../../db/schema.js';
import { hasPendingDelivery } from './deliveries.js';

export const MAX_ALERT_DELAY_MS = MINUTE_MS;

// Throttling and crashes move nextAttemptAt without making an attempt.
const isFirstAttemptLate = now =>
  and(
    eq(deliveries.attempts, 0),
    lt(deliveries.createdAt, now - MAX_ALERT_DELAY_MS),
  );

export const hasLateAlertSms = (db, now) =>
  hasPendingDelivery(
    db,
    ['alert'],
    or(
      lt(deliveries.nextAttemptAt, now - MAX_ALERT_DELAY_MS),
      isFirstAttemptLate(now),
    ),
  );

const findLastAcceptanceTime = async (db, now) => {
  const [{ acceptedAt }] = await db
    .select({ acceptedAt: max(deliveries.acceptedAt) })
    .from(deliveries)
    .where(lte(deliveries.acceptedAt, now));
  return acceptedAt ?? 0;
};

/**
 * Returns true if the gateway failed or keeps throttling a pending SMS, and has
 * accepted none since it was queued or, for an alert, since its last attempt.
 * Some gateways report a bad number like an outage, and the retries of one
 * notice to such a number must not keep the monitor failing for days.
 */
export const isGatewayFailing = async (db, now) => {
  const acceptedAt = await findLastAcceptanceTime(db, now);
  return hasPendingDelivery(
    db,
    SMS_KINDS,
    and(
      or(
        inArray(deliveries.failureCause, GATEWAY_FAILURE_CAUSES),
        and(gt(deliveries.leaseCount, 1), isFirstAttemptLate(now)),
      ),
      or(
        gte(deliveries.createdAt, acceptedAt),
        and(
          eq(deliveries.kind, 'alert'),
          gte(deliveries.lastAttemptAt, acceptedAt),
        ),
      ),
    ),
  );
};
