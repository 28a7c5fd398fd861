/** Returns {phoneE164, isSent} while a requested code may be valid, or null. */
export const selectCodeRequest = ({ drafts: { codeRequest } }, now) =>
  codeRequest?.expiresAt > now ? codeRequest : null;

/** Returns when the last 429 for a code of `phoneE164` ends, or 0 without one. */
export const selectCodeRateLimitEnd = (
  { drafts: { codeRateLimit } },
  phoneE164,
) =>
  phoneE164 && codeRateLimit?.phoneE164 === phoneE164
    ? codeRateLimit.endsAt
    : 0;
