// Some gateways accept a receipt URL of at most 100 characters, so it holds the
// delivery's UUID in base64url and a truncated signature.
import { DomainError } from '@stillwell/domain';
import { parse, stringify, validate } from 'uuid';

import { computeKeyedHash, isHashEqual } from '../../lib/hashing.js';

const ENCODED_UUID_LENGTH = 22;
// 96 bits.
const MIN_SIGNATURE_LENGTH = 16;

const encodeDeliveryId = id =>
  validate(id) ? Buffer.from(parse(id)).toString('base64url') : id;

export const decodeDeliveryId = id =>
  id.length === ENCODED_UUID_LENGTH
    ? stringify(Buffer.from(id, 'base64url'))
    : id;

const computeSignature = (config, encodedId, leaseCount, length = 0) =>
  computeKeyedHash(config, 'receipt', encodedId, leaseCount).slice(
    0,
    Math.max(length, MIN_SIGNATURE_LENGTH),
  );

/** The URL names one send, so a late receipt cannot fail a later attempt. */
export const buildReceiptUrl = (config, { id, leaseCount }) => {
  const encodedId = encodeDeliveryId(id);
  const signature = computeSignature(config, encodedId, leaseCount);
  return `${config.publicUrl}/sms/receipts/${encodedId}/${leaseCount}/${signature}`;
};

export const verifyMessageReceiptUrl = (
  config,
  { id, leaseCount, signature },
) => {
  const expected = computeSignature(config, id, leaseCount, signature.length);
  if (!isHashEqual(signature, expected)) {
    throw new DomainError('forbidden', 'signature does not match');
  }
};

export const verifyGatewayAccountReceiptUrl = ({ smsGateway }, { secret }) => {
  if (
    !smsGateway.receiptSecret ||
    !isHashEqual(secret, smsGateway.receiptSecret)
  ) {
    throw new DomainError('forbidden', 'secret does not match');
  }
};
