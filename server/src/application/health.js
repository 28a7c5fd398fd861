import { setTimeout as sleep } from 'node:timers/promises';

import { DomainError, SECOND_MS } from '@stillwell/domain';
import { sql } from 'drizzle-orm';

import { getAlertLagMs } from './cycleStatistics.js';
import {
  hasLateAlertSms,
  isGatewayFailing,
  MAX_ALERT_DELAY_MS,
} from './sms/outboxHealth.js';

const DATABASE_TIMEOUT_MS = 2 * SECOND_MS;

const isDatabaseReachable = db =>
  Promise.race([
    db.execute(sql`select 1`).then(Boolean, () => false),
    sleep(DATABASE_TIMEOUT_MS, false, { ref: false }),
  ]);

const assertHealthy = (isHealthy, message) => {
  if (!isHealthy) {
    throw new DomainError('unhealthy', message);
  }
};

const assertDatabaseReachable = async db =>
  assertHealthy(await isDatabaseReachable(db), 'The database is unreachable');

/** Checks this instance's database connection and scheduler. */
export const checkInstanceHealth = async ({ db, scheduler }) => {
  await assertDatabaseReachable(db);
  const stalledJobNames = scheduler.listStalledJobs();
  assertHealthy(
    stalledJobNames.length === 0,
    `Stalled scheduler jobs: ${stalledJobNames.join(', ')}`,
  );
  return { status: 'ok' };
};

/** Checks the stored cycles and SMS, so every instance gives the same result. */
export const checkAlertHealth = async ({ db, clock }) => {
  await assertDatabaseReachable(db);
  assertHealthy(
    (await getAlertLagMs(db, clock.now())) <= MAX_ALERT_DELAY_MS,
    'A grace end passed over a minute ago without an alert',
  );
  assertHealthy(
    !(await isGatewayFailing(db, clock.now())),
    'The SMS gateway is failing',
  );
  assertHealthy(
    !(await hasLateAlertSms(db, clock.now())),
    'An alert SMS is over a minute late',
  );
  return { status: 'ok' };
};
