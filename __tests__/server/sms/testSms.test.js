import { MINUTE_MS } from '@stillwell/domain';

import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  createMonitoredUser,
  USER_PHONE,
} from '../../../test/support/testClient.js';

const server = setUpTestServer();

test('the test SMS is the marked alert text, sent to the user only', async () => {
  const client = await createMonitoredUser(server);
  await client.post('/sms/test');
  await server.runScheduler();
  expect(server.smsSender.listAttempts()).toMatchObject([
    {
      to: USER_PHONE,
      text: 'TEST, no action needed. [Mina] Please knock on my door. (Last check-in: Jan 7, 12:00 PM UTC)',
    },
  ]);
});

test('the test SMS is retried like an alert, and its status can be read', async () => {
  const client = await createMonitoredUser(server);
  server.smsSender.setFailure(USER_PHONE, 'rejected');
  const path = `/sms/deliveries/${(await client.post('/sms/test')).body.id}`;
  await server.runScheduler();
  expect(await client.getBody(path)).toMatchObject({
    status: 'queued',
    attempts: 1,
  });

  server.smsSender.setFailure(USER_PHONE, null);
  await server.advanceTime(5 * MINUTE_MS);
  expect(await client.getBody(path)).toMatchObject({
    status: 'sent',
    attempts: 2,
    messageId: 'fake-2',
  });
});

test('the segments of an accepted SMS are counted, and those of a rejected one are not', async () => {
  const client = await createMonitoredUser(server, {
    messageBody: '문'.repeat(100),
  });
  server.metrics.smsSegments.reset();
  server.smsSender.setFailure(USER_PHONE, 'rejected');
  await client.post('/sms/test');
  await server.runScheduler();
  server.smsSender.setFailure(USER_PHONE, null);
  await server.advanceTime(5 * MINUTE_MS);
  expect((await server.metrics.smsSegments.get()).values).toEqual([
    { labels: { kind: 'test' }, value: 3 },
  ]);
});
