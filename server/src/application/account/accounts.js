// An account is a user's four single rows: {user, settings, consent, cycle}.
import {
  DomainError,
  enforceConsentVersion,
  formatIsoTime,
  getNextActionTime,
  getNextUserSmsTime,
  getReminderSmsTime,
  hasHeartbeatGap,
  isAwaitingConsent,
  listObsoleteSmsKinds,
  reconcileCycle,
  serializeCycle,
} from '@stillwell/domain';
import { eq, inArray, sql } from 'drizzle-orm';

import {
  createListPlaceholder,
  prepareQuery,
  prepareStatement,
  runTransaction,
} from '../../db/client.js';
import {
  consents,
  cycles,
  settings as settingsTable,
  users,
} from '../../db/schema.js';
import { prepareUpsert } from '../../db/upsert.js';
import { getUserFormatter } from '../../lib/formatter.js';
import { getOffsetLookup } from '../../lib/timeZones.js';
import { HEARTBEAT_FIELD, resolveHeartbeat } from '../cycle/heartbeat.js';
import { cancelUnsentSms } from '../sms/deliveries.js';

const selectAccounts = (db, condition) =>
  db
    .select({
      cycle: cycles,
      settings: settingsTable,
      user: {
        id: users.id,
        phoneE164: users.phoneE164,
        timezone: users.timezone,
        utcOffsetMin: users.utcOffsetMin,
        locale: users.locale,
        hourCycle: users.hourCycle,
      },
      consent: { version: consents.version, withdrawnAt: consents.withdrawnAt },
      heartbeat: HEARTBEAT_FIELD,
    })
    .from(cycles)
    .innerJoin(settingsTable, eq(settingsTable.userId, cycles.userId))
    .innerJoin(users, eq(users.id, cycles.userId))
    .leftJoin(consents, eq(consents.userId, cycles.userId))
    .where(condition);

const IS_LISTED_USER = inArray(cycles.userId, createListPlaceholder('userIds'));

const selectAccount = db =>
  selectAccounts(db, eq(cycles.userId, sql.placeholder('userId')));
const queryAccount = prepareStatement(selectAccount);
const queryAccountForUpdate = prepareStatement(db =>
  selectAccount(db).for('update'),
);
const claimAccountRows = prepareQuery(db =>
  selectAccounts(db, IS_LISTED_USER).for('update', { skipLocked: true }),
);

export const saveCycleRows = prepareUpsert(cycles);

/** Lists the accounts {userIds}. */
export const queryAccounts = prepareQuery(db =>
  selectAccounts(db, IS_LISTED_USER),
);

const queryCyclesForUpdate = prepareQuery(db =>
  db
    .select({ userId: cycles.userId })
    .from(cycles, { forceIndex: 'PRIMARY' })
    .where(IS_LISTED_USER)
    .for('update'),
);

/** Locks the cycle rows of `userIds`, waiting for any request that holds one. */
export const lockCycles = (tx, userIds) =>
  queryCyclesForUpdate(tx, { userIds });

/** Applies `heartbeat` and the consent version to the cycle of `row`, and adds `now`. */
export const resolveAccount = ({ config }, row, { heartbeat, now }) => ({
  now,
  ...row,
  cycle: enforceConsentVersion(
    reconcileCycle(row.cycle, heartbeat, now),
    row.consent,
    config.consentVersion,
  ),
});

const isUserDeleted = user => !user?.phoneE164;

export const assertUserNotDeleted = user => {
  if (isUserDeleted(user)) {
    throw new DomainError('unauthorized', 'The account has been deleted');
  }
};

const requireAccountRow = ([row]) => {
  assertUserNotDeleted(row?.user);
  return row;
};

/**
 * Locks and returns the account of `userId`, with the current time as `now`. That
 * is read after the lock, so times follow the order of the commits.
 */
export const lockAccount = async (context, tx, userId) => {
  const row = requireAccountRow(await queryAccountForUpdate(tx, { userId }));
  return resolveAccount(
    context,
    row,
    await resolveHeartbeat(context, tx, row.heartbeat),
  );
};

/**
 * Like lockAccount, for those accounts of `userIds` that no transaction has locked.
 * Each has `noWait` set, so that its locked SMS rows throw instead of blocking `tx`.
 */
export const claimAccounts = async (context, tx, userIds) => {
  // The outer join returns null for a locked consent row, as for an absent one.
  const rows = (await claimAccountRows(tx, { userIds })).filter(
    row => row.consent && !isUserDeleted(row.user),
  );
  if (rows.length === 0) {
    return [];
  }
  const heartbeatResult = await resolveHeartbeat(
    context,
    tx,
    rows[0].heartbeat,
  );
  return rows.map(row => ({
    noWait: true,
    ...resolveAccount(context, row, heartbeatResult),
  }));
};

/** Like lockAccount, with no lock unless a heartbeat gap has to be recorded. */
export const readAccount = async (context, userId) => {
  const row = requireAccountRow(await queryAccount(context.db, { userId }));
  const now = context.clock.now();
  return hasHeartbeatGap(row.heartbeat, now)
    ? runTransaction(context.db, tx => lockAccount(context, tx, userId))
    : resolveAccount(context, row, { heartbeat: row.heartbeat, now });
};

/** Runs `callback(tx, account)` in a transaction that holds the account's lock. */
export const updateAccount = (context, userId, callback) =>
  runTransaction(context.db, async tx =>
    callback(tx, await lockAccount(context, tx, userId)),
  );

export const assertConsent = ({ config }, { cycle }) => {
  if (isAwaitingConsent(cycle)) {
    throw new DomainError(
      'consentRequired',
      `Consent to version ${config.consentVersion} is required`,
    );
  }
};

/** Like updateAccount, but throws unless the user's consent is current. */
export const updateConsentedAccount = (context, userId, callback) =>
  updateAccount(context, userId, (tx, account) => {
    assertConsent(context, account);
    return callback(tx, account);
  });

/** Returns the row that stores `cycle` as the next revision of `account`. */
export const buildCycleRow = (account, cycle) => {
  const { settings, user } = account;
  const actionTimes = [
    getNextActionTime(cycle, settings),
    getNextUserSmsTime(cycle, settings, getOffsetLookup(user)),
  ].filter(time => time !== null);
  const nextActionAt = actionTimes.length > 0 ? Math.min(...actionTimes) : null;
  return {
    ...cycle,
    revision: account.cycle.revision + 1,
    nextActionAt,
    isAlertNext: nextActionAt !== null && nextActionAt === cycle.graceEndsAt,
  };
};

/** Stores `cycle`, cancels the SMS that it makes untrue, and returns the account. */
export const saveCycle = async (tx, account, cycle) => {
  const row = buildCycleRow(account, cycle);
  await saveCycleRows(tx, [row]);
  const smsKinds = listObsoleteSmsKinds(account.cycle, cycle, account.settings);
  if (smsKinds.length > 0) {
    await cancelUnsentSms(tx, [account.user.id], smsKinds, account.noWait);
  }
  return { ...account, cycle: row };
};

export const serializeAccountCycle = ({ cycle, settings, user, now }) => {
  const formatter = getUserFormatter(user);
  return {
    reminderSmsAt: formatIsoTime(
      getReminderSmsTime(cycle, settings, formatter.getUtcOffsetMin),
    ),
    ...serializeCycle(cycle, settings, now, formatter),
  };
};

export const getCycle = async (context, userId) =>
  serializeAccountCycle(await readAccount(context, userId));
