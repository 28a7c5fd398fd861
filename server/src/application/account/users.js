import {
  buildDefaultMessage,
  DEFAULT_SETTINGS,
  DORMANCY_AGE_MS,
  formatIsoTime,
  getAgeCutoff,
  INITIAL_CYCLE,
} from '@stillwell/domain';
import { eq } from 'drizzle-orm';
import { v7 as createId } from 'uuid';

import { cycles, settings, users } from '../../db/schema.js';
import { getUserFormatter } from '../../lib/formatter.js';
import { readCurrentHeartbeat } from '../cycle/heartbeat.js';
import { assertUserNotDeleted, lockAccount, lockCycles } from './accounts.js';
import { PURGE_INTERVAL_MS, UNCONSENTED_RETENTION_MS } from './retention.js';

export const findUserByNumber = async (db, phoneE164) => {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users.phoneE164, phoneE164));
  return user;
};

const isAccountDormant = ({ lastUsedAt, createdAt }, heartbeat) =>
  (lastUsedAt ?? createdAt) <= getAgeCutoff(heartbeat, DORMANCY_AGE_MS);

/** Locks and returns the account of `phoneE164` with `isDormant` set, or null. */
export const lockAccountByNumber = async (context, tx, phoneE164) => {
  const userId = (await findUserByNumber(tx, phoneE164))?.id;
  if (!userId) {
    return null;
  }
  await lockCycles(tx, [userId]);
  // The number may have been changed or deleted during the wait for the lock.
  const user = await findUserByNumber(tx, phoneE164);
  if (!user) {
    return null;
  }
  const account = await lockAccount(context, tx, user.id);
  const heartbeat = await readCurrentHeartbeat(context, tx);
  return { ...account, isDormant: isAccountDormant(user, heartbeat) };
};

export const getUser = async ({ db }, userId) => {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  assertUserNotDeleted(user);
  return { ...user, createdAt: formatIsoTime(user.createdAt) };
};

/** Creates an empty account with the default message in `locale`, and returns its id. */
export const createUser = async (tx, { phoneE164, locale }, now) => {
  const userId = createId();
  await tx.insert(users).values({
    id: userId,
    phoneE164,
    timezone: 'UTC',
    createdAt: now,
    lastUsedAt: now,
    eraseAt: now + UNCONSENTED_RETENTION_MS,
    nextPurgeAt: now + PURGE_INTERVAL_MS,
  });
  await tx.insert(settings).values({
    userId,
    ...DEFAULT_SETTINGS,
    messageBody: buildDefaultMessage(phoneE164, getUserFormatter({ locale })),
  });
  await tx.insert(cycles).values({ userId, ...INITIAL_CYCLE });
  return userId;
};
