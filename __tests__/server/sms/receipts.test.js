import { MINUTE_MS } from '@stillwell/domain';

import { buildReceiptUrl } from '../../../server/src/application/sms/receiptUrls.js';
import {
  GRACE_END_MS,
  listAlertDeliveries,
} from '../../../test/support/alertScenario.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  GATEWAY_ACCOUNT_RECEIPT_ENVIRONMENT,
  sendReceipt,
} from '../../../test/support/smsGatewayServer.js';
import {
  CONTACT_PHONES,
  createMonitoredUser,
} from '../../../test/support/testClient.js';

const server = setUpTestServer(GATEWAY_ACCOUNT_RECEIPT_ENVIRONMENT);
const [FIRST_PHONE, SECOND_PHONE] = CONTACT_PHONES;
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;
let client;

const listAttempts = () => server.smsSender.listAttempts();

const sendLatestReceipt = status => sendReceipt(status, listAttempts().at(-1));

const getAlertDelivery = async () => (await listAlertDeliveries(client))[0];

beforeEach(async () => {
  client = await createMonitoredUser(server, { contactPhones: [FIRST_PHONE] });
});

test.each([
  ['query', '?status=delivered', {}],
  [
    'form',
    '',
    { method: 'POST', body: new URLSearchParams({ status: 'delivered' }) },
  ],
  [
    'JSON',
    '',
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"status":"delivered"}',
    },
  ],
])('a %s receipt marks the delivery delivered', async (_, query, options) => {
  await server.advanceTime(GRACE_END_MS);
  expect(
    (await fetch(listAttempts()[0].receiptUrl + query, options)).status,
  ).toBe(200);
  expect(await getAlertDelivery()).toMatchObject({
    status: 'delivered',
    attempts: 1,
  });
});

test.each([
  ['signature', url => `${url}x`],
  ['signature length', url => url.slice(0, -1)],
  ['lease count', url => url.replace('/1/', '/2/')],
  ['delivery id', url => url.replace('/receipts/', '/receipts/0')],
])('a receipt with a changed %s is rejected', async (_, changeUrl) => {
  await server.advanceTime(GRACE_END_MS);
  const receiptUrl = changeUrl(listAttempts()[0].receiptUrl);
  expect((await sendReceipt('delivered', { receiptUrl })).status).toBe(403);
  expect((await getAlertDelivery()).status).toBe('sent');
});

test('"not delivered" receipts, each sent twice, fail the delivery after 4 attempts', async () => {
  await server.advanceTime(GRACE_END_MS);
  for (const attemptCount of [1, 2, 3, 4, 4]) {
    await Promise.all([
      sendLatestReceipt('failed'),
      sendLatestReceipt('failed'),
    ]);
    await server.advanceTime(RETRY_INTERVAL_MS - 1);
    expect(listAttempts()).toHaveLength(attemptCount);
    await server.advanceTime(1);
  }
  expect(await getAlertDelivery()).toMatchObject({
    status: 'failed',
    attempts: 4,
  });
  expect(await client.getBody('/contacts')).toMatchObject([
    { lastSmsStatus: 'failed' },
  ]);
});

test.each([
  [['delivered', 'delivered', 'delivered'], 'delivered', 1],
  [['delivered', 'delivered', 'failed'], 'sent', 2],
  [['delivered', 'failed', 'delivered'], 'sent', 2],
  [['failed', 'delivered', 'delivered'], 'sent', 2],
])(
  'the segment receipts %j lead to status %s after %i attempts',
  async (receiptStatuses, status, attempts) => {
    await server.advanceTime(GRACE_END_MS);
    for (const receiptStatus of receiptStatuses) {
      await sendLatestReceipt(receiptStatus);
    }
    await server.advanceTime(RETRY_INTERVAL_MS);
    expect(await getAlertDelivery()).toMatchObject({ status, attempts });
  },
);

test('a late "not delivered" receipt does not fail a later attempt', async () => {
  await server.advanceTime(GRACE_END_MS);
  await sendLatestReceipt('failed');
  await server.advanceTime(RETRY_INTERVAL_MS);
  await sendReceipt('failed', listAttempts()[0]);
  expect(await getAlertDelivery()).toMatchObject({
    status: 'sent',
    attempts: 2,
  });
});

test('a "delivered" receipt for a send that timed out cancels its retry', async () => {
  server.smsSender.setFailure(FIRST_PHONE, 'unknown');
  await server.advanceTime(GRACE_END_MS);
  await sendLatestReceipt('delivered');
  await server.advanceTime(RETRY_INTERVAL_MS);
  expect(listAttempts()).toHaveLength(1);
});

test.each([
  ['delivered', 'delivered'],
  ['failed', 'queued'],
])(
  'a %s receipt ahead of the gateway response leaves the delivery %s',
  async (receiptStatus, status) => {
    jest.spyOn(server.smsSender, 'send').mockImplementation(async message => {
      await sendReceipt(receiptStatus, message);
      return { outcome: 'sent' };
    });
    await server.advanceTime(GRACE_END_MS);
    expect(await getAlertDelivery()).toMatchObject({ status, attempts: 1 });
  },
);

test.each([
  ['a check-in', () => client.checkIn()],
  [
    'deleting the contact',
    () => client.delete(`/contacts/${client.contacts[0].id}`),
  ],
  ['withdrawal', () => client.post('/consent/withdraw')],
])(
  'a "not delivered" receipt after %s starts no retry',
  async (_, endAlert) => {
    await server.advanceTime(GRACE_END_MS);
    const [alert] = listAttempts();
    await endAlert();
    expect((await sendReceipt('failed', alert)).status).toBe(200);
    await server.advanceTime(RETRY_INTERVAL_MS);
    expect(
      listAttempts().filter(({ text }) => !text?.includes('All is well')),
    ).toEqual([alert]);
  },
);

test('a notice that was not delivered no longer shows as sent', async () => {
  await client.addContact(SECOND_PHONE);
  await server.runScheduler();
  await sendLatestReceipt('failed');
  expect((await client.getBody('/contacts'))[1]).toMatchObject({
    noticeStatus: 'queued',
    noticeSentAt: null,
  });
});

test('a receipt for a sign-in code is accepted', async () => {
  await client.post('/auth/code', { phoneE164: SECOND_PHONE });
  expect((await sendLatestReceipt('delivered')).status).toBe(200);
});

test('a receipt URL has 100 characters for a PUBLIC_URL of 40 and 72 hours of throttling', () => {
  const config = { ...server.config, publicUrl: 'x'.repeat(40) };
  const delivery = { id: client.user.id, leaseCount: 72 * 3600 };
  expect(buildReceiptUrl(config, delivery)).toHaveLength(100);
});

test.each([
  [
    'application/json',
    `{"state":"failed","to":"${FIRST_PHONE}"}`,
    'STATUS_FIELD',
  ],
  ['application/json', `{"to":${FIRST_PHONE}`, 'INVALID_JSON'],
  ['text/xml', `<to>${FIRST_PHONE}</to>`, 'INVALID_MEDIA_TYPE'],
])(
  'the unreadable %s receipt %s is logged without its content',
  async (contentType, body, reason) => {
    await server.advanceTime(GRACE_END_MS);
    server.logLines.length = 0;
    await fetch(listAttempts()[0].receiptUrl, {
      method: 'POST',
      headers: { 'content-type': contentType },
      body,
    });
    expect(server.logLines.map(line => JSON.parse(line))).toMatchObject([
      { msg: 'Receipt is unreadable', reason: expect.stringContaining(reason) },
    ]);
    expect(server.logLines[0]).not.toContain(FIRST_PHONE.slice(2));
  },
);

describe("the account's receipt URL", () => {
  const sendAccountReceipt = (
    query,
    secret = GATEWAY_ACCOUNT_RECEIPT_ENVIRONMENT.SMS_GATEWAY_RECEIPT_SECRET,
  ) => fetch(`${server.url}/sms/receipts/${secret}?status=failed&${query}`);

  /** Runs `callback` while the next SMS, whose id is `next`, awaits its response. */
  const interceptNextSend = callback =>
    jest.spyOn(server.smsSender, 'send').mockImplementationOnce(async () => {
      await callback();
      return { outcome: 'sent', messageId: 'next' };
    });

  test.each([
    ['a wrong secret', 403, 'messageId=fake-1', 'x'.repeat(36)],
    ['an unknown id', 200, 'messageId=other', undefined],
    ['no id', 200, '', undefined],
  ])(
    'responds to %s with %i and changes nothing',
    async (_, status, query, secret) => {
      await server.advanceTime(GRACE_END_MS);
      expect((await sendAccountReceipt(query, secret)).status).toBe(status);
      expect((await getAlertDelivery()).status).toBe('sent');
    },
  );

  test('makes the gateway repeat a receipt that is ahead of its response', async () => {
    let firstResponse;
    interceptNextSend(async () => {
      firstResponse = await sendAccountReceipt('messageId=next');
    });
    await server.advanceTime(GRACE_END_MS);
    expect(firstResponse.status).toBe(503);
    await sendAccountReceipt('messageId=next');
    expect((await getAlertDelivery()).status).toBe('queued');
  });

  test('does not apply a repeated receipt to the next send', async () => {
    await server.advanceTime(GRACE_END_MS);
    const query = `messageId=${listAttempts()[0].messageId}`;
    await sendAccountReceipt(query);
    interceptNextSend(() => sendAccountReceipt(query));
    await server.advanceTime(RETRY_INTERVAL_MS);
    expect(await getAlertDelivery()).toMatchObject({
      status: 'sent',
      attempts: 2,
    });
  });
});
