import { countSmsSegments } from '@stillwell/domain';

import { buildReceiptUrl } from './receiptUrls.js';

/**
 * Sends one SMS and resolves to the SmsSender's result; it never throws. An SMS
 * outside the outbox has no `id`. A gateway still expects a working receipt
 * URL, so it gets one that names no row.
 */
export const sendSms = async (
  { config, smsSender, logger, metrics },
  { kind, phoneE164, text, id = kind, leaseCount = 0 },
) => {
  const receiptUrl = buildReceiptUrl(config, { id, leaseCount });
  const result = await smsSender
    .send({ to: phoneE164, text, receiptUrl })
    .catch(error => ({ outcome: 'unknown', reason: error.name }));
  const { outcome, rejectionCause, reason } = result;
  metrics.smsAttempts.inc({ kind, outcome });
  if (outcome === 'sent') {
    metrics.smsSegments.inc({ kind }, countSmsSegments(text));
  } else {
    logger.warn(
      { deliveryId: id, kind, outcome, rejectionCause, reason },
      'SMS attempt failed',
    );
  }
  return result;
};
