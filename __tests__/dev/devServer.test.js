import { HOUR_MS } from '@stillwell/domain';

import { createDatabase, dropDatabase } from '../../dev/database.js';
import { startDevServer } from '../../dev/server/devServer.js';
import { runProcess } from '../../test/support/childProcess.js';
import { findFreePorts } from '../../test/support/ports.js';
import { createTestClient } from '../../test/support/testClient.js';
import { generateDatabaseName } from '../../test/support/testServer.js';

const databaseName = generateDatabaseName();
afterAll(() => dropDatabase(databaseName));

test('the clock offset persists across a restart', async () => {
  const options = {
    databaseUrl: await createDatabase(databaseName),
    port: 0,
    sendBundle: () => '',
  };
  const firstServer = await startDevServer(options);
  await createTestClient(firstServer).post('/dev/advance-clock', {
    durationMs: HOUR_MS,
  });
  await firstServer.close();

  const secondServer = await startDevServer(options);
  const state = await createTestClient(secondServer).getBody('/dev/state');
  await secondServer.close();
  expect(state.clockOffsetMs).toBe(HOUR_MS);
});

test('an unreachable database gives the variable to set, with an example', async () => {
  const [port] = await findFreePorts(1);
  const { code, output } = await runProcess(['node', 'dev/start.js'], {
    DATABASE_URL: `mysql://root@127.0.0.1:${port}`,
  });
  expect(code).toBe(1);
  expect(output).toMatch(
    /ECONNREFUSED.*DATABASE_URL=mysql:\/\/user:password@/s,
  );
});
