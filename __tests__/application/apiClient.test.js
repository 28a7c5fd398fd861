import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApiClient } from '../../src/adapters/apiClient.js';

const sendRequestTo = async (handleRequest, timeoutMs) => {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const apiUrl = `http://127.0.0.1:${server.address().port}`;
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
