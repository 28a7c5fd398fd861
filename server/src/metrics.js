import { SECOND_MS, SMS_KINDS } from '@stillwell/domain';
import { and, eq, lte } from 'drizzle-orm';
import Fastify from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Registry } from 'prom-client';

import {
  countAccountsByState,
  getSchedulerLagMs,
} from './application/cycleStatistics.js';
import { deliveries } from './db/schema.js';
import { getElapsedMs } from './lib/elapsedTime.js';

// 5 minutes at a million accounts, so the scan's share of the database's time
// is the same at every size and scrape interval.
const COUNT_CACHE_MS_PER_ACCOUNT = 0.3;

const collectSchedulerLag = async (gauge, { db, clock }) =>
  gauge.set((await getSchedulerLagMs(db, clock.now())) / SECOND_MS);

const collectOutboxDepth = async (gauge, { db, clock }) => {
  const isDue = lte(deliveries.nextAttemptAt, clock.now());
  for (const kind of SMS_KINDS) {
    gauge.set(
      { kind },
      await db.$count(deliveries, and(eq(deliveries.kind, kind), isDue)),
    );
  }
};

const createAccountCollector = () => {
  let countedAt = 0;
  let cacheDurationMs = 0;
  return async (gauge, { db, clock }) => {
    if (getElapsedMs(clock, countedAt) < cacheDurationMs) {
      return;
    }
    countedAt = clock.now();
    let totalCount = 0;
    for (const { state, accountCount } of await countAccountsByState(db)) {
      gauge.set({ state: state ?? 'Stopped' }, accountCount);
      totalCount += accountCount;
    }
    cacheDurationMs = totalCount * COUNT_CACHE_MS_PER_ACCOUNT;
  };
};

/** `context` is {db, clock}. */
export const createMetrics = context => {
  const registry = new Registry();
  const buildOptions = (name, help, labelNames = []) => ({
    name: `stillwell_${name}`,
    help,
    labelNames,
    registers: [registry],
  });
  const defineCounter = (...parameters) =>
    new Counter(buildOptions(...parameters));
  const defineGauge = (collectValues, ...parameters) =>
    new Gauge({
      ...buildOptions(...parameters),
      collect() {
        return collectValues(this, context);
      },
    });

  defineGauge(
    collectSchedulerLag,
    'scheduler_lag_seconds',
    'Age of the oldest due cycle',
  );
  defineGauge(
    collectOutboxDepth,
    'outbox_depth',
    'SMS that are due and not yet leased',
    ['kind'],
  );
  defineGauge(
    createAccountCollector(),
    'accounts',
    'Accounts by stored state',
    ['state'],
  );

  const failedDeliveries = defineCounter(
    'failed_deliveries_total',
    'SMS marked failed',
    ['kind'],
  );
  // increase() misses the first failure of a series that did not start at zero.
  SMS_KINDS.forEach(kind => failedDeliveries.inc({ kind }, 0));

  return {
    registry,
    failedDeliveries,
    smsAttempts: defineCounter(
      'sms_attempts_total',
      'Requests to the SMS gateway',
      ['kind', 'outcome'],
    ),
    smsSegments: defineCounter(
      'sms_segments_total',
      'Segments of the SMS that the gateway accepted',
      ['kind'],
    ),
    failedPushes: defineCounter(
      'failed_pushes_total',
      'Push reminders that failed',
    ),
    jobErrors: defineCounter(
      'job_errors_total',
      'Scheduler passes or rows that threw',
      ['task'],
    ),
  };
};

/** A separate listener keeps the metrics off the public port. */
export const buildMetricsApp = ({ registry }) => {
  collectDefaultMetrics({ register: registry });
  return Fastify().get('/metrics', (request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
};
