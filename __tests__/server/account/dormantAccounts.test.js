import { DAY_MS } from '@stillwell/domain';

import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  createMonitoredUser,
  createWidgetClient,
  requestCode,
  signIn,
} from '../../../test/support/testClient.js';

const server = setUpTestServer();

const listContactsAfterSignIn = async () =>
  (await signIn(server)).getBody('/contacts');

test('a sign-in after over 45 unused days starts an empty account', async () => {
  const oldClient = await createMonitoredUser(server);
  await server.advanceTime(46 * DAY_MS);
  const client = await signIn(server);
  await server.runScheduler();
  expect(client.user.id).not.toBe(oldClient.user.id);
  expect(await client.getBody('/contacts')).toEqual([]);
  expect(await client.getBody('/events')).toEqual([]);
  expect((await client.getBody('/consent')).consent).toBeNull();
  expect((await oldClient.get('/cycle')).status).toBe(401);
});

describe('a sign-in keeps the account', () => {
  test('within 45 days of a use that was not stored', async () => {
    const client = await createMonitoredUser(server);
    server.clock.advanceBy(DAY_MS - 1);
    await client.get('/cycle');
    await server.advanceTime(45 * DAY_MS - 1);
    expect(await listContactsAfterSignIn()).toHaveLength(2);
  });

  test('of a user who checks in only with the widget', async () => {
    const widget = await createWidgetClient(
      server,
      await createMonitoredUser(server),
    );
    await server.advanceTime(29 * DAY_MS);
    await widget.checkIn({ source: 'widget' });
    await server.advanceTime(44 * DAY_MS);
    expect(await listContactsAfterSignIn()).toHaveLength(2);
  });

  test('whose only device signed out recently', async () => {
    const client = await createMonitoredUser(server);
    await server.advanceTime(100 * DAY_MS);
    await client.delete('/auth/token');
    await server.advanceTime(44 * DAY_MS);
    expect(await listContactsAfterSignIn()).toHaveLength(2);
  });

  test('whose last use was a sign-in', async () => {
    await createMonitoredUser(server);
    await server.advanceTime(44 * DAY_MS);
    await signIn(server);
    await server.advanceTime(44 * DAY_MS);
    expect(await listContactsAfterSignIn()).toHaveLength(2);
  });

  test('that a signed-in device has used again after a year', async () => {
    const client = await createMonitoredUser(server);
    await server.advanceTime(365 * DAY_MS);
    await requestCode(server);
    expect(await client.getBody('/contacts')).toHaveLength(2);
    expect(await listContactsAfterSignIn()).toHaveLength(2);
  });
});
