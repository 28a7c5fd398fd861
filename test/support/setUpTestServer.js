import { startTestServer } from './testServer.js';

/** Returns a test server that runs for one Jest file and is reset per test. */
export const setUpTestServer = environment => {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(environment));
  });
  beforeEach(() => server.reset());
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => server.close());
  return server;
};
