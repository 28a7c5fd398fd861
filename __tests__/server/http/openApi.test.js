import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  createTestClient,
  listApiOperations,
} from '../../../test/support/testClient.js';

const server = setUpTestServer();

test('every operation has a summary, a success response and the error response', async () => {
  const operations = await listApiOperations(server);
  expect(operations.length).toBeGreaterThan(25);
  for (const { summary, responses } of operations) {
    expect(summary).toEqual(expect.any(String));
    expect(Object.keys(responses)).toEqual([
      expect.stringMatching(/^20[04]$/),
      'default',
    ]);
  }
});

test("an operation holds its route's body schema and accepted tokens", async () => {
  const { paths } = await createTestClient(server).getBody('/openapi.json');
  expect(paths['/checkins'].post).toMatchObject({
    requestBody: {
      content: {
        'application/json': { schema: { required: ['at', 'source'] } },
      },
    },
    security: [{ signInToken: [] }, { widgetToken: [] }],
  });
});
