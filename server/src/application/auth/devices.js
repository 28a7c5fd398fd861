import {
  DomainError,
  formatIsoTime,
  LAST_USE_PRECISION_MS,
} from '@stillwell/domain';
import { and, desc, eq, inArray, ne } from 'drizzle-orm';

import { batchCalls } from '../../db/batchCalls.js';
import {
  createListPlaceholder,
  prepareQuery,
  runTransaction,
} from '../../db/client.js';
import { devices } from '../../db/schema.js';
import { generateSecret, hashToken } from '../../lib/hashing.js';
import { recordAccountUse } from '../account/retention.js';

const WIDGET_TOKEN_PREFIX = 'widget.';

/** Returns `(db, hash) => device`, which searches the column `hashField`. */
const createDeviceLookup = hashField => {
  const queryDevices = prepareQuery(db =>
    db
      .select()
      .from(devices)
      .where(inArray(devices[hashField], createListPlaceholder('hashes'))),
  );
  return batchCalls(async (db, hashes) => {
    const rows = await queryDevices(db, { hashes });
    return hashes.map(hash => rows.find(row => row[hashField] === hash));
  });
};
const findBySignInToken = createDeviceLookup('tokenHash');
const findByWidgetToken = createDeviceLookup('widgetTokenHash');

const updateDevice = (db, { tokenHash }, values) =>
  db.update(devices).set(values).where(eq(devices.tokenHash, tokenHash));

/** Registers a device of `userId`, unless `signInToken` is already registered. */
export const createDevice = async (tx, userId, signInToken, lastUsedAt) => {
  await recordAccountUse(tx, userId, lastUsedAt);
  await tx
    .insert(devices)
    .ignore()
    .values({ tokenHash: hashToken(signInToken), userId, lastUsedAt });
};

const recordDeviceUse = (db, device, now) =>
  runTransaction(db, async tx => {
    await recordAccountUse(tx, device.userId, now);
    await updateDevice(tx, device, { lastUsedAt: now });
  });

export const authenticateDevice = async (
  { db, clock },
  bearerToken,
  isWidgetAllowed,
) => {
  const isWidget = bearerToken.startsWith(WIDGET_TOKEN_PREFIX);
  const findDevice = isWidget ? findByWidgetToken : findBySignInToken;
  const device = await findDevice(db, hashToken(bearerToken));
  if (!device) {
    throw new DomainError('unauthorized', 'Bearer token is missing or revoked');
  }
  if (isWidget && !isWidgetAllowed) {
    throw new DomainError('forbidden', 'This route accepts no widget token');
  }
  if (clock.now() - device.lastUsedAt >= LAST_USE_PRECISION_MS) {
    await recordDeviceUse(db, device, clock.now());
  }
  return device;
};

export const signOutDevice = async ({ db }, { tokenHash }) => {
  await db.delete(devices).where(eq(devices.tokenHash, tokenHash));
};

/** Lists the devices of the account of `currentDevice`, most recently used first. */
export const listDevices = async ({ db }, currentDevice) => {
  const rows = await db
    .select()
    .from(devices)
    .where(eq(devices.userId, currentDevice.userId))
    .orderBy(desc(devices.lastUsedAt));
  return rows.map(({ tokenHash, lastUsedAt }) => ({
    isCurrent: tokenHash === currentDevice.tokenHash,
    lastUsedAt: formatIsoTime(lastUsedAt),
  }));
};

export const signOutOtherDevices = ({ db }, { userId, tokenHash }) =>
  runTransaction(db, tx =>
    tx
      .delete(devices)
      .where(and(eq(devices.userId, userId), ne(devices.tokenHash, tokenHash))),
  );

/** Returns a widget token for `device`, which replaces its previous one. */
export const issueWidgetToken = async ({ db }, device) => {
  const widgetToken = WIDGET_TOKEN_PREFIX + generateSecret();
  await updateDevice(db, device, { widgetTokenHash: hashToken(widgetToken) });
  return { token: widgetToken };
};

export const dropPushToken = (db, pushToken) =>
  db
    .update(devices)
    .set({ pushToken: null })
    .where(eq(devices.pushToken, pushToken));

/** Sets the push token of `device`; a null `pushToken` removes it. */
export const setPushToken = async ({ db }, device, pushToken) => {
  if (pushToken === device.pushToken) {
    return;
  }
  await runTransaction(db, async tx => {
    // After a reinstall, the token may still belong to an earlier sign-in.
    if (pushToken !== null) {
      await dropPushToken(tx, pushToken);
    }
    await updateDevice(tx, device, { pushToken });
  });
};
