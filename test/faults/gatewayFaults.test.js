import { MINUTE_MS } from '@stillwell/domain';
import { and, eq, gt, isNull, or } from 'drizzle-orm';

import { getSeededContact } from '../../bench/seedUsers.js';
import { deliveries } from '../../server/src/db/schema.js';
import { setUpCluster } from '../support/setUpCluster.js';
import { respondWith } from '../support/smsGatewayServer.js';
import { START_TIME } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  acceptSms,
  ALERT_COUNT,
  auditAlerts,
  OVERDUE_USER_COUNT,
  seedBacklog,
} from './alertBacklog.js';

const cluster = setUpCluster();

/** Fails the first 0, 1, 2, 3 or 4 requests for each user's first contact. */
const failRequests = (outcome, respond) => {
  const failureCounts = new Map(
    Array.from({ length: OVERDUE_USER_COUNT }, (_, userIndex) => [
      getSeededContact(userIndex, 0).phoneE164,
      userIndex % 5,
    ]),
  );
  cluster.gateway.respond = (response, request) => {
    const failureCount = failureCounts.get(request.query.to);
    if (failureCount > 0) {
      failureCounts.set(request.query.to, failureCount - 1);
      request.outcome = outcome;
      respond(response);
    } else {
      acceptSms(response, request);
    }
  };
};

const waitForAttemptResults = ({ db, clock }) => {
  const isIdle = and(
    eq(deliveries.isLeased, false),
    or(
      isNull(deliveries.nextAttemptAt),
      gt(deliveries.nextAttemptAt, clock.now()),
    ),
  );
  return waitUntil(
    async () => (await db.$count(deliveries, isIdle)) >= ALERT_COUNT,
  );
};

const runBacklog = async (outcome, respond, variables, attemptTimesMin) => {
  await cluster.setTime(START_TIME);
  await seedBacklog(cluster);
  failRequests(outcome, respond);
  await cluster.startInstance(variables);
  for (const elapsedMin of attemptTimesMin) {
    await cluster.setTime(START_TIME + elapsedMin * MINUTE_MS);
    await waitForAttemptResults(cluster);
  }
};

test.each([
  ['returns 500', 'rejected', respondWith(500), {}],
  ['resets', 'unknown', response => response.socket.resetAndDestroy(), {}],
  [
    'hangs',
    'unknown',
    () => {},
    { SMS_GATEWAY_TIMEOUT_MS: '4000', SMS_GATEWAY_CONCURRENCY: '400' },
  ],
])(
  'when the gateway %s, an alert fails only after 4 attempts',
  async (_, outcome, respond, variables) => {
    await runBacklog(outcome, respond, variables, [0, 5, 10, 15]);
    expect((await auditAlerts(cluster)).failed).toBe(OVERDUE_USER_COUNT / 5);
  },
);

test('every alert is sent after up to 4 responses with status 429', async () => {
  await runBacklog('rejected', respondWith(429), {}, [0, 1, 2, 3, 4]);
  expect((await auditAlerts(cluster)).sent).toBe(ALERT_COUNT);
});
