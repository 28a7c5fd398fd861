/** The server's push gateway: queues each push, and refuses chosen tokens. */
export const createFakeServerPushGateway = () => {
  const queue = [];
  const refusedTokens = new Set();
  return {
    send: async (deviceToken, reminder) => {
      if (refusedTokens.has(deviceToken)) {
        throw new Error('deviceToken was refused');
      }
      queue.push({ ...reminder, deviceToken });
    },

    refuseToken: deviceToken => refusedTokens.add(deviceToken),
    drainQueue: () => queue.splice(0),
    reset: () => {
      queue.length = 0;
      refusedTokens.clear();
    },
  };
};
