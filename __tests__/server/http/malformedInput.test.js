import { HOUR_MS } from '@stillwell/domain';
import fc from 'fast-check';

import {
  getSeededContact,
  getSeededUser,
  seedUsers,
} from '../../../bench/seedUsers.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  createTestClient,
  listApiOperations,
} from '../../../test/support/testClient.js';
import {
  formatElapsedTime,
  START_TIME,
} from '../../../test/support/testServer.js';

const server = setUpTestServer();
const SEED = 20270107;
const RUNS_PER_INPUT_FIELD = 25;
const OTHER_USER = getSeededUser(0);
const OTHER_CONTACT = getSeededContact(0, 0);
const OTHER_MESSAGE = 'Private message of the other user';

const MALFORMED_TEXT_ARBITRARY = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.stringMatching(/^\+?[\d ()x;,#-]{0,30}$/),
  fc
    .tuple(
      fc.constantFrom('9', ' ', '🏠', 'e\u0301', '\ufdfa'),
      fc.constantFrom(20, 31, 65, 200, 250, 513, 20_000),
    )
    .map(([text, count]) => text.repeat(count)),
  fc.constantFrom(
    '',
    '\u0000',
    '\ud83d',
    "' OR 1=1 -- ",
    '\\',
    '?',
    '__proto__',
    'UTC\u0000é',
    '\u221209:00',
    'tel:1;phone-context=',
    '+80012345678',
  ),
);

const MALFORMED_VALUE_ARBITRARY = fc.oneof(
  MALFORMED_TEXT_ARBITRARY,
  fc.jsonValue({ maxDepth: 2 }),
);

const TIME_ARBITRARY = fc.oneof(
  fc.integer({ min: -30 * HOUR_MS, max: 30 * HOUR_MS }).map(formatElapsedTime),
  fc.constantFrom(
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '1970-01-01T00:00:00Z',
    '2016-12-31T23:59:60Z',
    '2027-01-07 12:00:00+09',
  ),
);

const VALID_TEXT_ARBITRARIES = {
  phoneE164: fc.stringMatching(/^\+1201555\d{4}$/),
  code: fc.stringMatching(/^\d{6}$/),
  timezone: fc.constantFrom('Asia/Seoul', 'africa/monrovia'),
};

const createValidArbitrary = (name, schema) => {
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  if (schema.type === 'boolean') {
    return fc.boolean();
  }
  return schema.format === 'date-time'
    ? TIME_ARBITRARY
    : (VALID_TEXT_ARBITRARIES[name] ?? fc.stringMatching(/^\w{10,20}$/));
};

// Most of each request is valid, so that its invalid part reaches the handler.
const mixArbitraries = (valid, invalid, validWeight = 3) =>
  fc.oneof(
    { arbitrary: valid, weight: validWeight },
    { arbitrary: invalid, weight: 1 },
  );

const createRequestArbitrary = (fields, ownContactId) =>
  fc.record({
    pathSegment: mixArbitraries(
      fc.constantFrom(ownContactId, ownContactId, OTHER_CONTACT.id),
      fc.oneof(
        fc.constantFrom('%', '%ff', '%00'),
        MALFORMED_TEXT_ARBITRARY.map(text =>
          encodeURIComponent(text.slice(0, 200).toWellFormed()),
        ),
      ),
    ),
    contentType: mixArbitraries(
      fc.constant('application/json'),
      fc.constantFrom(
        'text/plain',
        'application/x-www-form-urlencoded',
        'image/png',
        ';',
      ),
      9,
    ),
    body: mixArbitraries(
      fc
        .record(
          Object.fromEntries(
            fields.map(([name, schema]) => [
              name,
              mixArbitraries(
                createValidArbitrary(name, schema),
                MALFORMED_VALUE_ARBITRARY,
                fields.length,
              ),
            ]),
          ),
        )
        .map(value => JSON.stringify(value)),
      fc.oneof(
        MALFORMED_TEXT_ARBITRARY,
        fc.json({ maxDepth: 2 }),
        fc.constantFrom(
          '{"__proto__":{"a":1}}',
          '['.repeat(8000) + ']'.repeat(8000),
        ),
      ),
    ),
  });

const fuzzOperation = ({ method, path, requestBody }, userIndex) => {
  const fields = Object.entries(
    requestBody?.content['application/json'].schema.properties ?? {},
  );
  const requestArbitrary = createRequestArbitrary(
    fields,
    getSeededContact(userIndex, 0).id,
  );
  const property = fc.asyncProperty(
    requestArbitrary,
    async ({ pathSegment, contentType, body }) => {
      const url = `${server.url}${path.replace(/\{\w+\}/g, pathSegment)}?userId=${OTHER_USER.id}&${pathSegment}`;
      const response = await fetch(url, {
        method,
        headers: {
          authorization: `Bearer ${getSeededUser(userIndex).token}`,
          'content-type': contentType,
        },
        body: method === 'GET' ? undefined : body,
      });
      const text = await response.text();
      expect(`${response.status} ${method} ${path}`).toMatch(/^[24]/);
      expect(
        [OTHER_USER.phoneE164, OTHER_CONTACT.phoneE164, OTHER_MESSAGE].filter(
          value => text.includes(value),
        ),
      ).toEqual([]);
      if (!response.ok) {
        expect(JSON.parse(text)).toMatchObject({
          code: expect.stringMatching(/^[a-z][A-Za-z]+$/),
          message: expect.any(String),
        });
      }
    },
  );
  return fc.assert(property, {
    seed: SEED,
    numRuns: RUNS_PER_INPUT_FIELD * Math.max(1, fields.length),
  });
};

test("no route returns 500 for malformed input, or accesses another user's data", async () => {
  const operations = await listApiOperations(server);
  const getLastCheckInAt = () => START_TIME - 12 * HOUR_MS;
  await seedUsers(server.db, {
    userCount: 1,
    getLastCheckInAt,
    settings: { messageBody: OTHER_MESSAGE },
  });
  await seedUsers(server.db, {
    userCount: operations.length,
    firstIndex: 1,
    getLastCheckInAt,
  });
  const readOtherUser = () =>
    Promise.all(
      ['/settings', '/contacts', '/cycle', '/events', '/consent'].map(
        createTestClient(server, OTHER_USER.token).getBody,
      ),
    );
  const expected = await readOtherUser();

  for (const [index, operation] of operations.entries()) {
    await fuzzOperation(operation, index + 1);
  }
  expect(await readOtherUser()).toEqual(expected);

  await server.advanceTime(60 * HOUR_MS);
  expect(server.logLines).toEqual([]);
});

test('a body over 16 KiB gives 413', async () => {
  expect(
    await createTestClient(server).post('/auth/code', {
      phoneE164: '1'.repeat(16 * 1024),
    }),
  ).toMatchObject({ status: 413, body: { code: 'bodyTooLarge' } });
});
