import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { formatIsoTime, SECOND_MS } from '@stillwell/domain';

import {
  getSeededContact,
  getSeededUser,
  seedUsers,
} from '../../bench/seedUsers.js';
import { GRACE_END_MS } from '../support/alertScenario.js';
import { printCounts, setUpCluster } from '../support/setUpCluster.js';
import { createTestClient } from '../support/testClient.js';
import { START_TIME } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const cluster = setUpCluster();
const { token } = getSeededUser(0);

const seedUser = lastCheckInAt =>
  seedUsers(cluster.db, {
    userCount: 1,
    getLastCheckInAt: () => lastCheckInAt,
  });

test("an alert is sent while 64 parallel requests replay its user's check-in", async () => {
  const concurrency = 64;
  const lastCheckInAt = START_TIME - GRACE_END_MS + SECOND_MS;
  await cluster.setTime(START_TIME);
  await seedUser(lastCheckInAt);
  const { url } = await cluster.startInstance();
  const client = createTestClient({ url, clock: cluster.clock }, token);

  const statuses = [];
  let isReplaying = true;
  const replayLoops = Array.from({ length: concurrency }, async () => {
    while (isReplaying) {
      const fields = { id: 'replayed', at: formatIsoTime(lastCheckInAt) };
      statuses.push((await client.checkIn(fields)).status);
    }
  });
  try {
    await waitUntil(() => statuses.length > concurrency);
    await cluster.setTime(START_TIME + 3 * SECOND_MS);
    const { phoneE164 } = getSeededContact(0, 0);
    await waitUntil(() => cluster.gateway.listTexts(phoneE164).length > 0);
  } finally {
    isReplaying = false;
    await Promise.all(replayLoops);
  }
  expect(new Set(statuses)).toEqual(new Set([200]));
});

test('40,000 pipelined requests on one connection fit in a 256 MB heap', async () => {
  const requestCount = 40_000;
  await seedUser(Date.now());
  const { url } = await cluster.startInstance({
    NODE_OPTIONS: '--max-old-space-size=256',
  });
  const requestHead = `GET /events HTTP/1.1\r\nHost: 127.0.0.1\r\nAuthorization: Bearer ${token}\r\n`;
  const socket = connect(new URL(url).port, '127.0.0.1');
  socket.write(`${requestHead}\r\n`.repeat(requestCount - 1));
  socket.write(`${requestHead}Connection: close\r\n\r\n`);

  const responseText = await readText(socket);
  const [acceptedCount, rejectedCount] = [200, 429].map(
    status => responseText.split(`HTTP/1.1 ${status}`).length - 1,
  );
  printCounts({ accepted: acceptedCount, rejected: rejectedCount });
  expect(acceptedCount + rejectedCount).toBe(requestCount);
  expect(acceptedCount).toBeGreaterThanOrEqual(16);
  expect(rejectedCount).toBeGreaterThan(acceptedCount);
  expect(
    (await createTestClient({ url, clock: Date }, token).checkIn()).status,
  ).toBe(200);
});
