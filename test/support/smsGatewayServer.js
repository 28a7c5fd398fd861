import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { listenOnLoopback } from './ports.js';

/** Enables the receipt URL for a whole gateway account. */
export const GATEWAY_ACCOUNT_RECEIPT_ENVIRONMENT = {
  SMS_GATEWAY_MESSAGE_ID_FIELD: 'messageId',
  SMS_GATEWAY_RECEIPT_ID_FIELD: 'messageId',
  SMS_GATEWAY_RECEIPT_SECRET: 'receipt-secret-that-protects-nothing',
};

export const respondWith = (status, body) => response =>
  response.writeHead(status).end(body);

/** Reports `status` to the receipt URL of an SMS attempt. */
export const sendReceipt = (status, { receiptUrl }) =>
  fetch(`${receiptUrl}?status=${status}`);

/**
 * Starts an HTTP SMS gateway on loopback. It appends each request to `requests`
 * and handles it with `respond(response, request)`, which a test may replace.
 */
export const startSmsGatewayServer = async () => {
  const server = createServer();
  const url = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  const gateway = {
    url,
    urlTemplate: `${url}/send?to={to}&text={text}&receiptUrl={receiptUrl}`,
    requests: [],
    respond: (response, { messageId }) =>
      response.writeHead(202).end(JSON.stringify({ messageId })),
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
      messageId: randomUUID(),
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
