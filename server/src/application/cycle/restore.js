import { restartCycle } from '@stillwell/domain';
import { gt } from 'drizzle-orm';

import { runTransaction } from '../../db/client.js';
import { cycles } from '../../db/schema.js';
import { listUserIds } from '../../lib/rows.js';
import {
  buildCycleRow,
  queryAccounts,
  saveCycleRows,
} from '../account/accounts.js';
import { cancelUnsentSms } from '../sms/deliveries.js';

const BATCH_SIZE = 1000;
// Exceeds the revisions lost with a backup: a device ignores a lower revision.
const REVISION_INCREMENT = 100_000;

const restartBatch = async (tx, afterUserId, now) => {
  const rows = await tx
    .select({ userId: cycles.userId })
    .from(cycles)
    .where(gt(cycles.userId, afterUserId))
    .orderBy(cycles.userId)
    .limit(BATCH_SIZE)
    .for('update');
  const userIds = listUserIds(rows);
  const accounts = await queryAccounts(tx, { userIds });
  await saveCycleRows(
    tx,
    accounts.map(account => ({
      ...buildCycleRow(
        account,
        restartCycle(account.cycle, account.settings, now),
      ),
      revision: account.cycle.revision + REVISION_INCREMENT,
    })),
  );
  await cancelUnsentSms(tx, userIds, ['reminder']);
  return userIds;
};

/**
 * After a restore that lost check-ins: raises every revision, and restarts each
 * running cycle without recording a check-in. Returns the number of accounts.
 */
export const restartAllCycles = async ({ db, clock }) => {
  let accountCount = 0;
  let userIds = [];
  do {
    const afterUserId = userIds.at(-1) ?? '';
    userIds = await runTransaction(db, tx =>
      restartBatch(tx, afterUserId, clock.now()),
    );
    accountCount += userIds.length;
  } while (userIds.length === BATCH_SIZE);
  return accountCount;
};
