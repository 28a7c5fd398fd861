// Runs each example of docs/sms-gateways.md against a gateway with its contract.
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { MINUTE_MS, SECOND_MS } from '@stillwell/domain';

import {
  GRACE_END_MS,
  listAlertDeliveries,
} from '../../../test/support/alertScenario.js';
import { setUpHttpGateway } from '../../../test/support/setUpHttpGateway.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import { respondWith } from '../../../test/support/smsGatewayServer.js';
import { createMonitoredUser } from '../../../test/support/testClient.js';

const server = setUpTestServer();
const connectGateway = setUpHttpGateway(server);
const GUIDE = readFileSync('docs/sms-gateways.md', 'utf8');
const SECRET = 'x'.repeat(32);
const CONTACT_PHONE = '+821012345678';
const KOREAN_BODY = '전화해 주세요. 문을 두드려 주세요. 🏠';

const readExample = heading =>
  parseEnv(
    GUIDE.split(`### ${heading}\n`)[1]
      .match(/```sh\n(.*?)```/s)[1]
      .replaceAll('replace-me', SECRET),
  );

const parseForm = ({ body }) => Object.fromEntries(new URLSearchParams(body));

const postForm = (url, fields) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields) });

const replaceNonAscii = text => text.replace(/[^ -~]/gu, '?');

const respondWithSegmentStatuses = (...statuses) =>
  respondWith(
    200,
    JSON.stringify({ messages: statuses.map(status => ({ status })) }, null, 2),
  );

// `parseRequest` returns the {to, text, receiptUrl} that the gateway would send.
const CONTRACTS = [
  {
    heading: 'Rejection by status',
    expectedTo: CONTACT_PHONE,
    parseRequest: request => {
      const { To, Body, StatusCallback } = parseForm(request);
      return { to: To, text: Body, receiptUrl: StatusCallback };
    },
    acceptSms: respondWith(201, '{"sid": "SM1", "status": "queued"}'),
    rejectSms: respondWith(401, '{"code": 20003, "status": 401}'),
    throttleSms: respondWith(429, '{"code": 20429, "status": 429}'),
    sendReceipt: ({ receiptUrl }, isDelivered) =>
      postForm(receiptUrl, {
        MessageStatus: isDelivered ? 'delivered' : 'undelivered',
      }),
  },
  {
    heading: 'Rejection inside a 2xx',
    expectedTo: '821012345678',
    parseRequest: request => {
      const { to, text, type, callback } = parseForm(request);
      return {
        to,
        text: type === 'unicode' ? text : replaceNonAscii(text),
        receiptUrl: callback.slice(0, 100),
      };
    },
    acceptSms: respondWithSegmentStatuses('0', '0'),
    rejectSms: respondWithSegmentStatuses('0', '9'),
    throttleSms: respondWithSegmentStatuses('1', '1'),
    sendReceipt: async ({ receiptUrl }, isDelivered) => {
      await fetch(`${receiptUrl}?status=delivered`);
      return fetch(
        `${receiptUrl}?status=${isDelivered ? 'delivered' : 'expired'}`,
      );
    },
  },
  {
    heading: 'One receipt URL per account',
    expectedTo: CONTACT_PHONE,
    parseRequest: ({ body, messageId }) => {
      const { phoneNumbers, message } = JSON.parse(body);
      return { to: phoneNumbers[0], text: message, messageId };
    },
    acceptSms: (response, { messageId }) =>
      response
        .writeHead(202)
        .end(JSON.stringify({ id: messageId, state: 'Pending' })),
    rejectSms: respondWith(503, '{"message": "queue limit exceeded"}'),
    sendReceipt: ({ messageId }, isDelivered) =>
      fetch(`${server.url}/sms/receipts/${SECRET}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({
          event: isDelivered ? 'sms:delivered' : 'sms:failed',
          payload: { messageId },
        }),
      }),
  },
  {
    heading: 'Hexadecimal text and a fixed receipt response',
    expectedTo: '821012345678',
    expectedReceiptResponse: 'ACK/Jasmin',
    parseRequest: ({ query: { to, content = '', coding, ...query } }) => ({
      to,
      // A request with both fields yields a wrong text.
      text:
        replaceNonAscii(content) +
        new TextDecoder(coding === '8' ? 'utf-16be' : 'latin1').decode(
          Buffer.from(query['hex-content'] ?? '', 'hex'),
        ),
      receiptUrl: query['dlr-url'],
    }),
    acceptSms: respondWith(200, 'Success "1"'),
    rejectSms: respondWith(403, 'Error "Cannot charge submit_sm"'),
    sendReceipt: ({ receiptUrl }, isDelivered) =>
      postForm(receiptUrl, {
        message_status: isDelivered ? 'DELIVRD' : 'UNDELIV',
      }),
  },
  {
    heading: 'National numbers',
    expectedTo: '01012345678',
    parseRequest: request => {
      const { receiver, msg, callback } = parseForm(request);
      return { to: receiver, text: msg, receiptUrl: callback };
    },
    acceptSms: respondWith(200, '{"result_code":"1","msg_id":"1"}'),
    rejectSms: respondWith(200, '{"result_code":-101}'),
    sendReceipt: ({ receiptUrl }, isDelivered) =>
      postForm(receiptUrl, { status: isDelivered ? 'delivered' : 'failed' }),
  },
];

/** Sends one alert through the gateway of `contract`, which responds with `respond`. */
const sendAlert = async (contract, respond, messageBody = KOREAN_BODY) => {
  const client = await createMonitoredUser(server, {
    contactPhones: [CONTACT_PHONE],
    messageBody,
  });
  const gateway = connectGateway(readExample(contract.heading));
  gateway.respond = respond;
  await server.advanceTime(GRACE_END_MS);
  gateway.respond = contract.acceptSms;
  return {
    getLastSms: () => contract.parseRequest(gateway.requests.at(-1)),
    getDelivery: async () => (await listAlertDeliveries(client))[0],
  };
};

describe.each(CONTRACTS)('$heading', contract => {
  const {
    acceptSms,
    rejectSms,
    sendReceipt,
    expectedReceiptResponse = '{}',
  } = contract;

  test.each(['Please call & knock.', KOREAN_BODY])(
    'sends "%s" intact',
    async messageBody => {
      const { getLastSms, getDelivery } = await sendAlert(
        contract,
        acceptSms,
        messageBody,
      );
      expect(getLastSms()).toMatchObject({
        to: contract.expectedTo,
        text: `[Mina] ${messageBody} (Last check-in: Jan 7, 12:00 PM UTC)`,
      });
      expect((await getDelivery()).status).toBe('sent');
    },
  );

  test('retries after a rejection and a failed receipt until delivered', async () => {
    const { getLastSms, getDelivery } = await sendAlert(contract, rejectSms);
    expect(await getDelivery()).toMatchObject({
      status: 'queued',
      attempts: 1,
    });

    await server.advanceTime(5 * MINUTE_MS);
    const response = await sendReceipt(getLastSms(), false);
    expect([response.status, await response.text()]).toEqual([
      200,
      expectedReceiptResponse,
    ]);
    expect(await getDelivery()).toMatchObject({
      status: 'queued',
      attempts: 2,
    });

    await server.advanceTime(5 * MINUTE_MS);
    await sendReceipt(getLastSms(), true);
    expect(await getDelivery()).toMatchObject({
      status: 'delivered',
      attempts: 3,
    });
  });
});

test.each(CONTRACTS.filter(({ throttleSms }) => throttleSms))(
  '$heading: throttling consumes no attempt',
  async contract => {
    const { getDelivery } = await sendAlert(contract, contract.throttleSms);
    expect(await getDelivery()).toMatchObject({
      status: 'queued',
      attempts: 0,
    });
    await server.advanceTime(SECOND_MS);
    expect(await getDelivery()).toMatchObject({ status: 'sent', attempts: 1 });
  },
);
