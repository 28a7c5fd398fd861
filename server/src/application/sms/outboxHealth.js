import {
  GATEWAY_FAILURE_CAUSES,
  MINUTE_MS,
  SMS_KINDS,
} from '@stillwell/domain';
import { and, eq, gte, inArray, lt, lte, max, or } from 'drizzle-orm';

import { deliveries } from '../../db/schema.js';
import { hasPendingDelivery } from './deliveries.js';

export const MAX_ALERT_DELAY_MS = MINUTE_MS;

export const hasLateAlertSms = (db, now) => {
  const cutoffAt = now - MAX_ALERT_DELAY_MS;
  return hasPendingDelivery(
    db,
    ['alert'],
    or(
      lt(deliveries.nextAttemptAt, cutoffAt),
      // Throttling and crashes move nextAttemptAt without making an attempt.
      and(eq(deliveries.attempts, 0), lt(deliveries.createdAt, cutoffAt)),
    ),
  );
};

const findLastAcceptanceTime = async (db, now) => {
  const [{ acceptedAt }] = await db
    .select({ acceptedAt: max(deliveries.acceptedAt) })
    .from(deliveries)
    .where(lte(deliveries.acceptedAt, now));
  return acceptedAt ?? 0;
};

/**
 * Returns true if an SMS awaits a retry after a gateway failure, and no SMS was
 * accepted since it was queued or, for an alert, since its last attempt. Some
 * gateways report a bad number like an outage, and the retries of one notice to
 * such a number must not keep the monitor failing for days.
 */
export const isGatewayFailing = async (db, now) => {
  const acceptedAt = await findLastAcceptanceTime(db, now);
  return hasPendingDelivery(
    db,
    SMS_KINDS,
    and(
      inArray(deliveries.failureCause, GATEWAY_FAILURE_CAUSES),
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
