// The workload of the fault tests, and the audit of each alert's outcome.
import { isDeliveryAccepted, MINUTE_MS } from '@stillwell/domain';
import { ne } from 'drizzle-orm';

import { getSeededContact, seedUsers } from '../../bench/seedUsers.js';
import { deliveries } from '../../server/src/db/schema.js';
import { GRACE_END_MS } from '../support/alertScenario.js';
import { printCounts } from '../support/setUpCluster.js';
import { waitUntil } from '../support/waitUntil.js';

export const OVERDUE_USER_COUNT = 250;
export const CONTACT_INDEXES = [0, 1, 2];
export const ALERT_COUNT = OVERDUE_USER_COUNT * CONTACT_INDEXES.length;
const IN_GRACE_USER_COUNT = 25;
const REMAINING_GRACE_MS = 15 * MINUTE_MS + 1;
// Keeps every send slot busy, so that each fault occurs with sends in flight.
const GATEWAY_LATENCY_MS = 100;
const DRAIN_TIMEOUT_MS = 150_000;

export const acceptSms = (response, request) => {
  request.outcome = 'sent';
  setTimeout(() => response.end(), GATEWAY_LATENCY_MS);
};

/** Seeds the overdue users, and others in grace whose contacts must receive no SMS. */
export const seedBacklog = ({ db, gateway, clock }) => {
  gateway.respond = acceptSms;
  const lastCheckInAt = clock.now() - GRACE_END_MS;
  return seedUsers(db, {
    userCount: OVERDUE_USER_COUNT + IN_GRACE_USER_COUNT,
    contactCount: CONTACT_INDEXES.length,
    settings: { reminderSmsEnabled: false },
    getLastCheckInAt: userIndex =>
      lastCheckInAt + (userIndex < OVERDUE_USER_COUNT ? 0 : REMAINING_GRACE_MS),
  });
};

/** Calls `injectFault(index)` at the first alert and at equal intervals through the backlog. */
export const injectFaults = async ({ gateway }, faultCount, injectFault) => {
  for (let index = 0; index < faultCount; index += 1) {
    await waitUntil(
      () => gateway.requests.length > (index * ALERT_COUNT) / faultCount,
    );
    await injectFault(index);
  }
};

export const waitForEmptyOutbox = ({ db }) =>
  waitUntil(
    async () =>
      (await db.$count(deliveries, ne(deliveries.status, 'queued'))) >=
      ALERT_COUNT,
    DRAIN_TIMEOUT_MS,
  );

const countOutcomes = async ({ db, gateway }) => {
  const outcomesByNumber = new Map();
  for (let userIndex = 0; userIndex < OVERDUE_USER_COUNT; userIndex += 1) {
    CONTACT_INDEXES.forEach(index =>
      outcomesByNumber.set(getSeededContact(userIndex, index).phoneE164, []),
    );
  }
  const counts = {
    sent: 0,
    failed: 0,
    lost: 0,
    early: 0,
    unknownOutcomeDuplicates: 0,
    avoidableDuplicates: 0,
  };
  for (const { query, outcome } of gateway.requests) {
    if (outcomesByNumber.has(query.to)) {
      outcomesByNumber.get(query.to).push(outcome);
    } else {
      counts.early += 1;
    }
  }

  const rows = await db.select().from(deliveries);
  const rowsByNumber = new Map(rows.map(row => [row.phoneE164, row]));
  for (const [phoneE164, outcomes] of outcomesByNumber) {
    const row = rowsByNumber.get(phoneE164) ?? {};
    if (isDeliveryAccepted(row) && outcomes.includes('sent')) {
      counts.sent += 1;
    } else if (row.status === 'failed' && outcomes.length === 4) {
      counts.failed += 1;
    } else {
      counts.lost += 1;
    }
    // A request that hung or was reset may have reached the phone.
    const textCount = outcomes.filter(outcome => outcome !== 'rejected').length;
    const duplicateKind = row.hasUnknownOutcome
      ? 'unknownOutcomeDuplicates'
      : 'avoidableDuplicates';
    counts[duplicateKind] += Math.max(0, textCount - 1);
  }
  return counts;
};

/** Compares the gateway's record with the outbox, and returns the counts. */
export const auditAlerts = async cluster => {
  await waitForEmptyOutbox(cluster);
  const counts = await countOutcomes(cluster);
  printCounts(counts);
  expect(counts).toMatchObject({ lost: 0, early: 0, avoidableDuplicates: 0 });
  return counts;
};
