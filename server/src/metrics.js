import { SECOND_MS, SMS_KINDS } from '@stillwell/domain';
import { and, eq, lte, min } from 'drizzle-orm';
import Fastify from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Registry } from 'prom-client';

import { cycles, deliveries } from './db/schema.js';

const findFirstActionTime = async (db, isAlertNext) => {
  const [{ actionAt }] = await db
    .select({ actionAt: min(cycles.nextActionAt) })
    .from(cycles)
    .where(eq(cycles.isAlertNext, isAlertNext));
  return actionAt ?? Infinity;
};

export const createMetrics = ({ db, clock }) => {
  const registry = new Registry();
  const defineMetric = (Metric, name, help, options) =>
    new Metric({
      name: `stillwell_${name}`,
      help,
      registers: [registry],
      ...options,
    });

  defineMetric(Gauge, 'scheduler_lag_seconds', 'Age of the oldest due cycle', {
    async collect() {
      const dueAt = Math.min(
        await findFirstActionTime(db, true),
        await findFirstActionTime(db, false),
      );
      this.set(Math.max(0, clock.now() - dueAt) / SECOND_MS);
    },
  });
  defineMetric(Gauge, 'outbox_depth', 'SMS that are due and not yet leased', {
    labelNames: ['kind'],
    async collect() {
      const isDue = lte(deliveries.nextAttemptAt, clock.now());
      for (const kind of SMS_KINDS) {
        this.set(
          { kind },
          await db.$count(deliveries, and(eq(deliveries.kind, kind), isDue)),
        );
      }
    },
  });
  const failedDeliveries = defineMetric(
    Counter,
    'failed_deliveries_total',
    'SMS marked failed',
    {
      labelNames: ['kind'],
    },
  );
  // increase() misses the first failure of a series that did not start at zero.
  SMS_KINDS.forEach(kind => failedDeliveries.inc({ kind }, 0));

  return {
    registry,
    failedDeliveries,
    smsAttempts: defineMetric(
      Counter,
      'sms_attempts_total',
      'Requests to the SMS gateway',
      {
        labelNames: ['kind', 'outcome'],
      },
    ),
    failedPushes: defineMetric(
      Counter,
      'failed_pushes_total',
      'Push reminders that failed',
    ),
    jobErrors: defineMetric(
      Counter,
      'job_errors_total',
      'Scheduler passes or rows that threw',
      {
        labelNames: ['task'],
      },
    ),
  };
};

/** A server of its own keeps the metrics off the public port. */
export const buildMetricsApp = ({ registry }) => {
  collectDefaultMetrics({ register: registry });
  return Fastify().get('/metrics', (request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
};
