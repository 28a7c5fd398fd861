import { DEV_ENVIRONMENT } from '../../../dev/environment.js';
import { createHttpSmsSender } from '../../../server/src/adapters/httpSmsSender.js';
import { readConfig } from '../../../server/src/config/index.js';
import {
  respondWith,
  startSmsGatewayServer,
} from '../../../test/support/smsGatewayServer.js';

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
    ['Jürgen, ça va? 5€', '2'],
    ['Jürgen, où es-tu? 5€', undefined],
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

  test.each([
    ['+821012345678', '01012345678'],
    ['+12015550111', '+12015550111'],
  ])('to %s has the national number %s', async (to, expected) => {
    const { query } = await captureRequest(
      { SMS_GATEWAY_URL: `${gateway.url}/?to={toNational:KR}&text={text}` },
      { ...MESSAGE, to },
    );
    expect(query.to).toBe(expected);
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
    [200, 'sent', undefined],
    [204, 'sent', undefined],
    [302, 'rejected', 'gateway'],
    [400, 'rejected', 'number'],
    [401, 'rejected', 'gateway'],
    [402, 'rejected', 'gateway'],
    [404, 'rejected', 'number'],
    [412, 'rejected', 'number'],
    [422, 'rejected', 'number'],
    [429, 'rejected', 'throttling'],
    [502, 'unknown', undefined],
    [503, 'rejected', 'gateway'],
    [504, 'unknown', undefined],
  ])(
    'of status %i is %s with cause %s',
    async (status, outcome, rejectionCause) => {
      gateway.respond = respondWith(status);
      const result = await createSender().send(MESSAGE);
      expect([result.outcome, result.rejectionCause]).toEqual([
        outcome,
        rejectionCause,
      ]);
      expect(gateway.requests).toHaveLength(1);
    },
  );

  test.each([
    ['a reset', response => response.socket.resetAndDestroy()],
    [
      'a truncated body',
      response => response.write('{', () => response.socket.end()),
    ],
  ])('of %s is unknown, after one request', async (_, respond) => {
    gateway.respond = respond;
    expect(await createSender().send(MESSAGE)).toMatchObject({
      outcome: 'unknown',
    });
    expect(gateway.requests).toHaveLength(1);
  });

  test.each([
    [200, 'OK 17', { outcome: 'sent' }],
    [
      200,
      'quota exceeded',
      { outcome: 'rejected', rejectionCause: 'unclassified' },
    ],
    [500, 'OK', { outcome: 'rejected', rejectionCause: 'gateway' }],
    [200, 'too fast', { outcome: 'rejected', rejectionCause: 'throttling' }],
    [400, 'too fast', { outcome: 'rejected', rejectionCause: 'throttling' }],
  ])(
    'of status %i with the body "%s" follows the patterns',
    async (status, body, expected) => {
      gateway.respond = respondWith(status, body);
      const sender = createSender({
        SMS_GATEWAY_SUCCESS_PATTERN: '^OK',
        SMS_GATEWAY_THROTTLE_PATTERN: 'too fast',
      });
      expect(await sender.send(MESSAGE)).toMatchObject(expected);
    },
  );

  test.each([
    ['7', 7000],
    ['soon', 0],
  ])(
    'of a 429 with Retry-After %s has retryAfterMs %i',
    async (header, retryAfterMs) => {
      gateway.respond = response =>
        response.writeHead(429, { 'retry-after': header }).end();
      expect(await createSender().send(MESSAGE)).toMatchObject({
        retryAfterMs,
      });
    },
  );

  test('of a timeout is unknown', async () => {
    gateway.respond = () => {};
    expect(
      await createSender({ SMS_GATEWAY_TIMEOUT_MS: '50' }).send(MESSAGE),
    ).toMatchObject({ outcome: 'unknown' });
  });

  test('of ECONNREFUSED is rejected, with no URL in the reason', async () => {
    await gateway.close();
    expect(await createSender().send(MESSAGE)).toEqual({
      outcome: 'rejected',
      rejectionCause: 'gateway',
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
    expect(createSender().parseReceipt({ status }).status).toBe(expected);
  });

  test('follows the configured field and values', () => {
    const sender = createSender({
      SMS_GATEWAY_RECEIPT_STATUS_FIELD: 'report.code',
      SMS_GATEWAY_RECEIPT_DELIVERED: '1',
      SMS_GATEWAY_RECEIPT_FAILED: '2, 16',
    });
    expect(
      [1, 8, 16].map(code => sender.parseReceipt({ report: { code } }).status),
    ).toEqual(['delivered', null, 'failed']);
  });
});

test.each([
  ['SMS_GATEWAY_SUCCESS_PATTERN', '(', /SUCCESS_PATTERN.*regular expression/],
  [
    'SMS_GATEWAY_URL',
    'http://127.0.0.1/{toNational}/{text}',
    '{toNational:COUNTRY}',
  ],
  ['SMS_GATEWAY_URL', 'http://127.0.0.1/{toNational:UK}/{text}', 'names UK'],
  ['SMS_GATEWAY_RECEIPT_SECRET', 'short', 'SMS_GATEWAY_RECEIPT_SECRET'],
  [
    'SMS_GATEWAY_RECEIPT_SECRET',
    'x'.repeat(32),
    'RECEIPT_ID_FIELD is required',
  ],
  ['SMS_GATEWAY_RECEIPT_ID_FIELD', 'id', 'RECEIPT_SECRET is required'],
])('%s=%s stops start-up with the cause', (name, value, expected) => {
  expect(() => createSender({ [name]: value })).toThrow(expected);
});
