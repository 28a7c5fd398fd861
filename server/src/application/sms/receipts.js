import { DomainError, SMS_KINDS } from '@stillwell/domain';
import { and, eq, gt, lte } from 'drizzle-orm';
import pRetry from 'p-retry';

import { deliveries } from '../../db/schema.js';
import { hasPendingDelivery } from './deliveries.js';
import { recordReceipt } from './outbox.js';
import { decodeDeliveryId } from './receiptUrls.js';

// Excludes the number, code or text that a misconfigured field would hold.
const LOGGABLE_STATUS = /^(-?\d{1,3}|[a-z_:.-]{1,32})$/;

// About 1.5 seconds in total.
const LOOKUP_RETRY_OPTIONS = {
  retries: 5,
  minTimeout: 50,
  shouldRetry: ({ error }) => error instanceof DomainError,
};

export const logUnreadableReceipt = ({ logger }, reason) =>
  logger.warn({ reason }, 'Receipt is unreadable');

/** Returns {isDelivered, messageId}, or null unless `fields` has a final status. */
const parseFinalReceipt = (context, fields) => {
  const { status, gatewayStatus, messageId } =
    context.smsSender.parseReceipt(fields);
  if (status !== null) {
    return { isDelivered: status === 'delivered', messageId };
  }
  if (gatewayStatus === null) {
    logUnreadableReceipt(
      context,
      'No value at SMS_GATEWAY_RECEIPT_STATUS_FIELD',
    );
  } else {
    context.logger.info(
      { gatewayStatus: gatewayStatus.match(LOGGABLE_STATUS)?.[0] },
      'Receipt status is neither delivered nor failed',
    );
  }
  return null;
};

const findDelivery = async (db, condition) =>
  (await db.select().from(deliveries).where(condition)).at(-1);

/** Applies the gateway's `fields` to the send that the verified URL `parameters` name. */
export const handleMessageReceipt = async (context, fields, parameters) => {
  const id = decodeDeliveryId(parameters.id);
  const leaseCount = Number(parameters.leaseCount);
  const receipt = parseFinalReceipt(context, fields);
  const delivery =
    receipt && (await findDelivery(context.db, eq(deliveries.id, id)));
  if (delivery) {
    await recordReceipt(context, delivery, { ...receipt, leaseCount });
  }
};

/**
 * A receipt can arrive before its send's result stores `messageId`, so the
 * lookup waits for the sends in flight. If they take too long it throws, and
 * the 503 makes the gateway repeat the receipt.
 */
const findDeliveryByMessageId = async ({ db, clock }, messageId) => {
  const receivedAt = clock.now();
  const hasMessageId = eq(deliveries.messageId, messageId);
  const wasInFlight = and(
    eq(deliveries.isLeased, true),
    lte(deliveries.lastAttemptAt, receivedAt),
    gt(deliveries.nextAttemptAt, receivedAt),
  );
  const findDeliveryOrThrowIfPending = async () => {
    const isResultPending = await hasPendingDelivery(
      db,
      SMS_KINDS,
      wasInFlight,
    );
    const delivery = await findDelivery(db, hasMessageId);
    if (!delivery && isResultPending) {
      throw new DomainError('smsUnavailable', 'messageId is not stored yet');
    }
    return delivery;
  };
  return (
    (await findDelivery(db, hasMessageId)) ??
    pRetry(findDeliveryOrThrowIfPending, LOOKUP_RETRY_OPTIONS)
  );
};

/** Applies `fields` from the gateway account's one receipt URL, by message id. */
export const handleGatewayAccountReceipt = async (context, fields) => {
  const receipt = parseFinalReceipt(context, fields);
  if (receipt?.messageId === null) {
    logUnreadableReceipt(context, 'No value at SMS_GATEWAY_RECEIPT_ID_FIELD');
    return;
  }
  const delivery =
    receipt && (await findDeliveryByMessageId(context, receipt.messageId));
  if (delivery) {
    const { leaseCount } = delivery;
    await recordReceipt(context, delivery, { ...receipt, leaseCount });
  }
};
