// An account is a user's four single rows: {user, settings, consent, cycle}.
import {
  DomainError,
  enforceConsentVersion,
  getNextActionTime,
  isAwaitingConsent,
  serializeCycle,
} from '@stillwell/domain';
import { eq, inArray, sql } from 'drizzle-orm';

import { prepareQuery, runTransaction } from '../../db/client.js';
import { consents, cycles, settings, users } from '../../db/schema.js';
import { prepareUpsert } from '../../db/upsert.js';
import { getUserFormatter } from '../../lib/formatter.js';

const selectAccounts = (db, condition) =>
  db
    .select({
      cycle: cycles,
      settings,
      user: {
        id: users.id,
        phoneE164: users.phoneE164,
        timezone: users.timezone,
      },
      consent: { version: consents.version, withdrawnAt: consents.withdrawnAt },
    })
    .from(cycles)
    .innerJoin(settings, eq(settings.userId, cycles.userId))
    .innerJoin(users, eq(users.id, cycles.userId))
    .leftJoin(consents, eq(consents.userId, cycles.userId))
    .where(condition);

const selectAccount = db =>
  selectAccounts(db, eq(cycles.userId, sql.placeholder('userId')));
const queryAccount = prepareQuery(selectAccount);
const queryAccountForUpdate = prepareQuery(db =>
  selectAccount(db).for('update'),
);

export const saveCycleRows = prepareUpsert(cycles);

export const listAccounts = (db, userIds) =>
  selectAccounts(db, inArray(cycles.userId, userIds));

/** Locks the cycle rows of `userIds`, waiting for any request that holds one. */
export const lockCycles = (tx, userIds) =>
  tx
    .select({ userId: cycles.userId })
    .from(cycles, { forceIndex: 'PRIMARY' })
    .where(inArray(cycles.userId, userIds))
    .for('update');

// `now` is read after the lock, so that times follow the order of the commits.
const resolveAccount = ({ clock, config }, [account]) => {
  if (!account?.user.phoneE164) {
    throw new DomainError('unauthorized', 'The account has been deleted');
  }
  const now = clock.now();
  const { cycle, consent } = account;
  return {
    ...account,
    cycle: enforceConsentVersion(cycle, consent, config.consentVersion, now),
    now,
  };
};

/** Returns the account of `userId` with the current time as `now`. */
export const readAccount = async (context, userId) =>
  resolveAccount(context, await queryAccount(context.db, { userId }));

/** Runs `work(tx, account)` in a transaction that holds the account's lock. */
export const updateAccount = (context, userId, work) =>
  runTransaction(context.db, async tx =>
    work(
      tx,
      resolveAccount(context, await queryAccountForUpdate(tx, { userId })),
    ),
  );

/** Like updateAccount, for work that needs the user's current consent. */
export const updateConsentedAccount = (context, userId, work) =>
  updateAccount(context, userId, (tx, account) => {
    if (isAwaitingConsent(account.cycle)) {
      throw new DomainError(
        'consentRequired',
        `Consent to version ${context.config.consentVersion} is required`,
      );
    }
    return work(tx, account);
  });

/** Returns the row that stores `cycle` as the next revision of `account`. */
export const buildCycleRow = (account, cycle) => {
  const nextActionAt = getNextActionTime(cycle, account.settings);
  return {
    ...cycle,
    revision: account.cycle.revision + 1,
    nextActionAt,
    isAlertNext: nextActionAt !== null && nextActionAt === cycle.graceEndsAt,
  };
};

/** Stores `cycle` and returns the account that holds it. */
export const saveCycle = async (tx, account, cycle) => {
  const row = buildCycleRow(account, cycle);
  await saveCycleRows(tx, [row]);
  return { ...account, cycle: row };
};

/** Stores `timezone` and returns the account that holds it. */
export const saveTimeZone = async (tx, account, timezone) => {
  if (timezone !== account.user.timezone) {
    await tx
      .update(users)
      .set({ timezone })
      .where(eq(users.id, account.user.id));
  }
  return { ...account, user: { ...account.user, timezone } };
};

export const serializeAccountCycle = account =>
  serializeCycle(
    account.cycle,
    account.settings,
    account.now,
    getUserFormatter(account.user),
  );

export const getCycle = async (context, userId) =>
  serializeAccountCycle(await readAccount(context, userId));
