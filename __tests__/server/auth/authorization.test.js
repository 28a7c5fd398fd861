import { HOUR_MS } from '@stillwell/domain';

import { blockNumber } from '../../../server/src/application/contacts/contactRemovals.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createMonitoredUser,
  createTestClient,
  listApiOperations,
  OTHER_USER_PHONE,
  signIn,
} from '../../../test/support/testClient.js';

const server = setUpTestServer();

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /health/alerts',
  'GET /operator',
  'POST /auth/code',
  'POST /auth/verify',
];

/** Calls every route, and lists those that return neither 401 nor 403. */
const listAccessibleRoutes = async token => {
  const routes = [];
  for (const { method, path } of await listApiOperations(server)) {
    const { status } = await createTestClient(server, token).sendRequest(
      method,
      path.replace(/\{\w+\}/g, '1'),
    );
    if (status !== 401 && status !== 403) {
      routes.push(`${method} ${path}`);
    }
  }
  return routes.sort();
};

test.each([undefined, 'unknown-token', 'widget.unknown-token'])(
  'the token %s is accepted only by the public routes',
  async token => {
    expect(await listAccessibleRoutes(token)).toEqual(PUBLIC_ROUTES);
  },
);

test('a widget token adds only GET /cycle and POST /checkins', async () => {
  const { body } = await (await signIn(server)).post('/auth/widget-token');
  expect(await listAccessibleRoutes(body.token)).toEqual(
    [...PUBLIC_ROUTES, 'GET /cycle', 'POST /checkins'].sort(),
  );
});

describe('another user', () => {
  let owner;
  let otherUser;

  beforeEach(async () => {
    owner = await createMonitoredUser(server);
    otherUser = await createMonitoredUser(server, {
      phoneE164: OTHER_USER_PHONE,
      contactPhones: ['+12015550150'],
      senderName: 'Omar',
    });
  });

  test.each([
    ['PATCH', '', { name: 'Changed' }],
    ['DELETE', '', undefined],
    ['POST', '/notice', undefined],
  ])('gets 404 for %s /contacts/:id%s', async (method, suffix, body) => {
    const contacts = await owner.getBody('/contacts');
    const { status } = await otherUser.sendRequest(
      method,
      `/contacts/${contacts[0].id}${suffix}`,
      body,
    );
    expect(status).toBe(404);
    expect(await owner.getBody('/contacts')).toEqual(contacts);
  });

  test('cannot read a delivery', async () => {
    const { body } = await owner.post('/sms/test');
    const path = `/sms/deliveries/${body.id}`;
    expect((await owner.get(path)).status).toBe(200);
    expect((await otherUser.get(path)).status).toBe(404);
  });

  test('can neither read nor dismiss a contact removal', async () => {
    await blockNumber(server.context, CONTACT_PHONES[0]);
    expect(await otherUser.getBody('/contact-removals')).toEqual([]);
    await otherUser.delete(`/contact-removals/${owner.contacts[0].id}`);
    expect(await owner.getBody('/contact-removals')).toHaveLength(1);
  });

  test('cannot write settings by naming the userId', async () => {
    await otherUser.patch('/settings', {
      userId: owner.user.id,
      senderName: 'Changed',
    });
    expect((await owner.getBody('/settings')).senderName).toBe('Mina');
  });

  test('cannot suppress a check-in by using its id first', async () => {
    server.clock.advanceBy(12 * HOUR_MS);
    await otherUser.checkIn({ id: 'operation-1' });
    expect((await owner.checkIn({ id: 'operation-1' })).body.state).toBe(
      'Active',
    );
  });

  test('who is due in the same batch alerts only their own contacts', async () => {
    await server.advanceTime(13 * HOUR_MS);
    const attempts = server.smsSender
      .listAttempts()
      .map(({ to, text }) => [to, text.slice(0, 6)]);
    expect(attempts.sort()).toEqual([
      [CONTACT_PHONES[0], '[Mina]'],
      [CONTACT_PHONES[1], '[Mina]'],
      ['+12015550150', '[Omar]'],
    ]);
  });
});
