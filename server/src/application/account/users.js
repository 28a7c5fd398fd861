import { DEFAULT_SETTINGS, INITIAL_CYCLE } from '@stillwell/domain';
import { eq } from 'drizzle-orm';
import { v7 as createId } from 'uuid';

import { cycles, devices, settings, users } from '../../db/schema.js';
import { isKnownTimeZone } from '../../lib/timeZones.js';
import { updateAccount } from './accounts.js';
import { applyWithdrawal } from './consent.js';
import { PURGE_INTERVAL_MS, UNCONSENTED_RETENTION_MS } from './retention.js';

export const findUser = async (tx, phoneE164) => {
  const [user] = await tx
    .select()
    .from(users)
    .where(eq(users.phoneE164, phoneE164));
  return user;
};

export const createUser = async (tx, phoneE164, timezone, now) => {
  const user = {
    id: createId(),
    phoneE164,
    // A zone that is newer than this server's data must not lock a user out.
    timezone: isKnownTimeZone(timezone) ? timezone : 'UTC',
    createdAt: now,
    deletionRequestedAt: null,
    eraseAt: now + UNCONSENTED_RETENTION_MS,
    nextPurgeAt: now + PURGE_INTERVAL_MS,
  };
  await tx.insert(users).values(user);
  await tx.insert(settings).values({ userId: user.id, ...DEFAULT_SETTINGS });
  await tx.insert(cycles).values({ userId: user.id, ...INITIAL_CYCLE });
  return user;
};

export const requestDeletion = (context, userId) =>
  updateAccount(context, userId, async (tx, account) => {
    const { now } = account;
    await applyWithdrawal(tx, account);
    await tx.delete(devices).where(eq(devices.userId, userId));
    await tx
      .update(users)
      .set({ phoneE164: null, deletionRequestedAt: now, eraseAt: now })
      .where(eq(users.id, userId));
  });
