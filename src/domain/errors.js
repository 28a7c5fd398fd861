/**
 * A rejected input or action. `code` is the API error code and `field` names the
 * input at fault. Rate limits set `retryAfterMs` and, for logs, `limitNames`.
 */
export class DomainError extends Error {
  constructor(code, message, { field, retryAfterMs, limitNames } = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.field = field;
    this.retryAfterMs = retryAfterMs;
    this.limitNames = limitNames;
  }
}
