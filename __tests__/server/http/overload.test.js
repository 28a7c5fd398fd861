import { MAX_QUEUED_QUERIES } from '../../../server/src/db/client.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import { createMonitoredUser } from '../../../test/support/testClient.js';

const server = setUpTestServer({ DATABASE_POOL_SIZE: '1' });

test('a request gets 503 with Retry-After while the connection queue is full', async () => {
  const client = await createMonitoredUser(server);
  const pool = server.db.$client;
  const heldConnection = await pool.getConnection();
  const queuedAcquisitions = Array.from({ length: MAX_QUEUED_QUERIES }, () =>
    pool.getConnection().then(connection => connection.release()),
  );
  const response = await client.checkIn();
  heldConnection.release();
  await Promise.all(queuedAcquisitions);

  expect(response).toMatchObject({ status: 503, body: { code: 'overloaded' } });
  expect(response.headers.get('retry-after')).toBe('5');
  expect((await client.checkIn()).status).toBe(200);
});
