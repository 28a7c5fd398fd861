/** A fake of the server's push gateway, which queues each push and can reject a token. */
export const createFakeServerPushGateway = () => {
  const queue = [];
  const rejectedTokens = new Set();
  return {
    send: async (deviceToken, reminder) => {
      if (rejectedTokens.has(deviceToken)) {
        throw new Error('deviceToken was rejected');
      }
      queue.push({ ...reminder, deviceToken });
    },

    rejectToken: deviceToken => rejectedTokens.add(deviceToken),
    drainQueue: () => queue.splice(0),
    reset: () => {
      queue.length = 0;
      rejectedTokens.clear();
    },
  };
};
