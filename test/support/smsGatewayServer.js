import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { listenOnLoopback } from './ports.js';

export const respondWith = (status, body) => response =>
  response.writeHead(status).end(body);

/**
 * Starts an HTTP SMS gateway on loopback. It appends each request to `requests`
 * and answers it with `respond(response, request)`, which a test may replace.
 */
export const startSmsGatewayServer = async () => {
  const server = createServer();
  const url = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  const gateway = {
    url,
    urlTemplate: `${url}/send?to={to}&text={text}&receiptUrl={receiptUrl}`,
    requests: [],
    respond: respondWith(202),
    listTexts: phoneE164 =>
      gateway.requests
        .filter(({ query }) => query.to === phoneE164)
        .map(({ query }) => query.text),
    close: () => {
      server.close().closeAllConnections();
      return once(server, 'close');
    },
  };
  server.on('request', async (message, response) => {
    const request = {
      method: message.method,
      headers: message.headers,
      query: Object.fromEntries(new URL(message.url, url).searchParams),
      body: message.method === 'GET' ? null : await readText(message),
    };
    gateway.requests.push(request);
    gateway.respond(response, request);
  });
  return gateway;
};
