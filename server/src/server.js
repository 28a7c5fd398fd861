import { buildApp } from './app.js';
import { closeDatabase, openBoundedDatabase } from './db/client.js';
import { createMetrics } from './metrics.js';
import { createScheduler } from './scheduler/scheduler.js';

const SCHEDULER_POOL_SIZE = 8;

/**
 * Wires the API and the scheduler to `dependencies`, which is {config, clock,
 * smsSender, pushGateway, logger}. The caller listens and starts the scheduler.
 */
export const createServer = async dependencies => {
  const { config, clock } = dependencies;
  const db = openBoundedDatabase(config.databaseUrl, config.databasePoolSize);
  const context = {
    ...dependencies,
    db,
    metrics: createMetrics({ db, clock }),
  };
  // With its own pool, the scheduler never waits behind queued requests.
  const schedulerDb = openBoundedDatabase(
    config.databaseUrl,
    SCHEDULER_POOL_SIZE,
  );
  const scheduler = createScheduler({ ...context, db: schedulerDb });
  const app = await buildApp({ ...context, scheduler });
  return {
    app,
    scheduler,
    context,
    close: async () => {
      await Promise.all([app.close(), scheduler.stop()]);
      await Promise.all([closeDatabase(db), closeDatabase(schedulerDb)]);
    },
  };
};
