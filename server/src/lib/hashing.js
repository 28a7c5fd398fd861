import { createHmac, hash, timingSafeEqual } from 'node:crypto';

/** Returns the HMAC of `parts`; `purpose` keeps the uses of AUTH_SECRET apart. */
export const computeKeyedHash = ({ authSecret }, purpose, ...parts) =>
  createHmac('sha256', authSecret)
    .update([purpose, ...parts].join('\n'))
    .digest('base64url');

/** Tokens have 256 random bits, so they need no key and outlive a new AUTH_SECRET. */
export const hashToken = token => hash('sha256', token, 'base64url');

export const isHashEqual = (first, second) =>
  timingSafeEqual(
    Buffer.from(hashToken(first)),
    Buffer.from(hashToken(second)),
  );
