/** An SmsSender that records messages in memory and can fail per number. */
export const createFakeSmsSender = clock => {
  const attempts = [];
  const failuresByNumber = new Map();
  return {
    send: async message => {
      const outcome = failuresByNumber.get(message.to) ?? 'sent';
      const messageId = `fake-${attempts.length + 1}`;
      attempts.push({ ...message, outcome, messageId, at: clock.now() });
      return outcome === 'sent' ? { outcome, messageId } : { outcome };
    },
    parseReceipt: ({ status }) => status ?? null,

    /** `outcome` is rejected, unknown, or null to let sends succeed again. */
    setFailure: (phoneE164, outcome) =>
      outcome
        ? failuresByNumber.set(phoneE164, outcome)
        : failuresByNumber.delete(phoneE164),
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
    },
  };
};
