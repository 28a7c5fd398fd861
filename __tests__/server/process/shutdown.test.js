import { once } from 'node:events';
import { connect } from 'node:net';

import {
  createTestClient,
  USER_PHONE,
} from '../../../test/support/testClient.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { waitUntil } from '../../../test/support/waitUntil.js';

test('closing does not wait for a connection that never sent a request', async () => {
  const server = await startTestServer();
  const socket = connect(new URL(server.url).port, '127.0.0.1');
  await createTestClient(server).get('/health');
  await Promise.all([server.close(), once(socket, 'close')]);
  expect(socket.destroyed).toBe(true);
});

test('closing completes a request in flight and does not wait for its keep-alive connection', async () => {
  const server = await startTestServer();
  const client = createTestClient(server);
  let finishSend;
  server.smsSender.send = () =>
    new Promise(resolve => {
      finishSend = resolve;
    });
  const response = client.post('/auth/code', { phoneE164: USER_PHONE });
  await waitUntil(() => finishSend);

  const closed = server.close();
  await waitUntil(() =>
    client.get('/health').then(
      ({ status }) => status === 503,
      () => true,
    ),
  );
  finishSend({ outcome: 'sent' });
  expect((await response).status).toBe(204);
  await closed;
});
