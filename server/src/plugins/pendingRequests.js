import { setTimeout as sleep } from 'node:timers/promises';

import { DomainError, SECOND_MS } from '@stillwell/domain';

// Below Fastify's hook timeout of 10 seconds.
const CLOSE_TIMEOUT_MS = 8 * SECOND_MS;
const POLL_INTERVAL_MS = 20;
const MAX_PIPELINED_REQUESTS = 16;

// One instance, because a stack trace per rejected request is costly.
const PIPELINE_LIMIT_ERROR = new DomainError(
  'rateLimited',
  `A connection may have at most ${MAX_PIPELINED_REQUESTS} pending requests`,
  { retryAfterMs: SECOND_MS },
);

/** Returns a live Map from each open socket of `app` to its Set of pending responses. */
export const trackPendingResponses = app => {
  const responsesBySocket = new Map();
  // Synchronous, so that the next hook's count excludes later pipelined requests.
  app.addHook('onRequest', ({ socket }, { raw: response }, done) => {
    if (!responsesBySocket.has(socket)) {
      responsesBySocket.set(socket, new Set());
      socket.on('close', () => responsesBySocket.delete(socket));
    }
    const responses = responsesBySocket.get(socket).add(response);
    response.on('close', () => responses.delete(response));
    done();
  });
  return responsesBySocket;
};

/**
 * Node stops reading pipelined requests only once their responses fill the
 * socket's buffer, so requests that wait for the database have no other bound.
 */
export const addPipelineLimit = (app, responsesBySocket) =>
  app.addHook('onRequest', ({ socket }, reply, done) => {
    const pendingCount = responsesBySocket.get(socket).size;
    done(pendingCount > MAX_PIPELINED_REQUESTS ? PIPELINE_LIMIT_ERROR : null);
  });

/** Makes app.close() finish the pending responses before it closes connections. */
export const addGracefulClose = (app, responsesBySocket) => {
  const hasPendingResponses = () =>
    [...responsesBySocket.values()].some(({ size }) => size > 0);
  app.addHook('preClose', async () => {
    const timeoutAt = performance.now() + CLOSE_TIMEOUT_MS;
    while (hasPendingResponses() && performance.now() < timeoutAt) {
      await sleep(POLL_INTERVAL_MS);
    }
  });
};
