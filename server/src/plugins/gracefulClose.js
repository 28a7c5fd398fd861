import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@stillwell/domain';

// Below Fastify's hook timeout of 10 seconds.
const MAX_WAIT_MS = 8 * SECOND_MS;
const POLL_INTERVAL_MS = 20;

/** Makes app.close() answer the requests in flight before it closes connections. */
export const addGracefulClose = app => {
  let requestCount = 0;
  app.server.on('request', (request, response) => {
    requestCount += 1;
    response.on('close', () => {
      requestCount -= 1;
    });
  });
  app.addHook('preClose', async () => {
    const deadline = performance.now() + MAX_WAIT_MS;
    while (requestCount > 0 && performance.now() < deadline) {
      await sleep(POLL_INTERVAL_MS);
    }
  });
};
