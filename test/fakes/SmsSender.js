const NUMBER_FAILURES = {
  rejected: { outcome: 'rejected', rejectionCause: 'number' },
  unknown: { outcome: 'unknown' },
};

const GATEWAY_FAILURES = {
  rejected: { outcome: 'rejected', rejectionCause: 'gateway' },
  throttled: { outcome: 'rejected', rejectionCause: 'throttling' },
  unknown: { outcome: 'unknown' },
};

/** An SmsSender that records messages in memory and can fail for one number or for all. */
export const createFakeSmsSender = clock => {
  const attempts = [];
  const failuresByNumber = new Map();
  let gatewayFailure = null;
  return {
    send: async message => {
      const messageId = `fake-${attempts.length + 1}`;
      const failure =
        GATEWAY_FAILURES[gatewayFailure] ??
        NUMBER_FAILURES[failuresByNumber.get(message.to)];
      const result = failure ?? { outcome: 'sent', messageId };
      attempts.push({ ...message, ...result, messageId, at: clock.now() });
      return result;
    },
    parseReceipt: ({ status = null, messageId = null }) => ({
      status,
      gatewayStatus: status,
      messageId,
    }),

    /** `outcome` is rejected, unknown, or null to let sends succeed again. */
    setFailure: (phoneE164, outcome) =>
      outcome
        ? failuresByNumber.set(phoneE164, outcome)
        : failuresByNumber.delete(phoneE164),
    /** Fails every send; `failure` is rejected, throttled, unknown or null. */
    setGatewayFailure: failure => {
      gatewayFailure = failure;
    },
    getGatewayFailure: () => gatewayFailure,
    listFailingNumbers: () => [...failuresByNumber.keys()],
    listAttempts: phoneE164 =>
      attempts.filter(({ to }) => !phoneE164 || to === phoneE164),
    /** Lists the texts that reached `phoneE164`. */
    listTexts: phoneE164 =>
      attempts
        .filter(({ to, outcome }) => to === phoneE164 && outcome === 'sent')
        .map(({ text }) => text),
    reset: () => {
      attempts.length = 0;
      failuresByNumber.clear();
      gatewayFailure = null;
    },
  };
};
