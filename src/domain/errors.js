/**
 * A refused input or action. `code` is the API error code, `field` names the
 * input at fault and `retryAfterMs` is set by rate limits.
 */
export class DomainError extends Error {
  constructor(code, message, { field, retryAfterMs } = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.field = field;
    this.retryAfterMs = retryAfterMs;
  }
}
