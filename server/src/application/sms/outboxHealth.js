import {
  AMBIGUOUS_FAILURE_CAUSES,
  GATEWAY_FAILURE_CAUSES,
  MAX_RETRY_AGE_MS,
  MINUTE_MS,
  SMS_KINDS,
} from '@stillwell/domain';
import {
  and,
  eq,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  lte,
  max,
  or,
  sql,
} from 'drizzle-orm';

import { contacts, deliveries } from '../../db/schema.js';
import { hasPendingDelivery } from './deliveries.js';

export const MAX_ALERT_DELAY_MS = MINUTE_MS;
const MIN_REJECTED_NUMBER_COUNT = 2;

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
 * Returns true if the gateway failed or keeps throttling a pending SMS that was
 * queued or, for an alert, last attempted since `acceptedAt`.
 */
const hasGatewayFailure = (db, acceptedAt, now) =>
  hasPendingDelivery(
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

const listRejectedNumbers = async (db, indexName, ...conditions) => {
  const rows = await db
    .selectDistinct({ phoneE164: deliveries.phoneE164 })
    .from(deliveries, { forceIndex: indexName })
    .where(
      and(
        isNull(deliveries.acceptedAt),
        isNotNull(deliveries.phoneE164),
        inArray(deliveries.failureCause, AMBIGUOUS_FAILURE_CAUSES),
        ...conditions,
      ),
    )
    .limit(MIN_REJECTED_NUMBER_COUNT);
  return rows.map(({ phoneE164 }) => phoneE164);
};

const IS_NOTICE_SENT = sql`(select ${contacts.noticeSentAt} from ${contacts} where ${contacts.id} = ${deliveries.contactId}) is not null`;

/**
 * Returns true if one bad number cannot explain the rejections after `startAt`:
 * they concern two numbers, or a new alert to a contact whose notice was sent.
 */
const hasUnexplainedRejections = async (db, startAt) => {
  const listNewRejections = (...conditions) =>
    listRejectedNumbers(
      db,
      'sms_deliveries_accepted',
      gt(deliveries.createdAt, startAt),
      ...conditions,
    );
  const isAlert = eq(deliveries.kind, 'alert');
  const rejectedNumbers = new Set([
    ...(await listNewRejections()),
    ...(await listRejectedNumbers(
      db,
      'sms_deliveries_due',
      isAlert,
      isNotNull(deliveries.nextAttemptAt),
      gt(deliveries.lastAttemptAt, startAt),
    )),
  ]);
  return (
    rejectedNumbers.size >= MIN_REJECTED_NUMBER_COUNT ||
    (await listNewRejections(isAlert, IS_NOTICE_SENT)).length > 0
  );
};

/** Returns true if the failures since the last accepted SMS point to the gateway. */
export const isGatewayFailing = async (db, now) => {
  const acceptedAt = await findLastAcceptanceTime(db, now);
  return (
    (await hasGatewayFailure(db, acceptedAt, now)) ||
    hasUnexplainedRejections(db, Math.max(acceptedAt, now - MAX_RETRY_AGE_MS))
  );
};
