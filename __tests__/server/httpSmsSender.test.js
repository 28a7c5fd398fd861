import { DEV_ENVIRONMENT } from '../../dev/environment.js';
import { createHttpSmsSender } from '../../server/src/adapters/httpSmsSender.js';
import { readConfig } from '../../server/src/config/index.js';
import {
  respondWith,
  startSmsGatewayServer,
} from '../../test/support/smsGatewayServer.js';

const MESSAGE = {
  to: '+12015550111',
  text: '[미나] a&b=c + 100% #1 "quoted" \\ $& {to} {text}\n🏠',
  receiptUrl: 'http://127.0.0.1/sms/receipts/id/1/signature',
};
const BODY_TEMPLATE =
  '{"to":"{to}","text":"{text}","receiptUrl":"{receiptUrl}"}';
let gateway;

const createSender = variables =>
  createHttpSmsSender(
    readConfig({
      ...DEV_ENVIRONMENT,
      DATABASE_URL: 'mysql://127.0.0.1/unused',
      SMS_GATEWAY_URL: gateway.urlTemplate,
      ...variables,
    }).smsGateway,
  );

const captureRequest = async (variables, message = MESSAGE) => {
  await createSender(variables).send(message);
  return gateway.requests[0];
};

beforeEach(async () => {
  gateway = await startSmsGatewayServer();
});

afterEach(() => gateway.close());

describe('request', () => {
  test('by GET escapes each value', async () => {
    const { method, query } = await captureRequest();
    expect([method, query]).toEqual(['GET', MESSAGE]);
  });

  test('as a form escapes each value', async () => {
    const { headers, body } = await captureRequest({
      SMS_GATEWAY_URL: gateway.url,
      SMS_GATEWAY_BODY: BODY_TEMPLATE,
      SMS_GATEWAY_BODY_FORMAT: 'form',
    });
    expect(headers['content-type']).toBe('application/x-www-form-urlencoded');
    expect(Object.fromEntries(new URLSearchParams(body))).toEqual(MESSAGE);
  });

  test('as JSON fills nested values and keeps the constants', async () => {
    const { headers, body } = await captureRequest({
      SMS_GATEWAY_URL: gateway.url,
      SMS_GATEWAY_BODY:
        '{"messages":[{"to":["{toDigits}"],"text":"{text}"}],"priority":1}',
    });
    expect(headers['content-type']).toBe('application/json');
    expect(JSON.parse(body)).toEqual({
      messages: [{ to: ['12015550111'], text: MESSAGE.text }],
      priority: 1,
    });
  });

  test('carries the configured headers', async () => {
    const { headers } = await captureRequest({
      SMS_GATEWAY_BODY: BODY_TEMPLATE,
      SMS_GATEWAY_HEADERS:
        '{"Authorization":"Bearer key","Content-Type":"application/vnd.sms+json"}',
    });
    expect(headers).toMatchObject({
      authorization: 'Bearer key',
      'content-type': 'application/vnd.sms+json',
    });
  });

  test.each([
    ['[Mina] Call me!\n', undefined],
    ['It’s Mina', '2'],
    ['`Mina`', '2'],
    ['🏠', '2'],
  ])('for the text %j has the coding %s', async (text, coding) => {
    const { query } = await captureRequest(
      { SMS_GATEWAY_UNICODE_QUERY: 'coding=2' },
      { ...MESSAGE, text },
    );
    expect(query.coding).toBe(coding);
  });

  test('adds the configured query to the receipt URL', async () => {
    const { query } = await captureRequest({
      SMS_GATEWAY_RECEIPT_QUERY: 'status=%d',
    });
    expect(query.receiptUrl).toBe(`${MESSAGE.receiptUrl}?status=%d`);
  });
});

describe('outcome', () => {
  test.each([
    ['200', 'sent', respondWith(200)],
    ['204', 'sent', respondWith(204)],
    ['302', 'rejected', respondWith(302)],
    ['429', 'rejected', respondWith(429)],
    ['500', 'rejected', respondWith(500)],
    ['504', 'unknown', respondWith(504)],
    ['a reset', 'unknown', response => response.socket.resetAndDestroy()],
    [
      '200 with a cut body',
      'sent',
      response => response.write('{', () => response.socket.end()),
    ],
  ])('of %s is %s, after one request', async (_, outcome, respond) => {
    gateway.respond = respond;
    expect(await createSender().send(MESSAGE)).toMatchObject({ outcome });
    expect(gateway.requests).toHaveLength(1);
  });

  test('of a timeout is unknown', async () => {
    gateway.respond = () => {};
    expect(
      await createSender({ SMS_GATEWAY_TIMEOUT_MS: '50' }).send(MESSAGE),
    ).toMatchObject({ outcome: 'unknown' });
  });

  test('of a refused connection is rejected, with no URL in the reason', async () => {
    await gateway.close();
    expect(await createSender().send(MESSAGE)).toEqual({
      outcome: 'rejected',
      reason: 'Error ECONNREFUSED',
    });
  });

  test.each([
    ['{"messages":[{"id":42}]}', '42'],
    [`{"messages":[{"id":"${'x'.repeat(200)}"}]}`, 'x'.repeat(128)],
    ['{}', null],
    ['Accepted', null],
  ])(
    'carries the message id where the response has one (%#)',
    async (body, messageId) => {
      gateway.respond = respondWith(200, body);
      expect(
        await createSender({
          SMS_GATEWAY_MESSAGE_ID_FIELD: 'messages.0.id',
        }).send(MESSAGE),
      ).toEqual({ outcome: 'sent', messageId });
    },
  );
});

describe('receipt', () => {
  test.each([
    ['DELIVERED', 'delivered'],
    ['undelivered', 'failed'],
    ['queued', null],
    [undefined, null],
    [{ toString: 1 }, null],
  ])('with the status %j means %s by default', (status, expected) => {
    expect(createSender().parseReceipt({ status })).toBe(expected);
  });

  test('follows the configured field and values', () => {
    const sender = createSender({
      SMS_GATEWAY_RECEIPT_STATUS_FIELD: 'report.code',
      SMS_GATEWAY_RECEIPT_DELIVERED: '1',
      SMS_GATEWAY_RECEIPT_FAILED: '2, 16',
    });
    expect(
      [1, 8, 16].map(code => sender.parseReceipt({ report: { code } })),
    ).toEqual(['delivered', null, 'failed']);
  });
});
