import { createServer } from 'node:http';

import { createApiClient } from '../../src/adapters/apiClient.js';
import { listenOnLoopback } from '../../test/support/ports.js';

const sendRequestTo = async (handleRequest, timeoutMs) => {
  const server = createServer(handleRequest);
  const apiUrl = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  return createApiClient({ apiUrl, fetch, timeoutMs })
    .sendRequest({ path: '/cycle' })
    .finally(() => server.close().closeAllConnections());
};

test.each([
  ['before the headers', () => {}],
  ['in the body', (request, response) => response.write('{')],
])('a response that hangs %s times out', async (_, handleRequest) => {
  await expect(sendRequestTo(handleRequest, 100)).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('an API error keeps its status, code, field and Retry-After', async () => {
  const sendError = (request, response) =>
    response
      .writeHead(429, { 'retry-after': 90 })
      .end(JSON.stringify({ code: 'rateLimited', field: 'code' }));
  await expect(sendRequestTo(sendError)).rejects.toMatchObject({
    status: 429,
    code: 'rateLimited',
    field: 'code',
    retryAfterMs: 90_000,
  });
});
