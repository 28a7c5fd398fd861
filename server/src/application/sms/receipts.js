import { applyReceipt, DomainError } from '@stillwell/domain';
import { eq } from 'drizzle-orm';

import { deliveries } from '../../db/schema.js';
import { computeKeyedHash, isHashEqual } from '../../lib/hashing.js';
import { updateDeliveries } from './outbox.js';

const signReceipt = (config, { id, leaseCount }) =>
  computeKeyedHash(config, 'receipt', id, leaseCount);

/** The URL names one send, so a late receipt cannot fail a later attempt. */
export const buildReceiptUrl = (config, delivery) =>
  `${config.publicUrl}/sms/receipts/${delivery.id}/${delivery.leaseCount}/${signReceipt(config, delivery)}`;

/** Applies the gateway's `fields` to the send that the URL `parameters` name. */
export const recordReceipt = async (context, parameters, fields) => {
  const { db, config, smsSender } = context;
  if (!isHashEqual(parameters.signature, signReceipt(config, parameters))) {
    throw new DomainError('forbidden', 'signature does not match');
  }
  const status = smsSender.parseReceipt(fields);
  if (status === null) {
    return;
  }
  const targets = await db
    .select()
    .from(deliveries)
    .where(eq(deliveries.id, parameters.id));
  if (targets.length === 0) {
    return;
  }
  const receipt = {
    leaseCount: Number(parameters.leaseCount),
    isDelivered: status === 'delivered',
  };
  await updateDeliveries(context, targets, (row, now) =>
    applyReceipt(row, receipt, now),
  );
};
