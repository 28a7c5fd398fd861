/**
 * Returns the latest plausible expiry of a row that lives for `lifetimeMs`. It
 * allows for skew between instances; a later one was written by a wrong clock.
 */
export const getMaxExpiryTime = (lifetimeMs, now) => now + 2 * lifetimeMs;

export const isUnexpired = (expiresAt, lifetimeMs, now) =>
  expiresAt > now && expiresAt <= getMaxExpiryTime(lifetimeMs, now);
