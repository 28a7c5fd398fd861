import { setTimeout as sleep } from 'node:timers/promises';

import { DomainError, SECOND_MS } from '@stillwell/domain';
import { sql } from 'drizzle-orm';

const DATABASE_TIMEOUT_MS = 2 * SECOND_MS;

const isDatabaseReachable = db =>
  Promise.race([
    db.execute(sql`select 1`).then(Boolean, () => false),
    sleep(DATABASE_TIMEOUT_MS, false, { ref: false }),
  ]);

export const checkHealth = async ({ db, scheduler }) => {
  if (!(await isDatabaseReachable(db))) {
    throw new DomainError('unhealthy', 'The database is unreachable');
  }
  const stalledJobNames = scheduler.listStalledJobs();
  if (stalledJobNames.length > 0) {
    throw new DomainError(
      'unhealthy',
      `Stalled scheduler jobs: ${stalledJobNames.join(', ')}`,
    );
  }
  return { status: 'ok' };
};
