import { DAY_MS, HOUR_MS } from '@stillwell/domain';

import { authenticateDevice } from '../../../server/src/application/auth/devices.js';
import { dumpDatabase } from '../../../test/support/databaseDump.js';
import { recordStatements } from '../../../test/support/recordStatements.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createMonitoredUser,
  createWidgetClient,
  OTHER_USER_PHONE,
  signIn,
} from '../../../test/support/testClient.js';
import { formatElapsedTime } from '../../../test/support/testServer.js';

const server = setUpTestServer();

describe('tokens', () => {
  test('are stored only as hashes', async () => {
    const client = await signIn(server);
    const widget = await createWidgetClient(server, client);
    const dumpJson = JSON.stringify(await dumpDatabase(server.db));
    expect(dumpJson).not.toContain(client.token);
    expect(dumpJson).not.toContain(widget.token.slice(-20));
  });

  test('do not expire while in use', async () => {
    const client = await createMonitoredUser(server);
    for (let year = 0; year < 3; year += 1) {
      await server.advanceTime(365 * DAY_MS);
      expect((await client.get('/cycle')).status).toBe(200);
    }
  });

  test('of a widget read the cycle and check in', async () => {
    const client = await createMonitoredUser(server);
    const widget = await createWidgetClient(server, client);
    server.clock.advanceBy(12 * HOUR_MS);
    expect((await widget.getBody('/cycle')).state).toBe('Due');
    expect((await widget.checkIn({ source: 'widget' })).body.state).toBe(
      'Active',
    );
    expect((await client.getBody('/events'))[0].source).toBe('widget');
  });

  test('of a widget are replaced by the next one', async () => {
    const client = await signIn(server);
    const oldWidget = await createWidgetClient(server, client);
    await createWidgetClient(server, client);
    expect((await oldWidget.get('/cycle')).status).toBe(401);
  });
});

describe('sign-out', () => {
  test('revokes the sign-in and widget tokens of that device only', async () => {
    const client = await signIn(server);
    const clients = [
      client,
      await createWidgetClient(server, client),
      await signIn(server),
    ];
    await client.delete('/auth/token');
    const responses = await Promise.all(
      clients.map(({ get }) => get('/cycle')),
    );
    expect(responses.map(({ status }) => status)).toEqual([401, 401, 200]);
  });

  test('stops the pushes and leaves monitoring on', async () => {
    const client = await createMonitoredUser(server);
    await client.put('/push-token', { deviceToken: 'device-1' });
    await client.delete('/auth/token');
    await server.advanceTime(12 * HOUR_MS);
    await server.advanceTime(HOUR_MS);
    expect(server.pushGateway.drainQueue()).toEqual([]);
    expect(server.smsSender.listTexts(CONTACT_PHONES[0])).toHaveLength(1);
  });
});

test('authentication within a day of the stored use is one SELECT', async () => {
  const { token } = await signIn(server);
  server.clock.advanceBy(DAY_MS - 1);
  const statements = await recordStatements(() =>
    authenticateDevice(server.context, token, false),
  );
  expect(statements).toEqual([
    expect.stringMatching(/^select .* from `devices`/),
  ]);
});

describe('other devices', () => {
  test("are listed, without other accounts' devices", async () => {
    const oldDevice = await signIn(server);
    server.clock.advanceBy(HOUR_MS);
    await signIn(server);
    await signIn(server, OTHER_USER_PHONE);
    expect(await oldDevice.getBody('/devices')).toEqual([
      { isCurrent: false, lastUsedAt: formatElapsedTime(HOUR_MS) },
      { isCurrent: true, lastUsedAt: formatElapsedTime(0) },
    ]);
  });

  test('are signed out with their widgets, and no other device is', async () => {
    const lostDevice = await createMonitoredUser(server);
    const newDevice = await signIn(server);
    const clients = [
      lostDevice,
      await createWidgetClient(server, lostDevice),
      newDevice,
      await createWidgetClient(server, newDevice),
      await createMonitoredUser(server, { phoneE164: OTHER_USER_PHONE }),
    ];
    expect((await newDevice.delete('/devices/others')).status).toBe(204);
    const responses = await Promise.all(
      clients.map(client => client.checkIn()),
    );
    expect(responses.map(({ status }) => status)).toEqual([
      401, 401, 200, 200, 200,
    ]);
  });

  test('get no push once signed out', async () => {
    const lostDevice = await createMonitoredUser(server);
    const newDevice = await signIn(server);
    await lostDevice.put('/push-token', { deviceToken: 'lost-device' });
    await newDevice.put('/push-token', { deviceToken: 'new-device' });
    await newDevice.delete('/devices/others');
    const sendSpy = jest.spyOn(server.pushGateway, 'send');
    await server.advanceTime(12 * HOUR_MS);
    expect(sendSpy.mock.calls.map(([pushToken]) => pushToken)).toEqual([
      'new-device',
    ]);
  });
});
