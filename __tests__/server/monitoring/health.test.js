import { SECOND_MS } from '@stillwell/domain';

import { createServer } from '../../../server/src/server.js';
import { startDatabaseProxy } from '../../../test/support/databaseProxy.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import { createTestClient } from '../../../test/support/testClient.js';
import { waitForStatus } from '../../../test/support/waitUntil.js';

const server = setUpTestServer();
let proxy;
let instance;
let client;

beforeEach(async () => {
  const { config, clock, smsSender, logger } = server;
  proxy = await startDatabaseProxy(config.databaseUrl);
  instance = await createServer({
    config: { ...config, databaseUrl: proxy.databaseUrl },
    clock,
    smsSender,
    logger,
  });
  instance.url = await instance.app.listen({ host: '127.0.0.1', port: 0 });
  client = createTestClient(instance);
});

afterEach(async () => {
  await instance.close();
  await proxy.close();
});

test('/health fails after 30 seconds without a scheduler pass, until the next', async () => {
  server.clock.advanceBy(30 * SECOND_MS);
  expect(await client.getBody('/health')).toEqual({ status: 'ok' });

  server.clock.advanceBy(1);
  const { status, body } = await client.get('/health');
  expect(status).toBe(503);
  expect(body.message).toMatch(/cycles.*alertOutbox/);
  expect(body.message).not.toMatch(/lockedCycles|erasure/);

  instance.scheduler.start();
  await waitForStatus(instance, '/health', 200);
});

test.each(['/health', '/health/alerts'])(
  '%s fails while the database is unreachable',
  async path => {
    await client.get(path);
    proxy.isRejecting = true;
    proxy.destroyConnections();
    expect(await client.get(path)).toMatchObject({
      status: 503,
      body: { message: 'The database is unreachable' },
    });

    proxy.isRejecting = false;
    expect((await client.get(path)).status).toBe(200);
  },
);
