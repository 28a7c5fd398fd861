export const SENT = { outcome: 'sent' };
export const THROTTLED = { outcome: 'rejected', rejectionCause: 'throttling' };
