import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

const SECRET_BYTE_COUNT = 32;

export const generateSecret = () =>
  randomBytes(SECRET_BYTE_COUNT).toString('base64url');

/** Returns the HMAC of `parts`; `purpose` separates the uses of one `secret`. */
export const computeHmac = (secret, purpose, ...parts) =>
  createHmac('sha256', secret)
    .update([purpose, ...parts].join('\n'))
    .digest('base64url');

/** Like computeHmac, with AUTH_SECRET as the secret. */
export const computeKeyedHash = ({ authSecret }, purpose, ...parts) =>
  computeHmac(authSecret, purpose, ...parts);

/** Tokens have 256 random bits, so they need no key and outlive a new AUTH_SECRET. */
export const hashToken = token => hash('sha256', token, 'base64url');

export const isHashEqual = (firstHash, secondHash) =>
  timingSafeEqual(
    Buffer.from(hashToken(firstHash)),
    Buffer.from(hashToken(secondHash)),
  );
